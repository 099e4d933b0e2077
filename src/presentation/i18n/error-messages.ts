import { DirectoryUnavailableError } from '@domain/backup/automatic/backup-directory';
import { NotebookFullError } from '@domain/backup/import-errors';
import {
  DiskFullError,
  DuplicateTagError,
  LimitExceededError,
  NewerDatabaseVersionError,
  NewerFileVersionError,
  SettingsStorageError,
  TimerLimitError,
  UnreadableFileError,
  UnreadableImageError,
} from '@domain/errors/errors';
import { PLAN_LIMITS, PlanLimitError } from '@domain/planning/plan-limits';
import { ShoppingLimitError } from '@domain/shopping/shopping-limits';
import { DishLimitError, MAX_DISH_COUNT } from '@domain/timeline/timeline-session';
import { MAX_TIMER_COUNT } from '@domain/timers/step-timer';

import type { Strings } from './strings';

export interface ErrorMessage {
  readonly title: string;
  /** The cause, or what to do next. */
  readonly detail: string | null;
}

/** Returns `error` in the user's words, or `defaultMessage` if it is none of the app's typed errors. */
export function getErrorMessage(
  error: unknown,
  { backup, errors, plan, shopping, timeline }: Strings,
  defaultMessage: ErrorMessage = { title: errors.unknown, detail: errors.unknownHelp },
): ErrorMessage {
  if (error instanceof UnreadableFileError) {
    return { title: errors.unreadableFile, detail: errors.unreadableFileReasons[error.reason] };
  }
  if (error instanceof NewerFileVersionError) return { title: errors.newerFile, detail: errors.newerFileHelp };
  if (error instanceof NewerDatabaseVersionError) {
    return { title: errors.newerDatabase, detail: errors.newerDatabaseHelp };
  }
  if (error instanceof SettingsStorageError) return { title: errors.settings, detail: errors.recipesSafe };
  if (error instanceof DirectoryUnavailableError) {
    return { title: backup.directoryUnavailable, detail: backup.directoryUnavailableHelp };
  }
  if (error instanceof DiskFullError) return { title: errors.diskFull, detail: errors.diskFullHelp };
  if (error instanceof TimerLimitError) {
    return { title: errors.formatTimerLimit(MAX_TIMER_COUNT), detail: errors.timerLimitHelp };
  }
  if (error instanceof DishLimitError) {
    return { title: timeline.formatDishLimit(MAX_DISH_COUNT), detail: timeline.dishLimitHelp };
  }
  if (error instanceof PlanLimitError) {
    const { limitName } = error;
    return { title: plan.formatLimit(limitName, PLAN_LIMITS[limitName]), detail: plan.limitHelp[limitName] };
  }
  if (error instanceof NotebookFullError) return { title: errors.notebookFull, detail: errors.notebookFullHelp };
  if (error instanceof ShoppingLimitError)
    return { title: shopping.limitTitle, detail: shopping.formatLimit[error.limitName](error.max) };
  if (error instanceof LimitExceededError) return { title: errors.tooLarge, detail: errors.tooLargeHelp };
  if (error instanceof UnreadableImageError) {
    return { title: errors.unreadableImage, detail: errors.unreadableImageHelp };
  }
  if (error instanceof DuplicateTagError) return { title: errors.duplicateTag, detail: null };
  return defaultMessage;
}

/** Returns the message of `error` as one line, for a toast or a field. */
export function formatErrorMessage(error: unknown, strings: Strings): string {
  const { title, detail } = getErrorMessage(error, strings);
  return detail === null ? title : `${title} ${detail}`;
}
