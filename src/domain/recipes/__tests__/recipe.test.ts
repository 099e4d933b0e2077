import { getTotalMinutes } from '../recipe';

it.each([
  [10, 30, 40],
  [10, null, 10],
  [null, 0, 0],
  [null, null, null],
])('totals prepMinutes %s and cookMinutes %s as %s', (prepMinutes, cookMinutes, expected) => {
  expect(getTotalMinutes({ prepMinutes, cookMinutes })).toBe(expected);
});
