import type { Timeline, TimelineRow } from './build-timeline';
import type { EpochMinute } from './scheduling/epoch-minute';

/** Returns whether `row` waits for the cook to start it or, if it is running, to finish it. */
export function isRowDue({ status, start, end }: TimelineRow, now: EpochMinute): boolean {
  return status !== 'finished' && now >= (status === 'pending' ? start : end);
}

/** Returns the step of another dish than that of `shownRow` which is due, or else is the meal's current step. */
export function findOtherDishRow({ rows, currentRow, now }: Timeline, shownRow: TimelineRow): TimelineRow | undefined {
  const otherRows = rows.filter(({ dish }) => dish !== shownRow.dish);
  return otherRows.find((row) => isRowDue(row, now)) ?? otherRows.find((row) => row === currentRow);
}
