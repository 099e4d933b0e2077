import groupBy from 'lodash/groupBy';

import { getMealScaleFactor, isRecipeMeal, type RecipeMeal, type ResolvedMeal } from '@domain/planning/planned-meal';
import { getShownServings } from '@domain/recipes/view/recipe-scaling';

import { joinDetails } from './formatting/neutral-formats';
import type { Strings } from './strings';

function formatMealSize(meal: RecipeMeal, strings: Strings): string {
  const scaleFactor = getMealScaleFactor(meal);
  if (!meal.recipe.hasServingCount) return strings.plan.formatRecipeMultiple(scaleFactor);
  const servings = getShownServings(meal.recipe, scaleFactor);
  return strings.scaling.formatServings(servings);
}

/** Returns a row's second line, such as "4 servings · on the list" or "2 servings · 25 min". */
export function formatMealCaption(meal: RecipeMeal, isListed: boolean, strings: Strings): string {
  const { totalMinutes } = meal.recipe;
  const timeText = totalMinutes === null ? null : strings.time.formatMinutes(totalMinutes);
  return joinDetails(formatMealSize(meal, strings), isListed ? strings.plan.listed : timeText);
}

/** Returns a paragraph for each date that has meals. */
export function formatPlanText(meals: readonly ResolvedMeal[], strings: Strings): string {
  const formatLine = (meal: ResolvedMeal): string =>
    isRecipeMeal(meal) ? `• ${meal.title} (${formatMealSize(meal, strings)})` : `• ${meal.title}`;
  return Object.entries(groupBy(meals, 'date'))
    .map(([date, dayMeals]) => [strings.plan.formatDay(date), ...dayMeals.map(formatLine)].join('\n'))
    .join('\n\n');
}
