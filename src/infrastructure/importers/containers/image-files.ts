import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import type { ZipArchive, ZipEntry } from '@infrastructure/zip/zip-reader';

import { getDirectoryPath, getExtension, getFileName, normalizePath } from './file-paths';

/** The images in the container of one document. Paths are relative to the document, and their case is ignored. */
export interface ImageFiles {
  /** Returns the path of the image at the first of `pathStems` that has one, with an image's extension or with none. */
  readonly findImagePaths: (...pathStems: readonly string[]) => string[];
  /**
   * Returns the content of each distinct image, or null for one that is missing, empty, damaged, too large or past a
   * recipe's limit. A path that leads nowhere, such as one on another phone, stands for the only file of that name.
   */
  readonly readImages: (paths: readonly string[]) => Promise<(Uint8Array | null)[]>;
}

/** The images of a document that is in no container. */
export const NO_IMAGE_FILES: ImageFiles = {
  findImagePaths: () => [],
  readImages: (paths) => Promise.resolve(uniq(paths).map(() => null)),
};

export const IMAGE_EXTENSIONS = ['.jpg', '.jpeg', '.png', '.webp', '.gif', '.heic', '.heif', '.avif'];

export function isImagePath(path: string): boolean {
  return IMAGE_EXTENSIONS.includes(getExtension(path));
}

/** Returns false for a URL, which is never requested, and for a file that is not an image. */
export function isLocalImagePath(path: string): boolean {
  return isImagePath(path) && !/^(?:https?:)?\/\//i.test(path);
}

/** macOS decomposes the accents in file names when an export is zipped again. */
function getPathKey(path: string): string {
  return normalizePath(path).normalize('NFC').toLowerCase();
}

/** HTML and Markdown refer to a file by URL. A malformed escape, as in "100%.jpg", is part of the name. */
function decodeUrlPath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

/** Returns null for a damaged or oversized entry. Rethrows any other error, such as a cancellation. */
function ignoreEntryError(error: unknown): null {
  if (error instanceof UnreadableFileError || error instanceof LimitExceededError) return null;
  throw error;
}

/** Returns a function that gives the images of the document at a path in `archive`. */
export function indexImageFiles(archive: ZipArchive): (documentPath: string) => ImageFiles {
  const entriesByPath = new Map(archive.entries.map((entry) => [getPathKey(entry.name), entry]));
  // Null stands for a file name that several entries have.
  const entriesByFileName = new Map<string, ZipEntry | null>();
  entriesByPath.forEach((entry, path) => {
    const fileName = getFileName(path);
    entriesByFileName.set(fileName, entriesByFileName.has(fileName) ? null : entry);
  });

  function readImage(entry: ZipEntry | null): Promise<Uint8Array | null> {
    if (entry === null || entry.byteCount === 0) return Promise.resolve(null);
    return archive.readEntry(entry, TRANSFER_LIMITS.photoByteCount).catch(ignoreEntryError);
  }

  return (documentPath) => {
    const getKey = (path: string): string => getPathKey(getDirectoryPath(documentPath) + path);

    function findEntry(path: string): ZipEntry | null {
      const decodedKey = getKey(decodeUrlPath(path));
      const entry = entriesByPath.get(getKey(path)) ?? entriesByPath.get(decodedKey);
      return entry ?? entriesByFileName.get(getFileName(decodedKey)) ?? null;
    }

    return {
      findImagePaths: (...pathStems) =>
        pathStems
          .flatMap((stem) => [...IMAGE_EXTENSIONS, ''].map((extension) => stem + extension))
          .filter((path) => entriesByPath.has(getKey(path)) && getKey(path) !== getPathKey(documentPath))
          .slice(0, 1),

      async readImages(paths) {
        const images: (Uint8Array | null)[] = [];
        for (const path of uniqBy(paths, (candidate) => findEntry(candidate) ?? candidate)) {
          images.push(images.length < RECIPE_LIMITS.photoCount ? await readImage(findEntry(path)) : null);
        }
        return images;
      },
    };
  };
}
