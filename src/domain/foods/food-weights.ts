import { UNITS } from '@domain/measures/unit';

import { CUP_VARIANTS, type CupVariant, CUT_QUALIFIER_KEYS, type Food, type PieceUnit, type Product } from './food';
import { getFood } from './food-catalogue';
import { getAisle } from './product';

/** Weight of a small or a large piece of produce, relative to a medium one. */
const SIZE_FACTORS = { small: 0.7, large: 1.35 };

type VariantWeights = Food['gramsPerCupByVariant'];

/** Grams per cup of produce whose row and general foods lack the variant. Model-labelled. */
const DEFAULT_PRODUCE_WEIGHTS = {
  vegetable: { mashed: 240, cooked: 160, tinned: 160 },
  fruit: { mashed: 240, cooked: 220, tinned: 230, dried: 140 },
  herb: { mashed: 240, dried: 40, ground: 90 },
} satisfies Record<string, VariantWeights>;

/** States that exclude each other. Only `Product.state` applies: "fresh or frozen spinach" is fresh. */
const EXCLUSIVE_STATES: readonly string[] = ['dried', 'frozen', 'tinned'] satisfies CupVariant[];

/** Heavier pieces do not fill a cup unless they are cut. */
const MAX_UNCUT_PIECE_GRAMS = 30;

/** Drying changes a weight severalfold, so the figures of the fresh food do not apply. */
function isDehydrated({ food, state }: Product): boolean {
  if (state === 'freezeDried') return true;
  return food.aisle === 'produce' ? state === 'dried' || state === 'ground' : food.isLiquid && state === 'ground';
}

/** Returns `food` and its general foods in the same aisle, the nearest first. */
function listWeightSources(food: Food): Food[] {
  const parent = getFood(food.parentFoodId ?? '');
  return parent?.aisle === food.aisle ? [food, ...listWeightSources(parent)] : [food];
}

function getDefaultWeights({ aisle, category, isLiquid }: Food): VariantWeights {
  if (aisle !== 'produce' || isLiquid) return {};
  return DEFAULT_PRODUCE_WEIGHTS[category === 'fruit' || category === 'herb' ? category : 'vegetable'];
}

/** Returns the cup weight of each variant of `food`, from the nearest source that has it. */
function getVariantWeights(food: Food): VariantWeights {
  return listWeightSources(food).reduceRight(
    (weights, source) => ({ ...weights, ...source.gramsPerCupByVariant }),
    getDefaultWeights(food),
  );
}

/**
 * Returns whether the qualifier `key` describes `food` as it is measured although it follows the name. "1 cup rice,
 * cooked" is measured raw, whereas "1 cup onion, sliced" and "1 tbsp parsley, chopped" do not fit until they are cut.
 */
function precedesMeasuring(key: string, { food, measureKind }: Product): boolean {
  if (!CUT_QUALIFIER_KEYS.includes(key)) return key === 'packed' || key === 'grated';
  return (
    measureKind === 'spoon' || measureKind === 'teaspoon' || (food.gramsPerUnit.piece ?? 0) > MAX_UNCUT_PIECE_GRAMS
  );
}

/** Returns the state and the qualifier keys that hold for `product` when it is measured. */
function listMeasuredKeys(product: Product): string[] {
  const keys = product.qualifiers
    .filter(
      ({ key, isTrailing }) => !EXCLUSIVE_STATES.includes(key) && (!isTrailing || precedesMeasuring(key, product)),
    )
    .map(({ key }) => (key === 'minced' ? 'chopped' : key));
  return product.state === null ? keys : [product.state, ...keys];
}

function getGramsPerCup(product: Product): number | undefined {
  const weights = getVariantWeights(product.food);
  const keys: (string | null)[] = isDehydrated(product) ? [product.state] : listMeasuredKeys(product);
  const variant = CUP_VARIANTS.find((candidate) => candidate in weights && keys.includes(candidate));
  if (variant || isDehydrated(product)) return variant && weights[variant];
  return listWeightSources(product.food).find(({ gramsPerCup }) => gramsPerCup !== undefined)?.gramsPerCup;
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
  const size = listMeasuredKeys(product).find((key) => key === 'small' || key === 'large');
  return size ? grams * SIZE_FACTORS[size] : grams;
}
