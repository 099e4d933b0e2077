import { countDaysBetween, getWeekStart, isPlainDate, offsetDate } from '../plain-date';

it.each([
  [0, '2027-01-03'],
  [1, '2027-01-04'],
  [4, '2027-01-07'],
  [5, '2027-01-01'],
  [6, '2027-01-02'],
])('starts the week of Thursday 7 January 2027 on weekday %i at %s', (firstWeekday, expectedDate) => {
  expect(getWeekStart('2027-01-07', firstWeekday)).toBe(expectedDate);
});

it.each([
  ['2026-12-28', 7, '2027-01-04'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('offsets %s by %i days to %s', (date, dayCount, expectedDate) => {
  expect(offsetDate(date, dayCount)).toBe(expectedDate);
  expect(countDaysBetween(date, expectedDate)).toBe(dayCount);
});

it.each(['', '2027-02-29', '2027-13-01', '2027-1-4', '2027-01-04T00:00:00Z', '+012027-01'])(
  'rejects "%s" as a date',
  (text) => {
    expect(isPlainDate(text)).toBe(false);
  },
);
