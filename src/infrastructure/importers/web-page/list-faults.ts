// The visible lists are guesses, so one replaces a structured list only where it proves a fault in that list. Being
// longer is no proof, because it may hold a copy in other units, the equipment or part of the article.
import uniq from 'lodash/uniq';

import type { Food } from '@domain/foods/food';
import { detectLanguage } from '@domain/languages/detect-locale';
import { isInstruction, listFoods } from '@domain/parsing/document/lines/line-wording';
import { listWords } from '@domain/parsing/document/lines/phrases';
import { getMatchRatio, startsWithNumber } from '@domain/parsing/document/lines/text-features';

import { collectWords, createWordSet, getOverlapRatio, MAX_COMPARED_LENGTH } from './visible/word-overlap';

export const NUMBER = /[\d¼-¾⅐-⅞]/;

const MIN_FAULTY_ROW_RATIO = 0.5;
const MIN_MISSING_FOOD_COUNT = 3;
/** The share of words that two divisions of one text have in common. */
const MIN_SAME_TEXT_RATIO = 0.95;
/** An excerpt has less than this share of the words of the visible steps. */
const MAX_EXCERPT_RATIO = 0.5;
const ELLIPSIS = /(?:\.{3}|…)$/;

/** Returns true if most `rows` are bare names, and the visible rows that name them start with amounts. */
function lacksAmounts(rows: readonly string[], visibleRows: readonly string[]): boolean {
  if (getMatchRatio(rows, (row) => !NUMBER.test(row)) <= MIN_FAULTY_ROW_RATIO) return false;
  const measuredWords = collectWords(visibleRows.filter(startsWithNumber));
  const isMeasuredOnPage = (row: string): boolean =>
    !NUMBER.test(row) && getOverlapRatio(createWordSet(row), measuredWords) === 1;
  return getMatchRatio(rows, isMeasuredOnPage) >= MIN_FAULTY_ROW_RATIO;
}

/**
 * Returns true if `visibleRows` measure foods that `rows` never name, and either `steps` use several of them, or they are
 * few and the only difference between the lists.
 */
function lacksFoods(rows: readonly string[], visibleRows: readonly string[], steps: readonly string[]): boolean {
  if (visibleRows.length <= rows.length) return false;
  const language = detectLanguage([...visibleRows, ...steps].join('\n'));
  const findFoods = (text: string): Food[] =>
    listFoods(listWords(text.slice(0, MAX_COMPARED_LENGTH)), language).map(({ food }) => food);
  const [listedFoods, usedFoods] = [new Set(findFoods(rows.join(' '))), new Set(findFoods(steps.join(' ')))];
  const measuredFoods = uniq(visibleRows.filter(startsWithNumber).flatMap((row) => findFoods(row).slice(0, 1)));
  const missingFoods = measuredFoods.filter((food) => !listedFoods.has(food));
  const extraRowCount = visibleRows.length - rows.length;
  return extraRowCount < MIN_MISSING_FOOD_COUNT
    ? missingFoods.length === extraRowCount && getOverlapRatio(collectWords(rows), collectWords(visibleRows)) === 1
    : missingFoods.filter((food) => usedFoods.has(food)).length >= MIN_MISSING_FOOD_COUNT;
}

/** Returns true if `rows` have no words, or are the text of several `visibleRows` in one. */
function isMissingOrJoined(rows: readonly string[], visibleRows: readonly string[]): boolean {
  const words = collectWords(rows);
  if (words.size === 0) return visibleRows.length > 0;
  if (rows.length > 1 || visibleRows.length <= 1) return false;
  const visibleWords = collectWords(visibleRows);
  return Math.min(getOverlapRatio(words, visibleWords), getOverlapRatio(visibleWords, words)) >= MIN_SAME_TEXT_RATIO;
}

/** Returns true if `rows` are only the captions of `visibleRows`, their truncated starts, or the first few of them. */
function isExcerpt(rows: readonly string[], visibleRows: readonly string[]): boolean {
  const [words, visibleWords] = [collectWords(rows), collectWords(visibleRows)];
  if (words.size >= visibleWords.size * MAX_EXCERPT_RATIO) return false;
  const isExtended = (row: string): boolean =>
    visibleRows.some(
      (visibleRow) =>
        visibleRow.startsWith(row.replace(ELLIPSIS, '')) && row.length < visibleRow.length * MAX_EXCERPT_RATIO,
    );
  if (getMatchRatio(rows, isExtended) >= MIN_FAULTY_ROW_RATIO) return true;
  const isPrefix = getOverlapRatio(words, collectWords(visibleRows.slice(0, rows.length))) >= MIN_SAME_TEXT_RATIO;
  return isPrefix && getMatchRatio(visibleRows.slice(rows.length), (row) => !isInstruction(row)) < MIN_FAULTY_ROW_RATIO;
}

export function hasFaultyIngredients(
  rows: readonly string[],
  visibleRows: readonly string[],
  steps: readonly string[],
): boolean {
  return (
    isMissingOrJoined(rows, visibleRows) || lacksAmounts(rows, visibleRows) || lacksFoods(rows, visibleRows, steps)
  );
}

export function hasFaultySteps(rows: readonly string[], visibleRows: readonly string[]): boolean {
  return isMissingOrJoined(rows, visibleRows) || isExcerpt(rows, visibleRows);
}
