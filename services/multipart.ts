import type { Bytes } from './files.types';

export function utf8(text: string): Bytes {
  return new TextEncoder().encode(text) as Bytes;
}

/** Neither platform's own encoder will do: iOS's leaves a copy of each file behind, and browsers rewrite line ends. */
export function multipart(boundary: string, fields: object, file?: { mimeType: string; content: Bytes }): Bytes {
  const part = (disposition: string): string => `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n`;
  const texts = Object.entries(fields).map(([name, value]) => `${part(`name="${name}"`)}\r\n${value}\r\n`);
  if (!file) return utf8(`${texts.join('')}--${boundary}--\r\n`);

  const head = utf8(`${texts.join('')}${part('name="file"; filename="file"')}Content-Type: ${file.mimeType}\r\n\r\n`);
  const tail = utf8(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + file.content.length + tail.length);
  body.set(head);
  body.set(file.content, head.length);
  body.set(tail, head.length + file.content.length);
  return body;
}
