import type { FoodTable } from '@domain/foods/catalogue/food-tables';
import type { Aisle } from '@domain/foods/food';

const requireFoodTable = require.context('../../assets/foods');

export function readBrowserFoodTable(aisle: Aisle): FoodTable {
  return requireFoodTable<FoodTable>(`./${aisle}.json`);
}
