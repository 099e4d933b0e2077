import type { Aisle } from '../food';

/**
 * The content of `assets/foods/<aisle>.json`. A row is one line:
 *
 *     [id, properties, English, German, French, Spanish, Italian, Dutch]
 *
 * Names are comma-separated synonyms in the singular, the most usual first.
 * - `uovo/uova` spells a plural that the language's `pluralEndings` do not give, and `garlic/=` has none.
 * - `pepper@count` applies only with that `MeasureKind`; otherwise the name belongs to another food.
 *
 * Properties are space-separated, and weights are in grams.
 * - `cup=125`, another of `CUP_VARIANTS` such as `packed=220`, or a `PieceUnit` such as `piece=50`
 * - `count` (implied by `piece`), `liquid`, `longlife`, or one of `FOOD_CATEGORIES`
 * - `kind=cheese` for `parentFoodId`, `usual=vegetable-oil` for `usualKindId`, `unit=clove` for `countUnit`
 * - `implied=boneless,skinless` for `impliedQualifierKeys`
 * - `buy=lemon` for `purchaseFoodId`, `yield=48` for `gramsPerPurchasedPiece`
 *
 * Names and aisles are model-labelled. Weights are based on the USDA National Nutrient Database for Standard
 * Reference, release 28. Those that it lacks, or that differ from it to agree with recipe authors, are model-labelled.
 */
export type FoodTable = readonly (readonly string[])[];

export type FoodTableReader = (aisle: Aisle) => FoodTable;

let foodTableReader: FoodTableReader | null = null;

/** Must precede the first lookup of a food, which reads the tables. */
export function setFoodTableReader(reader: FoodTableReader): void {
  foodTableReader = reader;
}

export function readFoodTable(aisle: Aisle): FoodTable {
  if (foodTableReader === null) throw new Error('foodTableReader is null. Call setFoodTableReader first.');
  return foodTableReader(aisle);
}
