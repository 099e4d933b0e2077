import { readFileSync } from 'node:fs';

import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { getShoppingName } from '@domain/ingredients/shopping-name';

function inspectLine(line: string): string {
  const ingredient = parseIngredientLine(line);
  const { quantity, quantityMax, unit, name, note } = ingredient;
  return JSON.stringify({ quantity, quantityMax, unit, name, note, shoppingName: getShoppingName(ingredient) });
}

/** Blank lines are kept, so that output line N describes input line N. */
function readLines(filePath: string): string[] {
  const lines = readFileSync(filePath, 'utf8').split(/\r?\n/);
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}

function runCommand([filePath, ...extraArguments]: readonly string[]): number {
  if (filePath === undefined || extraArguments.length > 0) {
    console.error('Usage: npm run inspect:ingredients -- FILE');
    return 2;
  }
  let lines: string[];
  try {
    lines = readLines(filePath);
  } catch (error) {
    console.error(`Cannot read "${filePath}": ${error instanceof Error ? error.message : String(error)}`);
    return 1;
  }
  for (const line of lines) console.log(inspectLine(line));
  return 0;
}

process.exitCode = runCommand(process.argv.slice(2));
