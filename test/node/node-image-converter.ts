import { randomUUID } from 'node:crypto';
import * as path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { UnreadableImageError } from '@domain/errors/errors';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_DIMENSION } from '@domain/photos/photo';
import type { ImageConverter } from '@domain/photos/photo-ports';

import { loadSharp } from './load-sharp';

export function createNodeImageConverter(outputDirectory: string): ImageConverter {
  return {
    async convertToJpeg(sourceUri) {
      const outputPath = path.join(outputDirectory, `${randomUUID()}.jpg`);
      try {
        const { width, height } = await loadSharp()(fileURLToPath(sourceUri), { failOn: 'error' })
          .autoOrient()
          .resize(PHOTO_MAX_DIMENSION, PHOTO_MAX_DIMENSION, { fit: 'inside', withoutEnlargement: true })
          .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
          .toFile(outputPath);
        return { uri: pathToFileURL(outputPath).href, width, height };
      } catch (cause) {
        throw new UnreadableImageError(`Cannot decode the image at "${sourceUri}"`, { cause });
      }
    },
  };
}
