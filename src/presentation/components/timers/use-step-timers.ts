import sortBy from 'lodash/sortBy';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Step } from '@domain/recipes/recipe';
import { isSameTimer, type StepTimer, type TimerOffer, type TimerRequest } from '@domain/timers/step-timer';
import { useServices } from '@presentation/hooks/use-services';

interface StepTimerState {
  /** Finished ones first. Pausing or extending a running one does not reorder them. */
  readonly timers: readonly StepTimer[];
  /** One for each offer that has not been started. */
  readonly requests: readonly TimerRequest[];
}

export function useStepTimers(recipeId: string, step: Step, offers: readonly TimerOffer[]): StepTimerState {
  const timers = useStore(
    useServices().timerStore,
    useShallow((state) => state.timers.filter(({ stepId }) => stepId === step.id)),
  );
  return {
    timers: sortBy(timers, ({ state }) => state !== 'finished', 'durationSeconds', 'id'),
    requests: offers
      .map((offer) => ({ recipeId, stepId: step.id, ...offer }))
      .filter((request) => !timers.some((timer) => isSameTimer(timer, request))),
  };
}
