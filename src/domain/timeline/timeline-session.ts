import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';

import { LimitExceededError } from '@domain/errors/errors';
import { listSteps, type Recipe } from '@domain/recipes/recipe';

import type { EpochMinute } from './scheduling/epoch-minute';

export const MAX_DISH_COUNT = 12;
export const LEAD_MINUTES_RANGE = { min: 0, max: 48 * 60 };

export class DishLimitError extends LimitExceededError {
  override readonly name = 'DishLimitError';
}

interface StepRecord {
  readonly startedAt: EpochMinute;
  readonly finishedAt: EpochMinute | null;
  /** Present if only this timer shows that the step has started. */
  readonly timerId?: string;
}

export interface SessionDish {
  readonly recipe: Recipe;
  /** Unique in the session, and below `MAX_DISH_COUNT`. */
  readonly colorIndex: number;
  /** How long before the meal the dish should be ready. */
  readonly leadMinutes: number;
  /** By step id. A record implies that every earlier step has started. An edit may have deleted its step. */
  readonly stepRecords: Readonly<Record<string, StepRecord>>;
}

/** What the cook has chosen and done. `buildTimeline` derives all other times from it. */
export interface TimelineSession {
  /** Null for as soon as possible. */
  readonly serveAt: EpochMinute | null;
  readonly hasAlerts: boolean;
  readonly updatedAt: EpochMinute;
  readonly dishes: readonly SessionDish[];
  /** The `previousOffset` of each step, by its id, from the timeline that was shown before the last change. */
  readonly previousOffsets: Readonly<Record<string, number>>;
}

export const EMPTY_SESSION: TimelineSession = {
  serveAt: null,
  hasAlerts: false,
  updatedAt: 0,
  dishes: [],
  previousOffsets: {},
};

export function findDish(session: TimelineSession | null, recipeId: string | null): SessionDish | undefined {
  return session?.dishes.find(({ recipe }) => recipe.id === recipeId);
}

export function changeDish(
  session: TimelineSession,
  recipeId: string,
  change: (dish: SessionDish) => SessionDish,
): TimelineSession {
  return { ...session, dishes: session.dishes.map((dish) => (dish.recipe.id === recipeId ? change(dish) : dish)) };
}

/** Adds those of `newDishes` that have steps and are not in `session`. Throws `DishLimitError` past the limit. */
export function addDishes(
  session: TimelineSession,
  newDishes: readonly Omit<SessionDish, 'colorIndex'>[],
): TimelineSession {
  const dishes = [...session.dishes];
  for (const dish of differenceBy(uniqBy(newDishes, 'recipe.id'), dishes, 'recipe.id')) {
    if (listSteps(dish.recipe).length === 0) continue;
    let colorIndex = 0;
    while (dishes.some((other) => other.colorIndex === colorIndex)) colorIndex++;
    dishes.push({ ...dish, colorIndex });
  }
  if (dishes.length > MAX_DISH_COUNT) {
    throw new DishLimitError(`Dish count is ${dishes.length}, expected at most ${MAX_DISH_COUNT}`);
  }
  return { ...session, dishes };
}

/** Returns a dish whose steps before `currentStepId` are finished. */
export function createDish(
  recipe: Recipe,
  currentStepId: string | null,
  now: EpochMinute,
): Omit<SessionDish, 'colorIndex'> {
  const steps = listSteps(recipe);
  const previousStep = steps[steps.findIndex(({ id }) => id === currentStepId) - 1];
  const stepRecords = previousStep === undefined ? {} : { [previousStep.id]: { startedAt: now, finishedAt: now } };
  return { recipe, leadMinutes: 0, stepRecords };
}

export function setStepRecord(dish: SessionDish, stepId: string, record: StepRecord): SessionDish {
  return { ...dish, stepRecords: { ...dish.stepRecords, [stepId]: record } };
}
