/** Draws thumbnails and stamps. sharp and fontkit are large, so they load when the first picture is asked for. */
import type { Font } from 'fontkit';
import { createRequire } from 'node:module';
import type { OverlayOptions, Sharp } from 'sharp';
import { fitWithin, type Size } from '@/domain/imageHeader';
import { LIMITS } from '@/domain/limits';

const THUMBNAIL_PX = 480;
/** A smaller photo is not enlarged: it is centred over a band this wide, to keep the words readable. */
const MIN_STAMP_WIDTH = 720;
const FONT_FILE = 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf';

let stampFont: Font | undefined;

async function upright(original: Buffer, edge: number): Promise<Size & { picture: Sharp }> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Cameras write many harmless oddities. Only missing picture data makes a copy untrue.
  const picture = sharp(original, { limitInputPixels: LIMITS.imagePixels, failOn: 'truncated' });
  const size = fitWithin((await picture.metadata()).autoOrient, edge);
  picture
    .autoOrient()
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  return { ...size, picture };
}

export async function drawThumbnail(original: Buffer): Promise<Buffer> {
  return (await upright(original, THUMBNAIL_PX)).picture.jpeg({ quality: 75 }).toBuffer();
}

/** Each line is an SVG of its letters' outlines, which needs none of the system's fonts. One too long is narrowed. */
async function drawBand(
  lines: string[],
  width: number,
  top: number,
): Promise<{ rows: OverlayOptions[]; height: number }> {
  const { openSync } = await import('fontkit');
  const font = (stampFont ??= openSync(createRequire(import.meta.url).resolve(FONT_FILE)) as Font);
  const size = Math.round(width / 36);
  const leading = Math.round(size * 1.45);
  const height = leading * lines.length + size;
  const scale = size / font.unitsPerEm;
  const rows = lines.map((line, row) => {
    const { glyphs, positions } = font.layout(line);
    let [outline, advance] = ['', 0];
    for (const [at, glyph] of glyphs.entries()) {
      outline += glyph.path.translate(advance, 0).toSVG();
      advance += positions[at]!.xAdvance;
    }
    const across = Math.min(scale, (width - 2 * size) / advance);
    const path = `<path fill="white" transform="matrix(${across} 0 0 ${-scale} ${size} ${size})" d="${outline}"/>`;
    const input = Buffer.from(`<svg width="${size + Math.ceil(advance * across)}" height="${leading}">${path}</svg>`);
    return { input, left: 0, top: top + Math.round(size * 0.6) + leading * row };
  });
  return { rows, height };
}

/** The words go on a band beneath the photo, so that they hide none of it. */
export async function drawStamp(original: Buffer, lines: string[]): Promise<Buffer> {
  const photo = await upright(original, LIMITS.photoEdgePx);
  const width = Math.max(photo.width, MIN_STAMP_WIDTH);
  const { rows, height } = await drawBand(lines, width, photo.height);
  const left = Math.floor((width - photo.width) / 2);
  const stamped = photo.picture
    .extend({ left, right: width - photo.width - left, bottom: height, background: 'black' })
    .composite(rows);
  // A proof packet draws hundreds in a row. Optimised coding would hold each whole in memory, and the result of
  // `toBuffer` is freed much later than a plain array.
  const { data } = await stamped.jpeg({ quality: 88, optimiseCoding: false }).toUint8Array();
  return Buffer.from(data.buffer, data.byteOffset, data.length);
}
