import { type ProgressReporter, TransferCancelledError, type YieldControl } from '@domain/backup/transfer-task';
import type { Clock } from '@domain/device/clock';
import type { SystemServices } from '@domain/device/system-services';

/** How long the work may hold the JavaScript thread. Each pause can cost a frame, so a shorter slice slows the work. */
const TIME_SLICE_MS = 50;

const CANCELLED_MESSAGE = 'The transfer was cancelled';

type ProgressListener = (progress: number) => void;

/** Long work that reports its progress, lets the interface draw and can be cancelled. */
export interface TransferTask {
  readonly yieldControl: YieldControl;
  readonly reportProgress: ProgressReporter;
  /** Runs `operation` with the screen on. `onProgress` receives 0 at once, and then each whole percentage. */
  readonly runStage: <Result>(onProgress: ProgressListener, operation: () => Promise<Result>) => Promise<Result>;
  /** Settles as `call` does, or rejects on cancellation. It is for a system call that may never settle. */
  readonly raceCancellation: <Result>(call: Promise<Result>) => Promise<Result>;
  readonly cancel: () => void;
  readonly isCancelled: () => boolean;
}

export interface TransferTaskDependencies {
  readonly clock: Clock;
  readonly system: SystemServices;
}

export function createTransferTask({ clock, system }: TransferTaskDependencies): TransferTask {
  let isCancelled = false;
  let sliceStartTime = clock.getNow();
  let progressListener: ProgressListener | null = null;
  let reportedPercentage = 0;
  let rejectRace: ((error: Error) => void) | null = null;

  async function yieldControl(): Promise<void> {
    // The absolute value covers a device clock that is set back.
    if (Math.abs(clock.getNow() - sliceStartTime) >= TIME_SLICE_MS) {
      await clock.yieldToEventLoop();
      sliceStartTime = clock.getNow();
    }
    if (isCancelled) throw new TransferCancelledError(CANCELLED_MESSAGE);
  }

  return {
    yieldControl,

    reportProgress(progress) {
      const percentage = Math.round(progress * 100);
      if (percentage > reportedPercentage) {
        reportedPercentage = percentage;
        progressListener?.(percentage / 100);
      }
      return yieldControl();
    },

    async runStage(onProgress, operation) {
      sliceStartTime = clock.getNow();
      progressListener = onProgress;
      reportedPercentage = 0;
      onProgress(0);
      const releaseScreen = system.keepScreenOn();
      try {
        return await operation();
      } finally {
        releaseScreen();
      }
    },

    raceCancellation: (call) =>
      new Promise((resolve, reject) => {
        rejectRace = reject;
        call.then(resolve, reject);
      }),

    cancel() {
      isCancelled = true;
      rejectRace?.(new TransferCancelledError(CANCELLED_MESSAGE));
    },

    isCancelled: () => isCancelled,
  };
}
