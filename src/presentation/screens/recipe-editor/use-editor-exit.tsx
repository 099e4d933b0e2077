import { type NavigationAction, useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { EditorSession } from '@application/drafts/editor-session';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { DiscardSheet } from '@presentation/components/recipes/discard-sheet';
import { useServices } from '@presentation/hooks/use-services';
import { isShowingRecipe, useStackNavigation } from '@presentation/navigation/routes';

interface EditorStatus {
  readonly hasChanges: boolean;
  readonly isSaved: boolean;
}

/** Asks before unsaved changes are lost, and leaves for the recipe's detail screen after a save. */
export function useEditorExit(session: EditorSession, { hasChanges, isSaved }: EditorStatus): void {
  const { reportError } = useServices();
  const { openSheet, hideToast } = useOverlays();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const [confirmedAction, setConfirmedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved && confirmedAction === null, ({ data }) => {
    const discardChanges = (): void =>
      void session.discardChanges().then(() => setConfirmedAction(data.action), reportError);
    openSheet(<DiscardSheet form={session.getForm()} onDiscard={discardChanges} />);
  });

  // An Undo for this form must not outlive it.
  useEffect(() => hideToast, [hideToast]);

  // Both exits run in effects, after the render that has disarmed the guard.
  useEffect(() => {
    if (confirmedAction !== null) navigation.dispatch(confirmedAction);
  }, [confirmedAction, navigation]);

  useEffect(() => {
    if (!isSaved || !isFocused) return;
    const { recipeId } = session;
    if (isShowingRecipe(navigation.getState().routes.at(-2), recipeId)) navigation.goBack();
    else navigation.replace('RecipeDetail', { recipeId });
  }, [isSaved, isFocused, navigation, session]);
}
