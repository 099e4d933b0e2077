import { toLookupKey } from '@domain/text/lookup-key';

import type { FoodHead, FoodMention, WordRange } from './food';
import { isKindOf } from './food-catalogue';
import type { IndexEntry } from './food-index';
import { findClauseEnd, findLongestEntry, joinKeys, MAX_NAME_WORD_COUNT, type Phrase, skipPunctuation } from './phrase';

/** Lists the runs of words from `startIndex` to `endIndex`, the longest first. */
function listSubranges(startIndex: number, endIndex: number): WordRange[] {
  const ranges: WordRange[] = [];
  for (let length = endIndex - startIndex; length > 0; length--) {
    for (let index = startIndex; index + length <= endIndex; index++) {
      ranges.push({ startIndex: index, endIndex: index + length });
    }
  }
  return ranges;
}

/** Returns the name that a head noun and a modifier form when they stand in the language's usual order. */
function findModifiedName(
  { foodIndex, lexicon }: Phrase,
  headKey: string,
  modifierKey: string,
): IndexEntry | undefined {
  const linkWords = lexicon.getKeys('linkWords');
  const isFunctionWord = linkWords.has(modifierKey) || lexicon.qualifiers.get(modifierKey) === null;
  if (modifierKey === '' || isFunctionWord) return undefined;
  if (lexicon.words.headPosition === 'first') {
    const linkWord = [...linkWords].find((word) => foodIndex.has(headKey + word + modifierKey)) ?? '';
    return foodIndex.get(headKey + linkWord + modifierKey);
  }
  // An adjective after its noun lacks its ending: "Zwiebel, rot".
  const adjectiveEnding = lexicon.words.adjectiveEndings?.[0] ?? '';
  return foodIndex.get(modifierKey + headKey) ?? foodIndex.get(modifierKey + adjectiveEnding + headKey);
}

/** Lists the possible ranges of a detached modifier: near the name on the modifiers' side, or the whole next clause. */
function listModifierRanges(phrase: Phrase, { startIndex, endIndex }: WordRange): WordRange[] {
  const { words, getKeys } = phrase.lexicon;
  const clauseEndIndex = findClauseEnd(phrase, endIndex);
  const ranges =
    words.headPosition === 'last'
      ? listSubranges(Math.max(0, startIndex - MAX_NAME_WORD_COUNT), startIndex)
      : listSubranges(endIndex, Math.min(clauseEndIndex, endIndex + MAX_NAME_WORD_COUNT));

  const nextIndex = skipPunctuation(phrase, clauseEndIndex);
  const nextClause = { startIndex: nextIndex, endIndex: findClauseEnd(phrase, nextIndex) };
  if (nextIndex > clauseEndIndex && !getKeys('instructionWords').has(joinKeys(phrase, nextClause)))
    ranges.push(nextClause);
  return ranges;
}

/** The "spring" of "spring garlic greens" belongs to the onion, so the phrase is not spring greens. */
function endsInsideName({ endIndex }: WordRange, mentions: readonly FoodMention[]): boolean {
  return mentions.some((mention) => mention.startIndex < endIndex && endIndex < mention.endIndex);
}

/** "flour, self-raising" is self-raising flour, and "Taleggio cheese" is Taleggio. */
function joinDetachedModifier(phrase: Phrase, mention: FoodMention, mentions: readonly FoodMention[]): FoodHead | null {
  const headKey = joinKeys(phrase, mention);
  for (const detachedRange of listModifierRanges(phrase, mention)) {
    const modifierKey = joinKeys(phrase, detachedRange);
    const modifierFood = phrase.foodIndex.get(modifierKey)?.food;
    const isSpecificKind = modifierFood !== undefined && isKindOf(modifierFood, mention.food.id);
    const food = isSpecificKind ? modifierFood : findModifiedName(phrase, headKey, modifierKey)?.food;
    if (food && !endsInsideName(detachedRange, mentions)) return { ...mention, food, detachedRange };
  }
  return null;
}

/** Returns the index after the foods that follow `mention` with commas between them, and after a last comma. */
function skipFoodList({ keys }: Phrase, mention: FoodMention, mentions: readonly FoodMention[]): number {
  let { endIndex } = mention;
  for (const next of mentions) {
    if (keys[endIndex] === ',' && next.startIndex === endIndex + 1) endIndex = next.endIndex;
  }
  return endIndex > mention.endIndex && keys[endIndex] === ',' ? endIndex + 1 : endIndex;
}

