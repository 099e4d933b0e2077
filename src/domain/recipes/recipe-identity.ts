import union from 'lodash/union';
import without from 'lodash/without';

import type { IdGenerator } from '@domain/ids/id-generator';

import { RECIPE_LIMITS } from './recipe-limits';

/** One state of a recipe's title, text and photos. Revisions are ordered by ancestry, never by time. */
export interface Revision {
  readonly revisionId: string;
  /** The revisions that this one supersedes through an edit or a resolved conflict, oldest first. */
  readonly ancestorIds: readonly string[];
}

export interface RecipeIdentity extends Revision {
  /** Equal in every notebook that holds the recipe, whereas `Recipe.id` is local. Unique within a notebook. */
  readonly originId: string;
}

/** The tombstone of a deleted recipe. */
export interface RecipeDeletion {
  readonly originId: string;
  /** The deleted revisions and their ancestors. */
  readonly revisionIds: readonly string[];
}

/** A recovery gives a recipe that may have lost rows the revision id `damaged:<random hex>:<its id before>`. */
export const DAMAGED_REVISION_PREFIX = 'damaged:';

const DAMAGED_REVISION_PATTERN = new RegExp(`^${DAMAGED_REVISION_PREFIX}\\w+:(.*)`);

export function createIdentity(generateId: IdGenerator): RecipeIdentity {
  return { originId: generateId(), revisionId: generateId(), ancestorIds: [] };
}

/** Drops the oldest ids past the limit. A missing ancestor can only turn an update into a conflict. */
export function uniteRevisionIds(...idLists: (readonly string[])[]): string[] {
  return union(...idLists).slice(-RECIPE_LIMITS.ancestorCount);
}

/** Returns the id that `revisionId` had before each recovery, the most recent first. An unknown id is empty. */
function listIdsBeforeDamage(revisionId: string): string[] {
  const previousId = DAMAGED_REVISION_PATTERN.exec(revisionId)?.[1];
  return previousId === undefined ? [] : [previousId, ...listIdsBeforeDamage(previousId)];
}

/** Returns whether `revision` is damaged, and the recovery could not read which revision it was before. */
export function hasLostRevisionId(revision: Revision): boolean {
  return listIdsBeforeDamage(revision.revisionId).includes('');
}

/** Returns whether `revisionId` is a damaged form of `revision`, of one of its ancestors, or of an unknown revision. */
function isDamagedFormOf(revisionId: string, revision: Revision): boolean {
  return listIdsBeforeDamage(revisionId).some(
    (id) => id === '' || id === revision.revisionId || revision.ancestorIds.includes(id),
  );
}

/** A revision also supersedes its damaged forms, so that a Merge repairs them and never spreads them. */
export function isDescendant(revision: Revision, ancestor: Revision): boolean {
  return revision.ancestorIds.includes(ancestor.revisionId) || isDamagedFormOf(ancestor.revisionId, revision);
}

export function createChildRevision(parent: Revision, generateId: IdGenerator): Revision {
  return { revisionId: generateId(), ancestorIds: uniteRevisionIds(parent.ancestorIds, [parent.revisionId]) };
}

/**
 * Returns `kept` with `discarded` among its ancestors. It retains its id, so that a later edit of it in another
 * notebook is a descendant, unless two revisions would then be ancestors of each other.
 */
export function supersedeRevision(kept: Revision, discarded: Revision, generateId: IdGenerator): Revision {
  const revisionId = isDescendant(discarded, kept) ? generateId() : kept.revisionId;
  const knownIds = [...kept.ancestorIds, ...discarded.ancestorIds, kept.revisionId, discarded.revisionId];
  return { revisionId, ancestorIds: uniteRevisionIds(without(knownIds, revisionId)) };
}
