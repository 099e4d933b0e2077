import { findDurations } from '@domain/durations/find-durations';
import { parseDurationField } from '@domain/durations/parse-duration';
import { NUMBER_WORD_PATTERN } from '@domain/quantities/number-words';
import { NUMERAL_PATTERN } from '@domain/quantities/parse-number';
import { SERVING_WORDS } from '@domain/recipe-text/content/parse-yield';
import {
  countWords,
  hasSeveralSentences,
  listWords,
  removeTrailingColon,
} from '@domain/recipe-text/lines/text-features';

import { type FieldName, NUMERIC_LABEL_PATTERNS, TEXT_LABEL_PATTERNS } from './field-patterns';

export interface Field {
  readonly name: FieldName;
  readonly value: string;
  /** The label and the value as written. */
  readonly text: string;
}

const MAX_NUMERIC_LINE_LENGTH = 200;
const MAX_YIELD_WORD_COUNT = 10;

const LABELLED_VALUES = [...NUMERIC_LABEL_PATTERNS, ...TEXT_LABEL_PATTERNS].map(([name, patterns]) => ({
  name,
  expression: new RegExp(`^(${patterns.join('|')})(?![a-zà-ÿ])( ?[:：=]| [-–—])? ?(.*)$`, 'i'),
}));

const NUMERIC_LABEL_PATTERN = NUMERIC_LABEL_PATTERNS.flatMap(([, patterns]) => patterns).join('|');
const QUALIFIER_PATTERN =
  '(?:[~≈] ?|(?:about|around|approx(?:imately|\\.)?|roughly|up to|less than|under|over|ca\\.|etwa|environ) )?';
const NUMBER_START_PATTERN = `${QUALIFIER_PATTERN}(?:${NUMERAL_PATTERN}|${NUMBER_WORD_PATTERN}\\b)`;

const NUMERIC_LABEL = new RegExp(`^(?:${NUMERIC_LABEL_PATTERN}) ?:?$`, 'i');
const NUMBER_START = new RegExp(`^${NUMBER_START_PATTERN}`, 'i');
/** A label outside brackets and before a number, with the punctuation that separates it from the previous field. */
const NEXT_NUMERIC_LABEL = new RegExp(
  `(?:^|[ ,;/–—-]+)(${NUMERIC_LABEL_PATTERN})(?=[ :]*${NUMBER_START_PATTERN})(?![^(]*\\))`,
  'gi',
);
const NEXT_TEXT_LABEL = / (?=(?:author|category|course|cuisine|diet|difficulty|keywords?|method|calories): )/gi;
/** A bar, a dot or an emoji. */
const FIELD_SEPARATOR = /[|·•\u2300-\u27bf\u{1f300}-\u{1faff}]\ufe0f?/u;

