import type { ReactNode } from 'react';

import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useStrings } from '@presentation/i18n/use-strings';

interface Props {
  readonly recipeCount: number;
  readonly onImport: () => void;
  readonly onFillForm: () => void;
}

/** Asks whether a pasted text is several recipes, or the components of one. Dismissing it discards the text. */
export function CollectionSheet({ recipeCount, onImport, onFillForm }: Props): ReactNode {
  const { editor } = useStrings();
  return (
    <ConfirmSheet
      title={editor.formatCollectionTitle(recipeCount)}
      message={editor.collectionHelp}
      hasUnsavedInput
      confirmVariant="primary"
      confirmLabel={editor.importSeparately}
      onConfirm={onImport}
      declineLabel={editor.keepAsOne}
      onDecline={onFillForm}
    />
  );
}
