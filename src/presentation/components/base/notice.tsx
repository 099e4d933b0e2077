import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface Props {
  readonly icon: IconName;
  readonly title?: string;
  readonly message?: string;
  /** Buttons after the text. */
  readonly children?: ReactNode;
}

export function Notice({ icon, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} color="warningText" />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="bodyBold" color="warningText">
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="caption" color="warningText">
            {message}
          </AppText>
        )}
      </View>
      {children}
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
  texts: { flexGrow: 1, flexBasis: 110, paddingVertical: SPACING.sm },
}));
