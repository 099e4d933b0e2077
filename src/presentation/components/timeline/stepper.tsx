import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@presentation/theme/tokens';
import type { TextVariant } from '@presentation/theme/typography';

import { AppText } from '../base/app-text';
import { IconButton } from '../controls/icon-button';

interface Props {
  readonly text: string;
  readonly variant?: TextVariant;
  readonly decreaseLabel: string;
  readonly increaseLabel: string;
  readonly canDecrease?: boolean;
  readonly canIncrease?: boolean;
  /** Puts the buttons above and below the text. */
  readonly isVertical?: boolean;
  readonly onStep: (direction: -1 | 1) => void;
}

/** A value between two large buttons. */
export function Stepper(props: Props): ReactNode {
  const { text, variant = 'bodyBold', canDecrease = true, canIncrease = true, isVertical = false, onStep } = props;
  const buttonStyle = isVertical ? styles.wideButton : styles.button;
  return (
    <View style={isVertical ? styles.column : styles.row}>
      <IconButton
        icon="remove"
        label={props.decreaseLabel}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
        style={buttonStyle}
      />
      <AppText variant={variant} accessibilityLiveRegion="polite" style={[styles.text, !isVertical && styles.fill]}>
        {text}
      </AppText>
      <IconButton
        icon="add"
        label={props.increaseLabel}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { flex: 1, flexDirection: 'column-reverse', gap: SPACING.sm },
  button: { width: SIZES.button, height: SIZES.button },
  wideButton: { height: SIZES.button },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
