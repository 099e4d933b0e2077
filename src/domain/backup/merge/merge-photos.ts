import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';

import { type Photo, PHOTO_MAX_DIMENSION } from '@domain/photos/photo';
import { getPhotoLists, setPhotoLists } from '@domain/recipes/photo-lists';
import { listPhotos, type Recipe } from '@domain/recipes/recipe';
import type { Revision } from '@domain/recipes/recipe-identity';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import type { RemotePhoto, RemotePhotos } from './merge-sides';
import { isForeignRevision } from '../derived-identity';
import type { MatchStatus } from '../import-preview';
import { getReferenceLists, listPhotoReferences, type PhotoReference, type PortableRecipe } from '../manifest';
import type { IndexedPhoto } from '../notebook-index';

/** A local recipe's photos, split by whether their files can be used. */
export interface LocalPhotos<Item extends IndexedPhoto = IndexedPhoto> {
  readonly intactPhotos: readonly Item[];
  readonly lostPhotos: readonly Item[];
}

interface PhotoComparison extends LocalPhotos {
  readonly localRecipe: Revision;
  readonly remoteRecipe: PortableRecipe;
}

/** Returns a function that removes a photo with `crc32` from `photos`, because a file belongs to one position only. */
function createPhotoPool(photos: Iterable<Photo>): (crc32: number | null | undefined) => Photo | undefined {
  const remainingPhotos = [...photos];
  return (crc32) => {
    const index = remainingPhotos.findIndex((photo) => photo.crc32 === crc32);
    return index === -1 ? undefined : remainingPhotos.splice(index, 1)[0];
  };
}

function listRemotePhotos(recipe: PortableRecipe, remotePhotos: RemotePhotos): RemotePhoto[] {
  return compact(listPhotoReferences(recipe).map(({ fileName }) => remotePhotos.get(fileName)));
}

/** Returns the checksum of each readable photo of `recipe`, in order. */
export function listRemoteChecksums(recipe: PortableRecipe, remotePhotos: RemotePhotos): (number | null)[] {
  return listRemotePhotos(recipe, remotePhotos).map(({ crc32 }) => crc32);
}

/** Returns the local file of each photo of `remoteRecipe` that needs no new one. */
export function findReusablePhotos(
  intactPhotos: readonly Photo[],
  remoteRecipe: PortableRecipe,
  remotePhotos: RemotePhotos,
): Map<PhotoReference, Photo> {
  const takePhoto = createPhotoPool(intactPhotos);
  return new Map(
    listPhotoReferences(remoteRecipe).flatMap((reference) => {
      const photo = takePhoto(remotePhotos.get(reference.fileName)?.crc32);
      return photo === undefined ? [] : [[reference, photo] as const];
    }),
  );
}

/**
 * Returns a function that tells whether a remote photo is another encoding of a local one, each of which counts once.
 * Two phones that import one image give it the same size, but not the same checksum. A camera's photos all have the
 * maximum size, so that size identifies a photo only within one revision.
 */
function createEncodingMatcher(
  { localRecipe, remoteRecipe, intactPhotos }: PhotoComparison,
  remoteChecksums: readonly (number | null)[],
): (remotePhoto: RemotePhoto) => boolean {
  const hasSameRevision = localRecipe.revisionId === remoteRecipe.revisionId;
  const candidates = intactPhotos.filter(
    ({ crc32, width, height }) =>
      !remoteChecksums.includes(crc32) && (hasSameRevision || Math.max(width, height) < PHOTO_MAX_DIMENSION),
  );
  return (remotePhoto) => {
    const index = candidates.findIndex(
      ({ width, height }) => width === remotePhoto.width && height === remotePhoto.height,
    );
    if (index !== -1) candidates.splice(index, 1);
    return index !== -1;
  };
}

/**
 * Returns how many local photos an update would delete. An unconverted image or another encoding is assumed to replace
 * a photo of an unedited import, and never one of the cook's own.
 */
export function countDroppedPhotos(comparison: PhotoComparison, remotePhotos: RemotePhotos): number {
  const { localRecipe, remoteRecipe, intactPhotos } = comparison;
  const photos = listRemotePhotos(remoteRecipe, remotePhotos);
  const remoteChecksums = photos.map(({ crc32 }) => crc32);
  const unmatchedCount = intactPhotos.filter(({ crc32 }) => !remoteChecksums.includes(crc32)).length;
  if (!isForeignRevision(localRecipe)) return unmatchedCount;
  const isOtherEncoding = createEncodingMatcher(comparison, remoteChecksums);
  const replacements = differenceBy(photos, intactPhotos, 'crc32').filter(
    (photo) => photo.crc32 === null || isOtherEncoding(photo),
  );
  return Math.max(0, unmatchedCount - replacements.length);
}

/**
 * Returns the remote photos whose local files are lost. For an `unchanged` recipe, it also returns those that the
 * local one lacks; otherwise an edit may have removed them. Images without a checksum are compared by count.
 */
export function listRestorablePhotos(
  comparison: PhotoComparison & { readonly status: MatchStatus },
  remotePhotos: RemotePhotos,
): PhotoReference[] {
  const { status, remoteRecipe, intactPhotos, lostPhotos } = comparison;
  const isUnchanged = status === 'unchanged';
  const entries = listPhotoReferences(remoteRecipe).flatMap((reference) => {
    const photo = remotePhotos.get(reference.fileName);
    return photo === undefined ? [] : { reference, photo };
  });
  const remoteChecksums = entries.map(({ photo }) => photo.crc32);
  const isOtherEncoding = createEncodingMatcher(comparison, remoteChecksums);

  function isRestorable(photo: RemotePhoto): boolean {
    if (photo.crc32 === null) return intactPhotos.length < entries.length && (isUnchanged || lostPhotos.length > 0);
    const hasChecksum = ({ crc32 }: IndexedPhoto): boolean => crc32 === photo.crc32;
    return lostPhotos.some(hasChecksum) || (isUnchanged && !intactPhotos.some(hasChecksum) && !isOtherEncoding(photo));
  }

  return entries.filter(({ photo }) => isRestorable(photo)).map(({ reference }) => reference);
}

/**
 * Returns `recipe` with `newPhotos`, which `listRestorablePhotos` has chosen. Each replaces a lost photo that has its
 * checksum. Any other goes to the index that it has in `remoteRecipe`, and replaces a lost photo at that index.
 */
export function restorePhotos(
  recipe: Recipe,
  lostPhotos: readonly Photo[],
  remoteRecipe: PortableRecipe,
  newPhotos: ReadonlyMap<PhotoReference, Photo>,
): Recipe {
  if (newPhotos.size === 0) return recipe;
  const takePhoto = createPhotoPool(newPhotos.values());
  const referenceLists = getReferenceLists(remoteRecipe);
  const localChecksums = new Set(listPhotos(recipe).map(({ crc32 }) => crc32));
  const isLost = (photo: Photo | undefined): boolean => photo !== undefined && lostPhotos.includes(photo);

  const photoLists = getPhotoLists(recipe).map((localPhotos, listIndex) => {
    const photos = localPhotos.map((photo) => (isLost(photo) ? (takePhoto(photo.crc32) ?? photo) : photo));
    referenceLists[listIndex]?.forEach((reference, index) => {
      const photo = newPhotos.get(reference);
      if (photo === undefined || localChecksums.has(photo.crc32) || photos.length >= RECIPE_LIMITS.storedPhotoCount)
        return;
      photos.splice(index, isLost(photos[index]) ? 1 : 0, photo);
    });
    return photos;
  });
  return setPhotoLists(recipe, photoLists);
}
