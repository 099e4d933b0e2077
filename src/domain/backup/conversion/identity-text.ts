import { type RecipeLabels, removeLabels } from '@domain/recipes/content/recipe-labels';
import { getContentKey } from '@domain/recipes/content-key';

import type { ForeignLibrary, ForeignRecipe, SkippedRecipe } from '../foreign-recipe';

export interface IdentifiedRecipe extends ForeignRecipe {
  /** The input of the recipe's content hash. It is the same in every interface language. */
  readonly identityText: string;
}

/** The words that a reader writes inside the file's own text, where `removeLabels` cannot find them. */
const INLINE_LABEL_KEYS: ReadonlySet<PropertyKey> = new Set<keyof RecipeLabels>([
  'optional',
  'formatDuration',
  'formatFallbackTitle',
  'formatPhotoReference',
  'formatRecipeReference',
]);

function getIdentityText({ content, images }: ForeignRecipe): string {
  return JSON.stringify([
    content.title,
    getContentKey({ ...content, notes: content.notes && removeLabels(content.notes) }),
    images.map(({ length }) => length),
  ]);
}

/** Reads with `labels`. If the reader takes an inline word, a second read with `identityLabels` gives the identities. */
export async function readIdentifiedRecipes(
  readRecipes: ForeignLibrary[number],
  labels: RecipeLabels,
  identityLabels: RecipeLabels,
): Promise<(IdentifiedRecipe | SkippedRecipe)[]> {
  const usedKeys = new Set<keyof RecipeLabels>();
  const recipes = await readRecipes(
    new Proxy(labels, {
      get(target, key: keyof RecipeLabels): unknown {
        usedKeys.add(key);
        return target[key];
      },
    }),
  );
  const hasTranslatedText = [...usedKeys].some(
    (key) => INLINE_LABEL_KEYS.has(key) && labels[key] !== identityLabels[key],
  );
  const identityRecipes = hasTranslatedText ? await readRecipes(identityLabels) : recipes;

  return recipes.map((recipe, index) => {
    if (recipe.kind === 'skipped') return recipe;
    // Longer labels can take the notes past their limit, which skips the recipe in the second read only.
    const identityRecipe = identityRecipes[index];
    return { ...recipe, identityText: getIdentityText(identityRecipe?.kind === 'recipe' ? identityRecipe : recipe) };
  });
}
