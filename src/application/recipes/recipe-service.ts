import type { NotebookEvents } from '@application/notebook/notebook-events';
import type { PhotoStorage } from '@application/photos/photo-storage';
import type { SettingsStore } from '@application/settings/settings-store';
import { type Clock, getTimestamp } from '@domain/device/clock';
import type { IdGenerator } from '@domain/ids/id-generator';
import { listFileNames, type Photo } from '@domain/photos/photo';
import type { CardStyle } from '@domain/recipes/card-style';
import { copyRecipe } from '@domain/recipes/copy-recipe';
import { type EditableRecipe, listPhotos, type Recipe } from '@domain/recipes/recipe';
import type { RecipePatch, RecipeRepository } from '@domain/recipes/recipe-repository';

export interface RecipeService {
  readonly findRecipe: (recipeId: string) => Promise<Recipe | null>;
  /** Creates or updates a recipe, and deletes its draft and the files of the photos that it no longer has. */
  readonly saveRecipe: (editedRecipe: EditableRecipe) => Promise<void>;
  /** Returns the id of the copy. */
  readonly duplicateRecipe: (recipe: Recipe) => Promise<string>;
  readonly deleteRecipe: (recipe: Recipe) => Promise<void>;
  readonly setFavourite: (recipeId: string, isFavourite: boolean) => Promise<void>;
  /** Also makes `cardStyle` the style of the next new recipe. */
  readonly setCardStyle: (recipeId: string, cardStyle: CardStyle) => Promise<void>;
  readonly markCooked: (recipeId: string) => Promise<void>;
}

interface Dependencies {
  readonly recipeRepository: RecipeRepository;
  readonly photoStorage: PhotoStorage;
  readonly settingsStore: SettingsStore;
  readonly notebookEvents: NotebookEvents;
  readonly clock: Clock;
  readonly generateId: IdGenerator;
}

export function createRecipeService(dependencies: Dependencies): RecipeService {
  const { recipeRepository, photoStorage, settingsStore, notebookEvents, clock, generateId } = dependencies;

  async function patchRecipe(recipeId: string, patch: RecipePatch): Promise<void> {
    await recipeRepository.patchRecipe(recipeId, patch);
    await notebookEvents.publish('recipePatched');
  }

  return {
    findRecipe: recipeRepository.findRecipe,

    async saveRecipe(editedRecipe) {
      const timestamp = getTimestamp(clock);
      const storedRecipe = await recipeRepository.findRecipe(editedRecipe.id);
      const otherFields = storedRecipe ?? {
        ...settingsStore.getState().settings.lastCardStyle,
        isFavourite: false,
        createdAt: timestamp,
        lastCookedAt: null,
      };
      await recipeRepository.saveRecipe({ ...otherFields, ...editedRecipe, updatedAt: timestamp });
      await notebookEvents.publish('recipeSaved');
      if (storedRecipe !== null) await photoStorage.deleteUnreferencedFiles(listFileNames(listPhotos(storedRecipe)));
    },

    async duplicateRecipe(recipe) {
      const photoCopies = new Map<string, Photo>();
      try {
        for (const photo of listPhotos(recipe)) {
          const bytes = await photoStorage.readPhoto(photo.fileName);
          if (bytes !== null) photoCopies.set(photo.id, await photoStorage.addPhotoBytes(bytes, photo));
        }
        const copy = copyRecipe(recipe, { photoCopies, generateId, timestamp: getTimestamp(clock) });
        await recipeRepository.saveRecipe(copy);
        await notebookEvents.publish('recipeSaved');
        return copy.id;
      } catch (error) {
        await photoStorage.deleteUnreferencedFiles(listFileNames([...photoCopies.values()]));
        throw error;
      }
    },

    async deleteRecipe(recipe) {
      await recipeRepository.deleteRecipe(recipe.id);
      await notebookEvents.publish('recipeDeleted');
      await photoStorage.deleteUnreferencedFiles(listFileNames(listPhotos(recipe)));
    },

    setFavourite: (recipeId, isFavourite) => patchRecipe(recipeId, { isFavourite }),

    async setCardStyle(recipeId, cardStyle) {
      await patchRecipe(recipeId, cardStyle);
      await settingsStore.getState().updateSettings({ lastCardStyle: cardStyle });
    },

    markCooked: (recipeId) => patchRecipe(recipeId, { lastCookedAt: getTimestamp(clock) }),
  };
}
