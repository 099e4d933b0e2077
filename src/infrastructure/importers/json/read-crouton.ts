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
  BODY_TEXT_SCHEMA,
  createListSchema,
  FLAG_SCHEMA,
  MARKDOWN_SCHEMA,
  NUMBER_SCHEMA,
  TEXT_SCHEMA,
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

const INGREDIENT_SCHEMA = v.object({
  order: NUMBER_SCHEMA,
  ingredient: allowNull(v.object({ name: BODY_TEXT_SCHEMA })).map((ingredient) => ingredient ?? { name: '' }),
  quantity: allowNull(v.object({ amount: NUMBER_SCHEMA, secondaryAmount: NUMBER_SCHEMA, quantityType: TEXT_SCHEMA })),
});

const STEP_SCHEMA = v.object({ order: NUMBER_SCHEMA, step: BODY_TEXT_SCHEMA, isSection: FLAG_SCHEMA });

const RECIPE_SCHEMA = v.object({
  name: TEXT_SCHEMA,
  ingredients: createListSchema(INGREDIENT_SCHEMA),
  steps: createListSchema(STEP_SCHEMA),
  notes: MARKDOWN_SCHEMA,
  neutritionalInfo: MARKDOWN_SCHEMA,
  serves: TEXT_SCHEMA,
  duration: TEXT_SCHEMA,
  cookingDuration: TEXT_SCHEMA,
  rawDifficulty: TEXT_SCHEMA,
  rating: NUMBER_SCHEMA,
  sourceName: TEXT_SCHEMA,
  webLink: TEXT_SCHEMA,
  tags: createListSchema(v.unknown().map((tag) => TEXT_SCHEMA.parse(isJsonObject(tag) ? tag.name : tag))),
  images: createListSchema(TEXT_SCHEMA),
});

function convertIngredient(row: v.Infer<typeof INGREDIENT_SCHEMA>): string | HeadingLine | IngredientContent {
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
  const recipe = parseRecord(RECIPE_SCHEMA, json, 'Crouton recipe');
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
