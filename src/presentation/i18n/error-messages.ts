import {
  DiskFullError,
  DuplicateTagError,
  LimitExceededError,
  NewerDatabaseVersionError,
  NewerFileVersionError,
  TimerLimitError,
  UnreadableFileError,
  UnreadableImageError,
} from '@domain/errors/errors';
import { MAX_TIMER_COUNT } from '@domain/timers/step-timer';

import { strings } from './strings';

export interface ErrorMessage {
  readonly title: string;
  /** The cause, or what to do next. */
  readonly detail: string | null;
}

const { errors } = strings;

const UNKNOWN_ERROR_MESSAGE: ErrorMessage = { title: errors.unknown, detail: errors.unknownHelp };

/** Returns `error` in the user's words, or `defaultMessage` if it is none of the app's typed errors. */
export function getErrorMessage(error: unknown, defaultMessage = UNKNOWN_ERROR_MESSAGE): ErrorMessage {
  if (error instanceof UnreadableFileError) {
    return { title: errors.unreadableFile, detail: errors.unreadableFileReasons[error.reason] };
  }
  if (error instanceof NewerFileVersionError) return { title: errors.newerFile, detail: errors.newerFileHelp };
  if (error instanceof NewerDatabaseVersionError) {
    return { title: errors.newerDatabase, detail: errors.newerDatabaseHelp };
  }
  if (error instanceof DiskFullError) return { title: errors.diskFull, detail: errors.diskFullHelp };
  if (error instanceof TimerLimitError) {
    return { title: errors.formatTimerLimit(MAX_TIMER_COUNT), detail: errors.timerLimitHelp };
  }
  if (error instanceof LimitExceededError) return { title: errors.tooLarge, detail: errors.tooLargeHelp };
  if (error instanceof UnreadableImageError) {
    return { title: errors.unreadableImage, detail: errors.unreadableImageHelp };
  }
  if (error instanceof DuplicateTagError) return { title: errors.duplicateTag, detail: null };
  return defaultMessage;
}

/** Returns the message of `error` as one line, for a toast or a field. */
export function formatErrorMessage(error: unknown): string {
  const { title, detail } = getErrorMessage(error);
  return detail === null ? title : `${title} ${detail}`;
}
