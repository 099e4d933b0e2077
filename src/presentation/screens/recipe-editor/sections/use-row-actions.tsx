import type { ReactNode } from 'react';

import {
  findMoveTarget,
  findRow,
  findRowPosition,
  type Identified,
  insertRow,
  moveRow,
  replaceRow,
} from '@application/editor/form/form-sections';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useStrings } from '@presentation/i18n/use-strings';

import { useSections } from './use-sections';
import { useEditor } from '../form/editor-context';
import type { ListKind } from '../form/list-kinds';
import type { FieldErrors } from '../form/recipe-form-schema';

export interface RowEditorProps<Row> {
  readonly row: Row;
  /** Counts from 1, across sections. */
  readonly rowNumber: number;
  readonly errors: FieldErrors | undefined;
}

interface RowActions<Row> {
  readonly changeRow: (changes: Partial<Row>) => void;
  readonly openMenu: (rowName: string, extraItems?: ReactNode) => void;
}

export function useRowActions<Row extends Identified>(kind: ListKind<Row>, rowId: string): RowActions<Row> {
  const strings = useStrings();
  const { splitLines } = useEditor();
  const { getSections, updateSections } = useSections(kind);
  const { openSheet, showRemovalToast } = useOverlays();

  function changeRow(changes: Partial<Row>): void {
    updateSections((sections) => replaceRow(sections, rowId, (row) => [{ ...row, ...changes }]));
  }

  function deleteRow(rowName: string): void {
    const row = findRow(getSections(), rowId);
    const position = findRowPosition(getSections(), rowId);
    if (row === undefined || position === null) return;
    updateSections((sections) => replaceRow(sections, rowId, () => []));
    showRemovalToast(strings.editor.formatRemovedRow(rowName), () =>
      updateSections((sections) => insertRow(sections, position, row)),
    );
  }

  function openMenu(rowName: string, extraItems?: ReactNode): void {
    splitLines();
    const canShiftRow = (direction: 1 | -1): boolean => findMoveTarget(getSections(), rowId, direction) !== null;
    const shiftRow = (direction: 1 | -1): void => updateSections((sections) => moveRow(sections, rowId, direction));
    openSheet(
      <MenuSheet title={rowName}>
        {canShiftRow(-1) && <MenuItem icon="arrow-up" label={strings.editor.moveUp} onPress={() => shiftRow(-1)} />}
        {canShiftRow(1) && <MenuItem icon="arrow-down" label={strings.editor.moveDown} onPress={() => shiftRow(1)} />}
        {extraItems}
        <MenuItem icon="trash-outline" label={strings.common.delete} isDestructive onPress={() => deleteRow(rowName)} />
      </MenuSheet>,
    );
  }

  return { changeRow, openMenu };
}
