import { listSteps } from '@domain/recipes/recipe';
import { buildRecipe } from '@test/builders/recipe-builders';

import { listAlertedParts } from '../alerted-parts';
import { buildTimeline, type Timeline } from '../build-timeline';
import { toEpochMinute } from '../scheduling/epoch-minute';
import { EMPTY_SESSION, type SessionDish, setStepRecord } from '../timeline-session';

function getLocalMinute(day: number, hour: number, minute = 0) {
  return toEpochMinute(new Date(2027, 0, day, hour, minute).getTime());
}

function buildDish(...texts: string[]): SessionDish {
  const recipe = buildRecipe({ steps: texts.map((text) => ({ text })) });
  return { recipe, colorIndex: 0, leadMinutes: 0, stepRecords: {} };
}

function buildMeal(dishes: SessionDish[], serveAt: number, now = getLocalMinute(8, 12)) {
  return buildTimeline({ ...EMPTY_SESSION, dishes, serveAt }, new Map(), now);
}

function listWorkStarts({ rows }: Timeline) {
  return rows.flatMap(({ work }) => work.map(({ start }) => start));
}

describe('work after an overnight rest', () => {
  const REST_TEXT = 'Chill overnight. Slice it.';
  const dinnerTime = getLocalMinute(9, 19);

  it('has its alert in the morning', () => {
    const parts = listAlertedParts(buildMeal([buildDish(REST_TEXT)], dinnerTime));

    expect(parts.map(({ start }) => start)).toEqual([getLocalMinute(8, 21), getLocalMinute(9, 8)]);
  });

  it.each([1, 6])('is still in the morning at %i:00, while the rest runs', (hour) => {
    const dish = buildDish(REST_TEXT);
    const record = { startedAt: getLocalMinute(8, 19), finishedAt: null };
    const startedDish = setStepRecord(dish, listSteps(dish.recipe)[0]!.id, record);

    expect(listWorkStarts(buildMeal([startedDish], dinnerTime, getLocalMinute(9, hour)))).toEqual([
      getLocalMinute(9, 8),
    ]);
  });

  it('ends by the next step of an early meal', () => {
    const timeline = buildMeal([buildDish(REST_TEXT, 'Bake for 30 minutes.')], getLocalMinute(9, 7));

    expect(listWorkStarts(timeline)).toEqual([getLocalMinute(9, 6, 27)]);
  });

  it('does not overlap that of another dish', () => {
    const timeline = buildMeal([buildDish(REST_TEXT), buildDish(REST_TEXT)], dinnerTime);

    expect(listWorkStarts(timeline)).toEqual([getLocalMinute(9, 7, 57), getLocalMinute(9, 8)]);
  });
});
