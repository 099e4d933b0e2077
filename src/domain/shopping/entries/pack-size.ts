import takeWhile from 'lodash/takeWhile';

import { getBaseAmount, scaleRange } from '@domain/measures/measure';
import { isCountUnit, isWeightOrVolume } from '@domain/measures/unit';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { IngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';
import { skipMeasures } from '@domain/parsing/ingredient-line/sizes';
import { getUnitText, hasUnit, type MeasureSpan } from '@domain/parsing/tokens/read-amount';
import type { TokenLine } from '@domain/parsing/tokens/token-line';
import { formatWrittenAmount } from '@domain/parsing/tokens/unit-text';

import { createSizedUnit, splitUnit } from '../shopping-amount';
import { SHOPPING_LIMITS } from '../shopping-limits';

/** A piece of meat or fish from this weight on is bought by its weight, and a lighter one by the count. */
const MIN_WEIGHED_PIECE_GRAMS = 400;

/**
 * Moves the size of one pack or piece into the unit, because it decides what to buy and which amounts can be summed.
 * It starts the name of a bare count ("x 150 g steaks"), and otherwise the note ("(400 g), drained").
 */
export function moveSizeToUnit(
  ingredient: IngredientContent,
  { line, amounts, nameEnd }: IngredientSpans,
): IngredientContent {
  if (ingredient.quantity === null || !isCountUnit(splitUnit(ingredient.unit).knownUnit)) return ingredient;
  const field = ingredient.unit === null ? 'name' : 'note';
  const fieldIndex = field === 'name' ? 0 : line.tokens.findIndex(({ start }) => start >= nameEnd);
  const startIndex = line.skip(line.skipMultiplicationSign(line.skip(fieldIndex, ',')), '(');
  const size = amounts.find(({ role, spans }) => role === 'size' && spans[0].startIndex === startIndex);
  if (!isWeightOrVolume(size?.spans[0].unit)) return ingredient;

  const endIndex = skipMeasures(line, startIndex);
  const closeIndex = line.getKey(endIndex) === line.lexicon.words.remarks.each ? endIndex + 1 : endIndex;
  if (endIndex === startIndex || line.hasBefore(startIndex, '(') !== line.hasAt(closeIndex, ')')) return ingredient;
  // In "2 tbsp liquid reserved" the amount belongs to the words after it.
  if (field === 'note' && line.isWord(closeIndex)) return ingredient;

  const unit = createSizedUnit(line.getText(startIndex, endIndex).replace(/[;:] ?/g, '/'), ingredient.unit);
  const restStart = line.tokens[line.skip(closeIndex, ')', ',')]?.start ?? line.text.length;
  const sizedIngredient = {
    ...ingredient,
    unit,
    [field]: line.text.slice(restStart, field === 'name' ? nameEnd : undefined),
  };
  return sizedIngredient.name === '' || unit.length > SHOPPING_LIMITS.unitLength ? ingredient : sizedIngredient;
}

/** Returns false for a kitchen measure, and for that of something else: "2 cups", "240 g drained", "or 4 5-oz portions". */
function isSaleMeasure(line: TokenLine, { unit, startIndex, endIndex }: MeasureSpan): boolean {
  if (!isWeightOrVolume(unit) || unit.system === null || unit.key === 'cup' || line.isNumber(startIndex - 1))
    return false;
  return !line.isWord(endIndex) || line.hasAt(endIndex, 'sizeSuffixes', 'totals');
}

/**
 * Returns the weight by which counted packs or pieces are chosen, unless `shownText` has it: "6 oz each" for "4 salmon
 * fillets, about 6 oz each", and "2 kg" for "1 leg of lamb (2 kg)". Loose produce and eggs are only counted.
 */
export function findWeightRemark(
  ingredient: IngredientContent,
  spans: IngredientSpans,
  shownText: string,
): string | null {
  const { knownUnit } = splitUnit(ingredient.unit);
  if (ingredient.quantity === null || !isCountUnit(knownUnit)) return null;
  const { line, amounts, getProduct } = spans;
  const weight = takeWhile(amounts, ({ role }) => role !== 'alternative' && role !== 'addition')
    .flatMap(({ role, spans }) => spans.filter(hasUnit).map((span) => ({ ...span, isSize: role === 'size' })))
    .find((span) => isSaleMeasure(line, span));
  if (weight === undefined) return null;
  const text = line.getText(weight.startIndex, weight.endIndex);
  if (shownText.includes(text)) return null;

  const { aisle, category } = getProduct()?.food ?? {};
  const isHeavy = getBaseAmount(weight) / ingredient.quantity >= MIN_WEIGHED_PIECE_GRAMS;
  const isChosenByWeight = weight.isSize
    ? aisle !== 'produce' && category !== 'egg'
    : isHeavy && (aisle === 'meat' || aisle === 'fish');
  if (!isChosenByWeight && knownUnit?.kind !== 'container') return null;
  if (ingredient.quantity <= 1) return text;
  // A total would be wrong once another line joins the row.
  const pieceWeight = { ...scaleRange(weight, 1 / ingredient.quantity), unit: getUnitText(line, weight) };
  return `${weight.isSize ? text : formatWrittenAmount(pieceWeight)} ${line.lexicon.words.remarks.each}`;
}
