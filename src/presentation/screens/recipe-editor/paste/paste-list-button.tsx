import type { ReactNode } from 'react';

import { Button } from '@presentation/components/controls/button';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

import { getRowCountError } from './paste-limits';
import { PasteSheet } from './paste-sheet';
import { useEditor } from '../form/editor-context';
import type { ListKind } from '../sections/list-kinds';

export function PasteListButton<Row>({ kind }: { readonly kind: ListKind<Row> }): ReactNode {
  const { generateId } = useServices();
  const { session } = useEditor();
  const { openSheet } = useOverlays();

  function appendText(text: string): string | undefined {
    const form = kind.appendText(session.getForm(), text, generateId);
    const rowCountError = getRowCountError(form);
    if (rowCountError === undefined) session.updateForm(() => form);
    return rowCountError;
  }

  function openPasteSheet(): void {
    openSheet(
      <PasteSheet
        title={kind.labels.pasteList}
        help={kind.labels.pasteHelp}
        submitLabel={strings.common.add}
        onSubmit={appendText}
      />,
    );
  }

  return (
    <Button
      variant="dashed"
      icon="clipboard-outline"
      label={strings.editor.pasteList}
      aria-label={kind.labels.pasteList}
      onPress={openPasteSheet}
    />
  );
}
