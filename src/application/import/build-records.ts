import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import partition from 'lodash/partition';

import type { TagStore } from '@application/tags/tag-store';
import {
  buildImportedRecipe,
  buildImportedShoppingItem,
  buildImportedTags,
  remapRecipeId,
} from '@domain/backup/conversion/build-imported-records';
import type { ImportChoice, ImportResult } from '@domain/backup/import-preview';
import type { ManifestTag, PhotoReference } from '@domain/backup/manifest';
import { assignUniqueTitles } from '@domain/backup/merge/imported-titles';
import { indexTagCountKeys, listTagUpdates, mergeCountedFields } from '@domain/backup/merge/merge-counted-fields';
import { applyMerge } from '@domain/backup/merge/merge-recipe';
import { listRequiredPhotos, type RecipeChange, type RecipeMerge } from '@domain/backup/merge/recipe-changes';
import type { ImportedRecords } from '@domain/backup/notebook-repository';
import type { ProgressReporter } from '@domain/backup/transfer-task';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { Photo } from '@domain/photos/photo';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import type { Recipe } from '@domain/recipes/recipe';
import type { Tag } from '@domain/tags/tag';

import { type ImportContent, listTagNames } from './import-content';
import type { ImportPlan } from './plan-import';

/** The photo files that were created for each change. A change that needs none has no entry. */
export type StoredPhotos = Map<RecipeChange, Map<PhotoReference, Photo>>;

interface Dependencies {
  readonly tagStore: TagStore;
  readonly generateId: IdGenerator;
  readonly getRecipeLabels: () => RecipeLabels;
}

interface ImportInput {
  /** The part of the file that the choice imports. */
  readonly source: ImportContent;
  /** All tags of the file. */
  readonly remoteTags: readonly ManifestTag[];
  readonly choice: ImportChoice;
  readonly plan: ImportPlan;
  readonly storedPhotos: StoredPhotos;
}

const NO_PHOTOS: ReadonlyMap<PhotoReference, Photo> = new Map();

function listLostPhotos({ source, storedPhotos }: ImportInput): ImportResult['lostPhotos'] {
  return Array.from(storedPhotos, ([change, photos]) => ({
    recipeTitle: change.remoteRecipe.title,
    photoCount: listRequiredPhotos(change, source.photosByFileName).length - photos.size,
  })).filter(({ photoCount }) => photoCount > 0);
}

function selectUsedTags(tags: readonly Tag[], recipes: readonly Recipe[]): Tag[] {
  const usedIds = new Set(recipes.flatMap(({ tagIds }) => tagIds));
  return tags.filter(({ id }) => usedIds.has(id));
}

function omitMergeMetadata(recipe: Recipe): object {
  return omit(recipe, 'originId', 'revisionId', 'ancestorIds', 'changeCounts');
}

function countMerges(
  mergedRecipes: ReadonlyMap<RecipeMerge, Recipe>,
): Pick<ImportResult, 'updatedRecipeCount' | 'supplementedRecipeCount'> {
  const [updates, otherMerges] = partition([...mergedRecipes], ([{ resolution }]) => resolution === 'update');
  const supplements = otherMerges.filter(
    ([{ localRecipe }, recipe]) => !isEqual(omitMergeMetadata(localRecipe), omitMergeMetadata(recipe)),
  );
  return { updatedRecipeCount: updates.length, supplementedRecipeCount: supplements.length };
}

