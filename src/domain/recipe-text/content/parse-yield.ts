import once from 'lodash/once';

import { DOZEN } from '@domain/quantities/number-words';
import { FRACTION_CHARACTERS } from '@domain/quantities/parse-number';
import { parseUnitCount, UNIT_COUNT_PATTERN } from '@domain/quantities/unit-count';
import { findUnit } from '@domain/quantities/units';
import { createServingFields, type RecipeYield } from '@domain/recipes/recipe-content';
import { isInRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';
import { createWordSet } from '@domain/text/word-lists';

import { listWords, removeParentheses } from '../lines/text-features';

const NUMBER_OR_PLUS = new RegExp(String.raw`\d+(?:\.\d+)?|[${FRACTION_CHARACTERS}+]`, 'g');
const LEADING_UNIT = new RegExp(String.raw`^[ -]?(\p{L}+|["”])`, 'u');
const LEADING_WORDS = new RegExp(String.raw`^[\p{L} ]*`, 'u');

/** A number in a yield, with the words around it. For a range, `value` is the lower bound. */
interface YieldCount {
  readonly value: number;
  readonly previousWord: string;
  readonly followingText: string;
}

/** Words that stand before or after a number of servings. */
export const SERVING_WORDS = createWordSet(`
  serves serve serving servings feeds portion portions people person persons portionen personen personne personnes parts
  porciones raciones personas comensales porzioni persone porcoes pessoas porties portioner personer porcje porcji
`);

const FILLER_WORDS = createWordSet('yield yields makes size number of for fur pour para per voor');

/** Measures that the unit table does not count as mass or volume. */
const OTHER_MEASURE_WORDS = createWordSet('inch inches cm mm calories kcal minutes mins hours');

/** What is shared between people, so that its number says nothing about theirs. */
const SHARED_ITEM_WORDS = createWordSet('loaf loaves jar jars bottle bottles batch batches tray trays tin tins');

/** A whole word that is a number or a range. Group 1 is the lower bound. */
const getCountExpression = once(
  () =>
    new RegExp(
      `(?<![a-zß-ÿ\\d])(${UNIT_COUNT_PATTERN})(?:(?<=\\d)|(?![a-zß-ÿ]))(?: ?(?:[-–—]|to|or|bis|à) ?${UNIT_COUNT_PATTERN})?`,
      'g',
    ),
);

function listCounts(text: string): YieldCount[] {
  return [...text.matchAll(getCountExpression())].map((match) => ({
    value: parseUnitCount(match[1] ?? ''),
    previousWord: listWords(text.slice(0, match.index)).at(-1) ?? '',
    followingText: text.slice(match.index + match[0].length),
  }));
}

function isMeasure({ followingText }: YieldCount): boolean {
  const [, unit = ''] = LEADING_UNIT.exec(followingText) ?? [];
  return /["”]/.test(unit) || OTHER_MEASURE_WORDS.has(unit) || (findUnit(unit)?.dimension ?? null) !== null;
}

/** Returns true for "serves 4" and for "4 generous servings". */
function countsServings(count: YieldCount): boolean {
  const nextWords = listWords(LEADING_WORDS.exec(count.followingText)?.[0] ?? '').slice(0, 2);
  return !isMeasure(count) && [count.previousWord, ...nextWords].some((word) => SERVING_WORDS.has(word));
}

/** Returns the number of pieces in "12 rolls" or "2 dozen", and null for "500 ml", "2 loaves" or "1 cake". */
function getPieceCount(count: YieldCount): number | null {
  const [phrase = ''] = removeParentheses(count.followingText).split(/[,|;]| or /);
  const words = listWords(phrase);
  if (words[0] === 'dozen') return count.value * DOZEN;
  const isShared = words.some((word) => SHARED_ITEM_WORDS.has(word)) || (count.value === 1 && words.length > 0);
  return isShared || isMeasure(count) ? null : count.value;
}

function findServingCount(text: string): number | null {
  const counts = listCounts(text.slice(0, RECIPE_LIMITS.yieldTextLength).toLowerCase());
  const [firstCount] = counts;
  if (firstCount === undefined) return null;
  const value = counts.find(countsServings)?.value ?? getPieceCount(firstCount);
  return value !== null && Number.isInteger(value) && isInRange(value, RECIPE_LIMITS.servings) ? value : null;
}

/** Parses a free-text yield. `yieldText` is null where `text` says no more than the serving count. */
export function parseYield(text: string): RecipeYield {
  const line = cleanLine(text);
  const servingCount = findServingCount(line);
  const hasOnlyLabels = listWords(line).every((word) => SERVING_WORDS.has(word) || FILLER_WORDS.has(word));
  const numbers = line.match(NUMBER_OR_PLUS) ?? [];
  const isRedundant = hasOnlyLabels && numbers.every((number) => Number(number) === (servingCount ?? 0));
  return { ...createServingFields(servingCount), yieldText: isRedundant ? null : line };
}
