/** Draws thumbnails and stamps. sharp and fontkit are large, so they load when the first picture is asked for. */
import type { Font } from 'fontkit';
import { createRequire } from 'node:module';
import type { Sharp } from 'sharp';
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

/** An SVG of the letters' outlines, so that it needs none of the system's fonts. A line too long is narrowed. */
async function drawBand(lines: string[], width: number): Promise<{ svg: Buffer; height: number }> {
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
    const baseline = leading * (row + 1) + size / 8;
    return `<path fill="white" transform="matrix(${across} 0 0 ${-scale} ${size} ${baseline})" d="${outline}"/>`;
  });
  return { svg: Buffer.from(`<svg width="${width}" height="${height}">${rows.join('')}</svg>`), height };
}

/** The words go on a band beneath the photo, so that they hide none of it. */
export async function drawStamp(original: Buffer, lines: string[]): Promise<Buffer> {
  const photo = await upright(original, LIMITS.photoEdgePx);
  const width = Math.max(photo.width, MIN_STAMP_WIDTH);
  const { svg, height } = await drawBand(lines, width);
  const left = Math.floor((width - photo.width) / 2);
  const stamped = photo.picture
    .extend({ left, right: width - photo.width - left, bottom: height, background: 'black' })
    .composite([{ input: svg, left: 0, top: photo.height }]);
  // Optimised coding holds the whole picture in memory, and a proof packet draws hundreds in a row.
  return stamped.jpeg({ quality: 88, optimiseCoding: false }).toBuffer();
}
