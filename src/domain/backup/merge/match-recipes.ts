import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';

import { getContentKey } from '@domain/recipes/content-key';
import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeContent } from '@domain/recipes/recipe-content';
import { isDescendant, type RecipeIdentity } from '@domain/recipes/recipe-identity';
import { foldText } from '@domain/text/fold-text';

import { getBaseTitle } from './imported-titles';
import { indexByOrigin, type LocalSide, type RemoteSide } from './merge-sides';
import { getConflictCopyOriginId, getLegacyOriginId, hasLegacyOrigin } from '../derived-identity';
import { getRecipeContent, type PortableRecipe } from '../manifest';
import type { IndexedRecipe } from '../notebook-index';

type ComparedFields = RecipeContent & Pick<Recipe, 'originId' | 'createdAt'>;

/** Returns the parts of a key. A key with a null part matches nothing. */
type KeyGetter = (recipe: ComparedFields) => readonly (string | null)[];

/** Unmatched recipes that have the same key. */
type Candidates = readonly [remoteRecipes: PortableRecipe[], localRecipes: IndexedRecipe[]];

function getTitleKey({ title }: { readonly title: string }): string {
  return foldText(getBaseTitle(title));
}

/** Returns a key that is equal for recipes of the same title and text, ignoring any import suffix. */
export function getTextKey(content: RecipeContent): string {
  return getBaseTitle(content.title) + getContentKey(content);
}

/** The keys that identify a recipe of release 1.0 in a ZIP, where it has no origin. */
const LEGACY_KEY_GETTERS: readonly KeyGetter[] = [(recipe) => [getTitleKey(recipe), recipe.createdAt]];

/**
 * The keys that identify it in the other app's file that it came from. The cook may have corrected its title or its
 * text, and a format without dates gives it another `createdAt` at each import.
 */
const FOREIGN_KEY_GETTERS: readonly KeyGetter[] = [
  ...LEGACY_KEY_GETTERS,
  (recipe) => [getTitleKey(recipe), recipe.source],
  (recipe) => [hasLegacyOrigin(recipe) ? recipe.originId : getLegacyOriginId(recipe)],
  (recipe) => [getContentKey(recipe), recipe.createdAt],
  (recipe) => [getContentKey(recipe), recipe.source],
  (recipe) => [recipe.createdAt, recipe.source],
];

/** Returns the local recipes whose text a merge has to read: those that may match a remote recipe of another revision. */
export function listComparedRecipeIds(localRecipes: readonly IndexedRecipe[], remote: RemoteSide): string[] {
  const remoteByOrigin = indexByOrigin(remote.recipes);
  const isAbsentFrom = (recipesByOrigin: ReadonlyMap<string, RecipeIdentity>) => (recipe: RecipeIdentity) =>
    recipesByOrigin.get(recipe.originId)?.revisionId !== recipe.revisionId;
  const listKeyParts = (recipe: IndexedRecipe | PortableRecipe): string[] =>
    compact([
      recipe.originId,
      getTitleKey(recipe),
      ...(remote.kind === 'foreign' ? [recipe.createdAt, recipe.source] : []),
    ]);

  const remoteKeyParts = new Set(
    remote.recipes.filter(isAbsentFrom(indexByOrigin(localRecipes))).flatMap(listKeyParts),
  );
  return localRecipes
    .filter(isAbsentFrom(remoteByOrigin))
    .filter((recipe) => listKeyParts(recipe).some((keyPart) => remoteKeyParts.has(keyPart)))
    .map(({ id }) => id);
}

function hasSharedHistory(first: RecipeIdentity, second: RecipeIdentity): boolean {
  return first.revisionId === second.revisionId || isDescendant(first, second) || isDescendant(second, first);
}

/** Pairs each remote recipe with at most one local recipe: by origin, then by text, then by the legacy rules. */
export function matchRecipes(local: LocalSide, remote: RemoteSide): Map<PortableRecipe, IndexedRecipe> {
  const matches = new Map<PortableRecipe, IndexedRecipe>();
  const deletedOriginIds = new Set([...local.deletions, ...remote.deletions].map(({ originId }) => originId));

  function matchOrigins(): void {
    const localByOrigin = indexByOrigin(local.recipes);
    const remoteByOrigin = indexByOrigin(remote.recipes);
    for (const remoteRecipe of remote.recipes) {
      const localRecipe = localByOrigin.get(remoteRecipe.originId);
      if (localRecipe === undefined) continue;
      // A legacy origin is only a title and a date, so equal text takes precedence over it.
      if (hasLegacyOrigin(localRecipe) && !hasSharedHistory(localRecipe, remoteRecipe)) continue;

      // After "Keep both" in the other notebook, the local revision continues there as the copy.
      const hasSameRevision = localRecipe.revisionId === remoteRecipe.revisionId;
      const copy = hasSameRevision ? undefined : remoteByOrigin.get(getConflictCopyOriginId(localRecipe));
      matches.set(copy === undefined || localByOrigin.has(copy.originId) ? remoteRecipe : copy, localRecipe);
    }
  }

  function groupCandidates(getKeyParts: KeyGetter): Candidates[] {
    function getKey(recipe: ComparedFields | undefined): string {
      const keyParts = recipe ? getKeyParts(recipe) : [null];
      return keyParts.includes(null) ? '' : JSON.stringify(keyParts);
    }

    const matchedRecipes = new Set(matches.values());
    const localGroups = groupBy(
      local.recipes.filter((recipe) => !matchedRecipes.has(recipe) && local.recipesById.has(recipe.id)),
      ({ id }) => getKey(local.recipesById.get(id)),
    );
    if (Object.keys(localGroups).length === 0) return [];
    const remoteGroups = groupBy(
      remote.recipes.filter((recipe) => !matches.has(recipe)),
      (recipe) => getKey({ ...recipe, ...getRecipeContent(recipe) }),
    );
    return Object.entries(remoteGroups)
      .filter(([key]) => key !== '')
      .map(([key, remoteRecipes]) => [remoteRecipes, localGroups[key] ?? []]);
  }

  function matchInOrder([remoteRecipes, localRecipes]: Candidates): void {
    remoteRecipes.forEach((remoteRecipe, index) => {
      const localRecipe = localRecipes[index];
      if (localRecipe !== undefined) matches.set(remoteRecipe, localRecipe);
    });
  }

  function isUniqueLegacyPair(candidates: Candidates): boolean {
    const recipes = candidates.flat();
    return (
      candidates.every(({ length }) => length === 1) &&
      recipes.some(hasLegacyOrigin) &&
      // A copy has the title and the date of its original, and must not take the role of a deleted one.
      !recipes.some(({ originId }) => deletedOriginIds.has(originId))
    );
  }

  matchOrigins();
  groupCandidates((recipe) => [getTextKey(recipe)]).forEach(matchInOrder);
  groupCandidates(({ originId }) => [originId]).forEach(matchInOrder);
  for (const getKeyParts of remote.kind === 'foreign' ? FOREIGN_KEY_GETTERS : LEGACY_KEY_GETTERS) {
    groupCandidates(getKeyParts).filter(isUniqueLegacyPair).forEach(matchInOrder);
  }
  return matches;
}
