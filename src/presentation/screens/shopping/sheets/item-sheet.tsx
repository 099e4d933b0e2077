import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatShoppingItem } from '@domain/shopping/format-shopping-item';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { getItemAisle, isStaple, type ProductChoice } from '@domain/shopping/shopping-profile';
import { getItemProductKey, summarizeItem } from '@domain/shopping/summarize-item';
import { ListRow } from '@presentation/components/controls/list-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { ChoiceSheet, MenuItem } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useRemovals } from '@presentation/components/shopping/use-removals';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { EditItemSheet } from './edit-item-sheet';
import { ItemSources } from './item-sources';

interface Props {
  readonly item: ShoppingItem;
}

export function ItemSheet({ item }: Props): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const { removeItems } = useRemovals();
  const { shoppingStore, reportError } = useServices();
  const profile = useStore(shoppingStore, (state) => state.profile);
  const product = { productKey: getItemProductKey(item), name: summarizeItem(item).name };
  const itemAisle = getItemAisle(profile, item);
  const isItemStaple = isStaple(profile, product.productKey);

  function updateChoice(fields: Partial<ProductChoice>): void {
    shoppingStore
      .getState()
      .updateProductChoice({ ...product, ...fields })
      .catch(reportError);
  }

  function openAisleSheet(): void {
    openSheet(
      <ChoiceSheet
        title={strings.shopping.formatAisleTitle(product.name)}
        values={profile.aisleOrder}
        labels={strings.shopping.aisles}
        selectedValue={itemAisle}
        onSelect={(aisle) => updateChoice({ aisle })}
      />,
    );
  }

  return (
    <Sheet title={formatShoppingItem(item, strings.shopping.amountLabels)}>
      <ItemSources item={item} />
      <RowGroup>
        <ListRow
          icon="create-outline"
          label={strings.shopping.editItem}
          onPress={() => openSheet(<EditItemSheet item={item} />)}
        />
        <ListRow
          icon="storefront-outline"
          label={strings.shopping.aisle}
          value={strings.shopping.aisles[itemAisle]}
          hasChevron
          onPress={openAisleSheet}
        />
        <ListRow
          role="switch"
          aria-checked={isItemStaple}
          hasCheckbox
          label={strings.shopping.staples}
          help={strings.shopping.stapleHelp}
          onPress={() => updateChoice({ isStaple: !isItemStaple })}
        />
        <MenuItem
          icon="trash-outline"
          label={strings.common.delete}
          isDestructive
          onPress={() => removeItems([item])}
        />
      </RowGroup>
    </Sheet>
  );
}
