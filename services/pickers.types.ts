/** A file as the user chose it: `file://` on phones, `blob:` in a browser. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface Pickers {
  /** Empty if the user cancels. */
  pickPhotos(options?: { multiple?: boolean }): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
  /** The photos chosen while Android had ended the app behind its picker, given once. Null on other systems. */
  recoverPhotos(): Promise<PickedFile[] | null>;
}
