import compact from 'lodash/compact';

import { APPROXIMATION_SIGN } from '@domain/foods/convert-food-measure';
import type { FoodMatch } from '@domain/foods/food';
import { detectLanguage } from '@domain/languages/detect-locale';
import { isWeightOrVolume } from '@domain/measures/unit';
import { assertTextLength } from '@domain/parsing/document/lines/text-limits';
import { createTextLine, parseTextLine, type TextLine } from '@domain/parsing/document/lines/text-line';
import { findCountedNoun } from '@domain/parsing/ingredient-line/counted-noun';
import { createUnparsedIngredient, type IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { findTextFood } from '@domain/parsing/ingredient-line/ingredient-food';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { splitProducts } from '@domain/parsing/ingredient-line/split-products';
import { containsProduct, isBareAmount } from '@domain/parsing/ingredient-line/text-queries';
import { isVerbForm, listWordSpans } from '@domain/parsing/ingredient-line/word-spans';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { cleanLine } from '@domain/text/clean-text';
import { splitLines } from '@domain/text/split-lines';

import { isSharedList } from '../format-shopping-item';
import { type ShoppingAmount, splitUnit } from '../shopping-amount';
import type { ShoppingEntry } from '../shopping-item';
import { assertShoppingLimit, SHOPPING_LIMITS } from '../shopping-limits';
import { createTypedEntry } from './create-entries';
import { splitExtraAmounts } from './extra-amounts';

export interface TypedEntry extends ShoppingEntry {
  readonly checked: boolean;
}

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
  const line = createTokenLine(text);
  const words = listWordSpans(line).filter(({ startIndex }) => !line.hasAt(startIndex, 'partitives'));
  const isRemark =
    words.some(({ role }) => role === 'connector' || role === 'noteStart') ||
    words[0]?.role === 'foodPart' ||
    words.some(({ startIndex }) => line.hasAt(startIndex, 'alternativeWords')) ||
    isVerbForm(words.at(-1));
  return !isRemark && !/[()]/.test(text) && !isBareAmount(text) && containsProduct(text);
}

function findTypedFood(text: string): FoodMatch | null {
  return findTextFood(text, detectLanguage(text));
}

/** Tells "rice, bread" from "rice, basmati" and "juice, orange", in which the second part describes the first. */
function areTwoFoods(first: string, second: string): boolean {
  const firstFood = findTypedFood(first)?.food;
  const describesFirst = firstFood !== undefined && findTypedFood(`${first}, ${second}`)?.food !== firstFood;
  // In "crisps, cheese and onion" the singular shows that the pair is a flavour.
  const [, pairedName] = splitGroceryPair(second);
  const isFlavour = pairedName !== undefined && findCountedNoun(createTokenLine(pairedName), 0)?.text === pairedName;
  return findTypedFood(second) !== null && !describesFirst && !isFlavour;
}

/** Splits "eggs and bread", and leaves "cheese and onion crisps" whole. */
function splitGroceryPair(text: string): string[] {
  const line = createTokenLine(text);
  const isPair = line.tokens.length === 3 && line.hasAt(1, 'conjunctions');
  const names = [line.getText(0, 1), line.getText(2)];
  return isPair && names.every((name) => findTypedFood(name) !== null) ? names : [text];
}

/** Splits "milk, eggs and bread" into its products, and leaves "onions, peeled, finely chopped" whole. */
function splitCommaList(line: TextLine): TextLine[] {
  const parts = compact(line.text.split(LIST_SEPARATOR).map(cleanLine));
  if (line.marker !== null || parts.length < 2 || !parts.every(isProduct)) return [line];
  if (parts.length === 2 && !areTwoFoods(parts[0] ?? '', parts[1] ?? '')) return [line];
  return parts.flatMap(splitGroceryPair).map((part) => createTextLine(part));
}

/** The weight or volume of countable household goods is their size, and part of their name: "30L bin bags". */
function parseProductLine(text: string): IngredientContent {
  const ingredient = parseIngredientLine(text);
  const food = isWeightOrVolume(splitUnit(ingredient.unit).knownUnit) ? findTypedFood(ingredient.name)?.food : null;
  return food?.aisle === 'household' && food.isCountable ? createUnparsedIngredient(text) : ingredient;
}

function parseItemText(text: string): { ingredient: IngredientContent; extraAmounts: readonly ShoppingAmount[] } {
  const exactText = text.replaceAll(`${APPROXIMATION_SIGN} `, '');
  const parts = splitExtraAmounts(exactText);
  // In "1 cup + 1 tbsp milk" the product follows the plus sign.
  return parts.text === '' || isBareAmount(parts.text)
    ? { ingredient: parseProductLine(exactText), extraAmounts: [] }
    : { ingredient: parseProductLine(parts.text), extraAmounts: parts.extraAmounts };
}

/** Returns the entry for the text of one row, which is always one product. */
export function parseSharedLine(text: string): ShoppingEntry {
  const { ingredient, extraAmounts } = parseItemText(text);
  return createTypedEntry(ingredient, extraAmounts);
}

/** Splits "1 onion and 2 carrots". Without an amount each, two foods may be one product: "gin and tonic". */
function parseTypedLine(text: string): ShoppingEntry[] {
  const { ingredient, extraAmounts } = parseItemText(text);
  const products = splitProducts(ingredient, detectLanguage(text));
  const isSplit =
    extraAmounts.length === 0 && products.length > 1 && products.every(({ quantity }) => quantity !== null);
  return (isSplit ? products : [ingredient]).map((product) => createTypedEntry(product, extraAmounts));
}

function parseEntries({ text, textWithMarker }: TextLine): TypedEntry[] {
  assertShoppingLimit('nameLength', text.length - SHOPPING_LIMITS.noteLength);
  const marker = textWithMarker.slice(0, -text.length);
  const entries = isSharedList(marker) ? [parseSharedLine(text)] : parseTypedLine(text);
  return entries.map((entry) => ({ ...entry, checked: CHECK_MARK.test(marker) }));
}

/**
 * Returns the entries of a typed line or a pasted list. Bullets, numbering and headings are dropped, and a line with a
 * ticked box is checked. Throws `LimitExceededError` if `text` is too long or has too many lines.
 */
export function parseShoppingText(text: string): TypedEntry[] {
  assertTextLength(text);
  const rawLines = splitLines(text).filter((line) => line !== '');
  assertShoppingLimit('itemCount', rawLines.length);

  const lines = rawLines.flatMap((line) => parseListLine(line) ?? []).filter((line) => line.text !== '');
  // Nothing follows the last line, so it is never a heading.
  const itemLines = lines.filter((line, index) => !isHeading(line) || index === lines.length - 1);
  return itemLines.flatMap(splitCommaList).flatMap(parseEntries);
}
