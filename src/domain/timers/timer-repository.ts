import type { StepTimer, StoredTimer } from './step-timer';

export interface TimerRepository {
  /** Returns the timers in the order created. One that is stored as running may be past its `endsAt`. */
  readonly listTimers: () => Promise<StepTimer[]>;
  /** Inserts or updates `timer`. Does nothing if its recipe has been deleted. */
  readonly saveTimer: (timer: StoredTimer) => Promise<void>;
  readonly deleteTimer: (timerId: string) => Promise<void>;
}
