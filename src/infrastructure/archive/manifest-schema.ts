import * as v from '@badrap/valita';
import sumBy from 'lodash/sumBy';

import { CARD_PATTERNS } from '@domain/recipes/card-style';
import { isInRange, type NumberRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import { cleanLine } from '@domain/text/clean-text';
import type { ManifestHeader, ManifestRecipe } from '@domain/transfer/manifest';
import {
  allowNull,
  createArraySchema,
  createEnumSchema,
  HEX_COLOR_SCHEMA,
  TIMESTAMP_SCHEMA,
} from '@infrastructure/validation/schemas';

function createTextSchema(maxLength: number): v.Type<string> {
  return v.string().assert((text) => text.length <= maxLength, `Expected at most ${maxLength} characters`);
}

function createNumberSchema(range: NumberRange): v.Type<number> {
  return v.number().assert((value) => isInRange(value, range), `Expected a number from ${range.min} to ${range.max}`);
}

function createIntegerSchema(range: NumberRange): v.Type<number> {
  return createNumberSchema(range).assert(Number.isInteger, 'Expected an integer');
}

const TAG_NAME_SCHEMA = createTextSchema(RECIPE_LIMITS.tagNameLength)
  .map((name) => cleanLine(name))
  .assert((name) => name !== '', 'The tag name is blank');

const JPEG_DIMENSION_SCHEMA = createIntegerSchema({ min: 1, max: 65_535 });

const PHOTOS_SCHEMA = createArraySchema(
  v.object({ fileName: v.string(), width: JPEG_DIMENSION_SCHEMA, height: JPEG_DIMENSION_SCHEMA }),
  RECIPE_LIMITS.photoCount,
);

const INGREDIENT_SCHEMA = v
  .object({
    quantity: allowNull(createNumberSchema(RECIPE_LIMITS.quantity)),
    quantityMax: allowNull(createNumberSchema(RECIPE_LIMITS.quantity)),
    unit: allowNull(createTextSchema(RECIPE_LIMITS.unitLength)),
    name: createTextSchema(RECIPE_LIMITS.ingredientNameLength),
    note: allowNull(createTextSchema(RECIPE_LIMITS.ingredientNoteLength)),
  })
  .assert(
    ({ quantity, quantityMax }) => quantityMax === null || (quantity !== null && quantityMax > quantity),
    'Expected quantityMax to be null or above quantity',
  );

const STEP_SCHEMA = v.object({
  text: createTextSchema(RECIPE_LIMITS.stepTextLength),
  timerSeconds: allowNull(createIntegerSchema(RECIPE_LIMITS.timerSeconds)),
  photos: PHOTOS_SCHEMA,
});

const SECTION_TITLE_SCHEMA = allowNull(createTextSchema(RECIPE_LIMITS.sectionTitleLength));

const SECTION_SCHEMA = v.union(
  v.object({
    kind: v.literal('ingredient'),
    title: SECTION_TITLE_SCHEMA,
    ingredients: createArraySchema(INGREDIENT_SCHEMA, RECIPE_LIMITS.rowCount),
  }),
  v.object({
    kind: v.literal('step'),
    title: SECTION_TITLE_SCHEMA,
    steps: createArraySchema(STEP_SCHEMA, RECIPE_LIMITS.rowCount),
  }),
);

function isWithinRowLimit(sections: v.Infer<typeof SECTION_SCHEMA>[]): boolean {
  const ingredientCount = sumBy(sections, (section) =>
    section.kind === 'ingredient' ? section.ingredients.length : 0,
  );
  const stepCount = sumBy(sections, (section) => (section.kind === 'step' ? section.steps.length : 0));
  return Math.max(ingredientCount, stepCount) <= RECIPE_LIMITS.rowCount;
}

export const RECIPE_SCHEMA: v.Type<ManifestRecipe> = v.object({
  id: v.string(),
  title: createTextSchema(RECIPE_LIMITS.titleLength).assert((title) => title.trim() !== '', 'The title is blank'),
  description: allowNull(createTextSchema(RECIPE_LIMITS.descriptionLength)),
  source: allowNull(createTextSchema(RECIPE_LIMITS.sourceLength)),
  notes: allowNull(createTextSchema(RECIPE_LIMITS.notesLength)),
  prepMinutes: allowNull(createIntegerSchema(RECIPE_LIMITS.minutes)),
  cookMinutes: allowNull(createIntegerSchema(RECIPE_LIMITS.minutes)),
  servings: createIntegerSchema(RECIPE_LIMITS.servings),
  hasServingCount: v.boolean().optional(() => true),
  yieldText: allowNull(createTextSchema(RECIPE_LIMITS.yieldTextLength)),
  isFavourite: v.boolean().optional(() => false),
  cardColor: HEX_COLOR_SCHEMA,
  cardPattern: createEnumSchema(CARD_PATTERNS),
  createdAt: TIMESTAMP_SCHEMA,
  updatedAt: TIMESTAMP_SCHEMA,
  lastCookedAt: allowNull(TIMESTAMP_SCHEMA),
  tags: createArraySchema(TAG_NAME_SCHEMA),
  coverPhotos: PHOTOS_SCHEMA,
  sections: createArraySchema(SECTION_SCHEMA).assert(
    isWithinRowLimit,
    `Expected at most ${RECIPE_LIMITS.rowCount} ingredients and as many steps`,
  ),
});

const TAG_SCHEMA = v.object({ name: TAG_NAME_SCHEMA, builtIn: v.boolean(), isHidden: v.boolean() });

const SHOPPING_ITEM_SCHEMA = v.object({
  name: createTextSchema(SHOPPING_LIMITS.nameLength),
  quantity: allowNull(createNumberSchema(SHOPPING_LIMITS.quantity)),
  unit: allowNull(createTextSchema(SHOPPING_LIMITS.unitLength)),
  note: allowNull(createTextSchema(SHOPPING_LIMITS.noteLength)),
  checked: v.boolean(),
  addedAt: TIMESTAMP_SCHEMA,
  checkedAt: allowNull(TIMESTAMP_SCHEMA),
  sourceRecipeIds: createArraySchema(v.string(), SHOPPING_LIMITS.sourceRecipeCount),
});

/** The recipes are validated one at a time with `RECIPE_SCHEMA`, so that the interface can draw between them. */
const RECIPE_RECORDS_SCHEMA = v.array(v.unknown());

export const MANIFEST_SCHEMA: v.Type<ManifestHeader & { readonly recipes: readonly unknown[] }> = v.union(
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
  }),
);
