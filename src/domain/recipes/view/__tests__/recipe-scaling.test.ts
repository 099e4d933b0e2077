import { isInRange } from '@domain/errors/number-range';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { getAdjacentServings, getShownServings, SCALE_FACTOR_RANGE } from '../recipe-scaling';

const SERVING_COUNTS = Array.from({ length: RECIPE_LIMITS.servings.max }, (_, index) => index + 1);

describe('getShownServings', () => {
  it('keeps a fraction', () => {
    expect(getShownServings({ servings: 3 }, 0.5)).toBe(1.5);
  });

  it('returns exactly the serving count from which the factor was computed', () => {
    for (const servings of SERVING_COUNTS) {
      expect(SERVING_COUNTS.map((count) => getShownServings({ servings }, count / servings))).toEqual(SERVING_COUNTS);
    }
  });
});

describe('getAdjacentServings', () => {
  it.each([
    [4, 1, 5],
    [4, -1, 3],
    [1.5, 1, 2],
    [1.5, -1, 1],
    [0.5, 1, 1],
    [1, -1, 1],
    [99, 1, 99],
    [150, -1, 99],
  ] as const)('steps from %d in direction %d to %d', (shownServings, direction, expected) => {
    expect(getAdjacentServings(shownServings, direction)).toBe(expected);
  });
});

it('includes the extreme factors of the stepper in SCALE_FACTOR_RANGE', () => {
  const { min, max } = RECIPE_LIMITS.servings;
  expect([min / max, max / min].map((factor) => isInRange(factor, SCALE_FACTOR_RANGE))).toEqual([true, true]);
});
