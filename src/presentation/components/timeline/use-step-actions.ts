import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';

import { useCancelTimer } from '../timers/use-cancel-timer';

type StepActions = Readonly<Record<'startStep' | 'finishStep' | 'revertStep', () => void>>;

/** Finishing or reverting a step cancels its timers, with Undo for one that had time left. */
export function useStepActions(stepId: string): StepActions {
  const { timelineService, timerStore, system } = useServices();
  const cancelTimer = useCancelTimer();

  async function cancelTimers(): Promise<void> {
    const timers = timerStore.getState().timers.filter((timer) => timer.stepId === stepId);
    for (const timer of timers) await cancelTimer(timer);
  }

  const runAction = useExclusiveAction((action: () => Promise<void>) => {
    system.playSelectionHaptic();
    return action();
  });

  return {
    startStep: () => runAction(() => timelineService.startStep(stepId)),
    finishStep: () => runAction(() => timelineService.finishStep(stepId).then(cancelTimers)),
    revertStep: () => runAction(() => timelineService.revertStep(stepId).then(cancelTimers)),
  };
}
