import * as fc from 'fast-check';

import { isInRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { findDurations, findTimerDurations } from '../find-durations';

const findMinutes = (text: string) => findTimerDurations(text).map((seconds) => seconds / 60);

describe('findTimerDurations', () => {
  it.each([
    ['1 hr 15 min', 75],
    ['1 hour and 15 minutes', 75],
    ['1h30', 90],
    ['1½ hours', 90],
    ['1 1/2 hours', 90],
    ['1,5 Stunden', 90],
    ['an hour and a half', 90],
    ['half an hour', 30],
    ['three quarters of an hour', 45],
    ['ten minutes', 10],
    ['twenty-five minutes', 25],
    ['30 secs', 0.5],
    ['5 more minutes', 5],
    ['40+ minutes', 40],
    ['20\u00a0MINS', 20],
    ['20 Minuten', 20],
    ["un quart d'heure", 15],
    ['10分钟', 10],
  ])('reads "%s" as %d minutes', (text, expected) => {
    expect(findMinutes(`Simmer for ${text}, stirring.`)).toEqual([expected]);
  });

  it.each([
    ['20 to 25 minutes', 20],
    ['20–25 min', 20],
    ['3/4 minutes', 3],
    ['between 20 and 40 minutes', 20],
    ['45 minutes to 1 hour', 45],
    ['at least 8 and up to 24 hours', 480],
  ])('offers the lower bound of "%s"', (text, expected) => {
    expect(findMinutes(`Leave for ${text}.`)).toEqual([expected]);
  });

  it.each([
    'Heat the oven to 200°C.',
    'Cut into 5 cm pieces.',
    'Add 2 minced cloves.',
    'Fry the second batch.',
    'Add a second layer.',
    'Leave for 3 days.',
    'Leave for 1 day.',
    'Cure for 48 hours.',
    'Pulse for 2 seconds.',
    'Tie with 1 m of string.',
    'A favourite of the 1980s.',
    'Make the sauce 2 hours ahead.',
    'Boil for 2 minutes less than the packet says.',
    'About 30 minutes before baking, heat the oven.',
    'It keeps for 12 hours.',
    'Store in the fridge for up to 6 hours.',
    'Serve within 10 minutes.',
    '',
  ])('offers no timer for "%s"', (text) => {
    expect(findTimerDurations(text)).toEqual([]);
  });

  it.each([
    ['Fry for 5 minutes, turn, fry for 5 minutes and rest for 2 minutes before serving.', [5, 2]],
    ['Bake for 1 hour. 10 minutes later, slice.', [60, 10]],
    ['Bake at gas mark 4 - 20 minutes.', [20]],
  ])('lists the distinct durations of "%s" in order', (text, expected) => {
    expect(findMinutes(text)).toEqual(expected);
  });

  it('returns only valid timer lengths for any text', async () => {
    const fragment = fc.constantFrom(...'1|0|25|½|/|.|,|-| | to | and |half|an |min|hours|s|h|分|İ'.split('|'));
    await fc.assert(
      fc.property(fc.oneof(fc.string({ unit: fragment }), fc.string({ unit: 'binary' })), (text) => {
        const invalidDurations = findTimerDurations(text).filter(
          (seconds) => !Number.isInteger(seconds) || !isInRange(seconds, RECIPE_LIMITS.timerSeconds),
        );
        expect(invalidDurations).toEqual([]);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  it.each(['1', '1 ', '1-', 'half a ', 'min ', 'keep '])(
    'reads a step of the maximum length that repeats "%s"',
    (unit) => {
      expect(findMinutes('. Rest 7 minutes'.padStart(RECIPE_LIMITS.stepTextLength, unit))).toEqual([7]);
    },
  );
});

describe('findDurations', () => {
  it('includes days, with their position', () => {
    expect(findDurations('Cure 3 days.')).toMatchObject([{ seconds: 3 * 86_400, start: 5, end: 11 }]);
  });
});
