import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { pictureDistance } from './pictures';
import { samplePath } from './samples';

/** What each sample file should become. The expected results are model-labelled. */
interface Sample {
  name: string;
  /** Upright, and within 2048 px. */
  size: number[];
  /** The sample that it should look like, if not itself. */
  like?: string;
  exifAt?: string;
  place?: number[];
  /** Its levels are linear light. A browser converts them and sharp does not, so either is right. */
  linear?: boolean;
}

export const PHOTOS: Sample[] = [
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((turn) => ({
    name: `jpeg/Landscape_${turn}.jpg`,
    size: [1800, 1200],
    like: 'jpeg/Landscape_1.jpg',
  })),
  { name: 'jpeg/DSCN0010.jpg', size: [640, 480], exifAt: '2008-10-22T16:28:39', place: [43.467448, 11.885127] },
  {
    name: 'jpeg/HMD_Nokia_8.3_5G.jpg',
    size: [2048, 878],
    exifAt: '2022-08-14T14:12:31+03:00',
    place: [60.146706, 24.906772],
  },
  { name: 'jpeg/baiona_cmyk.jpg', size: [640, 682], like: 'jpeg/baiona_color.jpg' },
  { name: 'jpeg/baiona_color.jpg', size: [640, 682] },
  { name: 'jpeg/pdflatex-image.jpg', size: [300, 200], exifAt: '2012-08-07T14:35:59' },
  ...['basn6a16', 'basn0g16', 'basn6a08', 'basi2c08', 'basi6a16', 'tbbn3p08'].map((name) => ({
    name: `png/${name}.png`,
    size: [32, 32],
    linear: true,
  })),
  { name: 'png/baiona_alpha.png', size: [640, 682] },
  { name: 'png/linn.png', size: [1583, 2048] },
];

export const HEICS: Sample[] = [
  { name: 'heic/iphone_13_pro_max.HEIC', size: [1536, 2048], exifAt: '2022-02-16T12:55:41+01:00' },
  {
    name: 'heic/IMG_5195.HEIC',
    size: [1586, 2048],
    exifAt: '2021-04-11T15:47:53-05:00',
    place: [39.051344, -94.288772],
  },
];

export const PDFS = [
  'minimal-document',
  'pdflatex-4-pages',
  'libreoffice-writer-password',
  'libreoffice-form',
  'habibi-rotated',
  'ccitt',
  'jbig2',
  'cardinal',
  'skew',
  'link',
].map((name) => `pdf/${name}.pdf`);

export const expectedOf = ({ name, size, exifAt = null, place = [null, null] }: Sample) => ({
  name,
  format: 'jpeg',
  size,
  exifAt,
  place,
  looksRight: true,
});

/** What the app made of a sample, in the form of `expectedOf`. */
export async function resultOf(
  { name, like = name, linear }: Sample,
  { bytes, exifAt, exifLat, exifLng },
  original = readFileSync(samplePath(like)),
) {
  const { format, width, height } = await sharp(bytes).metadata();
  const place = [exifLat, exifLng].map((degrees) => degrees && Number(degrees.toFixed(6)));
  const looks = linear ? [original, await sharp(original).gamma(1, 2.2).toBuffer()] : [original];
  const distances = await Promise.all(looks.map((look) => pictureDistance(bytes, look)));
  return { name, format, size: [width, height], exifAt, place, looksRight: Math.min(...distances) < 12 };
}
