import type { NotebookEvents } from '@application/notebook/notebook-events';
import type { PhotoStorage } from '@application/photos/photo-storage';
import type { TagStore } from '@application/tags/tag-store';
import { StalePreviewError } from '@domain/backup/import-errors';
import { assignUniqueTitles } from '@domain/backup/merge/imported-titles';
import { indexTagCountKeys } from '@domain/backup/merge/merge-counted-fields';
import { mergePersonalFields, replaceContent } from '@domain/backup/merge/merge-recipe';
import type { NotebookRepository } from '@domain/backup/notebook-repository';
import type { IdGenerator } from '@domain/ids/id-generator';
import { listFileNames } from '@domain/photos/photo';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import { getPhotoLists } from '@domain/recipes/photo-lists';
import { listPhotos, type Recipe } from '@domain/recipes/recipe';
import { supersedeRevision } from '@domain/recipes/recipe-identity';

/** Moves the text and photos of a shared recipe's copy into the earlier recipe and deletes the copy, in one transaction. */
export type EarlierRecipeUpdater = (earlierRecipeId: string, copyId: string) => Promise<void>;

interface Dependencies {
  readonly notebookRepository: NotebookRepository;
  readonly photoStorage: PhotoStorage;
  readonly tagStore: TagStore;
  readonly notebookEvents: NotebookEvents;
  readonly generateId: IdGenerator;
  readonly getRecipeLabels: () => RecipeLabels;
}

function getRecipe(recipes: readonly Recipe[], recipeId: string): Recipe {
  const recipe = recipes.find(({ id }) => id === recipeId);
  if (recipe === undefined) throw new StalePreviewError(recipeId);
  return recipe;
}

export function createEarlierRecipeUpdater({
  notebookRepository,
  photoStorage,
  tagStore,
  notebookEvents,
  generateId,
  getRecipeLabels,
}: Dependencies): EarlierRecipeUpdater {
  return async (earlierRecipeId, copyId) => {
    const recipes = await notebookRepository.findRecipes([earlierRecipeId, copyId]);
    const earlierRecipe = getRecipe(recipes, earlierRecipeId);
    const copy = getRecipe(recipes, copyId);
    const keptRecipes = (await notebookRepository.readIndex()).recipes.filter(({ id }) => id !== copyId);
    const tagCountKeys = indexTagCountKeys(tagStore.getState().tags);
    const updatedRecipe = {
      ...mergePersonalFields(replaceContent(earlierRecipe, copy, getPhotoLists(copy), generateId), copy, tagCountKeys),
      ...supersedeRevision(copy, earlierRecipe, generateId),
      updatedAt: copy.updatedAt,
    };
    await notebookRepository.updateRecipes({
      updatedRecipes: assignUniqueTitles([updatedRecipe], keptRecipes, getRecipeLabels().importMark),
      deletedRecipeIds: [copyId],
      expectedRevisions: [earlierRecipe, copy],
    });
    await notebookEvents.publish('notebookImported');
    await photoStorage.deleteUnreferencedFiles(listFileNames(listPhotos(earlierRecipe)));
  };
}
