import type { ReactNode } from 'react';

import { useStrings } from '@presentation/i18n/use-strings';

import { ConfirmSheet } from './confirm-sheet';

interface Props {
  readonly message: string;
  readonly onConfirm: () => void;
  readonly onDecline?: () => void;
}

/** Asks whether to discard unsaved changes or to keep editing. */
export function DiscardSheet(props: Props): ReactNode {
  const { discardTitle, keepEditing, discard } = useStrings().common;
  return <ConfirmSheet {...props} title={discardTitle} declineLabel={keepEditing} confirmLabel={discard} />;
}
