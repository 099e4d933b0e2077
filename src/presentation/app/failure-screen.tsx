import type { ReactNode } from 'react';

import { Button } from '@presentation/components/controls/button';
import { FullScreenMessage } from '@presentation/components/layout/full-screen-message';
import type { ErrorMessage } from '@presentation/i18n/error-messages';

interface Props {
  readonly message: ErrorMessage;
  readonly actionLabel: string;
  readonly onAction: () => void;
}

export function FailureScreen({ message, actionLabel, onAction }: Props): ReactNode {
  return (
    <FullScreenMessage icon="alert-circle-outline" isError title={message.title} help={message.detail}>
      <Button label={actionLabel} onPress={onAction} />
    </FullScreenMessage>
  );
}
