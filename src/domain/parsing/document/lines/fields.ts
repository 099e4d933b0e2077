import compact from 'lodash/compact';
import dropWhile from 'lodash/dropWhile';

import { findDurations } from '@domain/parsing/step-text/find-durations';
import { parseDurationField } from '@domain/parsing/step-text/parse-duration';
import { memoizeWeak } from '@domain/text/memoize-weak';
import type { Token } from '@domain/text/tokenize';

import { getWords } from './line-tokens';
import { isInstruction, isTimeUnit, readLeadingAmount } from './line-wording';
import {
  containsPhrase,
  countPhraseWords,
  createListMatcher,
  endsWithWord,
  isPhrase,
  listWords,
  startsWithPhrase,
} from './phrases';
import {
  countWords,
  endsSentence,
  isTitleCase,
  splitSentences,
  startsWithNumber,
  trimDecoration,
} from './text-features';
import type { TextLine } from './text-line';

const TIME_FIELD_NAMES = ['prepTime', 'cookTime', 'totalTime', 'otherTime'] as const;
const TEXT_FIELD_NAMES = ['title', 'subject', 'source', 'author', 'tags', 'other'] as const;
const FIELD_NAMES = ['servings', 'yield', ...TIME_FIELD_NAMES, ...TEXT_FIELD_NAMES] as const;
const NUMERIC_FIELD_NAMES = FIELD_NAMES.slice(0, -TEXT_FIELD_NAMES.length);

export type FieldName = (typeof FIELD_NAMES)[number];

export interface Field {
  readonly name: FieldName;
  readonly value: string;
  /** The label and the value as written. */
  readonly text: string;
}

/** Longer lines hold one field at most. */
const MAX_FIELD_LIST_LENGTH = 300;
const MAX_NAME_WORD_COUNT = 4;
const MAX_PREPOSITION_LENGTH = 2;
const MAX_TECHNIQUE_WORD_COUNT = 2;

/** What stands between a label and its value. Group 1 is the separator, if it is more than a space. */
const LABEL_SUFFIX = /^\.?( ?[:：=]| [-–—])? ?/;
/** A bar, a dot or an emoji. */
const FIELD_SEPARATOR = /[|·•\u2300-\u27bf\u{1f300}-\u{1faff}]\ufe0f?/u;
const TRAILING_PUNCTUATION = /[ ,;/–—-]{1,3}$/;
const PIECE_COUNT = /^\S+ \d\d? [^\s.]+$/;
const URL_LINE = /^(?:https?:\/\/|www\.)\S+$/i;
const HASHTAG_LINE = /^#[^\s#\d][^\s#]*(?: ?#[^\s#]+)*$/;

const isNumber = (word: Token | undefined): boolean => word?.kind === 'number';
const matchLabel = createListMatcher(FIELD_NAMES, (name) => `${name}Labels`);

/** Returns true for "4", "about 4" and "four". */
function startsWithCount(value: string): boolean {
  const words = listWords(value);
  const countText = value.slice(words[countPhraseWords(words, 'approximations')]?.start);
  return startsWithNumber(countText) || readLeadingAmount(countText)?.notation === 'words';
}

/** Returns true for "4 servings" and "for 4-6 people". */
function isServingCount(words: readonly Token[]): boolean {
  const isCountWord = (word: Token, index: number): boolean =>
    isNumber(word) ||
    word.text.length === 1 ||
    (isNumber(words[index - 1]) && (isNumber(words[index + 1]) || isPhrase([word], 'servingSizes'))) ||
    isPhrase([word], 'servingNouns') ||
    isPhrase([word], 'yieldFillers');
  return words.every(isCountWord) && containsPhrase(words, 'servingNouns') && words.some(isNumber);
}

/** Returns true for "For 12 muffins", and false for "for 12 minutes". */
function isPieceCount(text: string, words: readonly Token[]): boolean {
  return PIECE_COUNT.test(text) && startsWithPhrase(words, 'purposeWords') && !words.some(isTimeUnit);
}

