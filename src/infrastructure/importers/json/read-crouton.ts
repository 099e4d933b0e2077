import * as v from '@badrap/valita';
import sortBy from 'lodash/sortBy';

import type { IngredientContent } from '@domain/ingredients/ingredient';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import type { HeadingLine } from '@domain/recipe-text/content/raw-recipe';
import { assertTextSize } from '@domain/recipe-text/text-limits';
import { cleanLine } from '@domain/text/clean-text';
import { parseRecord } from '@infrastructure/validation/parse-record';
import { allowNull } from '@infrastructure/validation/schemas';

import type { ForeignFields } from '../build-foreign-recipe';
import { createRatingField, createSourceNameField, NOTE_LABELS } from '../common-fields';
import { decodeImages } from '../decode-image';
import {
  bodyTextSchema,
  createListSchema,
  flagSchema,
  markdownSchema,
  numberSchema,
  textSchema,
} from './field-schemas';
import type { JsonFormat } from './json-format';
import { isJsonObject } from './json-values';

/** Any other quantity type, such as CUP or PINCH, is the unit's name in upper case. */
const UNITS_BY_QUANTITY_TYPE = new Map([
  ['ITEM', ''],
  ['RECIPE', ''],
  ['GRAMS', 'g'],
  ['KGS', 'kg'],
  ['MILLS', 'ml'],
  ['CENTILITER', 'cl'],
  ['DECILITER', 'dl'],
  ['LITRES', 'l'],
  ['TEASPOON', 'tsp'],
  ['TABLESPOON', 'tbsp'],
  ['OUNCE', 'oz'],
  ['POUND', 'lb'],
]);

const ingredientSchema = v.object({
  order: numberSchema,
  ingredient: allowNull(v.object({ name: bodyTextSchema })).map((ingredient) => ingredient ?? { name: '' }),
  quantity: allowNull(v.object({ amount: numberSchema, secondaryAmount: numberSchema, quantityType: textSchema })),
});

const stepSchema = v.object({ order: numberSchema, step: bodyTextSchema, isSection: flagSchema });

const recipeSchema = v.object({
  name: textSchema,
  ingredients: createListSchema(ingredientSchema),
  steps: createListSchema(stepSchema),
  notes: markdownSchema,
  neutritionalInfo: markdownSchema,
  serves: textSchema,
  duration: textSchema,
  cookingDuration: textSchema,
  rawDifficulty: textSchema,
  rating: numberSchema,
  sourceName: textSchema,
  webLink: textSchema,
  tags: createListSchema(v.unknown().map((tag) => textSchema.parse(isJsonObject(tag) ? tag.name : tag))),
  images: createListSchema(textSchema),
});

function convertIngredient(row: v.Infer<typeof ingredientSchema>): string | HeadingLine | IngredientContent {
  const { name } = row.ingredient;
  const { amount = 0, secondaryAmount = 0, quantityType = '' } = row.quantity ?? {};
  if (quantityType === 'SECTION') return { heading: name };

  const unit = UNITS_BY_QUANTITY_TYPE.get(quantityType) ?? quantityType.toLowerCase().replaceAll('_', ' ');
  if (amount <= 0) return cleanLine(`${unit} ${name}`);

  // `name` also holds the note, and any unit that Crouton lacks. A number at its start must not extend the amount.
  const parsed = parseIngredientLine(cleanLine(`1 ${unit} ${name}`));
  const fields = parsed.quantity === 1 && parsed.quantityMax === null ? parsed : { unit, name, note: null };
  return { ...fields, quantity: amount, quantityMax: secondaryAmount > amount ? secondaryAmount : null };
}

function readFields(json: unknown): ForeignFields {
  const recipe = parseRecord(recipeSchema, json, 'Crouton recipe');
  assertTextSize(recipe.ingredients.map(({ ingredient }) => ingredient.name).join('\n'));
  return {
    title: recipe.name,
    source: recipe.webLink || recipe.sourceName,
    notes: recipe.notes,
    yieldText: recipe.serves,
    prepTime: recipe.duration,
    cookTime: recipe.cookingDuration,
    ingredientLines: sortBy(recipe.ingredients, 'order').map(convertIngredient),
    stepLines: sortBy(recipe.steps, 'order').map(({ step, isSection }) => (isSection ? { heading: step } : step)),
    extraFields: [
      createSourceNameField(recipe.sourceName, recipe.webLink),
      createRatingField(recipe.rating),
      { label: NOTE_LABELS.difficulty, text: recipe.rawDifficulty },
      { label: NOTE_LABELS.nutrition, text: recipe.neutritionalInfo },
    ],
    tagNames: recipe.tags,
    images: decodeImages(recipe.images),
  };
}

export const CROUTON_FORMAT: JsonFormat = {
  extension: '.crumb',
  signatures: [
    v.object({ ingredients: v.tuple([v.object({ ingredient: v.object({ name: v.unknown() }) })]).concat(v.array()) }),
    v.object({ steps: v.tuple([v.object({ step: v.unknown(), isSection: v.unknown() })]).concat(v.array()) }),
    v.object({ cookingDuration: v.unknown(), uuid: v.unknown() }),
    v.object({ neutritionalInfo: v.unknown() }),
    v.object({ isPublicRecipe: v.unknown() }),
  ],
  readFields,
};
