import { type NavigationContainerRef, type NavigationState, StackActions } from '@react-navigation/native';
import uniqueId from 'lodash/uniqueId';
import { useEffect } from 'react';

import { isBareLink } from '@domain/recipes/text/is-bare-link';
import type { AlertReference } from '@domain/timers/timer-ports';
import { BrowserStepsSheet } from '@presentation/components/import/browser-steps-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { TimersSheet } from '@presentation/components/timers/timers-sheet';
import { useServices } from '@presentation/hooks/use-services';
import { isShowingRecipe, type StackRoutes } from '@presentation/navigation/routes';

/** A native stack cannot reorder its screens, so a new `Import` route on top replaces a covered one. */
function raiseImportRoute(state: NavigationState): NavigationState {
  const otherRoutes = state.routes.filter(({ name }) => name !== 'Import');
  const routes = [...otherRoutes, { key: uniqueId('Import-'), name: 'Import' }];
  return { ...state, routes, index: otherRoutes.length };
}

/**
 * Opens the screens that something outside the navigator asks for: a tapped notification, an import and shared text.
 * Each is pushed, so the tabs and any open editor stay beneath it.
 */
export function useExternalNavigation(navigation: NavigationContainerRef<StackRoutes>, isReady: boolean): void {
  const { timerAlerts, importStore, startIncomingItems } = useServices();
  const { openSheet, closeSheet } = useOverlays();

  useEffect(() => {
    if (!isReady) return undefined;

    function pushScreen<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]): void {
      closeSheet();
      navigation.dispatch(StackActions.push(name, params));
    }

    function showRecipe(recipeId: string): void {
      if (!isShowingRecipe(navigation.getCurrentRoute(), recipeId)) pushScreen('RecipeDetail', { recipeId });
    }

    function showTimeline(): void {
      if (navigation.getCurrentRoute()?.name !== 'Timeline') pushScreen('Timeline', undefined);
    }

    function showAlertSource({ kind, recipeId }: AlertReference): void {
      if (kind === 'step') showTimeline();
      else if (recipeId === null) openSheet(<TimersSheet onOpenRecipe={showRecipe} />);
      else showRecipe(recipeId);
    }

    function showSharedText(sharedText: string): void {
      if (isBareLink(sharedText)) openSheet(<BrowserStepsSheet isLinkShared />);
      else pushScreen('RecipeEditor', { sharedText });
    }

    function showImport(): void {
      const state = navigation.getRootState();
      if (state === undefined || state.routes.at(-1)?.name === 'Import') return;
      closeSheet();
      navigation.resetRoot(raiseImportRoute(state));
    }

    // An import outlives the navigator when Android recreates the activity, as it may behind the file picker.
    if (importStore.getState().phase.status !== 'idle') showImport();

    const unsubscribeFunctions = [
      timerAlerts.subscribeToTaps(showAlertSource),
      importStore.subscribe(({ phase, sessionId }, previousState) => {
        const isNewContent = previousState.phase.status === 'idle' || previousState.sessionId !== sessionId;
        if (isNewContent && phase.status !== 'idle') showImport();
      }),
      startIncomingItems(showSharedText),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, isReady, timerAlerts, importStore, startIncomingItems, openSheet, closeSheet]);
}
