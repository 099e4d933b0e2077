import capitalize from 'lodash/capitalize';

/** Returns `text` in upper case, capitalised or unchanged, whichever `sourceText` is. */
export function copyLetterCase(sourceText: string, text: string): string {
  if (sourceText.startsWith(sourceText.charAt(0).toLowerCase())) return text;
  return sourceText === sourceText.toUpperCase() ? text.toUpperCase() : text.charAt(0).toUpperCase() + text.slice(1);
}

const IDENTIFIER_WORD_BOUNDARY = /[\s_-]+|(?<=[a-z])(?=[A-Z\d])|(?<=[A-Z])(?=[A-Z][a-z])/g;

/** Returns "Saturated fat" for "saturatedFat" and "saturated_fat". */
export function formatIdentifier(identifier: string): string {
  return capitalize(identifier.replace(IDENTIFIER_WORD_BOUNDARY, ' ').trim());
}
