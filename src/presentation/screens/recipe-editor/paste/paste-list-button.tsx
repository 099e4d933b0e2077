import type { ReactNode } from 'react';

import { Chip } from '@presentation/components/controls/chip';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { PasteSheet } from './paste-sheet';
import { useEditor } from '../form/editor-context';
import type { ListKind } from '../form/list-kinds';
import { getRowCountError } from '../form/recipe-form-schema';

export function PasteListButton<Row>({ kind }: { readonly kind: ListKind<Row> }): ReactNode {
  const strings = useStrings();
  const { generateId } = useServices();
  const { getForm, updateForm, splitLines } = useEditor();
  const { openSheet } = useOverlays();

  function appendText(text: string): string | undefined {
    const form = kind.appendText(getForm(), text, generateId, strings.decimalMark);
    const rowCountError = getRowCountError(form, strings);
    if (rowCountError === undefined) updateForm(() => form);
    return rowCountError;
  }

  function openPasteSheet(): void {
    splitLines();
    openSheet(
      <PasteSheet
        title={strings.editor.lists[kind.name].pasteList}
        help={strings.editor.lists[kind.name].pasteHelp}
        submitLabel={strings.common.add}
        onSubmit={appendText}
      />,
    );
  }

  return (
    <Chip
      label={strings.editor.pasteList}
      aria-label={strings.editor.lists[kind.name].pasteList}
      onPress={openPasteSheet}
    />
  );
}
