// Identities that are computed from a recipe, so that every notebook arrives at the same one. They are stored and
// exported, so a change to a formula needs a migration.
import { str as computeTextCrc32 } from 'crc-32';

import type { RecipeIdentity, Revision } from '@domain/recipes/recipe-identity';
import { truncateText } from '@domain/text/clean-text';

import type { ForeignRecipe } from './foreign-recipe';

/** Marks a recipe that was stored or exported without an identity, as by release 1.0. */
export const LEGACY_PREFIX = 'legacy:';

const CONTENT_HASH_PREFIX = 'sha256:';
const DUPLICATE_ORIGIN_PREFIX_LENGTH = 100;

function hashText(text: string): string {
  return (computeTextCrc32(text) >>> 0).toString(16);
}

export function getLegacyOriginId({ title, createdAt }: { title: string; createdAt: string }): string {
  return `${LEGACY_PREFIX}${createdAt}:${hashText(title)}`;
}

export function getLegacyRevisionId(title: string, contentKey: string): string {
  return LEGACY_PREFIX + hashText(title + contentKey);
}

export function hasLegacyOrigin({ originId }: Pick<RecipeIdentity, 'originId'>): boolean {
  return originId.startsWith(LEGACY_PREFIX);
}

/** The revision of another app's recipe is its `contentHash`, which is also the origin if that app gives no id. */
export function getForeignRecipeIdentity(
  { foreignFormat, foreignId, content }: ForeignRecipe,
  contentHash: string,
): RecipeIdentity {
  const revisionId = CONTENT_HASH_PREFIX + contentHash;
  if (foreignId === null) return { originId: revisionId, revisionId, ancestorIds: [] };
  // A numeric id is unique only on one server, and another server's recipe must not count as an update.
  const suffix = /^\d+$/.test(foreignId) ? `:${hashText(content.title)}` : '';
  return { originId: `${foreignFormat}:${foreignId}${suffix}`, revisionId, ancestorIds: [] };
}

/** Returns whether `revision` is another app's recipe that has not been edited since its import. */
export function isForeignRevision({ revisionId }: Revision): boolean {
  return revisionId.startsWith(CONTENT_HASH_PREFIX);
}

/** Returns the origin of the copy that "Keep both" makes, so that notebooks which keep the same revision share one. */
export function getConflictCopyOriginId({ originId, revisionId }: RecipeIdentity): string {
  return `copy:${hashText(originId)}:${revisionId}`;
}

/** Gives a distinct origin to each of the `recipes` that share one. The same file always gives the same origins. */
export function deduplicateOrigins<Item extends RecipeIdentity>(recipes: readonly Item[]): Item[] {
  const originCounts = new Map<string, number>();

  function incrementCount(originId: string): number {
    const count = (originCounts.get(originId) ?? 0) + 1;
    originCounts.set(originId, count);
    return count;
  }

  recipes.forEach(({ originId }) => incrementCount(originId));
  return recipes.map((recipe) => {
    if (originCounts.get(recipe.originId) === 1) return recipe;
    const prefix = truncateText(recipe.originId, DUPLICATE_ORIGIN_PREFIX_LENGTH);
    const originId = `${prefix}:${hashText(recipe.originId + recipe.revisionId)}`;
    return { ...recipe, originId: `${originId}:${incrementCount(originId)}` };
  });
}
