import { addRecipeLines, formatRows } from '@domain/shopping/__tests__/list-builders';
import { getPurchaseHint } from '@domain/shopping/purchase-hint';

import { formatPurchaseHint } from '../purchase-hint-text';
import { CATALOGUES } from '../strings';

it.each([
  ['100 g butter; 2 tbsp butter', '100 g butter + 2 tbsp', 'About 130 g in all'],
  ['8 cloves garlic; 6 garlic cloves', '14 cloves garlic', 'About 2 heads'],
  ['6 eggs; 2 yolks', '8 eggs', 'Includes 2 yolks'],
  ['3 egg yolks; 3 egg whites', '3 eggs', 'Includes 3 egg yolks and 3 egg whites'],
  ['1 lemon; 2 tbsp lemon juice', '2 lemons', 'Includes 2 tbsp lemon juice'],
  ['90 ml lemon juice', '90 ml lemon juice', 'About 2 lemons'],
  ['1 onion; 2 cups chopped onion', '1 onion + 2 cups', 'About 4 onions'],
  ['5 onions', '5 onions', null],
  ['1 tsp cumin; 1 tbsp cumin', '1 tsp cumin + 1 tbsp', null],
])('shows "%s" as "%s" with the second line %j', (lines, expectedRow, expectedHint) => {
  const list = addRecipeLines([], lines.split('; '));
  const hint = getPurchaseHint(list[0]!);

  expect(formatRows(list)).toEqual([expectedRow]);
  expect(hint && formatPurchaseHint(hint, CATALOGUES.en)).toBe(expectedHint);
});

it.each([
  ['14 Zehen Knoblauch', 'Etwa 2 Knollen'],
  ['20 cups shredded cabbage', 'Etwa 2 Köpfe'],
])('counts "%s" in German as "%s"', (line, expectedHint) => {
  const [item] = addRecipeLines([], [line]);

  expect(formatPurchaseHint(getPurchaseHint(item), CATALOGUES.de)).toBe(expectedHint);
});
