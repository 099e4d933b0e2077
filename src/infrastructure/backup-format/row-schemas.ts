// Most records of a manifest are rows. Interpreted, `v.object` takes three times as long for them as these checks.
import * as v from '@badrap/valita';

import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { allowNull, createShortArraySchema, nestFirstIssue, validateValue } from '@infrastructure/validation/schemas';

export const PHOTOS_SCHEMA = createShortArraySchema(
  v.object({
    fileName: v.string(),
    width: v.number(),
    height: v.number(),
    crc32: allowNull(v.number().assert((value) => value === value >>> 0, 'Expected an unsigned 32-bit integer')),
    sha256: allowNull(v.string().assert((text) => /^[\da-f]{64}$/.test(text), 'Expected 64 lower-case hex digits')),
  }),
  RECIPE_LIMITS.storedPhotoCount,
);

export const INGREDIENT_SCHEMA: v.Type<IngredientContent> = v
  .record()
  .chain(({ quantity = null, quantityMax = null, unit = null, name, note = null }) => {
    if (quantity !== null && typeof quantity !== 'number') return v.err('Expected quantity to be a number');
    if (quantityMax !== null && typeof quantityMax !== 'number') return v.err('Expected quantityMax to be a number');
    if (unit !== null && typeof unit !== 'string') return v.err('Expected unit to be a string');
    if (typeof name !== 'string') return v.err('Expected name to be a string');
    if (note !== null && typeof note !== 'string') return v.err('Expected note to be a string');
    return v.ok({ quantity, quantityMax, unit, name, note });
  });

export const STEP_SCHEMA = v.record().chain(({ text, timerSeconds = null, photos }) => {
  if (typeof text !== 'string') return v.err('Expected text to be a string');
  if (timerSeconds !== null && typeof timerSeconds !== 'number') return v.err('Expected timerSeconds to be a number');
  const result = validateValue(PHOTOS_SCHEMA, photos);
  return result.ok ? v.ok({ text, timerSeconds, photos: result.value }) : nestFirstIssue(result, 'photos');
});
