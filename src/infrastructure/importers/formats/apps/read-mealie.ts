import * as v from '@badrap/valita';
import compact from 'lodash/compact';
import mapKeys from 'lodash/mapKeys';

import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { type ImageFiles, isLocalImagePath } from '@infrastructure/importers/containers/image-files';
import type { ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { addHeading, parseTimestamp } from '@infrastructure/importers/fields/common-fields';
import {
  BODY_TEXT_SCHEMA,
  createListSchema,
  FLAG_SCHEMA,
  NAME_SCHEMA,
  NUMBER_SCHEMA,
  NUTRITION_SCHEMA,
  RICH_TEXT_SCHEMA,
  TEXT_SCHEMA,
} from '@infrastructure/importers/fields/field-schemas';
import { convertStructuredIngredient } from '@infrastructure/importers/fields/structured-ingredient';
import { parseRecord } from '@infrastructure/validation/parse-record';
import { addFallback, validateValue } from '@infrastructure/validation/schemas';

import { createJsonFormat } from './json-format';

/** A collection's export has its keys in snake case, and a single recipe's in camel case. */
function acceptCamelCase<Output>(schema: v.Type<Output>): v.Type<Output> {
  const convertKey = (_value: unknown, key: string): string => key.replace(/[A-Z]+/g, '_$&').toLowerCase();
  return v.record().chain((record) => validateValue(schema, mapKeys(record, convertKey)));
}

const INGREDIENT_SCHEMA = acceptCamelCase(
  v.object({
    title: TEXT_SCHEMA,
    quantity: NUMBER_SCHEMA,
    unit: NAME_SCHEMA,
    food: NAME_SCHEMA,
    referenced_recipe: NAME_SCHEMA,
    note: BODY_TEXT_SCHEMA,
    original_text: TEXT_SCHEMA,
  }),
);

/** A step, a note or a comment. A step's `title` starts a section, whereas its `summary` names only the step. */
const PARAGRAPH_SCHEMA = v.object({ title: TEXT_SCHEMA, summary: TEXT_SCHEMA, text: RICH_TEXT_SCHEMA });

const RECIPE_SCHEMA = acceptCamelCase(
  v.object({
    id: TEXT_SCHEMA,
    name: TEXT_SCHEMA,
    description: RICH_TEXT_SCHEMA,
    recipe_ingredient: createListSchema(INGREDIENT_SCHEMA),
    recipe_instructions: createListSchema(PARAGRAPH_SCHEMA),
    notes: createListSchema(PARAGRAPH_SCHEMA),
    comments: createListSchema(PARAGRAPH_SCHEMA),
    recipe_servings: NUMBER_SCHEMA,
    recipe_yield_quantity: NUMBER_SCHEMA,
    recipe_yield: TEXT_SCHEMA,
    prep_time: TEXT_SCHEMA,
    perform_time: TEXT_SCHEMA,
    cook_time: TEXT_SCHEMA,
    total_time: TEXT_SCHEMA,
    org_url: TEXT_SCHEMA,
    rating: NUMBER_SCHEMA,
    created_at: TEXT_SCHEMA,
    nutrition: NUTRITION_SCHEMA,
    recipe_category: createListSchema(NAME_SCHEMA),
    tags: createListSchema(NAME_SCHEMA),
    tools: createListSchema(NAME_SCHEMA),
    assets: addFallback(createListSchema(acceptCamelCase(v.object({ file_name: TEXT_SCHEMA }))), []),
    settings: addFallback(acceptCamelCase(v.object({ disable_amount: FLAG_SCHEMA })), { disable_amount: false }),
  }),
);

/** A row without a food is text in `note`. Mealie does not show its quantity if the recipe's amounts are disabled. */
function convertIngredient(
  row: v.Infer<typeof INGREDIENT_SCHEMA>,
  isAmountDisabled: boolean,
): string | IngredientContent {
  const { quantity, unit, note } = row;
  const name = row.food || row.referenced_recipe;
  if (name !== '') return convertStructuredIngredient({ quantity, unit, name, note });
  const isTextOnly = isAmountDisabled || quantity === 0 || (note === '' && row.original_text !== '');
  return isTextOnly ? note || row.original_text : convertStructuredIngredient({ quantity, unit, name: note });
}

/** Reads one recipe, whose images are under `directoryPath`, which is empty or ends with a slash. */
export async function readMealieFields(json: unknown, images: ImageFiles, directoryPath = ''): Promise<ForeignFields> {
  const recipe = parseRecord(RECIPE_SCHEMA, json, 'Mealie recipe');
  assertTextSize(recipe.recipe_ingredient.map(({ food, note }) => food + note).join('\n'));
  const batchYield = compact([recipe.recipe_yield_quantity, recipe.recipe_yield]).join(' ');
  const hasServings = recipe.recipe_servings > 0;
  const coverPaths = images.findImagePaths(`${directoryPath}images/original`, `${directoryPath}original`);
  const assetPaths = recipe.assets.map(({ file_name }) => `${directoryPath}assets/${file_name}`);
  const recipeImages = await images.readImages([...coverPaths, ...assetPaths.filter(isLocalImagePath)]);
  return {
    // A backup from SQLite has the same ids without hyphens.
    identity: { format: 'mealie', id: recipe.id.replaceAll('-', '') },
    title: recipe.name,
    description: recipe.description,
    source: recipe.org_url,
    notes: [...recipe.notes, ...recipe.comments]
      .map(({ title, text }) => compact([title, text]).join('\n'))
      .join('\n\n'),
    yieldText: hasServings ? String(recipe.recipe_servings) : batchYield,
    prepTime: recipe.prep_time,
    cookTime: recipe.perform_time || recipe.cook_time,
    totalTime: recipe.total_time,
    ingredientLines: recipe.recipe_ingredient.flatMap((row) =>
      addHeading(row.title, [convertIngredient(row, recipe.settings.disable_amount)]),
    ),
    stepLines: recipe.recipe_instructions.flatMap(({ title, summary, text }) =>
      addHeading(title, [compact([summary, text]).join('\n')]),
    ),
    extraFields: [
      { label: 'yield', text: hasServings && /\d/.test(batchYield) ? batchYield : '' },
      { label: 'equipment', text: recipe.tools.join(', ') },
      { label: 'nutrition', text: recipe.nutrition },
    ],
    rating: recipe.rating,
    tagNames: [...recipe.recipe_category, ...recipe.tags],
    createdAt: parseTimestamp(recipe.created_at),
    images: recipeImages,
    imageStepIndexes: coverPaths.length === 0 ? recipeImages.map(() => 0) : [],
  };
}

export const MEALIE_FORMAT = createJsonFormat({
  signatures: [
    v.object({ slug: v.string(), recipe_ingredient: v.unknown() }),
    v.object({ slug: v.string(), recipeIngredient: v.array(v.record()) }),
  ],
  readFields: (json, { images }) => readMealieFields(json, images),
});
