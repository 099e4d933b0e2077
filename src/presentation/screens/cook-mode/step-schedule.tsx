import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { findRow } from '@domain/timeline/build-timeline';
import { StepActionChip } from '@presentation/components/timeline/step-action-chip';
import { TimelineBar } from '@presentation/components/timeline/timeline-banner';
import { useTimeline } from '@presentation/components/timeline/use-timeline';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

/** When the shown step is due, or nothing if it is not in the timeline. */
export function StepSchedule({ stepId }: { readonly stepId: string | undefined }): ReactNode {
  const navigation = useStackNavigation();
  const timeline = useTimeline();
  const row = findRow(timeline, stepId);
  if (timeline === null || row === undefined) return null;

  return (
    <TimelineBar timeline={timeline} row={row} onPress={() => navigation.popTo('Timeline')} style={styles.bar}>
      <StepActionChip row={row} />
    </TimelineBar>
  );
}

const styles = StyleSheet.create({ bar: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm } });
