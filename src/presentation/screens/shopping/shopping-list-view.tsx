import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SHOPPING_ORDERS } from '@domain/settings/settings';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { BarView } from '@presentation/components/base/app-text';
import { Chip } from '@presentation/components/controls/chip';
import { TextButton } from '@presentation/components/controls/text-button';
import { MessageView } from '@presentation/components/layout/message-view';
import { RowList, type RowListRef, scrollToRow } from '@presentation/components/layout/row-list';
import { useRemovals } from '@presentation/components/shopping/use-removals';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';
import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

import { AddItemField } from './add-item-field';
import { groupItems } from './group-items';
import { ShoppingRow } from './shopping-row';

export function ShoppingListView(): ReactNode {
  const { shopping } = useStrings();
  const { shoppingStore } = useServices();
  const { items, profile } = useStore(shoppingStore);
  const [selectedOrder, setOrder] = useSetting('shoppingOrder');
  const { removeItems } = useRemovals();
  const listRef = useRef<RowListRef<ShoppingItem>>(null);
  const scrollToNewestItem = (): void => scrollToRow(listRef.current, shoppingStore.getState().items[0]);

  return (
    <>
      <View style={styles.controls}>
        <AddItemField onAdded={scrollToNewestItem}>
          {items.length > 0 && (
            <BarView style={styles.toolbar}>
              <View style={styles.orders}>
                {SHOPPING_ORDERS.map((order) => (
                  <Chip
                    key={order}
                    label={shopping.orders[order]}
                    isSelected={order === selectedOrder}
                    onPress={() => {
                      setOrder(order);
                      listRef.current?.scrollToOffset({ offset: 0 });
                    }}
                  />
                ))}
              </View>
              <TextButton
                label={shopping.clearChecked}
                disabled={!items.at(-1)?.checked}
                onPress={() => removeItems(items.filter((item) => item.checked))}
              />
            </BarView>
          )}
        </AddItemField>
      </View>
      {items.length === 0 ? (
        <MessageView icon="cart-outline" title={shopping.empty} help={shopping.emptyHelp} />
      ) : (
        <RowList
          ref={listRef}
          groups={groupItems({ items, profile }, selectedOrder, shopping)}
          getRowKey={(item) => item.id}
          renderRow={(item) => <ShoppingRow item={item} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  orders: { flexDirection: 'row', gap: SPACING.sm },
});
