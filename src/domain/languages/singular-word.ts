import { splitPhraseList } from '@domain/text/phrase-index';

import { SINGULAR_ENDINGS } from './singular-endings';

const REPLACEMENTS = new Map(splitPhraseList(SINGULAR_ENDINGS).map((pair) => pair.split('>') as [string, string]));
/** The longest ending matches, because it starts first. After a single letter, "ies" is the plural of "ie". */
const PLURAL_ENDING = new RegExp(`(?:^.ies|${[...REPLACEMENTS.keys()].join('|')})$`);

/** Returns the form that the singular and the plural of `foldedWord` share. It is a key, not text to show. */
export function getSingularWord(foldedWord: string): string {
  if (foldedWord.length < 3 || !foldedWord.endsWith('s')) return foldedWord;
  return foldedWord.replace(PLURAL_ENDING, (ending) => REPLACEMENTS.get(ending) ?? ending.slice(0, -1));
}
