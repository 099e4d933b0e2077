import { memo, type ReactNode } from 'react';

import { joinIngredientParts } from '@domain/parsing/ingredient-line/format-ingredient';
import { formatEntryParts } from '@domain/shopping/format-shopping-item';
import { getPurchaseHint } from '@domain/shopping/purchase-hint';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { summarizeItem } from '@domain/shopping/summarize-item';
import { AppText } from '@presentation/components/base/app-text';
import { CheckRow } from '@presentation/components/controls/check-row';
import { IconButton } from '@presentation/components/controls/icon-button';
import { IngredientText } from '@presentation/components/cooking/ingredient-text';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useRemovals } from '@presentation/components/shopping/use-removals';
import { formatPurchaseHint } from '@presentation/i18n/purchase-hint-text';
import { useStrings } from '@presentation/i18n/use-strings';

import { ItemSheet } from './sheets/item-sheet';
import { SwipeToDelete } from './swipe-to-delete';
import { useToggleItem } from './use-toggle-item';

/** Memoised, so that a tick renders only its own row. */
export const ShoppingRow = memo(function ShoppingRow({ item }: { readonly item: ShoppingItem }): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const { removeItems } = useRemovals();
  const toggleItem = useToggleItem();
  const summary = summarizeItem(item);
  const parts = formatEntryParts(summary, strings.shopping.amountLabels);
  const hint = item.checked ? null : getPurchaseHint(item);
  const hintText = hint === null ? undefined : formatPurchaseHint(hint, strings);
  const deleteItem = (): void => removeItems([item]);

  return (
    <SwipeToDelete itemId={item.id} onDelete={deleteItem}>
      <CheckRow
        label={joinIngredientParts(parts)}
        accessibilityHint={hintText}
        isChecked={item.checked}
        accessibilityActions={[{ name: 'delete', label: strings.common.delete }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteItem()}
        onPress={() => toggleItem(item)}
        accessory={
          !item.checked && (
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              label={strings.shopping.formatItemOptions(summary.name)}
              onPress={() => openSheet(<ItemSheet item={item} />)}
            />
          )
        }
      >
        <IngredientText parts={parts} isStruckThrough={item.checked} />
        {hintText !== undefined && (
          <AppText variant="caption" color="mutedText">
            {hintText}
          </AppText>
        )}
      </CheckRow>
    </SwipeToDelete>
  );
});
