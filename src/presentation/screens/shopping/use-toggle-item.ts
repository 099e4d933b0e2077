import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { summarizeItem } from '@domain/shopping/summarize-item';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

/** Returns a function that toggles an item. Checking offers Undo, because the row moves to the end of the list. */
export function useToggleItem(): (item: ShoppingItem) => void {
  const { shopping } = useStrings();
  const { shoppingStore, system, reportError } = useServices();
  const { showToast, hideToast } = useOverlays();
  const { toggleItem } = shoppingStore.getState();

  async function uncheckItem(itemId: string): Promise<void> {
    if (shoppingStore.getState().items.some(({ id, checked }) => id === itemId && checked)) await toggleItem(itemId);
  }

  return (item) => {
    system.playSelectionHaptic();
    toggleItem(item.id).then(() => {
      if (item.checked) hideToast('undoToast');
      else showToast(shopping.formatChecked(summarizeItem(item).name), () => uncheckItem(item.id));
    }, reportError);
  };
}
