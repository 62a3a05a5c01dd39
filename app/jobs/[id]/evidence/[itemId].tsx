export { ViewerScreen as default } from '@/components/evidence/ViewerScreen';
