import difference from 'lodash/difference';
import type { ReactNode } from 'react';

import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { useDeleteRecipes } from './use-delete-recipes';

interface Props {
  readonly recipeIds: readonly string[];
  /** Those of `recipeIds` that belong to favourites. */
  readonly favouriteIds: readonly string[];
}

export function MoreActionsSheet({ recipeIds, favouriteIds }: Props): ReactNode {
  const strings = useStrings();
  const { recipeService, selectionStore } = useServices();
  const { showToast, showRemovalToast } = useOverlays();
  const confirmDeletion = useDeleteRecipes(recipeIds);
  const otherIds = difference(recipeIds, favouriteIds);

  async function setFavourite(changedIds: readonly string[], isFavourite: boolean): Promise<void> {
    await recipeService.setFavourite(changedIds, isFavourite);
    selectionStore.getState().completeAction(recipeIds);
    const undoChange = (): Promise<void> => recipeService.setFavourite(changedIds, !isFavourite);
    if (isFavourite) showToast(strings.organise.formatFavouritesAdded(changedIds.length), undoChange);
    else showRemovalToast(strings.organise.formatFavouritesRemoved(changedIds.length), undoChange);
  }

  return (
    <MenuSheet title={strings.common.formatRecipeCount(recipeIds.length)}>
      {otherIds.length > 0 && (
        <MenuItem
          icon="heart-outline"
          label={strings.organise.addFavourites}
          onPress={() => setFavourite(otherIds, true)}
        />
      )}
      {favouriteIds.length > 0 && (
        <MenuItem
          icon="heart-dislike-outline"
          label={strings.organise.removeFavourites}
          onPress={() => setFavourite(favouriteIds, false)}
        />
      )}
      <MenuItem icon="trash-outline" label={strings.common.delete} isDestructive onPress={confirmDeletion} />
    </MenuSheet>
  );
}
