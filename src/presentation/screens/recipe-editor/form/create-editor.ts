import type { EditorSession, FormAccess } from '@application/editor/editor-session';
import { splitTypedLines } from '@application/editor/form/split-typed-lines';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { DecimalMark } from '@domain/measures/format-quantity';

import type { Editor } from './editor-context';
import { findNextField, isSameField } from './field-order';
import { createViewStore } from './view-store';

export function createEditor(
  formAccess: FormAccess,
  session: EditorSession,
  generateId: IdGenerator,
  decimalMark: DecimalMark,
): Editor {
  const viewStore = createViewStore();

  function changePickCount(offset: number): void {
    viewStore.setState(({ pendingPickCount }) => ({ pendingPickCount: pendingPickCount + offset }));
  }

  function splitLines(): void {
    const { newRowIds } = viewStore.getState();
    viewStore.setState({ newRowIds: [] });
    formAccess.updateForm((form) => splitTypedLines(form, newRowIds, generateId, decimalMark));
  }

  return {
    ...formAccess,
    viewStore,
    pasteStore: session.pasteStore,
    focusField: (field) => viewStore.setState({ requestedField: field }),
    focusNextField: (field) =>
      viewStore.setState({ requestedField: findNextField(formAccess.getForm(), field) ?? null }),

    splitLines,

    activateField(field) {
      if (!isSameField(viewStore.getState().activeField, field)) splitLines();
      viewStore.setState({ activeField: field, requestedField: null });
    },

    pickPhotos(source, target) {
      function startConversion(): void {
        changePickCount(1);
        viewStore.setState({ isPickerOpen: false });
      }

      viewStore.setState({ isPickerOpen: true });
      return session.pickPhotos(source, target, startConversion).finally(() => changePickCount(-1));
    },
  };
}
