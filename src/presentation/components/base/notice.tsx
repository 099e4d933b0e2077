import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface Props {
  readonly icon: IconName;
  readonly title?: string;
  readonly message?: string;
  /** For a suggestion, as opposed to a warning. */
  readonly isQuiet?: boolean;
  /** Gives a long message the whole width. */
  readonly hasButtonsBelow?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  /** Buttons after the text. */
  readonly children?: ReactNode;
}

export function Notice(props: Props): ReactNode {
  const { icon, title, message, isQuiet = false, hasButtonsBelow = false, style, children } = props;
  const styles = useStyles();
  const color = isQuiet ? 'mutedText' : 'warningText';
  return (
    <View style={[styles.notice, isQuiet && styles.quietNotice, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="bodyBold" color={color}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="caption" color={color}>
            {message}
          </AppText>
        )}
      </View>
      {children !== undefined && (
        <View style={[styles.buttons, hasButtonsBelow && styles.buttonsBelow]}>{children}</View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.warningFill,
  },
  quietNotice: getSurfaceStyle(colors, RADII.control),
  buttons: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  buttonsBelow: { flexBasis: '100%', marginTop: -SPACING.sm },
  texts: { flexGrow: 1, flexBasis: 110, paddingVertical: SPACING.sm },
}));
