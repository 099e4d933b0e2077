import {
  type ForeignIdentity,
  type ForeignLibrary,
  type ForeignRecipe,
  NO_FOREIGN_IDENTITY,
  type SkippedRecipe,
} from '@domain/backup/foreign-recipe';
import { LimitExceededError, UnreadableFileError, type UnreadableFileReason } from '@domain/errors/errors';
import { isInRange } from '@domain/errors/number-range';
import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import { buildRecipeContent } from '@domain/recipes/content/build-recipe-content';
import type { ExtraField, RawRecipe } from '@domain/recipes/content/raw-recipe';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import { selectTagNames } from '@domain/recipes/content/select-tag-names';
import type { RecipeContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine, truncateText } from '@domain/text/clean-text';

import { replaceAppLinks } from './app-links';

/** What a format's reader extracts from one recipe. */
export interface ForeignFields extends RawRecipe, Pick<ForeignRecipe, 'imageStepIndexes' | 'roleGuess'> {
  readonly isFavourite?: boolean;
  /** The cook's own stars out of five. A value that rounds to 0 means that the recipe is not rated. */
  readonly rating?: number;
  /** The name of the format, which is stored and never changes, and the recipe's id in that app. */
  readonly identity?: { readonly format: string; readonly id: string };
  readonly tagNames: readonly string[];
  readonly createdAt?: string | null;
  /** The cover first. Null stands for an image that is missing or damaged. */
  readonly images: readonly (Uint8Array | null)[];
}

const SKIP_REASONS: Partial<Record<UnreadableFileReason, SkippedRecipe['reason']>> = {
  empty: 'empty',
  notUtf8: 'notUtf8',
  textTooLong: 'tooLarge',
  unknownColumns: 'noRecipe',
  unknownFormat: 'noRecipe',
};

/** Refuses lists that cannot fit in a recipe before they are parsed, which is the slow part. */
function assertListSize({ ingredientLines = [], stepLines = [] }: RawRecipe): void {
  const texts = [...ingredientLines, ...stepLines].map((line) => {
    if (typeof line === 'string') return line;
    if ('text' in line) return line.text;
    return 'heading' in line ? line.heading : line.name;
  });
  assertTextSize(texts.join('\n'));
}

function hasBody({ ingredientSections, stepSections, description, notes, source }: RecipeContent): boolean {
  return ingredientSections.length > 0 || stepSections.length > 0 || (description ?? notes ?? source) !== null;
}

function getForeignIdentity({ identity }: ForeignFields): ForeignIdentity {
  const foreignId = cleanLine(identity?.id ?? '');
  const isValid = identity !== undefined && foreignId !== '' && foreignId.length <= RECIPE_LIMITS.foreignIdLength;
  return isValid ? { foreignFormat: identity.format, foreignId } : NO_FOREIGN_IDENTITY;
}

/** A `value` above five stars is on an unknown scale, so it goes to the notes. */
function convertRating(value = 0): { rating: number | null; ratingField: ExtraField } {
  const starCount = Math.round(value);
  return {
    rating: isInRange(starCount, RECIPE_LIMITS.rating) ? starCount : null,
    ratingField: { label: 'rating', text: starCount > RECIPE_LIMITS.rating.max ? String(value) : '' },
  };
}

export function selectReadableImages(
  allImages: ForeignFields['images'],
): Pick<ForeignRecipe, 'images' | 'unreadableImageCount'> {
  const images = allImages.filter((image) => image !== null);
  return { images, unreadableImageCount: allImages.length - images.length };
}

function buildForeignRecipe(fields: ForeignFields, labels: RecipeLabels): ForeignRecipe {
  assertListSize(fields);
  const { tagNames, overflowField } = selectTagNames(fields.tagNames);
  const { rating, ratingField } = convertRating(fields.rating);
  const extraFields = [...(fields.extraFields ?? []), ratingField, overflowField];
  return {
    kind: 'recipe',
    content: buildRecipeContent({ ...fields, ...replaceAppLinks({ ...fields, extraFields }, labels) }, labels),
    isFavourite: fields.isFavourite ?? false,
    rating,
    ...getForeignIdentity(fields),
    tagNames,
    createdAt: fields.createdAt ?? null,
    ...selectReadableImages(fields.images),
    imageStepIndexes: fields.imageStepIndexes?.filter((_stepIndex, index) => fields.images[index] !== null),
    roleGuess: fields.roleGuess,
  };
}

/** Rethrows any error that is not a fault of the file, such as a cancellation. */
export function getSkipReason(error: unknown): SkippedRecipe['reason'] {
  if (error instanceof LimitExceededError) return 'tooLarge';
  if (error instanceof UnreadableFileError) return SKIP_REASONS[error.reason] ?? 'unreadable';
  throw error;
}

export function createSkippedRecipe(
  title: string,
  reason: SkippedRecipe['reason'],
  labels: RecipeLabels,
): SkippedRecipe {
  const shownTitle = truncateText(cleanLine(title), RECIPE_LIMITS.titleLength) || labels.formatFallbackTitle([]);
  return { kind: 'skipped', title: shownTitle, reason };
}

/**
 * Returns the lazy read of one recipe. A recipe that is damaged, too large or empty is reported as skipped, under
 * `fallbackTitle` if its own title is unknown.
 */
export function createLazyRecipeReader(
  readFields: (labels: RecipeLabels) => ForeignFields | Promise<ForeignFields>,
  fallbackTitle = '',
): ForeignLibrary[number] {
  return async (labels) => {
    let title = '';
    try {
      const fields = await readFields(labels);
      title = cleanLine(fields.title ?? '');
      const recipe = buildForeignRecipe(fields, labels);
      const isEmpty = title === '' && recipe.images.length === 0 && !hasBody(recipe.content);
      return [isEmpty ? createSkippedRecipe(fallbackTitle, 'empty', labels) : recipe];
    } catch (error) {
      return [createSkippedRecipe(title || fallbackTitle, getSkipReason(error), labels)];
    }
  };
}
