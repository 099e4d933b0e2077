import type { NotebookEvents } from '@application/notebook/notebook-events';
import type { PhotoStorage } from '@application/photos/photo-storage';
import type { SettingsStore } from '@application/settings/settings-store';
import { type Clock, getTimestamp } from '@domain/device/clock';
import { type DraftRepository, listDraftPhotos } from '@domain/drafts/recipe-draft';
import type { IdGenerator } from '@domain/ids/id-generator';
import { listFileNames, type Photo } from '@domain/photos/photo';
import { type CardStyle, getNewCardStyle } from '@domain/recipes/card-style';
import { getRevisionKey } from '@domain/recipes/content-key';
import {
  addCookingEntry,
  type CookingEntry,
  type CookingHistory,
  deleteCookingEntry,
  EMPTY_COOKING_HISTORY,
} from '@domain/recipes/cooking-log';
import { copyRecipe } from '@domain/recipes/copy-recipe';
import { keepEditedStepLengths } from '@domain/recipes/custom-step-lengths';
import { type RecipeInput, listPhotos, listSteps, type Recipe } from '@domain/recipes/recipe';
import { createChildRevision, createIdentity } from '@domain/recipes/recipe-identity';
import type { RecipePatch, RecipeRepository, SaveOptions } from '@domain/recipes/recipe-repository';
import type { Tag } from '@domain/tags/tag';
import { cleanText } from '@domain/text/clean-text';

export interface RecipeService {
  readonly findRecipe: (recipeId: string) => Promise<Recipe | null>;
  readonly findRecipes: RecipeRepository['findRecipes'];
  /** Stores a recipe with its `newTags`, and deletes its draft and the files of the photos that it no longer has. */
  readonly saveRecipe: (editedRecipe: RecipeInput, newTags?: readonly Tag[], options?: SaveOptions) => Promise<void>;
  /** Returns the id of the copy. */
  readonly duplicateRecipe: (recipe: Recipe, titleSuffix: string) => Promise<string>;
  /** Deletes the recipes and their drafts in one transaction, and then the photo files of both. */
  readonly deleteRecipes: (recipeIds: readonly string[]) => Promise<void>;
  readonly findFavouriteIds: RecipeRepository['findFavouriteIds'];
  readonly setFavourite: (recipeIds: readonly string[], isFavourite: boolean) => Promise<void>;
  /** Null removes the rating. */
  readonly setRating: (recipeId: string, rating: number | null) => Promise<void>;
  /** Also makes `cardStyle` the style of the next new recipe. */
  readonly setCardStyle: (recipeId: string, cardStyle: CardStyle) => Promise<void>;
  readonly addCookingEntry: (recipeId: string, cookedAt: string, note: string | null) => Promise<CookingEntry>;
  /** Returns the entry that replaces `entry`. A blank `text` removes the note and keeps the date. */
  readonly setCookingNote: (recipeId: string, entry: CookingEntry, text: string) => Promise<CookingEntry>;
  readonly deleteCookingEntry: (recipeId: string, entry: CookingEntry) => Promise<void>;
}

interface Dependencies {
  readonly recipeRepository: RecipeRepository;
  readonly draftRepository: DraftRepository;
  readonly photoStorage: PhotoStorage;
  readonly settingsStore: SettingsStore;
  readonly notebookEvents: NotebookEvents;
  readonly clock: Clock;
  readonly generateId: IdGenerator;
  /** Called after a change to the text of `previousRecipe` is committed. It must not reject. */
  readonly onRecipeRevised?: (previousRecipe: Recipe) => Promise<void>;
}

