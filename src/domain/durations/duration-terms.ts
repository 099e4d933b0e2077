import once from 'lodash/once';

import { hasNumeral } from '@domain/quantities/parse-number';
import { LETTER_PATTERN, parseUnitCount, UNIT_COUNT_PATTERN } from '@domain/quantities/unit-count';
import type { TextSpan } from '@domain/text/scan-text';

import { CJK_TIME_UNIT_PATTERN, findTimeUnit, SECONDS_PER_HOUR, SECONDS_PER_MINUTE, type TimeUnit } from './time-units';

export interface Duration extends TextSpan {
  /** For a range, its lower bound. */
  readonly seconds: number;
  /** The seconds in the largest unit that the duration is written with. */
  readonly unitSeconds: number;
}

interface UnitCount {
  readonly value: number;
  /** The number of characters from the start of the count to the unit. */
  readonly length: number;
}

/** Source of a regular expression for the text between the bounds of a range. */
export const RANGE_SEPARATOR_PATTERN =
  '(?: ?(?:--?|[~〜到至]) ?|-? (?:to|or|bis|oder|à|a|ou|o|tot|till|til|do|до) |-to-)';

/** Words that may stand between a number and its unit, as in "5 more minutes" and "un quart d'heure". */
const FILLER_PATTERN =
  "(?: ?\\+| (?:more|additional|extra|further|full|whole|good|final|total|or (?:so|more|less)|weitere|bonnes?|petites?|d[ei]?))?[ '个個-]{0,3}";

/** Limits the search for a number before each unit, which keeps a scan linear. */
const MAX_COUNT_LENGTH = 48;

/** A word that may be a time unit. "Viertel" is split off, so that "Viertelstunde" is a count and a unit. */
const WORD = new RegExp(`(?:drei)?viertel|${LETTER_PATTERN}+|(?=[\\u4e00-\\ud7ff])(?:${CJK_TIME_UNIT_PATTERN})`, 'g');

/** Compiled on first use, because the number words make these expressions large. */
const getCountExpressions = once(() => {
  const boundary = `(?<!${LETTER_PATTERN}|\\d)`;
  return {
    count: new RegExp(`${boundary}(${UNIT_COUNT_PATTERN})${FILLER_PATTERN}$`),
    lowerBound: new RegExp(`${boundary}${UNIT_COUNT_PATTERN}$`),
  };
});

/** Also the "and" of "between 5 and 10 minutes", and the "or up to" of "1 or up to 2 hours". */
const TRAILING_RANGE_SEPARATOR = new RegExp(
  `(?:${RANGE_SEPARATOR_PATTERN}|,? (?:and|or) up to | (?:and|und|et|y|e) (?<=(?:between|zwischen|entre|tra) .{1,12}))$`,
);
/** A number after one of these labels a step or a setting, as in "gas mark 4 - 20 minutes". */
const TRAILING_LABEL = /\b(?:gas|mark|step|speed|level|stufe|th\.?|thermostat) $/;
/** The only fraction of a minute in use is a half, so "3/4 minutes" and "20/25 minutes" are ranges. */
const SLASH_RANGE = /^([2-9]|\d{2,}) ?\/ ?\d+$/;

/** After a unit, these make it a proportion ("3分の1", "七分熟") or part of a word ("2 s'mores"). */
const NON_TIME_SUFFIX = /^(?:[の의] ?\d|[之目立熟满滿]|'m)/;
const HALF_UNIT_SUFFIX =
  /^(?: (?:and a half(?! (?:cup|tea|table))|et demie?|y medi[ao]|e mezz[ao]|e mei[ao])\b|半| ?반(?!죽))/;
/** The minutes of "1h30" and "1 hr 30.", which have no unit of their own. */
const BARE_MINUTES_SUFFIX = /^(?:[0-5]\d(?![\d°]| ?[m分분м])| [0-5][05](?=$|[.,;)](?!\d)| (?:à|at|until|environ) ))/;

/** Returns the count with which `text` ends. For a range, it is the lower bound. */
function readTrailingCount(text: string, unit: TimeUnit): UnitCount | null {
  const expressions = getCountExpressions();
  const [matchedText, countText] = expressions.count.exec(text) ?? [];
  if (matchedText === undefined || countText === undefined) return null;
  if (unit.requiresDigits && (!hasNumeral(countText) || matchedText.endsWith("'"))) return null;

  const slashRange = unit.seconds < SECONDS_PER_HOUR ? SLASH_RANGE.exec(countText) : null;
  const count = { value: parseUnitCount(slashRange?.[1] ?? countText), length: matchedText.length };

  const separator = TRAILING_RANGE_SEPARATOR.exec(text.slice(0, -count.length));
  const lowerBound = separator && expressions.lowerBound.exec(text.slice(0, separator.index));
  if (lowerBound === null || TRAILING_LABEL.test(text.slice(0, lowerBound.index))) return count;
  const value = parseUnitCount(lowerBound[0]);
  return value < count.value ? { value, length: text.length - lowerBound.index } : count;
}

/** Returns `term` extended over "and a half" or over minutes without a unit, where `followingText` starts with one. */
function extendTerm(term: Duration, followingText: string): Duration {
  const [halfText] = HALF_UNIT_SUFFIX.exec(followingText) ?? [];
  if (halfText !== undefined) {
    return { ...term, seconds: term.seconds + term.unitSeconds / 2, end: term.end + halfText.length };
  }
  const [minutesText] = BARE_MINUTES_SUFFIX.exec(followingText) ?? [];
  if (minutesText === undefined || term.unitSeconds !== SECONDS_PER_HOUR) return term;
  const seconds = term.seconds + Number(minutesText) * SECONDS_PER_MINUTE;
  return { ...term, seconds, end: term.end + minutesText.length };
}

/** Returns `text` in lower case with ASCII digits, spaces and punctuation. Every character keeps its index. */
export function normalizeDurationText(text: string): string {
  return text
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/[^\S ]/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/’/g, "'")
    .replace(/[！-～]/g, (character) => character.normalize('NFKC'));
}

/** Returns each number or range with one time unit in `text`, a result of `normalizeDurationText`. */
export function findDurationTerms(text: string): Duration[] {
  const terms: Duration[] = [];
  for (const { 0: word, index } of text.matchAll(WORD)) {
    const unit = findTimeUnit(word);
    if (unit === null) continue;

    const end = index + word.length;
    const followingText = text.slice(end, end + MAX_COUNT_LENGTH);
    const searchStart = Math.max(terms.at(-1)?.end ?? 0, index - MAX_COUNT_LENGTH);
    const count = readTrailingCount(text.slice(searchStart, index), unit);
    if (count === null || NON_TIME_SUFFIX.test(followingText)) continue;

    const term = { seconds: count.value * unit.seconds, unitSeconds: unit.seconds, start: index - count.length, end };
    terms.push(extendTerm(term, followingText));
  }
  return terms;
}
