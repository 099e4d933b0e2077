import { formatIngredientLine } from '../format-ingredient';
import { parseIngredientLine } from '../parse-ingredient-line';

describe('parseIngredientLine', () => {
  it.each([
    ['250g dark chocolate', 250, 'g', 'dark chocolate', null],
    ['2 (15 ounce) cans beans, drained', 2, 'cans', 'beans', '(15 ounce), drained'],
    ['2 x 400g tins butter beans', 2, 'tins', 'butter beans', '(400g)'],
    ['400g tin of lentils', 1, 'tin', 'lentils', '(400g)'],
    ['4 x 150g hake steaks', 4, null, 'x 150g hake steaks', null],
    ['2 x 5cm pieces turmeric', 2, 'pieces', 'turmeric', '(5cm)'],
    ['3 x 5cm strip kombu', 1, 'strip', 'kombu', '(3 x 5cm)'],
    ['1 cup sugar (200 g)', 1, 'cup', 'sugar', '(200 g)'],
    ['200g/7oz flour', 200, 'g', '(7oz) flour', null],
    ['00 flour', null, null, '00 flour', null],
    ['500 g 00 flour', 500, 'g', '00 flour', null],
    ['5-spice powder', null, null, '5-spice powder', null],
    ['2% milk', null, null, '2% milk', null],
    ['2 garlic cloves', 2, 'cloves', 'garlic', null],
    ['2 cloves of garlic', 2, 'cloves', 'garlic', null],
    ['3 cloves', 3, null, 'cloves', null],
    ['1 green pepper', 1, null, 'green pepper', null],
    ['2 lemons', 2, null, 'lemons', null],
    ['2 rib eye steaks', 2, null, 'rib eye steaks', null],
    ['salt, to taste', null, null, 'salt', 'to taste'],
    ['salt to taste', null, null, 'salt', 'to taste'],
    ['2 EL Öl', 2, 'EL', 'Öl', null],
    ['3 dl mjölk', 3, 'dl', 'mjölk', null],
    ['4 fl. oz. cider', 4, 'fl. oz.', 'cider', null],
    ['1 heaped tsp mustard', 1, 'heaped tsp', 'mustard', null],
    ['1 cup chopped walnuts', 1, 'cup', 'chopped walnuts', null],
    ['1 cup walnuts, chopped', 1, 'cup', 'walnuts', 'chopped'],
    ['4 boneless, skinless duck legs', 4, null, 'boneless, skinless duck legs', null],
    ['1 tbsp hemp, walnut or olive oil', 1, 'tbsp', 'hemp, walnut or olive oil', null],
    ['pinch of salt', null, 'pinch', 'salt', null],
    ['half a cucumber', 0.5, null, 'cucumber', null],
    ['Half of one red onion', 0.5, null, 'red onion', null],
    ['2 cups, plain flour', 2, 'cups', 'plain flour', null],
    ['2 tsp , baking powder', 2, 'tsp', 'baking powder', null],
    ['3 glass jars', 3, null, 'glass jars', null],
    ['2 loaf tins', 2, null, 'loaf tins', null],
    ['1 loaf panettone', 1, 'loaf', 'panettone', null],
    ['a dozen eggs', 12, null, 'eggs', null],
    ['1 doz eggs', 12, null, 'eggs', null],
    ['eggs 6', 6, null, 'eggs', null],
    ['eggs, 6', 6, null, 'eggs', null],
    ['Eggs (6)', 6, null, 'Eggs', null],
    ['cucumber 1/2', 0.5, null, 'cucumber', null],
    ['red onions 3 (for the curry)', 3, null, 'red onions', '(for the curry)'],
    ['mince 500g, lean', 500, 'g', 'mince', 'lean'],
    ['leeks 2 medium-sized, sliced', 2, null, 'medium-sized leeks', 'sliced'],
    ['butter 50g melted', 50, 'g', 'butter', 'melted'],
    ['flour (plain) 200 g', 200, 'g', 'flour', '(plain)'],
    ['stock (1 litre, or more)', null, null, 'stock', '(1 litre, or more)'],
    ['(optional) 1 tsp rum', 1, 'tsp', 'rum', '(optional)'],
    ['1 tsp miso https://example.com', 1, 'tsp', 'miso https://example.com', null],
    ['10x bread rolls', 10, null, 'bread rolls', null],
    ['a little oil', null, null, 'a little oil', null],
    ['flour: 200 g', 200, 'g', 'flour', null],
    [' 2\u00a0tbsp\t oil ', 2, 'tbsp', 'oil', null],
    ['0 g sugar', null, null, '0 g sugar', null],
    ['', null, null, '', null],
  ])('splits "%s"', (line, quantity, unit, name, note) => {
    expect(parseIngredientLine(line)).toEqual({ quantity, quantityMax: null, unit, name, note });
  });

  it.each([
    ['1.5 kg', 1.5],
    ['1,5 kg', 1.5],
    ['1/2 kg', 0.5],
    ['1 1/2 kg', 1.5],
    ['1-1/2 kg', 1.5],
    ['1½ kg', 1.5],
    ['0,125 kg', 0.125],
    ['1,250 kg', 1.25],
    ['1,000 g', 1000],
    ['1.000 g', 1000],
    ['1 000 g', 1000],
  ])('reads the quantity of "%s flour" as %d', (amount, quantity) => {
    expect(parseIngredientLine(`${amount} flour`)).toMatchObject({ quantity, quantityMax: null, name: 'flour' });
  });

  describe.each([
    ['½', 1 / 2],
    ['⅓', 1 / 3],
    ['⅛', 1 / 8],
  ])('with the fraction %s', (fraction, quantity) => {
    it('reads an amount after the name', () => {
      expect(parseIngredientLine(`sugar: ${fraction} cup`)).toMatchObject({ quantity, unit: 'cup', name: 'sugar' });
    });

    it('reads the size of a container', () => {
      const expected = { quantity: 2, unit: 'tubs', name: 'cream', note: `(${fraction} cup)` };
      expect(parseIngredientLine(`2 (${fraction} cup) tubs cream`)).toMatchObject(expected);
    });
  });

  it.each(['40 - 50 g', '40-50g', '40–50 g', '40 to 50 g', '40g-50g'])('reads "%s sugar" as a range', (amount) => {
    const expected = { quantity: 40, quantityMax: 50, unit: 'g', name: 'sugar', note: null };
    expect(parseIngredientLine(`${amount} sugar`)).toEqual(expected);
  });

  it.each([
    'omega 3',
    'nappies size 4',
    'flour 405',
    'beer 6 pack',
    '9 pack toilet roll',
    '1st class stamps',
    '10x sugar',
    '4 cheese ravioli',
    '3 bean chilli',
    '2 minute noodles',
    '7 grain bread',
    '2 percent milk',
  ])('leaves the number of "%s" in the name', (line) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity: null, unit: null, name: line });
  });

  it.each(['4 cheese scones', '4 cheese slices', '4 minute steaks', '4 herb sprigs', '4 chicken breast'])(
    'counts "%s"',
    (line) => {
      expect(parseIngredientLine(line).quantity).toBe(4);
    },
  );

  it.each(['3x milk', '3 × milk', 'x3 milk', 'X 3 milk', 'milk 3', 'milk x3', 'milk x 3', 'milk 3x'])(
    'reads "%s" as a count',
    (line) => {
      expect(parseIngredientLine(line)).toMatchObject({ quantity: 3, unit: null, name: 'milk' });
    },
  );
});

describe('formatIngredientLine', () => {
  it.each(['2–3 tbsp oil, for frying', '2 cans beans (15 ounce), drained', 'juice of 2 limes', 'pinch of salt'])(
    'writes "%s" as it was read',
    (line) => {
      expect(formatIngredientLine(parseIngredientLine(line))).toBe(line);
    },
  );
});
