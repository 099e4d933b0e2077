import { generateId } from '@test/builders/recipe-builders';

import { parseShoppingText } from '../entries/parse-shopping-text';
import { updateFromEntries } from '../entries/typed-text';
import { formatShoppingList } from '../format-shopping-item';
import type { ShoppingList } from '../shopping-list';
import { suggestItems } from '../suggest-items';
import { addRecipeLines, addTexts, editRow, formatRows, LABELS, NOW } from './list-builders';

const updateFromText = (list: ShoppingList, text: string) =>
  updateFromEntries(list, parseShoppingText(text), LABELS, NOW, generateId);

describe('updateFromEntries', () => {
  it('changes nothing for the text that the list was shared as', () => {
    const list = addRecipeLines(
      [],
      [
        '100 g butter',
        '2 tbsp butter',
        '2 egg yolks',
        '2 tbsp lemon juice',
        '2 x 400g tins tomatoes',
        '50 g chocolate (dark)',
        '3 garlic cloves crushed',
        '400 g (1 tin) black beans',
        '1 to 2 small pieces sheet toasted nori',
      ],
    );
    expect(updateFromText(list, formatShoppingList([{ title: 'Other', rows: list }], LABELS))).toEqual(list);
  });

  it('does not split a shared row that names two products', () => {
    const list = editRow(addTexts([], '1 onion'), 'onion', { name: 'onion and 2 carrots' });
    expect(updateFromText(list, '☐ 1 onion and 2 carrots')).toEqual(list);
  });

  it.each(['some', 'etwas', 'un peu', 'un poco', "un po'", 'wat'])('reads "+ %s" as an unspecified amount', (label) => {
    expect(formatRows(updateFromText([], `☐ 50 g feta + ${label}`))).toEqual(['50 g feta + some']);
  });

  it('takes the pasted amounts and ticks, adds new lines and keeps the other rows', () => {
    const list = updateFromText(addTexts([], '6 eggs\nmilk\ntea'), '☐ 4 eggs\n☑ milk\n☐ jam');
    expect(formatRows(list)).toEqual(['jam', '4 eggs', 'tea', '[x] milk']);
  });
});

it('merges typed names of another language', () => {
  expect(formatRows(addTexts([], '1 Ei', '3 Eier'))).toEqual(['4 Eier']);
});

describe('suggestItems', () => {
  it('offers earlier items before catalogue foods', () => {
    expect(suggestItems('lem', ['Lemsip'], 'en').slice(0, 2)).toEqual(['Lemsip', 'lemons']);
  });

  it('keeps the typed amount', () => {
    expect(suggestItems('2 kg potat', [], 'en')[0]).toBe('2 kg potatoes');
  });

  it.each(['', 'l', '2 ', 'milk\nlem'])('offers nothing for %j', (text) => {
    expect(suggestItems(text, ['lemons'], 'en')).toEqual([]);
  });
});
