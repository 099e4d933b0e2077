import { describeRecipe } from '../../scripts/describe-recipe';

function getShownLine(line: string, request: object) {
  return describeRecipe({ ...request, ingredients: [line] }).ingredients[0].shownText;
}

function getShownStep(step: string, request: object) {
  return describeRecipe({ ...request, steps: [step] }).steps[0].shownText;
}

function listShoppingRows(ingredients: string[]) {
  return describeRecipe({ ingredients }).shoppingRows.map(({ shownText }) => shownText);
}

describe('an ingredient line', () => {
  it.each(['2 tablespoon oil', '1 teaspoons salt'])('shows "%s" as typed when unscaled', (line) => {
    expect(getShownLine(line, {})).toBe(line);
  });

  it.each([
    ['141⁄2 oz tomatoes', '29 oz tomatoes'],
    ['1 plus 1/2 cups water', '3 cups water'],
    ['A 1/2 cup of milk', '1 cup milk'],
    ['Heaped tablespoon of flour', '2 Heaped tablespoons flour'],
    ['two hundred and fifty grams flour', '500 grams flour'],
    ['2 lemons in slices', '4 lemons in slices'],
    ['240g / 8 egg whites', '480 g (16) egg whites'],
    ['1 quarter pounder', '2 quarter pounder'],
    ['a 500 g pot of yoghurt', '2 pots yoghurt (500 g)'],
    ['1/4th tsp hing', '½ tsp hing'],
    ['Dough: 500 g flour', 'Dough: 1000 g flour'],
    ['Also get a large glass jar that can hold 6 quarts', 'Also get a large glass jar that can hold 12 quarts'],
    ['A good 50 g butter', '100 g (good) butter'],
    ['Another 2 tbsp butter', 'Another 4 tbsp butter'],
    ['100 g butter, plus another 20 g for the tin', '200 g butter, plus another 40 g for the tin'],
    ['3 fresh chillies or 1 dried', '6 fresh chillies or 2 dried'],
    ['2 rolls, a day or two old', '4 rolls, a day or two old'],
    ['2 tbsp oil, plus 1 more for frying', '4 tbsp oil, plus 2 more for frying'],
    ['A 5-quart crock', 'A 5-quart crock'],
    ['Ginger - 1 inch', '2 inches Ginger'],
    ['1 halbe Gurke', '1 Gurke'],
    ['2 half chickens', '4 half chickens'],
    ['1 Ei(er)', '2 Ei(er)'],
    ['Sel 1 pincée(s)', '2 pincées Sel'],
    ["Huile d'olive 2 cuillère(s) à soupe", "4 cuillère(s) à soupe Huile d'olive"],
    ['Uova (medie) 3', '6 Uova (medie)'],
    ['Huevos talla 2', 'Huevos talla 2 (not scaled)'],
    ["la moitié d'un citron", '1 citron'],
    ['1 boîte de 400 g de tomates', '2 boîtes de tomates (400 g)'],
  ])('doubles "%s" to "%s"', (line, expected) => {
    expect(getShownLine(line, { scaleFactor: 2 })).toBe(expected);
  });

  it.each([
    ['90 g oats', 'us', '≈ 1 cup oats (90 g)'],
    ['200 g penne', 'us', '7 oz penne'],
    ['280g bag marshmallows', 'us', '1 bag marshmallows (10 oz)'],
    ['1 cup avocado, canola or peanut oil', 'metric', '240 ml avocado, canola or peanut oil'],
    ['6 cm ginger (30 g)', 'metric', '6 cm ginger (30 g)'],
  ])('shows "%s" in %s units as "%s"', (line, unitSystem, expected) => {
    expect(getShownLine(line, { unitSystem })).toBe(expected);
  });
});

