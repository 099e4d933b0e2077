export type Dimension = 'mass' | 'volume';

export interface Unit {
  /** The canonical singular spelling. Two spellings denote the same unit when their keys are equal. */
  readonly key: string;
  /** Null for a unit that counts pieces or containers. */
  readonly dimension: Dimension | null;
  /** Grams or millilitres in one unit; null when `dimension` is null. */
  readonly baseAmount: number | null;
  readonly spellings: readonly string[];
}

const UNITS: readonly Unit[] = [
  { key: 'g', dimension: 'mass', baseAmount: 1, spellings: ['g', 'gr', 'gram', 'grams'] },
  { key: 'kg', dimension: 'mass', baseAmount: 1000, spellings: ['kg', 'kilo', 'kilos', 'kilogram', 'kilograms'] },
  { key: 'oz', dimension: 'mass', baseAmount: 28.35, spellings: ['oz', 'ounce', 'ounces'] },
  { key: 'lb', dimension: 'mass', baseAmount: 453.6, spellings: ['lb', 'lbs', 'pound', 'pounds'] },
  { key: 'ml', dimension: 'volume', baseAmount: 1, spellings: ['ml', 'millilitre', 'millilitres'] },
  { key: 'l', dimension: 'volume', baseAmount: 1000, spellings: ['l', 'litre', 'litres', 'liter', 'liters'] },
  { key: 'tsp', dimension: 'volume', baseAmount: 5, spellings: ['tsp', 'teaspoon', 'teaspoons'] },
  { key: 'tbsp', dimension: 'volume', baseAmount: 15, spellings: ['tbsp', 'tablespoon', 'tablespoons'] },
  { key: 'cup', dimension: 'volume', baseAmount: 240, spellings: ['cup', 'cups'] },
  { key: 'can', dimension: null, baseAmount: null, spellings: ['can', 'cans'] },
];

const UNITS_BY_SPELLING = new Map(UNITS.flatMap((unit) => unit.spellings.map((spelling) => [spelling, unit])));

/** Returns the unit that `spelling` denotes, or null if it is not a known unit. */
export function findUnit(spelling: string): Unit | null {
  return UNITS_BY_SPELLING.get(spelling.trim().toLowerCase().replace(/\.$/, '')) ?? null;
}
