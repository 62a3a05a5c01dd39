/** `path` is a path of our API. Each call rejects with an `ApiFailure` if the server cannot be reached or refuses. */
export interface Download {
  /** A local address at which to show a file that never changes: in the cache folder on phones, `blob:` on the web. */
  fetchFile(path: string): Promise<string>;
  /** Says that what `fetchFile` gave is no longer shown. */
  releaseFile(uri: string): void;
  /** Shows a PDF or picture: in a new tab on the web, through the share sheet on phones. */
  openFile(path: string, name: string): Promise<void>;
  saveFile(path: string, name: string): Promise<void>;
}
