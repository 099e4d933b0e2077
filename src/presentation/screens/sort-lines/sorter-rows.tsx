import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { FoldRow } from '@application/editor/paste/line-rows';
import type { LineRole } from '@domain/parsing/document/lines/text-line';
import { AppText, type AppTextProps } from '@presentation/components/base/app-text';
import { Icon } from '@presentation/components/base/icon';
import { Touchable, type TouchableProps } from '@presentation/components/controls/touchable';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { LineRoleLabel } from './line-role-label';

/** At the default text size. With less room, the text goes under its label. */
const MIN_TEXT_WIDTH = 110;

interface RoleRowProps extends Omit<TouchableProps, 'style'>, Pick<AppTextProps, 'variant' | 'color'> {
  readonly lineRole: LineRole;
  readonly text: string;
}

/** A role's label beside a text. */
export function RoleRow({ lineRole, text, variant, color, ...touchableProps }: RoleRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable {...touchableProps} style={styles.row}>
      <LineRoleLabel lineRole={lineRole} />
      <AppText variant={variant} color={color} style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        {text}
      </AppText>
      {touchableProps['aria-checked'] === true && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

export function FoldButton({ fold, onPress }: { readonly fold: FoldRow; readonly onPress: () => void }): ReactNode {
  const label = useStrings().sortLines.formatLeftOut(fold.lineIndexes.length);
  return (
    <Touchable
      aria-label={label}
      aria-expanded={fold.isExpanded}
      actionKey={String(fold.isExpanded)}
      onPress={onPress}
      style={styles.row}
    >
      <AppText color="mutedText" style={styles.text}>
        {label}
      </AppText>
      <Icon name={fold.isExpanded ? 'chevron-up' : 'chevron-down'} color="mutedText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
