import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { createBusyIntervals } from './busy-intervals';
import { addLocalDays, type EpochMinute, getLocalHour, setLocalHour } from './epoch-minute';
import {
  describeDish,
  type Dish,
  getLatestStart,
  getMinStart,
  scheduleBackward,
  scheduleForward,
  type Placement,
  releasePlacements,
  reservePlacements,
  type StartRule,
} from './schedule-dish';
import type { Interval, Schedule, ScheduleRequest } from './schedule-types';
import { listActualWork, shiftIntervals } from './task-work';

const OVERNIGHT_START_HOUR = 21;
export const NIGHT_END_HOUR = 8;

interface Strategy {
  /** Each dish fits around those before it. */
  readonly order: readonly Dish[];
  /** True if no task starts later than its `previousOffset`. */
  readonly keepsPreviousStarts?: boolean;
}

/** The pending tasks, as late as possible for one time of the meal. It is valid unless `earliestReadyAt` is later. */
interface Layout {
  readonly strategy: Strategy;
  readonly placementsByDish: ReadonlyMap<Dish, readonly Placement[]>;
  /** The time of the meal if all tasks moved together until one of them could start no earlier. */
  readonly earliestReadyAt: EpochMinute;
}

function getPreviousEvening(minute: EpochMinute): EpochMinute {
  return setLocalHour(addLocalDays(minute, -1), OVERNIGHT_START_HOUR);
}

const getPreferredStart: StartRule = (task, deadline, index, dish) => {
  const latestStart = getLatestStart(task, deadline, index, dish);
  if (task.timing.isOvernight) return Math.min(latestStart, getPreviousEvening(deadline));
  const startsAtNight = task.timing.isLongRest && getLocalHour(latestStart) < NIGHT_END_HOUR;
  return startsAtNight ? getPreviousEvening(latestStart) : latestStart;
};

/** `fixedWork` is what the running tasks still need after their waits. */
function buildLayout(strategy: Strategy, readyAt: EpochMinute, fixedWork: readonly Interval[]): Layout {
  const getPreviousStart: StartRule = ({ timing, previousOffset = 0 }, deadline) =>
    Math.min(deadline - timing.totalMinutes, readyAt + previousOffset);
  const busy = createBusyIntervals(fixedWork);
  const placementsByDish = new Map<Dish, Placement[]>();
  let earliestReadyAt = -Infinity;
  for (const dish of strategy.order) {
    const placements = scheduleBackward(
      dish,
      readyAt,
      busy,
      strategy.keepsPreviousStarts ? getPreviousStart : getLatestStart,
    );
    placementsByDish.set(dish, placements);
    const readyTimes = placements.map(({ timing, start }) => readyAt + getMinStart(dish, timing) - start);
    earliestReadyAt = Math.max(earliestReadyAt, ...dish.actualIntervals.map(({ end }) => end), ...readyTimes);
  }
  return { strategy, placementsByDish, earliestReadyAt };
}

/** Returns the earliest time of the meal at which `layout`, which was built for the time 0, avoids `fixedWork` as it is. */
function findUnchangedReadyAt(
  { placementsByDish, earliestReadyAt }: Layout,
  fixedWork: readonly Interval[],
): EpochMinute {
  const work = [...placementsByDish.values()].flat().flatMap(({ timing, start }) => shiftIntervals(timing.work, start));
  return createBusyIntervals(fixedWork).findEarliestStart(earliestReadyAt, work);
}

/** Bisects the times from that of `layout` to `validReadyAt` for one at which its strategy fits around `fixedWork`. */
function findRearrangedReadyAt(layout: Layout, fixedWork: readonly Interval[], validReadyAt: EpochMinute): EpochMinute {
  let [minReadyAt, maxReadyAt] = [layout.earliestReadyAt, validReadyAt];
  for (let readyAt = minReadyAt; minReadyAt < maxReadyAt; readyAt = Math.floor((minReadyAt + maxReadyAt) / 2)) {
    if (buildLayout(layout.strategy, readyAt, fixedWork).earliestReadyAt <= readyAt) maxReadyAt = readyAt;
    else minReadyAt = readyAt + 1;
  }
  return maxReadyAt;
}

