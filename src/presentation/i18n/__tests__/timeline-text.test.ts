import { toEpochMinute } from '@domain/timeline/scheduling/epoch-minute';
import { listStepPlans } from '@domain/timeline/step-plans';
import { buildRecipe } from '@test/builders/recipe-builders';

import { englishStrings } from '../catalogues/english';
import { createTimeFormat, formatLengthWithFollowUp } from '../timeline-text';

const parseLocalTime = (text: string) => toEpochMinute(Date.parse(`2027-01-${text}`));

it.each([
  ['08T00:05', '00:05', '12:05 am'],
  ['08T12:00', '12:00', '12:00 pm'],
  ['08T19:10', '19:10', '7:10 pm'],
])('formats %s as %s or %s', (text, ...expectedTexts) => {
  const time = parseLocalTime(text);

  expect([true, false].map((is24Hour) => createTimeFormat(englishStrings, time, is24Hour).formatTime(time))).toEqual(
    expectedTexts,
  );
});

it.each([
  ['08T23:59', '00:30 (Tomorrow)'],
  ['09T00:00', '00:30'],
  ['06T12:00', '00:30 (Saturday 9 January)'],
])('at %s, formats half past midnight on the 9th as "%s"', (now, expectedText) => {
  const { formatDayAndTime } = createTimeFormat(englishStrings, parseLocalTime(now), true);

  expect(formatDayAndTime(parseLocalTime('09T00:30'))).toBe(expectedText);
});

it("shows the work after a step's last time beside its length", () => {
  const [plan] = listStepPlans(buildRecipe({ steps: [{ text: 'Roast for 50 minutes, then carve.' }] }));

  expect(formatLengthWithFollowUp(plan, englishStrings)).toBe('50 min + about 3 min');
});
