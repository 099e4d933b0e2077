import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdjacentMultiple } from '@domain/timeline/minute-increments';
import {
  addLocalDays,
  type EpochMinute,
  MINUTES_PER_HOUR,
  setLocalHour,
} from '@domain/timeline/scheduling/epoch-minute';
import { getMinuteDate } from '@domain/timeline/serving-time';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { Stepper } from './stepper';
import { useTimeFormat } from './use-timeline';
import { Chip } from '../controls/chip';

const MINUTE_INCREMENT = 5;
const PRESET_HOURS = [13, 18, 19, 20];

interface Props {
  readonly time: EpochMinute;
  readonly now: EpochMinute;
  readonly onChange: (time: EpochMinute) => void;
}

/** Picks a time after `now`. Minutes carry into the hour, and hours into the day. */
export function TimePicker({ time, now, onChange }: Props): ReactNode {
  const { timeline: strings } = useStrings();
  const { formatTime, formatDay, formatHour, formatMinute } = useTimeFormat({ now });
  const minTime = getAdjacentMultiple(now, MINUTE_INCREMENT, 1);
  const changeTime = (newTime: EpochMinute): void => onChange(Math.max(newTime, minTime));

  return (
    <View style={styles.picker}>
      <Stepper
        text={formatDay(time)}
        variant="heading"
        decreaseLabel={strings.previousDay}
        increaseLabel={strings.nextDay}
        canDecrease={getMinuteDate(time) > getMinuteDate(minTime)}
        onStep={(direction) => changeTime(addLocalDays(time, direction))}
      />
      <View style={styles.clock}>
        <Stepper
          isVertical
          text={formatHour(time)}
          variant="countdown"
          decreaseLabel={strings.previousHour}
          increaseLabel={strings.nextHour}
          canDecrease={time - MINUTES_PER_HOUR >= minTime}
          onStep={(direction) => changeTime(time + direction * MINUTES_PER_HOUR)}
        />
        <Stepper
          isVertical
          text={formatMinute(time)}
          variant="countdown"
          decreaseLabel={strings.previousMinutes}
          increaseLabel={strings.nextMinutes}
          canDecrease={time > minTime}
          onStep={(direction) => changeTime(getAdjacentMultiple(time, MINUTE_INCREMENT, direction))}
        />
      </View>
      <View style={styles.presets}>
        {PRESET_HOURS.map((hour) => setLocalHour(time, hour)).map((presetTime) => (
          <Chip
            key={presetTime}
            label={formatTime(presetTime)}
            isSelected={presetTime === time}
            disabled={presetTime < minTime}
            onPress={() => changeTime(presetTime)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  clock: { flexDirection: 'row', gap: SPACING.lg, alignSelf: 'center', width: '100%', maxWidth: 260 },
});
