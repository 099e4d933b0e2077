import { Mutex } from 'async-mutex';
import { buf as computeSignedCrc32 } from 'crc-32';

import type { ErrorReporter } from '@application/errors/error-store';
import { type Clock, getTimestamp } from '@domain/device/clock';
import type { FileStorage, StoredFile } from '@domain/device/file-storage';
import { type DraftRepository, listFormPhotos } from '@domain/drafts/recipe-draft';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { Photo } from '@domain/photos/photo';
import type { ImageConverter } from '@domain/photos/photo-ports';
import type { RecipeRepository } from '@domain/recipes/recipe-repository';

type PhotoMetadata = Pick<Photo, 'width' | 'height' | 'crc32'>;

/** Creates and deletes photo files. A method that fails to create its file leaves no partial file. */
export interface PhotoStorage {
  readonly getPhotoUri: (fileName: string) => string;
  /** Returns the content of a photo's file, or null if the file is missing. */
  readonly readPhoto: (fileName: string) => Promise<Uint8Array | null>;
  /** Stores a resized JPEG of the image at `sourceUri`. Images are converted one at a time, to bound memory. */
  readonly addImage: (sourceUri: string) => Promise<Photo>;
  /** Stores `bytes`, a JPEG that this app has already resized, unchanged under a new name. */
  readonly addPhotoBytes: (bytes: Uint8Array, metadata: PhotoMetadata) => Promise<Photo>;
  /** Protects `photos` from deletion until the returned function is called. */
  readonly retainPhotos: (photos: readonly Photo[]) => () => void;
  /**
   * Deletes those of `fileNames` that no recipe, draft or `retainPhotos` call refers to.
   * It reports a failure instead of rejecting, because the next launch deletes what remains.
   */
  readonly deleteUnreferencedFiles: (fileNames: readonly string[]) => Promise<void>;
  /** Deletes the unreferenced files of earlier launches. Files from this launch may be awaiting their commit. */
  readonly deleteOrphanedFiles: () => Promise<void>;
}

interface Dependencies {
  readonly fileStorage: FileStorage;
  readonly imageConverter: ImageConverter;
  readonly recipeRepository: RecipeRepository;
  readonly draftRepository: DraftRepository;
  readonly clock: Clock;
  readonly generateId: IdGenerator;
  readonly reportError: ErrorReporter;
}

function getPhotoFile(fileName: string): StoredFile {
  return { directory: 'photos', fileName };
}

export function createPhotoStorage(dependencies: Dependencies): PhotoStorage {
  const { fileStorage, imageConverter, recipeRepository, draftRepository, clock, generateId, reportError } =
    dependencies;
  const conversionMutex = new Mutex();
  const createdFileNames = new Set<string>();
  const retentions = new Set<{ photos: readonly Photo[] }>();

  async function createPhoto(
    writeContent: (file: StoredFile) => Promise<PhotoMetadata & { byteCount: number }>,
  ): Promise<Photo> {
    const id = generateId();
    const file = getPhotoFile(`${id}.jpg`);
    createdFileNames.add(file.fileName);
    try {
      return { ...(await writeContent(file)), id, fileName: file.fileName, createdAt: getTimestamp(clock) };
    } catch (error) {
      await fileStorage.deleteFile(file).catch(reportError);
      throw error;
    }
  }

  async function deleteUnreferencedFiles(fileNames: readonly string[]): Promise<void> {
    if (fileNames.length === 0) return;
    // Drafts are read before recipes: saving moves a reference from a draft to a recipe, so one of the reads sees it.
    const draftPhotos = (await draftRepository.listDrafts()).flatMap(({ form }) => listFormPhotos(form));
    const retainedPhotos = [...retentions].flatMap(({ photos }) => photos);
    const keptFileNames = new Set([...draftPhotos, ...retainedPhotos].map(({ fileName }) => fileName));
    for (const fileName of await recipeRepository.findUnreferencedFileNames(fileNames)) {
      if (!keptFileNames.has(fileName)) await fileStorage.deleteFile(getPhotoFile(fileName));
    }
  }

  return {
    getPhotoUri: (fileName) => fileStorage.getFileUri(getPhotoFile(fileName)),

    readPhoto: (fileName) => fileStorage.readFile(getPhotoFile(fileName)),

    addImage: (sourceUri) =>
      createPhoto(async (file) => {
        const { uri, width, height } = await conversionMutex.runExclusive(() =>
          imageConverter.convertToJpeg(sourceUri),
        );
        try {
          await fileStorage.copyFromUri(uri, file);
        } finally {
          await fileStorage.deleteTemporaryCopy(uri);
        }
        const bytes = await fileStorage.readFile(file);
        if (bytes === null) throw new Error(`Photo file "${file.fileName}" does not exist after the copy`);
        return { width, height, byteCount: bytes.length, crc32: computeSignedCrc32(bytes) >>> 0 };
      }),

    addPhotoBytes: (bytes, { width, height, crc32 }) =>
      createPhoto(async (file) => {
        await fileStorage.writeFile(file, bytes);
        return { width, height, crc32, byteCount: bytes.length };
      }),

    retainPhotos(photos) {
      const retention = { photos };
      retentions.add(retention);
      return () => retentions.delete(retention);
    },

    deleteUnreferencedFiles: (fileNames) => deleteUnreferencedFiles(fileNames).catch(reportError),

    async deleteOrphanedFiles() {
      const fileNames = await fileStorage.listFileNames('photos');
      await deleteUnreferencedFiles(fileNames.filter((fileName) => !createdFileNames.has(fileName)));
    },
  };
}
