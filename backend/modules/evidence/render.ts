/** Draws thumbnails and stamps. sharp and canvas are large, so they load when the first picture is asked for. */
import { createRequire } from 'node:module';
import type { Sharp } from 'sharp';
import { LIMITS } from '@/domain/limits';

const THUMBNAIL_PX = 480;
/** A smaller photo is not enlarged: it is centred over a band this wide, to keep the words readable. */
const MIN_STAMP_WIDTH = 720;
const FONT = 'Stamp';

async function upright(original: Buffer, edge: number): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Cameras write many harmless oddities. Only missing picture data makes a copy untrue.
  return sharp(original, { limitInputPixels: LIMITS.imagePixels, failOn: 'truncated' })
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
}

export async function drawThumbnail(original: Buffer): Promise<Buffer> {
  return (await upright(original, THUMBNAIL_PX)).jpeg({ quality: 75 }).toBuffer();
}

async function drawBand(lines: string[], width: number): Promise<{ png: Buffer; height: number }> {
  const { createCanvas, GlobalFonts } = await import('@napi-rs/canvas');
  if (!GlobalFonts.has(FONT)) {
    const file = createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');
    GlobalFonts.registerFromPath(file, FONT);
  }
  const size = Math.round(width / 36);
  const leading = Math.round(size * 1.45);
  const height = leading * lines.length + size;
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'black';
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = 'white';
  pen.font = `${size}px ${FONT}`;
  pen.textBaseline = 'middle';
  lines.forEach((line, row) => pen.fillText(line, size, size / 2 + leading * (row + 0.5), width - 2 * size));
  return { png: await canvas.encode('png'), height };
}

/** The words go on a band beneath the photo, so that they hide none of it. */
export async function drawStamp(original: Buffer, lines: string[]): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const photo = await upright(original, LIMITS.photoEdgePx);
  const { data, info } = await photo.raw({ depth: 'uchar' }).toBuffer({ resolveWithObject: true });
  const width = Math.max(info.width, MIN_STAMP_WIDTH);
  const band = await drawBand(lines, width);
  const left = Math.floor((width - info.width) / 2);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
    .extend({ left, right: width - info.width - left, bottom: band.height, background: 'black' })
    .composite([{ input: band.png, left: 0, top: info.height }])
    .jpeg({ quality: 88 })
    .toBuffer();
}
