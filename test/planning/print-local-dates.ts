// Prints, as JSON, the local date at the timestamp in the first argument and at each of the next six midnights, and the
// dates of that week. It runs in a process of its own, because Jest cannot change the time zone of a running test.
import { getLocalDate, getNextMidnight, getWeekStart, listWeekDates } from '@domain/planning/plain-date';

const times = [Date.parse(process.argv[2])];
while (times.length < 7) times.push(getNextMidnight(times.at(-1)!));
const localDates = times.map(getLocalDate);

process.stdout.write(JSON.stringify({ localDates, weekDates: listWeekDates(getWeekStart(localDates[0], 4)) }));
