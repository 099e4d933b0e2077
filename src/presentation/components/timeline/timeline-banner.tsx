import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timeline, TimelineRow } from '@domain/timeline/build-timeline';
import { getRowTitle } from '@domain/timeline/row-title';
import { joinDetails } from '@presentation/i18n/formatting/neutral-formats';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

import { LinkBar, type LinkBarProps } from './link-bar';
import { useTimeFormat, useTimeline } from './use-timeline';

interface Props extends Pick<LinkBarProps, 'onPress' | 'style' | 'children'> {
  readonly timeline: Timeline;
  readonly row: TimelineRow | null;
}

/** Whether the meal is on time, and when `row` starts. */
export function TimelineBar({ timeline, row, ...barProps }: Props): ReactNode {
  const { timeline: strings } = useStrings();
  const { formatDayAndTime } = useTimeFormat(timeline);
  const { readyAt, serveAt } = timeline;
  const readyTime = formatDayAndTime(readyAt);

  return (
    <LinkBar
      {...barProps}
      testID="timeline-bar"
      icon="restaurant-outline"
      title={
        readyAt === serveAt
          ? joinDetails(strings.formatServeAt(readyTime), strings.onTime)
          : strings.formatReadyAt(readyTime)
      }
      caption={
        row && joinDetails(row.status === 'finished' ? strings.done : formatDayAndTime(row.start), getRowTitle(row))
      }
      isWarning={serveAt !== null && readyAt > serveAt}
      accessibilityHint={strings.open}
    />
  );
}

/** Leads back to the timeline, and shows its current step. It takes up no space while there is no timeline. */
export function TimelineBanner(): ReactNode {
  const timeline = useTimeline();
  const navigation = useStackNavigation();
  if (timeline === null) return null;

  return (
    <View style={styles.banner}>
      <TimelineBar timeline={timeline} row={timeline.currentRow} onPress={() => navigation.navigate('Timeline')} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
