import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe, Step } from '@domain/recipes/recipe';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { NewTimerSheet } from '@presentation/components/timers/new-timer-sheet';
import { TimerBanner } from '@presentation/components/timers/timer-banner';
import { SPACING } from '@presentation/theme/tokens';

import { CookTimers } from './cook-timers';
import { StepButtons, type StepButtonsProps } from './step-buttons';
import { useCookLayout } from './use-cook-layout';

interface Props extends Omit<StepButtonsProps, 'onNewTimer'> {
  readonly recipe: Recipe;
  readonly step: Step | undefined;
}

/** What stays in view however long the step is. In landscape, `CookStep` shows the step's timers instead. */
export function CookFooter({ recipe, step, ...buttonProps }: Props): ReactNode {
  const { openSheet } = useOverlays();
  const { isCompact, isLandscape } = useCookLayout();

  return (
    <View style={isCompact && styles.compactFooter}>
      <View style={isCompact && styles.compactBanner}>
        {step !== undefined && !isLandscape && <CookTimers recipe={recipe} step={step} />}
        <TimerBanner shownStepId={step?.id} style={styles.banner} />
      </View>
      <View style={isCompact && styles.compactButtons}>
        <StepButtons {...buttonProps} onNewTimer={() => openSheet(<NewTimerSheet recipe={recipe} step={step} />)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { maxWidth: '100%', paddingHorizontal: SPACING.lg, paddingBottom: 0 },
  compactFooter: { flexDirection: 'row', alignItems: 'flex-end' },
  compactBanner: { flex: 1, paddingBottom: SPACING.md },
  compactButtons: { flex: 1 },
});
