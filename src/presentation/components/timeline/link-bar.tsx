import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { AppText, BarView } from '../base/app-text';
import { Icon, type IconName } from '../base/icon';
import { Touchable } from '../controls/touchable';

export interface LinkBarProps {
  readonly icon: IconName;
  readonly title: string;
  readonly caption: string | null;
  readonly isWarning: boolean;
  readonly accessibilityHint: string;
  readonly onPress: () => void;
  readonly testID?: string;
  readonly style?: StyleProp<ViewStyle>;
  /** A control at the end of the bar. */
  readonly children?: ReactNode;
}

/** A pressable bar of two single lines. */
export function LinkBar(props: LinkBarProps): ReactNode {
  const { icon, title, caption, isWarning, accessibilityHint, onPress, testID, style, children } = props;
  const styles = useStyles();
  const warningColor = isWarning ? 'warningText' : undefined;

  return (
    <BarView testID={testID} style={[styles.bar, isWarning && styles.warningBar, style]}>
      <Touchable accessibilityHint={accessibilityHint} onPress={onPress} style={styles.target}>
        <Icon name={icon} color={warningColor ?? 'primary'} />
        <View style={styles.texts}>
          <AppText variant="bodyBold" color={warningColor} numberOfLines={1}>
            {title}
          </AppText>
          {caption !== null && (
            <AppText variant="caption" color={warningColor ?? 'mutedText'} numberOfLines={1}>
              {caption}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" color={warningColor ?? 'primary'} />
      </Touchable>
      {children}
    </BarView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control, backgroundColor: colors.primaryTint },
  warningBar: { backgroundColor: colors.warningFill },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
}));
