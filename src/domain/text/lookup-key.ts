import { foldText } from './fold-text';

const WORD_SEPARATOR = /[\s'-]/g;

/** Removes the separators from folded text, so that "corn starch", "corn-starch" and "cornstarch" are one key. */
export function removeSeparators(foldedText: string): string {
  return foldedText.replace(WORD_SEPARATOR, '');
}

export function toLookupKey(text: string): string {
  return removeSeparators(foldText(text));
}
