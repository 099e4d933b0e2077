import sumBy from 'lodash/sumBy';
import without from 'lodash/without';

import type { FormSection } from '@domain/drafts/recipe-draft';

import { isBlank } from './form-rows';

// These functions keep the identity of every section and row that they do not change.

export interface Identified {
  readonly id: string;
}

export type Sections<Row> = readonly FormSection<Row>[];

export interface RowPosition {
  readonly sectionIndex: number;
  readonly rowIndex: number;
}

export function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Returns `items` with the item that has `id` moved by `offset`, stopping at either end. */
export function moveItem<Item extends Identified>(items: readonly Item[], id: string, offset: number): readonly Item[] {
  const index = items.findIndex((item) => item.id === id);
  const item = items[index];
  return item === undefined ? items : insertItem(without(items, item), Math.max(0, index + offset), item);
}

export function findRowPosition<Row extends Identified>(sections: Sections<Row>, rowId: string): RowPosition | null {
  for (const [sectionIndex, { rows }] of sections.entries()) {
    const rowIndex = rows.findIndex((row) => row.id === rowId);
    if (rowIndex !== -1) return { sectionIndex, rowIndex };
  }
  return null;
}

export function findRow<Row extends Identified>(sections: Sections<Row>, rowId: string): Row | undefined {
  return sections.flatMap((section) => section.rows).find((row) => row.id === rowId);
}

export function countRows(sections: Sections<unknown>): number {
  return sumBy(sections, (section) => section.rows.length);
}

/** Replaces the row that has `rowId` with any number of rows. */
export function replaceRow<Row extends Identified>(
  sections: Sections<Row>,
  rowId: string,
  getReplacement: (row: Row) => readonly Row[],
): Sections<Row> {
  return sections.map((section) =>
    section.rows.some((row) => row.id === rowId)
      ? { ...section, rows: section.rows.flatMap((row) => (row.id === rowId ? getReplacement(row) : [row])) }
      : section,
  );
}

/** An index past the end means the last section, or the end of its rows. `sections` must not be empty. */
export function insertRow<Row>(
  sections: Sections<Row>,
  { sectionIndex, rowIndex }: RowPosition,
  row: Row,
): Sections<Row> {
  const targetIndex = Math.min(sectionIndex, sections.length - 1);
  return sections.map((section, index) =>
    index === targetIndex ? { ...section, rows: insertItem(section.rows, rowIndex, row) } : section,
  );
}

/** Returns the adjacent position in `direction`, which may be in another section, or null if there is none. */
export function findMoveTarget<Row extends Identified>(
  sections: Sections<Row>,
  rowId: string,
  direction: 1 | -1,
): RowPosition | null {
  const position = findRowPosition(sections, rowId);
  if (position === null) return null;
  const { sectionIndex, rowIndex } = position;
  if (sections[sectionIndex]?.rows[rowIndex + direction] !== undefined)
    return { sectionIndex, rowIndex: rowIndex + direction };

  const adjacentSection = sections[sectionIndex + direction];
  if (adjacentSection === undefined) return null;
  return { sectionIndex: sectionIndex + direction, rowIndex: direction === 1 ? 0 : adjacentSection.rows.length };
}

export function moveRow<Row extends Identified>(
  sections: Sections<Row>,
  rowId: string,
  direction: 1 | -1,
): Sections<Row> {
  const row = findRow(sections, rowId);
  const target = findMoveTarget(sections, rowId, direction);
  if (row === undefined || target === null) return sections;
  const remainingSections = replaceRow(sections, rowId, () => []);
  return insertRow(remainingSections, target, row);
}

/** Drops the empty rows, and then the sections that have neither a row nor any text. */
export function dropEmptyRows<Row>(sections: Sections<Row>, isRowEmpty: (row: Row) => boolean): Sections<Row> {
  return sections
    .map((section) =>
      section.rows.some(isRowEmpty) ? { ...section, rows: section.rows.filter((row) => !isRowEmpty(row)) } : section,
    )
    .filter((section) => section.rows.length > 0 || !isBlank(section.title + (section.pendingLine ?? '')));
}

/** Returns `sections` followed by `addedSections`. If the first added one has no title, its rows join the last section. */
export function appendSections<Row>(sections: Sections<Row>, addedSections: Sections<Row>): Sections<Row> {
  const lastSection = sections.at(-1);
  const [firstAdded, ...otherAdded] = addedSections;
  if (lastSection === undefined || firstAdded?.title !== '') return [...sections, ...addedSections];
  return [...sections.slice(0, -1), { ...lastSection, rows: [...lastSection.rows, ...firstAdded.rows] }, ...otherAdded];
}
