import type { ErrorReporter } from '@application/errors/error-store';
import type { PhotoStorage } from '@application/photos/photo-storage';
import type { FileStorage } from '@domain/device/file-storage';
import type { Photo } from '@domain/photos/photo';

export interface PickedImageDependencies {
  readonly photoStorage: PhotoStorage;
  readonly fileStorage: FileStorage;
  readonly reportError: ErrorReporter;
}

/** Stores each image as a photo and deletes the picker's copy. An image that fails is reported and skipped. */
export async function addPickedImages(
  { photoStorage, fileStorage, reportError }: PickedImageDependencies,
  imageUris: readonly string[],
  onPhoto: (photo: Photo) => void | Promise<void>,
): Promise<void> {
  for (const uri of imageUris) {
    await photoStorage.addImage(uri).then(onPhoto, reportError);
    await fileStorage.deleteTemporaryCopy(uri).catch(reportError);
  }
}
