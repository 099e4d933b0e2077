import type { Food } from '@domain/foods/food';
import { getSingularWord } from '@domain/languages/singular-word';
import { toLookupKey } from '@domain/text/lookup-key';
import { type Token, tokenize, type TokenSpan } from '@domain/text/tokenize';

import { findContextStart, isListSeparator } from './span-context';
import { readWordSpan } from '../ingredient-line/word-spans';
import { readUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

/**
 * Only an `ingredient` is the food itself. A `modifier` describes another noun ("flour mixture", "clove of garlic"), a
 * `verb` is an instruction ("cream the butter"), and an `incidental` food is not on the list ("rinse in cold water").
 */
type FoodRole = 'ingredient' | 'modifier' | 'verb' | 'incidental';

export interface FoodSpan extends TokenSpan {
  /** Null for a word of the recipe's ingredients that the catalogue lacks. */
  readonly food: Food | null;
  /** The result of `listNameWords` for the singular of the name. */
  readonly words: readonly string[];
  readonly isPlural: boolean;
  /** True if the recipe's ingredients have one of `words`. */
  readonly isListed: boolean;
  readonly role: FoodRole;
}

const MAX_UNMEASURED_WORD_DISTANCE = 4;

/** Returns the keys of the words among `tokens`, without a plural "s". */
export function listNameWords(tokens: readonly Token[]): string[] {
  return tokens.filter(({ kind }) => kind === 'word').map(({ key }) => getSingularWord(key));
}

function isVerb(step: TokenLine, { startIndex, endIndex }: TokenSpan): boolean {
  if (endIndex > startIndex + 1) return false;
  // A verb may look like a compound: "entkernen".
  if (!step.hasAt(startIndex, 'foodVerbs')) return step.hasAt(startIndex, 'finalVerbs');
  return (
    step.hasAt(endIndex, 'determiners') ||
    startIndex === 0 ||
    step.hasBefore(startIndex, '.;:!', 'sequenceWords', 'settingPrepositions') ||
    readWordSpan(step, startIndex - 1).role === 'adverb'
  );
}

function isModifier(step: TokenLine, span: TokenSpan, mentionsByIndex: Map<number, unknown>): boolean {
  const nextIndex = step.isJoiningHyphen(span.endIndex) ? span.endIndex + 1 : span.endIndex;
  if (step.hasAt(nextIndex, 'derivedWords', 'equipmentAndTinWords')) return true;
  const isUnit = readUnit(step, span.startIndex)?.endIndex === span.endIndex;
  return isUnit && mentionsByIndex.has(step.skip(nextIndex, 'partitives'));
}

function isIncidental(step: TokenLine, { startIndex, endIndex }: TokenSpan): boolean {
  if (step.hasBefore(startIndex, 'byProductWords')) return true;
  if (!step.hasAt(endIndex - 1, 'genericWords')) return false;
  const followsBreak = (index: number): boolean => !step.isWord(index - 1) || isListSeparator(step, index - 1);
  const clauseIndex = findContextStart(startIndex, followsBreak);
  return step.includes('unmeasuredWords', Math.max(clauseIndex, startIndex - MAX_UNMEASURED_WORD_DISTANCE), startIndex);
}

/** Returns each food of the catalogue in `step`, and each other word whose singular is a key of `ingredientWords`. */
export function findFoodSpans(step: TokenLine, ingredientWords: ReadonlyMap<string, unknown>): FoodSpan[] {
  const mentionsByIndex = new Map(step.listFoods().map((mention) => [mention.startIndex, mention]));

  function getFoodRole(span: TokenSpan): FoodRole {
    if (isVerb(step, span)) return 'verb';
    if (isModifier(step, span, mentionsByIndex)) return 'modifier';
    return isIncidental(step, span) ? 'incidental' : 'ingredient';
  }

  return step.scanSpans((_, startIndex) => {
    const mention = mentionsByIndex.get(startIndex);
    const singular = mention?.name.singular ?? getSingularWord(step.getKey(startIndex));
    const isListedNoun =
      ingredientWords.has(singular) && !step.hasAt(startIndex, 'partitives', 'conjunctions', 'determiners');
    if (mention === undefined && !isListedNoun) return null;
    const span = step.getSpan(startIndex, mention?.endIndex ?? startIndex + 1);
    const isPlural = !toLookupKey(step.listKeys(startIndex, span.endIndex).join('')).endsWith(toLookupKey(singular));
    const words = listNameWords(tokenize(singular));
    const isListed = [...words, words.join('')].some((word) => ingredientWords.has(word));
    return { ...span, food: mention?.food ?? null, words, isPlural, isListed, role: getFoodRole(span) };
  });
}
