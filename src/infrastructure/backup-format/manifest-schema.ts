import * as v from '@badrap/valita';

import { type Manifest, NO_ENTRY_IDS } from '@domain/backup/manifest';
import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { DEFAULT_SHOPPING_PROFILE } from '@domain/shopping/shopping-profile';
import { assertValidRevisions } from '@domain/validation/record-assertions';
import { addParser, addRules, createArraySchema, TIMESTAMP_SCHEMA } from '@infrastructure/validation/schemas';

import { parseTagName } from './parse-recipe';
import { PLAN_SCHEMA } from './plan-schema';
import { SHOPPING_ITEM_SCHEMA, SHOPPING_PROFILE_SCHEMA } from './shopping-schema';

const DELETION_SCHEMA = addRules(
  v.object({ originId: v.string(), revisionIds: createArraySchema(v.string(), RECIPE_LIMITS.ancestorCount + 1) }),
  assertValidRevisions,
);

const ENTRY_IDS_SCHEMA = createArraySchema(v.string(), TRANSFER_LIMITS.entryDeletionCount);

const TAG_SCHEMA = v.object({ name: addParser(v.string(), parseTagName), builtIn: v.boolean(), isHidden: v.boolean() });

/** The recipes are validated one at a time with `parseRecipe`, so that the interface can draw between them. */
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
