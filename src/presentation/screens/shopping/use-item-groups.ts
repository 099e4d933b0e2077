import partition from 'lodash/partition';
import { useStore } from 'zustand';

import type { ShoppingGroup } from '@domain/shopping/format-shopping-item';
import { groupByAisle } from '@domain/shopping/shopping-profile';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';

/** Returns the list in the chosen order. The checked items come last in either. */
export function useItemGroups(): ShoppingGroup[] {
  const { shopping } = useStrings();
  const { items, profile } = useStore(useServices().shoppingStore);
  const [order] = useSetting('shoppingOrder');
  const [checkedItems, uncheckedItems] = partition(items, (item) => item.checked);
  const uncheckedGroups =
    order === 'aisle'
      ? groupByAisle(profile, uncheckedItems).map((group) => ({
          title: shopping.aisles[group.aisle],
          rows: group.items,
        }))
      : [{ title: shopping.toBuy, rows: uncheckedItems }];
  return [...uncheckedGroups, { title: shopping.checked, rows: checkedItems }];
}
