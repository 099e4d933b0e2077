import * as fc from 'fast-check';

import { LimitExceededError } from '@domain/errors/errors';

import { parseShoppingText } from '../entries/parse-shopping-text';
import { formatEntryParts, formatShoppingList } from '../format-shopping-item';
import { SHOPPING_LIMITS } from '../shopping-limits';
import { summarizeItem } from '../summarize-item';
import { addTexts, checkItem, formatRows, LABELS } from './list-builders';

describe('parseShoppingText', () => {
  it.each([
    ['2 kg potatoes', '2 kg', 'potatoes', ''],
    ['3x milk', '3', 'milk', ''],
    ['sliced ham', '', 'sliced ham', ''],
    ['6 large eggs', '6', 'large eggs', ''],
    ['rice, basmati', '', 'rice', '(basmati)'],
    ['2 onions, peeled, finely chopped', '2', 'onions', '(peeled, finely chopped)'],
    ['200g/7oz flour', '200 g', 'flour', '(7oz)'],
    ['1 cup + 1 tbsp milk', '1 cup', 'milk', '+ 1 tbsp'],
    ['salt + vinegar crisps', '', 'salt + vinegar crisps', ''],
    ['🥛', '', '🥛', ''],
    ['eggs 6', '6', 'eggs', ''],
    ['milk x2, semi skimmed', '2', 'milk', '(semi skimmed)'],
    ['2 x 6 pack cola', '2', 'x 6 pack cola', ''],
    ['salt and pepper', '', 'salt and pepper', ''],
    ['bread, white', '', 'bread', '(white)'],
    ['chicken, thighs', '', 'chicken', '(thighs)'],
    ['juice, orange', '', 'juice', '(orange)'],
    ['crisps, cheese and onion', '', 'crisps, cheese and onion', ''],
  ])('reads "%s" as one item', (text, amount, name, note) => {
    const rows = addTexts([], text).map((item) => formatEntryParts(summarizeItem(item), LABELS));
    expect(rows.map((parts) => [parts.amount, parts.name + parts.note])).toEqual([[amount, `${name} ${note}`.trim()]]);
  });

  it.each([
    ['plain lines', 'milk\r\n\r\n2 eggs\r\n1.5 kg rice\r\n'],
    ['bullets', '- milk\n  • 2 eggs\n* 1.5 kg rice'],
    ['checkboxes', '- [ ] milk\n☐ 2 eggs\n[] 1.5 kg rice'],
    ['numbering', '1. milk\n2) 2 eggs\n3. 1.5 kg rice'],
    ['headings', '# Saturday\nDairy:\nmilk\n2 eggs\nCupboard:\n1.5 kg rice'],
    ['commas', 'milk, 2 eggs, 1,5 kg rice'],
    ['commas and no spaces', 'milk,2 eggs,1,5 kg rice,'],
    ['semicolons', 'milk; 2 eggs; 1,5 kg rice'],
    ['amounts after the names', 'milk\neggs 2\nrice 1.5kg'],
    ['invisible characters', '\ufeffmilk\u200b\n2\u00a0eggs\u20281.5\tkg rice'],
  ])('reads a list with %s in order', (_label, text) => {
    expect(formatRows(addTexts([], text))).toEqual(['milk', '2 eggs', '1½ kg rice']);
  });

  it.each([
    ['milk, eggs', ['milk', 'eggs']],
    ['milk, bin bags', ['milk', 'bin bags']],
    ['1 onion and 2 carrots', ['1 onion', '2 carrots']],
    ['30L bin bags\n50L bin bags', ['30L bin bags', '50L bin bags']],
    ['rice\nrice, basmati', ['rice', 'rice (basmati)']],
    ['ham\nsliced ham', ['ham', 'sliced ham']],
    ['Rice, Bread', ['Rice', 'Bread']],
    ['2 onions, 3 carrots', ['2 onions', '3 carrots']],
    ['milk, eggs and bread', ['milk', 'eggs', 'bread']],
    ['milk, tea, cheese and onion crisps', ['milk', 'tea', 'cheese and onion crisps']],
  ])('splits "%s" into its products', (text, expectedRows) => {
    expect(formatRows(addTexts([], text))).toEqual(expectedRows);
  });

  it('adds a ticked line as checked, without changing what is still to buy', () => {
    expect(formatRows(addTexts([], '2 eggs', '- [x] 6 eggs'))).toEqual(['2 eggs', '[x] 6 eggs']);
  });

  it.each(['', ' \n ', '-', '- [ ]'])('finds no item in %j', (text) => {
    expect(parseShoppingText(text)).toEqual([]);
  });

  it('reads a shared list back', () => {
    const lines = ['800 g tomatoes', '3 tomatoes', '1 tsp salt', 'salt', '2 x 400g tins beans', '2 x 1l milk'];
    const list = checkItem(addTexts([], ...lines, '00 flour', 'pears, ripe', '1 kg pears', '⅓ cup oil'), 'oil');

    const pastedList = addTexts([], formatShoppingList([{ title: 'Other', rows: list }], LABELS));

    expect(formatRows(pastedList)).toEqual(formatRows(list));
  });

  it('gives every entry of any text a name', async () => {
    const fragments = fc.constantFrom(
      ...'1|2 |x|g|cans| |, |(|)| + |some|- |[x]|#|:|\n|\0|🥛|milk|of |plus '.split('|'),
    );
    await fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragments })), (text) => {
        expect(
          addTexts([], text)
            .map(summarizeItem)
            .filter(({ name }) => name.trim() === ''),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 10_000 },
    );
  });

  it.each([
    ['too many lines', 'a\n'.repeat(SHOPPING_LIMITS.itemCount + 1)],
    ['too long a name', 'a'.repeat(SHOPPING_LIMITS.nameLength + 1)],
    ['too long a line', 'a + 1 g'.repeat(10_000)],
    ['too much text', 'a'.repeat(5_000_000)],
  ])('refuses %s', (_label, text) => {
    expect(() => addTexts([], text)).toThrow(LimitExceededError);
  });
});
