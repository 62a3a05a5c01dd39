export { TeamScreen as default } from '@/components/people/TeamScreen';
