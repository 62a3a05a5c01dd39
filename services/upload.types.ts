import type { Bytes } from './files.types';

export interface WireRequest {
  method: 'POST' | 'PATCH' | 'HEAD';
  url: string;
  headers: Record<string, string>;
  body?: Bytes;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export interface WireReply {
  status: number;
  text: string;
  /** `name` in lower case. */
  header(name: string): string | null;
}

/** One HTTP request that reports its bytes as they leave. It has no timeout, and rejects if no reply comes. */
export type Upload = (request: WireRequest) => Promise<WireReply>;
