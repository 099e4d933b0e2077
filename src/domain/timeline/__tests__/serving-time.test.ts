import { toEpochMinute } from '../scheduling/epoch-minute';
import { proposeServingTime } from '../serving-time';

const parseLocalTime = (text: string) => toEpochMinute(Date.parse(`2027-01-${text}`));

const TIMELINE = { serveAt: null, now: parseLocalTime('08T18:00'), earliestReadyAt: parseLocalTime('08T19:20') };

it('proposes the first quarter of an hour that can be met', () => {
  expect(proposeServingTime(TIMELINE)).toBe(parseLocalTime('08T19:30'));
});

it('proposes the serving time that is set', () => {
  expect(proposeServingTime({ ...TIMELINE, serveAt: parseLocalTime('08T20:05') })).toBe(parseLocalTime('08T20:05'));
});

it.each([
  ['2027-01-10', '10T19:00'],
  ['2027-01-08', '08T19:30'],
  ['2027-01-01', '08T19:30'],
])('for a meal planned on %s, proposes %s', (plannedDate, expectedTime) => {
  expect(proposeServingTime(TIMELINE, plannedDate)).toBe(parseLocalTime(expectedTime));
});
