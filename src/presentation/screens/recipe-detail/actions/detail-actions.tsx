import type { ReactNode } from 'react';

import { listIngredients, listSteps, type Recipe } from '@domain/recipes/recipe';
import { Button } from '@presentation/components/controls/button';
import { useCookingProgress } from '@presentation/components/cooking/use-amount-view';
import { ActionBar } from '@presentation/components/layout/action-bar';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { TimerBanner } from '@presentation/components/timers/timer-banner';
import { strings } from '@presentation/i18n/strings';
import { useStackNavigation } from '@presentation/navigation/routes';

import { AddToListSheet } from './add-to-list-sheet';

export function DetailActions({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const navigation = useStackNavigation();
  const { openSheet } = useOverlays();
  const isCooking = useCookingProgress(recipe.id, (progress) => progress !== undefined && progress.stepId !== null);
  const hasIngredients = listIngredients(recipe).length > 0;
  const hasSteps = listSteps(recipe).length > 0;

  return (
    <>
      <TimerBanner />
      <ActionBar>
        {hasIngredients && (
          <Button
            variant="secondary"
            icon="cart-outline"
            label={strings.shopping.addToList}
            onPress={() => openSheet(<AddToListSheet recipe={recipe} />)}
          />
        )}
        {hasSteps && (
          <Button
            icon="play"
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
