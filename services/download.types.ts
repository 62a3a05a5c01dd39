/** `path` is a path of our API. Each call rejects with an `ApiFailure` if the server cannot be reached or refuses. */
export interface Download {
  /** A local address of the file's bytes, for showing it: `file://` in the cache folder on phones, `blob:` on the web. */
  fetchFile(path: string): Promise<string>;
  /** Frees what `fetchFile` gave. */
  releaseFile(uri: string): void;
  /** Shows a PDF or picture: in a new tab on the web, through the share sheet on phones. */
  openFile(path: string, name: string): Promise<void>;
  saveFile(path: string, name: string): Promise<void>;
  /** Hands the user a file that is already on the device. */
  saveLocalFile(uri: string, name: string): Promise<void>;
}
