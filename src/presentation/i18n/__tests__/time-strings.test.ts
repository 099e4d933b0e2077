import { englishStrings } from '../catalogues/english';
import { formatTimerDigits } from '../formatting/neutral-formats';

const { formatDate, formatDuration, formatMinutes, formatElapsedTime } = englishStrings.time;

it.each([
  [0, '0 min'],
  [30, '30 s'],
  [90, '1 min 30 s'],
  [3600, '1 h'],
  [3605, '1 h 5 s'],
  [86_400, '24 h'],
])('formatDuration formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it('formatMinutes carries minutes into hours', () => {
  expect(formatMinutes(65)).toBe('1 h 5 min');
});

it.each([
  [0, '0:00'],
  [462, '7:42'],
  [3599, '59:59'],
  [3900, '1:05:00'],
])('formatTimerDigits formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatTimerDigits(seconds)).toBe(expected);
});

it.each([
  [-5, 'just now'],
  [59.9, 'just now'],
  [119.5, '1 min ago'],
  [86_399, '23 h 59 min ago'],
  [86_400, '1 day ago'],
  [200_000, '2 days ago'],
])('formatElapsedTime formats %d seconds as "%s"', (seconds, expected) => {
  expect(formatElapsedTime(seconds)).toBe(expected);
});

it('formatDate uses the local date', () => {
  expect(formatDate(new Date(2027, 0, 7, 23, 59).toISOString())).toBe('7 Jan 2027');
});
