import sumBy from 'lodash/sumBy';

import type { SettingsStore } from '@application/settings/settings-store';
import type { ChangeLog } from '@domain/backup/automatic/change-log';
import { buildBackupHeader } from '@domain/backup/conversion/build-manifest';
import { type ProgressReporter, scaleProgress } from '@domain/backup/transfer-task';
import { type Clock, getTimestamp } from '@domain/device/clock';

import { type FileWriterOpener, writeArchive, type WriteArchiveDependencies } from './write-archive';

export interface WriteBackupDependencies extends WriteArchiveDependencies {
  readonly changeLog: ChangeLog;
  readonly settingsStore: SettingsStore;
  readonly clock: Clock;
}

export interface WrittenBackup {
  readonly createdAt: string;
  readonly recipeCount: number;
  readonly photoCount: number;
  readonly missingPhotoRecipeTitles: readonly string[];
  readonly hiddenTagNames: readonly string[];
  /** The changes that the backup holds. */
  readonly changeTokens: readonly string[];
}

const SNAPSHOT_END_PROGRESS = 0.2;

/** Writes the whole notebook as a ZIP. The caller deletes the file after a failure. */
export async function writeBackup(
  dependencies: WriteBackupDependencies,
  openWriter: FileWriterOpener,
  reportProgress: ProgressReporter,
): Promise<WrittenBackup> {
  const { changeLog, notebookRepository, settingsStore, clock } = dependencies;
  const createdAt = getTimestamp(clock);
  // Read before the snapshot, so that a change between the two reads stays logged.
  const changeTokens = await changeLog.listChangeTokens();
  const snapshot = await notebookRepository.readSnapshot(scaleProgress(reportProgress, 0, SNAPSHOT_END_PROGRESS));
  const { hiddenTagNames } = settingsStore.getState().settings;
  const header = buildBackupHeader(snapshot, hiddenTagNames, createdAt);
  const missingPhotoRecipeTitles = await writeArchive(
    dependencies,
    openWriter,
    { header, recipes: snapshot.recipes },
    scaleProgress(reportProgress, SNAPSHOT_END_PROGRESS, 1),
  );
  const photoCount = sumBy(snapshot.recipes, ({ photos }) => photos.length);
  return {
    createdAt,
    recipeCount: snapshot.recipes.length,
    photoCount,
    missingPhotoRecipeTitles,
    hiddenTagNames,
    changeTokens,
  };
}
