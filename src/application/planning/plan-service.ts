import { Mutex } from 'async-mutex';

import type { NotebookEvents } from '@application/notebook/notebook-events';
import type { UndoAction } from '@application/notebook/undo-action';
import type { ShoppingStore } from '@application/shopping/shopping-store';
import type { Clock } from '@domain/device/clock';
import type { IdGenerator } from '@domain/ids/id-generator';
import { type PlainDate, DAYS_PER_WEEK, getLocalDate, getWeekEnd, offsetDate } from '@domain/planning/plain-date';
import type { PlanRepository } from '@domain/planning/plan-repository';
import {
  buildRecipeMeal,
  buildTextMeal,
  copyToNextWeek,
  getMealScaleFactor,
  getMealSize,
  isRecipeMeal,
  type MealContent,
  type RecipeMeal,
  type ResolvedMeal,
} from '@domain/planning/planned-meal';
import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeRepository } from '@domain/recipes/recipe-repository';
import type { RecipeAddition } from '@domain/shopping/entries/recipe-contributions';
import { cleanLine } from '@domain/text/clean-text';

interface RecipeMealRequest {
  readonly recipeId: string;
  readonly date: PlainDate;
  readonly scaleFactor: number;
}

/**
 * Changes run one at a time, and each publishes `planChanged`. They ignore a meal or a recipe that no longer exists.
 * Those that add meals return the new ids. The plan and the shopping list change in one transaction.
 */
export interface PlanService {
  readonly listWeekMeals: (weekStart: PlainDate) => Promise<ResolvedMeal[]>;
  /** Returns what the shopping list needs to add the meals at their planned sizes. */
  readonly loadListAdditions: (mealIds: readonly string[]) => Promise<RecipeAddition[]>;
  readonly addRecipeMeals: (requests: readonly RecipeMealRequest[]) => Promise<string[]>;
  readonly addTextMeal: (date: PlainDate, text: string) => Promise<string[]>;
  readonly renameTextMeal: (mealId: string, text: string) => Promise<void>;
  /** Adds the meals of the week before `weekStart` that the week lacks. */
  readonly copyPrecedingWeek: (weekStart: PlainDate) => Promise<string[]>;
  /** Without `position`, the meal becomes the last one of `date`. */
  readonly setMealDate: (mealId: string, date: PlainDate, position?: number) => Promise<void>;
  readonly setMealScaleFactor: (mealId: string, scaleFactor: number) => Promise<void>;
  readonly removeMeals: (mealIds: readonly string[]) => Promise<UndoAction>;
  /** Corrects the list for the listed meals of an edited recipe, from today on. It leaves the plan unchanged. */
  readonly reviseListedMeals: (previousRecipe: Recipe) => Promise<void>;
}

interface Dependencies {
  readonly planRepository: PlanRepository;
  readonly recipeRepository: RecipeRepository;
  readonly shoppingStore: ShoppingStore;
  readonly notebookEvents: NotebookEvents;
  readonly clock: Clock;
  readonly generateId: IdGenerator;
}

export function createPlanService(dependencies: Dependencies): PlanService {
  const { planRepository, recipeRepository, shoppingStore, notebookEvents, clock, generateId } = dependencies;
  const { rescaleMeal, removeMeals: removeFromList, undoRemoval: restoreToList } = shoppingStore.getState();
  const mutex = new Mutex();

  function runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(change).finally(() => notebookEvents.publish('planChanged'));
  }

  function listWeekMeals(weekStart: PlainDate): Promise<ResolvedMeal[]> {
    return planRepository.listMeals(weekStart, getWeekEnd(weekStart));
  }

  async function appendMeals(contents: readonly MealContent[]): Promise<string[]> {
    const firstPosition = await planRepository.getNextPosition();
    const meals = contents.map((content, index) => ({ ...content, id: generateId(), position: firstPosition + index }));
    await planRepository.saveMeals(meals);
    return meals.map(({ id }) => id);
  }

  async function findRecipeMeals(mealIds: readonly string[]): Promise<RecipeMeal[]> {
    return (await planRepository.findMeals(mealIds)).filter(isRecipeMeal);
  }

  async function buildListAdditions(meals: readonly RecipeMeal[]): Promise<RecipeAddition[]> {
    const recipes = await recipeRepository.findRecipes(meals.map(({ recipe }) => recipe.id));
    return meals.flatMap((meal) => {
      const recipe = recipes.find(({ id }) => id === meal.recipe.id);
      return recipe === undefined ? [] : { recipe, scaleFactor: getMealScaleFactor(meal), mealId: meal.id };
    });
  }

  return {
    listWeekMeals,

    loadListAdditions: (mealIds) => mutex.runExclusive(async () => buildListAdditions(await findRecipeMeals(mealIds))),

    addRecipeMeals: (requests) =>
      runChange(async () => {
        const recipesById = await planRepository.findMealRecipes(requests.map(({ recipeId }) => recipeId));
        const contents = requests.flatMap(({ recipeId, date, scaleFactor }) => {
          const recipe = recipesById.get(recipeId);
          return recipe === undefined ? [] : buildRecipeMeal(date, recipe, scaleFactor);
        });
        return appendMeals(contents);
      }),

    addTextMeal: (date, text) => runChange(() => appendMeals([buildTextMeal(date, cleanLine(text))])),

    renameTextMeal: (mealId, text) =>
      runChange(async () => {
        const [meal] = await planRepository.findMeals([mealId]);
        if (meal?.recipe === null) await planRepository.saveMeals([{ ...meal, title: cleanLine(text) }]);
      }),

    copyPrecedingWeek: (weekStart) =>
      runChange(async () => {
        const sourceMeals = await listWeekMeals(offsetDate(weekStart, -DAYS_PER_WEEK));
        return appendMeals(copyToNextWeek(sourceMeals, await listWeekMeals(weekStart)));
      }),

    setMealDate: (mealId, date, position) =>
      runChange(async () => {
        const [meal] = await planRepository.findMeals([mealId]);
        if (meal === undefined) return;
        await planRepository.saveMeals([
          { ...meal, date, position: position ?? (await planRepository.getNextPosition()) },
        ]);
      }),

    setMealScaleFactor: (mealId, scaleFactor) =>
      runChange(async () => {
        const [meal] = await findRecipeMeals([mealId]);
        if (meal === undefined) return;
        const resizedMeal = { ...meal, ...getMealSize(meal.recipe, scaleFactor) };
        const [addition] = await buildListAdditions([resizedMeal]);
        if (addition === undefined) return;
        await rescaleMeal(addition, (listChanges) => planRepository.saveMeals([resizedMeal], listChanges));
      }),

    reviseListedMeals: (previousRecipe) =>
      mutex.runExclusive(async () => {
        const { profile, reviseMeals } = shoppingStore.getState();
        const today = getLocalDate(clock.getNow());
        const meals = (await findRecipeMeals(profile.addedMealIds)).filter(
          ({ recipe, date }) => recipe.id === previousRecipe.id && date >= today,
        );
        if (meals.length > 0) await reviseMeals(await buildListAdditions(meals), previousRecipe);
      }),

    removeMeals: (mealIds) =>
      runChange(async () => {
        const meals = await planRepository.findMeals(mealIds);
        const listRemoval = await removeFromList(mealIds, (listChanges) =>
          planRepository.deleteMeals(mealIds, listChanges),
        );
        return () =>
          runChange(() => restoreToList(listRemoval, (listChanges) => planRepository.saveMeals(meals, listChanges)));
      }),
  };
}
