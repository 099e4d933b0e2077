import once from 'lodash/once';

import type { FoodMatch, Product } from '@domain/foods/food';
import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import { isValidQuantity } from '@domain/measures/measure';
import { isWeightOrVolume } from '@domain/measures/unit';
import { tokenize } from '@domain/text/tokenize';

import { type AmountRole, getAmountRole } from './amount-role';
import { formatNote } from './format-ingredient';
import type { IngredientContent } from './ingredient';
import { findIngredientFood } from './ingredient-food';
import type { JoinedFields } from './joined-fields';
import { findClause } from './line-clauses';
import { getRoleByPieceWeight } from './piece-weight';
import { isProductWord, listWordSpans, type WordSpan } from './word-spans';
import { type AmountGroup, findAmountGroups, skipApproximationBackward } from '../tokens/find-amounts';
import { type AmountSpan, readAmount } from '../tokens/read-amount';
import { readUnit } from '../tokens/read-unit';
import { createTokenLine, type TokenLine } from '../tokens/token-line';
import { findUnit } from '../tokens/unit-text';

/** One amount of an ingredient, in each of the units that the line gives for it. */
export interface IngredientAmount {
  readonly role: AmountRole;
  readonly spans: readonly [AmountSpan, ...AmountSpan[]];
  /** Returns what the amount measures, if the catalogue has it. The lookup is deferred: only a conversion needs it. */
  readonly getProduct: () => Product | null;
}

/** Its `line` holds the quantity if that has a known unit, the unit, the name and the note. */
export interface IngredientSpans extends JoinedFields {
  /** The offsets of the name in `line.text`. */
  readonly nameStart: number;
  readonly nameEnd: number;
  /** True for "100 g pasta per person" and "3 parts oil", which hold for any number of servings. */
  readonly isRate: boolean;
  /** In text order. A main count without a unit is not among them. */
  readonly amounts: readonly IngredientAmount[];
}

/** Eight decimals cannot be taken for a group of thousands, or join a fraction that starts the name. */
function formatExactAmount({ quantity, quantityMax, unit }: IngredientContent): string {
  if (quantity === null || !isValidQuantity(quantity) || (quantityMax ?? Infinity) <= quantity) return '';
  return `${quantity.toFixed(8)}${quantityMax === null ? '' : `-${quantityMax.toFixed(8)}`} ${unit} `;
}

/** Returns the words that say what `group` measures. They end at "for", "in total", "at a time" and the like. */
function sliceSubject(line: TokenLine, group: AmountGroup): TokenLine {
  const clause = line.slice(group.endIndex, findClause(line, group).endIndex);
  const endsSubject = ({ role, startIndex }: WordSpan): boolean =>
    role === 'noteStart' || clause.hasAt(startIndex, '.', 'totals', 'sizeSuffixes');
  return clause.slice(0, listWordSpans(clause).find(endsSubject)?.startIndex);
}

/**
 * An amount in a note measures the food that it names: "or ⅓ cup oil". Without one it measures `mainProduct`, unless it
 * has a noun that the catalogue lacks, or is what the food goes into: "1 cup of the liquid", "soaked in 3 cups".
 */
function findMeasuredProduct(fields: JoinedFields, group: AmountGroup, mainProduct: FoodMatch | null): Product | null {
  const { line, nameIndex, hasQuantity } = fields;
  if (group.startIndex <= nameIndex + 1) return mainProduct;
  const subject = sliceSubject(line, group);
  const namedProduct = subject.findFood();
  if (namedProduct !== null || mainProduct === null || !hasQuantity) return namedProduct ?? mainProduct;

  const words = listWordSpans(subject);
  const isMedium = line.hasBefore(skipApproximationBackward(line, group.startIndex), 'additionLinks');
  const isPrepared = words.at(-1)?.role === 'preparation';
  if (isMedium || (words.some(isProductWord) && !isPrepared)) return null;
  // "(3 cups cooked)" is the same food in another state.
  return isPrepared
    ? subject.withTokens([...subject.tokens, ...tokenize(mainProduct.name.singular)]).findFood()
    : mainProduct;
}

