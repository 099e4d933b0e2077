import type { Lexicon } from '@domain/languages/lexicon';
import type { MeasureLexicon } from '@domain/languages/measure-lexicon';
import { hasPhraseAt, hasPhraseBefore, matchPhrase, skipPhrase } from '@domain/text/phrase-index';
import { isJoiningHyphen, skipToken, type Token } from '@domain/text/tokenize';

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

/** Returns whether `readWrittenNumber` takes the separator of `token`, such as "1,250" or "1.000", to group thousands. */
export function hasThousandsSeparator(token: Token | undefined): boolean {
  return token !== undefined && token.key.length > 4 && THOUSANDS.test(token.key);
}

/** Returns whether `token` can be part of a number, a range or a sum. At any other token, those readers stop. */
export function isNumberPart(token: Token | undefined, words: MeasureLexicon): boolean {
  return token !== undefined && (token.kind === 'number' || words.numberPartKeys.has(token.key));
}

function evaluateFraction(fractionText: string): number {
  const [numerator, denominator] = fractionText.split('/');
  return Number(numerator) / Number(denominator);
}

/** Reads "½" or "1/2". */
function readFraction(tokens: readonly Token[], index: number): NumberMatch | null {
  const token = tokens[index];
  if (token?.kind !== 'number') return null;
  // The key of "½" is "1/2".
  if (token.key.includes('/')) return { value: evaluateFraction(token.key), notation: 'digits', endIndex: index + 1 };
  if (tokens[index + 1]?.key !== '/') return null;

  const text = `${token.key}/${tokens[index + 2]?.key ?? ''}`;
  if (!/^\d{1,3}\/\d{1,3}$/.test(text)) return null;
  const [, wholeText = '0', fractionText = text] = UNSPACED_MIXED_NUMBER.exec(text) ?? [];
  return { value: Number(wholeText) + evaluateFraction(fractionText), notation: 'digits', endIndex: index + 3 };
}

/** Reads "2", "1.5", "1,000", "¾", "1½" and "1-1/2". The value of "1/0" is infinite. */
export function readDigits(tokens: readonly Token[], index: number): NumberMatch | null {
  const token = tokens[index];
  if (token?.kind !== 'number') return null;
  const fraction = readFraction(tokens, index);
  if (fraction !== null) return fraction;

  if (!INTEGER.test(token.key)) {
    if (!DECIMAL_NUMBER.test(token.key)) return null;
    const value = Number(token.key.replace(/[.,]/, hasThousandsSeparator(token) ? '' : '.'));
    return { value, notation: 'digits', endIndex: index + 1 };
  }
  const whole = Number(token.key);
  const nextToken = tokens[index + 1];
  if (nextToken?.kind === 'number' && THOUSANDS_GROUP.test(nextToken.key)) {
    return { value: Number(token.key + nextToken.key), notation: 'digits', endIndex: index + 2 };
  }
  const part = readFraction(tokens, nextToken?.key === '-' ? index + 2 : index + 1);
  return part !== null && part.value < 1
    ? { value: whole + part.value, notation: 'digits', endIndex: part.endIndex }
    : { value: whole, notation: 'digits', endIndex: index + 1 };
}

function readNumberWord(tokens: readonly Token[], index: number, words: MeasureLexicon): NumberMatch | null {
  const match = matchPhrase(tokens, index, words.numbers);
  if (match === null) return null;
  const { value, kind, isForeign } = match.value;
  const notation = isForeign ? 'foreignWords' : kind === 'article' ? 'article' : 'words';
  return { value, notation, endIndex: match.endIndex };
}

/** Extends a fraction over the article of "half a" and "a quarter of an". */
function appendArticle(tokens: readonly Token[], number: NumberMatch, words: MeasureLexicon): NumberMatch | null {
  if (number.value >= 1) return null;
  const index = skipPhrase(tokens, skipToken(tokens, number.endIndex, '-'), words.partitives);
  const article = matchPhrase(tokens, index, words.numbers);
  return article?.value.value === 1 && !article.value.isForeign ? { ...number, endIndex: article.endIndex } : null;
}

