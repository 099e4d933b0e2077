import { useCallback, useState, useSyncExternalStore } from 'react';

import { type NotebookEvent, RECIPE_EVENTS } from '@application/notebook/notebook-events';
import {
  type PlainDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDates,
  offsetDate,
} from '@domain/planning/plain-date';
import type { ResolvedMeal } from '@domain/planning/planned-meal';
import { type AsyncValue, useAsyncValue } from '@presentation/hooks/use-async-value';
import { useNotebookEvents } from '@presentation/hooks/use-notebook-events';
import { useServices } from '@presentation/hooks/use-services';

const PLAN_EVENTS: readonly NotebookEvent[] = [...RECIPE_EVENTS, 'planChanged'];

export interface PlannedDay {
  readonly date: PlainDate;
  readonly isToday: boolean;
  readonly meals: readonly ResolvedMeal[];
}

export interface Week {
  readonly today: PlainDate;
  readonly weekStart: PlainDate;
  /** The number of weeks after the one that contains `today`. */
  readonly weekOffset: number;
  readonly status: AsyncValue<unknown>['status'];
  /** `days` and `meals` are those of the previously shown week until `weekStart` has loaded. */
  readonly days: readonly PlannedDay[];
  readonly meals: readonly ResolvedMeal[];
  readonly setWeekOffset: (weekOffset: number) => void;
  readonly reloadMeals: () => void;
}

/** Pages through the plan, starting at the week of `initialDate`. The current week follows the date as it changes. */
export function useWeek(initialDate: PlainDate | null = null): Week {
  const { planCalendar, planService } = useServices();
  const today = useSyncExternalStore(planCalendar.subscribe, planCalendar.getToday);
  const firstWeekday = useSyncExternalStore(planCalendar.subscribe, planCalendar.getFirstWeekday);
  const [shownDate, setShownDate] = useState(initialDate);
  const weekStart = getWeekStart(shownDate ?? today, firstWeekday);

  const loadMeals = useCallback(
    async () => ({ dates: listWeekDates(weekStart), meals: await planService.listWeekMeals(weekStart) }),
    [planService, weekStart],
  );
  const [result, reloadMeals] = useAsyncValue(loadMeals);
  useNotebookEvents(PLAN_EVENTS, reloadMeals);

  const { dates, meals } = result.status === 'ready' ? result.value : { dates: [], meals: [] };
  return {
    today,
    weekStart,
    weekOffset: countDaysBetween(getWeekStart(today, firstWeekday), weekStart) / DAYS_PER_WEEK,
    status: result.status,
    days: dates.map((date) => ({ date, isToday: date === today, meals: meals.filter((meal) => meal.date === date) })),
    meals,
    setWeekOffset: (weekOffset) =>
      setShownDate(weekOffset === 0 ? null : offsetDate(today, weekOffset * DAYS_PER_WEEK)),
    reloadMeals,
  };
}
