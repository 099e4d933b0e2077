import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describeRecipe } from '../../scripts/describe-recipe';

interface ShoppingCase {
  readonly requiredPatterns?: readonly string[];
  readonly rowCount?: number;
}

const CASES: ShoppingCase[] = readFileSync(join(__dirname, 'shopping-cases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => ({ language: 'en', ...JSON.parse(line) }));

it.each(CASES)('lists $ingredients', (shoppingCase) => {
  const rows = describeRecipe(shoppingCase).shoppingRows.map(({ shownText }) => shownText);

  for (const pattern of shoppingCase.requiredPatterns ?? []) expect(rows.join('\n')).toMatch(new RegExp(pattern, 'im'));
  if (shoppingCase.rowCount !== undefined) expect(rows).toHaveLength(shoppingCase.rowCount);
});