describe('a step', () => {
  const ingredients = ['4 eggs', '1 stick butter', '½ lemon', '6 potatoes'];

  it.each([
    ['Add 4 eggs one at a time.', 'Add 4 (8) eggs one at a time.'],
    ['Add 2 star anise.', 'Add 2 (4) star anise.'],
    ['Melt a stick of butter.', 'Melt a stick (2 sticks) of butter.'],
    ['Squeeze in half a lemon.', 'Squeeze in half a (1) lemon.'],
    ['2. Reduce to 1 cup. Season.', '2. Reduce to 1 cup (2 cups). Season.'],
  ])('doubles "%s" to "%s"', (step, expected) => {
    expect(getShownStep(step, { ingredients, scaleFactor: 2 })).toBe(expected);
  });

  it.each([
    '4 Transfer potatoes to a bowl.',
    'Add half the eggs.',
    'Make balls the size of 1 tbsp.',
    'One serving has 30 g sugar.',
  ])('scales nothing in "%s"', (step) => {
    expect(getShownStep(step, { ingredients, scaleFactor: 2 })).toBe(step);
  });

  it.each([
    ['Subtract 20°C for a fan oven.', 'Subtract 20°C (36°F) for a fan oven.'],
    ['Let it cool by 10°C.', 'Let it cool by 10°C (18°F).'],
    ['Stop 5°C short of that.', 'Stop 5°C (9°F) short of that.'],
    ['Add 40°C water.', 'Add 40°C (104°F) water.'],
  ])('converts "%s" to "%s"', (step, expected) => {
    expect(getShownStep(step, { unitSystem: 'us' })).toBe(expected);
  });
});

describe('the shopping list', () => {
  it.each([
    [['1 Karotte', '2 Möhren'], '3 Karotten'],
    [['1 Zwiebel(n)', '2 Zwiebeln, gehackt'], '3 Zwiebel(n)'],
    [['1 cebolla', '2 cebollas picadas'], '3 cebollas'],
    [['1 poivron', '2 poivrons coupés en dés'], '3 poivrons'],
  ])('merges %j into "%s"', (lines, expected) => {
    expect(listShoppingRows(lines)).toEqual([expected]);
  });

  it.each([
    ['500 g de carne picada', ['500 g de carne picada']],
    ['500 g pork, coarsely ground', ['500 g pork (coarsely ground)']],
    ['1 egg, plus 1 for glazing', ['2 eggs']],
    ['2 eggs + 2 whites', ['4 eggs']],
    ['je 1 TL Salz und Zucker', ['1 TL Salz', '1 TL Zucker']],
    ['Dressing, olives', ['Dressing', 'olives']],
    ['200 g de sauce pour pâtes', ['200 g de sauce pour pâtes']],
    ['Stock: about 1 litre', ['1 litre Stock']],
    ['For dusting: icing sugar', ['icing sugar']],
    ['Toppings: cheese, salsa', ['cheese', 'salsa']],
    ['1 rote und 1 gelbe Paprika', ['1 rote Paprika', '1 gelbe Paprika']],
    ['1 poivron rouge et 1 vert', ['1 poivron rouge', '1 poivron vert']],
    ['2 tsp curry powder (hot)', ['2 tsp curry powder (hot)']],
    ['100 g Käse (z. B. Gouda)', ['100 g Käse (z. B. Gouda)']],
  ])('lists "%s" as %j', (line, expected) => {
    expect(listShoppingRows([line])).toEqual(expected);
  });
});

describe('a line with several products', () => {
  it.each([
    ['one onion, two carrots', ['1 onion', '2 carrots']],
    ['an onion, a carrot and a leek', ['1 onion', '1 carrot', '1 leek']],
    ['100 g sbrinz, a Swiss cheese', ['100 g sbrinz (a Swiss cheese)']],
    ['1 red, 1 green and 1 yellow pepper', ['1 red pepper', '1 green pepper', '1 yellow pepper']],
    ['1 tsp ground and 1 tsp whole cumin', ['1 tsp ground cumin', '1 tsp whole cumin']],
    ['butter for the tin, flour for dusting', ['butter', 'flour']],
    ['butter, sugar, flour - 100g each', ['100 g butter', '100 g sugar', '100 g flour']],
    ['cumin and paprika (1 tsp each)', ['1 tsp cumin', '1 tsp paprika']],
    ['2 œufs + 1 jaune', ['3 œufs']],
    ['Salz und Zucker, je 1 TL', ['1 TL Salz', '1 TL Zucker']],
  ])('lists "%s" as %j', (line, expected) => {
    expect(listShoppingRows([line])).toEqual(expected);
  });
});

it('lists a chopped vegetable apart from the spice of the same name', () => {
  expect(listShoppingRows(['2 tbsp red pepper, chopped', '1 tsp red pepper'])).toHaveLength(2);
});
