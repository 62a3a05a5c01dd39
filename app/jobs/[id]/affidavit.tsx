export { AffidavitScreen as default } from '@/components/affidavit/AffidavitScreen';
