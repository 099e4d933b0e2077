import type { ReactNode } from 'react';

import { useStrings } from '@presentation/i18n/use-strings';

import { useOverlays } from './overlay-store';
import { Sheet } from './sheet';
import { AppText } from '../base/app-text';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button-row';

interface Props {
  readonly title: string;
  readonly message: string;
  /** Shown below the message. */
  readonly children?: ReactNode;
  /** If true, dismissing the sheet asks whether to discard. */
  readonly hasUnsavedInput?: boolean;
  readonly confirmLabel: string;
  readonly confirmVariant?: 'danger' | 'primary';
  readonly onConfirm: () => void;
  readonly declineLabel?: string;
  /** Called for the decline button only, and not when the sheet is closed in another way. */
  readonly onDecline?: () => void;
}

export function ConfirmSheet(props: Props): ReactNode {
  const strings = useStrings();
  const { title, message, confirmLabel, confirmVariant = 'danger', declineLabel, onConfirm, onDecline } = props;
  const { closeSheet } = useOverlays();

  function submitAnswer(onAnswer: (() => void) | undefined): void {
    closeSheet();
    onAnswer?.();
  }

  return (
    <Sheet
      title={title}
      hasUnsavedInput={props.hasUnsavedInput}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={declineLabel ?? strings.common.cancel}
            onPress={() => submitAnswer(onDecline)}
          />
          <Button variant={confirmVariant} label={confirmLabel} onPress={() => submitAnswer(onConfirm)} />
        </ButtonRow>
      }
    >
      <AppText color="mutedText">{message}</AppText>
      {props.children}
    </Sheet>
  );
}
