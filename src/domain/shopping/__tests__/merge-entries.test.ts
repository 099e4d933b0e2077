import * as fc from 'fast-check';

import { findUnit } from '@domain/parsing/tokens/unit-text';

import { summarizeItem } from '../summarize-item';
import { addRecipeLines, addTexts, formatRows } from './list-builders';

describe('merging', () => {
  const cases = [
    ['2 onions; 1 onion', '3 onions'],
    ['1 onion; 2 onions', '3 onions'],
    ['1 onion; 1 onion', '2 onions'],
    ['1 apple; 2 apples', '3 apples'],
    ['1 tomato; 2 tomatoes', '3 tomatoes'],
    ['1 bay leaf; 2 bay leaves', '3 bay leaves'],
    ['1 berry; 2 berries', '3 berries'],
    ['1 chilli; 2 chillies', '3 chillies'],
    ['1 cookie; 2 cookies', '3 cookies'],
    ['1 quince; 2 quinces', '3 quinces'],
    ['hummus; hummus', 'hummus'],
    ['1 hummus; 1 hummus', '2 hummus'],
    ['sea bass; sea bass', 'sea bass'],
    ['watercress; Watercress', 'watercress'],
    ['1 tbsp oil; 2 tablespoons Oil', '3 tbsp oil'],
    ['800 g tomatoes; 2 tomatoes', '800 g tomatoes + 2 pcs'],
    ['800 g tomatoes; 2 tomatoes; 1 tomato', '800 g tomatoes + 3 pcs'],
    ['salt; 1 tsp salt', 'salt + 1 tsp'],
    ['1 tsp salt; salt', '1 tsp salt + some'],
    ['1 tsp salt; salt; salt; 1 tsp salt', '2 tsp salt + some'],
    ['0.1 l cream; 0,2 l cream', '0.3 l cream'],
    ['1 cup rye flour; 2 cups rye flour', '3 cups rye flour'],
    ['oil; ⅓ cup oil; ⅓ cup oil; ⅓ cup oil', 'oil + 1 cup'],
    ['2 garlic cloves; 1 clove of garlic', '3 cloves garlic'],
    ['2-3 carrots; 1 carrot', '4 carrots'],
    ['pinch of salt; a pinch of salt', '2 pinches salt'],
    ['1 large bunch dill; 1 small bunch dill', '2 bunches dill'],
    ['1 (15 ounce) can beans; 2 15-oz cans beans; 1 tin beans', '4 × 15 ounce cans beans'],
    ['400g tin tomatoes; 200g tin tomatoes', '1 × 400g tin tomatoes + 1 × 200g tin'],
    ['2 x 400g tomatoes; 2 tomatoes', '2 × 400g tomatoes + 2 pcs'],
    ['1 cup plus 1 tbsp milk; 2 tbsp milk', '1 cup milk + 3 tbsp'],
    ['1 lb 2 oz flour; 1 lb flour', '2 lb flour + 2 oz'],
    ['2-inch piece ginger; 1-inch piece ginger', '2 pieces ginger (2-inch; 1-inch)'],
  ];

  it.each(cases)('turns the typed lines "%s" into "%s"', (lines, expected) => {
    expect(formatRows(addTexts([], ...lines.split('; ')))).toEqual([expected]);
  });

  it.each(cases)('turns the ingredients "%s" into "%s"', (lines, expected) => {
    expect(formatRows(addRecipeLines([], lines.split('; ')))).toEqual([expected]);
  });

  it('stores a sum without floating-point noise', () => {
    expect(addTexts([], '0.1 l cream', '0.2 l cream').map(summarizeItem)).toMatchObject([
      { amounts: [{ quantity: 0.3 }] },
    ]);
  });

  it('keeps each remark once', () => {
    const list = addTexts([], '2 pears, ripe', '1 kg pears', '1 pear (ripe)', '1 pear for Sam');
    expect(formatRows(list)).toEqual(['4 pears (ripe; for Sam) + 1 kg']);
  });

  it("conserves each product's total in each unit", async () => {
    const additions = fc.record({
      quantity: fc.oneof(
        fc.integer({ min: 1, max: 240 }).map((value) => value / 24),
        fc.integer({ min: 1, max: 99_999 }).map((value) => value / 100),
      ),
      unit: fc.constantFrom(null, 'pcs', 'g', 'grams', 'kg', 'tbsp', 'Tablespoons', 'cup', 'cans', 'tin'),
      name: fc.constantFrom('tomato', 'Tomatoes', 'berry', 'berries', 'rice'),
    });
    const sumByUnit = (amounts: { name: string; quantity: number | null; unit: string | null }[]) => {
      const totals: Record<string, number> = {};
      for (const { name, quantity, unit } of amounts) {
        const key = `${name.slice(0, 4).toLowerCase()} ${findUnit(unit ?? 'piece')?.key}`;
        totals[key] = (totals[key] ?? 0) + (quantity ?? NaN);
      }
      return totals;
    };

    await fc.assert(
      fc.property(fc.array(additions, { maxLength: 40, size: 'max' }), (amounts) => {
        const list = addTexts([], ...amounts.map(({ quantity, unit, name }) => `${quantity} ${unit ?? ''} ${name}`));
        const listedAmounts = list
          .map(summarizeItem)
          .flatMap((summary) => summary.amounts.map((amount) => ({ ...amount, name: summary.name })));
        const expected = Object.entries(sumByUnit(amounts)).map(([key, total]) => [key, expect.closeTo(total, 3)]);
        expect(sumByUnit(listedAmounts)).toEqual(Object.fromEntries(expected));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
