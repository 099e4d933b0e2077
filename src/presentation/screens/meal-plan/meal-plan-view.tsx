import { type ReactNode, useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DAYS_PER_WEEK, offsetDate } from '@domain/planning/plain-date';
import { Button } from '@presentation/components/controls/button';
import type { Week } from '@presentation/components/planning/use-week';
import { WeekView } from '@presentation/components/planning/week-view';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useServices } from '@presentation/hooks/use-services';
import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

import { DayRow } from './day-row';
import { useCopyWeek } from './use-copy-week';
import { useListedMealIds } from './use-listed-meal-ids';

export function MealPlanView({ week }: { readonly week: Week }): ReactNode {
  const { planService } = useServices();
  const copyControlProps = useCopyWeek(week);
  const listedMealIds = useListedMealIds();
  const isEmpty = week.status === 'ready' && week.meals.length === 0;
  const [precedingMeals] = useAsyncValue(
    useCallback(
      () => planService.listWeekMeals(offsetDate(week.weekStart, -DAYS_PER_WEEK)),
      [planService, week.weekStart],
    ),
  );
  const hasPrecedingMeals = precedingMeals.status === 'ready' && precedingMeals.value.length > 0;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <WeekView
        week={week}
        renderDay={(day) => <DayRow day={day} weekStart={week.weekStart} listedMealIds={listedMealIds} />}
      />
      {isEmpty && hasPrecedingMeals && <Button variant="secondary" icon="copy-outline" {...copyControlProps} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
});
