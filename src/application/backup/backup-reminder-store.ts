import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@application/errors/error-store';
import { type NotebookEvents, RECIPE_CONTENT_EVENTS } from '@application/notebook/notebook-events';
import type { SettingsStore } from '@application/settings/settings-store';
import { isReminderDue } from '@domain/backup/automatic/backup-reminder';
import type { ChangeLog, ChangeSummary } from '@domain/backup/automatic/change-log';
import { type Clock, getTimestamp } from '@domain/device/clock';
import type { AppLifecycle } from '@domain/device/system-services';
import { getLocalDate } from '@domain/planning/plain-date';

interface BackupReminderState {
  /** The changes that call for a backup, or null if no reminder is due. */
  readonly reminder: ChangeSummary | null;
  readonly loadReminder: () => Promise<void>;
  readonly postponeReminder: () => Promise<void>;
}

export type BackupReminderStore = StoreApi<BackupReminderState>;

interface Dependencies {
  readonly changeLog: ChangeLog;
  readonly settingsStore: SettingsStore;
  readonly notebookEvents: NotebookEvents;
  readonly appLifecycle: AppLifecycle;
  readonly clock: Clock;
  readonly reportError: ErrorReporter;
}

export function createBackupReminderStore(dependencies: Dependencies): BackupReminderStore {
  const { changeLog, settingsStore, notebookEvents, appLifecycle, clock, reportError } = dependencies;

  async function loadReminder(): Promise<void> {
    const { lastBackup } = settingsStore.getState().settings;
    const summary = await changeLog.summarizeChanges(getTimestamp(clock), lastBackup?.createdAt ?? null);
    const { backupDirectory, backupPostponedAt } = settingsStore.getState().settings;
    const now = clock.getNow();
    // The changes after today's automatic backup are in none until the app is opened on another day.
    const hasBackupToday = lastBackup !== null && getLocalDate(Date.parse(lastBackup.createdAt)) === getLocalDate(now);
    const isDue = (backupDirectory === null || hasBackupToday) && isReminderDue(summary, backupPostponedAt, now);
    store.setState({ reminder: isDue ? summary : null });
  }

  function reloadReminder(): void {
    loadReminder().catch(reportError);
  }

  const store = createStore<BackupReminderState>(() => ({
    reminder: null,
    loadReminder,
    postponeReminder: () => settingsStore.getState().updateSettings({ backupPostponedAt: getTimestamp(clock) }),
  }));

  notebookEvents.subscribe(RECIPE_CONTENT_EVENTS, loadReminder);
  settingsStore.subscribe(reloadReminder);
  // Also on leaving the foreground, so that the last changes get their date.
  appLifecycle.subscribe(reloadReminder);
  return store;
}
