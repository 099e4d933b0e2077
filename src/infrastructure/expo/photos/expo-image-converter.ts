import type { SharedRef } from 'expo';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { UnreadableImageError } from '@domain/errors/errors';
import { PHOTO_JPEG_QUALITY } from '@domain/photos/photo';
import type { ImageConverter } from '@domain/photos/photo-ports';

import { mapDiskFullError } from '../files/disk-full';

type NativeImage = InstanceType<typeof SharedRef<'image'>>;

/** Returns an image whose JPEG is white where `image` is transparent. It may be `image` itself. */
export type BackgroundFiller = (image: ImageRef) => Promise<NativeImage>;

/** Unlike `resize`, load bounds never enlarge an image, and they keep the full-size bitmap out of memory. */
function renderImage(source: string | NativeImage, maxDimension: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source, { maxWidth: maxDimension, maxHeight: maxDimension });
  return context.renderAsync().finally(() => context.release());
}

async function decodeImage(sourceUri: string, maxDimension: number): Promise<ImageRef> {
  try {
    return await renderImage(sourceUri, maxDimension);
  } catch (cause) {
    throw new UnreadableImageError(`Cannot decode the image at "${sourceUri}"`, { cause });
  }
}

export function createExpoImageConverter(fillBackground: BackgroundFiller): ImageConverter {
  return {
    async convertToJpeg(sourceUri, maxDimension) {
      const decodedImage = await decodeImage(sourceUri, maxDimension);
      const unreleasedImages = new Set<NativeImage>([decodedImage]);
      try {
        const filledImage = await fillBackground(decodedImage);
        unreleasedImages.add(filledImage);
        // Only an image that the manipulator has rendered can be saved.
        const image = await renderImage(filledImage, maxDimension);
        unreleasedImages.add(image);
        const { uri, width, height } = await mapDiskFullError(() =>
          image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY }),
        );
        return { uri, width, height };
      } finally {
        for (const image of unreleasedImages) image.release();
      }
    },
  };
}
