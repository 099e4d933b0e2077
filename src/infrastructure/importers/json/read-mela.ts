import * as v from '@badrap/valita';

import { MILLISECONDS_PER_SECOND } from '@domain/durations/time-units';
import { parseRecord } from '@infrastructure/validation/parse-record';

import type { ForeignFields } from '../build-foreign-recipe';
import { formatTimestamp, NOTE_LABELS } from '../common-fields';
import { decodeImages } from '../decode-image';
import { createListSchema, flagSchema, linesSchema, markdownSchema, numberSchema, textSchema } from './field-schemas';
import type { JsonFormat } from './json-format';

/** Apple's reference date, from which `date` counts seconds. */
const REFERENCE_DATE_MS = Date.UTC(2001, 0, 1);

const WANT_TO_COOK_TAG_NAME = 'Want to cook';

const recipeSchema = v.object({
  title: textSchema,
  text: markdownSchema,
  ingredients: linesSchema,
  instructions: linesSchema,
  notes: markdownSchema,
  nutrition: markdownSchema,
  yield: textSchema,
  prepTime: textSchema,
  cookTime: textSchema,
  totalTime: textSchema,
  link: textSchema,
  categories: createListSchema(textSchema),
  favorite: flagSchema,
  wantToCook: flagSchema,
  date: numberSchema,
  images: createListSchema(textSchema),
});

function readFields(json: unknown): ForeignFields {
  const recipe = parseRecord(recipeSchema, json, 'Mela recipe');
  return {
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
    extraFields: [{ label: NOTE_LABELS.nutrition, text: recipe.nutrition }],
    isFavourite: recipe.favorite,
    tagNames: recipe.wantToCook ? [...recipe.categories, WANT_TO_COOK_TAG_NAME] : recipe.categories,
    createdAt: recipe.date > 0 ? formatTimestamp(REFERENCE_DATE_MS + recipe.date * MILLISECONDS_PER_SECOND) : null,
    images: decodeImages(recipe.images),
  };
}

export const MELA_FORMAT: JsonFormat = {
  extension: '.melarecipe',
  signatures: [
    v.object({ title: v.unknown(), ingredients: v.string().nullable(), instructions: v.string().nullable() }),
    v.object({ id: v.string(), title: v.unknown(), ingredients: v.string() }),
    v.object({ id: v.string(), instructions: v.string(), yield: v.unknown() }),
    v.object({ wantToCook: v.unknown() }),
  ],
  readFields,
};
