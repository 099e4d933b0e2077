import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from 'react-native';

import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook, useColors } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { AppText } from '../base/app-text';
import { Icon, type IconName } from '../base/icon';
import { Button } from '../controls/button';

/** In a shorter window, at the default text size, the full-size icon would push the buttons out of view. */
const MIN_REGULAR_HEIGHT = 600;

interface MessageProps {
  readonly icon: IconName;
  readonly isError?: boolean;
  readonly title: string;
  readonly help?: string | null;
  /** Buttons below the text. */
  readonly children?: ReactNode;
}

export function Message({ icon, isError = false, title, help = null, children }: MessageProps): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.message, isCompact && styles.compactMessage]}>
      <View style={[styles.disc, isCompact && styles.compactDisc, isError && styles.errorDisc]}>
        <Icon name={icon} color={isError ? 'warningText' : 'primary'} size={isCompact ? 'large' : 'hero'} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {help !== null && (
        <AppText color="mutedText" style={styles.text}>
          {help}
        </AppText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** An empty or error state that fills the space of the content that it replaces. */
export function MessageView(props: MessageProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.container}
    >
      <Message {...props} />
    </ScrollView>
  );
}

interface RetryViewProps {
  readonly title: string;
  readonly help?: string | null;
  readonly onRetry: () => void;
}

export function RetryView({ title, help, onRetry }: RetryViewProps): ReactNode {
  const strings = useStrings();
  return (
    <MessageView
      icon="alert-circle-outline"
      isError
      title={title}
      help={help === undefined ? strings.errors.unknownHelp : help}
    >
      <Button label={strings.common.retry} onPress={onRetry} />
    </MessageView>
  );
}

export function LoadingView(): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={strings.common.loading}
      color={colors.primary}
      style={styles.container}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxl },
  message: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 360,
    padding: SPACING.xl,
  },
  disc: {
    marginBottom: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
  compactMessage: { paddingTop: SPACING.sm },
  compactDisc: { padding: SPACING.md },
  errorDisc: { backgroundColor: colors.warningFill },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
}));
