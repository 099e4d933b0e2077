import { execFileSync } from 'node:child_process';

function listLondonTimes(servingTime: string, ...texts: string[]) {
  const commandArguments = ['--import', 'tsx', require.resolve('./print-local-times'), servingTime, ...texts];
  const env = { ...process.env, TZ: 'Europe/London' };
  return JSON.parse(execFileSync(process.execPath, commandArguments, { env, encoding: 'utf8' }));
}

it('keeps the length of a step across midnight and the start of summer time', () => {
  expect(listLondonTimes('2027-03-28T13:00', 'Roast for 14 hours.')).toEqual(['03-27 22:00', '03-28 13:00']);
});

it('starts an overnight step at 21:00 on the last day of summer time', () => {
  expect(listLondonTimes('2027-10-31T13:00', 'Soak overnight.', 'Boil for 1 hour.')).toEqual([
    '10-30 21:00',
    '10-31 12:00',
    '10-31 13:00',
  ]);
});
