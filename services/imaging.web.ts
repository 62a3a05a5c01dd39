import { palettes } from '@/constants/theme';
import { fitWithin, JPEG_QUALITY, type Size } from '@/domain/imageHeader';
import type { Imaging, Picture } from './imaging.types';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** Draws onto white, since JPEG has no transparency. */
export async function drawJpeg(source: CanvasImageSource, size: Size): Promise<Picture> {
  const { width, height } = fitWithin(size);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false })!;
  context.fillStyle = palettes.light.colors.paper;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = size.width > width * 2 ? 'medium' : 'low';
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), sizeBytes: blob.size, mimeType: 'image/jpeg' };
}

export const imaging: Imaging = {
  async peek(uri, length) {
    const blob = await blobAt(uri);
    return { head: new Uint8Array(await blob.slice(0, length).arrayBuffer()), sizeBytes: blob.size };
  },

  async readExif(uri) {
    const { exifTags } = await import('./exifTags');
    return exifTags(new Uint8Array(await (await blobAt(uri)).arrayBuffer()));
  },

  async redraw(uri) {
    const bitmap = await createImageBitmap(await blobAt(uri), { imageOrientation: 'from-image' });
    try {
      return await drawJpeg(bitmap, bitmap);
    } finally {
      bitmap.close();
    }
  },

  dispose: (uri) => URL.revokeObjectURL(uri),
};