/** Returns the first of `candidates` that is valid when it is rebuilt for `readyAt`. */
function findValidLayout(
  candidates: readonly Layout[],
  readyAt: EpochMinute,
  fixedWork: readonly Interval[],
): Layout | undefined {
  for (const { strategy, earliestReadyAt } of candidates) {
    if (earliestReadyAt > readyAt) continue;
    const layout = buildLayout(strategy, readyAt, fixedWork);
    if (layout.earliestReadyAt <= readyAt) return layout;
  }
  return undefined;
}

/** Moves each dish of `layout` towards its lead time and its overnight starts, unless that would delay one of its tasks. */
function applyPreferences(
  { placementsByDish }: Layout,
  readyAt: EpochMinute,
  fixedWork: readonly Interval[],
): Layout['placementsByDish'] {
  const busy = createBusyIntervals(fixedWork);
  for (const placements of placementsByDish.values()) reservePlacements(busy, placements);

  const preferredPlacements = new Map(placementsByDish);
  for (const [dish, latestPlacements] of placementsByDish) {
    const getMaxStart = (index: number): EpochMinute => latestPlacements[index]?.start ?? readyAt;
    releasePlacements(busy, latestPlacements);
    const earlyPlacements = scheduleBackward(dish, readyAt - dish.leadMinutes, busy, (task, deadline, index) =>
      Math.min(getPreferredStart(task, deadline, index, dish), getMaxStart(index)),
    );
    releasePlacements(busy, earlyPlacements);
    const placements = scheduleForward(dish, earlyPlacements, busy);
    if (placements.every(({ start }, index) => start <= getMaxStart(index))) {
      preferredPlacements.set(dish, placements);
    } else {
      releasePlacements(busy, placements);
      reservePlacements(busy, latestPlacements);
    }
  }
  return preferredPlacements;
}

/**
 * Schedules every pending task backwards from the time of the meal. The tasks of a dish keep their order, none starts
 * before `now` or ends after `readyAt`, and no two need the cook at once.
 *
 * The longest dish is placed first. If that misses `serveAt`, another goes first where that is quicker. Fewer tasks can
 * make each of these placements slower, so the previous schedule is the last candidate: following it delays nothing.
 */
export function scheduleMeal({ dishes: sequences, serveAt, now }: ScheduleRequest): Schedule {
  const actualWork = sequences.flatMap(({ tasks }) => tasks.flatMap(listActualWork));
  const [fixedWork, startedWork] = partition(actualWork, ({ start }) => start > now);
  const cookFreeAt = Math.max(now, ...startedWork.map(({ end }) => end));
  const dishes = sequences.map((sequence) => describeDish(sequence, now, cookFreeAt));

  const order = sortBy(dishes, 'leadMinutes', ({ totalMinutes }) => -totalMinutes);
  const previousLayout = buildLayout({ order, keepsPreviousStarts: true }, 0, []);
  const candidates = [
    ...order.map((dish) => buildLayout({ order: [dish, ...order.filter((other) => other !== dish)] }, 0, [])),
    previousLayout,
  ];
  const quickestLayout = minBy(candidates, 'earliestReadyAt') ?? previousLayout;
  const earliestReadyAt = findRearrangedReadyAt(
    quickestLayout,
    fixedWork,
    findUnchangedReadyAt(previousLayout, fixedWork),
  );

  const readyAt = Math.max(serveAt ?? earliestReadyAt, earliestReadyAt);
  // `fixedWork` can make a later time fail where an earlier one succeeds. The dishes then end early.
  const layout =
    findValidLayout(candidates, readyAt, fixedWork) ?? findValidLayout(candidates, earliestReadyAt, fixedWork);
  if (layout === undefined) throw new Error(`No layout is valid at earliestReadyAt ${earliestReadyAt}`);
  const placementsByDish = applyPreferences(layout, readyAt, fixedWork);
  const intervals = dishes.map((dish) => [
    ...dish.actualIntervals,
    ...(placementsByDish.get(dish) ?? []).map(({ timing, start }) => ({ start, end: start + timing.totalMinutes })),
  ]);
  return { readyAt, earliestReadyAt, intervals };
}
