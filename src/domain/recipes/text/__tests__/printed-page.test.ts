import { parseRecipe } from '@test/support/recipe-text';

const WRAPPED_STEPS =
  'Heat the oil in a large pan and fry the\nonion until soft.\nStir in the lentils, bring to the boil and\nsimmer until they collapse.';

it.each([
  ['1 large onion, finely\nchopped', ['1 large onion, finely chopped']],
  ['2 litres good chicken\nstock', ['2 litres good chicken stock']],
  ['750 ml caldo de verduras o de\npollo', ['750 ml caldo de verduras o de pollo']],
  ['1 kg beef (from the\nShoulder)', ['1 kg beef (from the Shoulder)']],
  [
    '300 g root vegetables, such as carrots,\nparsnips or swede',
    ['300 g root vegetables, such as carrots, parsnips or swede'],
  ],
  ['400 g gnocchi\n(contains wheat)', ['400 g gnocchi (contains wheat)']],
  ['200 g red lentils, rinsed well and drained\nsalt', ['200 g red lentils, rinsed well and drained', 'salt']],
])('reads the ingredients of the column %j', (text, expectedIngredients) => {
  expect(parseRecipe(`Soup\n${text}\n1 leek\n${WRAPPED_STEPS}`).ingredients).toEqual([
    ...expectedIngredients,
    '1 leek',
  ]);
});

it.each([
  ['Layer the leeks in a cas-\nserole.', 'Layer the leeks in a casserole.'],
  ['Bei Ober-\nund Unterhitze backen.', 'Bei Ober- und Unterhitze backen.'],
])('removes a hyphen of %j only from within a word', (text, expectedStep) => {
  expect(parseRecipe(`Gratin\n2 leeks\n200 ml cream\n${text}`).steps).toEqual([expectedStep]);
});

it('finds the numbers of wrapped steps that end in their verbs', () => {
  const steps =
    '1 Das Fleisch mit dem Essig und\nden Zwiebeln marinieren.\n2 Die Sauce mit den Rosinen und\ndem Zucker abschmecken.';

  expect(parseRecipe(`Sauerbraten\n1 kg Rindfleisch\n250 ml Essig\n${steps}`).steps).toEqual([
    'Das Fleisch mit dem Essig und den Zwiebeln marinieren.',
    'Die Sauce mit den Rosinen und dem Zucker abschmecken.',
  ]);
});

it('joins a capitalised noun to the article that ends a full line', () => {
  const wrappedSteps = [
    'Das Fleisch mit dem Essig, dem Wein und\nden Zwiebeln marinieren.',
    'Die Sauce mit den Rosinen, dem Salz und\ndem Zucker abschmecken.',
    'Den Braten aus dem Topf nehmen und die\nSauce einkochen lassen.',
  ];

  expect(parseRecipe(`Sauerbraten\n1 kg Rindfleisch\n250 ml Essig\n${wrappedSteps.join('\n')}`).steps).toEqual(
    wrappedSteps.map((step) => step.replace('\n', ' ')),
  );
});

it('does not join the first ingredient to a long title', () => {
  const title = 'Roasted Pumpkin and Barley Salad with Feta';

  expect(parseRecipe(`${title}\n1 pumpkin (2 lb.)\n200 g barley\nRoast.`).title).toBe(title);
});

it.each([
  ['4 personas | 15 minutos | Fácil', { servings: 4, cookMinutes: 15, notes: 'Fácil' }],
  ['Für 12 Stücke', { servings: 12 }],
  ['Pro Portion ca. 620 kcal, 48 g E', { notes: 'Pro Portion ca. 620 kcal, 48 g E' }],
  ['Prep: 10 min, plus chilling', { prepMinutes: 10 }],
])('reads the fields of %j', (line, expectedFields) => {
  expect(parseRecipe(`Gratin\n${line}\n2 leeks\n200 ml cream\nBake.`)).toMatchObject({
    ingredients: ['2 leeks', '200 ml cream'],
    ...expectedFields,
  });
});
