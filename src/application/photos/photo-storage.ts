import { Mutex } from 'async-mutex';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

import type { ErrorReporter } from '@application/errors/error-store';
import { computeCrc32, updateCrc32 } from '@domain/backup/compute-crc32';
import type { YieldControl } from '@domain/backup/transfer-task';
import { type Clock, getTimestamp } from '@domain/device/clock';
import type { FileStorage, StoredFile } from '@domain/device/file-storage';
import { type DraftRepository, listDraftPhotos } from '@domain/drafts/recipe-draft';
import { UnreadableImageError } from '@domain/errors/errors';
import type { IdGenerator } from '@domain/ids/id-generator';
import { type Photo, PHOTO_MAX_DIMENSION, type PhotoChecksums, type PhotoContent } from '@domain/photos/photo';
import type { ImageConverter, Sha256Hasher } from '@domain/photos/photo-ports';
import type { RecipeRepository } from '@domain/recipes/recipe-repository';
import type { RecoveryRepository } from '@domain/recovery/recovery-report';

/** A phone deletes files synchronously. The interface draws during the queries that start each batch. */
const BATCH_FILE_COUNT = 100;

type PhotoMetadata = Pick<Photo, 'width' | 'height' | 'crc32' | 'sha256'>;

/** Creates and deletes photo files. A method that fails to create its file leaves no partial file. */
export interface PhotoStorage {
  readonly getPhotoUri: (fileName: string) => string;
  /** Returns the content of a photo's file, or null if the file is missing. */
  readonly readPhoto: (fileName: string) => Promise<Uint8Array | null>;
  /** Returns a JPEG of `photo` whose sides are at most `maxDimension`, or null if its file is missing or undecodable. */
  readonly readResizedPhoto: (photo: Photo, maxDimension: number) => Promise<Uint8Array | null>;
  /**
   * Returns the content of a photo's file, or null if the file is missing, unreadable or corrupt.
   * A photo without a digest is verified by its CRC-32.
   */
  readonly readVerifiedPhoto: (photo: PhotoChecksums, yieldControl: YieldControl) => Promise<PhotoContent | null>;
  /** Returns those of `photos` for which `readVerifiedPhoto` returns null. */
  readonly findDamagedPhotos: <Item extends PhotoChecksums>(
    photos: readonly Item[],
    yieldControl: YieldControl,
  ) => Promise<Item[]>;
  /** Stores a resized JPEG of the image at `sourceUri`. Images are converted one at a time, to bound memory. */
  readonly addImage: (sourceUri: string) => Promise<Photo>;
  /** Stores `bytes`, a JPEG that this app has already resized, unchanged under a new name. */
  readonly addPhotoBytes: (bytes: Uint8Array, metadata: PhotoMetadata) => Promise<Photo>;
  /** Rewrites the file of `photo` if `intactCopy` has its digest, and returns whether it did. Deletes `intactCopy`. */
  readonly repairPhoto: (photo: PhotoChecksums, intactCopy: Photo) => Promise<boolean>;
  /** Whether this launch has rewritten the file, so that an image decoded from it earlier is stale. */
  readonly isPhotoRepaired: (fileName: string) => boolean;
  readonly subscribeToRepairs: (listener: () => void) => () => void;
  /** Protects `photos` from deletion until the returned function is called. */
  readonly retainPhotos: (photos: readonly PhotoChecksums[]) => () => void;
  /**
   * Deletes those of `fileNames` that no recipe, draft or `retainPhotos` call refers to.
   * It reports a failure instead of rejecting, because the next launch deletes what remains.
   */
  readonly deleteUnreferencedFiles: (fileNames: readonly string[]) => Promise<void>;
  /**
   * Deletes the unreferenced files of earlier launches, except those that are older than the database.
   * Files from this launch may be awaiting their commit.
   */
  readonly deleteOrphanedFiles: () => Promise<void>;
  /** Returns the unreferenced files that `deleteOrphanedFiles` keeps because they are older than the database. */
  readonly listLeftoverFiles: () => Promise<string[]>;
}

interface Dependencies {
  readonly fileStorage: FileStorage;
  readonly imageConverter: ImageConverter;
  readonly computeSha256: Sha256Hasher;
  readonly recipeRepository: RecipeRepository;
  readonly draftRepository: DraftRepository;
  readonly recoveryRepository: RecoveryRepository;
  readonly clock: Clock;
  readonly generateId: IdGenerator;
  readonly reportError: ErrorReporter;
}

function getPhotoFile(fileName: string): StoredFile {
  return { directory: 'photos', fileName };
}

