export interface FoundCode {
  code: string;
  /** As people write it: "Code 128", "QR Code". */
  format: string;
}

export interface DecodeRequest {
  id: number;
  /** A data URL. */
  photo: string;
}

export type DecodeReply = { id: number } & ({ found: FoundCode[] } | { failure: string });
