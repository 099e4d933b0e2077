import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { getShoppingName } from '@domain/parsing/ingredient-line/shopping-name';

import { runLineCommand } from './run-line-command';

process.exitCode = runLineCommand('inspect:ingredients', (line) => {
  const ingredient = parseIngredientLine(line);
  const { quantity, quantityMax, unit, name, note } = ingredient;
  return { quantity, quantityMax, unit, name, note, shoppingName: getShoppingName(ingredient) };
});
