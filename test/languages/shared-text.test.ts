import * as fc from 'fast-check';

import { LANGUAGES } from '@domain/languages/language';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { formatRecipeText } from '@domain/recipes/text/format-recipe-text';
import { parseRecipeText } from '@domain/recipes/text/parse-recipe-text';
import { addRecipeLines, addTexts, checkItem, formatRows, NOW } from '@domain/shopping/__tests__/list-builders';
import { parseShoppingText } from '@domain/shopping/entries/parse-shopping-text';
import { updateFromEntries } from '@domain/shopping/entries/typed-text';
import { formatShoppingList } from '@domain/shopping/format-shopping-item';
import { CATALOGUES } from '@presentation/i18n/strings';
import { generateId } from '@test/builders/recipe-builders';

const LANGUAGE_PAIRS = LANGUAGES.flatMap((writer) => LANGUAGES.map((reader) => [writer, reader] as const));

function createRecipeArbitrary() {
  const line = fc.constantFrom('Crème brûlée', 'ZUTATEN', 'Préparation', 'NOTES', 'Add 1,5 l.', 'Tip: 2.5 cm');
  const createSections = (rowsKey: string, row: fc.Arbitrary<unknown>) =>
    fc.array(fc.record({ title: fc.option(line), [rowsKey]: fc.array(row, { minLength: 1, maxLength: 3 }) }), {
      maxLength: 2,
    });
  const ingredient = fc.record({
    quantity: fc.integer({ min: 1, max: 9999 }).map((thousandths) => thousandths / 1000),
    quantityMax: fc.constantFrom(null, 10.125, 1250),
    unit: fc.constantFrom('g', 'kg', 'ml', 'l'),
    name: fc.constantFrom('flour', 'Mehl', 'crème fraîche'),
    note: fc.constant(null),
  });
  return fc.record({
    title: line,
    description: fc.option(line),
    source: fc.option(line),
    notes: fc.option(line),
    yieldText: fc.option(line),
    servings: fc.integer(RECIPE_LIMITS.servings),
    hasServingCount: fc.constant(true),
    prepMinutes: fc.option(fc.integer(RECIPE_LIMITS.minutes)),
    cookMinutes: fc.option(fc.integer(RECIPE_LIMITS.minutes)),
    waitingMinutes: fc.option(fc.integer(RECIPE_LIMITS.waitingMinutes)),
    ingredientSections: createSections('ingredients', ingredient),
    stepSections: createSections(
      'steps',
      fc.record({ text: line, timerSeconds: fc.option(fc.integer(RECIPE_LIMITS.timerSeconds)) }),
    ),
  });
}

it.each(LANGUAGE_PAIRS)('reads a recipe that was shared in "%s" back in "%s"', async (writer, reader) => {
  const property = fc.property(createRecipeArbitrary(), (expected) => {
    const text = formatRecipeText(expected, CATALOGUES[writer].recipeLabels);

    expect(parseRecipeText(text, CATALOGUES[reader].recipeLabels).content).toEqual(expected);
  });
  await fc.assert(property, { seed: LANGUAGES.indexOf(reader), numRuns: 15 });
});

describe.each(LANGUAGES)('in "%s"', (language) => {
  const { recipeLabels, shopping } = CATALOGUES[language];
  const parseInEnglish = (text: string) => parseRecipeText(text, CATALOGUES.en.recipeLabels).content;

  it('reads back a recipe whose bullets a messenger has replaced', () => {
    const expected = parseInEnglish(
      'Soup\n\nServings: 4\nPrep time: 10 min\nCook time: 1 hr 5 min\nWaiting time: 2 hr\nSource: Gran\n\n' +
        'INGREDIENTS\n• 1.2 kg tomatoes\n\nMETHOD\n1. Roast them. ⏱ 45 min 30 sec\n\nNOTES\nFreezes well.\n\nShared from Hobnote',
    );

    expect(parseInEnglish(formatRecipeText(expected, recipeLabels).replaceAll('•', '-'))).toEqual(expected);
  });

  describe('a shared list', () => {
    const lines = [
      '1.125 kg flour',
      '0.125 l milk',
      '1.125 g saffron',
      '1.2 lemons',
      '200 g tofu',
      '2 tofu',
      '5 g nori',
      '1 nori',
      '50 g butter',
      'butter',
    ];
    const list = checkItem(addRecipeLines([], lines), 'milk');
    const text = formatShoppingList([{ title: shopping.aisles.other, rows: list }], shopping.amountLabels);

    it('gives the same rows in an empty list', () => {
      expect(formatRows(addTexts([], text))).toEqual(formatRows(list));
    });

    it('changes nothing when it updates its English original', () => {
      const { amountLabels } = CATALOGUES.en.shopping;

      expect(updateFromEntries(list, parseShoppingText(text), amountLabels, NOW, generateId)).toEqual(list);
    });
  });
});
