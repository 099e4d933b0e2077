import { type ReactNode, useCallback } from 'react';

import type { PlainDate } from '@domain/planning/plain-date';
import { Chip } from '@presentation/components/controls/chip';
import { ListRow } from '@presentation/components/controls/list-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { WrappingRow } from '@presentation/components/layout/rows';
import { useCloseOwnSheet } from '@presentation/components/overlays/overlay-store';
import { RecipePicker } from '@presentation/components/recipes/recipe-picker';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { SuggestionList } from './suggestion-list';

interface Props {
  readonly date: PlainDate;
  readonly weekStart: PlainDate;
}

export function AddMealSheet({ date, weekStart }: Props): ReactNode {
  const strings = useStrings();
  const { planService, suggestRecipes } = useServices();
  const closeOwnSheet = useCloseOwnSheet();
  const loadSuggestions = useCallback(() => suggestRecipes(weekStart), [suggestRecipes, weekStart]);
  const [suggestions, reloadSuggestions] = useAsyncValue(loadSuggestions);

  const addMeal = useExclusiveAction((saveMeal: () => Promise<unknown>) => saveMeal().then(closeOwnSheet));
  const addText = (text: string): void => addMeal(() => planService.addTextMeal(date, text));
  const addRecipe = (recipeId: string): void =>
    addMeal(() => planService.addRecipeMeals([{ recipeId, date, scaleFactor: 1 }]));

  function renderHeader(searchText: string): ReactNode {
    if (searchText !== '') {
      return (
        <RowGroup>
          <ListRow
            icon="create-outline"
            label={strings.plan.formatAddText(searchText)}
            help={strings.plan.textMealHelp}
            onPress={() => addText(searchText)}
          />
        </RowGroup>
      );
    }
    return (
      <>
        <WrappingRow>
          {strings.plan.presetMealTitles.map((title) => (
            <Chip key={title} label={title} onPress={() => addText(title)} />
          ))}
        </WrappingRow>
        <SuggestionList result={suggestions} onPick={addRecipe} onRetry={reloadSuggestions} />
      </>
    );
  }

  return (
    <RecipePicker
      title={strings.plan.formatDay(date)}
      searchLabel={strings.plan.search}
      renderHeader={renderHeader}
      isHeaderLoading={suggestions.status === 'loading'}
      onPick={({ id }) => addRecipe(id)}
    />
  );
}