/** Returns the head of "cherry or plum jam", whose two modifiers are of one aisle and whose product is of another. */
function findGeneralHead(phrase: Phrase, mention: FoodMention, alternative: FoodMention): FoodHead | null {
  const { food, name } = mention;
  const { startIndex, endIndex } = alternative;
  const isPlural = toLookupKey(name.singular) !== joinKeys(phrase, mention);
  if (isPlural || food.isLiquid || food.aisle === alternative.food.aisle) return null;
  for (let headIndex = startIndex + 1; headIndex < endIndex; headIndex++) {
    const modifier = phrase.foodIndex.get(joinKeys(phrase, { startIndex, endIndex: headIndex }))?.food;
    const head = phrase.foodIndex.get(joinKeys(phrase, { startIndex: headIndex, endIndex }));
    // Any food but dairy is a flavour of a frozen one, and a nut or a grain gives a liquid: "rice or soy milk".
    const isModifier = head?.food.aisle === 'frozen' ? food.aisle !== 'dairy' : modifier?.aisle === food.aisle;
    const isSource = head?.food.isLiquid && (food.aisle === 'snacks' || food.aisle === 'grains');
    if (head && (isModifier || isSource) && modifier !== food) return { ...head, startIndex: headIndex, endIndex };
  }
  return null;
}

/** "chicken or vegetable stock" and "chicken, beef or vegetable stock" are chicken stock. */
function joinSharedHead(phrase: Phrase, mention: FoodMention, mentions: readonly FoodMention[]): FoodHead | null {
  const isConjunction = (index: number): boolean =>
    phrase.lexicon.getKeys('coordinators').has(phrase.keys[index] ?? '');
  const listEndIndex = skipFoodList(phrase, mention, mentions);
  if (!isConjunction(findClauseEnd(phrase, listEndIndex))) return null;
  const laterMentions = mentions.filter(({ startIndex }) => startIndex >= listEndIndex);
  const alternative = findLastInClause(phrase, laterMentions);
  if (!alternative) return null;

  for (const detachedRange of listSubranges(alternative.startIndex, alternative.endIndex)) {
    // In "coconut or milk", the second food has no modifier for the first to replace.
    if (isConjunction(detachedRange.startIndex - 1)) continue;
    const entry = findModifiedName(phrase, joinKeys(phrase, detachedRange), joinKeys(phrase, mention));
    // In "bacon or bacon bits", the second food repeats the first.
    if (!entry || joinKeys(phrase, alternative).startsWith(joinKeys(phrase, mention))) continue;
    // Only a language of compounds shortens a single word so: "butter or double cream" is not buttercream.
    if (!phrase.lexicon.words.hasCompounds && !entry.name.singular.includes(' ')) continue;
    if (detachedRange.endIndex === alternative.endIndex) return { ...mention, food: entry.food, detachedRange };
    // In "milk or dark chocolate chips", the shared word is itself a modifier.
    if (entry.food !== mention.food) return alternative;
  }
  return findGeneralHead(phrase, mention, { ...alternative, startIndex: listEndIndex + 1 });
}

/** A scan from the left reads "dark chocolate" and "chips"; the head is the overlapping name that ends last. */
function findOverlappingName({ foodIndex, keys }: Phrase, mention: FoodMention): FoodMention {
  let head = mention;
  for (let startIndex = mention.endIndex - 1; startIndex >= mention.endIndex - MAX_NAME_WORD_COUNT; startIndex--) {
    const entry = keys[startIndex] && findLongestEntry(foodIndex, keys, startIndex);
    if (entry && entry.endIndex >= head.endIndex) head = { ...entry.value, startIndex, endIndex: entry.endIndex };
  }
  return head.startIndex === mention.startIndex ? mention : head;
}

/** Returns the last of `mentions` in the clause of the first. "Mince" after a food is that food's qualifier. */
function findLastInClause(phrase: Phrase, mentions: readonly FoodMention[]): FoodMention | undefined {
  const [firstMention, ...laterMentions] = mentions;
  if (!firstMention) return undefined;
  const clauseEndIndex = findClauseEnd(phrase, firstMention.endIndex);
  const lastMention = laterMentions.findLast(
    (mention) => mention.startIndex < clauseEndIndex && !phrase.lexicon.qualifiers.has(joinKeys(phrase, mention)),
  );
  return findOverlappingName(phrase, lastMention ?? firstMention);
}

/** Returns the head noun of the first clause that names a food. */
export function findHead(phrase: Phrase, mentions: readonly FoodMention[]): FoodHead | null {
  const isHeadLast = phrase.lexicon.words.headPosition === 'last';
  const mention = isHeadLast ? findLastInClause(phrase, mentions) : mentions[0];
  if (!mention) return null;
  const sharedHead = isHeadLast ? joinSharedHead(phrase, mention, mentions) : null;
  return sharedHead ?? joinDetachedModifier(phrase, mention, mentions) ?? mention;
}
