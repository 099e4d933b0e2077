import * as fc from 'fast-check';

import { isInRange } from '@domain/errors/number-range';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { listTimerOffers, splitAtTimes } from '../timer-offers';

const listOffers = (text: string, timerSeconds: number | null = null) => listTimerOffers({ text, timerSeconds });
const listDurations = (text: string) => listOffers(text).map(({ durationSeconds }) => durationSeconds);
const findMinutes = (text: string) => listDurations(text).map((seconds) => seconds / 60);

describe('the offered durations', () => {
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
    expect(listDurations(text)).toEqual([]);
  });

  it.each([
    ['Fry for 5 minutes, turn, fry for 5 minutes and rest for 2 minutes before serving.', [5, 5, 2]],
    ['Bake for 1 hour. 10 minutes later, slice.', [60, 10]],
    ['Bake at gas mark 4 - 20 minutes.', [20]],
  ])('lists the durations of "%s" in order', (text, expected) => {
    expect(findMinutes(text)).toEqual(expected);
  });

  it('returns only valid timer lengths for any text', async () => {
    const fragment = fc.constantFrom(...'1|0|25|½|/|.|,|-| | to | and |half|an |min|hours|s|h|分|İ'.split('|'));
    await fc.assert(
      fc.property(fc.oneof(fc.string({ unit: fragment }), fc.string({ unit: 'binary' })), (text) => {
        const invalidDurations = listDurations(text).filter(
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

describe('listTimerOffers', () => {
  it.each([
    ['Bake for 20 to 25 minutes.', 1200, 300],
    ['Chill for 2 hours or up to 3 days.', 7200, 0],
  ])('gives the lower bound and the rest of "%s"', (text, durationSeconds, extraSeconds) => {
    expect(listOffers(text)).toMatchObject([{ durationSeconds, extraSeconds }]);
  });

  it('keeps two clauses with the same time apart', () => {
    expect(listOffers('Boil the eggs for 5 minutes. Fry the bacon for 5 minutes.')).toMatchObject([
      { name: 'Boil the eggs', occurrenceIndex: 0 },
      { name: 'Fry the bacon', occurrenceIndex: 1 },
    ]);
  });

  it("gives the step's own timer the clause and the range of the same time in the text", () => {
    expect(listOffers('Bake the tart for 20-25 minutes. Cool it for 1 hour.', 1200)).toMatchObject([
      { name: 'Bake the tart', extraSeconds: 300 },
    ]);
  });

  it("names the step's own timer without a time that differs from it", () => {
    expect(listOffers('Bake for 20 minutes.', 1500)).toMatchObject([{ name: 'Bake', durationSeconds: 1500 }]);
  });
});

it('splits the segments of a step at its times, and keeps the annotations', () => {
  const segments = [
    { text: 'Rest 5 min, then bake at 350°F', isAnnotation: false },
    { text: ' (180°C)', isAnnotation: true },
    { text: ' for 1 hour', isAnnotation: false },
  ];

  const splitSegments = splitAtTimes(segments, 'Rest 5 min, then bake at 350°F for 1 hour', 'en');

  expect(splitSegments.map(({ text, offerIndex }) => [text, offerIndex])).toEqual([
    ['Rest ', undefined],
    ['5 min', 0],
    [', then bake at 350°F', undefined],
    [' (180°C)', undefined],
    [' for ', undefined],
    ['1 hour', 1],
  ]);
});
