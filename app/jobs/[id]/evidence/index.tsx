export { AddEvidenceScreen as default } from '@/components/evidence/AddEvidenceScreen';
