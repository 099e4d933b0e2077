// Tests, scripts and benchmarks import this module, because they look up foods without `createAppServices`.
import { setFoodTableReader } from '@domain/foods/catalogue/food-tables';

import { readNodeFoodTable } from './node-food-tables';

setFoodTableReader(readNodeFoodTable);
