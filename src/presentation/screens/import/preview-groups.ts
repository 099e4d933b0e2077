import groupBy from 'lodash/groupBy';

import type { ImportPreview, RecipeComparison, RemoteDeletion } from '@domain/backup/import-preview';

/** The groups that need an answer come first. */
const GROUP_NAMES = [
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
  const rowsByStatus = groupBy(comparisonRows, ({ comparison }) => comparison.status);
  return GROUP_NAMES.map((key): PreviewGroup => ({
    kind: 'group',
    key,
    rows: key === 'remotelyDeleted' ? deletionRows : (rowsByStatus[key] ?? []),
  })).filter(({ rows }) => rows.length > 0);
}
