import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PlainDate } from '@domain/planning/plain-date';
import { useStrings } from '@presentation/i18n/use-strings';
import { ROW_LAYOUT, SPACING } from '@presentation/theme/tokens';

import { DateBadge } from './date-badge';
import { type PlannedDay, useWeek } from './use-week';
import { WeekView } from './week-view';
import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';
import { Touchable } from '../controls/touchable';

interface OptionProps {
  readonly day: PlannedDay;
  readonly isCurrent: boolean;
  readonly onPress: () => void;
}

function DateOption({ day: { date, isToday, meals }, isCurrent, onPress }: OptionProps): ReactNode {
  const strings = useStrings();
  const text = meals.length === 0 ? strings.plan.emptyDay : meals.map(({ title }) => title).join(' · ');
  return (
    <Touchable
      aria-label={strings.plan.formatDayLabel(date, isToday)}
      accessibilityHint={text}
      disabled={isCurrent}
      onPress={onPress}
      style={styles.option}
    >
      <DateBadge date={date} isToday={isToday} />
      <AppText color={meals.length === 0 ? 'mutedText' : 'text'} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      <Icon name={isCurrent ? 'checkmark' : 'add'} color="primary" />
    </Touchable>
  );
}

interface Props {
  /** The date that a meal is being moved from. Its week is shown first. */
  readonly currentDate?: PlainDate;
  readonly onSelect: (date: PlainDate) => void;
}

/** The days of any week to choose from, each with the meals that it has. */
export function DateOptions({ currentDate, onSelect }: Props): ReactNode {
  const week = useWeek(currentDate);
  return (
    <WeekView
      week={week}
      renderDay={(day) => (
        <DateOption day={day} isCurrent={day.date === currentDate} onPress={() => onSelect(day.date)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  option: { ...ROW_LAYOUT, paddingVertical: SPACING.xs },
  text: { flex: 1 },
});
