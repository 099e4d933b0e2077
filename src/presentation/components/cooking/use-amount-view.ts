import { useStore } from 'zustand';

import type { CookingProgress } from '@domain/cooking/cooking-progress';
import type { AmountView } from '@domain/measures/amount-view';
import type { Recipe } from '@domain/recipes/recipe';
import { getRecipeView, type RecipeView } from '@domain/recipes/view/recipe-view';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';

/** Selects from the progress of `recipeId`, which is undefined while none is stored. */
export function useCookingProgress<Slice>(
  recipeId: string,
  selector: (progress: CookingProgress | undefined) => Slice,
): Slice {
  return useStore(useServices().cookingStore, ({ progressList }) =>
    selector(progressList.find((progress) => progress.recipeId === recipeId)),
  );
}

export function useAmountView(recipeId: string): AmountView {
  const scaleFactor = useCookingProgress(recipeId, (progress) => progress?.scaleFactor ?? 1);
  const [unitSystem] = useSetting('unitSystem');
  return { scaleFactor, unitSystem };
}

export function useRecipeView(recipe: Recipe): RecipeView {
  const strings = useStrings();
  return {
    ...getRecipeView(recipe, useAmountView(recipe.id)),
    decimalMark: strings.decimalMark,
    unscaledMark: strings.detail.notScaled,
    formatServings: (countText, count = Infinity) => strings.scaling.formatServings(count, countText),
  };
}
