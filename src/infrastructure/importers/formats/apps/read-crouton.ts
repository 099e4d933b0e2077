import * as v from '@badrap/valita';
import sortBy from 'lodash/sortBy';

import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { HeadingLine } from '@domain/recipes/content/raw-recipe';
import { decodeImages } from '@infrastructure/importers/containers/decode-image';
import type { ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { createSourceNameField } from '@infrastructure/importers/fields/common-fields';
import {
  BODY_TEXT_SCHEMA,
  createListSchema,
  FLAG_SCHEMA,
  MARKDOWN_SCHEMA,
  NAME_SCHEMA,
  NUMBER_SCHEMA,
  TEXT_SCHEMA,
} from '@infrastructure/importers/fields/field-schemas';
import { convertStructuredIngredient } from '@infrastructure/importers/fields/structured-ingredient';
import { parseRecord } from '@infrastructure/validation/parse-record';
import { allowNull } from '@infrastructure/validation/schemas';

import { createJsonFormat } from './json-format';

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
  uuid: TEXT_SCHEMA,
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
  tags: createListSchema(NAME_SCHEMA),
  images: createListSchema(TEXT_SCHEMA),
});

function convertIngredient(row: v.Infer<typeof INGREDIENT_SCHEMA>): string | HeadingLine | IngredientContent {
  const { name } = row.ingredient;
  const { amount = 0, secondaryAmount = 0, quantityType = '' } = row.quantity ?? {};
  if (quantityType === 'SECTION') return { heading: name };

  const unit = UNITS_BY_QUANTITY_TYPE.get(quantityType) ?? quantityType.toLowerCase().replaceAll('_', ' ');
  return convertStructuredIngredient({ quantity: amount, quantityMax: secondaryAmount, unit, name });
}

function readFields(json: unknown): ForeignFields {
  const recipe = parseRecord(RECIPE_SCHEMA, json, 'Crouton recipe');
  assertTextSize(recipe.ingredients.map(({ ingredient }) => ingredient.name).join('\n'));
  return {
    identity: { format: 'crouton', id: recipe.uuid },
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
      { label: 'difficulty', text: recipe.rawDifficulty },
      { label: 'nutrition', text: recipe.neutritionalInfo },
    ],
    rating: recipe.rating,
    tagNames: recipe.tags,
    images: decodeImages(recipe.images),
  };
}

export const CROUTON_FORMAT = createJsonFormat({
  fileNamePattern: /\.crumb$/i,
  signatures: [
    v.object({ ingredients: v.tuple([v.object({ ingredient: v.object({ name: v.unknown() }) })]).concat(v.array()) }),
    v.object({ steps: v.tuple([v.object({ step: v.unknown(), isSection: v.unknown() })]).concat(v.array()) }),
    v.object({ cookingDuration: v.unknown(), uuid: v.unknown() }),
    v.object({ neutritionalInfo: v.unknown() }),
    v.object({ isPublicRecipe: v.unknown() }),
  ],
  readFields,
});
