import takeRightWhile from 'lodash/takeRightWhile';

import type { Language } from '@domain/languages/language';

import { scanMentions } from './find-food-mentions';
import { findHead } from './find-head';
import {
  type Food,
  FOOD_STATES,
  type FoodHead,
  type FoodMatch,
  type FoodMention,
  type FoodState,
  type MeasureKind,
  type Qualifier,
} from './food';
import { isKindOf } from './food-catalogue';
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

const CUT_QUALIFIER_KEYS = ['chopped', 'minced', 'sliced', 'mashed'];
/** Qualifiers that overrule the measure: "2 tbsp chopped red pepper" is the vegetable. */
const CONTRARY_QUALIFIERS: Partial<Record<MeasureKind, readonly string[]>> = {
  count: ['ground'],
  spoon: ['fresh', 'leaf', ...CUT_QUALIFIER_KEYS],
};

function listQualifiers({ keys, lexicon }: Phrase, head: FoodHead, clauseEndIndex: number): Qualifier[] {
  // Punctuation in place of the name keeps a qualifier of several words from spanning it.
  const remainingKeys = keys.slice().fill(',', head.startIndex, head.endIndex);
  if (head.detachedRange) remainingKeys.fill(',', head.detachedRange.startIndex, head.detachedRange.endIndex);
  if (head.compoundModifier) remainingKeys[head.startIndex] = head.compoundModifier;

  const participle = lexicon.words.endings?.participle;
  const qualifiers: Qualifier[] = [];
  let endIndex = 0;
  remainingKeys.forEach((wordKey, startIndex) => {
    if (startIndex < endIndex || wordKey === '' || isPunctuation(wordKey)) return;
    const entry = findLongestEntry(lexicon.qualifiers, remainingKeys, startIndex);
    const key = entry ? entry.value : wordKey;
    endIndex = entry?.endIndex ?? startIndex + 1;
    if (key === null) return;
    const isTrailing = startIndex > clauseEndIndex || (startIndex >= head.endIndex && participle?.test(key) === true);
    qualifiers.push({ key, form: lexicon.measuredForms.get(key) ?? key, startIndex, endIndex, isTrailing });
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

/** Returns the kinds by which a name may be a homonym, the most specific first. */
function listHomonymKinds(qualifiers: readonly Qualifier[], measureKind: MeasureKind | undefined): MeasureKind[] {
  const hasQualifier = (keys: readonly string[] = []): boolean => qualifiers.some(({ key }) => keys.includes(key));
  const cutKinds: MeasureKind[] = hasQualifier(CUT_QUALIFIER_KEYS) ? ['cut'] : [];
  if (measureKind === undefined) return cutKinds;
  const generalKind = measureKind === 'teaspoon' ? 'spoon' : measureKind;
  return hasQualifier(CONTRARY_QUALIFIERS[generalKind]) ? cutKinds : [measureKind, generalKind, ...cutKinds];
}

/** Returns false for a food in a comment, for the liquid of "kelp in brine", and for the size of "2 fat leeks". */
function canBeHead({ keys, lexicon }: Phrase, mention: FoodMention, measureKind?: MeasureKind): boolean {
  const { food, startIndex, endIndex } = mention;
  const { getKeys } = lexicon;
  if (endIndex === 1) return measureKind !== 'count' || !getKeys('unitModifiers').has(keys[0] ?? '');
  const leadingKeys = takeRightWhile(keys.slice(0, startIndex), (key) => !isPunctuation(key));
  const firstKey = leadingKeys[0] ?? '';
  const isComment = getKeys('commentWords').has(firstKey) && leadingKeys.length > 1 && leadingKeys.length < startIndex;
  const followsLink = leadingKeys.some((key) => getKeys('additionLinks').has(key));
  return !isComment && !(food.isLiquid && followsLink && !getKeys('verbs').has(firstKey));
}

function findExampleFood({ keys, lexicon }: Phrase, mentions: FoodMention[], { id }: Food): Food | undefined {
  const example = mentions.find(({ food }, index) => index > 0 && isKindOf(food, id));
  const isOpener = (key: string): boolean => lexicon.getKeys('exampleOpeners').has(key);
  return example && keys.slice(0, example.startIndex).some(isOpener) ? example.food : undefined;
}

/**
 * Returns the food that a phrase names, or null if the catalogue has none of its words. `words` are the token keys of
 * an ingredient's name and note. Each word outside the name that is neither neutral nor punctuation is in a qualifier.
 */
export function findFood(words: readonly string[], language: Language, measureKind?: MeasureKind): FoodMatch | null {
  const phrase = createPhrase(words, language);
  const mentions = scanMentions(phrase)
    // A later food after a percentage is a content: "dark chocolate 70% cocoa".
    .filter(({ startIndex }, index) => index === 0 || phrase.keys[startIndex - 1] !== '%')
    .filter((mention) => canBeHead(phrase, mention, measureKind));
  const head = findHead(phrase, mentions);
  if (!head) return null;

  const clauseEndIndex = findClauseEnd(phrase, head.endIndex);
  const qualifiers = listQualifiers(phrase, head, clauseEndIndex);
  const homonym = listHomonymKinds(qualifiers, measureKind)
    .map((kind) => phrase.foodIndex.get(toHomonymKey(joinKeys(phrase, head), kind)))
    .find((entry) => entry && !head.detachedRange);
  const { food, name } = homonym ?? head;
  const state = measureKind === 'tin' ? 'tinned' : findState(food, qualifiers, skipPunctuation(phrase, clauseEndIndex));
  return { ...head, food, name, qualifiers, state, measureKind, exampleFood: findExampleFood(phrase, mentions, food) };
}
