import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { evidenceCode, stampLines } from '@/domain/evidence';
import { exifClaims, formatExifTime, NO_EXIF } from '@/domain/exif';
import { fileRefusal, nameForType, sniffFile } from '@/domain/fileType';
import { fitWithin, ImageSizeReader } from '@/domain/imageHeader';
import { FILE_TYPES, LIMITS } from '@/domain/limits';
import { cornersPicture, heicStart } from '@/tests/support/pictures';
import { FITTED, moveZoom } from '@/utils/zoom';

const seeded = { seed: 3, numRuns: 100 };
const bytes = (text) => Buffer.from(text, 'latin1');

describe('file types', () => {
  test.each([
    ['%PDF-1.7', 'application/pdf'],
    ['\xef\xbb\xbf\r\n%PDF-1.4', 'application/pdf'],
    ['<html>%PDF-1.4', null],
    ['<svg xmlns="http://www.w3.org/2000/svg"/>', null],
    ['RIFF\n\0\0\0WEBP', 'image/other'],
    ['BMW service record', null],
  ])('%j is %s', (start, type) => expect(sniffFile(bytes(start))).toBe(type));

  test('a refusal names its cause', () => {
    expect(fileRefusal(bytes('%PDF-'), LIMITS.fileBytes)).toBeNull();
    expect(fileRefusal(bytes('%PDF-'), LIMITS.fileBytes + 1)?.message).toContain('25 MB');
    expect(fileRefusal(bytes(''), 0)?.message).toContain('empty');
    expect(fileRefusal(heicStart(), 2000)?.message).toContain('HEIC');
  });

  test.each([
    ['Déclaration 送达.PDF', 'application/pdf', 'Déclaration 送达.PDF'],
    ['door.jpeg', 'image/jpeg', 'door.jpeg'],
    ['IMG_1.HEIC', 'image/jpeg', 'IMG_1.jpg'],
    ['page.html', 'application/pdf', 'page.html.pdf'],
    ['../a/b.png', 'image/png', '_a_b.png'],
    ['', 'image/png', 'file.png'],
  ] as const)('%j as %s is named %j', (name, type, expected) => expect(nameForType(name, type)).toBe(expected));

  test('any name becomes one that a disk takes', () => {
    const names = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
    fc.assert(
      fc.property(names, fc.constantFrom(...FILE_TYPES), (name, type) => {
        const safe = nameForType(name, type);
        expect(safe).toMatch(/^[^./\\\0][^/\\\0]*\.(pdf|jpe?g|png)$/i);
        expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
      }),
      seeded,
    );
  });
});

describe('picture sizes', () => {
  test('the declared size is found however the bytes are split, also behind a thumbnail', async () => {
    const jpeg = await cornersPicture({ width: 300, height: 200 });
    const thumbnail = await cornersPicture({ width: 30, height: 20 });
    const segment = Buffer.concat([Buffer.from([0xff, 0xff, 0xe1, 0, 0]), thumbnail]);
    segment.writeUInt16BE(thumbnail.length + 2, 3);
    const files = [
      Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]),
      await sharp(jpeg).jpeg({ progressive: true }).toBuffer(),
      await sharp(jpeg).png().toBuffer(),
    ];
    fc.assert(
      fc.property(fc.constantFrom(...files), fc.integer({ min: 1, max: 900 }), (file, step) => {
        const reader = new ImageSizeReader();
        for (let at = 0; at < file.length; at += step) reader.feed(file.subarray(at, at + step));
        expect(reader.size).toEqual({ width: 300, height: 200 });
      }),
      seeded,
    );
  });

  test.each([
    [4608, 1976, 2048, 878],
    [3024, 4032, 1536, 2048],
    [640, 480, 640, 480],
    [30000, 2, 2048, 1],
  ])('%i x %i fits as %i x %i', (width, height, fittedWidth, fittedHeight) => {
    expect(fitWithin({ width, height })).toEqual({ width: fittedWidth, height: fittedHeight });
  });
});

describe('what a photo says of itself', () => {
  test.each([
    [{}],
    [{ GPSLatitude: [], GPSLongitude: [5, 0, 0] }],
    [{ GPSLatitude: [0, 0, 0], GPSLongitude: [0, 0, 0], DateTimeOriginal: '0000:00:00 00:00:00' }],
    [{ GPSLatitude: [NaN, NaN, NaN], GPSLongitude: [NaN, NaN, NaN] }],
    [{ GPSLatitude: [12, 0, 0] }],
    [{ GPSLatitude: [91, 0, 0], GPSLongitude: [5, 0, 0] }],
  ])('%j gives no position or time', (tags) => expect(exifClaims(tags)).toEqual(NO_EXIF));

  test('south and west are negative', () => {
    const tags = { GPSLatitude: [33, 30, 0], GPSLongitude: [70, 45, 0], GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };
    expect(exifClaims(tags)).toMatchObject({ exifLat: -33.5, exifLng: -70.75 });
  });

  test('no zone is invented for its time', () => {
    const DateTimeOriginal = '2022:08:14 14:12:31';
    expect(exifClaims({ DateTimeOriginal }).exifAt).toBe('2022-08-14T14:12:31');
    expect(exifClaims({ DateTimeOriginal, OffsetTimeOriginal: '+03:00' }).exifAt).toBe('2022-08-14T14:12:31+03:00');
    expect(['2022-08-14T14:12:31', '2022-08-14T14:12:31+03:00', '2022-99-14T14:12:31'].map(formatExifTime)).toEqual([
      'Aug 14, 2022, 14:12:31 (zone unknown)',
      'Aug 14, 2022, 14:12:31 UTC+03:00',
      '2022-99-14T14:12:31',
    ]);
  });
});

describe('stamps', () => {
  const sha256 = '3f2a91c077be'.padEnd(64, '0');
  const item = { at: '2027-01-06T20:04:05.000Z', lat: 42.35843, lng: -71.05977, accuracyM: 7.2, sha256, flags: [] };

  test('show date, time, zone, coordinates, accuracy and code', () => {
    expect(evidenceCode(sha256)).toBe('3F2A-91C0-77BE');
    expect(stampLines(item, 'America/New_York')).toEqual([
      'Jan 6, 2027, 3:04 PM EST (2027-01-06T20:04:05Z)',
      '42.35843, -71.05977  ±8 m',
      'Evidence 3F2A-91C0-77BE',
    ]);
  });

  test('say when the position is missing or in doubt', () => {
    expect(stampLines({ ...item, lat: null, lng: null }, 'UTC')).toContain('No location');
    expect(stampLines({ ...item, flags: ['mocked'] }, 'UTC')).toContain('Mock location');
  });
});

test('zooming keeps the point under the fingers, and the picture in its frame', () => {
  const frame = { width: 400, height: 300 };
  const zoomed = moveZoom(FITTED, frame, 2, { x: 100, y: 50 });
  expect(zoomed).toEqual({ scale: 2, x: -100, y: -50 });
  expect(moveZoom(zoomed, frame, 1, { x: 0, y: 0 }, { x: 900, y: -900 })).toEqual({ scale: 2, x: 200, y: -150 });
  expect(Math.abs(moveZoom(zoomed, frame, 0, { x: 30, y: 30 }).x)).toBe(0);
});
