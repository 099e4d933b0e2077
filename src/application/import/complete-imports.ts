import difference from 'lodash/difference';

import type { TemporaryFiles } from '@application/backup/temporary-files';
import { createTransferTask, type TransferTaskDependencies } from '@application/backup/transfer-task';
import type { ErrorReporter } from '@application/errors/error-store';
import type { ImportJournal, UnverifiedImport, UnverifiedPhoto } from '@domain/backup/import-journal';
import type { YieldControl } from '@domain/backup/transfer-task';
import type { StoredFile } from '@domain/device/file-storage';
import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import { listFileNames } from '@domain/photos/photo';
import type { RecipeRepository } from '@domain/recipes/recipe-repository';
import type { RecoveryRepository } from '@domain/recovery/recovery-report';

import { storeIntactPhoto } from './import-content';
import { readImportContent, type ReadSourceDependencies } from './read-import-content';

/** The kernel flushes a file within about 30 seconds. An earlier verification may have read only the page cache. */
export const WRITEBACK_DELAY_MS = 60_000;

interface Dependencies extends ReadSourceDependencies, TransferTaskDependencies {
  readonly importJournal: ImportJournal;
  readonly recipeRepository: RecipeRepository;
  readonly recoveryRepository: RecoveryRepository;
  readonly temporaryFiles: TemporaryFiles;
  readonly reportError: ErrorReporter;
}

/** Copies the hidden tags of a committed Replace to the settings, which cannot join its transaction. */
export async function applyPendingHiddenTags({
  importJournal,
  settingsStore,
}: Pick<Dependencies, 'importJournal' | 'settingsStore'>): Promise<void> {
  const hiddenTagNames = await importJournal.findPendingHiddenTags();
  if (hiddenTagNames === null) return;
  await settingsStore.getState().updateSettings({ hiddenTagNames });
  await importJournal.deletePendingHiddenTags();
}

/** Rewrites `photos` from `sourceFile`, which the same power loss may have damaged. Returns those it repaired. */
async function repairPhotos(
  dependencies: Dependencies,
  sourceFile: StoredFile,
  photos: readonly UnverifiedPhoto[],
  yieldControl: YieldControl,
): Promise<UnverifiedPhoto[]> {
  const { fileStorage, photoStorage, temporaryFiles } = dependencies;
  if (photos.length === 0 || (await fileStorage.getModificationTime(sourceFile)) === null) return [];
  const reader = await fileStorage.openReader(sourceFile);
  const fileScope = temporaryFiles.openImportScope();
  const repairedPhotos: UnverifiedPhoto[] = [];
  try {
    const { photosByFileName } = await readImportContent(
      dependencies,
      reader,
      '',
      fileScope,
      yieldControl,
      yieldControl,
    );
    for (const photo of photos) {
      await yieldControl();
      const sourcePhoto = photosByFileName.get(photo.referenceName);
      const intactCopy = sourcePhoto === undefined ? null : await storeIntactPhoto(sourcePhoto);
      if (intactCopy !== null && (await photoStorage.repairPhoto(photo, intactCopy))) repairedPhotos.push(photo);
    }
  } catch (error) {
    // The file was within the limits at its import, so a size past one is damage too.
    if (!(error instanceof UnreadableFileError || error instanceof LimitExceededError)) throw error;
  } finally {
    await reader.close().then(fileScope.close);
  }
  return repairedPhotos;
}

async function verifyImport(
  dependencies: Dependencies,
  { sourceFileName, importedAt, photos }: UnverifiedImport,
): Promise<void> {
  const { importJournal, photoStorage, recipeRepository, recoveryRepository, clock } = dependencies;
  const { yieldControl } = createTransferTask(dependencies);
  const sourceFile: StoredFile = { directory: 'imports', fileName: sourceFileName };
  const failedPhotos = await photoStorage.findDamagedPhotos(photos, yieldControl);
  // A file that no recipe refers to was deleted by an edit or with its recipe.
  const deletedFileNames = new Set(await recipeRepository.findUnreferencedFileNames(listFileNames(failedPhotos)));
  const damagedPhotos = failedPhotos.filter(({ fileName }) => !deletedFileNames.has(fileName));
  const repairedPhotos = await repairPhotos(dependencies, sourceFile, damagedPhotos, yieldControl);
  const lostPhotos = difference(damagedPhotos, repairedPhotos);
  if (lostPhotos.length > 0) await recoveryRepository.reportLostPhotos(listFileNames(lostPhotos));

  // The absolute value covers a device clock that is set back. A repaired file is unverified until the next launch.
  const isFlushed =
    repairedPhotos.length === 0 && Math.abs(clock.getNow() - Date.parse(importedAt)) >= WRITEBACK_DELAY_MS;
  if (isFlushed) await importJournal.deleteUnverifiedImport(sourceFileName);
}

/** Does the work that is left in the `ImportJournal`. It reports a failure, and the next launch tries again. */
export async function completeImports(dependencies: Dependencies): Promise<void> {
  const { importJournal, reportError } = dependencies;
  await applyPendingHiddenTags(dependencies).catch(reportError);
  for (const unverifiedImport of await importJournal.listUnverifiedImports()) {
    await verifyImport(dependencies, unverifiedImport).catch(reportError);
  }
}
