import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import type { TouchableProps } from '@presentation/components/controls/touchable';
import { useServices } from '@presentation/hooks/use-services';
import { useStackNavigation } from '@presentation/navigation/routes';

/** The `useExclusiveAction` key that keeps an action from starting while the selected recipes are being deleted. */
export const SELECTION_ACTION_KEY = 'selection action';

export function useIsSelecting(listStore: RecipeListStore): boolean {
  return useStore(useServices().selectionStore, (state) => state.listStore === listStore);
}

interface SelectableRecipe {
  readonly isSelecting: boolean;
  readonly isSelected: boolean;
  readonly pressProps: Pick<TouchableProps, 'role' | 'aria-checked' | 'onPress' | 'onLongPress'>;
}

/** A press opens the recipe, or toggles it during a selection. A long press starts a selection with it. */
export function useSelectableRecipe(listStore: RecipeListStore, recipeId: string): SelectableRecipe {
  const { selectionStore, system } = useServices();
  const navigation = useStackNavigation();
  const isSelecting = useIsSelecting(listStore);
  const isSelected = useStore(
    selectionStore,
    (state) => state.listStore === listStore && state.selectedIds.has(recipeId),
  );

  function toggleRecipe(): void {
    // The search field's keyboard would cover the actions.
    Keyboard.dismiss();
    system.playSelectionHaptic();
    selectionStore.getState().startSelection(listStore);
    selectionStore.getState().toggleRecipe(recipeId);
  }

  return {
    isSelecting,
    isSelected,
    pressProps: {
      role: isSelecting ? 'checkbox' : 'button',
      'aria-checked': isSelecting ? isSelected : undefined,
      onPress: isSelecting ? toggleRecipe : () => navigation.navigate('RecipeDetail', { recipeId }),
      // Also set during a selection: without it, `Pressable` reports the release of the first long press as a press.
      onLongPress: toggleRecipe,
    },
  };
}
