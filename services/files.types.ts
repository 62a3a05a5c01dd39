export type Bytes = Uint8Array<ArrayBuffer>;

/** What a camera, a picker or a drop hands over. It may vanish at any time. */
export interface LocalFile {
  uri: string;
  /** On the web, spares fetching `uri`. */
  blob?: Blob;
}

/** Lasting storage for files that wait to be sent. Paths are relative, as `folder/name`. */
export interface Files {
  open(source: LocalFile): Promise<{ sizeBytes: number; bytes(): Promise<Bytes> }>;
  sha256(bytes: Bytes): Promise<ArrayBuffer>;
  write(path: string, bytes: Bytes, mimeType: string): Promise<void>;
  /** Null if there is no such file. */
  size(path: string): Promise<number | null>;
  read(path: string, start: number, length: number): Promise<Bytes>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** An address at which an image component can show the file, until `release`. */
  preview(path: string): Promise<{ uri: string; release(): void } | null>;
  /** Gives the user a copy: the share sheet on a phone, a download in a browser. */
  handOver(name: string, bytes: Bytes, mimeType: string): Promise<void>;
}
