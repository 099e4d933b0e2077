import type { IdGenerator } from '@domain/ids/id-generator';
import { isDescendant, type RecipeIdentity, type Revision, supersedeRevision } from '@domain/recipes/recipe-identity';

import { getConflictCopyOriginId, hasLegacyOrigin } from '../derived-identity';
import type { MatchStatus, OriginPlan, Resolution } from '../import-preview';

export interface KnownOrigins {
  readonly localOriginIds: ReadonlySet<string>;
  readonly remotelyDeletedOriginIds: ReadonlySet<string>;
}

interface IdentityMerge extends OriginPlan {
  readonly localRecipe: RecipeIdentity;
  readonly remoteRecipe: RecipeIdentity;
  readonly status: MatchStatus;
  readonly resolution: Resolution;
}

/** A recipe takes the origin of its match if its own is only derived, or the other notebook has deleted or reassigned it. */
function getMergedOriginId(local: RecipeIdentity, remote: RecipeIdentity, origins: KnownOrigins): string {
  if (origins.localOriginIds.has(remote.originId)) return local.originId;
  const isDerived = hasLegacyOrigin(local) && !hasLegacyOrigin(remote) && local.revisionId !== remote.revisionId;
  const isReassigned = remote.originId === getConflictCopyOriginId(local);
  const isObsolete = isDerived || isReassigned || origins.remotelyDeletedOriginIds.has(local.originId);
  return isObsolete ? remote.originId : local.originId;
}

/**
 * "Keep both" gives the origin to the descendant, or else to the revision whose id sorts first. So two notebooks that
 * each keep both arrive at the same two identities.
 */
function isOriginTransferred(local: RecipeIdentity, remote: RecipeIdentity, { localOriginIds }: KnownOrigins): boolean {
  if (local.originId !== remote.originId || local.revisionId === remote.revisionId) return false;
  if ([local, remote].some((recipe) => localOriginIds.has(getConflictCopyOriginId(recipe)))) return false;
  return (isDescendant(remote, local) && !isDescendant(local, remote)) || remote.revisionId < local.revisionId;
}

export function planOrigins(local: RecipeIdentity, remote: RecipeIdentity, origins: KnownOrigins): OriginPlan {
  return {
    mergedOriginId: getMergedOriginId(local, remote, origins),
    copiedSide: isOriginTransferred(local, remote, origins) ? 'local' : 'remote',
  };
}

function setOrigin({ revisionId, ancestorIds }: Revision, originId: string): RecipeIdentity {
  return { originId, revisionId, ancestorIds };
}

/** Returns the identity of the recipe that "Keep both" adds. */
export function getAddedIdentity(
  { localRecipe, remoteRecipe, copiedSide }: Omit<IdentityMerge, 'resolution'>,
  generateId: IdGenerator,
): RecipeIdentity {
  if (copiedSide === 'remote') return setOrigin(remoteRecipe, getConflictCopyOriginId(remoteRecipe));
  return setOrigin(supersedeRevision(remoteRecipe, localRecipe, generateId), remoteRecipe.originId);
}

/** Returns the local recipe's identity, which records the resolution so that the remote revision is not asked about again. */
export function getMergedIdentity(merge: IdentityMerge, generateId: IdGenerator): RecipeIdentity {
  const { localRecipe, remoteRecipe, status, resolution, mergedOriginId, copiedSide } = merge;
  if (resolution === 'keepBoth' && copiedSide === 'local') {
    return setOrigin(localRecipe, getConflictCopyOriginId(localRecipe));
  }
  if (resolution === 'update' || (status === 'unchanged' && mergedOriginId === remoteRecipe.originId)) {
    return setOrigin(supersedeRevision(remoteRecipe, localRecipe, generateId), mergedOriginId);
  }
  if (resolution === 'skip') return setOrigin(localRecipe, mergedOriginId);
  return setOrigin(supersedeRevision(localRecipe, remoteRecipe, generateId), mergedOriginId);
}
