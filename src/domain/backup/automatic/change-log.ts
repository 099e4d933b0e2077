/** The changes that are in no backup of any kind. */
export interface ChangeSummary {
  readonly changedRecipeCount: number;
  /** When the app first noticed the oldest of them, or null if there is none. */
  readonly oldestChangeAt: string | null;
  readonly hasRecipes: boolean;
}

/** The changes to the notebook since the last automatic backup. */
export interface ChangeLog {
  /** Returns a token for each changed record. A later change to that record replaces its token. */
  readonly listChangeTokens: () => Promise<string[]>;
  /** Removes the changes that an automatic backup holds. */
  readonly deleteChanges: (changeTokens: readonly string[]) => Promise<void>;
  /** Leaves the changes out of the summary. The next automatic backup is still due. */
  readonly markExported: (changeTokens: readonly string[]) => Promise<void>;
  /** Dates the new changes with `timestamp`, and sums up all but those that release 1.0 made before `lastBackupAt`. */
  readonly summarizeChanges: (timestamp: string, lastBackupAt: string | null) => Promise<ChangeSummary>;
}
