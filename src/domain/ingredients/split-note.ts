import { hasNumeral } from '@domain/quantities/parse-number';
import { skipPattern } from '@domain/text/scan-text';

import {
  ADVERBS,
  CONJUNCTIONS,
  isVerbForm,
  LISTED_ADJECTIVES,
  NOTE_PHRASE_PATTERN,
  NOTE_START_WORDS,
  PREPARATION_WORDS,
  SIZE_WORDS,
} from './ingredient-words';

interface NameAndNote {
  readonly name: string;
  readonly note: string | null;
}

/** A bracket, or a position where a note may start. A comma or colon before a digit is part of a number. */
const BOUNDARY = new RegExp(`[();]|[,:](?!\\d)| (?:(?:--?|[–—]) |(?=${NOTE_PHRASE_PATTERN}(?:[ ,.]|$)))`, 'gi');
const BRACKETED_TEXT = /\([^()]*\)/g;
const WORD_SEPARATOR = /[ ,]+/;
const LIST_END = new RegExp(`[(;:]| ${NOTE_PHRASE_PATTERN}\\b`, 'i');
const CONJUNCTION = /\b(?:or|and)\b|&/i;
const LOWER_CASE_WORD = /^[a-z]+$/;
const FIRST_WORD = /[^ ,]*/y;
const MAX_LIST_LENGTH = 6;

/** Each boundary rescans the text before it, so their number is limited. */
const MAX_BOUNDARY_COUNT = 20;

const MODIFIERS = new Set([...LISTED_ADJECTIVES, ...SIZE_WORDS, ...ADVERBS, ...CONJUNCTIONS, 'optional']);
const REMARK_WORDS = new Set([...PREPARATION_WORDS, ...ADVERBS, ...NOTE_START_WORDS]);

function isModifier(word: string): boolean {
  return MODIFIERS.has(word) || isVerbForm(word);
}

/** Returns false for text that only leads up to a product, such as "(200 g)" or "peeled, cored". */
export function containsProduct(text: string): boolean {
  // A fast path: in most lines the last word is the product.
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  if (LOWER_CASE_WORD.test(lastWord) && !isModifier(lastWord)) return true;
  const words = text.replace(BRACKETED_TEXT, '').toLowerCase().split(WORD_SEPARATOR);
  return words.some((word) => word !== '' && !isModifier(word));
}

function startsRemark(text: string): boolean {
  return REMARK_WORDS.has(text.slice(0, skipPattern(FIRST_WORD, text, 0)));
}

/** Returns whether `text`, which follows a comma, continues a list of products: "corn, peanut or vegetable oil". */
function continuesProductList(text: string): boolean {
  if (startsRemark(text) || !CONJUNCTION.test(text)) return false;
  const [listText = ''] = ` ${text.toLowerCase()}`.split(LIST_END, 1);
  for (const listItem of listText.split(',', MAX_LIST_LENGTH)) {
    const words = listItem.trim().split(' ');
    const [firstWord = ''] = words;
    const lastWord = words.at(-1) ?? '';
    if ((isVerbForm(firstWord) && !LISTED_ADJECTIVES.has(firstWord)) || isVerbForm(lastWord)) return false;
    if (hasNumeral(listItem) || words.some((word) => NOTE_START_WORDS.has(word))) return false;
    if (words.some((word) => CONJUNCTIONS.has(word))) return !isModifier(lastWord);
  }
  return false;
}

function splitAt(text: string, nameEnd: number, noteStart: number): NameAndNote | null {
  const name = text.slice(0, nameEnd).trimEnd();
  const note = text.slice(noteStart).trimStart();
  return note !== '' && containsProduct(name) ? { name, note } : null;
}

/**
 * Splits the text after an ingredient's amount where its note starts: at punctuation, at a phrase such as
 * "to taste", or at brackets that no more of the name follows. A note keeps its brackets.
 */
export function splitNote(text: string): NameAndNote {
  let depth = 0;
  let bracketsStart = 0;
  let bracketsEnd = -Infinity;
  BOUNDARY.lastIndex = 0;
  for (let count = 0; count < MAX_BOUNDARY_COUNT; count++) {
    const match = BOUNDARY.exec(text);
    if (match === null) break;
    const { 0: boundary, index } = match;
    if (boundary === '(') {
      if (depth === 0 && index > bracketsEnd + 1) bracketsStart = index;
      depth++;
    } else if (boundary === ')') {
      if (depth === 1) bracketsEnd = index + 1;
      depth = Math.max(depth - 1, 0);
    } else if (depth === 0) {
      const noteStart = index + boundary.length;
      if (boundary === ',' && continuesProductList(text.slice(noteStart).trimStart())) continue;
      const parts =
        bracketsEnd === index ? splitAt(text, bracketsStart, bracketsStart) : splitAt(text, index, noteStart);
      if (parts !== null) return parts;
    }
  }
  const parts = bracketsEnd === text.length ? splitAt(text, bracketsStart, bracketsStart) : null;
  return parts ?? { name: text, note: null };
}
