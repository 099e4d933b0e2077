/** Returns the set of the words in `text`, which are separated by white space. */
export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}
