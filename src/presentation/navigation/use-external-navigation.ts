import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';

import { isShowingRecipe, type StackRoutes } from './routes';

/**
 * Opens the screens that something outside the navigator asks for: a tapped notification, an import and shared text.
 * Each is pushed, so the tabs and any open editor stay beneath it.
 */
export function useExternalNavigation(navigation: NavigationContainerRef<StackRoutes>, isReady: boolean): void {
  const { timerAlerts, importStore, startIncomingItems } = useServices();
  const { closeSheet } = useOverlays();

  useEffect(() => {
    if (!isReady) return undefined;

    function pushScreen<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]): void {
      closeSheet();
      navigation.dispatch(StackActions.push(name, params));
    }

    function showRecipe(recipeId: string): void {
      if (!isShowingRecipe(navigation.getCurrentRoute(), recipeId)) pushScreen('RecipeDetail', { recipeId });
    }

    const unsubscribeFunctions = [
      timerAlerts.subscribeToTaps(showRecipe),
      importStore.subscribe(({ phase }, { phase: previousPhase }) => {
        if (previousPhase.status === 'idle' && phase.status !== 'idle') pushScreen('Import', undefined);
      }),
      startIncomingItems((sharedText) => pushScreen('RecipeEditor', { sharedText })),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, isReady, timerAlerts, importStore, startIncomingItems, closeSheet]);
}
