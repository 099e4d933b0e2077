import * as fc from 'fast-check';

import { scheduleMeal } from '../schedule-meal';
import type { Schedule, ScheduleRequest, TaskSequence } from '../schedule-types';

const NOW = 30_000_000;

const isRare = fc.integer({ min: 0, max: 5 }).map((value) => value === 5);

/** Each character of `workPattern` is an equal part of the task, and "#" is work. */
const timingArbitrary = fc
  .record({
    totalMinutes: fc.integer({ min: 1, max: 60 }),
    workPattern: fc.constantFrom('.', '#', '#', '#..', '..#', '#.#.', '#..#'),
    isConcurrent: isRare,
    isLongRest: isRare,
    isOvernight: fc.integer({ min: 0, max: 30 }).map((value) => value === 30),
  })
  .map(({ workPattern, ...timing }) => {
    const getOffset = (index: number) => Math.round((timing.totalMinutes * index) / workPattern.length);
    const work = [...workPattern.matchAll(/#/g)].map(({ index }) => ({
      start: getOffset(index),
      end: getOffset(index + 1),
    }));
    return { ...timing, work: work.filter(({ start, end }) => start < end) };
  });

/** A dish whose first tasks have started, in order, up to 90 minutes ago. */
const dishArbitrary = fc
  .record({
    timings: fc.array(timingArbitrary, { minLength: 1, maxLength: 20 }),
    startTimes: fc.array(fc.integer({ min: NOW - 90, max: NOW }), { maxLength: 3 }),
    leadMinutes: fc.constantFrom(0, 0, 10, 120),
  })
  .map(({ timings, startTimes, leadMinutes }): TaskSequence => {
    const starts = [...startTimes].sort((first, second) => first - second);
    const tasks = timings.map((timing, index) => {
      const start = starts[index];
      return { timing, actual: start === undefined ? null : { start, end: start + timing.totalMinutes } };
    });
    return { tasks, leadMinutes };
  });

const requestArbitrary = fc.record({
  dishes: fc.array(dishArbitrary, { minLength: 1, maxLength: 6 }),
  serveAt: fc.option(fc.integer({ min: NOW - 60, max: NOW + 3000 }), { freq: 4 }),
  now: fc.constant(NOW),
});

function listTasksByDish({ dishes }: ScheduleRequest, { intervals }: Schedule) {
  return dishes.map(({ tasks }, dishIndex) =>
    tasks.map(({ timing, actual }, index) => ({ ...timing, ...intervals[dishIndex]![index]!, actual })),
  );
}

function assertProperty(
  check: (tasksByDish: ReturnType<typeof listTasksByDish>, schedule: Schedule, request: ScheduleRequest) => void,
) {
  const property = fc.property(requestArbitrary, (request) => {
    const schedule = scheduleMeal(request);
    check(listTasksByDish(request, schedule), schedule, request);
  });
  return fc.assert(property, { numRuns: 150 });
}

it('keeps the order of the steps of each dish', () =>
  assertProperty((tasksByDish) => {
    const earlyTasks = tasksByDish.flatMap((tasks) =>
      tasks.filter(
        ({ actual, start, isConcurrent }, index) =>
          actual === null &&
          tasks.slice(0, index).some((earlier) => start < (isConcurrent ? earlier.start : earlier.end)),
      ),
    );
    expect(earlyTasks).toEqual([]);
  }));

it('ends no dish late', () =>
  assertProperty((tasksByDish, { readyAt }) => {
    expect(tasksByDish.flat().filter(({ end }) => end > readyAt)).toEqual([]);
  }));

it('never overlaps the work of a pending step with other work', () =>
  assertProperty((tasksByDish) => {
    const work = tasksByDish.flat().flatMap((task) =>
      task.work.map(({ start, end }) => ({
        start: task.start + start,
        end: task.start + end,
        isPending: task.actual === null,
      })),
    );
    const isOverlap = (first, second) => first !== second && first.start < second.end && second.start < first.end;
    expect(work.filter((interval) => interval.isPending && work.some((other) => isOverlap(interval, other)))).toEqual(
      [],
    );
  }));

it('starts no pending step in the past', () =>
  assertProperty((tasksByDish) => {
    expect(tasksByDish.flat().filter(({ actual, start }) => actual === null && start < NOW)).toEqual([]);
  }));

it('keeps the length of every step', () =>
  assertProperty((tasksByDish) => {
    expect(tasksByDish.flat().filter(({ start, end, totalMinutes }) => end - start !== totalMinutes)).toEqual([]);
  }));

it('meets the earliest time that it reports', () =>
  assertProperty((_tasksByDish, { earliestReadyAt }, request) => {
    expect(scheduleMeal({ ...request, serveAt: earliestReadyAt }).readyAt).toBe(earliestReadyAt);
  }));

it('takes no longer than the pending steps would one after another', () =>
  assertProperty((tasksByDish, { earliestReadyAt }) => {
    const tasks = tasksByDish.flat();
    const pendingMinutes = tasks.reduce(
      (sum, { actual, totalMinutes }) => sum + (actual === null ? totalMinutes : 0),
      0,
    );
    const lastActualEnd = Math.max(NOW, ...tasks.map(({ actual }) => actual?.end ?? NOW));
    expect(earliestReadyAt).toBeLessThanOrEqual(lastActualEnd + pendingMinutes);
  }));

it('stays on time while the cook follows it', () =>
  assertProperty((tasksByDish, { readyAt }, request) => {
    const now = Math.floor((NOW + readyAt) / 2);
    const dishes = request.dishes.map((dish, dishIndex) => ({
      ...dish,
      tasks: tasksByDish[dishIndex]!.map((task) => ({
        timing: task,
        actual: task.start <= now ? task : null,
        previousOffset: task.start - readyAt,
      })),
    }));
    expect(scheduleMeal({ dishes, serveAt: readyAt, now }).readyAt).toBe(readyAt);
  }));
