import xor from 'lodash/xor';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@application/errors/error-store';
import { type NotebookEvents, RECIPE_CONTENT_EVENTS } from '@application/notebook/notebook-events';
import { reuseUnchangedItems } from '@application/notebook/reuse-unchanged-items';
import type { UndoAction } from '@application/notebook/undo-action';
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

export interface FinishResult {
  /** Sets the recipe's rating, and the note of the new cooking entry. A second call replaces both. */
  readonly saveReview: (rating: number | null, noteText: string) => Promise<void>;
  readonly undoFinish: UndoAction;
}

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
  /** Clears the progress and adds an entry to the recipe's cooking log. */
  readonly finishCooking: (recipe: Pick<Recipe, 'id'>) => Promise<FinishResult>;
  /** Clears the progress only. */
  readonly stopCooking: (recipe: Pick<Recipe, 'id'>) => Promise<UndoAction>;
}

export type CookingStore = StoreApi<CookingState>;

interface Dependencies {
  readonly cookingRepository: CookingRepository;
  readonly recipeService: RecipeService;
  readonly notebookEvents: NotebookEvents;
  readonly appLifecycle: AppLifecycle;
  readonly clock: Clock;
  readonly reportError: ErrorReporter;
  /** The progress of a scheduled recipe does not expire, since its meal may be days away. */
  readonly isRecipeScheduled: (recipeId: string) => boolean;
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

  function clearProgress(recipeId: string): Promise<void> {
    store.setState({ progressList: getProgressList().filter((progress) => progress.recipeId !== recipeId) });
    return cookingRepository.deleteProgress(recipeId);
  }

  /** Stored progress is empty if it held only a scale factor, which an edit of the servings has reset. */
  function clearObsoleteProgress(): void {
    for (const progress of getProgressList()) {
      const isExpired =
        isProgressExpired(progress, clock.getNow()) && !dependencies.isRecipeScheduled(progress.recipeId);
      if (isExpired || isProgressEmpty(progress)) clearProgress(progress.recipeId).catch(reportError);
    }
  }

  function changeProgress(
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
    return cookingRepository.saveProgress(progress);
  }

  async function stopCooking({ id }: Pick<Recipe, 'id'>): Promise<UndoAction> {
    const progress = getProgressList().find(({ recipeId }) => recipeId === id);
    await clearProgress(id);
    return async () => {
      if (progress !== undefined) await changeProgress({ id, title: progress.recipeTitle }, () => progress);
    };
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

    async finishCooking(recipe) {
      // The entry comes first, so that a failure to write it keeps the progress.
      let entry = await recipeService.addCookingEntry(recipe.id, getTimestamp(clock), null);
      const restoreProgress = await stopCooking(recipe);
      return {
        async saveReview(rating, noteText) {
          await recipeService.setRating(recipe.id, rating);
          entry = await recipeService.setCookingNote(recipe.id, entry, noteText);
        },
        async undoFinish() {
          await restoreProgress();
          await recipeService.deleteCookingEntry(recipe.id, entry);
        },
      };
    },

    stopCooking,
  }));

  notebookEvents.subscribe(RECIPE_CONTENT_EVENTS, loadProgress);
  appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) clearObsoleteProgress();
  });
  return store;
}
