/** Returns how often `character` occurs in `text`. Counting stops once the result is above `maxCount`. */
export function countOccurrences(text: string, character: string, maxCount: number): number {
  let count = 0;
  let index = text.indexOf(character);
  while (index !== -1 && count <= maxCount) {
    count += 1;
    index = text.indexOf(character, index + 1);
  }
  return count;
}
