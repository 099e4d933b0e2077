import { getTagKey } from '@domain/tags/tag';

/**
 * How often a recipe's rating has changed (`rating`), and how often its favourite mark (`favourite`) or one of its tags
 * was removed. An absent key counts as 0. The database's triggers increment them, and a merge keeps the higher count.
 */
export type ChangeCounts = Readonly<Record<string, number>>;

export function getTagCountKey(tagName: string): string {
  return `tag:${getTagKey(tagName)}`;
}

export function getChangeCount({ changeCounts }: { readonly changeCounts: ChangeCounts }, key: string): number {
  return changeCounts[key] ?? 0;
}
