import type { ShoppingRemoval } from '@application/shopping/shopping-store';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { summarizeItem } from '@domain/shopping/summarize-item';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { useOverlays } from '../overlays/overlay-store';

interface Removals {
  readonly removeItems: (items: readonly ShoppingItem[]) => void;
  readonly clearList: () => void;
  readonly removeRecipe: (recipeId: string, title: string) => void;
}

/** Returns functions that take something off the list and offer Undo. */
export function useRemovals(): Removals {
  const strings = useStrings();
  const { shoppingStore, reportError } = useServices();
  const { showRemovalToast } = useOverlays();
  const { deleteItems, clearList, removeRecipe, undoRemoval } = shoppingStore.getState();

  function offerUndo(pendingRemoval: Promise<ShoppingRemoval>, message: string): void {
    pendingRemoval.then((removal) => showRemovalToast(message, () => undoRemoval(removal)), reportError);
  }

  function formatRemovedItems(items: readonly ShoppingItem[]): string {
    const [onlyItem] = items.length === 1 ? items : [];
    const subject = onlyItem ? summarizeItem(onlyItem).name : strings.shopping.formatItemCount(items.length);
    return strings.common.formatRemoved(subject);
  }

  return {
    removeItems: (items) => offerUndo(deleteItems(items.map(({ id }) => id)), formatRemovedItems(items)),

    clearList: () => offerUndo(clearList(), formatRemovedItems(shoppingStore.getState().items)),

    removeRecipe: (recipeId, title) => offerUndo(removeRecipe(recipeId), strings.shopping.formatTakenOff(title)),
  };
}