export function createPhotoStorage(dependencies: Dependencies): PhotoStorage {
  const {
    fileStorage,
    imageConverter,
    computeSha256,
    recipeRepository,
    draftRepository,
    recoveryRepository,
    clock,
    generateId,
    reportError,
  } = dependencies;
  const conversionMutex = new Mutex();
  const createdFileNames = new Set<string>();
  const repairedFileNames = new Set<string>();
  const repairListeners = new Set<() => void>();
  const retentions = new Set<{ photos: readonly PhotoChecksums[] }>();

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

  async function writeJpeg(
    sourceUri: string,
    maxDimension: number,
    file: StoredFile,
  ): Promise<Pick<Photo, 'width' | 'height'>> {
    const { uri, width, height } = await conversionMutex.runExclusive(() =>
      imageConverter.convertToJpeg(sourceUri, maxDimension),
    );
    try {
      await fileStorage.copyFromUri(uri, file);
      return { width, height };
    } finally {
      await fileStorage.deleteTemporaryCopy(uri);
    }
  }

  async function readVerifiedPhoto(photo: PhotoChecksums, yieldControl: YieldControl): Promise<PhotoContent | null> {
    const bytes = await fileStorage.readFile(getPhotoFile(photo.fileName)).catch(() => null);
    if (bytes === null) return null;
    const sha256 = await computeSha256(bytes);
    const isIntact =
      photo.sha256 === null ? (await computeCrc32(bytes, yieldControl)) === photo.crc32 : sha256 === photo.sha256;
    return isIntact ? { bytes, sha256 } : null;
  }

  async function findUnreferencedFiles(fileNames: readonly string[]): Promise<string[]> {
    if (fileNames.length === 0) return [];
    // Drafts are read before recipes: saving moves a reference from a draft to a recipe, so one of the reads sees it.
    const draftPhotos = (await draftRepository.listDrafts()).flatMap(listDraftPhotos);
    const retainedPhotos = [...retentions].flatMap(({ photos }) => photos);
    const keptFileNames = new Set([...draftPhotos, ...retainedPhotos].map(({ fileName }) => fileName));
    return (await recipeRepository.findUnreferencedFileNames(fileNames)).filter((name) => !keptFileNames.has(name));
  }

  async function deleteFiles(fileNames: readonly string[]): Promise<void> {
    for (const fileName of fileNames) await fileStorage.deleteFile(getPhotoFile(fileName));
  }

  return {
    getPhotoUri: (fileName) => fileStorage.getFileUri(getPhotoFile(fileName)),

    readPhoto: (fileName) => fileStorage.readFile(getPhotoFile(fileName)),

    readResizedPhoto({ fileName }, maxDimension) {
      const file: StoredFile = { directory: 'exports', fileName: `${generateId()}.jpg` };
      return writeJpeg(fileStorage.getFileUri(getPhotoFile(fileName)), maxDimension, file)
        .then(() => fileStorage.readFile(file))
        .catch((error: unknown) => {
          if (error instanceof UnreadableImageError) return null;
          throw error;
        })
        .finally(() => fileStorage.deleteFile(file));
    },

    readVerifiedPhoto,

    async findDamagedPhotos(photos, yieldControl) {
      const damagedPhotos = [];
      for (const photo of photos) {
        await yieldControl();
        if ((await readVerifiedPhoto(photo, yieldControl)) === null) damagedPhotos.push(photo);
      }
      return damagedPhotos;
    },

    addImage: (sourceUri) =>
      createPhoto(async (file) => {
        const { width, height } = await writeJpeg(sourceUri, PHOTO_MAX_DIMENSION, file);
        const bytes = await fileStorage.readFile(file);
        if (bytes === null) throw new Error(`Photo file "${file.fileName}" does not exist after the copy`);
        return {
          width,
          height,
          byteCount: bytes.length,
          crc32: updateCrc32(0, bytes),
          sha256: await computeSha256(bytes),
        };
      }),

    addPhotoBytes: (bytes, { width, height, crc32, sha256 }) =>
      createPhoto(async (file) => {
        await fileStorage.writeFile(file, bytes);
        return { width, height, crc32, sha256, byteCount: bytes.length };
      }),

    async repairPhoto(photo, intactCopy) {
      const copyFile = getPhotoFile(intactCopy.fileName);
      try {
        if (intactCopy.sha256 !== photo.sha256) return false;
        await fileStorage.copyFromUri(fileStorage.getFileUri(copyFile), getPhotoFile(photo.fileName));
        repairedFileNames.add(photo.fileName);
        repairListeners.forEach((listener) => listener());
        return true;
      } finally {
        await fileStorage.deleteFile(copyFile);
      }
    },

    isPhotoRepaired: (fileName) => repairedFileNames.has(fileName),

    subscribeToRepairs(listener) {
      repairListeners.add(listener);
      return () => repairListeners.delete(listener);
    },

    retainPhotos(photos) {
      const retention = { photos };
      retentions.add(retention);
      return () => retentions.delete(retention);
    },

    async deleteUnreferencedFiles(fileNames) {
      for (const batch of chunk(fileNames, BATCH_FILE_COUNT)) {
        await findUnreferencedFiles(batch).then(deleteFiles).catch(reportError);
      }
    },

    async deleteOrphanedFiles() {
      const fileNames = await fileStorage.listFileNames('photos');
      const unreferencedNames = await findUnreferencedFiles(fileNames.filter((name) => !createdFileNames.has(name)));
      // Read last, because any earlier query can start a recovery, which loses references and inherits their files.
      await deleteFiles(difference(unreferencedNames, await recoveryRepository.listInheritedFileNames()));
    },

    async listLeftoverFiles() {
      const unreferencedNames = await findUnreferencedFiles(await recoveryRepository.listInheritedFileNames());
      if (unreferencedNames.length === 0) return [];
      return intersection(unreferencedNames, await fileStorage.listFileNames('photos'));
    },
  };
}
