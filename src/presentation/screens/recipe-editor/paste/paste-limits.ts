import { LimitExceededError } from '@domain/errors/errors';
import { MAX_RECIPE_TEXT_LENGTH } from '@domain/parsing/document/lines/text-limits';
import { formatErrorMessage } from '@presentation/i18n/error-messages';
import type { Strings } from '@presentation/i18n/strings';

/** Puts `text` into the form. Returns the message that says why `text` was refused, or undefined on success. */
export type TextHandler = (text: string) => string | undefined;

/** Returns the result of `operation`, or the message for the `LimitExceededError` that it throws. */
export function catchLimitError(operation: () => string | undefined, strings: Strings): string | undefined {
  try {
    return operation();
  } catch (error) {
    if (error instanceof LimitExceededError) return formatErrorMessage(error, strings);
    throw error;
  }
}

/** Returns the result of `handleText`, or a message if `text` exceeds a limit of the parser. */
export function submitWithinLimits(text: string, handleText: TextHandler, strings: Strings): string | undefined {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) return strings.validation.formatMaxLength(MAX_RECIPE_TEXT_LENGTH);
  return catchLimitError(() => handleText(text), strings);
}
