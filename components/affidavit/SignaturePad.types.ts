import type { Strokes } from '@/domain/affidavitSignature';

/** The pad fills its parent, and is cleared by giving it a new key. */
export interface SignaturePadProps {
  onStrokeStart: () => void;
  /** Gives all that is on the pad. */
  onChange: (strokes: Strokes) => void;
}
