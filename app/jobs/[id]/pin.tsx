export { PinScreen as default } from '@/components/location/PinScreen';
