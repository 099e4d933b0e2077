import { buildRecipe } from '@test/builders/recipe-builders';

import { listMinutes, listPlans } from './list-plans';
import { listStepPlans } from '../../step-plans';

describe('a stated length', () => {
  it.each([
    ['Fry for 5 minutes, then simmer for 30 minutes.', 35],
    ['Bake for 20 to 25 minutes.', 20],
    ['Sear for 3 minutes per side.', 6],
    ['Sear for 3 minutes per side, about 6 minutes total.', 6],
    ['Sear for 3 minutes per side, for a total of 6 minutes.', 6],
    ['Cook for 4 hours on high or 8 hours on low.', 240],
    ['Boil for 10 minutes (15 minutes if frozen).', 10],
    ['Fry the onion (5 minutes), add the stock and simmer (30 minutes).', 35],
    ['Roast for 40 minutes, turning after 20 minutes and basting every 10 minutes.', 40],
    ['Chill for 2 hours or overnight.', 120],
    ['Simmer for 10 minutes. The sauce can be refrigerated for 3 days.', 10],
    ['Simmer for 10 minutes. If it is thin, simmer for 5 minutes more.', 10],
    ['Bake for 20 minutes. Do ahead: cool it. Chill for 2 days.', 20],
    ['Tip into the tin and bake for 20 minutes.', 20],
    ['Put it in a bowl (which you can oil) and prove for 3 hours.', 180],
    ['Boil for 10 minutes. Meanwhile, fry the bacon for 4 minutes.', 10],
    ['Fry for 2 minutes, and save the rest for another day.', 2],
    ['Put it in a fridge for two days.', 2880],
    ['Let it ferment for 2 months, stirring twice a week.', 86_400],
    ['After cooling for 10 minutes, chill for 1 hour.', 60],
    ['Boil for 10 minutes. It should keep well for 12 months.', 10],
    ['Bake for 10 minutes. Let it stand (it can wait, but then bake for 1 hour).', 10],
    ['Leave for 12 hours and preferably 18 hours. (In winter it needs 24 hours.)', 720],
    ['Let it rise. This may take up to 5 hours.', 300],
    ['Keep it in the fridge for at least 2 days.', 2880],
    ['Boil for 10 minutes. The jam should keep well for at least 12 months.', 10],
    ['Leave for 1 to 2 days. We like it after a good 2 days.', 1440],
    ['Chill for 1 hour. Alternatively, freeze it; it needs 20 minutes.', 60],
    ['If baking, allow 25 minutes. If frying, allow 6 minutes.', 25],
    ['Chill for 2 hours. I found that 24 hours gave more flavour.', 120],
    ['Bake 20 minutes for rolls, 40 minutes for a loaf or 30 minutes for buns.', 20],
    ['Two hours prior to cooking, salt the meat. Leave for two hours.', 120],
    ['About 1 hour after taking it out, knead it for 5 minutes.', 5],
    ['Bake for 20 minutes. Note that a deep tin needs 90 minutes.', 20],
    ['Bake for 20 minutes. COOK’S NOTE: for rusks, slice it. Dry for 2 hours.', 20],
    ['Stir for 20 seconds.', 1],
    ['Das Fleisch in der Pfanne 3 Minuten pro Seite anbraten.', 6],
    ['Faites dorer la viande 3 minutes de chaque côté.', 6],
    ['Dorar la carne en la sartén 3 minutos por cada lado.', 6],
    ['Rosolate la carne nella padella 3 minuti per lato.', 6],
    ['Bak het vlees in een pan 3 minuten per kant.', 6],
  ])('of "%s" is %i minutes', (text, minutes) => {
    expect(listPlans([text])).toMatchObject([{ minutes, lengthSource: 'stated' }]);
  });

  it('is the timer of a step that has one', () => {
    const recipe = buildRecipe({ steps: [{ text: 'Bake for 20 minutes.', timerSeconds: 1500 }] });

    expect(listStepPlans(recipe)).toMatchObject([{ minutes: 25, lengthSource: 'stated' }]);
  });

  it('comes from a next step that says how much time has passed', () => {
    expect(listMinutes(['Salt the cabbage.', 'After 2 hours, rinse it.'])).toEqual([120, 1]);
  });

  it('does not come from the next step if an earlier one has that time', () => {
    expect(listMinutes(['Soak for 2 hours.', 'Mix the paste.', 'After 2 hours, drain.'])).toEqual([120, 1, 1]);
  });

  it('becomes an estimate if it covers only a small part of the step', () => {
    expect(listPlans(['Fry the garlic for 30 seconds. Add the beef and braise until tender.'])).toMatchObject([
      { minutes: 31, lengthSource: 'estimated' },
    ]);
  });
});
