/** Reads the barcodes in a photo. It needs WebAssembly, so it runs in the browser or in a phone's WebView. */
import {
  formatToLabel,
  prepareZXingModule,
  purgeZXingModule,
  readBarcodes,
  type ReadResult,
  type ZXingModuleOverrides,
} from 'zxing-wasm/reader';
import type { FoundCode } from '@/hooks/scanner';

/** `Code39Std` takes each character as printed. Guessing at "full ASCII" would read 24/CV/A1 as 24#V!1. */
const FORMATS = ['Code128', 'Code39Std', 'QRCode', 'PDF417', 'DataMatrix'] as const;

async function pixelsOf(url: string): Promise<ImageData> {
  // `decode()` would wait for a frame, which a hidden WebView may never draw.
  const photo = await new Promise<HTMLImageElement>((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error('The photo cannot be opened.'));
    image.src = url;
  });
  const { width, height } = photo;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  pen.drawImage(photo, 0, 0);
  return pen.getImageData(0, 0, width, height);
}

/** The code nearest the middle of the photo comes first. `wasm` says where our copy is; the library's default is a CDN. */
export async function decodePhoto(url: string, wasm: ZXingModuleOverrides): Promise<FoundCode[]> {
  await prepareZXingModule({ overrides: wasm, fireImmediately: true }).catch((error: unknown) => {
    // The library would remember a failed download for as long as the page lives.
    purgeZXingModule();
    throw error;
  });
  const pixels = await pixelsOf(url);
  const offCentre = ({ position: { topLeft, bottomRight } }: ReadResult): number =>
    Math.hypot(topLeft.x + bottomRight.x - pixels.width, topLeft.y + bottomRight.y - pixels.height);
  return (await readBarcodes(pixels, { formats: [...FORMATS], textMode: 'Plain' }))
    .filter(({ text }) => text.trim())
    .sort((a, b) => offCentre(a) - offCentre(b))
    .map(({ text, symbology }) => ({ code: text, format: formatToLabel(symbology) ?? symbology }));
}
