import { LimitExceededError, TimerLimitError } from '@domain/errors/errors';
import { buildTimerRequest } from '@test/builders/timer-builders';

import {
  getEndTime,
  getOfferedSeconds,
  getRemainingSeconds,
  MAX_TIMER_COUNT,
  MAX_TIMER_NAME_LENGTH,
} from '../step-timer';
import {
  addExtraTime,
  extendTimer,
  finishTimerIfDue,
  pauseTimer,
  restoreTimer,
  resumeTimer,
  startTimer,
} from '../timer-transitions';

const REQUEST = buildTimerRequest({ durationSeconds: 100 });
const START_OPTIONS = { timers: [], now: 0, generateId: () => 'new' };

const runningTimer = { ...startTimer(REQUEST, START_OPTIONS), id: 'existing' };
const pausedTimer = pauseTimer(runningTimer, 30_000);
const finishedTimer = finishTimerIfDue(runningTimer, 150_000);

describe('getRemainingSeconds', () => {
  it.each([
    [0, 100],
    [999, 100],
    [1000, 99],
    [99_999, 1],
    [100_000, 0],
    [500_000, 0],
  ])('at %i ms is %i for a running timer', (now, expected) => {
    expect(getRemainingSeconds(runningTimer, now)).toBe(expected);
  });

  it('is constant for a paused timer', () => {
    expect(getRemainingSeconds(pausedTimer, 500_000)).toBe(70);
  });
});

describe('restoreTimer', () => {
  it('replaces a timer of the same identity', () => {
    const restartedTimer = startTimer(REQUEST, { ...START_OPTIONS, now: 5000 });

    expect(restoreTimer(runningTimer, [restartedTimer])).toEqual({ ...runningTimer, id: restartedTimer.id });
  });

  it('rejects a timer above the limit', () => {
    const otherTimers = Array(MAX_TIMER_COUNT).fill({ ...runningTimer, id: 'other', stepId: 'other' });

    expect(() => restoreTimer(runningTimer, otherTimers)).toThrow(TimerLimitError);
  });
});

describe('startTimer', () => {
  it.each([4, 86_401, NaN])('rejects a duration of %d seconds', (durationSeconds) => {
    expect(() => startTimer({ ...REQUEST, durationSeconds }, START_OPTIONS)).toThrow(LimitExceededError);
  });

  it('rejects a name above the limit', () => {
    const name = 'a'.repeat(MAX_TIMER_NAME_LENGTH + 1);

    expect(() => startTimer({ ...REQUEST, name }, START_OPTIONS)).toThrow(LimitExceededError);
  });

  it.each([
    ['a later time of the same duration', 0, 1],
    ['a duration that the cook sets twice', null, null],
  ])('creates a second timer for %s', (_description, existingIndex, occurrenceIndex) => {
    const timers = [{ ...runningTimer, occurrenceIndex: existingIndex }];

    expect(startTimer({ ...REQUEST, occurrenceIndex }, { ...START_OPTIONS, timers }).id).toBe('new');
  });

  it.each([5, 86_400])('accepts a duration of %d seconds', (durationSeconds) => {
    expect(getEndTime(startTimer({ ...REQUEST, durationSeconds }, START_OPTIONS))).toBe(durationSeconds * 1000);
  });

  it.each([
    ['keeps a running', runningTimer, 40_000, 100_000],
    ['resumes a paused', pausedTimer, 200_000, 270_000],
    ['restarts a finished', finishedTimer, 200_000, 300_000],
  ])('%s timer of the same identity, even at the limit', (_name, existingTimer, now, expectedEndTime) => {
    const otherTimers = Array(MAX_TIMER_COUNT - 1).fill({ ...runningTimer, id: 'other', stepId: 'other' });

    const timer = startTimer(REQUEST, { ...START_OPTIONS, timers: [...otherTimers, existingTimer], now });

    expect([timer.id, timer.state, getEndTime(timer)]).toEqual(['existing', 'running', expectedEndTime]);
  });
});

describe('extendTimer', () => {
  it('moves the end of a running timer by exactly one minute', () => {
    expect(getEndTime(extendTimer(runningTimer, 12_345))).toBe(160_000);
  });

  it('leaves a paused timer paused', () => {
    expect(extendTimer(pausedTimer, 500_000)).toEqual({ ...pausedTimer, remainingSeconds: 130 });
  });

  it('runs a finished timer for one minute from now', () => {
    const timer = extendTimer(finishedTimer, 500_000);

    expect([timer.state, getEndTime(timer), timer.durationSeconds]).toEqual(['running', 560_000, 100]);
  });
});

describe('a range', () => {
  const rangeTimer = { ...finishedTimer, extraSeconds: 300 };

  it('offers its rest only once it has finished', () => {
    expect([{ ...runningTimer, extraSeconds: 300 }, rangeTimer].map(getOfferedSeconds)).toEqual([0, 300]);
  });

  it('runs for its rest once', () => {
    const timer = addExtraTime(addExtraTime(rangeTimer, 100_000), 100_000);

    expect([timer.state, getEndTime(timer), timer.extraSeconds]).toEqual(['running', 400_000, 0]);
  });

  it('has its rest again after a restart', () => {
    const timer = startTimer({ ...REQUEST, extraSeconds: 300 }, { ...START_OPTIONS, timers: [finishedTimer] });

    expect(timer).toMatchObject({ id: 'existing', extraSeconds: 300 });
  });

  it('counts an extension towards its rest', () => {
    expect(extendTimer(rangeTimer, 100_000).extraSeconds).toBe(240);
  });
});

it('keeps the end time of a finished timer', () => {
  expect(finishedTimer).toEqual({ ...runningTimer, state: 'finished', remainingSeconds: 0 });
});

it('does not pause a timer that is due', () => {
  expect(pauseTimer(runningTimer, 100_000)).toBe(runningTimer);
});

it.each([runningTimer, finishedTimer])('does not resume a $state timer', (timer) => {
  expect(resumeTimer(timer, 50_000)).toBe(timer);
});
