import cloneDeepWith from 'lodash/cloneDeepWith';

import type { RawRecipe } from '@domain/recipes/content/raw-recipe';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';

/** Group 1 is the kind of target, and group 2 its name. */
const APP_LINK = /\[(recipe|photo):([^[\]]+)\]/g;

/** Returns the body of `raw` with words for the links by which Paprika and Crouton refer to a recipe or a photo. */
export function replaceAppLinks(raw: RawRecipe, labels: RecipeLabels): RawRecipe {
  const { description, notes, ingredientLines, stepLines, extraFields } = raw;
  const formatLink = (_link: string, kind: string, name: string): string =>
    kind === 'recipe' ? labels.formatRecipeReference(name) : labels.formatPhotoReference(name);
  return cloneDeepWith({ description, notes, ingredientLines, stepLines, extraFields }, (value: unknown) =>
    typeof value === 'string' ? value.replace(APP_LINK, formatLink) : undefined,
  ) as RawRecipe;
}