/** Returns true when `value` is a duration, and no more than a remark on it: "10 min, plus chilling". */
function isDuration(value: string): boolean {
  const [duration] = findDurations(value);
  if (duration === undefined || !startsWithCount(value)) return false;
  const suffix = value.slice(duration.end);
  const words = listWords(suffix);
  const isTimeWord = (word: Token): boolean => isNumber(word) || isTimeUnit(word);
  return /^,? ?[(+]/.test(suffix) || startsWithPhrase(words, 'additionWords') || words.every(isTimeWord);
}

/** Tells a field from a sentence that starts with the same word, such as "Makes a good lunch" or "Cook the rice". */
function isValidValue(name: FieldName, words: readonly Token[], hasSeparator: boolean, value: string): boolean {
  switch (name) {
    case 'servings':
    case 'yield':
      return hasSeparator || (splitSentences(value).length === 1 && startsWithCount(value));
    case 'title':
    case 'subject':
    case 'source':
      return hasSeparator;
    case 'author':
    case 'tags':
      return hasSeparator || (countWords(value) <= MAX_NAME_WORD_COUNT && isTitleCase(value));
    case 'other': {
      // A recipe card's "Method: Stovetop" names a technique, and does not head the steps.
      const holdsSteps =
        isPhrase(words, 'stepHeadings') && (countWords(value) > MAX_TECHNIQUE_WORD_COUNT || isInstruction(value));
      return (
        hasSeparator && /[^-]/.test(value) && !holdsSteps && !endsSentence(value) && findDurations(value).length === 0
      );
    }
    default:
      return (
        isDuration(value) ||
        (hasSeparator && (words.length > 1 || (countWords(value) === 1 && parseDurationField(value) !== null)))
      );
  }
}

function parseLabelledField(text: string, words: readonly Token[]): Field | null {
  const label = words[0]?.start === 0 ? matchLabel(words) : null;
  if (label === null) return null;
  const textAfterLabel = text.slice(words[label.endIndex - 1]?.end);
  const [suffix = '', separator] = LABEL_SUFFIX.exec(textAfterLabel) ?? [];
  const value = textAfterLabel.slice(suffix.length);
  const name = label.value;
  return isValidValue(name, words.slice(0, label.endIndex), separator !== undefined, value)
    ? { name, value, text }
    : null;
}

/** Reads "10 min prep" and "20 min to cook", and "25 minutes" as the total time. */
function parseLeadingDuration(text: string, words: readonly Token[]): Field | null {
  const [duration] = startsWithNumber(text) ? findDurations(text) : [];
  if (duration?.start !== 0) return null;
  const labelWords = words.filter(({ start }) => start >= duration.end);
  const nameWords = dropWhile(labelWords, ({ text }) => text.length <= MAX_PREPOSITION_LENGTH);
  const name =
    labelWords.length === 0 ? 'totalTime' : TIME_FIELD_NAMES.find((time) => isPhrase(nameWords, `${time}Labels`));
  return name === undefined ? null : { name, value: text.slice(0, duration.end), text };
}

function findUnlabelledName(text: string, words: readonly Token[]): FieldName | null {
  if (isServingCount(words)) return 'servings';
  if (isPieceCount(text, words)) return 'yield';
  if (startsWithPhrase(words, 'asideHeadings') && containsPhrase(words, 'nutrientNames')) return 'other';
  if (URL_LINE.test(text) || startsWithPhrase(words, 'sourceOpeners')) return 'source';
  if (startsWithNumber(text) && endsWithWord(words, 'ratingNouns')) return 'other';
  return HASHTAG_LINE.test(text) ? 'tags' : null;
}

function parseField(text: string): Field | null {
  const words = listWords(text.slice(0, MAX_FIELD_LIST_LENGTH));
  const field = parseLabelledField(text, words) ?? parseLeadingDuration(text, words);
  const name = field === null ? findUnlabelledName(text, words) : null;
  return name === null ? field : { name, value: text.replace(/:$/, ''), text };
}

/** Splits `text` before each label outside brackets that has a colon or a number after it. */
function splitBeforeLabels(text: string): string[] {
  const words = listWords(text);
  const offsets = [0];
  for (let index = 0; index < words.length; index++) {
    const label = matchLabel(words, index);
    if (label === null) continue;
    const suffix = text.slice(words[label.endIndex - 1]?.end);
    const hasValue = /^ ?:/.test(suffix) || (NUMERIC_FIELD_NAMES.includes(label.value) && startsWithCount(suffix));
    if (index > 0 && hasValue && !/^[^(]*\)/.test(suffix)) offsets.push(words[index]?.start ?? 0);
    index = label.endIndex - 1;
  }
  return offsets.map((offset, index) =>
    text
      .slice(offset, offsets[index + 1])
      .replace(TRAILING_PUNCTUATION, '')
      .trim(),
  );
}

/** Splits "10 min prep, 20 min cook" and "Prep 10 min and cook 20 min", but not "1 hour and 10 minutes". */
function splitBetweenTimes(text: string): string[] {
  if (!/\d\D+\d/.test(text)) return [text];
  const conjunction = listWords(text).findLast((word) => isPhrase([word], 'conjunctions'));
  const listText = conjunction ? `${text.slice(0, conjunction.start)},${text.slice(conjunction.end)}` : text;
  const parts = listText.split(/[ ,]{0,2}, /);
  const hasLabel = (field: Field | null): boolean => field?.name === 'servings' || field?.value !== field?.text;
  return parts.length > 1 && parts.every((part) => hasLabel(parseField(part))) ? parts : [text];
}

/** Returns the fields of a line such as "Serves 4 | Prep: 10 min", or none if any of `text` is ordinary text. */
export function parseFieldLine(text: string): Field[] {
  const line = /^\(([^()]*)\)$/.exec(text)?.[1] ?? text;
  const parts = line.length > MAX_FIELD_LIST_LENGTH ? [] : line.split(FIELD_SEPARATOR);
  const segments = parts.flatMap(splitBetweenTimes).flatMap(splitBeforeLabels);
  // The "Easy" of "Serves 4 | 15 min | Easy" has no label.
  const parseBareValue = (value: string): Field | null =>
    segments.length > 2 && countWords(value) === 1 ? { name: 'other', value, text: value } : null;
  const fields =
    segments.length > 1 ? compact(segments).map((segment) => parseField(segment) ?? parseBareValue(segment)) : [];
  if (fields.every((field) => field !== null) && fields.some(({ name }) => name !== 'other')) return fields;
  return compact([parseField(trimDecoration(line))]);
}

/** Returns the fields of `line`, which must start with a label, a number or an unlabelled value. */
export const getFields = memoizeWeak((line: TextLine): readonly Field[] => {
  const words = getWords(line);
  const startsLikeField =
    words.slice(0, 2).some(isNumber) || matchLabel(words) !== null || findUnlabelledName(line.text, words) !== null;
  return startsLikeField ? parseFieldLine(line.text) : [];
});

/** Returns true when `text` is only the label of a count or a time. */
export function isNumericLabel(text: string): boolean {
  const words = listWords(text);
  const label = matchLabel(words);
  return label?.endIndex === words.length && NUMERIC_FIELD_NAMES.includes(label.value);
}
