import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatShoppingItem, formatShoppingItemParts } from '@domain/shopping/format-shopping-item';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { AppText } from '@presentation/components/base/app-text';
import { CheckRow } from '@presentation/components/controls/check-row';
import { IconButton } from '@presentation/components/controls/icon-button';
import { IngredientText } from '@presentation/components/cooking/ingredient-text';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

import { EditItemSheet } from './edit-item-sheet';
import { SwipeToDelete } from './swipe-to-delete';
import { useRemoveItems } from './use-remove-items';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: strings.common.delete }];

export function ShoppingRow({ item }: { readonly item: ShoppingItem }): ReactNode {
  const { shoppingStore, system, reportError } = useServices();
  const { openSheet } = useOverlays();
  const removeItems = useRemoveItems();
  const sourceText = useStore(shoppingStore, ({ sourceTitles }) =>
    item.sourceRecipeIds.flatMap((recipeId) => sourceTitles.get(recipeId) ?? []).join(', '),
  );
  const { amount, name, note } = formatShoppingItemParts(item);
  const deleteItem = (): void => removeItems([item]);

  function toggleItem(): void {
    system.playSelectionHaptic();
    shoppingStore.getState().toggleItem(item.id).catch(reportError);
  }

  return (
    <SwipeToDelete itemId={item.id} onDelete={deleteItem}>
      <CheckRow
        label={formatShoppingItem(item)}
        accessibilityHint={sourceText}
        isChecked={item.checked}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteItem()}
        onPress={toggleItem}
        accessory={
          !item.checked && (
            <IconButton
              variant="plain"
              icon="create-outline"
              label={strings.shopping.formatEdit(item.name)}
              onPress={() => openSheet(<EditItemSheet item={item} onDelete={deleteItem} />)}
            />
          )
        }
      >
        <IngredientText parts={{ amount, name: `${name} ${note}`.trim(), note: '' }} isStruckThrough={item.checked} />
        {sourceText !== '' && !item.checked && (
          <AppText variant="caption" color="mutedText" numberOfLines={item.sourceRecipeIds.length > 1 ? 2 : 1}>
            {sourceText}
          </AppText>
        )}
      </CheckRow>
    </SwipeToDelete>
  );
}
