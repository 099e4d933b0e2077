import min from 'lodash/min';

import type { ArchivedPhoto, HobnoteArchive } from '@domain/backup/archive-ports';
import { listPhotoReferences, type Manifest, type ManifestPhoto } from '@domain/backup/manifest';
import { assertTransferLimit, TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import type { YieldControl } from '@domain/backup/transfer-task';
import { UnreadableFileError } from '@domain/errors/errors';
import type { PhotoContent } from '@domain/photos/photo';
import type { Sha256Hasher } from '@domain/photos/photo-ports';
import type { ZipArchive, ZipEntry } from '@infrastructure/zip/zip-reader';

import { MANIFEST_NAME, PHOTO_DIRECTORY } from './hobnote-format';
import { readManifest } from './read-manifest';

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

/** The digest replaces the CRC-32 check only if the manifest confirms the entry's CRC-32, which later backups reuse. */
async function readPhotoContent(
  archive: ZipArchive,
  entry: ZipEntry,
  photo: ManifestPhoto,
  computeSha256: Sha256Hasher,
): Promise<PhotoContent> {
  const readEntry =
    photo.sha256 !== null && photo.crc32 === entry.crc32 ? archive.readUnverifiedEntry : archive.readEntry;
  const bytes = await readEntry(entry, TRANSFER_LIMITS.photoByteCount);
  const sha256 = await computeSha256(bytes);
  if (photo.sha256 !== null && sha256 !== photo.sha256) {
    throw new UnreadableFileError(
      `SHA-256 mismatch in entry "${entry.name}": expected ${photo.sha256}, actual ${sha256}`,
    );
  }
  return { bytes, sha256 };
}

function indexPhotos(
  archive: ZipArchive,
  archiveByteCount: number,
  manifest: Manifest,
  photoDirectory: string,
  computeSha256: Sha256Hasher,
): Map<string, ArchivedPhoto> {
  const references = manifest.recipes.flatMap(listPhotoReferences);
  assertTransferLimit('entryCount', references.length);

  const entriesByName = new Map(archive.entries.map((entry) => [entry.name, entry]));
  const photosByFileName = new Map<string, ArchivedPhoto>();
  let totalByteCount = 0;
  for (const photo of references) {
    const { fileName, width, height } = photo;
    const entry = entriesByName.get(photoDirectory + fileName);
    if (entry === undefined) continue;
    assertTransferLimit('photoByteCount', entry.byteCount);
    totalByteCount += entry.byteCount;
    const readContent = (): Promise<PhotoContent> => readPhotoContent(archive, entry, photo, computeSha256);
    photosByFileName.set(fileName, { width, height, crc32: entry.crc32, readContent });
  }
  // Each reference gets its own file, so repeated references to one entry also expand the archive.
  assertTransferLimit('expansionByteCount', totalByteCount - archiveByteCount);
  return photosByFileName;
}

/** Reads and validates the manifest of `archive`, but no photo. Returns null if `archive` is not a Hobnote ZIP. */
export async function readHobnoteArchive(
  archive: ZipArchive,
  archiveByteCount: number,
  computeSha256: Sha256Hasher,
  yieldControl: YieldControl,
): Promise<HobnoteArchive | null> {
  const manifestEntry = findManifestEntry(archive.entries);
  if (manifestEntry === undefined) return null;
  const content = await readManifest(archive, manifestEntry, computeSha256, yieldControl);
  if (content === null) return null;

  const photoDirectory = manifestEntry.name.slice(0, -MANIFEST_NAME.length) + PHOTO_DIRECTORY;
  const photosByFileName = indexPhotos(archive, archiveByteCount, content.manifest, photoDirectory, computeSha256);
  return { format: 'hobnote', ...content, photosByFileName };
}
