import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import type { Recipe } from '@domain/recipes/recipe';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

import { LoadingView, MessageView, RetryView } from '../layout/message-view';
import { Screen } from '../layout/screen';
import { StackHeader } from '../layout/screen-header';

interface Props {
  readonly recipeId: string;
  readonly children: (recipe: Recipe) => ReactNode;
}

const RECIPE_EVENTS = ['recipeSaved', 'recipePatched', 'recipeDeleted', 'notebookImported'] as const;

/** Renders a screen for the current state of one recipe, and leaves the screen when the recipe is deleted. */
export function RecipeLoader({ recipeId, children: renderScreen }: Props): ReactNode {
  const { recipeService, notebookEvents } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const findRecipe = useCallback(() => recipeService.findRecipe(recipeId), [recipeService, recipeId]);
  const [result, reloadRecipe] = useAsyncValue(findRecipe);

  // A deleted recipe stays rendered until its screen has left: clearing a screen in transition crashes Android.
  const [recipe, setRecipe] = useState<Recipe | null>(null);
  if (result.status === 'ready' && result.value !== null && result.value !== recipe) setRecipe(result.value);
  const isDeleted = recipe !== null && result.status === 'ready' && result.value === null;

  useEffect(() => notebookEvents.subscribe(RECIPE_EVENTS, async () => reloadRecipe()), [notebookEvents, reloadRecipe]);

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  if (recipe !== null) return renderScreen(recipe);

  return (
    <Screen>
      <StackHeader title="" />
      {result.status === 'loading' && <LoadingView />}
      {result.status === 'failed' && <RetryView title={strings.detail.loadFailed} onRetry={reloadRecipe} />}
      {result.status === 'ready' && (
        <MessageView icon="help-outline" title={strings.detail.missing} help={strings.detail.missingHelp} />
      )}
    </Screen>
  );
}
