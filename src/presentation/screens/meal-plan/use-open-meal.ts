import type { RecipeMeal } from '@domain/planning/planned-meal';
import { useApplyPlannedScale } from '@presentation/components/planning/use-apply-planned-scale';
import { useStackNavigation } from '@presentation/navigation/routes';

/** Returns a function that shows a meal's recipe at the planned size. */
export function useOpenMeal(): (meal: RecipeMeal, routeName: 'RecipeDetail' | 'CookMode') => void {
  const applyPlannedScale = useApplyPlannedScale();
  const navigation = useStackNavigation();

  return (meal, routeName) => {
    applyPlannedScale(meal);
    navigation.navigate(routeName, { recipeId: meal.recipe.id });
  };
}
