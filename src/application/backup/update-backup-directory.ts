import xor from 'lodash/xor';

import {
  type BackupDirectory,
  DirectoryUnavailableError,
  type ExternalDirectories,
} from '@domain/backup/automatic/backup-directory';
import { listExpiredFiles } from '@domain/backup/automatic/backup-retention';
import { getAutomaticBackupFileName } from '@domain/backup/export-file-name';
import type { YieldControl } from '@domain/backup/transfer-task';
import type { IdGenerator } from '@domain/ids/id-generator';
import { getLocalDate } from '@domain/planning/plain-date';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';

import { verifyBackup, type VerifyBackupDependencies } from './verify-backup';
import { writeBackup, type WriteBackupDependencies, type WrittenBackup } from './write-backup';

export interface BackupDirectoryDependencies extends WriteBackupDependencies, VerifyBackupDependencies {
  readonly externalDirectories: ExternalDirectories;
  readonly generateId: IdGenerator;
  readonly getRecipeLabels: () => RecipeLabels;
}

/**
 * Adds a backup to `storedDirectory` if one is due, and returns it. Each step is stored before the next starts, so that
 * the next call completes an interrupted one. `onStart` is called when the writing starts.
 */
export async function updateBackupDirectory(
  dependencies: BackupDirectoryDependencies,
  storedDirectory: BackupDirectory,
  yieldControl: YieldControl,
  onStart: () => void,
): Promise<WrittenBackup | null> {
  const { externalDirectories, changeLog, settingsStore, clock, generateId } = dependencies;
  const { updateSettings } = settingsStore.getState();
  const date = getLocalDate(clock.getNow());
  let directory = storedDirectory;

  function saveDirectory(changes: Partial<BackupDirectory>): Promise<void> {
    directory = { ...directory, ...changes };
    return updateSettings({ backupDirectory: directory });
  }

  async function deleteUnverifiedFile(): Promise<void> {
    const { unverifiedFile } = directory;
    if (unverifiedFile === null) return;
    const uri = unverifiedFile.uri ?? (await externalDirectories.findEmptyZipFile(directory.uri, unverifiedFile.name));
    if (uri !== null) await externalDirectories.deleteFile(uri);
    await saveDirectory({ unverifiedFile: null });
  }

  async function deleteExpiredFiles(): Promise<void> {
    for (const expiredFile of listExpiredFiles(directory.files)) {
      try {
        await externalDirectories.deleteFile(expiredFile.uri);
      } catch {
        // A file that the provider refuses to delete must not prevent new backups. The next call tries again.
        continue;
      }
      await saveDirectory({ files: directory.files.filter((file) => file !== expiredFile) });
    }
  }

  async function isBackupDue(): Promise<boolean> {
    const newestFile = directory.files.at(-1);
    if (newestFile === undefined) return true;
    if (newestFile.date === date) return false;
    const { hiddenTagNames } = settingsStore.getState().settings;
    if (xor(hiddenTagNames, directory.hiddenTagNames).length > 0) return true;
    return (await changeLog.listChangeTokens()).length > 0 || !(await externalDirectories.hasFile(newestFile.uri));
  }

  async function createUnverifiedFile(): Promise<string> {
    const name = getAutomaticBackupFileName(date, generateId(), dependencies.getRecipeLabels());
    await saveDirectory({ unverifiedFile: { name, uri: null } });
    const uri = await externalDirectories.createZipFile(directory.uri, name);
    await saveDirectory({ unverifiedFile: { name, uri } });
    return uri;
  }

  async function addVerifiedBackup(): Promise<WrittenBackup> {
    const uri = await createUnverifiedFile();
    const backup = await writeBackup(dependencies, () => externalDirectories.openWriter(uri), yieldControl);
    const reader = await externalDirectories.openReader(uri);
    const manifestByteCount = await verifyBackup(dependencies, reader, yieldControl).finally(reader.close);

    const { recipeCount, photoCount, missingPhotoRecipeTitles, hiddenTagNames } = backup;
    const file = {
      uri,
      date,
      recipeCount,
      photoCount,
      manifestByteCount,
      hasAllPhotos: missingPhotoRecipeTitles.length === 0,
    };
    await saveDirectory({ files: [...directory.files, file], unverifiedFile: null, hiddenTagNames });
    return backup;
  }

  if (!(await externalDirectories.isAccessible(directory.uri))) {
    throw new DirectoryUnavailableError(`Directory "${directory.uri}" is not accessible`);
  }
  await deleteUnverifiedFile();
  await deleteExpiredFiles();
  if (!(await isBackupDue())) return null;

  onStart();
  const backup = await addVerifiedBackup().finally(deleteUnverifiedFile);
  await changeLog.deleteChanges(backup.changeTokens);
  await updateSettings({ lastBackup: { createdAt: backup.createdAt, outcome: 'saved' } });
  await deleteExpiredFiles();
  return backup;
}
