import { randomUUID } from 'node:crypto';
import * as path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { UnreadableImageError } from '@domain/errors/errors';
import { PHOTO_JPEG_QUALITY } from '@domain/photos/photo';
import type { ImageConverter } from '@domain/photos/photo-ports';

import { loadSharp } from './load-sharp';

export function createNodeImageConverter(outputDirectory: string): ImageConverter {
  return {
    async convertToJpeg(sourceUri, maxDimension) {
      const outputPath = path.join(outputDirectory, `${randomUUID()}.jpg`);
      try {
        const { width, height } = await loadSharp()(fileURLToPath(sourceUri), { failOn: 'error' })
          .autoOrient()
          .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
          .flatten({ background: 'white' })
          .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
          .toFile(outputPath);
        return { uri: pathToFileURL(outputPath).href, width, height };
      } catch (cause) {
        throw new UnreadableImageError(`Cannot decode the image at "${sourceUri}"`, { cause });
      }
    },
  };
}
