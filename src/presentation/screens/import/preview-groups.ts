import groupBy from 'lodash/groupBy';

import type { ImportPreview, RecipeComparison, RemoteDeletion } from '@domain/backup/import-preview';
import { DAMAGED_REVISION_PREFIX } from '@domain/recipes/recipe-identity';

/** Repairs come first, and then the groups that need an answer. */
const GROUP_NAMES = [
  'repairable',
  'remotelyChanged',
  'conflict',
  'remotelyDeleted',
  'new',
  'locallyDeleted',
  'legacyImport',
  'locallyChanged',
  'unchanged',
] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

/** The groups whose recipes stay as they are by default. */
export const COLLAPSED_GROUP_NAMES: readonly GroupName[] = ['legacyImport', 'locallyChanged', 'unchanged'];

export interface ComparisonRow {
  readonly kind: 'comparison';
  readonly key: string;
  /** The index in `ImportPreview.recipes`. */
  readonly index: number;
  readonly comparison: RecipeComparison;
}

export interface DeletionRow extends RemoteDeletion {
  readonly kind: 'deletion';
  readonly key: string;
}

export interface PreviewGroup {
  readonly kind: 'group';
  readonly key: GroupName;
  readonly rows: readonly (ComparisonRow | DeletionRow)[];
}

/** An update of a damaged revision is a repair, unless the file's revision is an edit of the damaged one. */
export function getGroupName({ status, localRecipe, remoteRecipe }: RecipeComparison): GroupName {
  if (status !== 'remotelyChanged') return status;
  const { revisionId } = localRecipe;
  const isRepair = revisionId.startsWith(DAMAGED_REVISION_PREFIX) && !remoteRecipe.ancestorIds.includes(revisionId);
  return isRepair ? 'repairable' : status;
}

/** Returns the groups that have rows. */
export function groupPreviewRows({ recipes, remoteDeletions }: ImportPreview): PreviewGroup[] {
  const comparisonRows = recipes.map((comparison, index): ComparisonRow => ({
    kind: 'comparison',
    key: String(index),
    index,
    comparison,
  }));
  const deletionRows = remoteDeletions.map((deletion): DeletionRow => ({
    ...deletion,
    kind: 'deletion',
    key: deletion.localRecipe.id,
  }));
  const rowsByGroupName = groupBy(comparisonRows, ({ comparison }) => getGroupName(comparison));
  return GROUP_NAMES.map((key): PreviewGroup => ({
    kind: 'group',
    key,
    rows: key === 'remotelyDeleted' ? deletionRows : (rowsByGroupName[key] ?? []),
  })).filter(({ rows }) => rows.length > 0);
}
