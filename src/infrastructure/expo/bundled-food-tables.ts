import { File, Paths } from 'expo-file-system';

import type { FoodTable } from '@domain/foods/catalogue/food-tables';
import type { Aisle } from '@domain/foods/food';

/** The expo-asset plugin in app.config.ts copies the files of `assets/foods/` to the root of `Paths.bundle`. */
export function readBundledFoodTable(aisle: Aisle): FoodTable {
  return JSON.parse(new File(Paths.bundle, `${aisle}.json`).textSync()) as FoodTable;
}
