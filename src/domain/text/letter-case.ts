/** Returns `lowerCaseText` in upper case, capitalised or unchanged, whichever `sourceText` is. */
export function copyLetterCase(sourceText: string, lowerCaseText: string): string {
  if (sourceText === sourceText.toLowerCase()) return lowerCaseText;
  if (sourceText === sourceText.toUpperCase()) return lowerCaseText.toUpperCase();
  return sourceText.charAt(0) + lowerCaseText.slice(1);
}
