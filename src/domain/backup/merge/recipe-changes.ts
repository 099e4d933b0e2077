import type { IdGenerator } from '@domain/ids/id-generator';
import type { Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeIdentity } from '@domain/recipes/recipe-identity';

import { getAddedIdentity } from './merge-identity';
import { findReusablePhotos, listRestorablePhotos, type LocalPhotos } from './merge-photos';
import type { RemotePhotos } from './merge-sides';
import {
  type ImportChoice,
  type MatchStatus,
  needsResolution,
  type OriginPlan,
  type RecipeComparison,
  type Resolution,
} from '../import-preview';
import { listPhotoReferences, type PhotoReference, type PortableRecipe } from '../manifest';

/** A remote recipe that is inserted, under the origin that it gets in the notebook. */
export interface RecipeAddition {
  readonly remoteRecipe: PortableRecipe;
  readonly localRecipe: null;
  /** The matched recipe, if this is a copy of one. */
  readonly earlierRecipeId?: string;
}

/** A remote recipe that is merged into the local recipe that it matches. */
export interface RecipeMerge extends LocalPhotos<Photo>, OriginPlan {
  readonly remoteRecipe: PortableRecipe;
  readonly localRecipe: Recipe;
  readonly status: MatchStatus;
  readonly resolution: Resolution;
}

export type RecipeChange = RecipeAddition | RecipeMerge;

export function getResolution({ resolutions }: ImportChoice, { status }: RecipeComparison, index: number): Resolution {
  return (needsResolution(status) ? resolutions?.get(index) : undefined) ?? 'skip';
}

/** Returns the recipes that `choice` adds. One that the notebook already has becomes a copy with a new origin. */
export function listAdditions(
  comparisons: readonly RecipeComparison[],
  choice: ImportChoice,
  localOriginIds: readonly string[],
  generateId: IdGenerator,
): RecipeAddition[] {
  const selectedIndexes = new Set(choice.recipeIndexes);
  const mergedOriginIds = new Map(
    comparisons.flatMap((comparison, index) =>
      comparison.localRecipe === null || selectedIndexes.has(index)
        ? []
        : [[comparison.localRecipe.originId, comparison.mergedOriginId] as const],
    ),
  );
  const usedOriginIds = new Set(localOriginIds.map((originId) => mergedOriginIds.get(originId) ?? originId));

  function createAddition(
    { remoteRecipe, localRecipe }: RecipeComparison,
    identity: Pick<RecipeIdentity, 'originId'>,
  ): RecipeAddition {
    usedOriginIds.add(identity.originId);
    return { remoteRecipe: { ...remoteRecipe, ...identity }, localRecipe: null, earlierRecipeId: localRecipe?.id };
  }

  const selectedAdditions = comparisons.flatMap((comparison, index) => {
    if (!selectedIndexes.has(index)) return [];
    const { originId } = comparison.remoteRecipe;
    const isCopy = comparison.localRecipe !== null || usedOriginIds.has(originId);
    return createAddition(comparison, { originId: isCopy ? generateId() : originId });
  });
  const conflictCopies = comparisons.flatMap((comparison, index) => {
    if (comparison.localRecipe === null || getResolution(choice, comparison, index) !== 'keepBoth') return [];
    const identity = getAddedIdentity(comparison, generateId);
    const hasCopy = comparison.copiedSide === 'remote' && usedOriginIds.has(identity.originId);
    return hasCopy ? [] : createAddition(comparison, identity);
  });
  return [...selectedAdditions, ...conflictCopies];
}

/** Returns the remote photos for which `change` needs a new file. */
export function listRequiredPhotos(change: RecipeChange, remotePhotos: RemotePhotos): PhotoReference[] {
  const { remoteRecipe } = change;
  if (change.localRecipe === null) return listPhotoReferences(remoteRecipe);
  if (change.resolution !== 'update') return listRestorablePhotos(change, remotePhotos);
  const reusablePhotos = findReusablePhotos(change.intactPhotos, remoteRecipe, remotePhotos);
  return listPhotoReferences(remoteRecipe).filter((reference) => !reusablePhotos.has(reference));
}
