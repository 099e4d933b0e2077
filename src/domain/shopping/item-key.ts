import { getSingularWord } from '@domain/languages/singular-word';
import { cleanLine } from '@domain/text/clean-text';
import { foldText } from '@domain/text/fold-text';

/** Returns the key on which shopping items merge. It ignores letter case, accents, hyphens and plural endings. */
export function getItemKey(name: string): string {
  const foldedName = cleanLine(foldText(name));
  return foldedName
    .split(/ |\b-\b/)
    .map(getSingularWord)
    .join(' ');
}
