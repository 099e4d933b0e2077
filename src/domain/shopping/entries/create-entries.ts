import compact from 'lodash/compact';
import takeWhile from 'lodash/takeWhile';

import { detectLanguage } from '@domain/languages/detect-locale';
import type { Language } from '@domain/languages/language';
import { isWeightOrVolume } from '@domain/measures/unit';
import { findAddedIngredientText } from '@domain/parsing/ingredient-line/added-ingredient';
import { addImpliedCount } from '@domain/parsing/ingredient-line/implied-count';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { findFruitIndex, findTextFood } from '@domain/parsing/ingredient-line/ingredient-food';
import { readIngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { isHeading } from '@domain/parsing/ingredient-line/split-note';
import { splitProducts } from '@domain/parsing/ingredient-line/split-products';
import { containsProduct } from '@domain/parsing/ingredient-line/text-queries';
import { splitTrailingUnit } from '@domain/parsing/ingredient-line/trailing-amount';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { findUnit } from '@domain/parsing/tokens/unit-text';

import { isBareCount, type ShoppingAmount, sumAmounts } from '../shopping-amount';
import type { ShoppingEntry } from '../shopping-item';
import { inflectName } from '../summarize-item';
import { describeProduct } from './describe-product';
import {
  convertSpan,
  findTextAmount,
  getMainAmount,
  getNameAfterTerm,
  listAddedAmounts,
  listSumTerms,
} from './entry-amounts';
import { removeOuterBrackets } from './extra-amounts';
import { findWeightRemark, moveSizeToUnit } from './pack-size';

const LEADING_BRACKETS = /^\(([^()]*)\) /;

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
  const spans = readIngredientSpans(ingredient, language);
  const sizedIngredient = moveSizeToUnit(ingredient, spans);
  const { name, remark } = describeProduct({ ...ingredient, note: sizedIngredient.note }, language);
  const textAmount = spans.hasQuantity ? null : findTextAmount(spans, `${name} ${remark}`);
  const additions = listAddedAmounts(spans, isBareCount(ingredient));
  const totals = sumAmounts([
    textAmount ?? getMainAmount(sizedIngredient),
    ...[...listSumTerms(ingredient, spans), ...additions].map((span) => convertSpan(spans.line, span)),
  ]);
  // The noun of "1 large or 2 small onions" or "1 each red and green peppers" does not agree with the first count.
  const hasSecondCount = additions.length > 0 || (/ \d/.test(ingredient.name) && !/\d/.test(name));
  const weightRemark = findWeightRemark(ingredient, spans, [totals[0]?.unit, name, remark].join(' '));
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
export function createTypedEntry(fields: IngredientContent, extraAmounts: readonly ShoppingAmount[]): ShoppingEntry {
  const language = detectLanguage([fields.unit, fields.name].join(' '));
  const ingredient = fields.unit ? addImpliedCount(fields, language) : fields;
  const spans = readIngredientSpans(ingredient, language);
  const sizedIngredient = moveSizeToUnit(ingredient, spans);
  const terms = takeWhile(listSumTerms(ingredient, spans), (term) => getNameAfterTerm(spans, term) !== '');
  const lastTerm = terms.at(-1);
  const name = lastTerm ? getNameAfterTerm(spans, lastTerm) : sizedIngredient.name;
  const [brackets = '', bracketedText = ''] = LEADING_BRACKETS.exec(name) ?? [];
  return {
    name: name.slice(brackets.length),
    remark: compact([bracketedText, removeOuterBrackets(sizedIngredient.note ?? '')]).join(', '),
    amounts: sumAmounts([
      getMainAmount(sizedIngredient),
      ...terms.map((term) => convertSpan(spans.line, term)),
      ...extraAmounts,
    ]),
  };
}
