import { UNITS } from '@domain/measures/unit';

import { CUP_VARIANTS, type CupVariant, type Food, type PieceUnit, type Product, type Qualifier } from './food';
import { getFood } from './food-catalogue';
import { getAisle } from './product';

/** Weight of a small or a large piece of produce, relative to a medium one. */
const SIZE_FACTORS: ReadonlyMap<string, number> = new Map([
  ['small', 0.7],
  ['large', 1.35],
]);

const CUTS: readonly string[] = ['mashed', 'grated', 'chopped', 'sliced'] satisfies CupVariant[];
/** Heavier pieces do not fill a cup unless they are cut. */
const MAX_UNCUT_PIECE_GRAMS = 30;

/** Drying changes a weight severalfold, so the figures of the fresh food do not apply. */
function isDehydrated({ food, state }: Product): boolean {
  return food.aisle === 'produce' ? state === 'dried' || state === 'ground' : food.isLiquid && state === 'ground';
}

/** Returns `food` if it has a cup weight, else its nearest general food in the same aisle that has one. */
function findWeighedKind(food: Food): Food {
  const parent = food.gramsPerCup === undefined ? getFood(food.parentFoodId ?? '') : null;
  return parent?.aisle === food.aisle ? findWeighedKind(parent) : food;
}

/** "1 cup rice, cooked" is measured raw, whereas "1 cup cabbage, shredded" cannot be measured before it is cut. */
function precedesMeasuring({ key, isTrailing }: Qualifier, { gramsPerUnit }: Food): boolean {
  return !isTrailing || key === 'packed' || (CUTS.includes(key) && (gramsPerUnit.piece ?? 0) > MAX_UNCUT_PIECE_GRAMS);
}

function getGramsPerCup(product: Product): number | undefined {
  const { food, state, qualifiers } = product;
  const { gramsPerCup, gramsPerCupByVariant } = findWeighedKind(food);
  const variants = { ...gramsPerCupByVariant, ...food.gramsPerCupByVariant };
  const keys = qualifiers
    .filter((qualifier) => precedesMeasuring(qualifier, food))
    .map(({ key }) => (key === 'minced' ? 'chopped' : key));
  const variant = CUP_VARIANTS.find(
    (candidate) => candidate in variants && (candidate === state || keys.includes(candidate)),
  );
  if (variant) return variants[variant];
  return isDehydrated(product) ? undefined : gramsPerCup;
}

/** Returns the density of the product as it is measured (packed, grated, cooked…), or null if it is unknown. */
export function getGramsPerMillilitre(product: Product): number | null {
  const gramsPerCup = getGramsPerCup(product);
  return gramsPerCup === undefined ? null : gramsPerCup / UNITS.cup.baseAmount;
}

/** Returns the weight of one `unit` of the product, such as a stick of butter, or null if it is unknown. */
export function getGramsPerUnit(product: Product, unit: PieceUnit): number | null {
  const grams = product.food.gramsPerUnit[unit];
  if (grams === undefined || isDehydrated(product)) return null;
  if (getAisle(product) !== 'produce') return grams;
  const size = product.qualifiers.find(({ key, isTrailing }) => !isTrailing && SIZE_FACTORS.has(key));
  return grams * (SIZE_FACTORS.get(size?.key ?? '') ?? 1);
}
