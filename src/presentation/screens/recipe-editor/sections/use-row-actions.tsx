import type { ReactNode } from 'react';

import {
  findMoveTarget,
  findRow,
  findRowPosition,
  type Identified,
  insertRow,
  moveRow,
  replaceRow,
} from '@domain/drafts/form-sections';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { strings } from '@presentation/i18n/strings';

import type { ListKind } from './list-kinds';
import { useSections } from './use-sections';
import { useEditor } from '../form/editor-context';
import { listFormFields } from '../form/field-order';
import type { FieldErrors } from '../form/recipe-form-schema';

export interface RowEditorProps<Row> {
  readonly row: Row;
  /** Counts from 1, across sections. */
  readonly rowNumber: number;
  readonly errors: FieldErrors | undefined;
}

interface RowActions<Row> {
  readonly changeRow: (changes: Partial<Row>) => void;
  /** Moves the focus past this row. After the last filled row of a section, it adds a row. */
  readonly focusNextRow: () => void;
  readonly openMenu: (rowName: string, extraItem?: ReactNode) => void;
}

export function useRowActions<Row extends Identified>(kind: ListKind<Row>, rowId: string): RowActions<Row> {
  const { session, focusNextField, clearErrors } = useEditor();
  const { getSections, updateSections, appendRow } = useSections(kind);
  const { openSheet, showUndoToast } = useOverlays();

  function changeRow(changes: Partial<Row>): void {
    updateSections((sections) => replaceRow(sections, rowId, (row) => [{ ...row, ...changes }]));
    clearErrors(rowId, Object.keys(changes));
  }

  function focusNextRow(): void {
    const row = findRow(getSections(), rowId);
    const lastField = listFormFields(session.getForm()).findLast(({ ownerId }) => ownerId === rowId);
    if (row === undefined || lastField === undefined) return;

    const endedSectionIndex = getSections().findIndex(({ rows }) => rows.at(-1) === row);
    if (endedSectionIndex !== -1 && !kind.isRowEmpty(row)) appendRow(endedSectionIndex);
    else focusNextField(lastField);
  }

  function deleteRow(rowName: string): void {
    const row = findRow(getSections(), rowId);
    const position = findRowPosition(getSections(), rowId);
    if (row === undefined || position === null) return;
    updateSections((sections) => replaceRow(sections, rowId, () => []));
    showUndoToast(strings.common.formatRemoved(rowName.toLowerCase()), () =>
      updateSections((sections) => insertRow(sections, position, row)),
    );
  }

  function openMenu(rowName: string, extraItem?: ReactNode): void {
    const canShiftRow = (direction: 1 | -1): boolean => findMoveTarget(getSections(), rowId, direction) !== null;
    const shiftRow = (direction: 1 | -1): void => updateSections((sections) => moveRow(sections, rowId, direction));
    openSheet(
      <MenuSheet title={rowName}>
        {canShiftRow(-1) && <MenuItem icon="arrow-up" label={strings.editor.moveUp} onPress={() => shiftRow(-1)} />}
        {canShiftRow(1) && <MenuItem icon="arrow-down" label={strings.editor.moveDown} onPress={() => shiftRow(1)} />}
        {extraItem}
        <MenuItem icon="trash-outline" label={strings.common.delete} isDestructive onPress={() => deleteRow(rowName)} />
      </MenuSheet>,
    );
  }

  return { changeRow, focusNextRow, openMenu };
}
