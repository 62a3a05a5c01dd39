import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { fitWithin, JPEG_QUALITY } from '@/domain/imageHeader';
import type { Imaging } from './imaging.types';

export const imaging: Imaging = {
  async peek(uri, length) {
    const file = new File(uri);
    const handle = file.open();
    try {
      return { head: handle.readBytes(Math.min(length, file.size)), sizeBytes: file.size };
    } finally {
      handle.close();
    }
  },

  readExif: async ({ exif }) => exif,

  async toJpeg(uri) {
    const context = ImageManipulator.manipulate(uri);
    const images: ImageRef[] = [];
    try {
      // Only the decoded picture knows its upright size: a picker's figures may be those before rotation.
      const upright = await context.renderAsync();
      images.push(upright);
      const fitted = await context.resize(fitWithin(upright)).renderAsync();
      images.push(fitted);
      const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri: saved.uri, sizeBytes: new File(saved.uri).size };
    } finally {
      // A 12-megapixel bitmap is 48 MB, which the garbage collector does not see.
      [...images, context].forEach((held) => held.release());
    }
  },

  dispose(uri) {
    const file = new File(uri);
    if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
};
