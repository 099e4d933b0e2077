import { type ReactNode, useCallback } from 'react';

import { RECIPE_EVENTS } from '@application/notebook/notebook-events';
import type { Recipe } from '@domain/recipes/recipe';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useLastValue } from '@presentation/hooks/use-last-value';
import { useNotebookEvents } from '@presentation/hooks/use-notebook-events';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { LoadingView, MessageView, RetryView } from '../layout/message-view';
import { Screen } from '../screen/screen';
import { StackHeader } from '../screen/screen-header';
import { useExitWhenObsolete } from '../screen/use-screen-exit';

interface Props {
  readonly recipeId: string;
  readonly children: (recipe: Recipe) => ReactNode;
}

/** Renders a screen for the current state of one recipe, and leaves the screen when the recipe is deleted. */
export function RecipeLoader({ recipeId, children: renderScreen }: Props): ReactNode {
  const strings = useStrings();
  const { recipeService } = useServices();
  const findRecipe = useCallback(() => recipeService.findRecipe(recipeId), [recipeService, recipeId]);
  const [result, reloadRecipe] = useAsyncValue(findRecipe);

  const recipe = useLastValue(result.status === 'ready' ? result.value : null);

  useNotebookEvents(RECIPE_EVENTS, reloadRecipe);

  useExitWhenObsolete(recipe !== null && result.status === 'ready' && result.value === null);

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
