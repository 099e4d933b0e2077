import { findFoodMentions } from '@domain/foods/find-food-mentions';
import type { Food } from '@domain/foods/food';
import { getSingularWord } from '@domain/languages/singular-word';
import { toLookupKey } from '@domain/text/lookup-key';
import { hasPhraseAt, hasPhraseBetween, skipPhrase } from '@domain/text/phrase-index';
import { createTokenSpan, isJoiningHyphen, type Token, tokenize, type TokenSpan } from '@domain/text/tokenize';

import { followsPhrase, isListSeparator } from './span-context';
import { readWordSpan } from '../ingredient-line/word-spans';
import { readUnit } from '../tokens/read-unit';
import { listKeys, scanSpans, type TokenLine } from '../tokens/token-line';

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
const CLAUSE_MARKS = new Set('.;:!');

/** Returns the keys of the words among `tokens`, without a plural "s". */
export function listNameWords(tokens: readonly Token[]): string[] {
  return tokens.filter(({ kind }) => kind === 'word').map(({ key }) => getSingularWord(key));
}

function isVerb(step: TokenLine, { startIndex, endIndex }: TokenSpan): boolean {
  const { tokens } = step;
  const { foodVerbs, determiners, sequenceWords, settingPrepositions } = step.lexicon.steps;
  if (endIndex > startIndex + 1 || !hasPhraseAt(tokens, startIndex, foodVerbs)) return false;
  return (
    hasPhraseAt(tokens, endIndex, determiners) ||
    CLAUSE_MARKS.has(tokens[startIndex - 1]?.key ?? '.') ||
    followsPhrase(step, startIndex, sequenceWords) ||
    followsPhrase(step, startIndex, settingPrepositions) ||
    readWordSpan(step, startIndex - 1).role === 'adverb'
  );
}

function isModifier({ tokens, lexicon }: TokenLine, span: TokenSpan, mentionsByIndex: Map<number, unknown>): boolean {
  const { derivedWords, equipmentAndTinWords } = lexicon.steps;
  const nextIndex = isJoiningHyphen(tokens, span.endIndex) ? span.endIndex + 1 : span.endIndex;
  if (hasPhraseAt(tokens, nextIndex, derivedWords) || hasPhraseAt(tokens, nextIndex, equipmentAndTinWords)) return true;
  const isUnit = readUnit(tokens, span.startIndex, lexicon)?.endIndex === span.endIndex;
  return isUnit && mentionsByIndex.has(skipPhrase(tokens, nextIndex, lexicon.measures.partitives));
}

function isIncidental(step: TokenLine, { startIndex, endIndex }: TokenSpan): boolean {
  const { tokens } = step;
  const { byProductWords, genericWords, unmeasuredWords } = step.lexicon.steps;
  if (followsPhrase(step, startIndex, byProductWords)) return true;
  if (!hasPhraseAt(tokens, endIndex - 1, genericWords)) return false;
  const minIndex = startIndex - MAX_UNMEASURED_WORD_DISTANCE;
  let index = startIndex;
  while (index > minIndex && tokens[index - 1]?.kind === 'word' && !isListSeparator(step, index - 1)) index--;
  return hasPhraseBetween(tokens, index, startIndex, unmeasuredWords);
}

/** Returns each food of the catalogue in `step`, and each other word whose singular is among `ingredientWords`. */
export function findFoodSpans(step: TokenLine, ingredientWords: ReadonlySet<string>): FoodSpan[] {
  const { tokens, lexicon } = step;
  const keys = listKeys(step);
  const mentionsByIndex = new Map(
    findFoodMentions(keys, lexicon.language).map((mention) => [mention.startIndex, mention]),
  );

  function getFoodRole(span: TokenSpan): FoodRole {
    if (isVerb(step, span)) return 'verb';
    if (isModifier(step, span, mentionsByIndex)) return 'modifier';
    return isIncidental(step, span) ? 'incidental' : 'ingredient';
  }

  return scanSpans(step, (_, startIndex) => {
    const mention = mentionsByIndex.get(startIndex);
    const singular = mention?.name.singular ?? getSingularWord(keys[startIndex] ?? '');
    if (mention === undefined && !ingredientWords.has(singular)) return null;
    const span = createTokenSpan(tokens, startIndex, mention?.endIndex ?? startIndex + 1);
    const isPlural = !toLookupKey(keys.slice(startIndex, span.endIndex).join('')).endsWith(toLookupKey(singular));
    const words = listNameWords(tokenize(singular));
    const isListed = [...words, words.join('')].some((word) => ingredientWords.has(word));
    return { ...span, food: mention?.food ?? null, words, isPlural, isListed, role: getFoodRole(span) };
  });
}
