import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { listIngredients, listSteps, type Recipe } from '@domain/recipes/recipe';
import { Button } from '@presentation/components/controls/button';
import { useCookingProgress } from '@presentation/components/cooking/use-amount-view';
import { ActionBar } from '@presentation/components/layout/action-bar';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { TimerBanner } from '@presentation/components/timers/timer-banner';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';

import { AddRecipeSheet } from './add-recipe-sheet';

/** In a narrower window, the two buttons fit on one row only without their icons. */
const MIN_WIDTH_WITH_ICONS = 360;

export function DetailActions({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const strings = useStrings();
  const navigation = useStackNavigation();
  const { openSheet } = useOverlays();
  const isCooking = useCookingProgress(recipe.id, (progress) => progress !== undefined && progress.stepId !== null);
  const hasIngredients = listIngredients(recipe).length > 0;
  const hasSteps = listSteps(recipe).length > 0;
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;

  return (
    <>
      <TimerBanner />
      <ActionBar>
        {hasIngredients && (
          <Button
            variant="secondary"
            icon={hasIcons ? 'cart-outline' : undefined}
            label={strings.shopping.addToList}
            onPress={() => openSheet(<AddRecipeSheet recipe={recipe} />)}
          />
        )}
        {hasSteps && (
          <Button
            icon={hasIcons ? 'play' : undefined}
            label={isCooking ? strings.cooking.resume : strings.cooking.start}
            onPress={() => navigation.navigate('CookMode', { recipeId: recipe.id })}
          />
        )}
        {!hasIngredients && !hasSteps && (
          <Button
            icon="create-outline"
            label={strings.detail.addContent}
            onPress={() => navigation.navigate('RecipeEditor', { recipeId: recipe.id })}
          />
        )}
      </ActionBar>
    </>
  );
}
