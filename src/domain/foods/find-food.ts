import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';

import { scanMentions } from './find-food-mentions';
import { findHead } from './find-head';
import {
  type Food,
  FOOD_STATES,
  type FoodHead,
  type FoodMatch,
  type FoodState,
  type MeasureKind,
  type Qualifier,
} from './food';
import { toHomonymKey } from './food-index';
import {
  createPhrase,
  findClauseEnd,
  findLongestEntry,
  isPunctuation,
  joinKeys,
  type Phrase,
  skipPunctuation,
} from './phrase';

/** Qualifiers that overrule the measure: "2 tbsp chopped red pepper" is the vegetable. */
const CONTRARY_QUALIFIERS: Partial<Record<MeasureKind, readonly string[]>> = {
  count: ['ground'],
  spoon: ['fresh', 'chopped', 'minced', 'sliced', 'leaf'],
};

function listQualifiers({ keys, lexicon }: Phrase, head: FoodHead, clauseEndIndex: number): Qualifier[] {
  // Punctuation in place of the name keeps a qualifier of several words from spanning it.
  const remainingKeys = keys.slice().fill(',', head.startIndex, head.endIndex);
  if (head.detachedRange) remainingKeys.fill(',', head.detachedRange.startIndex, head.detachedRange.endIndex);
  if (head.compoundModifier) remainingKeys[head.startIndex] = head.compoundModifier;

  const qualifiers: Qualifier[] = [];
  let endIndex = 0;
  remainingKeys.forEach((wordKey, startIndex) => {
    if (startIndex < endIndex || wordKey === '' || isPunctuation(wordKey)) return;
    const entry = findLongestEntry(lexicon.qualifierKeys, remainingKeys, startIndex);
    const key = entry ? entry.value : wordKey;
    endIndex = entry?.endIndex ?? startIndex + 1;
    if (key !== null) qualifiers.push({ key, startIndex, endIndex, isTrailing: startIndex > clauseEndIndex });
  });
  return qualifiers;
}

/** Returns the first state up to `maxStartIndex`. A later one is an instruction or a substitute: "washed and dried". */
function findState(food: Food, qualifiers: readonly Qualifier[], maxStartIndex: number): FoodState | null {
  for (const { key, startIndex } of qualifiers) {
    if (startIndex > maxStartIndex) break;
    if (key === 'minced' && food.aisle === 'meat' && !food.isLongLife) return 'ground';
    const state = FOOD_STATES.find((candidate) => candidate === key);
    if (state) return state;
  }
  return null;
}

/** Returns the other food that the name of `head` means with `measureKind`. */
function findHomonym(
  phrase: Phrase,
  head: FoodHead,
  qualifiers: readonly Qualifier[],
  measureKind: MeasureKind,
): Pick<FoodHead, 'food' | 'name'> | undefined {
  const generalKind = measureKind === 'teaspoon' ? 'spoon' : measureKind;
  if (qualifiers.some(({ key }) => CONTRARY_QUALIFIERS[generalKind]?.includes(key))) return undefined;
  const nameKey = joinKeys(phrase, head);
  return (
    phrase.foodIndex.get(toHomonymKey(nameKey, measureKind)) ?? phrase.foodIndex.get(toHomonymKey(nameKey, generalKind))
  );
}

/**
 * Returns the food that a phrase names, or null if the catalogue has none of its words. `words` are the token keys of
 * an ingredient's name and note. Each word outside the name that is neither neutral nor punctuation is in a qualifier.
 */
export function findFood(words: readonly string[], language: Language, measureKind?: MeasureKind): FoodMatch | null {
  const phrase = createPhrase(words, language);
  const mentions = scanMentions(phrase);
  // After a count, a food's name may be a size: "2 fat or 4 slim leeks".
  const startsWithSize =
    measureKind === 'count' &&
    getLexicon(language)
      .getPhrases('unitModifiers')
      .has(words[0] ?? '');
  if (startsWithSize && mentions[0]?.endIndex === 1) mentions.shift();
  const head = findHead(phrase, mentions);
  if (!head) return null;

  const clauseEndIndex = findClauseEnd(phrase, head.endIndex);
  const qualifiers = listQualifiers(phrase, head, clauseEndIndex);
  const homonym = measureKind && !head.detachedRange ? findHomonym(phrase, head, qualifiers, measureKind) : null;
  const { food, name } = homonym ?? head;
  const state = measureKind === 'tin' ? 'tinned' : findState(food, qualifiers, skipPunctuation(phrase, clauseEndIndex));
  return { ...head, food, name, qualifiers, state };
}
