import once from 'lodash/once';

import { LimitExceededError } from '@domain/errors/errors';

import { parseShoppingText } from '../entries/parse-shopping-text';
import { addTypedEntries } from '../entries/typed-text';
import { SHOPPING_LIMITS } from '../shopping-limits';
import { insertItems, removeItems, toggleItem } from '../shopping-list';
import { addRecipeLines, addTexts, checkItem, editRow, findItem, formatRows, NOW } from './list-builders';

describe('addContributions', () => {
  it('puts the newest item first, above the checked items', () => {
    const list = addTexts(checkItem(addTexts([], 'tea', 'milk'), 'milk'), 'bread');
    expect(formatRows(list)).toEqual(['bread', 'tea', '[x] milk']);
  });

  it('puts a new item first after the clock is set back', () => {
    const list = addTypedEntries(addTexts([], 'tea'), parseShoppingText('bread'), NOW - 60_000, () => 'bread');
    expect(formatRows(list)).toEqual(['bread', 'tea']);
  });

  it('moves a merged item to the top', () => {
    expect(formatRows(addTexts([], '1 leek', 'tea', '1 leek'))).toEqual(['2 leeks', 'tea']);
  });

  it('unchecks a checked item and replaces its amount and sources', () => {
    const list = checkItem(addRecipeLines([], ['tea', '6 eggs']), 'eggs');

    const [topItem] = addTexts(list, '2 eggs');

    const { id } = findItem(list, 'eggs');
    expect(topItem).toMatchObject({
      id,
      checked: false,
      checkedAt: null,
      contributions: [{ amounts: [{ quantity: 2 }], recipeId: null }],
    });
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

  const getFullList = once(() => {
    const names = Array.from({ length: SHOPPING_LIMITS.itemCount }, (_, index) => `item${index}`);
    return addTexts([], names.join('\n'));
  });

  it('refuses a new product on a full list', () => {
    const list = getFullList();

    expect(() => addTexts(list, 'milk')).toThrow(LimitExceededError);
  });

  it('merges a listed product on a full list', () => {
    const list = getFullList();

    expect(addTexts(list, 'item7')).toHaveLength(SHOPPING_LIMITS.itemCount);
  });
});

describe('toggleItem', () => {
  const list = addTexts([], 'tea\nmilk\nbread');

  it('puts the last checked item first among the checked items', () => {
    expect(formatRows(checkItem(checkItem(list, 'tea'), 'bread'))).toEqual(['milk', '[x] bread', '[x] tea']);
  });

  it('returns an unchecked item to its position', () => {
    expect(toggleItem(checkItem(list, 'milk'), findItem(list, 'milk').id, NOW)).toEqual(list);
  });
});

describe('editItem', () => {
  const list = addTexts([], '2 onions\n1 onoin');

  it('cleans the fields and keeps the position', () => {
    const edit = { amounts: [{ quantity: 3, unit: ' ' }], name: ' Leeks ', remark: 'thin\nones' };
    expect(formatRows(editRow(list, 'onoin', edit))).toEqual(['2 onions', '3 Leeks (thin ones)']);
  });

  it('merges an item that is renamed to a listed product', () => {
    expect(formatRows(editRow(list, 'onoin', { name: 'onion' }))).toEqual(['3 onions']);
  });

  it('makes the name agree with a new count', () => {
    const editedList = editRow(addTexts([], '4 apples'), 'apples', { amounts: [{ quantity: 1, unit: null }] });
    expect(formatRows(editedList)).toEqual(['1 apple']);
  });

  it.each([
    { name: ' ' },
    { amounts: [{ quantity: 0, unit: null }] },
    { amounts: [{ quantity: NaN, unit: null }] },
    { amounts: [{ quantity: 1, unit: 'g'.repeat(41) }] },
  ])('refuses %j', (fields) => {
    expect(() => editRow(list, 'onoin', fields)).toThrow(LimitExceededError);
  });
});

describe('insertItems', () => {
  const list = addTexts([], 'tea\n2 onions\nbread');
  const onions = findItem(list, 'onions');
  const shorterList = removeItems(list, [onions]);

  it('returns a deleted item to its position', () => {
    expect(insertItems(shorterList, [onions])).toEqual(list);
  });

  it('merges with the same product that was added in between', () => {
    expect(formatRows(insertItems(addTexts(shorterList, '1 onion'), [onions]))).toEqual(['3 onions', 'tea', 'bread']);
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
