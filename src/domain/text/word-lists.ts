/** Returns the words of a word list, which are separated by white space. */
export function splitWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}

export function createWordSet(wordList: string): ReadonlySet<string> {
  return new Set(splitWordList(wordList));
}

/** Returns the source of a regular expression that matches any of `patterns`. */
export function joinAlternatives(patterns: readonly string[]): string {
  return `(?:${patterns.join('|')})`;
}

/** Returns the source of a regular expression that matches any word of `wordList`. A word may be a pattern. */
export function buildWordPattern(wordList: string): string {
  return joinAlternatives(splitWordList(wordList));
}

/** Like `buildWordPattern`, for phrases that are separated by a comma and white space. */
export function buildPhrasePattern(phraseList: string): string {
  return joinAlternatives(phraseList.trim().split(/,\s+/));
}
