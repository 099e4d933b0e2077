import uniqueId from 'lodash/uniqueId';

import { parseShoppingText } from '@domain/shopping/entries/parse-shopping-text';
import { addTypedEntries } from '@domain/shopping/entries/typed-text';
import type { ShoppingList } from '@domain/shopping/shopping-list';

const SAMPLE_LIST = `
  6 spring onions
  4 apples
  100 g butter + 2 tbsp
  sourdough bread
  frozen peas
  bin bags
  ☑ 2 l milk`;

export function buildSampleList(): ShoppingList {
  return addTypedEntries([], parseShoppingText(SAMPLE_LIST), Date.now(), () => uniqueId('sample-item-'));
}
