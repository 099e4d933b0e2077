import { findFood } from '@domain/foods/find-food';
import type { FoodMention } from '@domain/foods/food';
import { hasPhraseAt } from '@domain/text/phrase-index';

import { listAmounts } from './distributive-amount';
import { isVerbForm, readWordSpan, type WordSpan } from './word-spans';
import { readSimpleAmount, skipSumLink } from '../tokens/read-amount';
import { listKeys, listLineFoods, type TokenLine } from '../tokens/token-line';

/** The words between two commas or conjunctions. Indexes refer to the tokens of the whole line. */
export interface Segment {
  readonly startIndex: number;
  readonly endIndex: number;
  readonly words: readonly WordSpan[];
  readonly mentions: readonly FoodMention[];
  readonly followsConjunction: boolean;
}

export function isAdditionWord({ tokens, lexicon }: TokenLine, { startIndex }: WordSpan): boolean {
  return skipSumLink(tokens, startIndex, lexicon) > startIndex && tokens[startIndex + 1]?.key !== '/';
}

/** "Seeds" and "tender stems" are foods, yet in a line they are parts of the food before them. */
function isFoodPart(line: TokenLine, { food, startIndex, endIndex }: FoodMention): boolean {
  if (endIndex === startIndex + 1 && hasPhraseAt(line.tokens, startIndex, line.lexicon.ingredients.fruitParts))
    return true;
  return (
    readWordSpan(line, endIndex - 1).role === 'foodPart' &&
    food.purchaseFoodId === undefined &&
    findFood(listKeys(line, startIndex, endIndex - 1), line.lexicon.language) === null
  );
}

export function listSegments(line: TokenLine, words: readonly WordSpan[]): Segment[] {
  const mentions = listLineFoods(line);
  const spans = [...mentions, ...listAmounts(line)];
  const runs = [{ words: [] as WordSpan[], followsConjunction: false }];
  for (const word of words) {
    const isBoundary = word.role === 'separator' || isAdditionWord(line, word);
    const isInNameOrAmount = spans.some(
      ({ startIndex, endIndex }) => startIndex < word.startIndex && word.endIndex < endIndex,
    );
    if (isBoundary && !isInNameOrAmount) runs.push({ words: [], followsConjunction: word.role !== 'separator' });
    else runs.at(-1)?.words.push(word);
  }
  return runs
    .filter((run) => run.words.length > 0)
    .map((run) => ({
      ...run,
      startIndex: run.words[0]?.startIndex ?? 0,
      endIndex: run.words.at(-1)?.endIndex ?? 0,
      mentions: mentions.filter(
        (mention) => !isFoodPart(line, mention) && run.words.some((word) => word.startIndex === mention.startIndex),
      ),
    }));
}

function isRemarkWord({ tokens, lexicon }: TokenLine, { role, startIndex }: WordSpan): boolean {
  if (lexicon.foods.commentWords.has(tokens[startIndex]?.key ?? '')) return true;
  return (
    role === 'noteStart' || (role === 'connector' && !hasPhraseAt(tokens, startIndex, lexicon.measures.partitives))
  );
}

/** Returns whether `segment` is a food with its description, unlike "fat removed" and "soaked in milk". */
export function namesFood(line: TokenLine, { words, mentions: [mention] }: Segment): boolean {
  if (mention === undefined) return false;
  const amountEndIndex = readSimpleAmount(line.tokens, words[0]?.startIndex ?? 0, line.lexicon)?.endIndex ?? 0;
  const leadingWords = words.filter(
    ({ startIndex }) => startIndex >= amountEndIndex && startIndex < mention.startIndex,
  );
  const nextWord = words.find(({ startIndex }) => startIndex >= mention.endIndex);
  return !leadingWords.some((word) => word.role === 'conjunction' || isRemarkWord(line, word)) && !isVerbForm(nextWord);
}

/** Returns whether the next foods continue a phrase of `segment`: "such as cod, hake", "with basil and garlic". */
export function opensList(line: TokenLine, { words, mentions }: Segment): boolean {
  const lastFoodIndex = mentions.at(-1)?.startIndex ?? 0;
  return words.some((word) => word.startIndex < lastFoodIndex && isRemarkWord(line, word));
}

/** An article counts only directly before a countable food: "a carrot" has an amount, and "a Swiss cheese" has none. */
export function hasAmount({ tokens, lexicon }: TokenLine, { startIndex, mentions: [mention] }: Segment): boolean {
  const amount = readSimpleAmount(tokens, startIndex, lexicon);
  if (amount?.notation !== 'article') return amount !== null;
  return mention?.startIndex === amount.endIndex && mention.food.isCountable;
}
