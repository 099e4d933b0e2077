import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { UnreadableImageError } from '@domain/errors/errors';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_DIMENSION } from '@domain/photos/photo';
import type { ImageConverter } from '@domain/photos/photo-ports';

import { mapDiskFullError } from './disk-full';

/** Unlike `resize`, load bounds never enlarge an image, and they keep the full-size bitmap out of memory. */
const LOAD_BOUNDS = { maxWidth: PHOTO_MAX_DIMENSION, maxHeight: PHOTO_MAX_DIMENSION };

async function decodeImage(sourceUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri, LOAD_BOUNDS);
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw new UnreadableImageError(`Cannot decode the image at "${sourceUri}"`, { cause });
  } finally {
    context.release();
  }
}

export const expoImageConverter: ImageConverter = {
  async convertToJpeg(sourceUri) {
    const image = await decodeImage(sourceUri);
    try {
      const { uri, width, height } = await mapDiskFullError(() =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY }),
      );
      return { uri, width, height };
    } finally {
      image.release();
    }
  },
};
