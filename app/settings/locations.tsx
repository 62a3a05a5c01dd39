export { LocationRecordsScreen as default } from '@/components/location/LocationRecordsScreen';
