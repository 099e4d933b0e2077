import { matchPhrase } from '@domain/text/phrase-index';

import type { TokenLine } from './token-line';

/** An `article` ("a") and `foreignWords` (the Spanish "quince" in English text) are numbers only on further evidence. */
export type NumberNotation = 'digits' | 'words' | 'article' | 'foreignWords';

export interface NumberMatch {
  readonly value: number;
  readonly notation: NumberNotation;
  /** The index after the last token of the number. */
  readonly endIndex: number;
}

const INTEGER = /^(?!0\d)\d{1,7}$/;
/** Excludes "00", which is a grade of flour, and "1.2.3". */
const DECIMAL_NUMBER = /^(?!0\d)\d{0,7}(?:[.,]\d{1,20})?$/;
/** One separator before exactly three digits, which may group thousands or start a decimal fraction. */
const THOUSANDS = /^[1-9]\d{0,2}(?:,\d{3}|\.\d\d0)$/;
/** Only a leading zero proves that a space groups thousands: "1 500 g" may be one pack of 500 g. */
const THOUSANDS_GROUP = /^0\d\d$/;
/** A mixed number that has lost its space, as "11/2" for "1 1/2". Groups: the whole number and the fraction. */
const UNSPACED_MIXED_NUMBER = /^([1-9]\d?)(1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;
/** A stress accent makes an article a number: the Dutch "één". */
const STRESS_ACCENT = /é/i;
/** Bounds the work on text such as "dozen dozen dozen". */
const MAX_NUMBER_WORD_COUNT = 4;

/** Returns whether `readWrittenNumber` takes the separator of `key`, such as "1,250" or "1.000", to group thousands. */
export function hasThousandsSeparator(key: string): boolean {
  return key.length > 4 && THOUSANDS.test(key);
}

function evaluateFraction(fractionText: string): number {
  const [numerator, denominator] = fractionText.split('/');
  return Number(numerator) / Number(denominator);
}

/** Reads "½" or "1/2". */
function readFraction(line: TokenLine, index: number): NumberMatch | null {
  if (!line.isNumber(index)) return null;
  const key = line.getKey(index);
  // The key of "½" is "1/2".
  if (key.includes('/')) return { value: evaluateFraction(key), notation: 'digits', endIndex: index + 1 };
  const text = `${key}/${line.getKey(index + 2)}`;
  if (!line.hasAt(index + 1, '/') || !/^\d{1,3}\/\d{1,3}$/.test(text)) return null;
  const [, wholeText = '0', fractionText = text] = UNSPACED_MIXED_NUMBER.exec(text) ?? [];
  return { value: Number(wholeText) + evaluateFraction(fractionText), notation: 'digits', endIndex: index + 3 };
}

/** Reads "2", "1.5", "1,000", "¾", "1½" and "1-1/2". The value of "1/0" is infinite. */
export function readDigits(line: TokenLine, index: number): NumberMatch | null {
  if (!line.isNumber(index)) return null;
  const fraction = readFraction(line, index);
  if (fraction !== null) return fraction;
  const key = line.getKey(index);
  if (!INTEGER.test(key)) {
    const value = Number(key.replace(/[.,]/, hasThousandsSeparator(key) ? '' : '.'));
    return DECIMAL_NUMBER.test(key) ? { value, notation: 'digits', endIndex: index + 1 } : null;
  }
  // An apostrophe is a decimal mark in the Spanish "1'5", and groups thousands in the Swiss "1'500".
  const groupIndex = line.isAttached(index + 2) ? line.skip(index + 1, "'") : index + 1;
  const group = line.getKey(groupIndex);
  if (line.isNumber(groupIndex) && (groupIndex > index + 1 ? /^\d+$/ : THOUSANDS_GROUP).test(group)) {
    const value = Number(group.length === 3 ? key + group : `${key}.${group}`);
    return { value, notation: 'digits', endIndex: groupIndex + 1 };
  }
  const part = readFraction(line, line.skip(index + 1, '-'));
  return part !== null && part.value < 1
    ? { value: Number(key) + part.value, notation: 'digits', endIndex: part.endIndex }
    : { value: Number(key), notation: 'digits', endIndex: index + 1 };
}

function readNumberWord({ tokens, lexicon }: TokenLine, index: number): NumberMatch | null {
  const match = matchPhrase(tokens, index, lexicon.numbers);
  if (match === null) return null;
  const { value, kind, isForeign } = match.value;
  const isArticle = kind === 'article' && !STRESS_ACCENT.test(tokens[index]?.text ?? '');
  const notation = isForeign ? 'foreignWords' : isArticle ? 'article' : 'words';
  return { value, notation, endIndex: match.endIndex };
}

/** Extends a fraction over the article of "half a" and "a quarter of an". */
function appendArticle(line: TokenLine, number: NumberMatch): NumberMatch | null {
  const article = number.value < 1 ? readNumberWord(line, line.skip(number.endIndex, '-', 'partitives')) : null;
  return article?.value === 1 && article.notation !== 'foreignWords' ? { ...number, endIndex: article.endIndex } : null;
}

/** Returns whether `addend` fills the final zeros of `number`: "twenty-five", "two hundred and fifty". */
function fillsZeros(number: NumberMatch, addend: number): boolean {
  const modulus = addend < 10 ? 10 : 100;
  return number.notation !== 'digits' && number.value % modulus === 0 && Number.isInteger(addend) && addend < modulus;
}

/** An article that more of a number follows is a number word: "a dozen". */
function extendNumber({ notation }: NumberMatch, value: number, endIndex: number): NumberMatch {
  return { value, notation: notation === 'article' ? 'words' : notation, endIndex };
}

/** Extends `number` over the next word of "two dozen", "three quarters" and "twenty-five". */
function appendWord(line: TokenLine, number: NumberMatch): NumberMatch | null {
  const wordIndex = line.isJoiningHyphen(number.endIndex) ? number.endIndex + 1 : number.endIndex;
  const match = matchPhrase(line.tokens, wordIndex, line.lexicon.numbers);
  if (match === null || match.value.isForeign !== (number.notation === 'foreignWords')) return null;
  if (line.hasAt(wordIndex, 'amountLikeProducts')) return null;

  const { value, notation } = number;
  const { value: word, endIndex } = match;
  // The "de" of "une douzaine de moules" belongs to the number.
  if (word.kind === 'multiplier') return extendNumber(number, value * word.value, line.skip(endIndex, 'partitives'));
  // "3 quarters of an hour" and "1 half lemon" are one number each, and "4 quarter chickens" is not.
  const isNumerator =
    value === 1 || (value > 1 && value <= 3 && (notation !== 'digits' || line.hasAt(endIndex, 'partitives')));
  if (word.value < 1 && isNumerator) return extendNumber(number, value * word.value, endIndex);
  return word.kind === 'number' && fillsZeros(number, word.value)
    ? extendNumber(number, value + word.value, endIndex)
    : null;
}

function readTerm(line: TokenLine, index: number): NumberMatch | null {
  let number = readDigits(line, index) ?? readNumberWord(line, index);
  for (let wordCount = 1; number !== null && wordCount < MAX_NUMBER_WORD_COUNT; wordCount++) {
    const longerNumber = appendArticle(line, number) ?? appendWord(line, number);
    if (longerNumber === null) break;
    number = longerNumber;
  }
  return number;
}

/** Returns the number, in digits or in words, that starts at `index`: "1½", "1 + ½", "one and a half". */
export function readWrittenNumber(line: TokenLine, index: number): NumberMatch | null {
  const number = readTerm(line, index);
  if (number === null || !Number.isInteger(number.value)) return number;
  const linkIndex = line.skip(number.endIndex, '-');
  if (!line.hasAt(linkIndex, 'sumLinks')) return number;
  const addend = readTerm(line, line.skip(linkIndex, 'conjunctions', 'additionWords', '-'));
  if (addend === null) return number;
  const isOneNumber = addend.value < 1 || (addend.notation === 'words' && fillsZeros(number, addend.value));
  return isOneNumber ? extendNumber(number, number.value + addend.value, addend.endIndex) : number;
}
