import { useStore } from 'zustand';

import type { AmountView } from '@domain/amounts/amount-view';
import type { CookingProgress } from '@domain/cooking/cooking-progress';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';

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
