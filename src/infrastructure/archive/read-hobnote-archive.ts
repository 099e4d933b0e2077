import min from 'lodash/min';

import { UnreadableFileError } from '@domain/errors/errors';
import type { ArchivedPhoto, HobnoteArchive } from '@domain/transfer/archive-ports';
import { listPhotoReferences, type Manifest } from '@domain/transfer/manifest';
import { assertTransferLimit, TRANSFER_LIMITS } from '@domain/transfer/transfer-limits';
import type { YieldControl } from '@domain/transfer/transfer-task';

import { MANIFEST_NAME, PHOTO_DIRECTORY } from './hobnote-format';
import { parseManifest } from './parse-manifest';
import type { ZipArchive, ZipEntry } from './zip-reader';

function getDepth({ name }: ZipEntry): number {
  return name.split('/').length;
}

/** Returns the manifest nearest to the root. A backup that was unzipped and zipped again has it in a directory. */
function findManifestEntry(entries: readonly ZipEntry[]): ZipEntry | undefined {
  const candidates = entries.filter(({ name }) => name === MANIFEST_NAME || name.endsWith(`/${MANIFEST_NAME}`));
  const minDepth = min(candidates.map(getDepth));
  const nearestEntries = candidates.filter((entry) => getDepth(entry) === minDepth);
  if (nearestEntries.length > 1) {
    throw new UnreadableFileError(`Found ${nearestEntries.length} manifests, expected 1`, { reason: 'severalBackups' });
  }
  return nearestEntries[0];
}

function indexPhotos(
  archive: ZipArchive,
  archiveByteCount: number,
  manifest: Manifest,
  photoDirectory: string,
): Map<string, ArchivedPhoto> {
  const references = manifest.recipes.flatMap(listPhotoReferences);
  assertTransferLimit('entryCount', references.length);

  const entriesByName = new Map(archive.entries.map((entry) => [entry.name, entry]));
  const photosByFileName = new Map<string, ArchivedPhoto>();
  let totalByteCount = 0;
  for (const { fileName, width, height } of references) {
    const entry = entriesByName.get(photoDirectory + fileName);
    if (entry === undefined) continue;
    assertTransferLimit('photoByteCount', entry.byteCount);
    totalByteCount += entry.byteCount;
    const readBytes = (): Promise<Uint8Array> => archive.readEntry(entry, TRANSFER_LIMITS.photoByteCount);
    photosByFileName.set(fileName, { width, height, crc32: entry.crc32, readBytes });
  }
  // Each reference gets its own file, so repeated references to one entry also expand the archive.
  assertTransferLimit('expansionByteCount', totalByteCount - archiveByteCount);
  return photosByFileName;
}

/** Reads and validates the manifest of `archive`, but no photo. Returns null if `archive` is not a Hobnote ZIP. */
export async function readHobnoteArchive(
  archive: ZipArchive,
  archiveByteCount: number,
  yieldControl: YieldControl,
): Promise<HobnoteArchive | null> {
  const manifestEntry = findManifestEntry(archive.entries);
  if (manifestEntry === undefined) return null;
  const manifestBytes = await archive.readEntry(manifestEntry, TRANSFER_LIMITS.manifestByteCount);
  const manifest = await parseManifest(manifestBytes, yieldControl);
  if (manifest === null) return null;

  const photoDirectory = manifestEntry.name.slice(0, -MANIFEST_NAME.length) + PHOTO_DIRECTORY;
  const photosByFileName = indexPhotos(archive, archiveByteCount, manifest, photoDirectory);
  return { format: 'hobnote', manifest, photosByFileName };
}
