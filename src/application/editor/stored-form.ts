import type { RecipeService } from '@application/recipes/recipe-service';
import type { LanguageStore } from '@application/settings/language-store';
import type { RecipeDraft, RecipeForm, StoredForm } from '@domain/drafts/recipe-draft';
import type { IdGenerator } from '@domain/ids/id-generator';
import { DECIMAL_MARKS } from '@domain/languages/language';
import type { DecimalMark } from '@domain/measures/format-quantity';
import { DAMAGED_REVISION_PREFIX } from '@domain/recipes/recipe-identity';

import { keepStoredPhotos, rebaseForm } from './form/rebase-form';
import { convertRecipeToForm } from './form/recipe-to-form';

type FormEdit = Pick<RecipeDraft, 'form' | 'base'>;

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

function isNewlyDamaged(stored: StoredForm | undefined, base: StoredForm | undefined): boolean {
  if (stored === undefined || base === undefined) return false;
  return stored.revisionId !== base.revisionId && stored.revisionId.startsWith(DAMAGED_REVISION_PREFIX);
}

/** Returns `form` with the changes from `base` to `stored`. What a recovery has lost is no change, so `form` restores it. */
export function rebaseDraft({ form, base }: FormEdit, stored?: StoredForm): RecipeForm {
  if (base === undefined || stored === undefined) return form;
  const rebasedForm = isNewlyDamaged(stored, base) ? form : rebaseForm(form, base.form, stored.form);
  return keepStoredPhotos(rebasedForm, { base: base.form, edited: form, stored: stored.form });
}

/** Returns the edit with which an editor continues `draft`. A damaged recipe is no base, because a Merge may repair it. */
export function resumeDraft(draft: FormEdit, stored?: StoredForm): FormEdit {
  return isNewlyDamaged(stored, draft.base) ? draft : { form: rebaseDraft(draft, stored), base: stored };
}
