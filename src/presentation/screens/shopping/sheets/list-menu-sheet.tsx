import { type ReactNode, useState } from 'react';

import { listRecipeIds } from '@domain/shopping/entries/recipe-contributions';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useRemovals } from '@presentation/components/shopping/use-removals';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { AisleOrderSheet } from './aisle-order-sheet';
import { SourceRow } from './source-row';
import { StaplesSheet } from './staples-sheet';

export function ListMenuSheet(): ReactNode {
  const { shopping } = useStrings();
  const { openSheet } = useOverlays();
  const { clearList } = useRemovals();
  const [{ items, sourceTitles }] = useState(useServices().shoppingStore.getState);
  const recipeIds = listRecipeIds(items);

  function openRecipes(): void {
    openSheet(
      <MenuSheet title={shopping.listedRecipes}>
        {recipeIds.map((recipeId) => (
          <SourceRow
            key={recipeId}
            title={sourceTitles.get(recipeId) ?? shopping.deletedRecipe}
            lines={[]}
            recipeId={recipeId}
          />
        ))}
      </MenuSheet>,
    );
  }

  function confirmClearAll(): void {
    openSheet(
      <ConfirmSheet
        title={shopping.clearAllTitle}
        message={shopping.formatClearAllHelp(items.length)}
        confirmLabel={shopping.clearAll}
        onConfirm={clearList}
      />,
    );
  }

  return (
    <MenuSheet title={shopping.menu}>
      {recipeIds.length > 0 && <MenuItem icon="book-outline" label={shopping.listedRecipes} onPress={openRecipes} />}
      <MenuItem
        icon="swap-vertical-outline"
        label={shopping.reorderAisles}
        onPress={() => openSheet(<AisleOrderSheet />)}
      />
      <MenuItem icon="home-outline" label={shopping.staples} onPress={() => openSheet(<StaplesSheet />)} />
      {items.length > 0 && (
        <MenuItem icon="trash-outline" label={shopping.clearAll} isDestructive onPress={confirmClearAll} />
      )}
    </MenuSheet>
  );
}
