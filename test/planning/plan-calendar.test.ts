import { execFileSync } from 'node:child_process';

import { createPlanCalendar } from '@application/planning/plan-calendar';
import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';
import { createFakeClock } from '@test/fakes/fake-clock';
import { createFakeAppLifecycle } from '@test/fakes/fake-system';

/** Subscribes one minute before the local midnight that ends 7 January 2027. */
function subscribeToCalendar() {
  const clock = createFakeClock(new Date(2027, 0, 7, 23, 59).getTime());
  const appLifecycle = createFakeAppLifecycle();
  const calendar = createPlanCalendar({ clock, appLifecycle, deviceLocale: { getFirstWeekday: () => 1 } });
  const notifiedDates: string[] = [];
  const unsubscribe = calendar.subscribe(() => notifiedDates.push(calendar.getToday()));
  return { clock, appLifecycle, notifiedDates, unsubscribe };
}

it('notifies at each midnight', () => {
  const { clock, notifiedDates } = subscribeToCalendar();

  clock.advanceTime(60_000 + MILLISECONDS_PER_DAY);

  expect(notifiedDates).toEqual(['2027-01-08', '2027-01-09']);
});

it('notifies when a suspended app returns to the foreground', () => {
  const { clock, appLifecycle, notifiedDates } = subscribeToCalendar();

  clock.skipTime(3 * MILLISECONDS_PER_DAY);
  appLifecycle.setInForeground(true);

  expect(notifiedDates).toEqual(['2027-01-10']);
});

it('leaves no timeout after unsubscribing', () => {
  const { clock, appLifecycle, unsubscribe } = subscribeToCalendar();
  appLifecycle.setInForeground(true);

  unsubscribe();

  expect(clock.getTimeoutCount()).toBe(0);
});

// Santiago's clocks skip the midnight that starts 5 September.
it.each([
  ['America/Santiago', '2027-09-03T03:30:00Z', '2027-09', 2],
  ['Pacific/Auckland', '2027-03-31T11:30:00Z', '2027-04', 1],
])(
  'has seven consecutive dates across the clock change in %s',
  (timeZone, timestamp, month, firstDay) => {
    const expectedDates = Array.from({ length: 7 }, (_, index) => `${month}-0${firstDay + index}`);

    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', require.resolve('./print-local-dates'), timestamp],
      {
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
      },
    );

    expect(JSON.parse(output)).toEqual({ localDates: expectedDates, weekDates: expectedDates });
  },
  60_000,
);
