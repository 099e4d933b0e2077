import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TimelineRow } from '@domain/timeline/build-timeline';
import { getRowTitle } from '@domain/timeline/row-title';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { useStepActions } from './use-step-actions';
import { Chip } from '../controls/chip';

/** "Start" for a pending step, "Done" for a running one, and nothing for a finished one. */
export function StepActionChip({ row }: { readonly row: TimelineRow }): ReactNode {
  const { plan, status } = row;
  const { timeline: strings } = useStrings();
  const { startStep, finishStep } = useStepActions(plan.step.id);
  if (status === 'finished') return null;
  const isPending = status === 'pending';

  return (
    <Chip
      isPrimary
      label={isPending ? strings.start : strings.done}
      aria-label={isPending ? strings.formatStartLabel(getRowTitle(row)) : strings.formatDoneLabel(getRowTitle(row))}
      actionKey={`${status} ${plan.step.id}`}
      onPress={isPending ? startStep : finishStep}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { minWidth: 68, marginRight: SPACING.md } });
