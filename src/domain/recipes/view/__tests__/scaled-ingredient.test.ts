import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';

import { getShownIngredient } from '../shown-ingredient';

const scaleLine = (line: string, scaleFactor: number) =>
  formatIngredientLine(
    getShownIngredient(parseIngredientLine(line), {
      scaleFactor,
      unitSystem: 'asWritten',
      language: 'en',
      region: null,
    }),
  );

describe('getShownIngredient at a scale factor', () => {
  it.each([
    ['⅓ cup oil', '⅔ cup oil'],
    ['½ cup oil', '1 cup oil'],
    ['¾ cup oil', '1½ cups oil'],
    ['2–3½ tbsp oil', '4–7 tbsp oil'],
    ['1 onion', '2 onions'],
    ['1 sea bass', '2 sea bass'],
    ['juice of 1 lemon', 'juice of 2 lemons'],
  ])('doubles "%s" to "%s"', (line, expected) => {
    expect(scaleLine(line, 2)).toBe(expected);
  });

  it.each([
    ['1 cup sugar (200 g)', '2 cups sugar (400 g)'],
    ['200g/7oz flour', '400 g (14 oz) flour'],
    ['1 cup plus 1 tbsp milk', '2 cups plus 2 tbsp milk'],
    ['1 egg, plus 1 yolk', '2 eggs, plus 2 yolks'],
  ])('doubles the second amount of "%s"', (line, expected) => {
    expect(scaleLine(line, 2)).toBe(expected);
  });

  it.each([
    ['2 (15 ounce) cans beans', '4 cans beans (15 ounce)'],
    ['2 x 150g hake steaks', '4 x 150g hake steaks'],
    ['2 steaks (200 g each)', '4 steaks (200 g each)'],
    ['250 ml water (40 C)', '500 ml water (40 C)'],
    ['2 leeks, cut into 3 cm lengths', '4 leeks, cut into 3 cm lengths'],
    ['2 eggs, boiled for 7 minutes', '4 eggs, boiled for 7 minutes'],
  ])('keeps the size, temperature or time in "%s"', (line, expected) => {
    expect(scaleLine(line, 2)).toBe(expected);
  });

  it('scales 200 g for two servings to 300 g for three', () => {
    expect(scaleLine('200 g flour', 3 / 2)).toBe('300 g flour');
  });

  it('never shows a positive amount as 0', () => {
    expect(scaleLine('⅛ tsp salt', 1 / 99)).toBe('0.0013 tsp salt');
  });

  it('leaves an ingredient without a quantity unchanged', () => {
    expect(scaleLine('salt, to taste', 3)).toBe('salt, to taste');
  });
});
