import { getLocalDate, offsetDate } from '@domain/planning/plain-date';
import type { PlannedMeal } from '@domain/planning/planned-meal';

/** `dayOffset` is relative to today. A title that no recipe has is free text. */
const SAMPLE_PLAN = [
  { dayOffset: -7, title: 'Gruyère and Leek Tart' },
  { dayOffset: -2, title: 'Penne all’Arrabbiata' },
  { dayOffset: -1, title: 'Tomato Soup' },
  { dayOffset: 0, title: 'Lemon and Thyme Roast Chicken' },
  { dayOffset: 0, title: 'Flatbread' },
  { dayOffset: 1, title: 'Leftovers' },
  { dayOffset: 2, title: 'Miso Salmon' },
  { dayOffset: 3, title: 'Blueberry Pancakes' },
];

export function buildSamplePlan(recipeIdsByTitle: ReadonlyMap<string, string>): PlannedMeal[] {
  return SAMPLE_PLAN.map(({ dayOffset, title }, position) => ({
    id: `sample-meal-${position}`,
    date: offsetDate(getLocalDate(Date.now()), dayOffset),
    position,
    title,
    recipeId: recipeIdsByTitle.get(title) ?? null,
    servings: null,
    scaleFactor: 1,
  }));
}
