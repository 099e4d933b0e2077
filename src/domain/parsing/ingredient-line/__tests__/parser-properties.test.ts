import * as fc from 'fast-check';

import { isInRange } from '@domain/errors/number-range';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { getShownIngredient } from '@domain/recipes/view/shown-ingredient';
import { cleanLine } from '@domain/text/clean-text';

import { formatIngredientLine } from '../format-ingredient';
import { parseIngredientLine } from '../parse-ingredient-line';
import { getShoppingName } from '../shopping-name';

const createTokens = (text: string) => fc.constantFrom(...text.split('|'));

const AMOUNT_WORDS = 'of|a|to|or|and|x|two|half|dozen';
const numbers = createTokens('1|2|5|6|12|250|0|00|0.25|1,5|1,250|1/2|1 1/2|1½|1 ⅓|¾|2-3|3-2|1 to 2|1/0|99999999');
const units = createTokens('g|kg|T|c|cups|oz|fl|table|spoon|cans|pack|cloves|rib|piece|pinch|cm|heaped|large');
const words = createTokens(
  `flour|Öl|garlic|eye|spice|eggs|chopped|finely|juice|plus|for|taste|about|豆腐|${AMOUNT_WORDS}`,
);
const separators = createTokens(
  ' | | | | | | | | ||, | (|) |/|-| - |: |/7oz | (15 ounce) | x 400g | 8-ounce | (optional) ',
);

const token = fc.oneof(numbers, units, words, words);
const joinTokens = (tokens: string[][]) => tokens.flat().join('');
const ingredientLikeLines = fc
  .tuple(fc.tuple(fc.oneof(numbers, token), separators), fc.array(fc.tuple(token, separators), { maxLength: 7 }))
  .map(([start, rest]) => joinTokens([start, ...rest]).trim());

const listWords = (text: string): string[] => text.toLowerCase().match(/\p{Script=Latin}+|\p{Script=Han}/gu) ?? [];

function expectValidResult(line: string) {
  const ingredient = parseIngredientLine(line);
  const { quantity, quantityMax, name } = ingredient;
  const isBlank = cleanLine(line) === '';

  expect(name === '').toBe(isBlank);
  expect(quantity === null || isInRange(quantity, RECIPE_LIMITS.quantity)).toBe(true);
  expect(quantityMax === null || (quantity !== null && quantityMax > quantity)).toBe(true);
  expect(getShoppingName(ingredient) === '').toBe(isBlank);
  expect(
    formatIngredientLine(
      getShownIngredient(ingredient, { scaleFactor: 2, unitSystem: 'metric', language: 'en', region: null }),
    ) === '',
  ).toBe(isBlank);
}

describe('parseIngredientLine', () => {
  it('returns a valid ingredient for any text', async () => {
    const lines = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), ingredientLikeLines);
    await fc.assert(fc.property(lines, expectValidResult), { seed: 1, numRuns: 1000 });
  });

  // Catastrophic backtracking on these lines exceeds the test timeout.
  it.each([2900, 300_000])('finishes on a fragment repeated to %d characters', async (length) => {
    const fragments = fc.oneof(
      createTokens('(|)|()|(a|1|1 |1/|1 g |, |raw, |a or |x| |large |[|*|.'),
      ingredientLikeLines,
    );
    await fc.assert(
      fc.property(createTokens('|1 |2 cups |juice of '), fragments, (prefix, fragment) => {
        expectValidResult(`${prefix.padEnd(length, fragment)}!`);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('loses no word but those that spell the amount', async () => {
    await fc.assert(
      fc.property(ingredientLikeLines, (line) => {
        const { unit, name, note } = parseIngredientLine(line);
        const listContentWords = (text: string) =>
          listWords(text)
            .filter((word) => !`${AMOUNT_WORDS}|each`.split('|').includes(word))
            .sort();
        expect(listContentWords([unit, name, note].join(' '))).toEqual(listContentWords(line));
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  it('keeps the order of the words that are not part of an amount', async () => {
    const listProductWords = (text: string) => text.match(/flour|Öl|garlic|eggs|chopped|finely|taste|豆腐/g);
    await fc.assert(
      fc.property(ingredientLikeLines, (line) => {
        const { name, note } = parseIngredientLine(line.replace(/[():]/g, ' '));
        expect(listProductWords(`${name} ${note}`)).toEqual(listProductWords(line));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
