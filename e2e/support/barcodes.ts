/** Real barcodes, and Chromium's fake camera showing them. */
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { launchOptions } from './browser';
import { expect, test as base } from './test';
import { samplePath } from '@/tests/support/samples';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) as any },
});

const WIDTH = 720;
const HEIGHT = 960;
const FILM = path.join(tmpdir(), `psj-camera-${process.pid}.y4m`);
const paper = () => sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: '#e6e6e6' } });

/** A PNG of a sheet, a little askew and soft. Each code is `[text, format]`: the first in the middle, another above. */
export async function sheetWith(...codes) {
  const printed = await Promise.all(
    codes.map(async ([text, format = 'Code128'], at) => {
      const { image } = await writeBarcode(text, { format, scale: /Code\d|PDF/.test(format) ? 3 : 8 });
      const input = await sharp(await image.arrayBuffer())
        .rotate(2, { background: 'white' })
        .blur(0.6)
        .toBuffer();
      return { input, gravity: at === 0 ? 'centre' : 'north' };
    }),
  );
  return paper().composite(printed).png().toBuffer();
}

export const samplePhotos = () =>
  readdirSync(samplePath('barcodes'))
    .filter((name) => name.endsWith('.png'))
    .map((name) => ({
      name,
      picture: readFileSync(samplePath(`barcodes/${name}`)),
      text: readFileSync(samplePath(`barcodes/${name.replace('.png', '.txt')}`), 'utf8'),
    }));

/** Chromium reads the film afresh for each frame. The top rows turn black or white, to tell one picture from the last. */
async function film(picture, isMarked, flag) {
  const grey = await paper()
    .composite([{ input: picture }])
    .extractChannel('green')
    .raw()
    .toBuffer();
  grey.fill(isMarked ? 0 : 255, 0, WIDTH * 4);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(FILM, Buffer.concat([Buffer.from(header), grey, Buffer.alloc(grey.length / 2, 128)]), { flag });
}

function showsMark(video) {
  const pen = new OffscreenCanvas(1, 1).getContext('2d');
  pen.drawImage(video, 0, 0);
  return video.readyState < 2 ? null : pen.getImageData(0, 0, 1, 1).data[0] < 128;
}

export const test = base.extend<any>({
  launchOptions: launchOptions([`--use-file-for-fake-video-capture=${FILM}`]),

  /** `scan(page, picture)` holds a picture up to the open scanner and presses its shutter. */
  // eslint-disable-next-line no-empty-pattern
  scan: async ({}, use) => {
    let isMarked = false;
    await film(await sheetWith(), isMarked, 'w');
    await use(async (page, picture) => {
      isMarked = !isMarked;
      await film(picture, isMarked, 'r+');
      await expect.poll(() => page.locator('video').evaluate(showsMark), { intervals: [50] }).toBe(isMarked);
      await page.getByRole('button', { name: 'Scan', exact: true }).click();
    });
    rmSync(FILM);
  },
});
