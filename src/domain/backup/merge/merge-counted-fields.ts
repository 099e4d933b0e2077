import maxBy from 'lodash/maxBy';
import union from 'lodash/union';

import { getChangeCount, getTagCountKey } from '@domain/recipes/change-counts';
import type { Recipe } from '@domain/recipes/recipe';
import type { Tag } from '@domain/tags/tag';

import type { RecipeComparison } from '../import-preview';
import type { ManifestTag } from '../manifest';
import type { TagUpdate } from '../notebook-repository';
import type { RecipeMerge } from './recipe-changes';

export type CountedFields = Pick<Recipe, 'isFavourite' | 'rating' | 'tagIds' | 'changeCounts'>;

/** Each tag's key in `ChangeCounts`, by the tag's id. */
export type TagCountKeys = ReadonlyMap<string, string>;

export function indexTagCountKeys(tags: readonly Tag[]): TagCountKeys {
  return new Map(tags.map(({ id, name }) => [id, getTagCountKey(name)]));
}

/**
 * Takes each value from the side with the higher count. At equal counts, a favourite, a tag and the higher rating take
 * precedence, so an addition needs no count. Of two ratings that were only imported, the local one stays.
 */
export function mergeCountedFields(
  local: CountedFields,
  remote: CountedFields,
  tagCountKeys: TagCountKeys,
): CountedFields {
  const changeCounts = { ...local.changeCounts };
  for (const [key, count] of Object.entries(remote.changeCounts)) {
    if (count > getChangeCount(local, key)) changeCounts[key] = count;
  }

  function listLatestSides(key = ''): CountedFields[] {
    return [local, remote].filter((side) => getChangeCount(side, key) === getChangeCount({ changeCounts }, key));
  }

  const ratings = listLatestSides('rating').flatMap(({ rating }) => rating ?? []);
  return {
    changeCounts,
    isFavourite: listLatestSides('favourite').some(({ isFavourite }) => isFavourite),
    rating: (changeCounts.rating ? maxBy(ratings) : ratings[0]) ?? null,
    tagIds: union(local.tagIds, remote.tagIds).filter((tagId) =>
      listLatestSides(tagCountKeys.get(tagId)).some(({ tagIds }) => tagIds.includes(tagId)),
    ),
  };
}

/** Returns the local tags that the file has removed from a recipe or renamed, each with its name in `remoteTags`. */
export function listTagUpdates(
  merges: readonly RecipeMerge[],
  remoteTags: readonly ManifestTag[],
  tagCountKeys: TagCountKeys,
): TagUpdate[] {
  const remoteNames = new Map(remoteTags.map(({ name }) => [getTagCountKey(name), name]));
  const updatesById = new Map<string, TagUpdate>();
  for (const { localRecipe, remoteRecipe } of merges) {
    for (const id of localRecipe.tagIds) {
      const key = tagCountKeys.get(id) ?? '';
      if (getChangeCount(remoteRecipe, key) > getChangeCount(localRecipe, key)) {
        updatesById.set(id, { id, name: remoteNames.get(key) ?? null });
      }
    }
  }
  return [...updatesById.values()];
}

/** Returns the local counts that supersede a tag or the favourite mark of the remote recipe. */
export function listLocalRemovals({ localRecipe, remoteRecipe }: RecipeComparison): [key: string, count: number][] {
  return Object.entries(localRecipe?.changeCounts ?? {}).filter(
    ([key, count]) =>
      count > getChangeCount(remoteRecipe, key) &&
      (key === 'favourite' ? remoteRecipe.isFavourite : remoteRecipe.tags.map(getTagCountKey).includes(key)),
  );
}

/** Gives the remote recipe the counts of `listLocalRemovals`, so that its tags and favourite mark take precedence. */
export function overrideLocalRemovals(comparison: RecipeComparison): RecipeComparison {
  const { remoteRecipe } = comparison;
  const changeCounts = { ...remoteRecipe.changeCounts, ...Object.fromEntries(listLocalRemovals(comparison)) };
  return { ...comparison, remoteRecipe: { ...remoteRecipe, changeCounts } };
}
