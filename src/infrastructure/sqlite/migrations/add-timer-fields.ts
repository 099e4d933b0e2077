import type { MigrationContext } from './migration';

/** Rebuilds `stepTimers`, because SQLite cannot make `recipeId` and `stepId` nullable in place. */
export function addTimerFields({ connection }: MigrationContext): Promise<void> {
  return connection.runScript(`
    ALTER TABLE stepTimers RENAME TO previousStepTimers;
    -- stepId has no foreign key: a timer keeps running when an edit deletes its step.
    CREATE TABLE stepTimers (
      id TEXT PRIMARY KEY NOT NULL,
      recipeId TEXT REFERENCES recipes (id) ON DELETE CASCADE,
      stepId TEXT,
      durationSeconds INTEGER NOT NULL,
      endsAt TEXT,
      remainingSeconds INTEGER NOT NULL,
      state TEXT NOT NULL CHECK (state IN ('running', 'paused', 'finished', 'cancelled')),
      notificationId TEXT,
      extraSeconds INTEGER NOT NULL DEFAULT 0,
      occurrenceIndex INTEGER DEFAULT 0,
      name TEXT
    );
    INSERT INTO stepTimers (id, recipeId, stepId, durationSeconds, endsAt, remainingSeconds, state, notificationId)
    SELECT * FROM previousStepTimers ORDER BY rowid;
    DROP TABLE previousStepTimers;
  `);
}
