import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@presentation/components/controls/button';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

interface Props {
  readonly stepIndex: number;
  readonly stepCount: number;
  readonly onMove: (offset: number) => void;
  readonly onFinish: () => void;
}

export function StepButtons({ stepIndex, stepCount, onMove, onFinish }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={strings.common.back}
        disabled={stepIndex === 0}
        onPress={() => onMove(-1)}
        style={styles.button}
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
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  button: { flex: 1, minHeight: 60 },
});
