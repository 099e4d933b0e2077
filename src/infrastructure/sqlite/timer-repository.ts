import type { StepTimer } from '@domain/timers/step-timer';
import type { TimerRepository } from '@domain/timers/timer-repository';

import type { Database } from './database';

export function createTimerRepository(database: Database): TimerRepository {
  return {
    listTimers: () =>
      database.runQueries((connection) =>
        connection.queryRows<StepTimer>(
          `SELECT stepTimers.*, recipes.title AS recipeTitle, steps.position + 1 AS stepNumber, steps.text AS stepText
           FROM stepTimers
           JOIN recipes ON recipes.id = stepTimers.recipeId
           LEFT JOIN steps ON steps.id = stepTimers.stepId
           ORDER BY stepTimers.rowid`,
        ),
      ),

    saveTimer: ({ id, recipeId, stepId, durationSeconds, endsAt, remainingSeconds, state, notificationId }) =>
      database.runTransaction((connection) =>
        connection.runStatement(
          `INSERT INTO stepTimers (id, recipeId, stepId, durationSeconds, endsAt, remainingSeconds, state, notificationId)
           SELECT ?, ?, ?, ?, ?, ?, ?, ? WHERE EXISTS (SELECT 1 FROM recipes WHERE id = ?)
           ON CONFLICT (id) DO UPDATE SET endsAt = excluded.endsAt, remainingSeconds = excluded.remainingSeconds,
             state = excluded.state, notificationId = excluded.notificationId`,
          [id, recipeId, stepId, durationSeconds, endsAt, remainingSeconds, state, notificationId, recipeId],
        ),
      ),

    deleteTimer: (timerId) =>
      database.runTransaction((connection) =>
        connection.runStatement('DELETE FROM stepTimers WHERE id = ?', [timerId]),
      ),
  };
}
