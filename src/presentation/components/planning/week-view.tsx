import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekEnd } from '@domain/planning/plain-date';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import type { PlannedDay, Week } from './use-week';
import { AppText, BarView } from '../base/app-text';
import { IconButton } from '../controls/icon-button';
import { LoadingView, RetryView } from '../layout/message-view';
import { RowGroup } from '../layout/row-group';

function WeekPager({ week }: { readonly week: Week }): ReactNode {
  const strings = useStrings();
  const { today, weekStart, weekOffset, setWeekOffset } = week;
  return (
    <BarView style={styles.pager}>
      <IconButton icon="chevron-back" label={strings.plan.previousWeek} onPress={() => setWeekOffset(weekOffset - 1)} />
      <View accessible accessibilityLiveRegion="polite" style={styles.texts}>
        <AppText variant="bodyBold" style={styles.text}>
          {strings.plan.formatWeekOffset(weekOffset)}
        </AppText>
        <AppText variant="caption" color="mutedText" style={styles.text}>
          {strings.plan.formatDateRange(weekStart, getWeekEnd(weekStart), today)}
        </AppText>
      </View>
      <IconButton icon="chevron-forward" label={strings.plan.nextWeek} onPress={() => setWeekOffset(weekOffset + 1)} />
    </BarView>
  );
}

interface Props {
  readonly week: Week;
  readonly renderDay: (day: PlannedDay) => ReactNode;
}

/** The pager above a card with one row a day. */
export function WeekView({ week, renderDay }: Props): ReactNode {
  const strings = useStrings();
  return (
    <>
      <WeekPager week={week} />
      {week.status === 'loading' && <LoadingView />}
      {week.status === 'failed' && <RetryView title={strings.plan.loadFailed} onRetry={week.reloadMeals} />}
      <RowGroup>
        {week.days.map((day) => (
          <Fragment key={day.date}>{renderDay(day)}</Fragment>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  text: { textAlign: 'center' },
});
