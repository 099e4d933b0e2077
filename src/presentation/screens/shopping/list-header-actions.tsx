import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatShoppingList } from '@domain/shopping/format-shopping-item';
import { IconButton } from '@presentation/components/controls/icon-button';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';

import { groupItems } from './group-items';
import { ListMenuSheet } from './sheets/list-menu-sheet';

export function ListHeaderActions(): ReactNode {
  const { shopping } = useStrings();
  const { sharing, shoppingStore } = useServices();
  const { openSheet } = useOverlays();
  const [order] = useSetting('shoppingOrder');
  const hasItems = useStore(shoppingStore, ({ items }) => items.length > 0);

  const shareList = useExclusiveAction(() => {
    const groups = groupItems(shoppingStore.getState(), order, shopping);
    // The checkboxes already say what is left to buy, so only aisles need headings.
    const sharedGroups = order === 'aisle' ? groups : groups.map(({ rows }) => ({ title: null, rows }));
    return sharing.shareText(formatShoppingList(sharedGroups, shopping.amountLabels));
  });

  return (
    <>
      {hasItems && <IconButton icon="share-outline" label={shopping.share} onPress={shareList} />}
      <IconButton icon="ellipsis-horizontal" label={shopping.menu} onPress={() => openSheet(<ListMenuSheet />)} />
    </>
  );
}
