/** Work on the whole database, during which no query runs. */
export interface Maintenance {
  readonly kind: 'migration' | 'recovery';
  /** From 0 to 1. */
  readonly progress: number;
}

/** Receives null when the work has ended. */
export type MaintenanceReporter = (maintenance: Maintenance | null) => void;
