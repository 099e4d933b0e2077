import * as v from '@badrap/valita';

import { isLocalImagePath } from '@infrastructure/importers/containers/image-files';
import type { SourceFile } from '@infrastructure/importers/containers/source-file';
import type { ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import {
  BODY_TEXT_SCHEMA,
  createListSchema,
  FLAG_SCHEMA,
  LINES_SCHEMA,
  NAME_SCHEMA,
  NUMBER_SCHEMA,
  TEXT_SCHEMA,
} from '@infrastructure/importers/fields/field-schemas';
import { parseRecord } from '@infrastructure/validation/parse-record';

import { createJsonFormat } from './json-format';

const RECIPE_SCHEMA = v.object({
  uuid: TEXT_SCHEMA,
  title: TEXT_SCHEMA,
  description: BODY_TEXT_SCHEMA,
  ingredients: LINES_SCHEMA,
  instructions: LINES_SCHEMA,
  notes: BODY_TEXT_SCHEMA,
  cookware: BODY_TEXT_SCHEMA,
  nutrition: BODY_TEXT_SCHEMA,
  quantity: TEXT_SCHEMA,
  preparationTime: TEXT_SCHEMA,
  cookingTime: TEXT_SCHEMA,
  inactiveTime: TEXT_SCHEMA,
  totalTime: TEXT_SCHEMA,
  url: TEXT_SCHEMA,
  video: TEXT_SCHEMA,
  rating: NUMBER_SCHEMA,
  favorite: FLAG_SCHEMA,
  categories: createListSchema(NAME_SCHEMA),
  tags: createListSchema(NAME_SCHEMA),
  keywords: TEXT_SCHEMA,
  pictures: createListSchema(TEXT_SCHEMA),
});

async function readFields(json: unknown, { images }: SourceFile): Promise<ForeignFields> {
  const recipe = parseRecord(RECIPE_SCHEMA, json, 'My Recipe Box recipe');
  return {
    identity: { format: 'my-recipe-box', id: recipe.uuid },
    title: recipe.title,
    description: recipe.description,
    source: recipe.url,
    notes: recipe.notes,
    yieldText: recipe.quantity,
    prepTime: recipe.preparationTime,
    cookTime: recipe.cookingTime,
    waitingTime: recipe.inactiveTime,
    totalTime: recipe.totalTime,
    ingredientLines: recipe.ingredients,
    stepLines: recipe.instructions,
    extraFields: [
      { label: 'equipment', text: recipe.cookware },
      { label: 'video', text: recipe.video },
      { label: 'nutrition', text: recipe.nutrition },
    ],
    isFavourite: recipe.favorite,
    rating: recipe.rating,
    tagNames: [...recipe.categories, ...recipe.tags, ...recipe.keywords.split(';')],
    images: await images.readImages(recipe.pictures.filter(isLocalImagePath)),
  };
}

export const MY_RECIPE_BOX_FORMAT = createJsonFormat({
  fileNamePattern: /^recipes_\d+\.json$/i,
  signatures: [
    v.object({ title: v.unknown(), uuid: v.unknown(), preparationTime: v.unknown() }),
    v.object({ title: v.unknown(), ingredients: v.string(), lastModifiedDate: v.unknown() }),
  ],
  readFields,
});