/** What may follow the duration in a time field, as in "10 min, plus chilling". */
const DURATION_SUFFIX = /^\.?$|^,? ?(?:[(+]|plus |mins?$|hrs?$)/i;
const TIME_WORD = /time|zeit|temps|tiempo|tempo|tijd/i;
/** "10 min prep". Groups: the duration and the label. */
const TIME_BEFORE_LABEL = /^(\d.{1,20}) (prep|cook(?:ing)?|total)(?: time)?$/i;
/** "4 servings" or "for 4-6 people". Group 1 is the last word. */
const COUNT_BEFORE_WORD = new RegExp(
  String.raw`^(?:(?:for|für|pour|para|per|voor) )?\d+(?: ?(?:[-–]|to|bis|à) ?\d+)? (\p{L}+)[.:]?$`,
  'iu',
);

const CARD_LABEL = /^(?:course|cuisine|calories)$/i;
/** Capitalised words, or a number of kilocalories. */
const CARD_VALUE = new RegExp(String.raw`^\p{Lu}\p{Ll}+(?:,? \p{Lu}\p{Ll}+){0,5}$|^\d+ ?kcal$`, 'u');

const SOURCE_LINE = /^(?:https?:\/\/|www\.)\S+$|^(?:recipe )?(?:adapted|taken) from .{1,200}$/i;
const AUTHOR_LINE = new RegExp(String.raw`^(?:[Bb]y|Recipe (?:by|from))(?: \p{Lu}[\p{L}.'’-]*){1,4}$`, 'u');
const RATING_LINE = /^(?:rated )?[0-5](?:\.\d+)? (?:out of 5\b.{0,40}|from [\d,]+ (?:vote|review|rating)s?)$/i;
const HASHTAG_LINE = new RegExp(String.raw`^#\p{L}[^\s#]*(?: ?#[^\s#]+)+$`, 'u');

/** Returns true for "4", "4 to 6" and "4 people". */
function isServingCount(value: string): boolean {
  return NUMBER_START.test(value) && listWords(value).every((word) => word === 'to' || SERVING_WORDS.has(word));
}

export function isDuration(value: string): boolean {
  if (value.length > MAX_NUMERIC_LINE_LENGTH || !NUMBER_START.test(value)) return false;
  const [duration] = findDurations(value);
  return duration ? DURATION_SUFFIX.test(value.slice(duration.end)) : parseDurationField(value) !== null;
}

/** Tells a field from a sentence that starts with the same word, such as "Makes a good lunch" or "Cook the rice". */
function isValidValue(name: FieldName, label: string, separator: string, value: string): boolean {
  if (name === 'servings' || name === 'yield') {
    // "Serving:" also heads serving suggestions and nutrition figures.
    if (label.toLowerCase() === 'serving') return isServingCount(value);
    const isCount = NUMBER_START.test(value) && countWords(value) <= MAX_YIELD_WORD_COUNT;
    return separator !== '' || (isCount && !hasSeveralSentences(value));
  }
  if (name.endsWith('Time')) return (separator !== '' && TIME_WORD.test(label)) || isDuration(value);
  // Recipe cards copy as "Cuisine Italian" and "Calories 210 kcal".
  if (CARD_LABEL.test(label) && CARD_VALUE.test(value)) return true;
  return /[:：=]/.test(separator) && value !== '';
}

/** Returns the one field that `text` holds, or null if it is ordinary text. */
export function parseField(text: string): Field | null {
  const labelFirstText = text.replace(TIME_BEFORE_LABEL, '$2 $1');
  for (const { name, expression } of LABELLED_VALUES) {
    const [, label, separator = '', value = ''] = expression.exec(labelFirstText) ?? [];
    if (label !== undefined && isValidValue(name, label, separator, value)) return { name, value, text };
  }
  const [countedWord = ''] = listWords(COUNT_BEFORE_WORD.exec(text)?.[1] ?? '');
  if (SERVING_WORDS.has(countedWord)) return { name: 'servings', value: text.replace(/[.:]$/, ''), text };
  if (SOURCE_LINE.test(text)) return { name: 'source', value: text, text };
  if (AUTHOR_LINE.test(text)) return { name: 'author', value: text, text };
  if (RATING_LINE.test(text)) return { name: 'other', value: text, text };
  return HASHTAG_LINE.test(text) ? { name: 'tags', value: text, text } : null;
}

/** Returns the fields of a line such as "Serves 4 | Prep: 10 min", or none if any of `text` is ordinary text. */
export function parseFieldLine(text: string): Field[] {
  const line = /^\(([^()]*)\)$/.exec(text)?.[1] ?? text;
  if (line.length <= MAX_NUMERIC_LINE_LENGTH) {
    const fields = line
      .replace(NEXT_NUMERIC_LABEL, '|$1')
      .replace(NEXT_TEXT_LABEL, '|')
      .split(FIELD_SEPARATOR)
      .flatMap((segment) => (segment.trim() === '' ? [] : [parseField(segment.trim())]));
    if (fields.every((field) => field !== null)) return fields;
  }
  const field = parseField(line);
  return field === null ? [] : [field];
}

export function isNumericLabel(text: string): boolean {
  return NUMERIC_LABEL.test(text);
}

/** Returns true when a web page has put the label and the value of one field on separate lines. */
export function isSplitField(label: string, value: string): boolean {
  if (!isNumericLabel(label) || !NUMBER_START.test(value)) return false;
  const field = parseField(`${removeTrailingColon(label)} ${value}`);
  // An empty "Servings:" may stand above "2 chicken breasts".
  return field?.name === 'servings' ? isServingCount(value) : field !== null;
}
