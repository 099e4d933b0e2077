import { buildStep, buildStepSection } from '@test/builders/recipe-builders';

import { listMinutes, listPlans } from './list-plans';

function buildSection(title: string, ...texts: string[]) {
  const steps = texts.map((text) => buildStep({ text }));
  return buildStepSection(steps, title);
}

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