/** Extends `number` over the next word of "two dozen", "three quarters" and "twenty-five". */
function appendWord(tokens: readonly Token[], number: NumberMatch, lexicon: Lexicon): NumberMatch | null {
  const words = lexicon.measures;
  const wordIndex = isJoiningHyphen(tokens, number.endIndex) ? number.endIndex + 1 : number.endIndex;
  const match = matchPhrase(tokens, wordIndex, words.numbers);
  if (match === null || match.value.isForeign !== (number.notation === 'foreignWords')) return null;
  if (hasPhraseAt(tokens, wordIndex, lexicon.ingredients.amountLikeProducts)) return null;

  const { value: word, endIndex } = match;
  const notation = number.notation === 'article' ? 'words' : number.notation;
  // "3 quarters of an hour" and "1 half lemon" are one number each, and "4 quarter chickens" is not.
  const isFraction =
    word.value < 1 &&
    number.value >= 1 &&
    number.value <= 3 &&
    (notation !== 'digits' || number.value === 1 || hasPhraseAt(tokens, endIndex, words.partitives));
  const value = number.value * word.value;
  // The "de" of "une douzaine de moules" belongs to the number.
  if (word.kind === 'multiplier') return { value, notation, endIndex: skipPhrase(tokens, endIndex, words.partitives) };
  if (isFraction) return { value, notation, endIndex };
  return fillsZeros(number, word.value) && word.kind === 'number'
    ? { value: number.value + word.value, notation, endIndex }
    : null;
}

/** Returns whether `addend` fills the final zeros of `number`: "twenty-five", "two hundred and fifty". */
function fillsZeros(number: NumberMatch, addend: number): boolean {
  const modulus = addend < 10 ? 10 : 100;
  return number.notation !== 'digits' && number.value % modulus === 0 && Number.isInteger(addend) && addend < modulus;
}

/** Returns whether an article and a fraction in digits meet at `index`. The article of "a ½ cup" is no count. */
export function isFractionAfterArticle(tokens: readonly Token[], index: number, { measures }: Lexicon): boolean {
  return hasPhraseBefore(tokens, index, measures.articles) && (readDigits(tokens, index)?.value ?? 1) < 1;
}

/** Bounds the work on text such as "dozen dozen dozen". */
const MAX_NUMBER_WORD_COUNT = 4;

function readTerm(tokens: readonly Token[], index: number, lexicon: Lexicon): NumberMatch | null {
  const words = lexicon.measures;
  let number = readDigits(tokens, index) ?? readNumberWord(tokens, index, words);
  for (let wordCount = 1; number !== null && wordCount < MAX_NUMBER_WORD_COUNT; wordCount++) {
    if (!isNumberPart(tokens[number.endIndex], words)) break;
    const longerNumber = appendArticle(tokens, number, words) ?? appendWord(tokens, number, lexicon);
    if (longerNumber === null) break;
    number = longerNumber;
  }
  return number;
}

/** Returns the number, in digits or in words, that starts at `tokens[index]`: "1½", "1 + ½", "one and a half". */
export function readWrittenNumber(tokens: readonly Token[], index: number, lexicon: Lexicon): NumberMatch | null {
  const words = lexicon.measures;
  const number = isNumberPart(tokens[index], words) ? readTerm(tokens, index, lexicon) : null;
  if (number === null || !isNumberPart(tokens[number.endIndex], words) || !Number.isInteger(number.value))
    return number;

  const linkIndex = skipToken(tokens, number.endIndex, '-');
  const addendIndex = skipPhrase(tokens, skipPhrase(tokens, linkIndex, words.conjunctions), words.additionWords);
  if (addendIndex === linkIndex) return number;
  const addend = readTerm(tokens, skipToken(tokens, addendIndex, '-'), lexicon);
  if (addend === null) return number;
  const isOneNumber = addend.value < 1 || (addend.notation === 'words' && fillsZeros(number, addend.value));
  const notation = number.notation === 'article' ? 'words' : number.notation;
  return isOneNumber ? { value: number.value + addend.value, notation, endIndex: addend.endIndex } : number;
}
