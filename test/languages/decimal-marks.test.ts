import * as fc from 'fast-check';

import { formatQuantityField } from '@domain/measures/format-quantity';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { parseQuantityField } from '@domain/parsing/tokens/parse-quantity';
import { findUnit } from '@domain/parsing/tokens/unit-text';
import { getRecipeView } from '@domain/recipes/view/recipe-view';
import { getShownRecipe } from '@domain/recipes/view/shown-recipe';
import { CATALOGUES } from '@presentation/i18n/strings';
import { buildPrintHtml } from '@presentation/screens/recipe-detail/actions/build-print-html';
import { buildRecipe } from '@test/builders/recipe-builders';

it.each([
  ['1.2 kg flour', '1,2 kg flour'],
  ['0.175 l milk', '0,175 l milk'],
  ['1.125 kg flour', '1,125 kg flour'],
  ['1.125 g saffron', '1,1250 g saffron'],
  ['1.2-1.4 kg beef', '1,2–1,4 kg beef'],
  ['1.5 kg flour', '1½ kg flour'],
  ['1,250 g flour', '1250 g flour'],
  ['1 l milk, 3.5% fat', '1 l milk, 3.5% fat'],
])('formats "%s" as "%s"', (line, expected) => {
  expect(formatIngredientLine(parseIngredientLine(line), ',')).toBe(expected);
});

describe('a scaled recipe', () => {
  const recipe = buildRecipe({
    yieldText: '1 loaf',
    hasServingCount: false,
    ingredients: [parseIngredientLine('2 kg (4.4 lb) flour')],
    steps: [{ text: 'Sift 2 kg flour.' }],
  });
  const view = { ...getRecipeView(recipe, { scaleFactor: 0.6, unitSystem: 'asWritten' }), decimalMark: ',' };
  const shownRecipe = getShownRecipe(recipe, view);

  it('has the comma in every amount of a line', () => {
    expect(formatIngredientLine(shownRecipe.ingredientSections[0].ingredients[0], ',')).toBe('1,2 kg (2,64 lb) flour');
  });

  it('has the comma in a step', () => {
    expect(shownRecipe.stepSections[0].steps[0].text).toBe('Sift 2 kg (1,2 kg) flour.');
  });

  it('has the comma in its yield', () => {
    expect(shownRecipe.yieldText).toBe('0,6 × 1 loaf');
  });

  it.each(['<html lang="de">', '<h2>Zutaten</h2>', '<b>1,2 kg</b>'])('is printed with %s', (expected) => {
    expect(buildPrintHtml(shownRecipe, { coverJpegs: [], stepJpegs: [] }, CATALOGUES.de)).toContain(expected);
  });
});

describe('a quantity field', () => {
  it.each([
    ['1,125', 'kg', 1.125],
    ['0,125', 'g', 0.125],
    ['1.000', 'g', 1000],
    ['1.2', 'kg', 1.2],
  ])('reads "%s" %s as %d', (text, unit, quantity) => {
    expect(parseQuantityField(text, unit, ',')).toEqual({ range: { quantity, quantityMax: null } });
  });

  it.each([
    ['1,250', 'g'],
    ['1.250', 'kg'],
  ])('reports "%s" %s as ambiguous', (text, unit) => {
    expect(parseQuantityField(text, unit, ',')).toEqual({ errorCode: 'ambiguous' });
  });

  it('reads back the quantity that it was filled with', async () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 999_999 }),
      fc.constantFrom('', 'g', 'kg', 'EL'),
      (thousandths, unit) => {
        const range = { quantity: thousandths / 1000, quantityMax: null };

        const result = parseQuantityField(formatQuantityField(range, findUnit(unit), ','), unit, ',');

        expect(result.range.quantity).toBeCloseTo(range.quantity, 6);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
