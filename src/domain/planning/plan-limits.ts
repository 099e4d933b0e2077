import countBy from 'lodash/countBy';

import { InvalidRecordError, LimitExceededError } from '@domain/errors/errors';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { SCALE_FACTOR_RANGE } from '@domain/recipes/view/recipe-scaling';
import { assertInteger, assertLength, assertNotBlank, assertNumber } from '@domain/validation/field-assertions';

import { isPlainDate } from './plain-date';
import type { PlannedMeal } from './planned-meal';

export const PLAN_LIMITS = {
  mealCount: 20_000,
  dailyMealCount: 50,
  idLength: 64,
  titleLength: 200,
  position: { min: 0, max: 2 ** 31 - 1 },
  servings: {
    min: RECIPE_LIMITS.servings.min * SCALE_FACTOR_RANGE.min,
    max: RECIPE_LIMITS.servings.max * SCALE_FACTOR_RANGE.max,
  },
} as const;

type CountLimitName = 'mealCount' | 'dailyMealCount';

export class PlanLimitError extends LimitExceededError {
  override readonly name = 'PlanLimitError';
  readonly limitName: CountLimitName;

  constructor(limitName: CountLimitName, count: number) {
    super(`${limitName} is ${count}, expected at most ${PLAN_LIMITS[limitName]}`);
    this.limitName = limitName;
  }
}

export function assertPlanLimit(limitName: CountLimitName, count: number): void {
  if (count > PLAN_LIMITS[limitName]) throw new PlanLimitError(limitName, count);
}

/** Every database write and the backup reader apply these rules, so every saved meal can be restored. */
export function assertValidMeal({ id, date, position, title, servings, scaleFactor }: PlannedMeal): void {
  if (!isPlainDate(date)) throw new InvalidRecordError(`meal.date is "${date}", expected a date as YYYY-MM-DD`);
  assertLength('meal.id', id, PLAN_LIMITS.idLength);
  assertInteger('meal.position', position, PLAN_LIMITS.position);
  assertNotBlank('meal.title', title);
  assertLength('meal.title', title, PLAN_LIMITS.titleLength);
  assertNumber('meal.servings', servings, PLAN_LIMITS.servings);
  assertNumber('meal.scaleFactor', scaleFactor, SCALE_FACTOR_RANGE);
}

/** Checks a whole plan, as read from a backup. */
export function assertValidPlan(meals: readonly PlannedMeal[]): void {
  assertPlanLimit('mealCount', meals.length);
  meals.forEach(assertValidMeal);
  for (const count of Object.values(countBy(meals, 'date'))) assertPlanLimit('dailyMealCount', count);
  if (new Set(meals.map(({ id }) => id)).size < meals.length) throw new InvalidRecordError('meal.id is not unique');
}
