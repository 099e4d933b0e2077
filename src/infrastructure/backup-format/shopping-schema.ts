import * as v from '@badrap/valita';
import union from 'lodash/union';

import type { ManifestShoppingItem } from '@domain/backup/manifest';
import { AISLES } from '@domain/foods/food';
import { LANGUAGES } from '@domain/languages/language';
import { UNIT_SYSTEMS } from '@domain/measures/amount-view';
import type { Version1Item } from '@domain/shopping/entries/convert-version-1-item';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import { MAX_ADDED_MEAL_COUNT, MAX_RECENT_NAME_COUNT, type ShoppingProfile } from '@domain/shopping/shopping-profile';
import { assertValidShoppingItem } from '@domain/validation/record-assertions';
import {
  addParser,
  addRules,
  allowNull,
  createArraySchema,
  createEnumSchema,
  TIMESTAMP_SCHEMA,
} from '@infrastructure/validation/schemas';

import { parseIngredient } from './parse-recipe';

const AMOUNT_FIELDS = { quantity: allowNull(v.number()), unit: allowNull(v.string()) };
const ITEM_STATE_FIELDS = { checked: v.boolean(), addedAt: TIMESTAMP_SCHEMA, checkedAt: allowNull(TIMESTAMP_SCHEMA) };
const AISLE_SCHEMA = createEnumSchema(AISLES);
const NAME_SCHEMA = v
  .string()
  .assert(
    (name) => name.length <= SHOPPING_LIMITS.nameLength,
    `Expected at most ${SHOPPING_LIMITS.nameLength} characters`,
  );

const SOURCE_SCHEMA = v.object({
  ingredient: addParser(v.record(), parseIngredient),
  view: v.object({
    scaleFactor: v.number(),
    unitSystem: createEnumSchema(UNIT_SYSTEMS),
    language: createEnumSchema(LANGUAGES),
    region: allowNull(createEnumSchema(['us', 'uk', 'au'])),
  }),
  productIndex: v.number(),
});

const CONTRIBUTION_SCHEMA = v.object({
  id: v.string(),
  name: v.string(),
  remark: v.string(),
  amounts: createArraySchema(v.object({ ...AMOUNT_FIELDS, isApproximate: v.boolean().optional() })),
  language: createEnumSchema(LANGUAGES).optional(),
  addedAt: TIMESTAMP_SCHEMA,
  recipeId: allowNull(v.string()),
  mealId: allowNull(v.string()),
  source: allowNull(SOURCE_SCHEMA),
});

export const SHOPPING_ITEM_SCHEMA = addRules<ManifestShoppingItem>(
  v.object({
    ...ITEM_STATE_FIELDS,
    contributions: createArraySchema(CONTRIBUTION_SCHEMA, SHOPPING_LIMITS.contributionCount),
  }),
  assertValidShoppingItem,
);

export const VERSION_1_ITEMS_SCHEMA = createArraySchema<Version1Item>(
  v.object({
    ...ITEM_STATE_FIELDS,
    ...AMOUNT_FIELDS,
    name: NAME_SCHEMA,
    note: allowNull(
      v
        .string()
        .assert(
          (note) => note.length <= SHOPPING_LIMITS.noteLength,
          `Expected at most ${SHOPPING_LIMITS.noteLength} characters`,
        ),
    ),
    sourceRecipeIds: createArraySchema(v.string(), SHOPPING_LIMITS.contributionCount),
  }),
);

export const SHOPPING_PROFILE_SCHEMA: v.Type<ShoppingProfile> = v.object({
  aisleOrder: createArraySchema(AISLE_SCHEMA).map((aisles) => union(aisles, AISLES)),
  productChoices: createArraySchema(
    v.object({
      productKey: v.string(),
      name: NAME_SCHEMA,
      aisle: allowNull(AISLE_SCHEMA),
      isStaple: allowNull(v.boolean()),
    }),
    SHOPPING_LIMITS.productChoiceCount,
  ),
  recentNames: createArraySchema(NAME_SCHEMA, MAX_RECENT_NAME_COUNT),
  addedMealIds: createArraySchema(v.string(), MAX_ADDED_MEAL_COUNT),
});
