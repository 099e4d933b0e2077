import { toEpochMinute } from '../epoch-minute';
import { scheduleMeal } from '../schedule-meal';
import type { Task, TaskTiming } from '../schedule-types';

function buildWait(minutes: number, fields: Partial<TaskTiming> = {}): Task {
  return {
    timing: { totalMinutes: minutes, work: [], isConcurrent: false, isOvernight: false, isLongRest: false, ...fields },
    actual: null,
  };
}

function buildWork(minutes: number, fields: Partial<TaskTiming> = {}): Task {
  return buildWait(minutes, { work: [{ start: 0, end: minutes }], ...fields });
}

function buildDish(...tasks: Task[]) {
  return { tasks, leadMinutes: 0 };
}

function listStarts(dishes, serveAt: number | null, now = 0) {
  return scheduleMeal({ dishes, serveAt, now }).intervals.map((intervals) => intervals.map(({ start }) => start));
}

function getLocalMinute(dayOfMonth: number, hour: number) {
  return toEpochMinute(new Date(2027, 0, dayOfMonth, hour).getTime());
}

it('schedules each dish backwards from the serving time', () => {
  const dishes = [buildDish(buildWork(15), buildWait(50), buildWait(15)), buildDish(buildWait(10), buildWait(40))];

  expect(listStarts(dishes, 100)).toEqual([
    [20, 35, 85],
    [50, 60],
  ]);
});

it('moves the hands-on step of the shorter dish earlier', () => {
  const dishes = [buildDish(buildWork(8)), buildDish(buildWait(30), buildWork(5))];

  expect(listStarts(dishes, 100)).toEqual([[87], [65, 95]]);
});

it('lets other work overlap the wait that follows the hands-on part of a step', () => {
  const dishes = [buildDish(buildWait(35, { work: [{ start: 0, end: 5 }] })), buildDish(buildWork(30))];

  expect(listStarts(dishes, 100)).toEqual([[65], [70]]);
});

it('runs a concurrent step beside the previous one', () => {
  const dishes = [buildDish(buildWait(30), buildWork(10, { isConcurrent: true }), buildWork(2))];

  expect(listStarts(dishes, 100)).toEqual([[68, 88, 98]]);
});

it('starts at once without a serving time', () => {
  expect(listStarts([buildDish(buildWait(30)), buildDish(buildWait(10))], null, 5)).toEqual([[5], [25]]);
});

it('returns the earliest time if the serving time cannot be met', () => {
  const dishes = [buildDish(buildWork(20)), buildDish(buildWork(15))];

  expect(scheduleMeal({ dishes, serveAt: 30, now: 0 }).readyAt).toBe(35);
});

it('places a shorter dish first if only that meets the serving time', () => {
  const dishes = [buildDish(buildWork(30)), buildDish(buildWait(20), buildWork(5))];

  expect(listStarts(dishes, 35)).toEqual([[0], [10, 30]]);
});

it('delays every dish after a late step', () => {
  const lateTask = { ...buildWait(50), actual: { start: 60, end: 110 } };

  expect(listStarts([buildDish(lateTask), buildDish(buildWork(10))], 100, 60)).toEqual([[60], [100]]);
});

describe('work after a wait', () => {
  const roast = buildWait(60, { work: [{ start: 50, end: 60 }] });
  const runningRoast = { ...roast, actual: { start: 0, end: 60 } };

  it('moves the work of another dish earlier', () => {
    expect(listStarts([buildDish(roast), buildDish(buildWork(8))], 100)).toEqual([[40], [82]]);
  });

  it('stays reserved once its step has started', () => {
    expect(listStarts([buildDish(runningRoast), buildDish(buildWork(8))], 62)).toEqual([[0], [42]]);
  });

  it('delays work that no longer fits before it', () => {
    expect(listStarts([buildDish(runningRoast), buildDish(buildWork(8))], 60, 45)).toEqual([[0], [60]]);
  });

  it('comes between the steps of a dish that needs the time before and after it', () => {
    const dishes = [buildDish(runningRoast), buildDish(buildWork(25), buildWork(25), buildWork(20))];

    expect(listStarts(dishes, null)).toEqual([[0], [0, 25, 60]]);
  });

  it('follows a concurrent step', () => {
    expect(listStarts([buildDish(roast, buildWork(15, { isConcurrent: true }))], 100)).toEqual([[40, 75]]);
  });
});

describe('a lead time', () => {
  const dishes = [{ tasks: [buildWork(10)], leadMinutes: 60 }, buildDish(buildWork(5))];

  it('ends its dish that much earlier', () => {
    expect(listStarts(dishes, 100)).toEqual([[30], [95]]);
  });

  it('shrinks instead of delaying the meal', () => {
    expect(listStarts(dishes, 100, 50)).toEqual([[50], [95]]);
  });
});

describe('an overnight step', () => {
  const dishes = [buildDish(buildWait(480, { isOvernight: true }), buildWait(60))];
  const serveAt = getLocalMinute(9, 19);

  it('starts on the evening before', () => {
    expect(listStarts(dishes, serveAt, getLocalMinute(8, 12))).toEqual([[getLocalMinute(8, 21), serveAt - 60]]);
  });

  it('starts at once if that evening has passed', () => {
    expect(listStarts(dishes, serveAt, getLocalMinute(9, 8))).toEqual([[getLocalMinute(9, 8), serveAt - 60]]);
  });
});

describe('a long rest', () => {
  const dishes = [buildDish(buildWait(600, { isLongRest: true }))];

  it('starts on the evening before instead of in the night', () => {
    expect(listStarts(dishes, getLocalMinute(9, 13), getLocalMinute(8, 12))).toEqual([[getLocalMinute(8, 21)]]);
  });

  it('starts as late as possible by day', () => {
    expect(listStarts(dishes, getLocalMinute(9, 19), getLocalMinute(8, 12))).toEqual([[getLocalMinute(9, 9)]]);
  });
});
