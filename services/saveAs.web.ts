/** Time for the browser to take the bytes over. */
const GRACE_MS = 60_000;

/** Downloads a `blob:` address, then releases it. */
export function saveAs(href: string, name: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), GRACE_MS);
}
