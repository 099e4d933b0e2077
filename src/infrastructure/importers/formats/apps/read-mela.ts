import * as v from '@badrap/valita';

import { MILLISECONDS_PER_SECOND } from '@domain/measures/time-units';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import { decodeImages } from '@infrastructure/importers/containers/decode-image';
import type { SourceFile } from '@infrastructure/importers/containers/source-file';
import type { ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { formatTimestamp } from '@infrastructure/importers/fields/common-fields';
import {
  createListSchema,
  FLAG_SCHEMA,
  LINES_SCHEMA,
  MARKDOWN_SCHEMA,
  NUMBER_SCHEMA,
  TEXT_SCHEMA,
} from '@infrastructure/importers/fields/field-schemas';
import { parseRecord } from '@infrastructure/validation/parse-record';

import { createJsonFormat } from './json-format';

/** Apple's reference date, from which `date` counts seconds. */
const REFERENCE_DATE_MS = Date.UTC(2001, 0, 1);

const RECIPE_SCHEMA = v.object({
  id: TEXT_SCHEMA,
  title: TEXT_SCHEMA,
  text: MARKDOWN_SCHEMA,
  ingredients: LINES_SCHEMA,
  instructions: LINES_SCHEMA,
  notes: MARKDOWN_SCHEMA,
  nutrition: MARKDOWN_SCHEMA,
  yield: TEXT_SCHEMA,
  prepTime: TEXT_SCHEMA,
  cookTime: TEXT_SCHEMA,
  totalTime: TEXT_SCHEMA,
  link: TEXT_SCHEMA,
  categories: createListSchema(TEXT_SCHEMA),
  favorite: FLAG_SCHEMA,
  wantToCook: FLAG_SCHEMA,
  date: NUMBER_SCHEMA,
  images: createListSchema(TEXT_SCHEMA),
});

function readFields(json: unknown, _file: SourceFile, labels: RecipeLabels): ForeignFields {
  const recipe = parseRecord(RECIPE_SCHEMA, json, 'Mela recipe');
  return {
    identity: { format: 'mela', id: recipe.id },
    title: recipe.title,
    description: recipe.text,
    source: recipe.link,
    notes: recipe.notes,
    yieldText: recipe.yield,
    prepTime: recipe.prepTime,
    cookTime: recipe.cookTime,
    totalTime: recipe.totalTime,
    ingredientLines: recipe.ingredients,
    stepLines: recipe.instructions,
    extraFields: [{ label: 'nutrition', text: recipe.nutrition }],
    isFavourite: recipe.favorite,
    tagNames: recipe.wantToCook ? [...recipe.categories, labels.wantToCookTag] : recipe.categories,
    createdAt: recipe.date > 0 ? formatTimestamp(REFERENCE_DATE_MS + recipe.date * MILLISECONDS_PER_SECOND) : null,
    images: decodeImages(recipe.images),
  };
}

export const MELA_FORMAT = createJsonFormat({
  fileNamePattern: /\.melarecipe$/i,
  signatures: [
    v.object({ title: v.unknown(), ingredients: v.string().nullable(), instructions: v.string().nullable() }),
    v.object({ id: v.string(), title: v.unknown(), ingredients: v.string() }),
    v.object({ id: v.string(), instructions: v.string(), yield: v.unknown() }),
    v.object({ wantToCook: v.unknown() }),
  ],
  readFields,
});
