import type { RecipeService } from '@application/recipes/recipe-service';
import type { LanguageStore } from '@application/settings/language-store';
import type { RecipeDraft, RecipeForm, StoredForm } from '@domain/drafts/recipe-draft';
import type { IdGenerator } from '@domain/ids/id-generator';
import { DECIMAL_MARKS } from '@domain/languages/language';
import type { DecimalMark } from '@domain/measures/format-quantity';
import { DAMAGED_REVISION_PREFIX } from '@domain/recipes/recipe-identity';

import { rebaseForm } from './form/rebase-form';
import { convertRecipeToForm } from './form/recipe-to-form';

export interface StoredFormDependencies {
  readonly recipeService: RecipeService;
  readonly generateId: IdGenerator;
  readonly languageStore: LanguageStore;
}

export function getDecimalMark({ languageStore }: StoredFormDependencies): DecimalMark {
  return DECIMAL_MARKS[languageStore.getState().language];
}

/** Returns undefined if no recipe has `recipeId`. */
export async function findStoredForm(
  dependencies: StoredFormDependencies,
  recipeId: string,
): Promise<StoredForm | undefined> {
  const recipe = await dependencies.recipeService.findRecipe(recipeId);
  if (recipe === null) return undefined;
  const form = convertRecipeToForm(recipe, dependencies.generateId, getDecimalMark(dependencies));
  return { form, revisionId: recipe.revisionId };
}

/** Returns `form` with the changes from `base` to `stored`. What a recovery has lost is no change, so `form` restores it. */
export function rebaseDraft({ form, base }: Pick<RecipeDraft, 'form' | 'base'>, stored?: StoredForm): RecipeForm {
  if (base === undefined || stored === undefined) return form;
  const isNewlyDamaged = stored.revisionId !== base.revisionId && stored.revisionId.startsWith(DAMAGED_REVISION_PREFIX);
  return isNewlyDamaged ? form : rebaseForm(form, base.form, stored.form);
}
