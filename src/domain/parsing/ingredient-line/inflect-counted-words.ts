import memoize from 'lodash/memoize';

import type { FoodName } from '@domain/foods/food';
import type { Lexicon } from '@domain/languages/lexicon';
import { copyLetterCase } from '@domain/text/letter-case';
import { createPhraseIndex, matchPhrase, type PhraseIndex, splitPhraseList } from '@domain/text/phrase-index';
import type { TextEdit } from '@domain/text/text-edits';

import { findCountedNoun } from './counted-noun';
import type { TokenLine } from '../tokens/token-line';
import { isPluralQuantity } from '../tokens/unit-text';

const getAdjectiveIndex = memoize(({ words }: Lexicon): PhraseIndex<FoodName> => {
  const pairs = splitPhraseList(words.adjectivePairs).map((pair) => pair.split('/'));
  return createPhraseIndex(
    pairs.flatMap(([singular = '', plural = '']) =>
      [singular, plural].map((form) => [form, { singular, plural }] as const),
    ),
  );
});

/** Returns the edits that make the noun that a count before `index` counts, and its adjectives, agree with `quantity`. */
export function inflectCountedWords(line: TokenLine, index: number, quantity: number): TextEdit[] {
  const noun = findCountedNoun(line, index);
  if (noun === null) return [];
  const form = isPluralQuantity(quantity) ? 'plural' : 'singular';
  const edits: TextEdit[] = [];
  for (let wordIndex = index; line.isWord(wordIndex); wordIndex++) {
    const adjective = matchPhrase(line.tokens, wordIndex, getAdjectiveIndex(line.lexicon));
    const { start, end } = line.getSpan(wordIndex, adjective?.endIndex ?? wordIndex + 1);
    const isInNoun = start >= noun.start && end <= noun.end;
    if (isInNoun) continue;
    if (adjective === null) break;
    edits.push({ start, end, text: copyLetterCase(line.text.slice(start, end), adjective.value[form]) });
  }
  // A pair that includes its noun, such as "uovo intero/uova intere", comes first and so has priority.
  return [...edits, { start: noun.start, end: noun.end, text: noun[form] }];
}
