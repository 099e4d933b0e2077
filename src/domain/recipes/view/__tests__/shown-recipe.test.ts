import { buildRecipe } from '@test/builders/recipe-builders';

import { getShownRecipe } from '../shown-recipe';

const RECIPE = buildRecipe({
  ingredients: [{ quantity: 1, unit: 'cup', name: 'milk' }, { name: 'salt' }],
  steps: [{ text: 'Add ½ cup of the milk and bake at 350°F.', timerSeconds: 600 }],
});
const DOUBLE_METRIC_VIEW = { scaleFactor: 2, unitSystem: 'metric', language: 'en', region: null } as const;

describe('getShownRecipe', () => {
  it('scales and converts the ingredients', () => {
    expect(getShownRecipe(RECIPE, DOUBLE_METRIC_VIEW).ingredientSections[0].ingredients).toMatchObject([
      { quantity: 480, unit: 'ml', name: 'milk' },
      { quantity: null, name: 'salt' },
    ]);
  });

  it('annotates the step text and keeps its timer', () => {
    expect(getShownRecipe(RECIPE, DOUBLE_METRIC_VIEW).stepSections[0].steps).toEqual([
      { text: 'Add ½ cup (240 ml) of the milk and bake at 350°F (180°C).', timerSeconds: 600 },
    ]);
  });

  it('does not modify its argument', () => {
    const originalJson = JSON.stringify(RECIPE);
    getShownRecipe(RECIPE, DOUBLE_METRIC_VIEW);
    expect(JSON.stringify(RECIPE)).toBe(originalJson);
  });

  it.each([
    [1, { servings: 3, hasServingCount: true, yieldText: '3–4' }],
    [2, { servings: 6, hasServingCount: true, yieldText: '2 × 3–4' }],
    [0.5, { hasServingCount: false, yieldText: '1½ Portionen (½ × 3–4)' }],
    [40, { hasServingCount: false, yieldText: '120 Portionen (40 × 3–4)' }],
  ])('shows 3 servings at factor %d as %j', (scaleFactor, expectedYield) => {
    const recipe = buildRecipe({ servings: 3, yieldText: '3–4' });
    const formatServings = (countText: string) => `${countText} Portionen`;
    expect(getShownRecipe(recipe, { ...DOUBLE_METRIC_VIEW, scaleFactor, formatServings })).toMatchObject(expectedYield);
  });

  it('passes the number of servings to formatServings, which selects the plural form', () => {
    const formatServings = (countText: string, count?: number) =>
      `${countText} ${count === 0.5 ? 'serving' : 'servings'}`;
    const view = { ...DOUBLE_METRIC_VIEW, scaleFactor: 0.25, formatServings };
    expect(getShownRecipe(buildRecipe({ servings: 2, yieldText: null }), view).yieldText).toBe('½ serving');
  });

  it.each([
    ['Yield: 1 loaf', '1 loaf'],
    ['Makes one 23cm cake', 'one 23cm cake'],
    ['Servings: 6 naan breads', '6 naan breads'],
    ['Serves 4 to 6', '4 to 6 servings'],
    ['Ergibt 2 Gläser', '2 Gläser'],
    ['Serves', 'Serves'],
  ])('shows the yield text "%s" as "%s"', (yieldText, expectedText) => {
    const formatServings = (countText: string) => `${countText} servings`;
    const view = { ...DOUBLE_METRIC_VIEW, scaleFactor: 1, formatServings };
    expect(getShownRecipe(buildRecipe({ yieldText }), view).yieldText).toBe(expectedText);
  });

  it.each([
    ['900 g loaf', '2 × 900 g loaf'],
    [null, null],
  ])('doubles the yield text %j of a recipe without a serving count to %j', (yieldText, expectedText) => {
    const recipe = buildRecipe({ servings: 1, hasServingCount: false, yieldText });
    expect(getShownRecipe(recipe, DOUBLE_METRIC_VIEW)).toMatchObject({
      hasServingCount: false,
      yieldText: expectedText,
    });
  });
});
