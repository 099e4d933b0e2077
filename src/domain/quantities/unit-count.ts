import { joinAlternatives, splitWordList } from '@domain/text/word-lists';

import { FRACTION_CHARACTERS, NUMBER_PATTERN, parseNumber } from './parse-number';

/** Source of a character class for one lower-case Latin, Greek or Cyrillic letter. */
export const LETTER_PATTERN = '[a-zß-öø-ɏά-ӿ]';

/** English, German, French, Spanish, Italian, Portuguese, Dutch and Chinese number words, by value. */
const NUMBER_WORDS: readonly (readonly [number, string])[] = [
  [1, 'one a an another eine einer une un una uno um uma een één 一 한'],
  [1.5, 'anderthalb eineinhalb anderhalf полтора'],
  [2, 'two zwei deux dos due dois duas twee 二 两 兩'],
  [3, 'three drei trois tres tre três drie 三'],
  [4, 'four vier quatre cuatro quattro quatro 四'],
  [5, 'five fünf cinq cinco cinque vijf 五'],
  [6, 'six sechs seis sei zes 六'],
  [7, 'seven sieben sept siete sette sete zeven 七'],
  [8, 'eight acht huit ocho otto oito 八'],
  [9, 'nine neun neuf nueve nove negen 九'],
  [10, 'ten zehn dix diez dieci dez tien dizaine decina'],
  [11, 'eleven elf onze undici'],
  [12, 'twelve zwölf douze doce dodici doze twaalf'],
  [13, 'thirteen'],
  [14, 'fourteen'],
  [15, 'fifteen fünfzehn quinze quince quindici vijftien quinzaine'],
  [16, 'sixteen'],
  [17, 'seventeen'],
  [18, 'eighteen'],
  [19, 'nineteen'],
  [20, 'twenty zwanzig vingt veinte venti vinte twintig vingtaine ventina'],
  [25, 'fünfundzwanzig veinticinco venticinque'],
  [30, 'thirty dreißig trente treinta trenta trinta dertig trentaine'],
  [40, 'forty vierzig quarante cuarenta quaranta quarenta veertig'],
  [45, 'fünfundvierzig quarantacinque'],
  [50, 'fifty fünfzig cinquante cincuenta cinquanta cinquenta vijftig'],
  [60, 'sixty sechzig soixante sesenta sessanta sessenta zestig'],
  [70, 'seventy'],
  [80, 'eighty'],
  [90, 'ninety neunzig noventa novanta'],
];

const FRACTION_WORDS: readonly (readonly [number, string])[] = [
  [1 / 2, 'half halbe halben halve halv demi demie media medio mezza mezzo mezz meia pół 半 반'],
  [1 / 4, 'quarter quarters viertel quart quarts cuarto cuartos quarto quarti'],
  [3 / 4, 'dreiviertel'],
];

function indexWords(rows: typeof NUMBER_WORDS): Map<string, number> {
  return new Map(rows.flatMap(([value, words]) => splitWordList(words).map((word) => [word, value])));
}

function buildTablePattern(rows: typeof NUMBER_WORDS): string {
  return joinAlternatives(rows.flatMap(([, words]) => splitWordList(words)));
}

const NUMBERS_BY_WORD = indexWords(NUMBER_WORDS);
const FRACTIONS_BY_WORD = indexWords(FRACTION_WORDS);

const TENS_WORD = buildTablePattern(NUMBER_WORDS.filter(([value]) => value >= 20));
const ONES_WORD = buildTablePattern(NUMBER_WORDS.filter(([value]) => value < 10));
const HAN_TEN = '十';
const WHOLE_NUMBER = joinAlternatives([
  NUMBER_PATTERN,
  `(?:${TENS_WORD}(?:[ -]| [ye] )|dix-)${ONES_WORD}`,
  `[二三四五六七八九]?${HAN_TEN}[一二三四五六七八九]?`,
  buildTablePattern(NUMBER_WORDS),
]);
const FRACTION_WORD = buildTablePattern(FRACTION_WORDS);
const DIGIT_FRACTION = `(?:[${FRACTION_CHARACTERS}]|[1-3][/⁄][2-4])`;

/** Source of a regular expression, without capture groups, for the lower-case number before a unit. */
export const UNIT_COUNT_PATTERN = joinAlternatives([
  // "one and a half", "1 and 1/2", "一个半"
  `${WHOLE_NUMBER}(?:[ -](?:and|&)[ -](?:(?:a[ -]|one[ -])?(?:half|quarter)|${DIGIT_FRACTION})|[个個]半)?`,
  // "half an", "three quarters of an", "eine halbe", "½ an"
  `(?:(?:(?:${ONES_WORD}|[13])[ -])?${FRACTION_WORD}|${DIGIT_FRACTION})(?: of)?(?:[ -]an?)?`,
]);

const TOKEN = new RegExp(`${NUMBER_PATTERN}|${LETTER_PATTERN}+|\\S`, 'g');
const ADDITION_TOKENS = new Set(['and', '&', '个', '個']);

/** Returns the value of `text`, a match of `UNIT_COUNT_PATTERN`. */
export function parseUnitCount(text: string): number {
  let addend = 0;
  let count = 0;
  for (const token of text.match(TOKEN) ?? []) {
    const fraction = FRACTIONS_BY_WORD.get(token);
    if (fraction !== undefined) return addend + (count || 1) * fraction;

    if (ADDITION_TOKENS.has(token)) {
      addend = count;
      count = 0;
    } else if (token === HAN_TEN) {
      count = (count || 1) * 10;
    } else {
      count += NUMBERS_BY_WORD.get(token) ?? parseNumber(token) ?? 0;
    }

    // A fraction ends the number: the "an" of "½ an hour" is not 1.
    if (!Number.isInteger(count)) break;
  }
  return addend + count;
}
