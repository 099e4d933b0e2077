import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Timeline, TimelineRow } from '@domain/timeline/build-timeline';
import { isRowDue } from '@domain/timeline/due-rows';
import { getRowTitle } from '@domain/timeline/row-title';
import type { EpochMinute } from '@domain/timeline/scheduling/epoch-minute';
import { getRemainingSeconds } from '@domain/timers/step-timer';
import { AppText, BarView } from '@presentation/components/base/app-text';
import { Icon } from '@presentation/components/base/icon';
import { Touchable } from '@presentation/components/controls/touchable';
import { StepActionChip } from '@presentation/components/timeline/step-action-chip';
import { useTimeFormat } from '@presentation/components/timeline/use-timeline';
import { use24HourClock } from '@presentation/hooks/use-24-hour-clock';
import { useServices } from '@presentation/hooks/use-services';
import { formatTimerDigits, joinDetails } from '@presentation/i18n/formatting/neutral-formats';
import { formatLengthWithFollowUp } from '@presentation/i18n/timeline-text';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { ROW_LAYOUT, SPACING } from '@presentation/theme/tokens';
import { BAR_MAX_FONT_SCALE } from '@presentation/theme/typography';

import { DishMarker } from './dish-marker';

/** Fit "19:00" and "10:00 pm" at the default text size, so that the markers line up. */
const TIME_WIDTHS = { twentyFourHour: 44, twelveHour: 70 };

/** At the default text size. In less room, a row's button moves below its text. */
const MIN_TARGET_WIDTH = 220;

/** A line may break only before the "+" between two durations. */
const SPACE_IN_DURATION = / (?!\+)/g;
const NO_BREAK_SPACE = '\u00a0';

interface TimeProps {
  readonly time: EpochMinute;
  readonly now: EpochMinute;
  readonly isMuted?: boolean;
}

function RowTime({ time, now, isMuted = false }: TimeProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useTimeFormat({ now });
  const uses24HourClock = use24HourClock();
  const fontScale = Math.min(useWindowDimensions().fontScale, BAR_MAX_FONT_SCALE);
  return (
    <BarView style={{ minWidth: fontScale * (uses24HourClock ? TIME_WIDTHS.twentyFourHour : TIME_WIDTHS.twelveHour) }}>
      <AppText variant="bodyBold" color={isMuted ? 'mutedText' : 'text'} style={styles.digits}>
        {formatTime(time)}
      </AppText>
    </BarView>
  );
}

interface StepCaptionProps {
  readonly row: TimelineRow;
  readonly now: EpochMinute;
}

/** The dish, then the step's length or what is left of it. Only this text renders on a timer's tick. */
function StepCaption({ row: { dish, plan, status, end }, now }: StepCaptionProps): ReactNode {
  const strings = useStrings();
  const { timerStore, tickStore } = useServices();
  const timer = useStore(timerStore, ({ timers }) =>
    timers.find(({ stepId, state }) => stepId === plan.step.id && state !== 'finished'),
  );
  const timerSeconds = useStore(tickStore, (tick) => timer && getRemainingSeconds(timer, tick.now));

  function formatProgress(): string {
    const { formatRemaining, timeUp } = strings.timeline;
    if (timerSeconds !== undefined) return formatRemaining(formatTimerDigits(timerSeconds));
    if (status !== 'running') return formatLengthWithFollowUp(plan, strings);
    return end > now ? formatRemaining(strings.time.formatMinutes(end - now)) : timeUp;
  }

  return (
    <AppText variant="caption" color="mutedText">
      {joinDetails(dish.recipe.title, formatProgress().replace(SPACE_IN_DURATION, NO_BREAK_SPACE))}
    </AppText>
  );
}

interface StepRowProps extends StepCaptionProps {
  readonly isCurrent: boolean;
  readonly onPress: () => void;
}

export function StepRow({ row, now, isCurrent, onPress }: StepRowProps): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isFinished = row.status === 'finished';

  return (
    <View testID="timeline-row" style={[styles.row, isCurrent && styles.currentRow]}>
      <Touchable
        aria-selected={isCurrent}
        aria-valuetext={isFinished ? strings.timeline.done : undefined}
        onPress={onPress}
        style={[styles.target, { flexBasis: fontScale * MIN_TARGET_WIDTH }]}
      >
        <RowTime time={row.start} now={now} isMuted={isFinished} />
        <DishMarker colorIndex={row.dish.colorIndex} />
        <View style={styles.texts}>
          <AppText color={isFinished ? 'mutedText' : 'text'}>{getRowTitle(row)}</AppText>
          <StepCaption row={row} now={now} />
        </View>
        {isFinished && <Icon name="checkmark" color="mutedText" />}
      </Touchable>
      {(isCurrent || isRowDue(row, now)) && (
        <BarView style={styles.action}>
          <StepActionChip row={row} />
        </BarView>
      )}
    </View>
  );
}

interface ServingRowProps {
  readonly timeline: Timeline;
  readonly onPress: () => void;
}

export function ServingRow({ timeline: { readyAt, now, dishes }, onPress }: ServingRowProps): ReactNode {
  const { timeline: strings } = useStrings();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable accessibilityHint={strings.dishes} onPress={onPress} style={styles.target}>
        <RowTime time={readyAt} now={now} />
        <DishMarker colorIndex={null} />
        <View style={styles.texts}>
          <AppText variant="bodyBold">{strings.serve}</AppText>
          <AppText variant="caption" color="mutedText">
            {strings.formatDishCount(dishes.length)}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="mutedText" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  action: { paddingVertical: SPACING.sm },
  currentRow: { backgroundColor: colors.primaryTint },
  target: { ...ROW_LAYOUT, flexGrow: 1, flexShrink: 1 },
  texts: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
}));
