import partition from 'lodash/partition';

import type { Settings } from '@domain/settings/settings';
import type { ShoppingGroup } from '@domain/shopping/format-shopping-item';
import type { ShoppingList } from '@domain/shopping/shopping-list';
import { groupByAisle, type ShoppingProfile } from '@domain/shopping/shopping-profile';
import type { Strings } from '@presentation/i18n/strings';

/** Returns the list in `order`. The checked items come last in either. */
export function groupItems(
  { items, profile }: { readonly items: ShoppingList; readonly profile: ShoppingProfile },
  order: Settings['shoppingOrder'],
  strings: Strings['shopping'],
): ShoppingGroup[] {
  const [checkedItems, uncheckedItems] = partition(items, (item) => item.checked);
  const uncheckedGroups =
    order === 'aisle'
      ? groupByAisle(profile, uncheckedItems).map((group) => ({
          title: strings.aisles[group.aisle],
          rows: group.items,
        }))
      : [{ title: strings.toBuy, rows: uncheckedItems }];
  return [...uncheckedGroups, { title: strings.checked, rows: checkedItems }];
}
