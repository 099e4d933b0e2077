// Prints, as JSON, the local start of each step of a dish and of its meal. The arguments are the local serving time and
// the steps' texts. It runs in a process of its own, because Jest cannot change the time zone of a running test.
import { buildTimeline } from '@domain/timeline/build-timeline';
import { addLocalDays, toEpochMilliseconds, toEpochMinute } from '@domain/timeline/scheduling/epoch-minute';
import { addDishes, createDish, EMPTY_SESSION } from '@domain/timeline/timeline-session';

import { buildRecipe } from '../builders/recipe-builders';

const [servingTime, ...texts] = process.argv.slice(2);
const serveAt = toEpochMinute(Date.parse(servingTime));
const now = addLocalDays(serveAt, -2);
const dish = createDish(buildRecipe({ steps: texts.map((text) => ({ text })) }), null, now);
const { rows, readyAt } = buildTimeline(addDishes({ ...EMPTY_SESSION, serveAt }, [dish]), new Map(), now);
const formatLocalTime = (minute: number) => new Date(toEpochMilliseconds(minute)).toLocaleString('sv').slice(5, 16);

process.stdout.write(JSON.stringify([...rows.map(({ start }) => start), readyAt].map(formatLocalTime)));
