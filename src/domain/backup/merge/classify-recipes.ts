import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';

import type { RecipeContent } from '@domain/recipes/recipe-content';
import {
  hasLostRevisionId,
  isDescendant,
  type RecipeDeletion,
  type RecipeIdentity,
} from '@domain/recipes/recipe-identity';
import { extractRecipeContent } from '@domain/recipes/recipe-versions';

import { getTextKey, matchRecipes } from './match-recipes';
import { type KnownOrigins, planOrigins } from './merge-identity';
import { countDroppedPhotos, listRemoteChecksums, listRestorablePhotos } from './merge-photos';
import { indexByOrigin, type LocalSide, type RemoteSide } from './merge-sides';
import { getLegacyOriginId, hasLegacyOrigin, isForeignRevision } from '../derived-identity';
import type { MatchStatus, RecipeComparison, RemoteDeletion } from '../import-preview';
import { getRecipeContent, type PortableRecipe } from '../manifest';
import type { IndexedRecipe } from '../notebook-index';

export interface Classification {
  /** In the order of the remote recipes. */
  readonly comparisons: readonly RecipeComparison[];
  readonly remoteDeletions: readonly RemoteDeletion[];
}

/** Returns the status that the two histories give, before text and photos are compared. */
function compareRevisions(local: RecipeIdentity, remote: RecipeIdentity, isForeignFile: boolean): MatchStatus {
  if (local.revisionId === remote.revisionId) return 'unchanged';
  const isLocalDescendant = isDescendant(local, remote);
  const isRemoteDescendant = isDescendant(remote, local);
  // Both are descendants if two notebooks have resolved one conflict in opposite ways.
  if (isLocalDescendant !== isRemoteDescendant) return isLocalDescendant ? 'locallyChanged' : 'remotelyChanged';
  if (!isForeignFile) return 'conflict';
  if (isForeignRevision(local)) return 'remotelyChanged';
  return hasLegacyOrigin(local) ? 'legacyImport' : 'conflict';
}

/** A recipe that lost its revision id counts as older than any other, but the rows that it kept may be newer. */
function isAssumedAncestor(recipe: RecipeIdentity, otherRecipe: RecipeIdentity): boolean {
  return hasLostRevisionId(recipe) && !otherRecipe.ancestorIds.includes(recipe.revisionId);
}

function hasSameRows(localContent: RecipeContent | null, remoteRecipe: PortableRecipe): boolean {
  if (localContent === null) return false;
  const local = extractRecipeContent(localContent);
  const remote = extractRecipeContent(getRecipeContent(remoteRecipe));
  return (
    isEqual(local.ingredientSections, remote.ingredientSections) && isEqual(local.stepSections, remote.stepSections)
  );
}

function compareRecipes(
  local: LocalSide,
  remote: RemoteSide,
  localRecipe: IndexedRecipe,
  remoteRecipe: PortableRecipe,
  origins: KnownOrigins,
): RecipeComparison {
  const [intactPhotos, lostPhotos] = partition(localRecipe.photos, ({ fileName }) =>
    local.photoFileNames.has(fileName),
  );
  const photoComparison = { localRecipe, remoteRecipe, intactPhotos, lostPhotos };
  const hasSameRevision = localRecipe.revisionId === remoteRecipe.revisionId;
  const droppedPhotoCount = hasSameRevision ? 0 : countDroppedPhotos(photoComparison, remote.photosByFileName);
  const localContent = local.recipesById.get(localRecipe.id) ?? null;
  const hasSameText = localContent !== null && getTextKey(localContent) === getTextKey(getRecipeContent(remoteRecipe));

  function getStatus(): MatchStatus {
    const status = compareRevisions(localRecipe, remoteRecipe, remote.kind === 'foreign');
    if (status === 'conflict' || status === 'legacyImport') return hasSameText ? 'unchanged' : status;
    if (status === 'unchanged') return status;
    const isOrderAssumed = isAssumedAncestor(localRecipe, remoteRecipe) || isAssumedAncestor(remoteRecipe, localRecipe);
    if (isOrderAssumed && !hasSameRows(localContent, remoteRecipe)) return 'conflict';
    if (status === 'locallyChanged') return status;
    if (droppedPhotoCount > 0) return 'conflict';
    const localChecksums = intactPhotos.map(({ crc32 }) => crc32);
    const remoteChecksums = listRemoteChecksums(remoteRecipe, remote.photosByFileName);
    return hasSameText && isEqual(localChecksums, remoteChecksums) ? 'unchanged' : status;
  }

  const status = getStatus();
  const restorablePhotos = listRestorablePhotos({ ...photoComparison, status }, remote.photosByFileName);
  return {
    status,
    remoteRecipe,
    localRecipe,
    localContent,
    droppedPhotoCount,
    hasRestorablePhotos: restorablePhotos.length > 0,
    ...planOrigins(localRecipe, remoteRecipe, origins),
  };
}

/** A revision without ancestors is no edit. It is unknown to the deletion only if its id was derived. */
function hasUndeletedEdit({ revisionId, ancestorIds }: RecipeIdentity, { revisionIds }: RecipeDeletion): boolean {
  return ancestorIds.length > 0 && !revisionIds.includes(revisionId);
}

/** Compares a file with the notebook. No timestamp decides which side is newer. */
export function classifyRecipes(local: LocalSide, remote: RemoteSide): Classification {
  const matches = matchRecipes(local, remote);
  const matchedRecipes = new Set(matches.values());
  const localDeletions = indexByOrigin(local.deletions);
  const remoteDeletions = indexByOrigin(remote.deletions);
  const origins = {
    localOriginIds: new Set(local.recipes.map(({ originId }) => originId)),
    remotelyDeletedOriginIds: new Set(remoteDeletions.keys()),
  };

  function classifyRecipe(remoteRecipe: PortableRecipe): RecipeComparison {
    const localRecipe = matches.get(remoteRecipe);
    if (localRecipe !== undefined) return compareRecipes(local, remote, localRecipe, remoteRecipe, origins);
    const deletion =
      localDeletions.get(remoteRecipe.originId) ??
      (remote.kind === 'foreign' ? localDeletions.get(getLegacyOriginId(remoteRecipe)) : undefined);
    return deletion === undefined
      ? { status: 'new', remoteRecipe, localRecipe: null, hasUndeletedEdit: false }
      : {
          status: 'locallyDeleted',
          remoteRecipe,
          localRecipe: null,
          hasUndeletedEdit: hasUndeletedEdit(remoteRecipe, deletion),
        };
  }

  return {
    comparisons: remote.recipes.map(classifyRecipe),
    remoteDeletions: local.recipes.flatMap((localRecipe) => {
      const deletion = remoteDeletions.get(localRecipe.originId);
      if (deletion === undefined || matchedRecipes.has(localRecipe)) return [];
      return { localRecipe, hasUndeletedEdit: hasUndeletedEdit(localRecipe, deletion) };
    }),
  };
}
