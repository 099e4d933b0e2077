import { buildRecipe, buildStep, buildStepSection, type RecipeFields } from '@test/builders/recipe-builders';

import { listStepPlans, type StepPlan } from '../step-plans';

function listPlans(texts: string[], fields: RecipeFields = {}) {
  return listStepPlans(buildRecipe({ steps: texts.map((text) => ({ text })), ...fields }));
}

function listMinutes(texts: string[], fields?: RecipeFields) {
  return listPlans(texts, fields).map(({ minutes }) => minutes);
}

function buildSection(title: string, ...texts: string[]) {
  const steps = texts.map((text) => buildStep({ text }));
  return buildStepSection(steps, title);
}

function formatWork({ work }: StepPlan) {
  return work.map(({ start, end }) => `${start}-${end}`).join(' ');
}

describe('a stated length', () => {
  it.each([
    ['Fry for 5 minutes, then simmer for 30 minutes.', 35],
    ['Bake for 20 to 25 minutes.', 20],
    ['Sear for 3 minutes per side.', 6],
    ['Sear for 3 minutes per side, about 6 minutes total.', 6],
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

describe('steps without a time', () => {
  const TEXTS = ['Chop the onions.', 'Simmer for 30 minutes.', 'Grate the cheese.'];

  it('share what is left of the total time', () => {
    expect(listMinutes(TEXTS, { prepMinutes: 16, cookMinutes: 30 })).toEqual([8, 30, 8]);
  });

  it.each([null, 20])('take their typical length if the total time is %s', (cookMinutes) => {
    expect(listMinutes(TEXTS, { cookMinutes })).toEqual([3, 30, 3]);
  });

  it('take the typical length of the wait that they name', () => {
    expect(listMinutes(['Soak in iced water.', 'Bring it to a boil.', 'Let the pastry cool.'])).toEqual([3, 10, 10]);
  });

  it('take a long wait in the fridge only with a condition', () => {
    expect(listMinutes(['Cover and refrigerate.', 'Refrigerate until firm.'])).toEqual([10, 30]);
  });

  it.each([
    'Refrigerate for a few hours.',
    'Let it cool, then chill for several hours.',
    'Hang it for several hours or overnight.',
    'Den Teig einige Stunden im Kühlschrank ruhen lassen.',
    'Laissez reposer la pâte quelques heures.',
    'Dejar reposar la masa en la nevera unas horas.',
    'Lasciate riposare la crema per qualche ora.',
    'Laat het deeg een paar uur rusten.',
  ])('take three hours for "%s"', (text) => {
    expect(listPlans([text])).toMatchObject([{ minutes: 180, lengthSource: 'estimated' }]);
  });

  it.each(['Bake for 1 hour. Chill for several hours.', 'Bake for 1 hour, then chill for several hours.'])(
    'add three hours to the time in "%s"',
    (text) => {
      expect(listMinutes([text])).toEqual([240]);
    },
  );

  it('leave most of the time to a wait', () => {
    expect(listMinutes(['Chop the onions.', 'Braise until tender.', 'Serve.'], { cookMinutes: 180 })).toEqual([
      10, 162, 1,
    ]);
  });

  it.each([
    'Rinse with cool water.',
    'Once the water comes to a boil, salt it.',
    'Season the pork roast.',
    'Do not over-bake.',
    'Add the oil and rest of the flour.',
    'It stays crisp for a few hours.',
    'You can chill it for a few hours.',
    'Marinate the Beef',
    'Short of time? Bake it in two tins.',
    'Refrigerate for up to 1 week.',
    'To roast the peppers: line a tray.',
  ])('read no wait in "%s"', (text) => {
    expect(listMinutes([text])).toEqual([1]);
  });
});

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
    ['Rest before carving.', '10-13'],
    ['Let it cool, then slice.', '10-13'],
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

describe('a section after the method', () => {
  it.each([
    ['Tips from our bakers', 1],
    ['Asparagus tips', 40],
  ])('with the title "%s" takes %i minutes', (title, minutes) => {
    const stepSections = [buildSection('Method', 'Knead for 20 minutes.'), buildSection(title, 'Bake for 40 minutes.')];

    expect(listMinutes([], { stepSections })).toEqual([20, minutes]);
  });
});

describe('an alternative method', () => {
  it.each([
    ['Bake for 20 minutes.', 'Alternatively, heat a pan. Fry for 10 minutes.'],
    ['Bake for 20 minutes.', 'Air fryer: cook for 12 minutes.'],
    ['Pressure cooker: cook for 20 minutes.', 'For the slow cooker: cook for 8 hours.'],
    ['By hand: knead for 20 minutes.', 'To make it in a stand mixer: knead for 8 minutes.'],
    ['If cooking on a can: roast for 20 minutes.', 'If cooking on a rack: roast for 30 minutes.'],
    ['Method 1: freeze for 20 minutes.', 'Method 2: bake for 15 minutes.'],
    ['Den Fisch im Ofen 20 Minuten backen.', 'In der Heißluftfritteuse: den Fisch 12 Minuten garen.'],
    ['Au four : faites cuire 20 minutes.', 'Au micro-ondes : faites cuire 6 minutes.'],
    ['En el horno: hornear durante 20 minutos.', 'En la freidora de aire: cocinar durante 12 minutos.'],
    ['Cuocete in forno per 20 minuti.', 'In alternativa, scaldate una padella. Friggete per 10 minuti.'],
    ['In de oven: bak het vlees 20 minuten.', 'In de airfryer: bak het vlees 12 minuten.'],
  ])('after "%s" adds no time: "%s"', (firstText, text) => {
    expect(listPlans([firstText, text])).toMatchObject([{ minutes: 20 }, { minutes: 1, isAlternative: true }]);
  });

  it.each([
    ['Marinate for 20 minutes.', 'Air fryer: cook for 12 minutes.'],
    ['In the mixer: knead for 20 minutes.', 'In the oven: bake for 12 minutes.'],
    ['Heat the oven: allow 20 minutes.', 'Grill the peppers: allow 12 minutes.'],
    ['Pressure cooker: cook for 20 minutes.', 'To finish in the oven: roast for 12 minutes.'],
  ])('is not what follows "%s" in "%s"', (firstText, text) => {
    expect(listMinutes([firstText, text])).toEqual([20, 12]);
  });

  it('in a section of its own adds no time, unlike the shared steps that end that section', () => {
    const stepSections = [
      buildSection('By hand', 'Knead for 20 minutes.'),
      buildSection('By mixer', 'Knead for 8 minutes.', 'Bake for 40 minutes.'),
    ];

    expect(listMinutes([], { stepSections })).toEqual([20, 1, 40]);
  });
});

it.each([
  ['Boil the pasta.', 'Meanwhile, grate the cheese.', true],
  ['Boil the pasta.', 'While the pasta cooks, grate the cheese.', true],
  ['Warm the milk.', 'While whisking, add the eggs.', false],
  ['Die Nudeln in Wasser kochen.', 'In der Zwischenzeit den Käse reiben.', true],
  ['Faites cuire les pâtes.', 'Pendant ce temps, râpez le fromage.', true],
  ['Cocer la pasta con el agua.', 'Mientras tanto, rallar el queso.', true],
  ['Cuocete gli spaghetti.', 'Nel frattempo grattugiate il formaggio.', true],
  ['Kook de pasta in het water.', 'Ondertussen de kaas met een rasp raspen.', true],
])('after "%s", whether "%s" is concurrent is %s', (firstText, text, isConcurrent) => {
  expect(listPlans([firstText, text])[1]).toMatchObject({ isConcurrent });
});

it.each([
  ['Soak the beans overnight.', true, 480],
  ['Leave it until the next day.', true, 480],
  ['Chill overnight, or at least 4 hours.', true, 240],
  ['Die Bohnen über Nacht in dem Wasser einweichen.', true, 480],
  ['After the beans have soaked overnight, drain them.', false, 1],
])('whether "%s" is overnight is %s, with %i minutes', (text, isOvernight, minutes) => {
  expect(listPlans([text])).toMatchObject([{ isOvernight, minutes }]);
});

it.each([
  ['Refrigerate for 12 to 24 hours.', true],
  ['Refrigerate for 2 hours.', false],
  ['Smoke for 12 hours.', false],
])('whether "%s" is a long rest is %s', (text, isLongRest) => {
  expect(listPlans([text])).toMatchObject([{ isLongRest }]);
});

describe('the oven temperature', () => {
  const listDegrees = (texts: string[]) => listPlans(texts).map(({ ovenTemperature }) => ovenTemperature?.degrees);

  it('applies to the steps that bake, until the next setting', () => {
    const texts = ['Heat the oven to 220°C.', 'Roast for 20 minutes. Lower the oven to 180°C.', 'Roast for 1 hour.'];

    expect(listDegrees(texts)).toEqual([undefined, 220, 180]);
  });

  it.each([
    ['Bake at gas mark 6 for 20 minutes.', 200],
    ['Bake at 190°C/gas 6 for 20 minutes.', 190],
    ['Den Kuchen im Ofen (Gas: Stufe 3) 20 Minuten backen.', 200],
    ['Bak de taart 20 minuten in de oven op gasovenstand 4.', 200],
    ['Enfournez le gâteau th. 6 pendant 20 minutes.', 180],
  ])('of "%s" is %i', (text, degrees) => {
    expect(listDegrees([text])).toEqual([degrees]);
  });

  it('is not that of frying oil', () => {
    const texts = ['Heat the oven to 120°C.', 'Heat the oil to 190°C and fry.', 'Keep warm in the oven.'];

    expect(listDegrees(texts)).toEqual([undefined, undefined, 120]);
  });
});
