import { LimitExceededError } from '@domain/errors/errors';
import { MAX_RECIPE_TEXT_LENGTH } from '@domain/parsing/document/lines/text-limits';
import { listIngredientLines, listStepLines } from '@test/support/recipe-text';

import { parseIngredientList, parseStepList } from '../parse-lists';

describe('parseIngredientList', () => {
  it('splits each line into the fields of a row', () => {
    expect(parseIngredientList('40 - 50 g sugar, sifted')).toEqual([
      { title: null, ingredients: [{ quantity: 40, quantityMax: 50, unit: 'g', name: 'sugar', note: 'sifted' }] },
    ]);
  });

  it.each(['- ', '-', '* ', '• ', '▢ ', '- [ ] ', '🥚 ', '1. ', '> ', '\t'])('removes the marker %j', (marker) => {
    expect(listIngredientLines(parseIngredientList(`${marker}2 eggs\n${marker}salt`))).toEqual(['2 eggs', 'salt']);
  });

  it.each(['For the sauce:', 'For the sauce', '## For the sauce', '**For the sauce**'])(
    'starts a section at %j',
    (heading) => {
      const sections = parseIngredientList(`200 g pasta\n${heading}\n2 tomatoes`);

      expect(listIngredientLines(sections)).toEqual(['200 g pasta', '# For the sauce', '2 tomatoes']);
    },
  );

  it.each([
    ['an upper-case heading', '2 eggs\nSYRUP\n50 g sugar', ['2 eggs', '# SYRUP', '50 g sugar']],
    [
      'components with capitalised names',
      'Cured Beef\n1 kg beef\n90 g salt\nPickling Spice\n2 bay leaves\n4 cloves',
      ['# Cured Beef', '1 kg beef', '90 g salt', '# Pickling Spice', '2 bay leaves', '4 cloves'],
    ],
    ['a heading with a bullet', '- 2 eggs\n- Add-ins:\n- 1 leek', ['2 eggs', '# Add-ins', '1 leek']],
    [
      'a purpose that ends like a heading',
      '2 eggs\nChives for topping\n1 leek',
      ['2 eggs', 'Chives, for topping', '1 leek'],
    ],
    ['a list that is all in upper case', 'EGGS\nCHEESE\nCHIVES', ['EGGS', 'CHEESE', 'CHIVES']],
    ['a product that ends like a heading', 'Soy sauce\n2 eggs\nPizza dough', ['Soy sauce', '2 eggs', 'Pizza dough']],
    [
      'a capitalised food above amounts',
      '2 eggs\nSoy Sauce\n2 limes\n3 leeks',
      ['2 eggs', 'Soy Sauce', '2 limes', '3 leeks'],
    ],
    [
      'a German noun above amounts',
      '2 Eier\nSalz\n4 kleine Äpfel\n2 Birnen',
      ['2 Eier', 'Salz', '4 kleine Äpfel', '2 Birnen'],
    ],
    ['plain headings', 'Dough\n2 eggs\nPlum filling\n6 plums', ['# Dough', '2 eggs', '# Plum filling', '6 plums']],
    ['a line without a bullet', 'Lentils\n- 1 onion\n- salt', ['# Lentils', '1 onion', 'salt']],
    ['consecutive headings', '## Cake\n### Base\n2 eggs', ['# Cake – Base', '2 eggs']],
    ['a heading at the end', '2 eggs\n## Extras', ['2 eggs', 'Extras']],
    ['a wrapped item', '- 1 onion, peeled and\n  sliced\n- salt', ['1 onion, peeled and sliced', 'salt']],
    ['a Markdown table', '| 200 g | flour |\n| --- | --- |\n| 2 | eggs |', ['200 g flour', '2 eggs']],
    ['table cells on separate lines', '1\nkg\nplums\n2\nlemons\nsugar', ['1 kg plums', '2 lemons', 'sugar']],
    ['a decimal quantity', '1.2 kg plums', ['1.2 kg plums']],
    ['blank text', ' \n\n', []],
  ])('reads %s', (_name, text, expectedLines) => {
    expect(listIngredientLines(parseIngredientList(text))).toEqual(expectedLines);
  });
});

describe('parseStepList', () => {
  it.each([
    'Mix well.\nBake it.',
    '1. Mix well.\r\n\r\n2. Bake it.',
    '1) Mix well.\n2) Bake it.',
    '1 Mix well.\n2 Bake it.',
    '1\nMix well.\n2\nBake it.',
    'Step 1: Mix well.\nSTEP 2\nBake it.',
    '### Step 1\nMix well.\n### Step 2\nBake it.',
    '1️⃣ Mix well.\n2️⃣ Bake it.',
    '- Mix **well**.\n- _Bake_ it.',
  ])('reads two steps from %j', (text) => {
    expect(listStepLines(parseStepList(text))).toEqual(['Mix well.', 'Bake it.']);
  });

  it.each([
    ['a heading with a colon', 'Boil.\nFor the sauce:\nStir.', ['Boil.', '# For the sauce', 'Stir.']],
    ['a bold heading with a comma', '**Shape, then bake**\nRoll it.', ['# Shape, then bake', 'Roll it.']],
    ['a plain heading', 'Make the dough\nMix it.\nKnead it.', ['# Make the dough', 'Mix it.', 'Knead it.']],
    ['terse steps', 'Chop onions\nFry\nServe', ['Chop onions', 'Fry', 'Serve']],
    ['a leading quantity', 'Mix.\n2 Minutes later, stir.', ['Mix.', '2 Minutes later, stir.']],
    ['a wrapped step', '1. Stir in the\nflour.\n2. Bake.', ['Stir in the flour.', 'Bake.']],
    ['a second paragraph', '1. Mix.\nIt is sticky.\n2. Bake.', ['Mix.\nIt is sticky.', 'Bake.']],
    ['a nested list', '1. Add:\n   - salt\n   - oil\n2. Stir.', ['Add:\n- salt\n- oil', 'Stir.']],
    ['a link', 'Add [stock](https://example.com/stock).', ['Add stock (https://example.com/stock).']],
    ['a negative temperature', '-18°C is cold enough.', ['-18°C is cold enough.']],
  ])('reads %s', (_name, text, expectedLines) => {
    expect(listStepLines(parseStepList(text))).toEqual(expectedLines);
  });

  it.each([
    ['warm the milk in a small pan over a very low heat', 'pour it over the oats.'],
    ['Cook the courgettes over a low heat until soft', '(Optional) Add an egg'],
    ['Season the lamb with cumin, salt and a little oil,', 'Fry it in batches'],
  ])('does not join the instruction after %j', (...steps) => {
    expect(listStepLines(parseStepList(steps.join('\n')))).toEqual(steps);
  });
});

it.each([parseIngredientList, parseStepList])('%p rejects text past the length limit', (parseList) => {
  expect(() => parseList('a'.repeat(MAX_RECIPE_TEXT_LENGTH + 1))).toThrow(LimitExceededError);
});

it('does not join a measured ingredient to a long one above it', () => {
  const [section] = parseIngredientList('fish sauce to taste (I use 1 tablespoon or so)\n1 pound rice noodles.');

  expect(section?.ingredients).toMatchObject([{ name: 'fish sauce' }, { quantity: 1, unit: 'pound' }]);
});
