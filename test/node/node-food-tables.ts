import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FoodTable } from '@domain/foods/catalogue/food-tables';
import type { Aisle } from '@domain/foods/food';

export function readNodeFoodTable(aisle: Aisle): FoodTable {
  return JSON.parse(readFileSync(path.join(__dirname, `../../assets/foods/${aisle}.json`), 'utf8')) as FoodTable;
}
