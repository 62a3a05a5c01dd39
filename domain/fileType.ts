/** What a file is, judged by its first bytes. The app and the server refuse the same files in the same words. */
import { ERRORS } from './errors';
import { LIMITS, type FileType } from './limits';

/** How much of a file `sniffFile` looks at. */
export const SNIFF_BYTES = 1032;

/** The last two are pictures that the app turns into JPEG and the server refuses. */
export type SniffedType = FileType | 'image/heic' | 'image/other';

const SIGNATURES: [SniffedType, RegExp][] = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n\x1a\n/],
  ['image/heic', /^[^]{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1)/],
  ['image/other', /^(GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftypavi[fs]|BM[^]{4}\0{4})/],
  // Some scanners and mail gateways put a byte order mark or blank lines first, which PDF readers accept.
  ['application/pdf', /^(\xef\xbb\xbf)?[\s\0]{0,1024}%PDF-/],
];

export function sniffFile(head: Uint8Array): SniffedType | null {
  const text = String.fromCharCode(...head.subarray(0, SNIFF_BYTES));
  return SIGNATURES.find(([, signature]) => signature.test(text))?.[0] ?? null;
}

export interface FileRefusal {
  code: 'tooLarge' | 'unsupportedType';
  message: string;
}

export const TOO_MANY_BYTES: FileRefusal = {
  code: 'tooLarge',
  message: `A file can be at most ${LIMITS.fileBytes / 2 ** 20} MB.`,
};

export const TOO_MANY_PIXELS: FileRefusal = {
  code: 'tooLarge',
  message: `A picture can have at most ${LIMITS.imagePixels / 1e6} megapixels.`,
};

/** Why a file cannot be stored as it is, or null. */
export function fileRefusal(head: Uint8Array, sizeBytes: number): FileRefusal | null {
  if (sizeBytes > LIMITS.fileBytes) return TOO_MANY_BYTES;
  if (sizeBytes === 0) return { code: 'unsupportedType', message: 'The file is empty.' };
  const type = sniffFile(head);
  if (type === 'image/heic') return { code: 'unsupportedType', message: 'This is a HEIC photo. Send it as a JPEG.' };
  if (type && type !== 'image/other') return null;
  return { code: 'unsupportedType', message: ERRORS.unsupportedType.message };
}

export const EXTENSIONS: Record<FileType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

const FITTING: Record<FileType, RegExp> = {
  'application/pdf': /\.pdf$/i,
  'image/jpeg': /\.jpe?g$/i,
  'image/png': /\.png$/i,
};

/** Without what a disk refuses, or what would make a name read as another. */
export function safeFileName(name: string): string {
  return name
    .replace(/[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu, '')
    .replace(/[\\/:*?"<>|]/g, '_')
    .trim();
}

/** A safe name whose extension tells the truth, so that a saved file opens as what it is. */
export function nameForType(name: string, type: FileType): string {
  const safe = safeFileName(name);
  const extension = FITTING[type].exec(safe)?.[0] ?? `.${EXTENSIONS[type]}`;
  const stem = safe.replace(/\.(pdf|jpe?g|png|hei[cf]|webp|gif|avif|bmp)$/i, '').replace(/^\.+/, '');
  return `${withinBytes(stem, 240) || 'file'}${extension}`;
}

/** File systems count a name's length in UTF-8 bytes. */
function withinBytes(text: string, limit: number): string {
  let bytes = 0;
  return [...text]
    .filter((letter) => (bytes += encodeURIComponent(letter).replace(/%../g, '.').length) <= limit)
    .join('');
}
