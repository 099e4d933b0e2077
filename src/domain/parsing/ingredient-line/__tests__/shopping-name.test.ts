import { parseIngredientLine } from '../parse-ingredient-line';
import { getShoppingName } from '../shopping-name';

describe('getShoppingName', () => {
  it.each([
    ['1 cup chopped walnuts', 'walnuts'],
    ['1 cup walnuts, chopped', 'walnuts'],
    ['2 large eggs lightly beaten', 'eggs'],
    ['freshly ground allspice', 'allspice'],
    ['200g/7oz flour', 'flour'],
    ['1 cup plus 1 tbsp milk', 'milk'],
    ['4 x 150g hake steaks', 'hake steaks'],
    ['zest and juice of 2 limes', 'limes'],
    ['a few sprigs of dill', 'dill'],
    ['1 tsp cornflour mixed with 2 tsp water', 'cornflour'],
    ['2 tbsp ghee or 1 tbsp oil', 'ghee'],
    ['½ cup ghee or ⅓ cup oil', 'ghee'],
  ])('reduces "%s" to "%s"', (line, expected) => {
    expect(getShoppingName(parseIngredientLine(line))).toBe(expected);
  });

  it.each([
    ['500 g minced beef', 'minced beef'],
    ['1 tin chopped tomatoes', 'chopped tomatoes'],
    ['2 x 400g chopped tomatoes', 'chopped tomatoes'],
    ['1 tsp ground cumin', 'ground cumin'],
  ])('keeps the first word of the product in "%s"', (line, expected) => {
    expect(getShoppingName(parseIngredientLine(line))).toBe(expected);
  });
});
