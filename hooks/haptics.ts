export { haptics } from '@/services/haptics';
