import { LimitExceededError } from '@domain/errors/errors';

import { parseShoppingText } from '../parse-shopping-text';
import { SHOPPING_LIMITS } from '../shopping-limits';
import { addEntries, applyItemEdit, insertItems, removeItems, setItemChecked } from '../shopping-list';
import { addRecipeLines, addTexts, checkItem, findItem, formatRows, NOW } from './list-builders';

describe('addEntries', () => {
  it('puts the newest item first, above the checked items', () => {
    const list = addTexts(checkItem(addTexts([], 'tea', 'milk'), 'milk'), 'bread');
    expect(formatRows(list)).toEqual(['bread', 'tea', '[x] milk']);
  });

  it('puts a new item first after the clock is set back', () => {
    const entries = parseShoppingText('bread').map((entry) => ({ ...entry, id: 'bread' }));
    expect(formatRows(addEntries(addTexts([], 'tea'), entries, NOW - 60_000))).toEqual(['bread', 'tea']);
  });

  it('moves a merged item to the top', () => {
    expect(formatRows(addTexts([], '1 leek', 'tea', '1 leek'))).toEqual(['2 leeks', 'tea']);
  });

  it('unchecks a checked item and replaces its amount and sources', () => {
    const list = checkItem(addRecipeLines([], ['tea', '6 eggs']), 'eggs');

    const [topItem] = addTexts(list, '2 eggs');

    const { id } = findItem(list, 'eggs');
    expect(topItem).toMatchObject({ id, quantity: 2, checked: false, checkedAt: null, sourceRecipeIds: [] });
  });

  it('sums the entries that replace one checked item', () => {
    const list = checkItem(addTexts([], '6 eggs'), 'eggs');
    expect(formatRows(addTexts(list, '2 eggs\n1 egg'))).toEqual(['3 eggs']);
  });

  it('refuses a sum past the quantity limit', () => {
    expect(() => addTexts([], '1000000 g rice', '1 g rice')).toThrow(LimitExceededError);
  });

  it('refuses a sum past the quantity limit in the note', () => {
    expect(() => addTexts([], 'rice', '1000000 g rice', '1 g rice')).toThrow(LimitExceededError);
  });

  function createFullList() {
    const names = Array.from({ length: SHOPPING_LIMITS.itemCount }, (_, index) => `item${index}`);
    return addTexts([], names.join('\n'));
  }

  it('refuses a new product on a full list', () => {
    const list = createFullList();

    expect(() => addTexts(list, 'milk')).toThrow(LimitExceededError);
  });

  it('merges a listed product on a full list', () => {
    const list = createFullList();

    expect(addTexts(list, 'item7')).toHaveLength(SHOPPING_LIMITS.itemCount);
  });
});

describe('setItemChecked', () => {
  const list = addTexts([], 'tea\nmilk\nbread');

  it('puts the last checked item first among the checked items', () => {
    expect(formatRows(checkItem(checkItem(list, 'tea'), 'bread'))).toEqual(['milk', '[x] bread', '[x] tea']);
  });

  it('returns an unchecked item to its position', () => {
    expect(setItemChecked(checkItem(list, 'milk'), findItem(list, 'milk').id, false, NOW)).toEqual(list);
  });
});

describe('applyItemEdit', () => {
  const list = addTexts([], '2 onions\n1 onoin');
  const { id } = findItem(list, 'onoin');
  const edit = { quantity: 1, unit: null, name: 'leek', note: null };

  it('cleans the fields and keeps the position', () => {
    const editedList = applyItemEdit(list, id, { quantity: 3, unit: ' ', name: ' Leeks ', note: 'thin\nones' });
    expect(editedList[1]).toMatchObject({ id, unit: null, name: 'Leeks', normalizedName: 'leek', note: 'thin ones' });
  });

  it('merges an item that is renamed to a listed product', () => {
    expect(formatRows(applyItemEdit(list, id, { ...edit, name: 'onion' }))).toEqual(['3 onions']);
  });

  it.each([{ name: ' ' }, { quantity: 0 }, { quantity: NaN }, { unit: 'g'.repeat(41) }])('refuses %j', (fields) => {
    expect(() => applyItemEdit(list, id, { ...edit, ...fields })).toThrow(LimitExceededError);
  });
});

describe('insertItems', () => {
  const list = addTexts([], 'tea\n2 onions\nbread');
  const onions = findItem(list, 'onions');
  const shorterList = removeItems(list, [onions.id]);

  it('returns a deleted item to its position', () => {
    expect(insertItems(shorterList, [onions])).toEqual(list);
  });

  it('merges with the same product that was added in between', () => {
    expect(formatRows(insertItems(addTexts(shorterList, '1 onion'), [onions]))).toEqual(['tea', '3 onions', 'bread']);
  });

  it('is idempotent', () => {
    const restoredList = insertItems(addTexts(shorterList, '1 onion'), [onions]);
    expect(insertItems(restoredList, [onions])).toEqual(restoredList);
  });

  it('does not add a bought amount to what is still to buy', () => {
    const boughtItems = checkItem(addTexts([], '6 eggs'), 'eggs');
    expect(formatRows(insertItems(addTexts([], '2 eggs'), boughtItems))).toEqual(['2 eggs', '[x] 6 eggs']);
  });
});
