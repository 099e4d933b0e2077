import { buildRecipe } from '@test/builders/recipe-builders';

import { listPlans } from './list-plans';
import { listStepPlans, type StepPlan } from '../../step-plans';

function formatWork({ work }: StepPlan) {
  return work.map(({ start, end }) => `${start}-${end}`).join(' ');
}

describe('the work of a step', () => {
  it.each([
    ['Fry for 8 minutes.', '0-8'],
    ['Knead for 20 minutes.', '0-20'],
    ['Boil for 10 minutes.', ''],
    ['Cook for 45 minutes.', ''],
    ['Preheat the oven to 200°C.', ''],
    ['Fry for 5 minutes, then simmer for 30 minutes.', '0-5'],
    ['Boil for 20 minutes, then fry for 8 minutes.', '20-28'],
    ['Boil for 10 minutes, then drain.', ''],
    ['Bake for 10 minutes. They are easier to slice on the next day.', ''],
    ['Peel the potatoes. Boil for 20 minutes.', '0-3'],
    ['Peel the potatoes. Boil for 20 minutes. Mash them.', '0-3 23-26'],
    ['Roast for 50 minutes, then carve and make the gravy.', '50-53'],
    ['Rest for 15 minutes before carving.', '15-18'],
    ['Rest for 15 minutes before serving.', ''],
    ['Rest before carving.', '20-23'],
    ['Let it cool, then slice.', '20-23'],
    ['Das Fleisch 15 Minuten ruhen lassen, bevor Sie es tranchieren.', '15-18'],
    ['Laissez reposer la viande 15 minutes avant de la découper.', '15-18'],
    ['Dejar reposar el pollo 15 minutos antes de trinchar.', '15-18'],
    ['Lasciate riposare la carne per 15 minuti prima di affettare.', '15-18'],
    ['Laat het vlees 15 minuten rusten voor het snijden.', '15-18'],
    ['Chill for 1 hour. Roll it out. Bake for 10 minutes.', '60-63'],
    ['Bake for 40 minutes. Meanwhile, fry the bacon for 4 minutes.', '0-4'],
    ['Das Huhn 50 Minuten im Ofen backen, dann tranchieren.', '50-53'],
    ['Faites mijoter la viande 50 minutes, puis découpez-la.', '50-53'],
    ['Hornear el pollo durante 50 minutos y luego trinchar.', '50-53'],
    ['Lasciate riposare la carne per 50 minuti, poi affettate.', '50-53'],
    ['Laat het vlees 50 minuten rusten, daarna snijden.', '50-53'],
  ])('"%s" is in the minutes "%s"', (text, expectedWork) => {
    expect(listPlans([text]).map(formatWork)).toEqual([expectedWork]);
  });

  it.each([
    ['Put it on the smoker.', ''],
    ['Roast until tender. Carve it.', '120-123'],
    ['Roast for 90 minutes, then carve.', '120-123'],
  ])('"%s" with a timer of 2 hours is in the minutes "%s"', (text, expectedWork) => {
    const recipe = buildRecipe({ steps: [{ text, timerSeconds: 7200 }] });

    expect(listStepPlans(recipe).map(formatWork)).toEqual([expectedWork]);
  });

  it('after its last time is no part of its length', () => {
    expect(listPlans(['Roast for 50 minutes, then carve.'])).toMatchObject([
      { minutes: 50, followUpMinutes: 3, totalMinutes: 53 },
    ]);
  });
});
