import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '@presentation/theme/theme-context';

import { MessageView } from './message-view';

/** Covers the whole app. It needs neither the navigator nor the services. */
export function FullScreenMessage(props: ComponentProps<typeof MessageView>): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.screen]}>
      <MessageView {...props} />
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({ screen: { backgroundColor: colors.background } }));
