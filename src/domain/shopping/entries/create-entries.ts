import type { Language } from '@domain/languages/language';
import { isCountUnit, isWeightOrVolume } from '@domain/measures/unit';
import { findAddedIngredientText } from '@domain/parsing/ingredient-line/added-ingredient';
import { formatNote, joinNameAndNote } from '@domain/parsing/ingredient-line/format-ingredient';
import {
  type AmountMarks,
  createUnparsedIngredient,
  type IngredientContent,
} from '@domain/parsing/ingredient-line/ingredient';
import { findFruitIndex } from '@domain/parsing/ingredient-line/ingredient-food';
import { readIngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { findTextFood } from '@domain/parsing/ingredient-line/product-remarks';
import { isHeading } from '@domain/parsing/ingredient-line/split-note';
import { splitProducts } from '@domain/parsing/ingredient-line/split-products';
import { containsProduct } from '@domain/parsing/ingredient-line/text-queries';
import { splitTrailingUnit } from '@domain/parsing/ingredient-line/trailing-amount';
import { readWordSpan } from '@domain/parsing/ingredient-line/word-spans';
import { getUnitText, readSimpleAmount } from '@domain/parsing/tokens/read-amount';
import { createTokenLine, type TokenLine } from '@domain/parsing/tokens/token-line';
import { findUnit } from '@domain/parsing/tokens/unit-text';

import { isBareCount, type ShoppingAmount, splitUnit, sumAmounts, UNSPECIFIED_AMOUNT } from '../shopping-amount';
import type { ShoppingEntry } from '../shopping-item';
import { SHOPPING_LIMITS } from '../shopping-limits';
import { inflectName } from '../summarize-item';
import { describeProduct } from './describe-product';
import { removeOuterBrackets } from './extra-amounts';
import { moveSizeToUnit } from './pack-size';

const LEADING_BRACKETS = /^\(([^()]*)\) /;

/** A range counts as its upper end, and "pinch of salt" as one pinch. */
function getMainAmount(ingredient: IngredientContent & AmountMarks): ShoppingAmount {
  const { quantity, quantityMax, unit, isApproximate } = ingredient;
  if (quantity === null)
    return unit !== null && isCountUnit(splitUnit(unit).knownUnit) ? { quantity: 1, unit } : UNSPECIFIED_AMOUNT;
  return {
    quantity: Math.max(quantityMax ?? quantity, SHOPPING_LIMITS.quantity.min),
    unit,
    ...(isApproximate && { isApproximate }),
  };
}

/** Reads the amount in digits that starts at `index`. */
function readAddition(line: TokenLine, index: number): { amount: ShoppingAmount; rest: TokenLine } | null {
  const span = readSimpleAmount(line, index);
  if (span?.notation !== 'digits') return null;
  const amount = { quantity: span.quantityMax ?? span.quantity, unit: getUnitText(line, span) };
  return { amount, rest: line.slice(span.endIndex) };
}

/** Returns each term of "1 cup plus 1 tbsp milk" or "1 lb 2 oz flour", and the name without them. */
function splitAmounts(ingredient: IngredientContent, language?: Language): Pick<ShoppingEntry, 'name' | 'amounts'> {
  const { name, unit } = ingredient;
  const amounts = [getMainAmount(ingredient)];
  if (unit === null) return { name, amounts };

  const line = createTokenLine(name, language);
  const index = line.skip(0, 'sumLinks');
  const addition = readAddition(line, index);
  if (!addition?.amount.unit) return { name, amounts };
  const rest = addition.rest.slice(addition.rest.skip(0, ','));
  const isPoundsAndOunces = splitUnit(unit).key === 'lb' && splitUnit(addition.amount.unit).key === 'oz';
  const product = rest.getText(rest.skip(0, 'partitives'));
  if ((index === 0 && !isPoundsAndOunces) || product === '' || rest.tokens[0]?.isAttached) return { name, amounts };
  const remainder = splitAmounts({ ...createUnparsedIngredient(product), ...addition.amount }, language);
  return { name: remainder.name, amounts: [...amounts, ...remainder.amounts] };
}

/** Returns the amount of "plus 20 g for the tin" or "plus 2 whites", and nothing for "plus 2 tbsp of their juice". */
function findNoteAmounts(ingredient: IngredientContent, language: Language): ShoppingAmount[] {
  const isCount = isBareCount(ingredient);
  const note = joinNameAndNote(ingredient, language);
  const wordIndex = note.indexOf('additionWords');
  const addition = wordIndex === -1 ? null : readAddition(note, note.skip(wordIndex, 'additionWords'));
  // In "50 ml (3 tbsp + 1 tsp)" and "9 tbsp (1 stick plus 1 tbsp)" the sum restates the amount.
  const previousUnit = findUnit(note.tokens[wordIndex - 1]?.text ?? null, note.lexicon);
  const followsCount = previousUnit !== null && note.tokens[wordIndex - 2]?.kind === 'number';
  if (addition === null || followsCount || isWeightOrVolume(previousUnit)) return [];
  const rest = addition.rest.slice(addition.rest.skipBrackets(0));
  const { role, endIndex } = readWordSpan(rest, 0);
  const isOtherCount = isBareCount(addition.amount);
  if (isOtherCount && !isCount) return [];
  const isSameProduct =
    rest.tokens[0]?.kind !== 'word' ||
    role === 'noteStart' ||
    (isOtherCount && endIndex === rest.tokens.length && (role === 'foodPart' || role === 'qualifier')) ||
    rest.lexicon.foods.sameFoodWords.has(rest.tokens[0].key);
  return isSameProduct ? [addition.amount] : [];
}

/** In "2 tbsp juice from 1 lime" the lime is what to buy. */
function resolveCountedFruit(ingredient: IngredientContent, language: Language): IngredientContent {
  const line = createTokenLine(ingredient.name, language);
  const index = findFruitIndex(line);
  return index > 0 && line.isNumber(index) ? parseIngredientLine(line.getText(index), language) : ingredient;
}

/** Returns the amount that a line has only in its text, unless `description` shows it: "stock, about 1 litre". */
function findTextAmount(ingredient: IngredientContent, description: string, language: Language): ShoppingAmount | null {
  const { line, amounts, getProduct } = readIngredientSpans(ingredient, language);
  const [amount, ...otherAmounts] = amounts.filter(({ role }) => role === 'main');
  if (amount === undefined || otherAmounts.length > 0) return null;
  const [span] = amount.spans;
  const isLabel = getProduct() === null || readWordSpan(createTokenLine(description, language), 0).role === 'noteStart';
  if (isLabel || description.includes(line.text.slice(span.start, span.end))) return null;
  return { quantity: span.quantityMax ?? span.quantity, unit: getUnitText(line, span) };
}

/** Takes a unit out of the name: "small pack basil", or "garlic cloves" in a row that was typed field by field. */
function resolveUnit(fields: IngredientContent, language: Language): IngredientContent {
  if (fields.unit !== null) return fields;
  const line = createTokenLine(fields.name, language);
  if (fields.quantity !== null) return { ...fields, ...splitTrailingUnit(line) };
  const text = line.getText(line.skip(line.skipBrackets(0), 'articles'));
  const pack = parseIngredientLine(`1 ${text}${formatNote(fields.note)}`, language);
  return findUnit(pack.unit, line.lexicon)?.kind === 'container' && findTextFood(pack.name, language) ? pack : fields;
}

function createRecipeEntry(fields: IngredientContent, language: Language, isSplit: boolean): ShoppingEntry {
  const ingredient = resolveUnit(fields, language);
  const { name: remainingName, amounts } = splitAmounts(moveSizeToUnit(ingredient), language);
  const noteAmounts = findNoteAmounts({ ...ingredient, name: remainingName }, language);
  const { name, remark } = describeProduct(ingredient, language);
  const textAmount = amounts[0]?.quantity === null ? findTextAmount(ingredient, `${name} ${remark}`, language) : null;
  const totals = sumAmounts([...(textAmount ? [textAmount] : amounts), ...noteAmounts]);
  // The noun of "1 large or 2 small onions" or "1 each red and green peppers" does not agree with the first count.
  const hasSecondCount = noteAmounts.length > 0 || (/ \d/.test(ingredient.name) && !/\d/.test(name));
  return {
    name: hasSecondCount || (isSplit && isBareCount(ingredient)) ? inflectName(name, totals[0], language) : name,
    remark,
    amounts: totals,
  };
}

/** Returns false for a line that only heads, joins or continues others: "Toppings", "or", "finely chopped", "to serve". */
function isPurchasable({ name, remark, amounts }: ShoppingEntry, language: Language): boolean {
  if (name === '') return false;
  const text = `${name} ${remark}`;
  if (amounts[0]?.quantity !== null || findTextFood(name, language) !== null) return true;
  return isHeading(createTokenLine(name, language)) ? remark !== '' : containsProduct(text);
}

/** Returns the entries for the milk of "1 egg, beaten with milk", unless `entry` shows it. Water is not bought. */
function listAddedEntries(product: IngredientContent, entry: ShoppingEntry, language: Language): ShoppingEntry[] {
  const text = findAddedIngredientText(product, language);
  if (`${entry.name} ${entry.remark}`.includes(text)) return [];
  return createRecipeEntries(parseIngredientLine(text, language), language).filter(({ name }) => {
    const match = findTextFood(name, language);
    return match !== null && match.food.aisle !== 'other' && match.food.aisle !== 'household';
  });
}

/** Returns an entry for each product of a recipe's line, without the words on its preparation and use. */
export function createRecipeEntries(ingredient: IngredientContent, language: Language): ShoppingEntry[] {
  return splitProducts(ingredient, language)
    .flatMap((product) => {
      const entry = createRecipeEntry(resolveCountedFruit(product, language), language, product !== ingredient);
      return [entry, ...listAddedEntries(product, entry, language)];
    })
    .filter((entry) => isPurchasable(entry, language));
}

/** Returns the entry for a line that is written for the list. Every word stays: "sliced ham" is what to buy. */
export function createTypedEntry(
  ingredient: IngredientContent,
  extraAmounts: readonly ShoppingAmount[],
): ShoppingEntry {
  const sizedIngredient = moveSizeToUnit(ingredient);
  const { name, amounts } = splitAmounts(sizedIngredient);
  const [brackets = '', bracketedText = ''] = LEADING_BRACKETS.exec(name) ?? [];
  const remarks = [bracketedText, removeOuterBrackets(sizedIngredient.note ?? '')].filter((text) => text !== '');
  const totals = sumAmounts([...amounts, ...extraAmounts]);
  return { name: name.slice(brackets.length), remark: remarks.join(', '), amounts: totals };
}
