import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@presentation/components/controls/button';
import { MessageView } from '@presentation/components/layout/message-view';
import type { ErrorMessage } from '@presentation/i18n/error-messages';
import { createStylesHook } from '@presentation/theme/theme-context';

interface Props {
  readonly message: ErrorMessage;
  readonly actionLabel: string;
  readonly onAction: () => void;
}

/** Replaces the whole app. It needs neither the navigator nor the services. */
export function FailureScreen({ message, actionLabel, onAction }: Props): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <MessageView icon="alert-circle-outline" isError title={message.title} help={message.detail}>
        <Button label={actionLabel} onPress={onAction} />
      </MessageView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
