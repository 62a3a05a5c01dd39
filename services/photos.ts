/** Turns what the user shot, picked or dropped into a file that the server will take, or says why it cannot. */
import { exifClaims, NO_EXIF, type ExifClaims } from '@/domain/exif';
import { fileRefusal, nameForType, sniffFile, TOO_MANY_PIXELS } from '@/domain/fileType';
import { hasTooManyPixels, ImageSizeReader } from '@/domain/imageHeader';
import { LIMITS, type FileType } from '@/domain/limits';
import { imaging } from '@/services/imaging';
import type { Picture } from './imaging.types';
import type { PickedFile } from './pickers.types';

export interface ReadyFile {
  uri: string;
  name: string;
  mimeType: FileType;
  sizeBytes: number;
  exif: ExifClaims;
}

/** Enough to reach a JPEG's frame header behind its metadata. */
const HEADER_BYTES = 1024 * 1024;

const UNREADABLE = 'This picture could not be converted. It may be damaged, or this device’s storage may be full.';
const UNREADABLE_HEIC = 'This is a HEIC photo, which cannot be opened here. Export it as a JPEG and add that.';
const ODD_COLOURS = 'This phone cannot shrink a picture with these colours. Export it as an RGB JPEG and add that.';
const NO_SHOT = 'The camera gave no picture, or this device’s storage is full. Free some space and try again.';

/** What expo-image-manipulator throws on iOS for a sound picture in CMYK or deep grey. */
const CANNOT_REDRAW = 'ERR_IMAGE_CONTEXT_LOST';

export async function cameraPhoto(shoot: () => Promise<Picture>): Promise<ReadyFile> {
  const name = `Photo ${new Date().toISOString().slice(0, 19).replace('T', ' ').replace(/:/g, '.')}Z.jpg`;
  const picture = await shoot().catch((cause: unknown) => {
    throw new Error(NO_SHOT, { cause });
  });
  return { ...picture, name, exif: NO_EXIF };
}

async function convert(picked: PickedFile, head: Uint8Array, sizeBytes: number): Promise<ReadyFile> {
  const type = sniffFile(head);
  const header = new ImageSizeReader();
  header.feed(head);
  const { size } = header;
  if (hasTooManyPixels(size)) throw new Error(TOO_MANY_PIXELS.message);
  const picture = await imaging.redraw(picked.uri, type).catch((cause: { code?: unknown }) => {
    if (cause.code !== CANNOT_REDRAW) throw new Error(type === 'image/heic' ? UNREADABLE_HEIC : UNREADABLE, { cause });
    if (!size || Math.max(size.width, size.height) > LIMITS.photoEdgePx) throw new Error(ODD_COLOURS, { cause });
    return { uri: picked.uri, sizeBytes, mimeType: type as FileType };
  });
  // Only once it has decoded, since exifr loops for ever on a broken HEIC. Bad metadata is no reason to refuse a photo.
  const exif = exifClaims(await imaging.readExif(picked.uri).catch(() => null));
  return { ...picture, name: nameForType(picked.name, picture.mimeType), exif };
}

/** A picture is made upright and at most 2048 px, and a PDF stays as it is. Rejects with words for the user. */
export async function prepareFile(picked: PickedFile): Promise<ReadyFile> {
  const { head, sizeBytes } = await imaging.peek(picked.uri, HEADER_BYTES).catch((cause: unknown) => {
    throw new Error('This cannot be read as a file.', { cause });
  });
  if (sniffFile(head)?.startsWith('image/')) return convert(picked, head, sizeBytes);
  const refusal = fileRefusal(head, sizeBytes);
  if (refusal) throw new Error(refusal.message);
  const mimeType = 'application/pdf';
  return { uri: picked.uri, name: nameForType(picked.name, mimeType), mimeType, sizeBytes, exif: NO_EXIF };
}

/** As `prepareFile`, where only a picture will do. */
export async function preparePhoto(picked: PickedFile): Promise<ReadyFile> {
  const file = await prepareFile(picked);
  if (file.mimeType === 'application/pdf') throw new Error('This is a PDF. Choose a picture.');
  return file;
}
