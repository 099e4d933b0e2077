import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Timeline, TimelineRow } from '@domain/timeline/build-timeline';
import { getRowTitle } from '@domain/timeline/row-title';
import { joinDetails } from '@presentation/i18n/formatting/neutral-formats';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { createStylesHook } from '@presentation/theme/theme-context';
import { CONTENT_COLUMN, RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { useTimeFormat, useTimeline } from './use-timeline';
import { AppText, BarView } from '../base/app-text';
import { Icon } from '../base/icon';
import { Touchable } from '../controls/touchable';

interface Props {
  readonly timeline: Timeline;
  readonly row: TimelineRow | null;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  /** A control at the end of the bar. */
  readonly children?: ReactNode;
}

/** Whether the meal is on time, and when `row` starts. */
export function TimelineBar({ timeline, row, onPress, style, children }: Props): ReactNode {
  const { timeline: strings } = useStrings();
  const styles = useStyles();
  const { formatDayAndTime } = useTimeFormat(timeline);
  const readyTime = formatDayAndTime(timeline.readyAt);

  return (
    <BarView testID="timeline-bar" style={[styles.bar, style]}>
      <Touchable accessibilityHint={strings.open} onPress={onPress} style={styles.target}>
        <Icon name="restaurant-outline" color="primary" />
        <View style={styles.texts}>
          <AppText variant="bodyBold" numberOfLines={1}>
            {timeline.readyAt === timeline.serveAt
              ? joinDetails(strings.formatServeAt(readyTime), strings.onTime)
              : strings.formatReadyAt(readyTime)}
          </AppText>
          {row !== null && (
            <AppText variant="caption" color="mutedText" numberOfLines={1}>
              {joinDetails(row.status === 'finished' ? strings.done : formatDayAndTime(row.start), getRowTitle(row))}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" color="primary" />
      </Touchable>
      {children}
    </BarView>
  );
}

/** Leads back to the timeline, and shows its current step. It takes up no space while there is no timeline. */
export function TimelineBanner(): ReactNode {
  const styles = useStyles();
  const timeline = useTimeline();
  const navigation = useStackNavigation();
  if (timeline === null) return null;

  return (
    <View style={styles.banner}>
      <TimelineBar timeline={timeline} row={timeline.currentRow} onPress={() => navigation.navigate('Timeline')} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control, backgroundColor: colors.primaryTint },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
}));
