import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@presentation/theme/theme-context';
import { SPACING } from '@presentation/theme/tokens';

import { AppText } from '../base/app-text';

interface Props {
  readonly title: string;
  readonly count?: number;
  readonly children?: ReactNode;
}

/** An uppercase label with a rule and an optional count, above its rows. */
export function Section({ title, count, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="mutedText" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.rule} />
        {count !== undefined && (
          <AppText variant="label" color="mutedText">
            {count}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.cardOutline },
}));