export function createRecipeService(dependencies: Dependencies): RecipeService {
  const { recipeRepository, draftRepository, photoStorage, settingsStore, notebookEvents, clock, generateId } =
    dependencies;
  const { publishAfter } = notebookEvents;

  function patchRecipes(recipeIds: readonly string[], patch: RecipePatch): Promise<void> {
    return publishAfter('recipePatched', recipeRepository.patchRecipes(recipeIds, patch));
  }

  function updateHistory(recipeId: string, getHistory: (history: CookingHistory) => CookingHistory): Promise<void> {
    return publishAfter('recipePatched', recipeRepository.updateCookingHistory(recipeId, getHistory));
  }

  function storeRecipe(recipe: Recipe, newTags?: readonly Tag[], options?: SaveOptions): Promise<void> {
    return publishAfter('recipeSaved', recipeRepository.saveRecipe(recipe, newTags, options));
  }

  return {
    findRecipe: recipeRepository.findRecipe,

    findRecipes: recipeRepository.findRecipes,

    async saveRecipe(editedRecipe, newTags, options) {
      const timestamp = getTimestamp(clock);
      const storedRecipe = await recipeRepository.findRecipe(editedRecipe.id);
      const otherFields = storedRecipe ?? {
        ...getNewCardStyle(settingsStore.getState().settings.lastCardStyle, editedRecipe.title),
        ...createIdentity(generateId),
        isFavourite: false,
        rating: null,
        changeCounts: {},
        createdAt: timestamp,
        ...EMPTY_COOKING_HISTORY,
        earlierVersions: [],
      };
      const isRevised = storedRecipe !== null && getRevisionKey(storedRecipe) !== getRevisionKey(editedRecipe);
      const revision = isRevised ? createChildRevision(storedRecipe, generateId) : null;
      const stepLengths =
        storedRecipe === null
          ? []
          : keepEditedStepLengths(storedRecipe.stepLengths, listSteps(storedRecipe), listSteps(editedRecipe));
      await storeRecipe(
        { ...otherFields, ...editedRecipe, ...revision, stepLengths, updatedAt: timestamp },
        newTags,
        options,
      );
      if (isRevised) await dependencies.onRecipeRevised?.(storedRecipe);
      if (storedRecipe !== null) await photoStorage.deleteUnreferencedFiles(listFileNames(listPhotos(storedRecipe)));
    },

    async duplicateRecipe(recipe, titleSuffix) {
      const photoCopies = new Map<string, Photo>();
      try {
        for (const photo of listPhotos(recipe)) {
          const bytes = await photoStorage.readPhoto(photo.fileName);
          if (bytes !== null) photoCopies.set(photo.id, await photoStorage.addPhotoBytes(bytes, photo));
        }
        const copy = copyRecipe(recipe, { photoCopies, generateId, titleSuffix, timestamp: getTimestamp(clock) });
        await storeRecipe(copy);
        return copy.id;
      } catch (error) {
        await photoStorage.deleteUnreferencedFiles(listFileNames([...photoCopies.values()]));
        throw error;
      }
    },

    async deleteRecipes(recipeIds) {
      const drafts = (await draftRepository.listDrafts()).filter(({ recipeId }) => recipeIds.includes(recipeId));
      const draftFileNames = listFileNames(drafts.flatMap(listDraftPhotos));
      const fileNames = await publishAfter('recipeDeleted', recipeRepository.deleteRecipes(recipeIds));
      await photoStorage.deleteUnreferencedFiles([...fileNames, ...draftFileNames]);
    },

    findFavouriteIds: recipeRepository.findFavouriteIds,

    setFavourite: (recipeIds, isFavourite) => patchRecipes(recipeIds, { isFavourite }),

    setRating: (recipeId, rating) => patchRecipes([recipeId], { rating }),

    async setCardStyle(recipeId, cardStyle) {
      await patchRecipes([recipeId], cardStyle);
      await settingsStore.getState().updateSettings({ lastCardStyle: cardStyle });
    },

    async addCookingEntry(recipeId, cookedAt, note) {
      const entry = { id: generateId(), cookedAt, note, isDeleted: false };
      await updateHistory(recipeId, (history) => addCookingEntry(history, entry));
      return entry;
    },

    async setCookingNote(recipeId, entry, text) {
      const note = cleanText(text) || null;
      if (note === entry.note) return entry;
      const newEntry = { ...entry, id: generateId(), note };
      await updateHistory(recipeId, (history) => addCookingEntry(deleteCookingEntry(history, entry), newEntry));
      return newEntry;
    },

    deleteCookingEntry: (recipeId, entry) => updateHistory(recipeId, (history) => deleteCookingEntry(history, entry)),
  };
}
