import type { QualifierKey } from '@domain/languages/word-types/food-words';

import type { Aisle, Product } from './food';

const FRESH_AISLES: readonly Aisle[] = ['produce', 'bakery', 'meat', 'fish', 'dairy'];

/** Aisles whose foods move to `tins` when tinned. A can of beer or a jar of mustard stays in its own. */
const TINNABLE_AISLES: readonly Aisle[] = ['produce', 'meat', 'fish', 'frozen', 'grains'];

export const SIZES: readonly QualifierKey[] = ['small', 'medium', 'large'];

/** Qualifiers that hold for a product of the aisle unless it says otherwise. */
const IMPLIED_QUALIFIERS: Readonly<Partial<Record<Aisle, readonly QualifierKey[]>>> = {
  produce: ['fresh', 'ripe', 'raw', 'whole', ...SIZES],
  fish: ['fresh', 'raw'],
  frozen: ['frozen'],
  tins: ['cooked'],
  grains: ['dried', 'raw'],
  spices: ['fresh', 'dried'],
};

/** Returns the aisle of the food in its state: frozen spinach, tinned tomatoes and dried thyme are not produce. */
export function getAisle({ food, state }: Pick<Product, 'food' | 'state'>): Aisle {
  const { aisle, category } = food;
  switch (state) {
    case 'frozen':
      return aisle === 'dairy' ? aisle : 'frozen';
    case 'tinned':
    case 'pickled':
      return TINNABLE_AISLES.includes(aisle) ? 'tins' : aisle;
    case 'dried':
    case 'freezeDried':
      if (aisle !== 'produce' && aisle !== 'fish') return aisle;
      if (category === 'herb') return 'spices';
      return category === 'fruit' ? 'snacks' : 'grains';
    case 'ground':
      return aisle === 'produce' ? 'spices' : aisle;
    case 'fresh':
      return category === 'herb' || category === 'fruit' || category === 'vegetable' ? 'produce' : aisle;
    case null:
      return aisle;
  }
}

/** Returns whether the product spoils within days. */
export function isPerishable(product: Pick<Product, 'food' | 'state'>): boolean {
  return !product.food.isLongLife && FRESH_AISLES.includes(getAisle(product));
}

function listImpliedQualifiers(product: Product): QualifierKey[] {
  const { aisle, category, isCountable } = product.food;
  const impliedKeys: QualifierKey[] = ['packed', 'sifted', ...(IMPLIED_QUALIFIERS[getAisle(product)] ?? [])];
  if (aisle === 'spices') impliedKeys.push(category === 'seed' || isCountable ? 'whole' : 'ground');
  if (aisle === 'spices' && isCountable) impliedKeys.push(...SIZES);
  if (!TINNABLE_AISLES.includes(aisle)) impliedKeys.push('tinned');
  if (category === 'herb') impliedKeys.push('leaf');
  if (category === 'egg') impliedKeys.push('fresh', 'raw', 'whole', ...SIZES);
  // "Whole coriander" is the seed, whereas a whole clove of garlic is just garlic.
  const mayBeSeed = category === 'herb' && product.food.gramsPerUnit.piece === undefined;
  return mayBeSeed ? impliedKeys.filter((key) => key !== 'whole') : impliedKeys;
}

/**
 * Returns a key that is equal for two products only if their food, state and qualifiers are, in any order. The caller
 * first removes the qualifiers that are preparation. Without distinguishing qualifiers, the key is the food's id.
 */
export function getProductKey(product: Product): string {
  const keys = new Set(product.qualifiers.map(({ key }) => key));
  if (product.state) keys.add(product.state);
  if (product.state === 'ground') keys.delete('minced');
  for (const key of listImpliedQualifiers(product)) keys.delete(key);
  // The aisle `spices` implies "dried", yet dried thyme differs from the thyme of the catalogue.
  if (product.state && getAisle(product) !== product.food.aisle) keys.add(product.state);
  const { id, impliedQualifierKeys } = product.food;
  // Beside another qualifier, an implied one counts: "black and white sesame seeds" are not the black ones.
  return [...keys].every((key) => impliedQualifierKeys?.includes(key)) ? id : [id, ...[...keys].sort()].join(' ');
}
