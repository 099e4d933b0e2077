import type { NotebookEvents } from '@application/notebook/notebook-events';
import type { TimerStore } from '@application/timers/timer-store';
import type { Clock } from '@domain/device/clock';
import { setCustomStepLength } from '@domain/recipes/custom-step-lengths';
import { listSteps } from '@domain/recipes/recipe';
import { findRow } from '@domain/timeline/build-timeline';
import {
  finishRow,
  passRow,
  returnToRow,
  revertRow,
  type RowTransition,
  startRow,
} from '@domain/timeline/row-transitions';
import { findStartingTimer } from '@domain/timeline/step-timers';
import type { TimelineRepository } from '@domain/timeline/timeline-repository';
import { changeDish } from '@domain/timeline/timeline-session';

import type { TimelineStore } from './timeline-store';

/** Each operation ignores a step that is not in the timeline. */
export interface StepOperations {
  /** Also starts the step's timer. If that rejects with `TimerLimitError`, the step has still started. */
  readonly startStep: (stepId: string) => Promise<void>;
  readonly finishStep: (stepId: string) => Promise<void>;
  /** Undoes the last of `startStep` and `finishStep`, and the progress of the dish's later steps. */
  readonly revertStep: (stepId: string) => Promise<void>;
  /** Called when cook mode moves on from a step. */
  readonly passStep: (stepId: string) => Promise<void>;
  /** Called when cook mode moves back to a step. */
  readonly returnToStep: (stepId: string) => Promise<void>;
  /** The recipe keeps `minutes`. Null restores the length that is read from the recipe. */
  readonly setStepLength: (stepId: string, minutes: number | null) => Promise<void>;
}

export interface StepOperationDependencies {
  readonly timelineStore: TimelineStore;
  readonly timelineRepository: TimelineRepository;
  readonly timerStore: TimerStore;
  readonly notebookEvents: NotebookEvents;
  readonly clock: Clock;
}

export function createStepOperations(dependencies: StepOperationDependencies): StepOperations {
  const { timelineStore, timelineRepository, timerStore, notebookEvents, clock } = dependencies;

  async function applyTransition(stepId: string, transition: RowTransition): Promise<void> {
    const { timeline, changeSession } = timelineStore.getState();
    const row = findRow(timeline, stepId);
    if (row === undefined) return;
    await changeSession((session, now) => changeDish(session, row.dish.recipe.id, () => transition(row, now)));
  }

  return {
    async startStep(stepId) {
      const row = findRow(timelineStore.getState().timeline, stepId);
      const timerRequest = row?.status === 'pending' ? findStartingTimer(row) : null;
      await applyTransition(stepId, startRow);
      if (timerRequest !== null) await timerStore.getState().startTimer(timerRequest);
    },

    finishStep: (stepId) => applyTransition(stepId, finishRow),
    revertStep: (stepId) => applyTransition(stepId, revertRow),
    passStep: (stepId) => applyTransition(stepId, passRow),
    returnToStep: (stepId) => applyTransition(stepId, returnToRow),

    async setStepLength(stepId, minutes) {
      const row = findRow(timelineStore.getState().timeline, stepId);
      if (row === undefined) return;
      await timelineRepository.updateStepLengths(row.dish.recipe.id, (recipe) => {
        const steps = listSteps(recipe);
        const stepIndex = steps.findIndex(({ id }) => id === stepId);
        return setCustomStepLength(recipe.stepLengths, steps, { stepIndex, minutes, now: clock.getNow() });
      });
      await notebookEvents.publish('recipePatched');
    },
  };
}
