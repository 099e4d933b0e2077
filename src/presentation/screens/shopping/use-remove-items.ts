import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

/** Returns a function that deletes items and offers Undo. */
export function useRemoveItems(): (items: readonly ShoppingItem[]) => void {
  const { shoppingStore, reportError } = useServices();
  const { showUndoToast } = useOverlays();

  return (items) => {
    const { deleteItems, restoreItems } = shoppingStore.getState();
    const singleName = items.length === 1 ? items[0]?.name : undefined;
    const message = strings.common.formatRemoved(singleName ?? strings.shopping.formatItemCount(items.length));
    const undoDeletion = (): void => void restoreItems(items).catch(reportError);
    deleteItems(items.map((item) => item.id)).then(() => showUndoToast(message, undoDeletion), reportError);
  };
}
