import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@presentation/components/controls/button';
import { IconButton } from '@presentation/components/controls/icon-button';
import { useStrings } from '@presentation/i18n/use-strings';
import { RADII, SPACING } from '@presentation/theme/tokens';

export interface StepButtonsProps {
  readonly stepIndex: number;
  readonly stepCount: number;
  readonly onMove: (offset: number) => void;
  readonly onFinish: () => void;
  readonly onNewTimer: () => void;
}

export function StepButtons({ stepIndex, stepCount, onMove, onFinish, onNewTimer }: StepButtonsProps): ReactNode {
  const strings = useStrings();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={strings.common.back}
        disabled={stepIndex === 0}
        onPress={() => onMove(-1)}
        style={styles.button}
      />
      <IconButton
        icon="timer-outline"
        color="primary"
        label={strings.timers.newTimer}
        onPress={onNewTimer}
        style={styles.timerButton}
      />
      {stepIndex < stepCount - 1 ? (
        <Button label={strings.cooking.nextStep} onPress={() => onMove(1)} style={styles.button} />
      ) : (
        <Button icon="checkmark" label={strings.cooking.finish} onPress={onFinish} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  button: { flex: 1, minHeight: 60 },
  timerButton: { width: 60, borderRadius: RADII.control },
});
