import partition from 'lodash/partition';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatShoppingList } from '@domain/shopping/format-shopping-item';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { BarView } from '@presentation/components/base/app-text';
import { Chip } from '@presentation/components/controls/chip';
import { IconButton } from '@presentation/components/controls/icon-button';
import { MessageView } from '@presentation/components/layout/message-view';
import { RowList, type RowListRef } from '@presentation/components/layout/row-list';
import { Screen } from '@presentation/components/layout/screen';
import { TabHeader } from '@presentation/components/layout/screen-header';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

import { AddItemField } from './add-item-field';
import { ShoppingRow } from './shopping-row';
import { useRemoveItems } from './use-remove-items';

export function ShoppingScreen(): ReactNode {
  const { shoppingStore, sharing, reportError } = useServices();
  const items = useStore(shoppingStore, (state) => state.items);
  const { openSheet } = useOverlays();
  const removeItems = useRemoveItems();
  const listRef = useRef<RowListRef<ShoppingItem>>(null);
  const [checkedItems, uncheckedItems] = partition(items, (item) => item.checked);

  function confirmClearAll(): void {
    openSheet(
      <ConfirmSheet
        title={strings.shopping.clearAllTitle}
        message={strings.shopping.formatClearAllHelp(items.length)}
        confirmLabel={strings.shopping.clearAll}
        onConfirm={() => removeItems(items)}
      />,
    );
  }

  function shareList(): void {
    sharing.shareText(formatShoppingList(items)).catch(reportError);
  }

  return (
    <Screen unpaddedEdges={['bottom']}>
      <View style={CONTENT_COLUMN}>
        <TabHeader title={strings.common.tabs.Shopping}>
          {uncheckedItems.length > 0 && (
            <IconButton icon="share-outline" label={strings.shopping.share} onPress={shareList} />
          )}
        </TabHeader>
        <View style={styles.controls}>
          <AddItemField onAdd={() => listRef.current?.scrollToOffset({ offset: 0 })} />
          {items.length > 0 && (
            <BarView style={styles.clearButtons}>
              <Chip
                label={strings.shopping.clearChecked}
                disabled={checkedItems.length === 0}
                onPress={() => removeItems(checkedItems)}
              />
              <Chip label={strings.shopping.clearAll} color="danger" onPress={confirmClearAll} />
            </BarView>
          )}
        </View>
      </View>
      {items.length === 0 ? (
        <MessageView icon="cart-outline" title={strings.shopping.empty} help={strings.shopping.emptyHelp} />
      ) : (
        <RowList
          ref={listRef}
          groups={[
            { title: strings.shopping.toBuy, rows: uncheckedItems },
            { title: strings.shopping.checked, rows: checkedItems },
          ]}
          getRowKey={(item) => item.id}
          renderRow={(item) => <ShoppingRow item={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  clearButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
