import * as v from '@badrap/valita';

import { decodeImage, decodeImages } from '@infrastructure/importers/containers/decode-image';
import type { ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { createSourceNameField, parseTimestamp } from '@infrastructure/importers/fields/common-fields';
import {
  createListSchema,
  FLAG_SCHEMA,
  LINES_SCHEMA,
  MARKDOWN_SCHEMA,
  NUMBER_SCHEMA,
  TEXT_SCHEMA,
} from '@infrastructure/importers/fields/field-schemas';
import { parseRecord } from '@infrastructure/validation/parse-record';
import { addFallback } from '@infrastructure/validation/schemas';

import { createJsonFormat } from './json-format';

const PHOTO_SCHEMA = addFallback(v.object({ filename: TEXT_SCHEMA, data: TEXT_SCHEMA }), { filename: '', data: '' });

const RECIPE_SCHEMA = v.object({
  uid: TEXT_SCHEMA,
  name: TEXT_SCHEMA,
  description: MARKDOWN_SCHEMA,
  ingredients: LINES_SCHEMA,
  directions: LINES_SCHEMA,
  notes: MARKDOWN_SCHEMA,
  nutritional_info: MARKDOWN_SCHEMA,
  servings: TEXT_SCHEMA,
  prep_time: TEXT_SCHEMA,
  cook_time: TEXT_SCHEMA,
  total_time: TEXT_SCHEMA,
  difficulty: TEXT_SCHEMA,
  rating: NUMBER_SCHEMA,
  source: TEXT_SCHEMA,
  source_url: TEXT_SCHEMA,
  categories: createListSchema(TEXT_SCHEMA),
  on_favorites: FLAG_SCHEMA,
  created: TEXT_SCHEMA,
  photo_data: TEXT_SCHEMA,
  photo_large: TEXT_SCHEMA,
  photos: createListSchema(PHOTO_SCHEMA),
});

/**
 * `photo_data` is a thumbnail of the cover. If `photo_large` is set, the full-size cover is the photo of that name, or
 * else the first. The thumbnail is used only where the export has no readable full-size cover.
 */
function readImages({ photos, photo_data, photo_large }: v.Infer<typeof RECIPE_SCHEMA>): (Uint8Array | null)[] {
  const cover = photo_large === '' ? undefined : (photos.find(({ filename }) => filename === photo_large) ?? photos[0]);
  const coverImages = cover === undefined ? [] : [decodeImage(cover.data)];
  const thumbnails = coverImages[0] ? [] : decodeImages([photo_data]);
  const otherImages = photos.filter((photo) => photo !== cover).map(({ data }) => decodeImage(data));
  return [...coverImages, ...thumbnails, ...otherImages];
}

function readFields(json: unknown): ForeignFields {
  const recipe = parseRecord(RECIPE_SCHEMA, json, 'Paprika recipe');
  return {
    identity: { format: 'paprika', id: recipe.uid },
    title: recipe.name,
    description: recipe.description,
    source: recipe.source_url || recipe.source,
    notes: recipe.notes,
    yieldText: recipe.servings,
    prepTime: recipe.prep_time,
    cookTime: recipe.cook_time,
    totalTime: recipe.total_time,
    ingredientLines: recipe.ingredients,
    stepLines: recipe.directions,
    extraFields: [
      createSourceNameField(recipe.source, recipe.source_url),
      { label: 'difficulty', text: recipe.difficulty },
      { label: 'nutrition', text: recipe.nutritional_info },
    ],
    isFavourite: recipe.on_favorites,
    rating: recipe.rating,
    tagNames: recipe.categories,
    createdAt: parseTimestamp(recipe.created),
    images: readImages(recipe),
  };
}

export const PAPRIKA_FORMAT = createJsonFormat({
  fileNamePattern: /\.paprikarecipe$/i,
  signatures: [
    v.object({ name: v.unknown(), ingredients: v.string().nullable(), directions: v.string().nullable() }),
    v.object({ uid: v.unknown(), ingredients: v.string().nullable() }),
    v.object({ uid: v.unknown(), directions: v.string().nullable() }),
    v.object({ uid: v.unknown(), cook_time: v.unknown() }),
  ],
  readFields,
});
