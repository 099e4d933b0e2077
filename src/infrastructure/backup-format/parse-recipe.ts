// Recipes are nearly all of a manifest. They have no valita schema, because an interpreter runs one several times slower
// than these functions. Like a schema, they check only types and array lengths: the rules are in `assertValidRecipe`.
import { getLegacyOriginId, getLegacyRevisionId } from '@domain/backup/derived-identity';
import { getRecipeContent, type ManifestPhoto, type ManifestRecipe } from '@domain/backup/manifest';
import { UnreadableFileError } from '@domain/errors/errors';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { CARD_PATTERNS } from '@domain/recipes/card-style';
import type { ChangeCounts } from '@domain/recipes/change-counts';
import { getContentKey } from '@domain/recipes/content-key';
import type { CookingEntry } from '@domain/recipes/cooking-log';
import type { CustomStepLength } from '@domain/recipes/custom-step-lengths';
import type { RecipeVersion } from '@domain/recipes/recipe';
import type { IngredientSectionContent, RecipeContent, StepContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';
import { memoizeRecent } from '@domain/text/memoize-recent';
import { parseTimestamp } from '@domain/validation/field-assertions';
import { assertValidRecipe, assertValidTagName } from '@domain/validation/record-assertions';
import { isJsonObject, isRecordError, type JsonObject } from '@infrastructure/validation/schemas';

import {
  createFieldError,
  parseBoolean,
  parseEnum,
  parseNullableNumber,
  parseNullableString,
  parseNullableTimestamp,
  parseNumber,
  parseObjects,
  parseString,
  parseStrings,
} from './field-parsers';

const SHA256_PATTERN = /^[\da-f]{64}$/;

/** Memoised, because the recipes repeat a few names. */
export const parseTagName = memoizeRecent(
  (name: string): string => {
    assertValidTagName(name);
    return cleanLine(name);
  },
  (name) => name,
);

function parsePhoto(photo: JsonObject): ManifestPhoto {
  const crc32 = parseNullableNumber('crc32', photo.crc32);
  const sha256 = parseNullableString('sha256', photo.sha256);
  if (crc32 !== null && crc32 !== crc32 >>> 0) throw createFieldError('crc32', 'an unsigned 32-bit integer');
  if (sha256 !== null && !SHA256_PATTERN.test(sha256)) throw createFieldError('sha256', '64 lower-case hex digits');
  return {
    fileName: parseString('fileName', photo.fileName),
    width: parseNumber('width', photo.width),
    height: parseNumber('height', photo.height),
    crc32,
    sha256,
  };
}

export function parseIngredient({ quantity, quantityMax, unit, name, note }: JsonObject): IngredientContent {
  return {
    quantity: parseNullableNumber('quantity', quantity),
    quantityMax: parseNullableNumber('quantityMax', quantityMax),
    unit: parseNullableString('unit', unit),
    name: parseString('name', name),
    note: parseNullableString('note', note),
  };
}

function parseStepContent({ text, timerSeconds }: JsonObject): StepContent {
  return { text: parseString('text', text), timerSeconds: parseNullableNumber('timerSeconds', timerSeconds) };
}

function parseStepWithPhotos(step: JsonObject): StepContent & { photos: ManifestPhoto[] } {
  const { text, timerSeconds } = parseStepContent(step);
  return {
    text,
    timerSeconds,
    photos: parseObjects('photos', step.photos, parsePhoto, RECIPE_LIMITS.storedPhotoCount),
  };
}

function parseIngredientSection({ title, ingredients }: JsonObject): IngredientSectionContent {
  return {
    title: parseNullableString('title', title),
    ingredients: parseObjects('ingredients', ingredients, parseIngredient, RECIPE_LIMITS.rowCount),
  };
}

function parseStepSection<Step>(
  { title, steps }: JsonObject,
  parseStep: (step: JsonObject) => Step,
): { title: string | null; steps: Step[] } {
  return {
    title: parseNullableString('title', title),
    steps: parseObjects('steps', steps, parseStep, RECIPE_LIMITS.rowCount),
  };
}

function parseSection(section: JsonObject): ManifestRecipe['sections'][number] {
  const { kind } = section;
  if (kind === 'ingredient') return { kind, ...parseIngredientSection(section) };
  if (kind === 'step') return { kind, ...parseStepSection(section, parseStepWithPhotos) };
  throw createFieldError('kind', '"ingredient" or "step"');
}

function parseContentFields(record: JsonObject): Omit<RecipeContent, 'ingredientSections' | 'stepSections'> {
  const { hasServingCount = true } = record;
  return {
    title: parseString('title', record.title),
    description: parseNullableString('description', record.description),
    source: parseNullableString('source', record.source),
    notes: parseNullableString('notes', record.notes),
    prepMinutes: parseNullableNumber('prepMinutes', record.prepMinutes),
    cookMinutes: parseNullableNumber('cookMinutes', record.cookMinutes),
    waitingMinutes: parseNullableNumber('waitingMinutes', record.waitingMinutes),
    servings: parseNumber('servings', record.servings),
    hasServingCount: parseBoolean('hasServingCount', hasServingCount),
    yieldText: parseNullableString('yieldText', record.yieldText),
  };
}

function parseVersion({ savedAt, content }: JsonObject): RecipeVersion {
  if (!isJsonObject(content)) throw createFieldError('content', 'an object');
  return {
    savedAt: parseTimestamp('savedAt', savedAt),
    content: {
      ...parseContentFields(content),
      ingredientSections: parseObjects('ingredientSections', content.ingredientSections, parseIngredientSection),
      stepSections: parseObjects('stepSections', content.stepSections, (section) =>
        parseStepSection(section, parseStepContent),
      ),
    },
  };
}

function parseCookingEntry({ id, cookedAt, note, isDeleted = false }: JsonObject): CookingEntry {
  return {
    id: parseString('id', id),
    cookedAt: parseTimestamp('cookedAt', cookedAt),
    note: parseNullableString('note', note),
    isDeleted: parseBoolean('isDeleted', isDeleted),
  };
}

function parseStepLength({ stepKey, minutes, changedAt }: JsonObject): CustomStepLength {
  return {
    stepKey: parseString('stepKey', stepKey),
    minutes: parseNullableNumber('minutes', minutes),
    changedAt: parseTimestamp('changedAt', changedAt),
  };
}

function parseChangeCounts(counts: unknown = {}): ChangeCounts {
  if (isJsonObject(counts) && Object.values(counts).every(Number.isInteger)) return counts as ChangeCounts;
  throw createFieldError('changeCounts', 'an object of integers');
}

function parseRecipeFields(record: unknown): ManifestRecipe {
  if (!isJsonObject(record)) throw createFieldError('record', 'an object');
  const { originId = '', revisionId = '', ancestorIds = [] } = record;
  const { isFavourite = false, cookingLog = [], stepLengths = [], earlierVersions = [] } = record;
  return {
    ...parseContentFields(record),
    id: parseString('id', record.id),
    isFavourite: parseBoolean('isFavourite', isFavourite),
    rating: parseNullableNumber('rating', record.rating),
    changeCounts: parseChangeCounts(record.changeCounts),
    originId: parseString('originId', originId),
    revisionId: parseString('revisionId', revisionId),
    ancestorIds: parseStrings('ancestorIds', ancestorIds, RECIPE_LIMITS.ancestorCount),
    cardColor: parseString('cardColor', record.cardColor),
    cardPattern: parseEnum('cardPattern', record.cardPattern, CARD_PATTERNS),
    createdAt: parseTimestamp('createdAt', record.createdAt),
    updatedAt: parseTimestamp('updatedAt', record.updatedAt),
    lastCookedAt: parseNullableTimestamp('lastCookedAt', record.lastCookedAt),
    cookingLog: parseObjects('cookingLog', cookingLog, parseCookingEntry, RECIPE_LIMITS.cookingEntryCount),
    stepLengths: parseObjects('stepLengths', stepLengths, parseStepLength, RECIPE_LIMITS.rowCount),
    tags: parseStrings('tags', record.tags).map(parseTagName),
    coverPhotos: parseObjects('coverPhotos', record.coverPhotos, parsePhoto, RECIPE_LIMITS.storedPhotoCount),
    sections: parseObjects('sections', record.sections, parseSection),
    earlierVersions: parseObjects('earlierVersions', earlierVersions, parseVersion, RECIPE_LIMITS.versionCount),
  };
}

function addMissingIdentity(recipe: ManifestRecipe): ManifestRecipe {
  if (recipe.originId !== '' && recipe.revisionId !== '') return recipe;
  return {
    ...recipe,
    originId: recipe.originId || getLegacyOriginId(recipe),
    revisionId: getLegacyRevisionId(recipe.title, getContentKey(getRecipeContent(recipe))),
  };
}

/** Validates the manifest's `record` at `index`, and adds its defaults. Throws `UnreadableFileError`. */
export function parseRecipe(record: unknown, index: number): ManifestRecipe {
  try {
    const recipe = addMissingIdentity(parseRecipeFields(record));
    assertValidRecipe(recipe, recipe.sections);
    return recipe;
  } catch (cause) {
    if (!isRecordError(cause)) throw cause;
    throw new UnreadableFileError(`Invalid recipe ${index}: ${cause.message}`, { cause, reason: 'invalidManifest' });
  }
}
