export { SecurityLogScreen as default } from '@/components/auth/SecurityLogScreen';
