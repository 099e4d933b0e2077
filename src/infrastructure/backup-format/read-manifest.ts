import once from 'lodash/once';

import type { HobnoteArchive } from '@domain/backup/archive-ports';
import type { Manifest, ManifestRecipe } from '@domain/backup/manifest';
import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import type { YieldControl } from '@domain/backup/transfer-task';
import { NewerFileVersionError, UnreadableFileError } from '@domain/errors/errors';
import type { Sha256Hasher } from '@domain/photos/photo-ports';
import type { ZipArchive, ZipEntry } from '@infrastructure/zip/zip-reader';

import { matchesDigests } from './manifest-digests';
import { decodeManifest, parseManifest } from './parse-manifest';
import { parseRecipe } from './parse-recipe';

type ManifestContent = Pick<HobnoteArchive, 'manifest' | 'manifestByteCount'>;

/** Parses `entry` and verifies its integrity. Its bytes and its text can be collected once this returns. */
async function readVerifiedManifest(
  archive: ZipArchive,
  entry: ZipEntry,
  computeSha256: Sha256Hasher,
  yieldControl: YieldControl,
): Promise<{ manifest: Manifest<unknown>; manifestByteCount: number } | null> {
  const verifyChecksum = once(() => archive.readEntry(entry, TRANSFER_LIMITS.manifestByteCount));

  try {
    const bytes = await archive.readUnverifiedEntry(entry, TRANSFER_LIMITS.manifestByteCount);
    const { text, countedByteCount } = decodeManifest(bytes);
    const parsedManifest = parseManifest(text);
    if (!(await matchesDigests(bytes, parsedManifest?.digests ?? [], computeSha256, yieldControl)))
      await verifyChecksum();
    if (parsedManifest === null) return null;

    const { digests, ...manifest } = parsedManifest;
    return { manifest, manifestByteCount: countedByteCount };
  } catch (error) {
    // Damage takes precedence over the error that it causes. A file past a limit is refused without the checksum.
    if (error instanceof UnreadableFileError || error instanceof NewerFileVersionError) await verifyChecksum();
    throw error;
  }
}

/** Returns null if `entry` is another app's manifest. */
export async function readManifest(
  archive: ZipArchive,
  entry: ZipEntry,
  computeSha256: Sha256Hasher,
  yieldControl: YieldControl,
): Promise<ManifestContent | null> {
  const content = await readVerifiedManifest(archive, entry, computeSha256, yieldControl);
  if (content === null) return null;

  const recipes: ManifestRecipe[] = [];
  for (const record of content.manifest.recipes) {
    await yieldControl();
    recipes.push(parseRecipe(record, recipes.length));
  }
  return { ...content, manifest: { ...content.manifest, recipes } };
}
