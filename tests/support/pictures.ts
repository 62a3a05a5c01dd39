/** Generated files whose right result is known. */
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** The colour of each corner of `cornersPicture` when it is upright: top left, top right, bottom left, bottom right. */
export const UPRIGHT_CORNERS = ['red', 'green', 'blue', 'white'];

/** How a camera stores an upright scene under each EXIF orientation: mirror first, then turn clockwise. */
const STORED = {
  1: [false, 0],
  2: [true, 0],
  3: [false, 180],
  4: [true, 180],
  5: [true, 270],
  6: [false, 270],
  7: [true, 90],
  8: [false, 90],
};

export async function cornersPicture({ width = 900, height = 600, orientation = 1, exif = undefined } = {}) {
  const raw = { width: 2, height: 2, channels: 3 as const };
  const scene = await sharp(Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 255]), { raw })
    .resize(width, height, { kernel: 'nearest', fit: 'fill' })
    .jpeg()
    .toBuffer();
  const [mirror, turn] = STORED[orientation];
  const mirrored = await sharp(scene).flop(mirror).toBuffer();
  const stored = sharp(mirrored).rotate(turn).withMetadata({ orientation });
  return (exif ? stored.withExifMerge(exif) : stored).jpeg().toBuffer();
}

/** Reads the pixels as stored, whatever an orientation tag says. `height` leaves out a stamp's band. */
export async function cornersOf(picture, height = undefined) {
  const { data, info } = await sharp(picture).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const names = { '100': 'red', '010': 'green', '001': 'blue', '111': 'white' };
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => {
      const at = (Math.floor(y * (height ?? info.height)) * info.width + Math.floor(x * info.width)) * 3;
      return names[[...data.subarray(at, at + 3)].map((level) => Number(level > 127)).join('')];
    }),
  );
}

/** The mean difference of two pictures' levels, from 0 to 255, with transparency on white. */
export async function pictureDistance(a, b) {
  const small = (picture) =>
    sharp(picture)
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .resize(48, 48, { fit: 'fill' })
      .raw()
      .toBuffer();
  const [one, other] = await Promise.all([small(a), small(b)]);
  return one.reduce((sum, level, at) => sum + Math.abs(level - other[at]), 0) / one.length;
}

export function pdfOfSize(sizeBytes) {
  const head = Buffer.from('%PDF-1.4\n');
  return Buffer.concat([head, randomBytes(sizeBytes - head.length)]);
}

/** The start of a HEIC file, which no browser under test decodes. A sound one has a `meta` box. */
export function heicStart({ withMeta = false } = {}) {
  const boxes = `\0\0\0\x18ftypheic\0\0\0\0mif1heic${withMeta ? '\0\0\0\x0cmeta' : ''}`;
  return Buffer.concat([Buffer.from(boxes, 'latin1')], 2000);
}

/** For the `exif` of `cornersPicture`. Each is degrees, minutes and seconds, as '33/1 30/1 0/1'. */
export const southWest = (GPSLatitude, GPSLongitude) => ({
  IFD3: { GPSLatitude, GPSLongitude, GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' },
});

/** A small PNG whose header claims another size. */
export async function pngClaiming(width, height) {
  const png = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return png;
}
