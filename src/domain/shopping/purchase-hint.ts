import sumBy from 'lodash/sumBy';

import type { Product } from '@domain/foods/food';
import { getGramsPerMillilitre, getGramsPerUnit } from '@domain/foods/food-weights';
import { roundMeasure } from '@domain/measures/convert-measure';
import { getBaseAmount, type Measure } from '@domain/measures/measure';
import { UNITS } from '@domain/measures/unit';

import { type ShoppingAmount, splitUnit } from './shopping-amount';
import type { ShoppingEntry, ShoppingItem } from './shopping-item';
import { countWholePieces, inflectName, type ItemSummary, summarizeItem } from './summarize-item';
import { convertToMeasure, roundUpPieceCount, weighAmounts } from './weigh-amounts';

/** The units in which produce is sold, the preferred one first. */
const SALE_UNITS = ['head', 'piece', 'bunch'] as const;

/** The content of a row's second line. */
export type PurchaseHint =
  | { readonly kind: 'parts'; readonly parts: readonly ShoppingEntry[] }
  | { readonly kind: 'pieces'; readonly pieces: ShoppingEntry }
  | { readonly kind: 'head' | 'bulb' | 'bunch'; readonly count: number }
  | { readonly kind: 'total'; readonly total: Measure };

/** Counts produce that the recipes measure in a unit in which it is not sold, or in several units. */
function estimateProduceCount({ name, amounts, identity }: ItemSummary): PurchaseHint | null {
  const { product, aisle, language } = identity;
  const grams = weighAmounts(amounts, product);
  if (product === null || aisle !== 'produce' || grams === null) return null;
  const saleUnit = SALE_UNITS.find((unit) => getGramsPerUnit(product, unit) !== null);
  if (saleUnit === undefined) return null;

  const { key, knownUnit } = splitUnit(amounts[0]?.unit ?? null);
  const isSoldAsWritten = knownUnit?.kind === 'mass' || SALE_UNITS.some((unit) => unit === key);
  const exactCount = grams / (getGramsPerUnit(product, saleUnit) ?? grams);
  const count = roundUpPieceCount(exactCount);
  if (amounts.length === 1 && (isSoldAsWritten || count === 1)) return null;
  // Most languages have different words for a head of cloves and a head of lettuce.
  if (saleUnit === 'head' && getGramsPerUnit(product, 'clove') !== null) return { kind: 'bulb', count };
  if (saleUnit !== 'piece') return { kind: saleUnit, count };
  const amount = { quantity: count, unit: null };
  return { kind: 'pieces', pieces: { name: inflectName(name, amount, language), remark: '', amounts: [amount] } };
}

/** Returns the total of `amounts` as a weight, or as a volume for a liquid. */
function sumByWeight(amounts: readonly ShoppingAmount[], product: Product | null): Measure | null {
  const grams = weighAmounts(amounts, product);
  if (grams === null) return null;
  const density = product?.food.isLiquid ? getGramsPerMillilitre(product) : null;
  return { quantity: grams / (density ?? 1), quantityMax: null, unit: density === null ? UNITS.g : UNITS.ml };
}

function estimateTotal({ amounts, identity }: ItemSummary): PurchaseHint | null {
  const measures = amounts.flatMap((amount) => convertToMeasure(amount) ?? []);
  if (amounts.length < 2 || measures.length < amounts.length) return null;
  // Any jar holds a few spoonfuls.
  const system = measures.find(({ unit }) => unit.system !== null)?.unit.system;
  if (system === undefined) return null;

  const exactTotal = measures.every(({ unit }) => unit.kind === 'volume')
    ? { quantity: sumBy(measures, getBaseAmount), quantityMax: null, unit: UNITS.ml }
    : sumByWeight(amounts, identity.product);
  const total = exactTotal && roundMeasure(exactTotal, system === 'us' ? 'us' : 'metric');
  return total && { kind: 'total', total };
}

/** Returns what helps to buy `item` beyond its amounts, or null if nothing does. */
export function getPurchaseHint(item: ShoppingItem): PurchaseHint | null {
  const summary = summarizeItem(item);
  const { parts, includesParts, identity } = summary;
  if (includesParts) return { kind: 'parts', parts };
  const measuredSummary = { ...summary, amounts: summary.amounts.filter(({ quantity }) => quantity !== null) };
  if (measuredSummary.amounts.length === 0) return null;
  if (parts.length > 0) return { kind: 'pieces', pieces: countWholePieces(parts, identity) };
  return estimateProduceCount(measuredSummary) ?? estimateTotal(measuredSummary);
}
