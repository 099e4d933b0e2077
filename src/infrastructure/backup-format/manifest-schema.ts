import * as v from '@badrap/valita';

import { getLegacyOriginId, getLegacyRevisionId } from '@domain/backup/derived-identity';
import { getRecipeContent, type Manifest, type ManifestRecipe, NO_ENTRY_IDS } from '@domain/backup/manifest';
import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { CARD_PATTERNS } from '@domain/recipes/card-style';
import type { ChangeCounts } from '@domain/recipes/change-counts';
import { getContentKey } from '@domain/recipes/content-key';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { DEFAULT_SHOPPING_PROFILE } from '@domain/shopping/shopping-profile';
import { cleanLine } from '@domain/text/clean-text';
import { assertValidRecipe, assertValidRevisions, assertValidTagName } from '@domain/validation/record-assertions';
import {
  addRules,
  allowNull,
  createArraySchema,
  createEnumSchema,
  createShortArraySchema,
  HEX_COLOR_SCHEMA,
  TIMESTAMP_SCHEMA,
} from '@infrastructure/validation/schemas';

import { PLAN_SCHEMA } from './plan-schema';
import { INGREDIENT_SCHEMA, PHOTOS_SCHEMA, STEP_SCHEMA } from './row-schemas';
import { SHOPPING_ITEM_SCHEMA, SHOPPING_PROFILE_SCHEMA } from './shopping-schema';

const TAG_NAME_SCHEMA = addRules(v.string(), assertValidTagName).map((name) => cleanLine(name));

const STEP_CONTENT_SCHEMA = v.object({ text: v.string(), timerSeconds: allowNull(v.number()) });

const SECTION_TITLE_SCHEMA = allowNull(v.string());

const INGREDIENT_SECTION_SCHEMA = v.object({
  title: SECTION_TITLE_SCHEMA,
  ingredients: createShortArraySchema(INGREDIENT_SCHEMA, RECIPE_LIMITS.rowCount),
});

const SECTION_SCHEMA = v.union(
  INGREDIENT_SECTION_SCHEMA.extend({ kind: v.literal('ingredient') }),
  v.object({
    kind: v.literal('step'),
    title: SECTION_TITLE_SCHEMA,
    steps: createShortArraySchema(STEP_SCHEMA, RECIPE_LIMITS.rowCount),
  }),
);

const CONTENT_FIELDS_SCHEMA = v.object({
  title: v.string(),
  description: allowNull(v.string()),
  source: allowNull(v.string()),
  notes: allowNull(v.string()),
  prepMinutes: allowNull(v.number()),
  cookMinutes: allowNull(v.number()),
  waitingMinutes: allowNull(v.number()),
  servings: v.number(),
  hasServingCount: v.boolean().optional(() => true),
  yieldText: allowNull(v.string()),
});

const COOKING_ENTRY_SCHEMA = v.object({
  id: v.string(),
  cookedAt: TIMESTAMP_SCHEMA,
  note: allowNull(v.string()),
  isDeleted: v.boolean().optional(() => false),
});

const STEP_LENGTH_SCHEMA = v.object({
  stepKey: v.string(),
  minutes: allowNull(v.number()),
  changedAt: TIMESTAMP_SCHEMA,
});

/** Stops at the first invalid value, whereas `v.record(v.number())` collects an issue for each. */
const CHANGE_COUNTS_SCHEMA = v
  .record()
  .assert<ChangeCounts>((counts) => Object.values(counts).every(Number.isInteger), 'Expected integers');

const VERSION_SCHEMA = v.object({
  savedAt: TIMESTAMP_SCHEMA,
  content: CONTENT_FIELDS_SCHEMA.extend({
    ingredientSections: createArraySchema(INGREDIENT_SECTION_SCHEMA),
    stepSections: createArraySchema(
      v.object({
        title: SECTION_TITLE_SCHEMA,
        steps: createShortArraySchema(STEP_CONTENT_SCHEMA, RECIPE_LIMITS.rowCount),
      }),
    ),
  }),
});

