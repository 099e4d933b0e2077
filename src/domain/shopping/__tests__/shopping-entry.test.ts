import { buildIngredient } from '@test/builders/recipe-builders';

import { createRecipeEntry } from '../shopping-entry';
import { SHOPPING_LIMITS } from '../shopping-limits';
import { addRecipeLines, formatRows } from './list-builders';

describe('createRecipeEntry', () => {
  it.each([
    ['2 large onions, finely chopped', '2 onions'],
    ['40-50 g sugar', '50 g sugar'],
    ['salt, to taste', 'salt'],
    ['juice of 2 limes', '2 limes'],
    ['2 (15 ounce) cans beans, drained', '2 × 15 ounce cans beans'],
    ['4 (6 oz) trout fillets', '4 × 6 oz trout fillets'],
    ['6 (2 pounds) plums', '6 plums'],
    ['2 sticks butter (225 g)', '2 sticks butter'],
    ['1 head garlic, 1 cm cut off the top', '1 head garlic'],
    ['1 can chickpeas, 2 tbsp liquid reserved', '1 can chickpeas'],
    ['100 g butter, softened, plus 20 g for the tin', '120 g butter'],
    ['50 g capers, plus 1 tbsp brine', '50 g capers'],
  ])('lists "%s" as "%s"', (line, expected) => {
    expect(formatRows(addRecipeLines([], [line]))).toEqual([expected]);
  });

  it('finds the unit in a name that was typed into its own field', () => {
    const entry = createRecipeEntry(buildIngredient({ quantity: 2, name: 'garlic cloves' }), 'soup');
    expect(entry).toMatchObject({ name: 'garlic', amounts: [{ quantity: 2, unit: 'cloves' }] });
  });

  it('raises a quantity that is scaled below the limit', () => {
    const { min } = SHOPPING_LIMITS.quantity;
    const entry = createRecipeEntry(buildIngredient({ quantity: min / 99, unit: 'g' }), 'soup');
    expect(entry.amounts).toEqual([{ quantity: min, unit: 'g' }]);
  });
});
