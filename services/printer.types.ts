import type { AffidavitFacts } from '@/domain/affidavit';
import type { Strokes } from '@/domain/affidavitSignature';
import type { Bytes } from './files.types';

/** The signed affidavit as a PDF, or null where the device makes none and the server is to draw it. */
export type PrintAffidavit = (facts: AffidavitFacts, strokes: Strokes) => Promise<Bytes | null>;
