/** A file as the user chose it: `file://` on phones, `blob:` in a browser. */
export interface PickedFile {
  uri: string;
  name: string;
  /** EXIF tags, where the system's picker gives them. */
  exif?: Record<string, unknown> | null;
}

export interface Pickers {
  /** Empty if the user cancels. */
  pickPhotos(options?: { multiple?: boolean }): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
  /** The photos chosen while Android had ended the app behind its picker, given once. Null on other systems. */
  recoverPhotos(): Promise<PickedFile[] | null>;
}
