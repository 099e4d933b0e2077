import { buildTextMeal, type PlannedMeal } from '@domain/planning/planned-meal';

import { generateId } from './recipe-builders';

export function buildMeal(fields: Partial<PlannedMeal> = {}): PlannedMeal {
  return { ...buildTextMeal('2027-01-08', 'Leftovers'), id: generateId(), position: 0, ...fields };
}
