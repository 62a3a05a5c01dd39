export { DevicesScreen as default } from '@/components/auth/DevicesScreen';
