import { describeRecipe } from '../../scripts/describe-recipe';

/** Authors disagree by about this share of a weight. */
const TOLERANCE = 0.2;

function weighLine(line: string, language = 'en'): number {
  return describeRecipe({ language, ingredients: [line] }).ingredients[0]?.grams ?? NaN;
}

// The lines and their weights are model-labelled.
describe('the weight of a line that is written by volume', () => {
  it.each([
    ['1 cup finely crushed pretzels', 100],
    ['1/2 cup melted dark chocolate', 130],
    ['2 cups puffed wheat', 30],
    ['1 cup millet flakes', 100],
    ['2 cups softly whipped heavy cream', 240],
    ['1 cup caramelized onions', 220],
    ['2 cups roasted butternut squash', 400],
    ['1 cup roasted vermicelli', 90],
    ['1 cup mango pulp', 250],
    ['1/2 cup mushroom soaking liquid', 120],
    ['1 cup pickled red cabbage', 150],
    ['1 cup thawed spinach', 170],
    ['1 cup diced raw chicken breast', 220],
    ['1 cup dried whole green peas', 200],
    ['1/4 cup dried whole milk', 30],
    ['1 cup powdered cane sugar', 120],
    ['1 cup freeze-dried mango', 35],
    ['1 cup stale breadcrumbs', 70],
    ['2 tbsp fresh parsley', 7],
    ['1 cup small pasta, like orzo', 180],
    ['1 tsp kosher salt, such as Diamond Crystal', 3],
    ['1 cup rice or soy milk', 240],
    ['1 cup dark chocolate 70% cocoa', 170],
    ['1 stick plus 3 tablespoons butter', 156],
  ])('of "%s" is about %d g', (line, expectedGrams) => {
    expect(Math.abs(weighLine(line) / expectedGrams - 1)).toBeLessThanOrEqual(TOLERANCE);
  });

  it.each([
    ['1 cup chocolate chips melted', '1 cup chocolate chips'],
    ['2 cups cornflakes, crushed', '2 cups cornflakes'],
    ['1 cup diced mango, puréed', '1 cup diced mango'],
    ['1 cup sugar, for the filling', '1 cup sugar'],
    ['1 cup flour, not packed', '1 cup flour'],
    ['1 cup flour, plus 2 tbsp for dusting', '1 cup flour'],
  ])('ignores what follows the measuring in "%s"', (line, plainLine) => {
    expect(weighLine(line)).toBeCloseTo(weighLine(plainLine));
  });

  it.each([
    ['1 cup Cheddar, cubed', '1 cup cubed Cheddar'],
    ['1 bunch parsley, chopped (1 cup)', '1 cup chopped parsley'],
  ])('applies the cut that precedes the measuring in "%s"', (line, cutLine) => {
    expect(weighLine(line)).toBeCloseTo(weighLine(cutLine));
  });

  it.each([
    ['1 heaping cup sugar', '1 cup sugar', 'en', 1.17],
    ['Scant 1 cup sugar', '1 cup sugar', 'en', 0.9],
    ['1 rounded tsp sugar', '1 tsp sugar', 'en', 1.25],
    ['1 gehäufter EL Zucker', '1 EL Zucker', 'de', 1.45],
    ['1 cucharada colmada de azúcar', '1 cucharada de azúcar', 'es', 1.45],
  ])('of "%s" is that of "%s" times its fill', (line, levelLine, language, fillFactor) => {
    expect(weighLine(line, language) / weighLine(levelLine, language)).toBeCloseTo(fillFactor);
  });
});
