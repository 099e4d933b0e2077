import type { StepTimer } from '@domain/timers/step-timer';
import type { TimerRepository } from '@domain/timers/timer-repository';

import type { Database } from './database';

const COLUMN_NAMES = [
  'id',
  'recipeId',
  'stepId',
  'durationSeconds',
  'extraSeconds',
  'occurrenceIndex',
  'name',
  'endsAt',
  'remainingSeconds',
  'state',
  'notificationId',
] as const;

const SAVE_SQL = `
  INSERT INTO stepTimers (${COLUMN_NAMES.join(', ')})
  SELECT ${COLUMN_NAMES.map(() => '?').join(', ')} WHERE ? IS NULL OR EXISTS (SELECT 1 FROM recipes WHERE id = ?)
  ON CONFLICT (id) DO UPDATE SET ${COLUMN_NAMES.map((name) => `${name} = excluded.${name}`).join(', ')}`;

export function createTimerRepository(database: Database): TimerRepository {
  return {
    listTimers: () =>
      database.queryRows<StepTimer>(
        `SELECT stepTimers.*, recipes.title AS recipeTitle, steps.position + 1 AS stepNumber, steps.text AS stepText
         FROM stepTimers
         LEFT JOIN recipes ON recipes.id = stepTimers.recipeId
         LEFT JOIN steps ON steps.id = stepTimers.stepId
         ORDER BY stepTimers.rowid`,
      ),

    saveTimer: (timer) =>
      database.runStatement(SAVE_SQL, [...COLUMN_NAMES.map((name) => timer[name]), timer.recipeId, timer.recipeId]),

    deleteTimer: (timerId) => database.runStatement('DELETE FROM stepTimers WHERE id = ?', [timerId]),
  };
}
