import xor from 'lodash/xor';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@application/errors/error-store';
import type { NotebookEvents } from '@application/notebook/notebook-events';
import { reuseUnchangedItems } from '@application/notebook/reuse-unchanged-items';
import type { RecipeService } from '@application/recipes/recipe-service';
import {
  type CookingProgress,
  INITIAL_PROGRESS_FIELDS,
  isProgressEmpty,
  isProgressExpired,
  type ProgressFields,
} from '@domain/cooking/cooking-progress';
import type { CookingRepository } from '@domain/cooking/cooking-repository';
import { type Clock, getTimestamp } from '@domain/device/clock';
import type { AppLifecycle } from '@domain/device/system-services';
import type { Recipe } from '@domain/recipes/recipe';

type RecipeReference = Pick<Recipe, 'id' | 'title'>;

/**
 * An action applies its change at once and resolves when it is stored. If the write fails, the action rejects and the
 * change stays in memory, so that a full disk does not prevent cooking.
 */
export interface CookingState {
  /** In the order started. A recipe that is unscaled and has no checked ingredient and no step has no entry. */
  readonly progressList: readonly CookingProgress[];
  readonly loadProgress: () => Promise<void>;
  readonly setScaleFactor: (recipe: RecipeReference, scaleFactor: number) => Promise<void>;
  readonly toggleIngredient: (recipe: RecipeReference, ingredientId: string) => Promise<void>;
  readonly setCurrentStep: (recipe: RecipeReference, stepId: string) => Promise<void>;
  /** Clears the progress and sets the recipe's `lastCookedAt`. */
  readonly finishCooking: (recipeId: string) => Promise<void>;
  readonly clearProgress: (recipeId: string) => Promise<void>;
  /** Stores `progress` again after it has been cleared. */
  readonly restoreProgress: (progress: CookingProgress) => Promise<void>;
}

export type CookingStore = StoreApi<CookingState>;

interface Dependencies {
  readonly cookingRepository: CookingRepository;
  readonly recipeService: RecipeService;
  readonly notebookEvents: NotebookEvents;
  readonly appLifecycle: AppLifecycle;
  readonly clock: Clock;
  readonly reportError: ErrorReporter;
}

export function createCookingStore(dependencies: Dependencies): CookingStore {
  const { cookingRepository, recipeService, notebookEvents, appLifecycle, clock, reportError } = dependencies;

  function getProgressList(): readonly CookingProgress[] {
    return store.getState().progressList;
  }

  async function loadProgress(): Promise<void> {
    const previousList = getProgressList();
    const storedList = await cookingRepository.listProgress();
    // A change made during the read is missing from storedList. Its write precedes the next read.
    if (getProgressList() !== previousList) return loadProgress();
    store.setState({ progressList: reuseUnchangedItems(storedList, previousList, 'recipeId') });
    clearObsoleteProgress();
  }

  async function clearProgress(recipeId: string): Promise<void> {
    store.setState({ progressList: getProgressList().filter((progress) => progress.recipeId !== recipeId) });
    await cookingRepository.deleteProgress(recipeId);
  }

  /** Stored progress is empty if it held only a scale factor, which an edit of the servings has reset. */
  function clearObsoleteProgress(): void {
    for (const progress of getProgressList()) {
      const isObsolete = isProgressExpired(progress, clock.getNow()) || isProgressEmpty(progress);
      if (isObsolete) clearProgress(progress.recipeId).catch(reportError);
    }
  }

  async function changeProgress(
    recipe: RecipeReference,
    getChanges: (fields: ProgressFields) => Partial<ProgressFields>,
  ): Promise<void> {
    const progressByRecipeId = new Map(getProgressList().map((progress) => [progress.recipeId, progress]));
    const fields = progressByRecipeId.get(recipe.id) ?? INITIAL_PROGRESS_FIELDS;
    const progress: CookingProgress = {
      ...fields,
      ...getChanges(fields),
      recipeId: recipe.id,
      recipeTitle: recipe.title,
      updatedAt: getTimestamp(clock),
    };
    if (isProgressEmpty(progress)) return clearProgress(recipe.id);

    progressByRecipeId.set(recipe.id, progress);
    store.setState({ progressList: [...progressByRecipeId.values()] });
    await cookingRepository.saveProgress(progress);
  }

  const store = createStore<CookingState>(() => ({
    progressList: [],
    loadProgress,

    async setScaleFactor(recipe, scaleFactor) {
      if (!Number.isFinite(scaleFactor) || scaleFactor <= 0) {
        throw new RangeError(`scaleFactor is ${scaleFactor}, expected a finite number above 0`);
      }
      await changeProgress(recipe, () => ({ scaleFactor }));
    },

    toggleIngredient: (recipe, ingredientId) =>
      changeProgress(recipe, (fields) => ({ checkedIngredientIds: xor(fields.checkedIngredientIds, [ingredientId]) })),

    setCurrentStep: (recipe, stepId) => changeProgress(recipe, () => ({ stepId })),

    async finishCooking(recipeId) {
      await clearProgress(recipeId);
      await recipeService.markCooked(recipeId);
    },

    clearProgress,

    restoreProgress: (progress) =>
      changeProgress({ id: progress.recipeId, title: progress.recipeTitle }, () => progress),
  }));

  notebookEvents.subscribe(['recipeSaved', 'recipeDeleted', 'notebookImported'], loadProgress);
  appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) clearObsoleteProgress();
  });
  return store;
}
