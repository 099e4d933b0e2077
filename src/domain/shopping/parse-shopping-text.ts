import compact from 'lodash/compact';

import { assertAtMost } from '@domain/errors/limit-assertions';
import { endsInGrocery, isGrocery } from '@domain/ingredients/groceries';
import { isVerbForm, NOTE_START_WORDS } from '@domain/ingredients/ingredient-words';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { containsProduct } from '@domain/ingredients/split-note';
import { isBareAmount } from '@domain/quantities/read-amount';
import { createTextLine, parseTextLine, type TextLine } from '@domain/recipe-text/lines/text-line';
import { assertTextLength } from '@domain/recipe-text/text-limits';
import { cleanLine } from '@domain/text/clean-text';
import { splitLines } from '@domain/text/split-lines';

import { createTypedEntry, type ShoppingEntry } from './shopping-entry';
import { SHOPPING_LIMITS } from './shopping-limits';
import { splitExtraAmounts } from './shopping-note';

const CHECK_MARK = /\[x\]|[☑☒✓✔✅]/i;
const EMOJI = /[\u{1f300}-\u{1faff}].*/u;

/** A comma between two digits is a decimal separator. */
const LIST_SEPARATOR = /; ?|, |(?<!\d),|,(?!\d)/;

/** `parseTextLine` takes an emoji for a bullet. On a line with no other text, it is the product. */
function parseListLine(rawLine: string): TextLine | null {
  const line = parseTextLine(rawLine);
  const emojiText = line === null ? EMOJI.exec(rawLine)?.[0] : undefined;
  return emojiText === undefined ? line : createTextLine(cleanLine(emojiText), { textWithMarker: cleanLine(rawLine) });
}

function isHeading({ marker, text }: TextLine): boolean {
  return marker === 'heading' || (marker === null && text.endsWith(':'));
}

function isProduct(text: string): boolean {
  const words = text.toLowerCase().split(' ');
  const isRemark = words.some((word) => NOTE_START_WORDS.has(word) && word !== 'of') || isVerbForm(words.at(-1) ?? '');
  return !isRemark && !/[()]|\bor\b/.test(text) && !isBareAmount(text) && containsProduct(text);
}

/** Splits "eggs and bread", and leaves "cheese and onion crisps" whole. */
function splitGroceryPair(text: string): string[] {
  const names = text.split(/ (?:and|&) /i);
  return names.every(isGrocery) ? names : [text];
}

/** Splits "milk, eggs and bread" into its products, and leaves "onions, peeled, finely chopped" whole. */
function splitCommaList(line: TextLine): TextLine[] {
  const parts = compact(line.text.split(LIST_SEPARATOR).map(cleanLine));
  if (line.marker !== null || parts.length < 2 || !parts.every(isProduct)) return [line];
  // With one comma, only a known grocery tells "rice, bread" from "rice, basmati".
  if (parts.length === 2 && !endsInGrocery(parts[1] ?? '')) return [line];
  return parts.flatMap(splitGroceryPair).map((part) => createTextLine(part));
}

function parseEntry({ text, textWithMarker }: TextLine): ShoppingEntry {
  assertAtMost('Line length', text.length, SHOPPING_LIMITS.nameLength + SHOPPING_LIMITS.noteLength);
  const parts = splitExtraAmounts(text);
  // In "1 cup + 1 tbsp milk" the product follows the plus sign.
  const hasProduct = parts.text !== '' && !isBareAmount(parts.text);
  const entry = createTypedEntry(parseIngredientLine(hasProduct ? parts.text : text));
  return {
    ...entry,
    amounts: hasProduct ? [...entry.amounts, ...parts.extraAmounts] : entry.amounts,
    checked: CHECK_MARK.test(textWithMarker.slice(0, -text.length)),
  };
}

/**
 * Returns the entries of a typed line or a pasted list. Bullets, numbering and headings are dropped, and a line with a
 * ticked box is checked. Throws `LimitExceededError` if `text` is too long or has too many lines.
 */
export function parseShoppingText(text: string): ShoppingEntry[] {
  assertTextLength(text);
  const rawLines = splitLines(text).filter((line) => line !== '');
  assertAtMost('Line count', rawLines.length, SHOPPING_LIMITS.itemCount);

  const lines = rawLines.flatMap((line) => parseListLine(line) ?? []).filter((line) => line.text !== '');
  // Nothing follows the last line, so it is never a heading.
  const itemLines = lines.filter((line, index) => !isHeading(line) || index === lines.length - 1);
  return itemLines.flatMap(splitCommaList).map(parseEntry);
}
