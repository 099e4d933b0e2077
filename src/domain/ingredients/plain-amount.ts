import { parseNumber } from '@domain/quantities/parse-number';
import { UNIT_MODIFIERS } from '@domain/quantities/read-amount';
import { LENGTH_WORDS } from '@domain/quantities/skip-measures';
import { findUnit, UNIT_WORDS } from '@domain/quantities/units';
import { matchAt } from '@domain/text/scan-text';
import { createWordSet } from '@domain/text/word-lists';

import { NUMBERED_PRODUCT, UNIT_LIKE_PRODUCT } from './ingredient-words';
import type { LineAmount } from './leading-amount';

/** The common forms of `NUMBER_PATTERN` that need no range check: "2", "1½", "1 1/2", "3/4" and "0.5". */
const NUMBER = '[1-9]\\d{0,3}(?: ?[¼-¾⅓⅔⅛]| [1-7]/[2-8]|\\.\\d\\d?)?|[1-7]/[2-8]|[¼-¾⅓⅔⅛]|0\\.[1-9]\\d?';
const RANGE_END = '(?:(?:-|–| to )([1-9]\\d{0,2}))?';
/** The size before a container: "(15 ounce) " or "x 400g ". */
const SIZE = '(?:(?:\\(([\\d.]{0,4}\\d[ -][a-z]{1,10})\\)|(?<= )(?:x )?([1-9]\\d{0,2}(?:g|ml|-ounce))) )?';
/** The text after a unit in "200g/7oz" and "1 cup (240 ml)". */
const SECOND_AMOUNT = `(?:/((?:${NUMBER})(?: ?oz| ?fl oz| pints?|lb(?: \\d\\d?oz)?))|( \\([^()]*\\)))?`;
const NEXT_WORD = '(?: ([A-Za-z]+(?:-[a-z]+)*)(?= |,|$)|(?=,|$))';

/** Groups: 1 the quantity, 2 and 3 its ends, 4 or 5 a size, 6 a word, 7 "7oz", 8 brackets, 9 the next word. */
const PLAIN_START = new RegExp(`^((${NUMBER})${RANGE_END} ?)${SIZE}([A-Za-z]+)${SECOND_AMOUNT}${NEXT_WORD}`);

/** Words that continue an amount, or make its number a size. */
const CONNECTING_WORDS = new Set([
  ...createWordSet('a an and bis by doz dozen for minus of or plus to x'),
  ...LENGTH_WORDS,
]);
const AMOUNT_WORDS = new Set([...CONNECTING_WORDS, ...UNIT_WORDS, ...UNIT_MODIFIERS]);

function isUnitPartOfName(text: string, unitStart: number): boolean {
  return NUMBERED_PRODUCT.test(text) || matchAt(UNIT_LIKE_PRODUCT, text, unitStart) !== null;
}

/**
 * A fast path of `splitLeadingAmount` for the shapes that most lines have: "2-3 large eggs", "1½ cups milk",
 * "200g/7oz flour" and "2 (15 ounce) cans beans". It returns the same result, or null to leave the line to that function.
 */
export function splitPlainAmount(text: string): LineAmount | null {
  const match = PLAIN_START.exec(text);
  if (match === null) return null;
  const { 1: quantityText = '', 2: minText = '', 3: maxText, 4: sizeText = match[5], 6: word = '' } = match;
  const { 7: secondAmount, 8: brackets = '', 9: nextWord = '' } = match;
  const size = sizeText === undefined ? null : `(${sizeText})`;
  const quantity = parseNumber(minText) ?? 0;
  const quantityMax = maxText === undefined ? null : Number(maxText);
  if (quantityMax !== null && quantityMax <= quantity) return null;
  if (AMOUNT_WORDS.has(nextWord.toLowerCase()) && AMOUNT_WORDS.has(word.toLowerCase())) return null;

  const unit = findUnit(word);
  if (unit === null) {
    const isCount = size === null && quantityText.endsWith(' ') && !CONNECTING_WORDS.has(word.toLowerCase());
    if (!isCount || NUMBERED_PRODUCT.test(text)) return null;
    return { quantity, quantityMax, unit: null, size, rest: text.slice(quantityText.length) };
  }

  if (nextWord === '' || (size !== null && !unit.isContainer)) return null;
  const hasSecondAmount = secondAmount !== undefined || brackets !== '';
  if (unit.dimension === null && (hasSecondAmount || isUnitPartOfName(text, quantityText.length))) return null;
  const name = text.slice(match[0].length - nextWord.length - brackets.length);
  const rest = secondAmount === undefined ? name : `(${secondAmount}) ${name}`;
  return { quantity, quantityMax, unit: word, size, rest };
}
