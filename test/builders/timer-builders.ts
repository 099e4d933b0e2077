import type { TimerRequest } from '@domain/timers/step-timer';
import type { TimerAlert } from '@domain/timers/timer-ports';

/** Returns a request for the first time of a step. */
export function buildTimerRequest(overrides: Partial<TimerRequest> = {}): TimerRequest {
  return {
    recipeId: 'recipe',
    stepId: 'step',
    durationSeconds: 100,
    extraSeconds: 0,
    occurrenceIndex: 0,
    name: null,
    ...overrides,
  };
}

export function buildTimerAlert(overrides: Partial<TimerAlert> = {}): TimerAlert {
  return { id: 'timer-1', kind: 'timer', recipeId: 'recipe-1', endsAt: 0, title: 'Soup', body: 'Step 2', ...overrides };
}