/** A later amount or clause may have a rate of its own: "400 g pasta (100 g per person)". */
function isRate({ line, nameIndex, mainUnit }: JoinedFields): boolean {
  if (line.hasAt(0, 'ratioWords') && !line.isJoiningHyphen(1)) return true;
  let index = line.skipBrackets(nameIndex);
  while ((line.isWord(index) || line.isJoiningHyphen(index)) && !line.hasAt(index, 'distributiveWords')) index++;
  const wordIndex = line.skip(index, ',(');
  if (!line.hasAt(wordIndex, 'distributiveWords')) return false;
  if (line.hasAt(wordIndex + 1, 'servingNouns')) return true;
  // After a count or a comma, an amount is the size of each: "4 Schnitzel je 150 g", "1 kg steaks, each 250 g".
  if (wordIndex > index) return false;
  const base = readUnit(line, index + 1) ?? (isWeightOrVolume(mainUnit) ? readAmount(line, index + 1) : null);
  return isWeightOrVolume(base?.unit);
}

/** Returns whether an amount with `role` grows with the recipe. */
export function isScalable(role: AmountRole): boolean {
  return role !== 'size' && role !== 'fixed' && role !== 'unknown';
}

/** Returns whether `amount` gives `total` in another unit, as in "1 cup flour (120 g)". */
function isRestatement(line: TokenLine, amount: IngredientAmount, total: IngredientAmount): boolean {
  // No food stands between the amounts of "1 cup or 240 ml milk".
  const previousEndIndex = total.spans.at(-1)?.endIndex ?? 0;
  const wordIndex = line.isSymbol(previousEndIndex) ? previousEndIndex + 1 : previousEndIndex;
  const isAdjacent = amount.spans[0].startIndex <= wordIndex + 1;
  return (
    (amount.role === 'equivalent' || amount.role === 'main' || (amount.role === 'alternative' && isAdjacent)) &&
    amount.spans.every(({ unit }) => unit !== null && total.spans.every((span) => span.unit !== unit)) &&
    (total.role !== 'main' || isAdjacent || [undefined, total.getProduct()?.food].includes(amount.getProduct()?.food))
  );
}

/**
 * Reads the amounts of a stored `ingredient` and gives each a role. The fields are read as one line, because a sum, a
 * range or an equivalent of the main amount continues in the name: "+ 2 tbsp flour", "(7oz) sugar".
 */
export function readIngredientSpans(ingredient: IngredientContent, language: Language): IngredientSpans {
  const mainUnit = findUnit(ingredient.unit, getLexicon(language));
  const amountText = mainUnit === null ? '' : formatExactAmount(ingredient);
  const line = createTokenLine(amountText + ingredient.name + formatNote(ingredient.note), language);
  const nameStart = amountText.length;
  const nameIndex = line.tokens.findIndex(({ start }) => start >= nameStart);
  const getProduct = once(() => findIngredientFood(ingredient, language));
  const fields = { line, nameIndex, hasQuantity: ingredient.quantity !== null, mainUnit, getProduct };

  const bareCount = ingredient.unit === null ? (ingredient.quantity ?? 0) : 0;
  const main = amountText === '' ? null : readAmount(line, 0);
  const amounts: IngredientAmount[] = main === null ? [] : [{ role: 'main', spans: [main], getProduct }];
  let lastTotalIndex = amounts.length - 1;
  for (const group of findAmountGroups(line, main?.endIndex)) {
    const role = getRoleByPieceWeight(fields, group, bareCount) ?? getAmountRole(fields, group);
    const getOwnProduct = once(() => findMeasuredProduct(fields, group, getProduct()));
    const amount = { role, spans: group.amounts, getProduct: getOwnProduct };
    const total = amounts[lastTotalIndex];
    if (total !== undefined && isRestatement(line, amount, total)) {
      amounts[lastTotalIndex] = { ...total, spans: [...total.spans, ...amount.spans] };
    } else {
      if (isScalable(role)) lastTotalIndex = amounts.length;
      amounts.push(amount);
    }
  }
  return {
    ...fields,
    nameStart,
    nameEnd: nameStart + ingredient.name.length,
    isRate: isRate(fields),
    amounts,
    getProduct,
  };
}
