import type { Tag } from './tag';
import type { TagChanges } from './tag-repository';

/** How many recipes of a selection have a tag. */
export type TagCoverage = 'all' | 'some' | 'none';

/** The chosen coverage by tag id. A tag that keeps its stored coverage has no entry. */
export type TagChoices = ReadonlyMap<string, TagCoverage>;

export function getTagCoverage(taggedCount: number, recipeCount: number): TagCoverage {
  if (taggedCount === 0) return 'none';
  return taggedCount < recipeCount ? 'some' : 'all';
}

/** Cycles through `all`, `none` and, only if it is `storedCoverage`, `some`. */
export function getNextCoverage(coverage: TagCoverage, storedCoverage: TagCoverage): TagCoverage {
  if (coverage === 'all') return 'none';
  return coverage === 'none' && storedCoverage === 'some' ? 'some' : 'all';
}

export function setTagChoice(
  choices: TagChoices,
  tagId: string,
  coverage: TagCoverage,
  storedCoverage: TagCoverage,
): TagChoices {
  const newChoices = new Map(choices);
  if (coverage === storedCoverage) newChoices.delete(tagId);
  else newChoices.set(tagId, coverage);
  return newChoices;
}

/** `tags` must have their stored names, since the repository matches an added tag by its name. */
export function buildTagChanges(choices: TagChoices, tags: readonly Tag[]): TagChanges {
  return {
    addedTags: tags.filter(({ id }) => choices.get(id) === 'all'),
    removedTagIds: tags.filter(({ id }) => choices.get(id) === 'none').map(({ id }) => id),
  };
}
