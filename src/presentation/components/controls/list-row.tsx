import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_LAYOUT, SIZES, SPACING } from '@presentation/theme/tokens';

import { Touchable, type TouchableProps } from './touchable';
import { AppText } from '../base/app-text';
import { Checkbox } from '../base/checkbox';
import { Icon, type IconName } from '../base/icon';

interface Props extends Omit<TouchableProps, 'style'> {
  readonly label: string;
  readonly icon?: IconName;
  /** Shows `aria-checked` before the label. */
  readonly hasCheckbox?: boolean;
  readonly help?: string;
  readonly value?: string;
  readonly hasChevron?: boolean;
  readonly isDestructive?: boolean;
}

/** A row of a menu or a settings group: icon, label, then a value or a chevron. */
export function ListRow(props: Props): ReactNode {
  const { label, icon, hasCheckbox, help, value, hasChevron = false, isDestructive = false, ...touchableProps } = props;
  const accessibleName = value === undefined ? label : `${label}, ${value}`;

  return (
    <Touchable aria-label={accessibleName} accessibilityHint={help} {...touchableProps} style={styles.row}>
      {hasCheckbox && <Checkbox isChecked={touchableProps['aria-checked'] ?? false} />}
      {icon !== undefined && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <AppText color={isDestructive ? 'danger' : 'text'} style={styles.label}>
            {label}
          </AppText>
          {value !== undefined && <AppText color="mutedText">{value}</AppText>}
        </View>
        {help !== undefined && (
          <AppText variant="caption" color="mutedText">
            {help}
          </AppText>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="mutedText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, minHeight: SIZES.button },
  texts: { flex: 1 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  label: { maxWidth: '100%' },
});
