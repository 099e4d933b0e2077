import { joinAlternatives } from '@domain/text/word-lists';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Source of a regular expression for an English number from one to twelve. */
export const NUMBER_WORD_PATTERN = joinAlternatives(NUMBER_WORDS);
export const DOZEN = 12;

const WHOLE_NUMBER = new RegExp(`^(${NUMBER_WORD_PATTERN})(?: (or|to) (${NUMBER_WORD_PATTERN}))? `, 'i');
/** "Half a" or "a quarter of an", but not a product such as "half and half" or "quarter pounders". */
const FRACTION = /^(?:(?:a|one)[ -])?(half|quarter)(?: of)?(?: an?| one)? (?!(?:and|&|n|fat|cream|pounders?) )/i;
const AND_A_HALF = /^(\d+) and a half /i;
const DOZENS = /^(?:(a|\d{1,3}|1\/2|½) )?doz(?:en|\.)? /i;

/** Rejects most lines in one step. */
const NUMBER_WORD_START = new RegExp(`^(?:[\\d/½]+ (?:doz|and)|a |half|quarter|dozen|${NUMBER_WORD_PATTERN})`, 'i');

function parseNumberWord(word: string): number {
  return NUMBER_WORDS.indexOf(word.toLowerCase()) + 1;
}

function convertDozens(countText = 'a'): number {
  if (countText === '1/2' || countText === '½') return DOZEN / 2;
  return countText.toLowerCase() === 'a' ? DOZEN : Number(countText) * DOZEN;
}

/** Returns `text` with a leading number in words, such as "two", "half a" or "a dozen", written in digits. */
export function convertLeadingNumberWords(text: string): string {
  if (!NUMBER_WORD_START.test(text)) return text;
  return text
    .replace(FRACTION, (_match, word: string) => (word.toLowerCase() === 'half' ? '1/2 ' : '1/4 '))
    .replace(WHOLE_NUMBER, (_match, minWord: string, conjunction: string, maxWord: string | undefined) =>
      maxWord === undefined
        ? `${parseNumberWord(minWord)} `
        : `${parseNumberWord(minWord)} ${conjunction} ${parseNumberWord(maxWord)} `,
    )
    .replace(AND_A_HALF, '$1 1/2 ')
    .replace(DOZENS, (_match, countText: string | undefined) => `${convertDozens(countText)} `);
}
