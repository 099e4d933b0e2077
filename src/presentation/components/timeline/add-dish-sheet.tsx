import type { ReactNode } from 'react';

import { isRecipeMeal, type RecipeMeal, type RecipeRowSummary } from '@domain/planning/planned-meal';
import { listSteps } from '@domain/recipes/recipe';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { formatMealCaption } from '@presentation/i18n/meal-text';
import { useStrings } from '@presentation/i18n/use-strings';

import { RowGroup } from '../layout/row-group';
import { Section } from '../layout/section';
import { useCloseOwnSheet, useOverlays } from '../overlays/overlay-store';
import { useApplyPlannedScale } from '../planning/use-apply-planned-scale';
import { useWeek } from '../planning/use-week';
import { CaptionedRecipeRow } from '../recipes/captioned-recipe-row';
import { RecipePicker } from '../recipes/recipe-picker';

interface Props {
  /** The dishes of the meal so far, which are not suggested. */
  readonly addedRecipeIds: readonly string[];
  /** Called for a picked recipe that has steps. */
  readonly onAdd: (recipeId: string) => Promise<void>;
}

/** A recipe picker that starts with today's planned meals, and adds those at their planned sizes. */
export function AddDishSheet({ addedRecipeIds, onAdd }: Props): ReactNode {
  const strings = useStrings();
  const { recipeService } = useServices();
  const { showToast } = useOverlays();
  const closeOwnSheet = useCloseOwnSheet();
  const applyPlannedScale = useApplyPlannedScale();
  const week = useWeek();
  const plannedMeals = week.meals
    .filter(isRecipeMeal)
    .filter(({ date, recipe }) => date === week.today && recipe.hasSteps && !addedRecipeIds.includes(recipe.id));

  const addDish = useExclusiveAction(async ({ id, title }: RecipeRowSummary) => {
    const recipe = await recipeService.findRecipe(id);
    if (recipe === null || listSteps(recipe).length === 0) return showToast(strings.timeline.formatNoSteps(title));
    const plannedMeal = plannedMeals.find(({ recipeId }) => recipeId === id);
    if (plannedMeal !== undefined) applyPlannedScale(plannedMeal);
    await onAdd(id);
    closeOwnSheet();
  });

  function renderMeal(meal: RecipeMeal): ReactNode {
    const caption = formatMealCaption(meal, false, strings);
    return (
      <CaptionedRecipeRow key={meal.id} summary={meal.recipe} caption={caption} onPress={() => addDish(meal.recipe)} />
    );
  }

  function renderHeader(searchText: string): ReactNode {
    if (searchText !== '' || plannedMeals.length === 0) return null;
    return (
      <Section title={strings.timeline.today}>
        <RowGroup>{plannedMeals.map(renderMeal)}</RowGroup>
      </Section>
    );
  }

  return (
    <RecipePicker
      title={strings.timeline.addDish}
      searchLabel={strings.grid.searchRecipes}
      renderHeader={renderHeader}
      isHeaderLoading={week.status === 'loading'}
      onPick={addDish}
    />
  );
}
