import type { Recipe } from '@domain/recipes/recipe';
import { findDish } from '@domain/timeline/timeline-session';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useScreenExit } from '@presentation/components/screen/use-screen-exit';
import { AddDishSheet } from '@presentation/components/timeline/add-dish-sheet';
import { ServingTimeSheet } from '@presentation/components/timeline/serving-time-sheet';
import { useTimeline } from '@presentation/components/timeline/use-timeline';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';

import type { ActiveRecipe } from './use-cooking-controls';

/** Returns a function that opens the menu from which `recipe` becomes part of a meal. */
export function useMealMenu(
  recipe: Recipe,
  activeRecipes: readonly ActiveRecipe[],
  switchRecipe: (recipeId: string) => void,
): () => void {
  const { timeline: strings } = useStrings();
  const { timelineService } = useServices();
  const { openSheet } = useOverlays();
  const navigation = useStackNavigation();
  const exitScreen = useScreenExit();
  const timeline = useTimeline();
  const isInTimeline = findDish(timeline, recipe.id) !== undefined;
  const activeRecipeIds = activeRecipes.map(({ recipeId }) => recipeId);

  async function addDish(recipeId: string): Promise<void> {
    if (isInTimeline) await timelineService.addDishes([recipeId]);
    switchRecipe(recipeId);
  }

  const showTimeline = useExclusiveAction(async () => {
    await timelineService.addDishes(timeline === null ? activeRecipeIds : [recipe.id]);
    exitScreen(() => {
      navigation.popTo('Timeline');
      if (timeline === null) openSheet(<ServingTimeSheet />);
    });
  });

  return () =>
    openSheet(
      <MenuSheet title={strings.menu}>
        <MenuItem
          icon="add"
          label={strings.addDish}
          onPress={() => openSheet(<AddDishSheet addedRecipeIds={activeRecipeIds} onAdd={addDish} />)}
        />
        {timeline === null ? (
          <MenuItem icon="time-outline" label={strings.setTime} help={strings.setTimeHelp} onPress={showTimeline} />
        ) : (
          <MenuItem icon="time-outline" label={isInTimeline ? strings.open : strings.join} onPress={showTimeline} />
        )}
      </MenuSheet>,
    );
}
