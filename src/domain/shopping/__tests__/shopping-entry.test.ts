import { buildIngredient } from '@test/builders/recipe-builders';

import { createRecipeEntries } from '../entries/create-entries';
import { listRecipeEntries } from '../entries/recipe-contributions';
import { SHOPPING_LIMITS } from '../shopping-limits';
import { addRecipeLines, addTexts, buildAddition, editRow, formatRows } from './list-builders';

describe('createRecipeEntries', () => {
  it.each([
    ['2 large onions, finely chopped', '2 onions'],
    ['2 peppers, seeds and stems removed', '2 peppers'],
    ['1 bunch parsley leaves and tender stems', '1 bunch parsley leaves and tender stems'],
    ['1 tbsp oil, I used sunflower oil', '1 tbsp oil'],
    ['1 kg lamb shoulder, trimmed of fat', '1 kg lamb shoulder'],
    ['4 garlic, large cloves', '4 garlic'],
    ['1 lettuce, washed, dried, and torn', '1 lettuce'],
    ['100 g dark chocolate (70% cocoa), chopped', '100 g dark chocolate (70% cocoa)'],
    ['2 cups cooked lentils', '2 cups cooked lentils'],
    ['1 squash (or 2 courgettes)', '1 squash (or 2 courgettes)'],
    ['corn, peanut or olive oil', 'corn, peanut or olive oil'],
    ['1 tsp garlic and onion powder', '1 tsp garlic and onion powder'],
    ['2 tbsp (30ml) fresh juice from 1 to 2 limes', '2 limes'],
    ['1 tsp salt + more, to taste', '1 tsp salt'],
    ['1 tsp sesame oil (roasted)', '1 tsp sesame oil (roasted)'],
    ['100 g olives, pitted', '100 g olives (pitted)'],
    ['1 tbsp cocoa, plus 2 tbsp (30 g) zorb', '1 tbsp cocoa (zorb)'],
    ['1 cup plus 2 tbsp plus 1 tsp milk', '1 cup milk + 2 tbsp + 1 tsp'],
    ['2 tbsp, plus 2 tsp, olive oil', '2 tbsp olive oil + 2 tsp'],
    ['2 fat or 4 slim garlic cloves', '2 fat or 4 slim garlic cloves'],
    ['1 large or 2 small onions', '1 onion'],
    ['4 slices rustic, seeded bread', '4 slices rustic, seeded bread'],
    ['2 peppers, 1 red and 1 green', '2 peppers'],
    ['40-50 g sugar', '50 g sugar'],
    ['salt, to taste', 'salt'],
    ['juice of 2 limes', '2 limes'],
    ['seeds from 1 vanilla pod', '1 vanilla pod'],
    ['2 (15 ounce) cans beans, drained', '2 × 15 ounce cans beans'],
    ['4 (6 oz) trout fillets', '4 × 6 oz trout fillets'],
    ['6 (2 pounds) plums', '6 plums'],
    ['2 sticks butter (225 g)', '2 sticks butter'],
    ['1 head garlic, 1 cm cut off the top', '1 head garlic'],
    ['1 can chickpeas, 2 tbsp liquid reserved', '1 can chickpeas'],
    ['100 g butter, softened, plus 20 g for the tin', '120 g butter'],
    ['50 g capers, plus 1 tbsp of their brine', '50 g capers'],
    ['50 ml milk (3 tbsp + 1 tsp to be exact)', '50 ml milk'],
    ['80 g figs preserved in syrup', '80 g figs preserved in syrup'],
    ['500 g chicken (breast or thigh meat)', '500 g chicken (breast or thigh meat)'],
    ['1 tsp tahini (leave it out and add more lime, soy sauce)', '1 tsp tahini'],
    ['10 g salt (2%)', '10 g salt'],
    ['2 leeks, sliced, set aside', '2 leeks'],
    ['8 lemon wedges', '2 lemons'],
    ['1 cup herbs (dill, basil, and mint)', '1 cup herbs (dill, basil, and mint)'],
    ['1 bouquet garni (2 bay leaves, 1 sprig thyme)', '1 bouquet garni (2 bay leaves, 1 sprig thyme)'],
    ['40 g butter or 2 tbsp cream', '40 g butter (or 2 tbsp cream)'],
    ['2 long or 4 short cucumbers', '2 long or 4 short cucumbers'],
    ['soft herbs like dill or mint', 'soft herbs (like dill or mint)'],
    ['Cheese: 200 g cheddar', '200 g cheddar'],
    ['200 g seafood (such as cod, cooked prawns)', '200 g seafood (such as cod, cooked prawns)'],
    ['Jam: apricot', 'Jam (apricot)'],
    ['1 can tuna, packed in oil', '1 can tuna'],
    ['1 tbsp cornflour mixed with 2 tbsp water', '1 tbsp cornflour'],
    ['1 cup kefir (or milk mixed with vinegar)', '1 cup kefir (or milk mixed with vinegar)'],
    ['For the top: 4 to 6 sage leaves', '6 sage leaves'],
    ['100 g butter plus 20 g extra', '120 g butter'],
    ['100 g Zucker plus 20 g extra', '120 g Zucker'],
    ['9 tbsp butter, softened (1 stick plus 1 tbsp)', '9 tbsp butter'],
    ['1 jar artichokes, marinated in oil', '1 jar artichokes'],
    ['1 tsp peppercorns, crushed in a spice grinder', '1 tsp peppercorns'],
    ['Garnish, sour cream', 'sour cream'],
    ['Toppings, zorb', 'Toppings (zorb)'],
    ['For serving, boiled or fried rice', 'boiled or fried rice'],
    ['Any kind of soft, white, sliced bread', 'soft, white, sliced bread'],
    ['2 sticks, or 16 tbsp, butter', '2 sticks butter'],
    ['small pack mint, leaves picked', '1 small pack mint'],
    ['4 (8 inch) flour tortillas', '4 flour tortillas (8 inch)'],
    ['300 g flour + extra for dusting', '300 g flour'],
    ['Pinch of saffron', '1 pinch saffron'],
    ['a couple of carrots', '2 carrots'],
    ['St. Agur cheese', 'St. Agur cheese'],
    ['1 kg 200 g flour', '1 kg flour + 200 g'],
    ['4 anchovies, plus 1 tbsp oil from the tin', '4 anchovies'],
    ['a bottle of cider', '1 bottle cider'],
    ['1 cup kefir, or 1 cup milk plus 1 tsp vinegar', '1 cup kefir (or 1 cup milk plus 1 tsp vinegar)'],
    ['1 cup herbs, such as dill, mint, and basil', '1 cup herbs (such as dill, mint, and basil)'],
    ['1 cup frozen peas and carrots', '1 cup frozen peas and carrots'],
    ['thyme, fresh herbs are better', 'thyme (fresh herbs are better)'],
    ['2 pears (cut into halves, thirds, or quarters)', '2 pears'],
    ['100 g pasta, cooked in water, gluten-free', '100 g pasta (gluten-free)'],
    ['2 slices ham. Use one that is lean.', '2 slices ham'],
    ['100 g St. Agur cheese', '100 g St. Agur cheese'],
    ['300 ml milk (65%)', '300 ml milk'],
    ['200 g chickpeas (can; rinsed)', '200 g chickpeas (can)'],
    ['1 tbsp medium curry powder', '1 tbsp medium curry powder'],
    ['500 g large peeled prawns', '500 g large prawns'],
    ['2 large bay leaves', '2 bay leaves'],
    ['1 large or 2 smaller leeks', '1 leek'],
    ['zest of 1 orange, plus 1 orange cut in half', '2 oranges'],
    ['1 lemon grated zest and juice of', '1 lemon'],
    ['2 tbsp olive oil, plus additional oil for the pan', '2 tbsp olive oil'],
    ['1 tsp or 2 garlic cloves', '2 cloves garlic'],
    ['500 g or 4 potatoes', '500 g potatoes'],
    ['1 cup or so of flour', '1 cup flour'],
    ['1 cup lentils, or one 14-oz. can lentils', '1 cup lentils (or one 14-oz. can lentils)'],
    ['1 lb dried udon (or 2 – 3 lb fresh udon)', '1 lb dried udon (or 2 – 3 lb fresh udon)'],
    ['100 g butter, plus 20 g for the tin, plus 10 g for brushing', '130 g butter'],
    ['1 cup sugar, or 1 cup honey plus 2 tbsp', '1 cup sugar (or 1 cup honey plus 2 tbsp)'],
    ['1lb 5oz/600g turnips', '1 lb turnips + 5 oz'],
    ['50 g butter or lard plus 10 g for the tin', '60 g butter or lard'],
    ['2 cups plus 1 tbsp/260 g rye flour', '2 cups rye flour + 1 tbsp'],
    ['2 leeks, cut into 2 in (5 cm) lengths', '2 leeks'],
    ['1 (8 oz) box black beans and rice', '1 × 8 oz box black beans and rice'],
    ['1 (3 oz) sachet zorb for pork', '1 × 3 oz sachet zorb (for pork)'],
  ])('lists "%s" as "%s"', (line, expected) => {
    expect(formatRows(addRecipeLines([], [line]))).toEqual([expected]);
  });

  it.each([
    ['2 (15-ounce; 425g) cans lentils', '2 × 15-ounce/425g cans lentils'],
    ['1 jar pesto (about 190 g)', '1 jar pesto (190 g)'],
    ['2 tins lentils x 400g', '2 tins lentils (400g each)'],
    ['4 cod fillets, about 5 oz each', '4 cod fillets (5 oz each)'],
    ['1 leg of lamb (about 2 kg)', '1 leg of lamb (2 kg)'],
    ['2 ducks (4 kg)', '2 ducks (2 kg each)'],
  ])('keeps the weight by which "%s" is chosen', (line, expected) => {
    expect(formatRows(addRecipeLines([], [line]))).toEqual([expected]);
  });

  it.each([
    ['3 eggs (55 g each)', '3 eggs'],
    ['2 pears, about 6 oz each', '2 pears'],
    ['6 chicken thighs (900 g)', '6 chicken thighs'],
    ['1 tin lentils (250 g drained)', '1 tin lentils'],
    ['1 cod fillet (or 4 5-oz portions)', '1 cod fillet'],
  ])('omits the weight of "%s"', (line, expected) => {
    expect(formatRows(addRecipeLines([], [line]))).toEqual([expected]);
  });

  it.each([
    ['Herbs: thyme, rosemary', 'thyme; rosemary'],
    ['Vegetables: 2 carrots, 1 leek', '2 carrots; 1 leek'],
    ['herbs, lemon', 'herbs; lemon'],
    ['1 can tuna and 1 onion', '1 can tuna; 1 onion'],
    ['1 each red and green peppers', '1 red pepper; 1 green pepper'],
    ['1 each onion and carrot', '1 onion; 1 carrot'],
    ['1 tsp cumin, coriander and turmeric each', '1 tsp cumin; 1 tsp coriander; 1 tsp turmeric'],
    ['1 egg beaten with 1 tbsp milk', '1 egg; 1 tbsp milk'],
    ['1 egg, beaten with 1 tbsp milk in a bowl', '1 egg; 1 tbsp milk'],
    ['500 g chicken, marinated in oil', '500 g chicken; oil'],
    ['1 can chickpeas, tossed in oil', '1 can chickpeas; oil'],
    ['1 Ei, mit 1 EL Milch verquirlt', '1 Ei; 1 EL Milch'],
    ['50 g almonds (fried in butter until golden)', '50 g almonds; butter'],
    ['1 onion and 2 tbsp zorb', '1 onion; 2 tbsp zorb'],
    ['Optional toppings, yoghurt, dill or mint, almonds', 'yoghurt; dill or mint; almonds'],
    ['optional nuts, raisins', 'optional nuts; raisins'],
    ['Garnishes: cream, apple tossed with sugar; mint', 'cream; apple; sugar; mint'],
    ['More butter and flour, for the tin', 'butter; flour'],
    ['salt, preferably kosher, and pepper', 'salt; pepper'],
    ['1 tsp cumin, mace, nutmeg and cinnamon', '1 tsp cumin; mace; nutmeg; cinnamon'],
    ['1 onion, or 2 shallots, and 2 carrots', '1 onion (or 2 shallots); 2 carrots'],
    ['2 apples, such as Gala, and 1 pear', '2 apples; 1 pear'],
  ])('splits "%s" into "%s"', (line, expected) => {
    expect(formatRows(addRecipeLines([], [line]))).toEqual(expected.split('; '));
  });

  it.each([
    "6 gousses d'ail",
    "2 c. à soupe d'huile",
    '200 g de haricots verts',
    '3 tazas de harina',
    '1 cucharada rasa de sal',
    '2 spicchi di aglio',
  ])('keeps the link word of "%s"', (line) => {
    expect(formatRows(addRecipeLines([], [line]))).toEqual([line]);
  });

  it('keeps the link word after an edit of the amount', () => {
    const list = editRow(addRecipeLines([], ["6 gousses d'ail"]), 'ail', { amounts: [{ quantity: 1, unit: 'tête' }] });
    expect(formatRows(list)).toEqual(["1 tête d'ail"]);
  });

  it('adds no link word to a typed item', () => {
    expect(formatRows(addTexts([], '200 g farina'))).toEqual(['200 g farina']);
  });

  it.each(['Toppings, as desired', 'Optional add-ins', 'Special Equipment'])(
    'lists no row for the heading "%s"',
    (line) => {
      expect(addRecipeLines([], [line])).toEqual([]);
    },
  );

  it('scales an extra amount that follows the name', () => {
    const list = addRecipeLines([], ['100 g butter plus 20 g extra'], 'pie', { scaleFactor: 2 });
    expect(formatRows(list)).toEqual(['240 g butter']);
  });

  it.each([
    ['1 cup peas (canned), drained', { name: 'peas', remark: 'canned' }],
    ['1 cup flour (bread or plain)', { name: 'flour', remark: 'bread or plain' }],
    ['1 banana or 1 cup yoghurt', { name: 'banana', remark: 'or ≈ 245 g/1 cup yoghurt' }],
  ])('keeps the product of "%s" apart from its estimated weight', (line, expected) => {
    expect(listRecipeEntries(buildAddition([line]), 'metric')).toMatchObject([expected]);
  });

  it('scales a pack that has no number', () => {
    const list = addRecipeLines([], ['small pack mint'], 'pie', { scaleFactor: 2 });
    expect(formatRows(list)).toEqual(['2 small packs mint']);
  });

  it('keeps distilled water apart from tap water', () => {
    expect(addRecipeLines([], ['400 g water, distilled', '100 g water'])).toHaveLength(2);
  });

  it('scales the food that a preparation adds', () => {
    const list = addRecipeLines([], ['1 egg beaten with 1 tbsp milk'], 'pie', { scaleFactor: 2 });
    expect(formatRows(list)).toEqual(['2 eggs', '2 tbsp milk']);
  });

  it.each([1, 3, 6])('reads a teaspoon of coriander as the spice at scale factor %d', (scaleFactor) => {
    expect(addRecipeLines([], ['1 tsp coriander', '1 tsp ground coriander'], 'curry', { scaleFactor })).toHaveLength(1);
  });

  it.each([
    ['2 spring onions (scallions); 1 spring onion', '3 spring onions (scallions)'],
    ['1 tbsp fresh chopped dill; 1 tbsp dill', '2 tbsp fresh chopped dill'],
    ['100 g plain (all-purpose) flour; 50 g flour', '150 g plain flour (all-purpose)'],
    ['1 cup warm milk; 1 cup milk', '2 cups warm milk'],
    ['2 green onions/scallions; 1 spring onion', '3 spring onions'],
    ['1 l chicken or vegetable stock; 1 l chicken stock', '2 l chicken stock'],
    ['1 tbsp honey or maple syrup; 1 tbsp honey', '2 tbsp honey'],
    ['100 g cherry or grape tomatoes; 100 g cherry tomatoes', '200 g cherry tomatoes'],
    ['5 g kombu (dried kelp); 5 g kombu', '10 g kombu (dried kelp)'],
    ['1 cup heavy (whipping) cream; 1 cup double cream', '2 cups heavy cream (whipping)'],
    ['1 tsp whole cumin seeds; 1 tsp cumin seeds', '2 tsp whole cumin seeds'],
    ['1 can evaporated milk; 100 ml evaporated milk', '1 can evaporated milk + 100 ml'],
    ['2 tbsp lime juice; 1 tsp lime zest; lime wedges', '2 limes'],
    ['1 tbsp ghee or vegetable oil; 1 tbsp ghee', '2 tbsp ghee'],
    ['1 onion or large leek; 1 onion', '2 onions'],
    ['2 sprigs thyme; 2 twigs thyme', '4 sprigs thyme'],
    ['1 chicken breast; 2 boneless, skinless chicken breasts', '3 chicken breasts'],
    ['1 chicken; 1 whole chicken', '2 chickens'],
    ['1 tbsp oil; 2 tbsp vegetable oil', '3 tbsp vegetable oil'],
    ['1 cup beef stock or water; 1 cup beef stock', '2 cups beef stock'],
    ['1 tsp cumin; 1 tsp cumin leave out if you like', '2 tsp cumin'],
    ['1 tsp sumac; sumac, couple pinches', '1 tsp sumac + some'],
    ['1 cup milk, cream or kefir; 1 cup milk', '2 cups milk'],
    ['100 g bacon (9%); 100 g bacon', '200 g bacon'],
    ['Juice from 1 lime; 1 lime', '2 limes'],
    ['1 kleines Glas Tomaten; 2 kleine Gläser Tomaten', '3 kleine Gläser Tomaten'],
    ['1 thumb ginger; 2 thumbs ginger', '3 thumbs ginger'],
    ['2 table-spoonfuls of flour; 1 tbsp flour', '3 table-spoonfuls flour'],
    ['2 servings of udon; 100 g udon', '2 servings udon + 100 g'],
    ['100 g penne (dry weight); 100 g penne', '200 g penne (dry weight)'],
    ['1 l water or beef stock; 1 l beef stock', '2 l beef stock'],
    ['1 leg of lamb; 1 leg of lamb', '2 legs of lamb'],
    ['2 ducks (4 kg); 1 duck', '3 ducks (2 kg each)'],
    ['1 duck (2 kg); 1 duck, about 2 kg', '2 ducks (2 kg; 2 kg)'],
    ['100 g spinach; 200 g bunch spinach', '300 g spinach'],
    ['2 scallion whites; 2 spring onions', '4 spring onions'],
    ['1 kg pork belly or shoulder; 1 kg pork belly', '2 kg pork belly'],
  ])('merges "%s" into "%s"', (lines, expected) => {
    expect(formatRows(addRecipeLines([], lines.split('; ')))).toEqual([expected]);
  });

  it.each([
    ['1 tbsp whole coriander', '1 cup cilantro'],
    ['2 tbsp coriander, to garnish', '1 tsp ground coriander'],
    ['200 g chicken meat', '1500 g whole chicken'],
    ['500 g chicken', '1 chicken'],
    ['200 g chickpeas (from a tin)', '200 g chickpeas'],
    ['2 tbsp cold tea', '2 tbsp tea'],
    ['1 smoked mackerel', '4 smoked mackerel fillets'],
    ['1 l water', '1 l water or stock'],
    ['500 g minced beef (5%)', '500 g minced beef (20%)'],
    ['1 duck', '2 duck or goose legs'],
    ['1 lemon', '1 tsp lemon/orange/vanilla extract'],
  ])('keeps "%s" apart from "%s"', (firstLine, secondLine) => {
    expect(addRecipeLines([], [firstLine, secondLine])).toHaveLength(2);
  });

  it.each(['or', 'finely chopped'])('lists nothing for "%s"', (line) => {
    expect(addRecipeLines([], [line])).toEqual([]);
  });

  it('finds the product that release 1.0 stored in the note', () => {
    const ingredient = buildIngredient({ name: 'thick, smoky', note: 'back bacon, chopped' });
    expect(createRecipeEntries(ingredient, 'en')).toMatchObject([{ name: 'thick, smoky, back bacon', remark: '' }]);
  });

  it('finds the unit in a name that was typed into its own field', () => {
    const [entry] = createRecipeEntries(buildIngredient({ quantity: 2, name: 'garlic cloves' }), 'en');
    expect(entry).toMatchObject({ name: 'garlic', amounts: [{ quantity: 2, unit: 'cloves' }] });
  });

  it('raises a quantity that is scaled below the limit', () => {
    const { min } = SHOPPING_LIMITS.quantity;
    const [entry] = createRecipeEntries(buildIngredient({ quantity: min / 99, unit: 'g' }), 'en');
    expect(entry?.amounts).toEqual([{ quantity: min, unit: 'g' }]);
  });
});
