import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { SniffedType } from '@/domain/fileType';
import { fitWithin, JPEG_QUALITY } from '@/domain/imageHeader';
import { exifTags } from './exifTags';
import type { Imaging, Picture } from './imaging.types';

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/** A PNG stays one: the library cannot draw onto white, and Android's JPEG encoder turns transparency black. */
export async function redraw(source: Source, type: SniffedType | null): Promise<Picture> {
  const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(source);
  const images: ImageRef[] = [];
  try {
    // Only the decoded picture knows its upright size: a picker's figures may be those before rotation.
    const upright = await context.renderAsync();
    images.push(upright);
    const fitted = await context.resize(fitWithin(upright)).renderAsync();
    images.push(fitted);
    const { uri } = await fitted.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, sizeBytes: new File(uri).size, mimeType: `image/${format}` };
  } finally {
    // A 12-megapixel bitmap is 48 MB, which the garbage collector does not see.
    [...images, context].forEach((held) => held.release());
  }
}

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

  // From the file itself: the file picker gives no tags, and Android's photo picker leaves out the time zone.
  readExif: async (uri) => exifTags(await new File(uri).bytes()),

  redraw,

  dispose(uri) {
    try {
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    } catch {
      // Gone already, or left for the system to clear. A failure here must not read as a photo that was not saved.
    }
  },
};
