import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { formatQuantityRange } from '@domain/measures/format-quantity';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { getShoppingName } from '@domain/parsing/ingredient-line/shopping-name';
import { findUnit } from '@domain/parsing/tokens/unit-text';

/** Model-written and model-labelled. The columns are the line, its quantity, its unit key and its product. */
const ROWS = readFileSync(join(__dirname, 'ingredient-lines.txt'), 'utf8')
  .trim()
  .split('\n')
  .map((row) => row.split('|'));

describe('labelled ingredient lines', () => {
  it.each(ROWS)('reads "%s"', (line, ...expected) => {
    const ingredient = parseIngredientLine(line);
    expect([
      formatQuantityRange(ingredient),
      findUnit(ingredient.unit)?.key ?? '',
      getShoppingName(ingredient),
    ]).toEqual(expected);
  });
});