const RECIPE_FIELDS_SCHEMA: v.Type<ManifestRecipe> = CONTENT_FIELDS_SCHEMA.extend({
  id: v.string(),
  isFavourite: v.boolean().optional(() => false),
  rating: allowNull(v.number()),
  changeCounts: CHANGE_COUNTS_SCHEMA.optional(() => ({})),
  originId: v.string().optional(() => ''),
  revisionId: v.string().optional(() => ''),
  ancestorIds: createArraySchema(v.string(), RECIPE_LIMITS.ancestorCount).optional(() => []),
  cardColor: HEX_COLOR_SCHEMA,
  cardPattern: createEnumSchema(CARD_PATTERNS),
  createdAt: TIMESTAMP_SCHEMA,
  updatedAt: TIMESTAMP_SCHEMA,
  lastCookedAt: allowNull(TIMESTAMP_SCHEMA),
  cookingLog: createArraySchema(COOKING_ENTRY_SCHEMA, RECIPE_LIMITS.cookingEntryCount).optional(() => []),
  stepLengths: createArraySchema(STEP_LENGTH_SCHEMA, RECIPE_LIMITS.rowCount).optional(() => []),
  tags: createArraySchema(TAG_NAME_SCHEMA),
  coverPhotos: PHOTOS_SCHEMA,
  sections: createArraySchema(SECTION_SCHEMA),
  earlierVersions: createArraySchema(VERSION_SCHEMA, RECIPE_LIMITS.versionCount).optional(() => []),
});

function addMissingIdentity(recipe: ManifestRecipe): ManifestRecipe {
  if (recipe.originId !== '' && recipe.revisionId !== '') return recipe;
  return {
    ...recipe,
    originId: recipe.originId || getLegacyOriginId(recipe),
    revisionId: getLegacyRevisionId(recipe.title, getContentKey(getRecipeContent(recipe))),
  };
}

export const RECIPE_SCHEMA = addRules(RECIPE_FIELDS_SCHEMA.map(addMissingIdentity), (recipe) =>
  assertValidRecipe(recipe, recipe.sections),
);

const DELETION_SCHEMA = addRules(
  v.object({ originId: v.string(), revisionIds: createArraySchema(v.string(), RECIPE_LIMITS.ancestorCount + 1) }),
  assertValidRevisions,
);

const ENTRY_IDS_SCHEMA = createArraySchema(v.string(), TRANSFER_LIMITS.entryDeletionCount);

const TAG_SCHEMA = v.object({ name: TAG_NAME_SCHEMA, builtIn: v.boolean(), isHidden: v.boolean() });

/** The recipes are validated one at a time with `RECIPE_SCHEMA`, so that the interface can draw between them. */
const RECIPE_RECORDS_SCHEMA = v.array(v.unknown());

export const MANIFEST_SCHEMA: v.Type<Manifest<unknown>> = v.union(
  v.object({
    kind: v.literal('recipe'),
    exportedAt: TIMESTAMP_SCHEMA,
    recipes: RECIPE_RECORDS_SCHEMA.assert((records) => records.length > 0, 'Expected at least one recipe'),
  }),
  v.object({
    kind: v.literal('full'),
    exportedAt: TIMESTAMP_SCHEMA,
    recipes: RECIPE_RECORDS_SCHEMA,
    tags: createArraySchema(TAG_SCHEMA).optional(() => []),
    shoppingItems: createArraySchema(SHOPPING_ITEM_SCHEMA).optional(() => []),
    deletions: createArraySchema(DELETION_SCHEMA, TRANSFER_LIMITS.recipeCount).optional(() => []),
    deletedEntryIds: v.object({ meal: ENTRY_IDS_SCHEMA, contribution: ENTRY_IDS_SCHEMA }).optional(() => NO_ENTRY_IDS),
    shoppingProfile: SHOPPING_PROFILE_SCHEMA.optional(() => DEFAULT_SHOPPING_PROFILE),
    plannedMeals: PLAN_SCHEMA.optional(() => []),
  }),
);
