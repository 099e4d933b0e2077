import { listBakeryRows } from './bakery';
import { listBakingRows } from './baking';
import { listCondimentsRows } from './condiments';
import { listDairyRows } from './dairy';
import { listDrinksRows } from './drinks';
import { listFishRows } from './fish';
import { listFrozenRows } from './frozen';
import { listGrainsRows } from './grains';
import { listHouseholdRows } from './household';
import { listMeatRows } from './meat';
import { listOtherRows } from './other';
import { listProduceRows } from './produce';
import { listSnacksRows } from './snacks';
import { listSpicesRows } from './spices';
import { listTinsRows } from './tins';

/**
 * One table an aisle. Each is a function, so that loading this module allocates no rows. A row is one line:
 *
 *     [id, properties, English, German, French, Spanish, Italian, Dutch]
 *
 * Columns are separate strings, because Hermes stores a whole string as UTF-16 if one character of it is not ASCII.
 *
 * Names are comma-separated synonyms in the singular, the most usual first.
 * - `uovo/uova` spells a plural that the language's `pluralEndings` do not give, and `garlic/=` has none.
 * - `pepper@count` applies only with that `MeasureKind`; otherwise the name belongs to another food.
 *
 * Properties are space-separated, and weights are in grams.
 * - `cup=125`, a `CupVariant` such as `packed=220`, or a `PieceUnit` such as `piece=50`
 * - `count` (implied by `piece`), `liquid`, `longlife`, or one of `FOOD_CATEGORIES`
 * - `kind=cheese` for `parentFoodId`, `usual=vegetable-oil` for `usualKindId`, `unit=clove` for `countUnit`
 * - `implied=boneless,skinless` for `impliedQualifierKeys`
 * - `buy=lemon` for `purchaseFoodId`, `yield=48` for `gramsPerPurchasedPiece`
 *
 * Names and aisles are model-labelled. Weights are based on the USDA National Nutrient Database for Standard
 * Reference, release 28. Those that it lacks, or that differ from it to agree with recipe authors, are model-labelled.
 */
export const CATALOGUE_TABLES = {
  produce: listProduceRows,
  bakery: listBakeryRows,
  meat: listMeatRows,
  fish: listFishRows,
  dairy: listDairyRows,
  frozen: listFrozenRows,
  tins: listTinsRows,
  grains: listGrainsRows,
  baking: listBakingRows,
  spices: listSpicesRows,
  condiments: listCondimentsRows,
  snacks: listSnacksRows,
  drinks: listDrinksRows,
  household: listHouseholdRows,
  other: listOtherRows,
};
