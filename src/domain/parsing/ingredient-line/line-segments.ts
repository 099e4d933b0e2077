import keyBy from 'lodash/keyBy';
import range from 'lodash/range';

import type { FoodMention, WordRange } from '@domain/foods/food';

import { isVerbForm, readWordSpan, type WordSpan } from './word-spans';
import { readAmount, readSimpleAmount } from '../tokens/read-amount';
import { readUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

/** The words between two commas or conjunctions. Indexes refer to the tokens of the whole line. */
export interface Segment extends WordRange {
  readonly words: readonly WordSpan[];
  readonly mentions: readonly FoodMention[];
  readonly followsConjunction: boolean;
}

export function isSegmentBoundary(line: TokenLine, { role, startIndex }: WordSpan): boolean {
  return role === 'separator' || (line.hasAt(startIndex, 'sumLinks') && !line.hasAt(startIndex + 1, '/'));
}

/** "Seeds" and "tender stems" are foods, yet in a line they are parts of the food before them. */
function isFoodPart(line: TokenLine, { food, startIndex, endIndex }: FoodMention): boolean {
  if (endIndex === startIndex + 1 && line.hasAt(startIndex, 'fruitParts')) return true;
  const endsInPart = readWordSpan(line, endIndex - 1).role === 'foodPart';
  return endsInPart && food.purchaseFoodId === undefined && line.findFood(startIndex, endIndex - 1) === null;
}

export function listSegments(line: TokenLine, words: readonly WordSpan[]): Segment[] {
  const mentions = line.listFoods();
  const spans = [...mentions, ...line.scanSpans(readAmount)];
  const innerIndexes = new Set(spans.flatMap(({ startIndex, endIndex }) => range(startIndex + 1, endIndex - 1, 1)));
  const runs = [{ words: [] as WordSpan[], followsConjunction: false }];
  for (const word of words) {
    if (innerIndexes.has(word.startIndex) || !isSegmentBoundary(line, word)) runs.at(-1)?.words.push(word);
    else runs.push({ words: [], followsConjunction: word.role !== 'separator' });
  }
  const wholeFoods = mentions.filter((mention) => !isFoodPart(line, mention));
  const foodsByIndex = keyBy(wholeFoods, 'startIndex');
  return runs
    .filter((run) => run.words.length > 0)
    .map((run) => ({
      ...run,
      startIndex: run.words[0]?.startIndex ?? 0,
      endIndex: run.words.at(-1)?.endIndex ?? 0,
      mentions: run.words.flatMap(({ startIndex }) => foodsByIndex[startIndex] ?? []),
    }));
}

function isRemarkWord(line: TokenLine, { role, startIndex }: WordSpan): boolean {
  if (line.hasAt(startIndex, 'commentWords')) return true;
  // "Optional milk", "a dash of milk" and "more milk" are products.
  if (role === 'noteStart') return !line.hasAt(startIndex, 'sectionNouns');
  return role === 'connector' && !line.hasAt(startIndex, 'partitives', 'vagueAmounts');
}

/** Returns whether `segment` is a food with its description, unlike "fat removed", "soaked in milk" and "dill is best". */
export function namesFood(line: TokenLine, { startIndex, endIndex, words, mentions: [mention] }: Segment): boolean {
  if (mention === undefined || words[0]?.role === 'conjunction') return false;
  const isAddition = line.hasBefore(startIndex, 'additionWords');
  // "Plus 1 tbsp oil from the jar" comes with the food before it.
  if (isAddition && mention.endIndex < endIndex && readUnit(line, endIndex - 1)?.unit.kind === 'container')
    return false;
  const nameIndex = readSimpleAmount(line, startIndex)?.endIndex ?? 0;
  const leadingWords = words.filter((word) => word.startIndex >= nameIndex && word.startIndex < mention.startIndex);
  const nextWord = words.find((word) => word.startIndex >= mention.endIndex);
  // The participles of "plus 1 lemon cut in half" and "apple tossed with sugar" describe a product.
  const isAdded = nameIndex > 0 && isAddition && nextWord?.role === 'preparation';
  const addsFood = line.hasAt(mention.endIndex, 'additionVerbs') && line.hasAt(mention.endIndex + 1, 'additionLinks');
  const isSubject = isVerbForm(nextWord) ? !isAdded && !addsFood : line.hasAt(mention.endIndex, 'statementWords');
  return !isSubject && !leadingWords.some((word) => isRemarkWord(line, word));
}

/** Returns whether the next foods continue a phrase of `segment`: "such as cod, hake", "with basil and garlic". */
export function opensList(line: TokenLine, { words, mentions }: Segment): boolean {
  const isOpener = ({ startIndex }: WordSpan): boolean =>
    startIndex < (mentions.at(-1)?.startIndex ?? 0) ||
    (line.hasAt(startIndex, 'exampleOpeners') && !line.hasAt(startIndex, 'adverbs'));
  return words.some((word) => isOpener(word) && isRemarkWord(line, word));
}

/** An article counts only directly before a countable food: "a carrot" has an amount, and "a Swiss cheese" has none. */
export function hasAmount(line: TokenLine, { startIndex, mentions: [mention] }: Segment): boolean {
  const amount = readSimpleAmount(line, startIndex);
  if (amount?.notation !== 'article') return amount !== null;
  return mention?.startIndex === amount.endIndex && mention.food.isCountable;
}
