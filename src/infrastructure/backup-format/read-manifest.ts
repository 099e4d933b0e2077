import once from 'lodash/once';

import type { HobnoteArchive, KnownRevisions } from '@domain/backup/archive-ports';
import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import type { YieldControl } from '@domain/backup/transfer-task';
import { NewerFileVersionError, UnreadableFileError } from '@domain/errors/errors';
import type { Sha256Hasher } from '@domain/photos/photo-ports';
import type { ZipArchive, ZipEntry } from '@infrastructure/zip/zip-reader';

import { matchesDigests } from './manifest-digests';
import { decodeManifest, parseManifest } from './parse-manifest';
import { parseRecipes } from './parse-recipes';

type ManifestContent = Pick<HobnoteArchive, 'manifest' | 'manifestByteCount' | 'readWholeRecipes'>;

/** Returns null if `entry` is another app's manifest. */
export async function readManifest(
  archive: ZipArchive,
  entry: ZipEntry,
  knownRevisions: KnownRevisions,
  computeSha256: Sha256Hasher,
  yieldControl: YieldControl,
): Promise<ManifestContent | null> {
  const verifyChecksum = once(() => archive.readEntry(entry, TRANSFER_LIMITS.manifestByteCount));

  try {
    const bytes = await archive.readUnverifiedEntry(entry, TRANSFER_LIMITS.manifestByteCount);
    const { text, countedByteCount } = decodeManifest(bytes);
    const parsedManifest = parseManifest(text);
    if (!(await matchesDigests(bytes, parsedManifest?.digests ?? [], computeSha256, yieldControl)))
      await verifyChecksum();
    if (parsedManifest === null) return null;

    const { digests, ...header } = parsedManifest;
    const { recipes, readWholeRecipes } = await parseRecipes(header.recipes, knownRevisions, yieldControl);
    return { manifest: { ...header, recipes }, manifestByteCount: countedByteCount, readWholeRecipes };
  } catch (error) {
    // Damage takes precedence over the error that it causes. A file past a limit is refused without the checksum.
    if (error instanceof UnreadableFileError || error instanceof NewerFileVersionError) await verifyChecksum();
    throw error;
  }
}
