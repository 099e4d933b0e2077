import sumBy from 'lodash/sumBy';
import * as v from 'valibot';

import { CARD_PATTERNS } from '@domain/recipes/card-style';
import { isInRange, type NumberRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import { cleanLine } from '@domain/text/clean-text';
import type { ManifestHeader, ManifestRecipe } from '@domain/transfer/manifest';

type Schema<Output> = v.GenericSchema<unknown, Output>;

/** A field that may be null may also be absent. */
function allowNull<Output>(schema: Schema<Output>): v.NullishSchema<Schema<Output>, null> {
  return v.nullish(schema, null);
}

// These schemas run for every row of every recipe. Interpreted, one predicate is much faster than a pipe.

function createTextSchema(maxLength: number): Schema<string> {
  const message = `Expected a string of at most ${maxLength} characters`;
  return v.custom<string>((value) => typeof value === 'string' && value.length <= maxLength, message);
}

function createNumberSchema(range: NumberRange): Schema<number> {
  const message = `Expected a number from ${range.min} to ${range.max}`;
  return v.custom<number>((value) => typeof value === 'number' && isInRange(value, range), message);
}

function createIntegerSchema(range: NumberRange): Schema<number> {
  return v.pipe(createNumberSchema(range), v.integer());
}

/** The database sorts timestamps as text, so each is converted to UTC with milliseconds. */
const TIMESTAMP = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform((date) => date.toISOString()),
  v.isoTimestamp(),
);

const TAG_NAME = v.pipe(v.string(), v.maxLength(RECIPE_LIMITS.tagNameLength), v.transform(cleanLine), v.nonEmpty());

const JPEG_DIMENSION = createIntegerSchema({ min: 1, max: 65_535 });

const PHOTOS = v.pipe(
  v.array(v.object({ fileName: v.string(), width: JPEG_DIMENSION, height: JPEG_DIMENSION })),
  v.maxLength(RECIPE_LIMITS.photoCount),
);

const INGREDIENT = v.pipe(
  v.object({
    quantity: allowNull(createNumberSchema(RECIPE_LIMITS.quantity)),
    quantityMax: allowNull(createNumberSchema(RECIPE_LIMITS.quantity)),
    unit: allowNull(createTextSchema(RECIPE_LIMITS.unitLength)),
    name: createTextSchema(RECIPE_LIMITS.ingredientNameLength),
    note: allowNull(createTextSchema(RECIPE_LIMITS.ingredientNoteLength)),
  }),
  v.check(
    ({ quantity, quantityMax }) => quantityMax === null || (quantity !== null && quantityMax > quantity),
    'Expected quantityMax to be null or above quantity',
  ),
);

const STEP = v.object({
  text: createTextSchema(RECIPE_LIMITS.stepTextLength),
  timerSeconds: allowNull(createIntegerSchema(RECIPE_LIMITS.timerSeconds)),
  photos: PHOTOS,
});

const SECTION_TITLE = allowNull(createTextSchema(RECIPE_LIMITS.sectionTitleLength));

const SECTION = v.variant('kind', [
  v.object({ kind: v.literal('ingredient'), title: SECTION_TITLE, ingredients: v.array(INGREDIENT) }),
  v.object({ kind: v.literal('step'), title: SECTION_TITLE, steps: v.array(STEP) }),
]);

function isWithinRowLimit(sections: v.InferOutput<typeof SECTION>[]): boolean {
  const ingredientCount = sumBy(sections, (section) =>
    section.kind === 'ingredient' ? section.ingredients.length : 0,
  );
  const stepCount = sumBy(sections, (section) => (section.kind === 'step' ? section.steps.length : 0));
  return Math.max(ingredientCount, stepCount) <= RECIPE_LIMITS.rowCount;
}

export const RECIPE_SCHEMA: Schema<ManifestRecipe> = v.object({
  id: v.string(),
  title: v.pipe(
    createTextSchema(RECIPE_LIMITS.titleLength),
    v.check((title) => title.trim() !== '', 'The title is blank'),
  ),
  description: allowNull(createTextSchema(RECIPE_LIMITS.descriptionLength)),
  source: allowNull(createTextSchema(RECIPE_LIMITS.sourceLength)),
  notes: allowNull(createTextSchema(RECIPE_LIMITS.notesLength)),
  prepMinutes: allowNull(createIntegerSchema(RECIPE_LIMITS.minutes)),
  cookMinutes: allowNull(createIntegerSchema(RECIPE_LIMITS.minutes)),
  servings: createIntegerSchema(RECIPE_LIMITS.servings),
  hasServingCount: v.optional(v.boolean(), true),
  yieldText: allowNull(createTextSchema(RECIPE_LIMITS.yieldTextLength)),
  isFavourite: v.optional(v.boolean(), false),
  cardColor: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i)),
  cardPattern: v.picklist(CARD_PATTERNS),
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  lastCookedAt: allowNull(TIMESTAMP),
  tags: v.array(TAG_NAME),
  coverPhotos: PHOTOS,
  sections: v.pipe(
    v.array(SECTION),
    v.check(isWithinRowLimit, `Expected at most ${RECIPE_LIMITS.rowCount} ingredients and as many steps`),
  ),
});

const TAG = v.object({ name: TAG_NAME, builtIn: v.boolean(), isHidden: v.boolean() });

const SHOPPING_ITEM = v.object({
  name: createTextSchema(SHOPPING_LIMITS.nameLength),
  quantity: allowNull(createNumberSchema(SHOPPING_LIMITS.quantity)),
  unit: allowNull(createTextSchema(SHOPPING_LIMITS.unitLength)),
  note: allowNull(createTextSchema(SHOPPING_LIMITS.noteLength)),
  checked: v.boolean(),
  addedAt: TIMESTAMP,
  checkedAt: allowNull(TIMESTAMP),
  sourceRecipeIds: v.pipe(v.array(v.string()), v.maxLength(SHOPPING_LIMITS.sourceRecipeCount)),
});

/** The recipes are validated one at a time with `RECIPE_SCHEMA`, so that the interface can draw between them. */
const COMMON_ENTRIES = { exportedAt: TIMESTAMP, recipes: v.array(v.unknown()) };

export const MANIFEST_SCHEMA: Schema<ManifestHeader & { readonly recipes: readonly unknown[] }> = v.variant('kind', [
  v.object({ ...COMMON_ENTRIES, kind: v.literal('recipe'), recipes: v.pipe(COMMON_ENTRIES.recipes, v.nonEmpty()) }),
  v.object({
    ...COMMON_ENTRIES,
    kind: v.literal('full'),
    tags: v.optional(v.array(TAG), []),
    shoppingItems: v.optional(v.array(SHOPPING_ITEM), []),
  }),
]);
