import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createClient } from '../support/client';
import { pictureDistance } from '../support/pictures';
import { startTestServer } from '../support/server';
import dark from '@/assets/generated/tiles-dark';
import light from '@/assets/generated/tiles-light';
import { BASEMAP_FILE } from '@/backend/modules/tiles/basemap';
import { TileCache } from '@/backend/modules/tiles/cache';
import { Painter } from '@/backend/modules/tiles/painter';
import { createTileSource } from '@/backend/modules/tiles/source';
import { PALETTES } from '@/backend/modules/tiles/style';
import { ATTRIBUTION } from '@/domain/tiles';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const get = (tile) => createClient(server).send('GET', `/tiles/${tile}.png`);

async function colourAt(theme, z, lat, lng) {
  const x = ((lng + 180) / 360) * 2 ** z;
  const y = ((1 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / Math.PI) / 2) * 2 ** z;
  const { bytes } = await get(`${theme}/${z}/${Math.floor(x)}/${Math.floor(y)}`);
  const pixel = { left: Math.floor((x % 1) * 512), top: Math.floor((y % 1) * 512), width: 1, height: 1 };
  return `#${(await sharp(bytes).extract(pixel).removeAlpha().raw().toBuffer()).toString('hex')}`;
}

describe('GET /tiles', () => {
  test('gives anyone a 512 px PNG that may be kept', async () => {
    const { status, headers, bytes } = await get('dark/10/309/378');
    expect(status).toBe(200);
    expect(headers).toMatchObject({ 'content-type': 'image/png', 'cache-control': 'public, max-age=2592000' });
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 512, height: 512 });
  });

  test.each([
    ['the Gulf of Maine', 'light', 8, 42.8, -69.8, 'water'],
    ['Lake Michigan', 'dark', 7, 43.5, -87.1, 'water'],
    ['the Nevada desert', 'light', 12, 37.5, -116.3, 'land'],
    ['the Sahara', 'dark', 9, 24, 10, 'land'],
    ['the Amazon, just past the fine data', 'dark', 5, 2, -62, 'land'],
    ['the Pacific', 'light', 0, 0, -130, 'water'],
  ])('draws %s', async (_, theme, z, lat, lng, ground) => {
    expect(await colourAt(theme, z, lat, lng)).toBe(PALETTES[theme][ground]);
  });

  test.each([
    'sepia/1/0/0',
    'dark/13/0/0',
    'dark/2/4/0',
    'dark/2/0/4',
    'dark/2/-1/0',
    'dark/2/01/0',
    'dark/2/1e0/0',
    'dark/2/..%2F1/0',
  ])('has no tile %s', async (tile) => expect((await get(tile)).status).toBe(404));

  test('serves a tile again from disk, and draws it afresh once the folder is gone', async () => {
    const folder = path.join(server.ctx.cacheDir, 'tiles');
    const { bytes } = await get('light/6/19/23');
    writeFileSync(path.join(folder, 'light-6-19-23.png'), 'from the disk');
    expect(String((await get('light/6/19/23')).bytes)).toBe('from the disk');
    rmSync(folder, { recursive: true });
    expect((await get('light/6/19/23')).bytes.equals(bytes)).toBe(true);
  });

  test('refuses a flood at once, and does not work through it at shutdown', async () => {
    const source = createTileSource(server.ctx);
    const flood = Array.from({ length: 300 }, (_, x) => source.get({ theme: 'dark', z: 12, x, y: 0 }));
    flood.forEach((tile) => tile.catch(() => {}));
    await expect(flood[299]).rejects.toMatchObject({ status: 503, details: { retryAfterSeconds: 2 } });
    expect((await flood[0]).length).toBeGreaterThan(0);
    await source.stop();
    await expect(flood[200]).rejects.toMatchObject({ status: 503 });
  });
});

test('the worker is loaded on first use, let go when idle, and replaced after a crash', async () => {
  const painter = new Painter(20);
  const tile = { theme: 'dark', z: 3, x: 2, y: 2 } as const;
  expect(painter.isLoaded).toBe(false);
  await expect(painter.paint({ ...tile, theme: 'none' as any })).rejects.toThrow();
  expect((await painter.paint(tile)).equals((await get('dark/3/2/2')).bytes)).toBe(true);
  await expect.poll(() => painter.isLoaded).toBe(false);
});

test('the cache clears what an earlier run left, and drops the least recently used tile', async () => {
  const folder = path.join(server.ctx.cacheDir, 'small');
  mkdirSync(folder);
  writeFileSync(path.join(folder, 'old'), 'x');
  const cache = new TileCache(folder, 3 * 4096);
  for (const name of ['a', 'b', 'c']) await cache.keep(name, Buffer.from(name));
  await cache.read('a');
  await cache.keep('d', Buffer.from('d'));
  expect(readdirSync(folder).sort()).toEqual(['a', 'c', 'd']);
  expect(await cache.read('b')).toBeNull();
});

test.each(Object.entries({ dark, light }))('the app’s own %s tiles look like the server’s', async (theme, pictures) => {
  const served = (await get(`${theme}/4/4/6`)).bytes;
  expect(await pictureDistance(Buffer.from(pictures['4/4/6'], 'base64'), served)).toBeLessThan(1);
});

test('the map shows the attribution that the data asks for', () => {
  expect(gunzipSync(readFileSync(BASEMAP_FILE)).includes(`"attribution":"${ATTRIBUTION}"`)).toBe(true);
});
