import { getAdjacentDuration } from '../minute-increments';

it.each([
  [8, 7, 9],
  [15, 14, 20],
  [22, 20, 25],
  [60, 55, 70],
  [480, 420, 540],
])('steps from %i minutes to %i or %i', (minutes, shorter, longer) => {
  expect([getAdjacentDuration(minutes, -1), getAdjacentDuration(minutes, 1)]).toEqual([shorter, longer]);
});
