import partition from 'lodash/partition';

import type { CookingStore } from '@application/cooking/cooking-store';
import type { UndoAction } from '@application/notebook/undo-action';
import type { CookingProgress } from '@domain/cooking/cooking-progress';
import { assertInRange } from '@domain/errors/limit-assertions';
import type { RecipeRepository } from '@domain/recipes/recipe-repository';
import type { EpochMinute } from '@domain/timeline/scheduling/epoch-minute';
import { recordTimerStarts } from '@domain/timeline/step-timers';
import {
  addDishes,
  changeDish,
  createDish,
  EMPTY_SESSION,
  LEAD_MINUTES_RANGE,
  type TimelineSession,
} from '@domain/timeline/timeline-session';

import { createStepOperations, type StepOperationDependencies, type StepOperations } from './step-operations';

export interface TimelineService extends StepOperations {
  /**
   * Starts a timeline if there is none. A recipe keeps the progress that it has in cook mode, and its running timers.
   * Rejects with `DishLimitError`, and then adds none.
   */
  readonly addDishes: (recipeIds: readonly string[]) => Promise<void>;
  /**
   * Like `addDishes`, but removes every other dish, and ignores the step in cook mode, which may only have been read.
   * The serving time stays only if a dish does.
   */
  readonly replaceDishes: (recipeIds: readonly string[]) => Promise<void>;
  /** The timeline ends with its last dish. */
  readonly removeDishes: (recipeIds: readonly string[]) => Promise<UndoAction>;
  /** Clears the recipe's cooking progress, and removes its dish if it has one. */
  readonly stopCooking: (recipeId: string) => Promise<UndoAction>;
  /** Null means as soon as possible. */
  readonly setServingTime: (serveAt: EpochMinute | null) => Promise<void>;
  readonly setLeadMinutes: (recipeId: string, leadMinutes: number) => Promise<void>;
  readonly setAlertsEnabled: (hasAlerts: boolean) => Promise<void>;
}

interface Dependencies extends StepOperationDependencies {
  readonly recipeRepository: RecipeRepository;
  readonly cookingStore: CookingStore;
}

export function createTimelineService(dependencies: Dependencies): TimelineService {
  const { timelineStore, cookingStore, timerStore, recipeRepository, clock } = dependencies;
  const { changeSession, loadSession } = timelineStore.getState();

  async function addRecipes(
    recipeIds: readonly string[],
    progressList: readonly CookingProgress[],
    getBaseSession: (session: TimelineSession) => TimelineSession,
  ): Promise<void> {
    const recipes = await recipeRepository.findRecipes(recipeIds);
    const stepIdsByRecipeId = new Map(progressList.map(({ recipeId, stepId }) => [recipeId, stepId]));
    await changeSession((session, now) => {
      const dishes = recipes.map((recipe) => createDish(recipe, stepIdsByRecipeId.get(recipe.id) ?? null, now));
      return recordTimerStarts(
        addDishes(getBaseSession(session), dishes),
        timerStore.getState().timers,
        clock.getNow(),
      );
    });
  }

  async function removeDishes(recipeIds: readonly string[]): Promise<UndoAction> {
    const { serveAt, hasAlerts, dishes } = timelineStore.getState().timeline ?? EMPTY_SESSION;
    const [removedDishes, keptDishes] = partition(dishes, ({ recipe }) => recipeIds.includes(recipe.id));
    if (removedDishes.length === 0) return () => Promise.resolve();
    await changeSession((session) => ({ ...session, dishes: keptDishes }));
    return async () => {
      await changeSession((session) =>
        addDishes(session.dishes.length > 0 ? session : { ...session, serveAt, hasAlerts }, removedDishes),
      );
      // A recipe may have been edited or deleted since.
      await loadSession();
    };
  }

  return {
    ...createStepOperations(dependencies),

    addDishes: (recipeIds) => addRecipes(recipeIds, cookingStore.getState().progressList, (session) => session),

    replaceDishes: (recipeIds) =>
      addRecipes(recipeIds, [], (session) => {
        const dishes = session.dishes.filter(({ recipe }) => recipeIds.includes(recipe.id));
        return dishes.length > 0 ? { ...session, dishes } : EMPTY_SESSION;
      }),

    removeDishes,

    async stopCooking(recipeId) {
      const restoreProgress = await cookingStore.getState().stopCooking({ id: recipeId });
      const restoreDish = await removeDishes([recipeId]);
      return async () => {
        await Promise.all([restoreProgress(), restoreDish()]);
      };
    },

    setServingTime: (serveAt) => changeSession((session) => ({ ...session, serveAt })),

    async setLeadMinutes(recipeId, leadMinutes) {
      assertInRange('leadMinutes', leadMinutes, LEAD_MINUTES_RANGE);
      await changeSession((session) => changeDish(session, recipeId, (dish) => ({ ...dish, leadMinutes })));
    },

    setAlertsEnabled: (hasAlerts) => changeSession((session) => ({ ...session, hasAlerts })),
  };
}
