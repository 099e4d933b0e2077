import { listSteps } from '@domain/recipes/recipe';
import { buildRecipe } from '@test/builders/recipe-builders';

import { getRecipeView } from '../recipe-view';
import { getStepTextSegments } from '../shown-step';
import { annotateText } from './step-annotations';

describe('a converted step', () => {
  it.each([
    'Heat the oven to 350°F{180°C}.',
    'Bake at 425 degrees F{220°C}, then at 325F{160°C}.',
    'Heat the oven to 375 degrees{190°C}.',
    'Preheat oven to 400{200°C}.',
    'Heat the oil until a thermometer reads 375°{191°C}.',
    'Bake at 350-375°F{180–190°C}.',
    'Roast until a thermometer reads 165°F{74°C}.',
    'Boil the syrup to 240°F{116°C}.',
    'Heat the oven to 350°F (175°C).',
    'Heat the oven to 200°C/180°C fan/400°F.',
    'Rotate the tray 360 degrees and bake on.',
    'Fold in 1/3 of the cream and 20 of the berries.',
    'Add 1 cup{240 ml} of milk, 1 lb{450 g} of beef and 1 tsp salt.',
    'Add 1 cup of milk (250 ml).',
    'Pour in 8 oz{240 ml} beef stock.',
    'Grease a 12-cup muffin tin.',
    'Reduce the oven temperature by 25°F{14°C}.',
    'Reduce the oven temperature to 325°F{160°C}.',
    'Add 2 cups{≈ 250 g} flour and 1 stick{113 g} butter.',
    'Add 1 cup flour (140 g).',
    'Simmer until reduced to 1 cup{240 ml}.',
  ])('converts "%s" to metric', (expected) => {
    expect(annotateText(expected, 'metric')).toBe(expected);
  });

  it.each([
    'Heat the oven to 180°C{350°F}.',
    'Heat the oven to 220C{425°F}/200C{400°F} fan/gas 7.',
    'Den Ofen auf 170 Grad{340°F} vorheizen.',
    'Bake at 180 degrees{350°F}.',
    'Bake at 200 degrees.',
    'Lower the temperature to 150°C{300°F}.',
    'Cool to 43°C{109°F}, then freeze at -18°C{0°F}.',
    'Heat the oven to 180°C (350°F).',
    'Add 200g/7oz flour and 100 g{≈ ½ cup} sugar.',
    'Lower the temperature by 20°C{36°F} for a fan oven.',
    'A fan oven runs 10-20°C{18–36°F} hotter.',
    'Die Temperatur um 20 Grad{36°F} senken und den Kuchen backen.',
    'Préchauffer le four à 180°{350°F} puis le baisser de 20°C{36°F}.',
    'Verwarm de oven voor op 200 graden{400°F} en bak het brood.',
    'Nach 15 Minuten auf 180{350°F} reduzieren und den Kuchen fertig backen.',
    'Con ventilador, reduce 20 ºC{36°F} y hornea el bizcocho.',
  ])('converts "%s" to US units', (expected) => {
    expect(annotateText(expected, 'us')).toBe(expected);
  });

  it.each([
    'Add 1 cup{480 ml} milk and 1 tsp{2 tsp} salt, and bake at 350°F{180°C}.',
    'Add 1 cup (250 ml){500 ml} of milk.',
    'Shape into 4-ounce{115 g} patties.',
  ])('doubles and converts "%s"', (expected) => {
    expect(annotateText(expected, 'metric', 2)).toBe(expected);
  });

  it('keeps an oven setting that cooks with cups use in both scales', () => {
    const text = 'Bake at 170 degrees.';
    const recipe = buildRecipe({
      ingredients: [{ quantity: 1, unit: 'cup', name: 'powdered sugar' }],
      steps: [{ text }],
    });
    const view = getRecipeView(recipe, { scaleFactor: 1, unitSystem: 'metric' });

    expect(getStepTextSegments(recipe, listSteps(recipe)[0], view)).toEqual([{ text, isAnnotation: false }]);
  });

  it.each([
    ['cup', 'Heat the oven to 250 degrees (120°C).'],
    ['g', 'Heat the oven to 250 degrees.'],
  ])('reads degrees that fit either scale by the unit "%s" of the ingredients', (unit, expected) => {
    const recipe = buildRecipe({
      ingredients: [{ quantity: 2, unit, name: 'all-purpose flour' }],
      steps: [{ text: 'Heat the oven to 250 degrees.' }],
    });
    const view = getRecipeView(recipe, { scaleFactor: 1, unitSystem: 'metric' });

    const segments = getStepTextSegments(recipe, listSteps(recipe)[0], view);

    expect(segments.map(({ text }) => text).join('')).toBe(expected);
  });

  it('weighs a food as the ingredient that the step refers to', () => {
    const expected = 'Add 1 cup{≈ 150 g} of the flour.';
    expect(annotateText(expected, 'metric', 1, ['rice flour'])).toBe(expected);
  });

  it('does not take the link word of one ingredient for the food of another', () => {
    const expected = 'Agrega 1 taza{240 ml} de leche y la sal.';
    expect(annotateText(expected, 'metric', 1, ['de harina', 'de leche'])).toBe(expected);
  });

  it.each([
    'Grate the carrots; you should have about 3 cups.',
    'Set aside 1 cup of the flour mixture.',
    'Warm the sauce and spread 1 cup of the topping over it.',
    'Warm the stock and reserve 1 cup{240 ml}.',
    'Stir in ½ cup{120 ml} of the marinade.',
  ])('converts cups without a named food only for a liquid: "%s"', (expected) => {
    expect(annotateText(expected, 'metric')).toBe(expected);
  });

  it('reads a bare fan setting as Celsius', () => {
    const markedText = 'Preheat the oven to 190C{375°F} (170{340°F} fan).';
    expect(annotateText(markedText, 'us')).toBe(markedText);
  });

  it('converts a portion whose number is an article, and does not scale it', () => {
    const markedText = 'Pour a cup{240 ml} of stock into each bowl.';
    expect(annotateText(markedText, 'metric', 2)).toBe(markedText);
  });
});
