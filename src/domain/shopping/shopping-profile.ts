import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';

import { STAPLE_FOOD_IDS } from '@domain/foods/catalogue/staples';
import { type Aisle, AISLES } from '@domain/foods/food';
import { getFoodNames } from '@domain/foods/food-catalogue';
import type { Language } from '@domain/languages/language';
import { memoizeWeak } from '@domain/text/memoize-weak';

import type { ProductIdentity } from './identify-product';
import { getItemKey } from './item-key';
import type { ShoppingItem } from './shopping-item';
import { assertShoppingLimit } from './shopping-limits';
import { summarizeItem } from './summarize-item';

/** The cook's choices for one product. Null leaves the catalogue's default. */
export interface ProductChoice {
  readonly productKey: string;
  /** The words under which the choice is shown. */
  readonly name: string;
  readonly aisle: Aisle | null;
  readonly isStaple: boolean | null;
}

type NamedProduct = Pick<ProductChoice, 'productKey' | 'name'>;

export type ProductChoiceUpdate = NamedProduct & Partial<ProductChoice>;

/** What the list remembers after its items are cleared. */
export interface ShoppingProfile {
  /** Every aisle once. */
  readonly aisleOrder: readonly Aisle[];
  readonly productChoices: readonly ProductChoice[];
  /** The names of typed items, the latest first. */
  readonly recentNames: readonly string[];
  /** The planned meals that have been added, the latest last. */
  readonly addedMealIds: readonly string[];
}

export const DEFAULT_SHOPPING_PROFILE: ShoppingProfile = {
  aisleOrder: AISLES,
  productChoices: [],
  recentNames: [],
  addedMealIds: [],
};

/** Past these counts, the oldest values are dropped. */
export const MAX_RECENT_NAME_COUNT = 300;
export const MAX_ADDED_MEAL_COUNT = 5_000;

const indexChoices = memoizeWeak(
  (choices: readonly ProductChoice[]) => new Map(choices.map((choice) => [choice.productKey, choice])),
);

function findChoice({ productChoices }: ShoppingProfile, productKey: string): ProductChoice | undefined {
  return indexChoices(productChoices).get(productKey);
}

export function isStaple(profile: ShoppingProfile, productKey: string): boolean {
  return findChoice(profile, productKey)?.isStaple ?? STAPLE_FOOD_IDS.includes(productKey);
}

/** Returns the default staples, named in `language`, and the products that the cook has marked. */
export function listStapleCandidates({ productChoices }: ShoppingProfile, language: Language): NamedProduct[] {
  const defaults = STAPLE_FOOD_IDS.map((id) => ({
    productKey: id,
    name: getFoodNames(id, language)[0]?.singular ?? id,
  }));
  const marked = productChoices
    .filter((choice) => choice.isStaple)
    .map(({ productKey, name }) => ({ productKey, name }));
  return uniqBy([...defaults, ...marked], 'productKey');
}

export function getProductAisle(profile: ShoppingProfile, { key, aisle }: ProductIdentity): Aisle {
  return findChoice(profile, key)?.aisle ?? aisle;
}

export function getItemAisle(profile: ShoppingProfile, item: ShoppingItem): Aisle {
  return getProductAisle(profile, summarizeItem(item).identity);
}

/** Returns every aisle with its items, in the cook's order of aisles. */
export function groupByAisle(
  profile: ShoppingProfile,
  items: readonly ShoppingItem[],
): { aisle: Aisle; items: ShoppingItem[] }[] {
  const itemsByAisle = groupBy(items, (item) => getItemAisle(profile, item));
  return profile.aisleOrder.map((aisle) => ({ aisle, items: itemsByAisle[aisle] ?? [] }));
}

export function updateProductChoice(profile: ShoppingProfile, update: ProductChoiceUpdate): ShoppingProfile {
  const earlierChoice = findChoice(profile, update.productKey);
  const productChoices = [
    ...profile.productChoices.filter((choice) => choice !== earlierChoice),
    { aisle: null, isStaple: null, ...earlierChoice, ...update },
  ];
  assertShoppingLimit('nameLength', update.name.length);
  assertShoppingLimit('productChoiceCount', productChoices.length);
  return { ...profile, productChoices };
}

/** Moves `aisle` by `offset` positions, at most to either end. */
export function moveAisle(profile: ShoppingProfile, aisle: Aisle, offset: number): ShoppingProfile {
  const aisleOrder = profile.aisleOrder.filter((other) => other !== aisle);
  aisleOrder.splice(Math.max(0, profile.aisleOrder.indexOf(aisle) + offset), 0, aisle);
  return { ...profile, aisleOrder };
}

export function addRecentNames(profile: ShoppingProfile, names: readonly string[]): ShoppingProfile {
  const newNames = uniqBy(names.slice(0, MAX_RECENT_NAME_COUNT), getItemKey);
  return { ...profile, recentNames: union(newNames, profile.recentNames).slice(0, MAX_RECENT_NAME_COUNT) };
}

export function addMealIds(profile: ShoppingProfile, mealIds: readonly string[]): ShoppingProfile {
  if (mealIds.length === 0) return profile;
  return { ...profile, addedMealIds: union(profile.addedMealIds, mealIds).slice(-MAX_ADDED_MEAL_COUNT) };
}

export function removeMealIds(profile: ShoppingProfile, mealIds: readonly string[]): ShoppingProfile {
  return mealIds.length === 0 ? profile : { ...profile, addedMealIds: difference(profile.addedMealIds, mealIds) };
}
