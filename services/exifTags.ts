/** Built from exifr's modules, since its bundles read `navigator.userAgent` as they load, and a phone has none. */
import { parse } from 'exifr/src/core.mjs';
import 'exifr/src/dicts/tiff-exif-keys.mjs';
import 'exifr/src/dicts/tiff-gps-keys.mjs';
import 'exifr/src/file-parsers/heif.mjs';
import 'exifr/src/file-parsers/jpeg.mjs';
import 'exifr/src/segment-parsers/tiff-exif.mjs';

export const exifTags = (file: Uint8Array): Promise<Record<string, unknown> | undefined> =>
  parse(file, { reviveValues: false, translateValues: false });
