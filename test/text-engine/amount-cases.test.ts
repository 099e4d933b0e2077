import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describeRecipe } from '../../scripts/describe-recipe';

interface AmountCase {
  readonly output: 'ingredients' | 'steps';
  readonly requiredPatterns: readonly string[];
  readonly forbiddenPatterns?: readonly string[];
}

/** Model-written and model-labelled. Each case stands for a kind of line. */
const CASES: AmountCase[] = readFileSync(join(__dirname, 'amount-cases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => ({ language: 'en', steps: [], ...JSON.parse(line) }));

describe('describeRecipe', () => {
  it.each(CASES)('shows $ingredients $steps', (amountCase) => {
    const { output, requiredPatterns, forbiddenPatterns = [] } = amountCase;
    const text = describeRecipe(amountCase)
      [output].map(({ shownText }) => shownText.replace(/\s/g, ' '))
      .join('\n');

    for (const pattern of requiredPatterns) expect(text).toMatch(new RegExp(pattern, 'im'));
    for (const pattern of forbiddenPatterns) expect(text).not.toMatch(new RegExp(pattern, 'im'));
  });

  it('gives the food, the aisle and the scaled weight of a line', () => {
    const { ingredients } = describeRecipe({
      scaleFactor: 2,
      unitSystem: 'metric',
      ingredients: ['1 cup flour', '1 zorb'],
    });
    expect(ingredients).toEqual([
      { shownText: '≈ 250 g flour (2 cups)', foodId: 'plain-flour', aisle: 'baking', grams: expect.closeTo(250, -1) },
      { shownText: '2 zorb', foodId: null, aisle: 'other', grams: null },
    ]);
  });

  it.each([
    ['1 cup (140 g) flour', 140],
    ['2 x 400g tins tomatoes', 800],
    ['2 carrots (about 150 g)', 150],
    ['1 lb 2 oz flour', 510.3],
    ['salt, to taste', null],
  ])('weighs "%s" as %d g', (line, grams) => {
    expect(describeRecipe({ ingredients: [line] }).ingredients[0].grams).toBe(grams);
  });

  it('rejects an unknown unit system', () => {
    expect(() => describeRecipe({ unitSystem: 'imperial' })).toThrow(/unitSystem/);
  });
});
