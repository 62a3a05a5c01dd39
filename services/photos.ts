/** Turns what the user shot, picked or dropped into a file that the server will take, or says why it cannot. */
import { exifClaims, NO_EXIF, type ExifClaims } from '@/domain/exif';
import { fileRefusal, nameForType, sniffFile, TOO_MANY_PIXELS } from '@/domain/fileType';
import { hasTooManyPixels, ImageSizeReader } from '@/domain/imageHeader';
import type { FileType } from '@/domain/limits';
import { imaging } from '@/services/imaging';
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

const UNREADABLE = 'This picture is damaged and cannot be read.';
const UNREADABLE_HEIC = 'This is a HEIC photo, which cannot be opened here. Export it as a JPEG and add that.';

export function cameraPhoto(jpeg: { uri: string; sizeBytes: number }): ReadyFile {
  const name = `Photo ${new Date().toISOString().slice(0, 19).replace('T', ' ').replace(/:/g, '.')}Z.jpg`;
  return { ...jpeg, name, mimeType: 'image/jpeg', exif: NO_EXIF };
}

async function convert(picked: PickedFile, head: Uint8Array): Promise<ReadyFile> {
  const header = new ImageSizeReader();
  header.feed(head);
  if (hasTooManyPixels(header.size)) throw new Error(TOO_MANY_PIXELS.message);
  // Converting strips the metadata. Damaged or missing metadata is no reason to refuse a photo.
  const exif = exifClaims(await imaging.readExif(picked).catch(() => null));
  const jpeg = await imaging.toJpeg(picked.uri).catch((cause: unknown) => {
    throw new Error(sniffFile(head) === 'image/heic' ? UNREADABLE_HEIC : UNREADABLE, { cause });
  });
  return { ...jpeg, name: nameForType(picked.name, 'image/jpeg'), mimeType: 'image/jpeg', exif };
}

/** A picture becomes an upright JPEG of at most 2048 px, and a PDF stays as it is. Rejects with words for the user. */
export async function prepareFile(picked: PickedFile): Promise<ReadyFile> {
  const { head, sizeBytes } = await imaging.peek(picked.uri, HEADER_BYTES).catch((cause: unknown) => {
    throw new Error('This cannot be read as a file.', { cause });
  });
  if (sniffFile(head)?.startsWith('image/')) return convert(picked, head);
  const refusal = fileRefusal(head, sizeBytes);
  if (refusal) throw new Error(refusal.message);
  const mimeType = 'application/pdf';
  return { uri: picked.uri, name: nameForType(picked.name, mimeType), mimeType, sizeBytes, exif: NO_EXIF };
}

/** As `prepareFile`, where only a picture will do. */
export async function preparePhoto(picked: PickedFile): Promise<ReadyFile> {
  const file = await prepareFile(picked);
  if (file.mimeType !== 'image/jpeg') throw new Error('This is a PDF. Choose a picture.');
  return file;
}
