import { UNITS } from '@domain/measures/unit';

import { CUP_VARIANTS, type Food, type PieceUnit, type Product } from './food';
import { getFood } from './food-catalogue';
import { getAisle } from './product';

/** Weight of a small or a large piece of produce, relative to a medium one. */
const SIZE_FACTORS = { small: 0.7, large: 1.35 };
/** Content of a measure, relative to a level one. Model-labelled. */
const CUP_FILL_FACTORS = { heaped: 1.17, rounded: 1.1, scant: 0.9 };
const SPOON_FILL_FACTORS = { heaped: 1.45, rounded: 1.25, scant: 0.85 };

/** Grams per cup of produce whose row and general foods lack the variant. Model-labelled. */
const DEFAULT_PRODUCE_WEIGHTS = {
  vegetable: { mashed: 240, cooked: 160, tinned: 160 },
  fruit: { mashed: 240, crushed: 235, cooked: 220, tinned: 210, dried: 140, freezeDried: 30 },
  herb: { mashed: 240, flaked: 28, dried: 40, ground: 90 },
};
/** The liquid, batter or filling that is made from any food is mostly water. */
const DEFAULT_WEIGHTS = { fluid: 245 };

/** The variant that applies to a form for which a food has no figure. */
const SIMILAR_VARIANTS = new Map(
  Object.entries({ minced: 'chopped', crushed: 'chopped', ground: 'crushed', pickled: 'tinned', roasted: 'cooked' }),
);

/** Forms that describe the measure wherever they stand: "1 cup brown sugar, packed". */
const MEASURE_FORMS = ['packed', ...Object.keys(CUP_FILL_FACTORS)];
const CUT_FORMS = ['chopped', 'minced', 'sliced', 'grated', 'crushed', 'mashed', 'fine', 'coarse'];
/** States that exclude each other. Only `Product.state` applies: "fresh or frozen spinach" is fresh. */
const EXCLUSIVE_STATES = ['fresh', 'dried', 'frozen', 'tinned'];

/** Heavier pieces do not fill a cup unless they are cut. */
const MAX_UNCUT_PIECE_GRAMS = 30;
/** An uncountable food up to this weight is leaves or flakes. A heavier one that can be cut is a block. */
const MAX_LOOSE_CUP_GRAMS = 60;

/** Drying changes a weight severalfold, so the figures of the fresh food do not apply. */
function isDehydrated({ food, state }: Product): boolean {
  if (state === 'freezeDried') return true;
  return food.aisle === 'produce' ? state === 'dried' || state === 'ground' : food.isLiquid && state === 'ground';
}

function isSpooned({ measureKind }: Product): boolean {
  return measureKind === 'spoon' || measureKind === 'teaspoon';
}

/** Returns the cup weights of `food`. Each is from its row, else from its nearest general food in the same aisle. */
function getCupWeights(food: Food): Food['gramsPerCup'] {
  const { aisle, category, isLiquid, parentFoodId = '', gramsPerCup } = food;
  const parent = getFood(parentFoodId);
  const group = category === 'fruit' || category === 'herb' ? category : 'vegetable';
  const defaults = aisle === 'produce' && !isLiquid ? DEFAULT_PRODUCE_WEIGHTS[group] : {};
  return { ...DEFAULT_WEIGHTS, ...(parent?.aisle === aisle ? getCupWeights(parent) : defaults), ...gramsPerCup };
}

/**
 * Returns whether a cut after the name precedes the measuring. It does in "1 cup onion, sliced", "1 tbsp dill, chopped"
 * and "1 bunch dill, chopped (1 cup)". "1 cup almonds, sliced" and "1 cup diced mango, puréed" fill the cup as they are.
 */
function isCutBeforeMeasuring({ food, qualifiers, measureKind }: Product): boolean {
  if (qualifiers.some(({ form, isTrailing }) => !isTrailing && CUT_FORMS.includes(form))) return false;
  if (measureKind !== undefined) return true;
  if (food.isCountable) return (food.gramsPerUnit.piece ?? 0) > MAX_UNCUT_PIECE_GRAMS;
  return (getCupWeights(food).cup ?? 0) > MAX_LOOSE_CUP_GRAMS;
}

/** Returns the state and the forms that hold for `product` when it is measured: "1 cup rice, cooked" is measured raw. */
function listMeasuredForms(product: Product): string[] {
  const trailingForms = isCutBeforeMeasuring(product) ? [...MEASURE_FORMS, ...CUT_FORMS] : MEASURE_FORMS;
  return product.qualifiers
    .filter(({ key, form, isTrailing }) =>
      isTrailing ? trailingForms.includes(form) : !EXCLUSIVE_STATES.includes(key),
    )
    .map(({ form }) => form)
    .concat(product.state ?? [], isSpooned(product) ? 'spoon' : [])
    .flatMap((form) => [form, SIMILAR_VARIANTS.get(form) ?? form]);
}

/** Returns the first of `factors` whose key is a measured form of `product`, or 1. */
function findFactor(factors: Record<string, number>, product: Product): number {
  const forms = listMeasuredForms(product);
  return Object.entries(factors).find(([form]) => forms.includes(form))?.[1] ?? 1;
}

/** Returns the content of a heaped, rounded or scant measure of `product`, relative to a level one. */
export function getFillFactor(product: Product): number {
  return findFactor(isSpooned(product) ? SPOON_FILL_FACTORS : CUP_FILL_FACTORS, product);
}

/** Returns the density of the product as it is measured (packed, grated, cooked…), or null if it is unknown. */
export function getGramsPerMillilitre(product: Product): number | null {
  const weights = getCupWeights(product.exampleFood ?? product.food);
  const forms: (string | null)[] = isDehydrated(product) ? [product.state] : [...listMeasuredForms(product), 'cup'];
  const variant = CUP_VARIANTS.find((candidate) => candidate in weights && forms.includes(candidate));
  const grams = variant && weights[variant];
  return grams === undefined ? null : grams / UNITS.cup.baseAmount;
}

/** Returns the weight of one `unit` of the product, such as a stick of butter, or null if it is unknown. */
export function getGramsPerUnit(product: Product, unit: PieceUnit): number | null {
  const grams = product.food.gramsPerUnit[unit];
  if (grams === undefined || isDehydrated(product)) return null;
  return getAisle(product) === 'produce' ? grams * findFactor(SIZE_FACTORS, product) : grams;
}
