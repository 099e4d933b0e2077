import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PLAN_LIMITS } from '@domain/planning/plan-limits';
import { listIngredients } from '@domain/recipes/recipe';
import { BottomBar, BottomBarButton } from '@presentation/components/layout/bottom-bar';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useMissingPhotosReport } from '@presentation/components/photos/use-missing-photos-report';
import { PlanRecipesSheet } from '@presentation/components/planning/plan-recipes-sheet';
import { AddToListSheet } from '@presentation/components/shopping/add-to-list-sheet';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { MoreActionsSheet } from './more-actions-sheet';
import { TagRecipesSheet } from './tag-recipes-sheet';
import { SELECTION_ACTION_KEY } from './use-recipe-selection';

/** All of them must fit on one day. */
const MAX_PLANNED_RECIPE_COUNT = PLAN_LIMITS.dailyMealCount;

/** The checklist of their ingredients is not virtualised. */
const MAX_SHOPPING_RECIPE_COUNT = 30;

type SelectionAction = (recipeIds: readonly string[]) => Promise<void>;

/** The actions on the selected recipes. It replaces the tabs during a selection. */
export function SelectionBar(): ReactNode {
  const strings = useStrings();
  const { selectionStore, recipeService, tagStore, exportStore } = useServices();
  const { openSheet, showToast } = useOverlays();
  const reportMissingPhotos = useMissingPhotosReport();
  const isEmpty = useStore(selectionStore, (state) => state.selectedIds.size === 0);
  const { completeAction } = selectionStore.getState();

  const runAction = useExclusiveAction(
    (action: SelectionAction) => action([...selectionStore.getState().selectedIds]),
    SELECTION_ACTION_KEY,
  );

  async function openTagSheet(recipeIds: readonly string[]): Promise<void> {
    const counts = await tagStore.getState().countRecipesByTag(recipeIds);
    openSheet(
      <TagRecipesSheet recipeIds={recipeIds} taggedCounts={counts} onSaved={() => completeAction(recipeIds)} />,
    );
  }

  async function openPlanSheet(recipeIds: readonly string[]): Promise<void> {
    if (recipeIds.length > MAX_PLANNED_RECIPE_COUNT) {
      return showToast(strings.organise.formatPlanLimit(MAX_PLANNED_RECIPE_COUNT));
    }
    const recipes = await recipeService.findRecipes(recipeIds);
    openSheet(<PlanRecipesSheet recipes={recipes} onPlanned={() => completeAction(recipeIds)} />);
  }

  async function openShoppingSheet(recipeIds: readonly string[]): Promise<void> {
    if (recipeIds.length > MAX_SHOPPING_RECIPE_COUNT) {
      return showToast(strings.organise.formatShopLimit(MAX_SHOPPING_RECIPE_COUNT));
    }
    const additions = (await recipeService.findRecipes(recipeIds))
      .filter((recipe) => listIngredients(recipe).length > 0)
      .map((recipe) => ({ recipe, scaleFactor: 1, mealId: null }));
    if (additions.length === 0) return showToast(strings.organise.noIngredients);
    openSheet(<AddToListSheet additions={additions} onAdded={() => completeAction(recipeIds)} />);
  }

  /** The selection stays, because the share sheet does not report whether it was cancelled. */
  function shareRecipes(recipeIds: readonly string[]): Promise<void> {
    return exportStore.getState().exportRecipes(recipeIds).then(reportMissingPhotos);
  }

  async function openMoreActions(recipeIds: readonly string[]): Promise<void> {
    const favouriteIds = await recipeService.findFavouriteIds(recipeIds);
    openSheet(<MoreActionsSheet recipeIds={recipeIds} favouriteIds={favouriteIds} />);
  }

  const buttons = [
    { name: 'tag', icon: 'pricetag-outline', action: openTagSheet },
    { name: 'plan', icon: 'calendar-outline', action: openPlanSheet },
    { name: 'shop', icon: 'cart-outline', action: openShoppingSheet },
    { name: 'share', icon: 'share-outline', action: shareRecipes },
    { name: 'more', icon: 'ellipsis-horizontal', action: openMoreActions },
  ] as const;

  return (
    <BottomBar role="toolbar">
      {buttons.map(({ name, icon, action }) => (
        <BottomBarButton
          key={name}
          icon={icon}
          label={strings.organise.actions[name]}
          disabled={isEmpty}
          onPress={() => runAction(action)}
        />
      ))}
    </BottomBar>
  );
}
