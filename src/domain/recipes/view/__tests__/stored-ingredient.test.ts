import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';

import type { RecipeView } from '../recipe-view';
import { getShownIngredient } from '../shown-ingredient';

const VIEW: RecipeView = {
  scaleFactor: 1,
  unitSystem: 'asWritten',
  language: 'en',
  region: null,
  unscaledMark: 'not scaled',
};

function showRow(quantity: number | null, unit: string | null, name: string, view: Partial<RecipeView>): string {
  return formatIngredientLine(
    getShownIngredient({ quantity, quantityMax: null, unit, name, note: null }, { ...VIEW, ...view }),
  );
}

describe('getShownIngredient for a row with an amount in its name', () => {
  it.each([
    [1, 'cup', '+ 2 tbsp flour', '2 cups + 4 tbsp flour'],
    [200, 'g', '(7oz) sugar', '400 g (14 oz) sugar'],
    [750, 'g', '-1kg beef', '1500–2000 g beef'],
    [1, null, '+ ½ cups of water', '3 cups water'],
    [4, 'squares', '(1 ounce each) chocolate', '8 squares (1 ounce each) chocolate'],
    [1, 'lb', 'hake (six 3 oz fillets)', '2 lb hake (12 × 3 oz fillets)'],
    [1, 'tsp.', 'Salt (use half for table salt)', '2 tsp. Salt (use half for table salt)'],
    [200, 'g', 'bacon in one piece', '400 g bacon in one piece'],
    [null, null, 'Rounded ½ teaspoon baking powder', 'Rounded 1 teaspoon baking powder'],
    [null, null, 'fifteen olives', '30 olives'],
    [null, null, '2 inch ginger', '4 inches ginger'],
    [null, null, '9 inch pie crust', '9 inch pie crust (not scaled)'],
  ])('doubles %s %s "%s"', (quantity, unit, name, expected) => {
    expect(showRow(quantity, unit, name, { scaleFactor: 2 })).toBe(expected);
  });

  it.each([
    [1, 'cup', '+ 2 tbsp flour', '≈ 140 g flour (1 cup + 2 tbsp)'],
    [4, 'cups', '(or 1 l) stock', '1 l (or 4 cups) stock'],
    [1, 'cup', 'zorb', '1 cup zorb'],
    [1, 'pint', 'milk', '1 pint milk'],
    [1, 'stick', 'butter', '113 g butter'],
    [1, 'stick', 'celery', '1 stick celery'],
  ])('shows %s %s "%s" in metric', (quantity, unit, name, expected) => {
    expect(showRow(quantity, unit, name, { unitSystem: 'metric' })).toBe(expected);
  });

  it.each([
    ['metric', '285 ml cream'],
    ['us', '1¼ cups cream'],
  ] as const)('converts a British pint for %s', (unitSystem, expected) => {
    expect(showRow(0.5, 'pint', 'cream', { unitSystem, region: 'uk' })).toBe(expected);
  });

  it.each([
    [2, '½. cup sour cream (not scaled)'],
    [1, '½. cup sour cream'],
  ])('marks an unread amount only in a scaled recipe (factor %d)', (scaleFactor, expected) => {
    expect(showRow(null, null, '½. cup sour cream', { scaleFactor, unitSystem: 'metric' })).toBe(expected);
  });
});
