import type { Ref } from 'react';
import type { FoundCode, ReadCodes } from '@/hooks/scanner';

/** The decoder shows nothing. It is a component because on a phone it lives in a WebView. */
export interface DecoderProps {
  ref: Ref<{ read: ReadCodes }>;
}

export interface DecodeRequest {
  id: number;
  /** A data URL. */
  photo: string;
}

export type DecodeReply = { id: number } & ({ found: FoundCode[] } | { failure: string });
