import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findRow, type Timeline, type TimelineRow } from '@domain/timeline/build-timeline';
import { findOtherDishRow, isRowDue } from '@domain/timeline/due-rows';
import { getRowTitle } from '@domain/timeline/row-title';
import { LinkBar, type LinkBarProps } from '@presentation/components/timeline/link-bar';
import { StepActionChip } from '@presentation/components/timeline/step-action-chip';
import { TimelineBar } from '@presentation/components/timeline/timeline-banner';
import { useTimeFormat, useTimeline } from '@presentation/components/timeline/use-timeline';
import { joinDetails } from '@presentation/i18n/formatting/neutral-formats';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

import { useCookLayout } from './use-cook-layout';

interface OtherDishBarProps extends Pick<LinkBarProps, 'onPress' | 'style'> {
  readonly timeline: Timeline;
  readonly row: TimelineRow;
}

function OtherDishBar({ timeline, row, ...barProps }: OtherDishBarProps): ReactNode {
  const strings = useStrings();
  const { formatDayAndTime } = useTimeFormat(timeline);
  const isDue = isRowDue(row, timeline.now);
  const timeText = isDue && row.status === 'running' ? strings.timeline.timeUp : formatDayAndTime(row.start);

  return (
    <LinkBar
      {...barProps}
      icon="time-outline"
      title={row.dish.recipe.title}
      caption={joinDetails(timeText, getRowTitle(row))}
      isWarning={isDue}
      accessibilityHint={strings.timeline.goToStep}
    />
  );
}

interface Props {
  readonly stepId: string | undefined;
  readonly onSwitchRecipe: (recipeId: string, stepId: string) => void;
}

/** When the shown step is due, and which other dish needs the cook. Renders nothing for a step outside the timeline. */
export function StepSchedule({ stepId, onSwitchRecipe }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { isLandscape } = useCookLayout();
  const timeline = useTimeline();
  const row = findRow(timeline, stepId);
  if (timeline === null || row === undefined) return null;
  const otherRow = findOtherDishRow(timeline, row);
  const barStyle = isLandscape && styles.fill;

  return (
    <View style={[styles.bars, isLandscape && styles.row]}>
      <TimelineBar timeline={timeline} row={row} onPress={() => navigation.popTo('Timeline')} style={barStyle}>
        <StepActionChip row={row} />
      </TimelineBar>
      {otherRow !== undefined && (
        <OtherDishBar
          timeline={timeline}
          row={otherRow}
          onPress={() => onSwitchRecipe(otherRow.dish.recipe.id, otherRow.plan.step.id)}
          style={barStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});
