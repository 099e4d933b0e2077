import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import { UNTITLED_RECIPE } from '@domain/recipe-text/content/assemble-recipe-content';
import { buildRecipeContent } from '@domain/recipe-text/content/build-recipe-content';
import type { RawRecipe } from '@domain/recipe-text/content/raw-recipe';
import { selectTagNames } from '@domain/recipe-text/content/select-tag-names';
import { assertTextSize } from '@domain/recipe-text/text-limits';
import type { RecipeContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine, truncateText } from '@domain/text/clean-text';
import type { ForeignLibrary, ForeignRecipe, SkippedRecipe } from '@domain/transfer/foreign-recipe';

/** What a format's reader extracts from one recipe. */
export interface ForeignFields extends RawRecipe {
  readonly isFavourite?: boolean;
  readonly tagNames: readonly string[];
  readonly createdAt?: string | null;
  /** The cover first. Null stands for an image that is missing or damaged. */
  readonly images: readonly (Uint8Array | null)[];
}

/** Refuses lists that cannot fit in a recipe before they are parsed, which is the slow part. */
function assertListSize({ ingredientLines = [], stepLines = [] }: RawRecipe): void {
  const texts = [...ingredientLines, ...stepLines].map((line) => {
    if (typeof line === 'string') return line;
    return 'heading' in line ? line.heading : line.name;
  });
  assertTextSize(texts.join('\n'));
}

function hasBody({ ingredientSections, stepSections, description, notes, source }: RecipeContent): boolean {
  return ingredientSections.length > 0 || stepSections.length > 0 || (description ?? notes ?? source) !== null;
}

function buildForeignRecipe(fields: ForeignFields): ForeignRecipe {
  assertListSize(fields);
  const { tagNames, overflowField } = selectTagNames(fields.tagNames);
  const extraFields = [...(fields.extraFields ?? []), overflowField];
  const images = fields.images.filter((image) => image !== null);
  return {
    kind: 'recipe',
    content: buildRecipeContent({ ...fields, extraFields }),
    isFavourite: fields.isFavourite ?? false,
    tagNames,
    createdAt: fields.createdAt ?? null,
    images,
    unreadableImageCount: fields.images.length - images.length,
  };
}

/** Rethrows any error that is not a fault of the file, such as a cancellation. */
export function getSkipReason(error: unknown): SkippedRecipe['reason'] {
  if (error instanceof LimitExceededError) return 'tooLarge';
  if (error instanceof UnreadableFileError) return 'unreadable';
  throw error;
}

export function createSkippedRecipe(title: string, reason: SkippedRecipe['reason']): SkippedRecipe {
  const shownTitle = truncateText(cleanLine(title), RECIPE_LIMITS.titleLength) || UNTITLED_RECIPE;
  return { kind: 'skipped', title: shownTitle, reason };
}

/**
 * Returns the lazy read of one recipe. A recipe that is damaged, too large or empty is reported as skipped, under
 * `fallbackTitle` if its own title is unknown.
 */
export function createRecipeRead(
  readFields: () => ForeignFields | Promise<ForeignFields>,
  fallbackTitle = '',
): ForeignLibrary[number] {
  return async () => {
    let title = '';
    try {
      const fields = await readFields();
      title = cleanLine(fields.title ?? '');
      const recipe = buildForeignRecipe(fields);
      const isEmpty = title === '' && recipe.images.length === 0 && !hasBody(recipe.content);
      return [isEmpty ? createSkippedRecipe(fallbackTitle, 'empty') : recipe];
    } catch (error) {
      return [createSkippedRecipe(title || fallbackTitle, getSkipReason(error))];
    }
  };
}
