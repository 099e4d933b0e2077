import * as v from '@badrap/valita';

import { assertValidPlan, PLAN_LIMITS } from '@domain/planning/plan-limits';
import type { PlannedMeal } from '@domain/planning/planned-meal';
import { addRules, allowNull, createArraySchema } from '@infrastructure/validation/schemas';

const MEAL_SCHEMA: v.Type<PlannedMeal> = v.object({
  id: v.string(),
  date: v.string(),
  position: v.number(),
  title: v.string(),
  recipeId: allowNull(v.string()),
  servings: allowNull(v.number()),
  scaleFactor: v.number(),
});

export const PLAN_SCHEMA = addRules(createArraySchema(MEAL_SCHEMA, PLAN_LIMITS.mealCount), assertValidPlan);
