import compact from 'lodash/compact';

import { detectLanguage } from '@domain/languages/detect-locale';
import type { Language } from '@domain/languages/language';
import { isWeightOrVolume } from '@domain/measures/unit';
import { findAddedIngredientText } from '@domain/parsing/ingredient-line/added-ingredient';
import { joinNameAndNote } from '@domain/parsing/ingredient-line/format-ingredient';
import { addImpliedCount } from '@domain/parsing/ingredient-line/implied-count';
import {
  type AmountMarks,
  createUnparsedIngredient,
  type IngredientContent,
} from '@domain/parsing/ingredient-line/ingredient';
import { findFruitIndex, findTextFood } from '@domain/parsing/ingredient-line/ingredient-food';
import { readIngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { isHeading } from '@domain/parsing/ingredient-line/split-note';
import { splitProducts } from '@domain/parsing/ingredient-line/split-products';
import { containsProduct } from '@domain/parsing/ingredient-line/text-queries';
import { splitTrailingUnit } from '@domain/parsing/ingredient-line/trailing-amount';
import { readWordSpan } from '@domain/parsing/ingredient-line/word-spans';
import { type AmountSpan, getUnitText, hasUnit, readSimpleAmount } from '@domain/parsing/tokens/read-amount';
import { createTokenLine, type TokenLine } from '@domain/parsing/tokens/token-line';
import { findUnit } from '@domain/parsing/tokens/unit-text';

import { isBareCount, type ShoppingAmount, sumAmounts, UNSPECIFIED_AMOUNT } from '../shopping-amount';
import type { ShoppingEntry } from '../shopping-item';
import { SHOPPING_LIMITS } from '../shopping-limits';
import { inflectName } from '../summarize-item';
import { describeProduct } from './describe-product';
import { removeOuterBrackets } from './extra-amounts';
import { findWeightRemark, moveSizeToUnit } from './pack-size';

const LEADING_BRACKETS = /^\(([^()]*)\) /;

/** A range counts as its upper end. */
function getMainAmount({
  quantity,
  quantityMax,
  unit,
  isApproximate,
}: IngredientContent & AmountMarks): ShoppingAmount {
  if (quantity === null) return UNSPECIFIED_AMOUNT;
  const upperQuantity = Math.max(quantityMax ?? quantity, SHOPPING_LIMITS.quantity.min);
  return { quantity: upperQuantity, unit, ...(isApproximate && { isApproximate }) };
}

function convertSpan(line: TokenLine, span: AmountSpan): ShoppingAmount {
  return { quantity: span.quantityMax ?? span.quantity, unit: getUnitText(line, span) };
}

/** Returns each term of "1 cup plus 1 tbsp milk" or "1 lb 2 oz flour", and the name without them. */
function splitAmounts(ingredient: IngredientContent, language: Language): Pick<ShoppingEntry, 'name' | 'amounts'> {
  const whole = { name: ingredient.name, amounts: [getMainAmount(ingredient)] };
  if (ingredient.unit === null) return whole;
  const line = createTokenLine(ingredient.name, language);
  const term = readSimpleAmount(line, line.skip(0, 'sumLinks'));
  if (!hasUnit(term) || term.notation !== 'digits') return whole;

  const isSum = term.startIndex > 0 || readIngredientSpans(ingredient, language).amounts[0]?.spans[0].terms;
  const restIndex = line.skip(term.endIndex, ',');
  const product = line.getText(line.skip(restIndex, 'partitives'));
  if (!isSum || product === '' || line.isAttached(restIndex)) return whole;
  const { name, amounts } = splitAmounts(
    { ...createUnparsedIngredient(product), ...convertSpan(line, term) },
    language,
  );
  return { name, amounts: [...whole.amounts, ...amounts] };
}

/** Returns the amount of "plus 20 g for the tin" or "plus 2 whites", and nothing for "plus 2 tbsp of their juice". */
function findNoteAmounts(ingredient: IngredientContent, language: Language): ShoppingAmount[] {
  const line = joinNameAndNote(ingredient, language);
  const wordIndex = line.indexOf('additionWords');
  const addition = readSimpleAmount(line, line.skip(wordIndex, 'additionWords'));
  if (addition?.notation !== 'digits' || (addition.unit === null && !isBareCount(ingredient))) return [];
  // In "50 ml (3 tbsp + 1 tsp)" and "9 tbsp (1 stick plus 1 tbsp)" the sum restates the amount.
  if (line.scanSpans(readSimpleAmount).some(({ unit, endIndex }) => unit && endIndex === wordIndex)) return [];
  const { role, startIndex, endIndex } = readWordSpan(line, line.skipBrackets(addition.endIndex));
  const isSameProduct =
    !line.isWord(startIndex) ||
    role === 'noteStart' ||
    (addition.unit === null && endIndex === line.length && (role === 'foodPart' || role === 'qualifier')) ||
    line.hasAt(startIndex, 'sameFoodWords');
  return isSameProduct ? [convertSpan(line, addition)] : [];
}

/** Returns the amount that a line has only in its text, unless `description` shows it: "stock, about 1 litre". */
function findTextAmount(ingredient: IngredientContent, description: string, language: Language): ShoppingAmount | null {
  const { line, amounts, getProduct } = readIngredientSpans(ingredient, language);
  const [amount, ...otherAmounts] = amounts.filter(({ role }) => role === 'main');
  if (amount === undefined || otherAmounts.length > 0) return null;
  const [span] = amount.spans;
  const isLabel = getProduct() === null || readWordSpan(createTokenLine(description, language), 0).role === 'noteStart';
  return isLabel || description.includes(line.text.slice(span.start, span.end)) ? null : convertSpan(line, span);
}

/** Takes the amount to buy out of the name: "2 tbsp juice from 1 lime", "1 cup or 2 onions", "small pack basil". */
function resolveAmount(fields: IngredientContent, language: Language): IngredientContent {
  const line = createTokenLine(fields.name, language);
  const fruitIndex = findFruitIndex(line);
  if (fruitIndex > 0 && line.isNumber(fruitIndex)) return parseIngredientLine(line.getText(fruitIndex), language);
  const isRestated = line.hasAt(0, 'alternativeWords') && line.isNumber(1) && findUnit(fields.unit)?.kind === 'volume';
  const count = isRestated ? parseIngredientLine(line.getText(1), language) : null;
  if (count?.quantity && !isWeightOrVolume(findUnit(count.unit))) return { ...count, note: count.note ?? fields.note };
  // A name from the editor may still hold its unit: "garlic cloves".
  return isBareCount(fields) ? { ...fields, ...splitTrailingUnit(line) } : addImpliedCount(fields, language);
}

function createRecipeEntry(fields: IngredientContent, language: Language, isSplit: boolean): ShoppingEntry {
  const ingredient = resolveAmount(fields, language);
  const sizedIngredient = moveSizeToUnit(ingredient, language);
  const { name: remainingName, amounts } = splitAmounts(sizedIngredient, language);
  const noteAmounts = findNoteAmounts({ ...ingredient, name: remainingName }, language);
  const { name, remark } = describeProduct({ ...ingredient, note: sizedIngredient.note }, language);
  const textAmount = amounts[0]?.quantity === null ? findTextAmount(ingredient, `${name} ${remark}`, language) : null;
  const totals = sumAmounts([...(textAmount ? [textAmount] : amounts), ...noteAmounts]);
  // The noun of "1 large or 2 small onions" or "1 each red and green peppers" does not agree with the first count.
  const hasSecondCount = noteAmounts.length > 0 || (/ \d/.test(ingredient.name) && !/\d/.test(name));
  const weightRemark = findWeightRemark(ingredient, [totals[0]?.unit, name, remark].join(' '), language);
  return {
    name: hasSecondCount || (isSplit && isBareCount(ingredient)) ? inflectName(name, totals[0], language) : name,
    remark: compact([weightRemark, remark]).join(', '),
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
      const entry = createRecipeEntry(product, language, product !== ingredient);
      return [entry, ...listAddedEntries(product, entry, language)];
    })
    .filter((entry) => isPurchasable(entry, language));
}

/** Returns the entry for a line that is written for the list. Every word stays: "sliced ham" is what to buy. */
export function createTypedEntry(
  ingredient: IngredientContent,
  extraAmounts: readonly ShoppingAmount[],
): ShoppingEntry {
  const language = detectLanguage([ingredient.unit, ingredient.name].join(' '));
  const sizedIngredient = moveSizeToUnit(
    ingredient.unit ? addImpliedCount(ingredient, language) : ingredient,
    language,
  );
  const { name, amounts } = splitAmounts(sizedIngredient, language);
  const [brackets = '', bracketedText = ''] = LEADING_BRACKETS.exec(name) ?? [];
  const remarks = [bracketedText, removeOuterBrackets(sizedIngredient.note ?? '')].filter((text) => text !== '');
  const totals = sumAmounts([...amounts, ...extraAmounts]);
  return { name: name.slice(brackets.length), remark: remarks.join(', '), amounts: totals };
}
