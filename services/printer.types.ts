import type { AffidavitFacts } from '@/domain/affidavit';
import type { Strokes } from '@/domain/affidavitSignature';
import type { Bytes } from './files.types';

/** Makes the signed affidavit's PDF. Null on a device that cannot, where the server draws it. */
export type PrintAffidavit = ((facts: AffidavitFacts, strokes: Strokes) => Promise<Bytes>) | null;