/** Returns the rows that an import writes. A matched recipe that does not change is not among them. */
export async function buildRecords(
  { tagStore, generateId, getRecipeLabels }: Dependencies,
  input: ImportInput,
  reportProgress: ProgressReporter,
): Promise<{ records: ImportedRecords; result: ImportResult }> {
  const { source, remoteTags, choice, plan, storedPhotos } = input;
  const isMerge = choice.mode === 'merge';
  const storedTags = isMerge ? tagStore.getState().tags : [];
  const tagsByName = buildImportedTags(listTagNames(source), storedTags, generateId);
  const tags = [...tagsByName.values()];
  const tagCountKeys = indexTagCountKeys([...storedTags, ...tags]);
  const matchedRecipesById = new Map(plan.merges.map(({ localRecipe }) => [localRecipe.id, localRecipe]));
  const changes = [...plan.additions, ...plan.merges];
  const addedRecipes: Recipe[] = [];
  const mergedRecipes = new Map<RecipeMerge, Recipe>();
  const addedIdsByManifestId = new Map<string, string>();

  /** A "Keep both" copy must not restore a favourite mark or a tag that was removed from its match. */
  function addRecipe(recipe: Recipe, earlierRecipeId = ''): void {
    const match = matchedRecipesById.get(earlierRecipeId);
    addedRecipes.push(match ? { ...recipe, ...mergeCountedFields(match, recipe, tagCountKeys) } : recipe);
  }

  for (const [index, change] of changes.entries()) {
    await reportProgress(index / changes.length);
    const options = {
      storedPhotos: storedPhotos.get(change) ?? NO_PHOTOS,
      remotePhotos: source.photosByFileName,
      tagIds: change.remoteRecipe.tags.flatMap((name) => tagsByName.get(name)?.id ?? []),
      tagCountKeys,
      generateId,
    };
    if (change.localRecipe === null) {
      const recipe = buildImportedRecipe(change.remoteRecipe, options);
      addedIdsByManifestId.set(change.remoteRecipe.id, recipe.id);
      addRecipe(recipe, change.earlierRecipeId);
    } else {
      const recipe = applyMerge(change, options);
      if (!isEqual(recipe, change.localRecipe)) mergedRecipes.set(change, recipe);
    }
  }

  // Matches come last, so a link leads to the matched recipe and not to its "Keep both" copy.
  const recipeIdsByManifestId = new Map([...addedIdsByManifestId, ...plan.matchedIdsByManifestId]);
  const builtRecipes = [...mergedRecipes.values(), ...addedRecipes];
  const titledRecipes = isMerge
    ? assignUniqueTitles(builtRecipes, plan.keptRecipes, getRecipeLabels().importMark)
    : builtRecipes;
  const recipes = titledRecipes.slice(mergedRecipes.size);
  return {
    records: {
      recipes,
      updatedRecipes: titledRecipes.slice(0, mergedRecipes.size),
      deletedRecipeIds: plan.deletedRecipes.map(({ id }) => id),
      expectedRevisions: [
        ...plan.deletedRecipes,
        ...Array.from(mergedRecipes.keys(), ({ localRecipe }) => localRecipe),
      ],
      deletions: source.deletions,
      deletedEntryIds: source.deletedEntryIds,
      tags: isMerge ? selectUsedTags(tags, builtRecipes) : tags,
      tagUpdates: listTagUpdates(plan.merges, remoteTags, tagCountKeys),
      shoppingItems: source.shoppingItems.map((item) =>
        buildImportedShoppingItem(item, recipeIdsByManifestId, generateId),
      ),
      shoppingProfile: source.shoppingProfile,
      plannedMeals: source.plannedMeals.map((meal) => remapRecipeId(meal, recipeIdsByManifestId)),
    },
    result: {
      kind: source.kind,
      mode: choice.mode,
      recipeIds: recipes.map(({ id }) => id),
      earlierRecipeId: source.kind === 'recipe' ? (plan.additions[0]?.earlierRecipeId ?? null) : null,
      ...countMerges(mergedRecipes),
      deletedRecipeCount: plan.deletedRecipes.length,
      includesShoppingList: choice.includesShoppingList === true || choice.restoresItems === true,
      includesMealPlan: choice.includesMealPlan === true || choice.restoresMeals === true,
      skippedRecipes: source.skippedRecipes,
      lostPhotos: listLostPhotos(input),
    },
  };
}
