import { parseRecipe } from '@test/support/recipe-text';

const MENU = ['Skip to content', 'Home', 'Recipes', 'About', 'Contact', 'Search', 'Log in', 'Newsletter'];
const INGREDIENTS = ['2 leeks', '30 g butter', '500 ml stock'];
const STEPS = ['Slice the leeks.', 'Soften them in the butter.', 'Add the stock and simmer for 20 minutes.'];
const INGREDIENT_PART = ['Ingredients', ...INGREDIENTS];
const STEP_PART = ['Method', ...STEPS];
const CARD = [...INGREDIENT_PART, ...STEP_PART];
const ARTICLE = Array.from(
  { length: 30 },
  (_, index) => `Wash the leeks in cold water ${index + 2} times, then dry them.`,
);

function parsePage(lines: string[]) {
  return parseRecipe([...MENU, 'Creamy Leek Soup', 'Serves 4', ...lines, 'Privacy Policy'].join('\n'));
}

it.each([
  ['a long article above the card', ['How to make leek soup', ...ARTICLE, ...CARD]],
  ['comments below the card', [...CARD, '2 comments', 'I added 2 carrots and we loved it!']],
  ['the steps first', [...STEP_PART, ...INGREDIENT_PART]],
  ['the card twice', [...CARD, ...CARD]],
  ['each list twice', [...INGREDIENT_PART, ...INGREDIENT_PART, ...STEP_PART, ...STEPS]],
  ['a menu of foods', [...CARD, 'Ingredients', 'Chicken', 'Beef', 'Pork', 'Pasta', 'Rice', 'Salmon', 'Eggs', 'Tofu']],
  ['tabs above the list', ['Ingredients', 'Nutrition', ...INGREDIENTS, ...STEP_PART]],
  ['nutrition between the lists', [...INGREDIENT_PART, '210 kcal', '12 g fat', '9 g carbs', ...STEP_PART]],
  ['equipment between the lists', [...INGREDIENT_PART, 'Equipment', '1 saucepan', '1 blender', ...STEP_PART]],
  [
    'amounts beside each step',
    [...INGREDIENT_PART, 'Method', ...STEPS.flatMap((step, index) => [`${INGREDIENTS[index]}`, step])],
  ],
  ['advertisements between the steps', [...INGREDIENT_PART, 'Method', STEPS.join('\nAdvertisement\n')]],
  ['the list again for other servings', [...INGREDIENT_PART, '1 leek', '15 g butter', '1 cup stock', ...STEP_PART]],
  ['a video switch above the steps', [...INGREDIENT_PART, 'Method', 'Video On Off', ...STEPS]],
  [
    'steps numbered "Step 1 of 3"',
    [...INGREDIENT_PART, ...STEPS.map((step, index) => `Step ${index + 1} of 3\n${step}`)],
  ],
  [
    'steps numbered "Étape 1 /3"',
    [...INGREDIENT_PART, ...STEPS.map((step, index) => `Étape ${index + 1} /3\n${step}`)],
  ],
  ['steps numbered "1/3"', [...INGREDIENT_PART, ...STEPS.map((step, index) => `${index + 1}/3\n${step}`)]],
  [
    'a cooking mode below the card',
    [...CARD, 'Share this recipe', ...STEPS.flatMap((step, index) => [`Step ${index + 1} of 3`, step, ...INGREDIENTS])],
  ],
  ['a call to subscribe between the steps', [...INGREDIENT_PART, STEPS.join('\nSign up to our newsletter\n')]],
  ['a sentence about the yield', ['Ingredients', 'The original yields 8 servings', ...INGREDIENTS, ...STEP_PART]],
  ['no headings', [...INGREDIENTS, ...STEPS]],
])('reads a page with %s', (_name, lines) => {
  expect(parsePage(lines)).toMatchObject({ title: 'Creamy Leek Soup', ingredients: INGREDIENTS, steps: STEPS });
});

it('keeps the ingredients that two components share', () => {
  const seasonings = ['1 tsp salt', '1 tsp pepper', '1 tbsp oil'];
  const lines = ['Ingredients', '2 leeks', ...seasonings, 'For the croutons', '100 g bread', ...seasonings];

  expect(parsePage([...lines, ...STEP_PART]).ingredients).toEqual([
    '2 leeks',
    ...seasonings,
    '# For the croutons',
    '100 g bread',
    ...seasonings,
  ]);
});

it('does not take the quantity under an empty servings box as the servings', () => {
  const lines = ['Ingredients', 'Servings', '30', 'g', 'butter', '500', 'ml', 'stock', ...STEP_PART];

  expect(parsePage(lines).ingredients).toEqual(['30 g butter', '500 ml stock']);
});

it('reads a language of which it knows only the headings', () => {
  const ingredients = ['200 g liszt', '3 dl tej', 'só'];
  const steps = ['A lisztet simára keverjük a tejjel.', 'Forró serpenyőben kisütjük.'];

  expect(parsePage(['Hozzávalók', ...ingredients, 'Elkészítés', ...steps])).toMatchObject({ ingredients, steps });
});

it('keeps a component that has the foods of the one before it', () => {
  const lines = [
    'For the base',
    '200 g flour',
    '100 g butter',
    '50 g sugar',
    'For the crumble',
    '150 g flour',
    '90 g butter',
    '75 g sugar',
  ];

  expect(parsePage(['Ingredients', ...lines, ...STEP_PART]).ingredients).toHaveLength(lines.length);
});

it('does not take the last choice of a servings menu as the servings', () => {
  const text = [...MENU, 'Leek Soup', 'Ingredients', '2', '4', '12', 'Servings', ...INGREDIENTS, ...STEP_PART].join(
    '\n',
  );

  expect(parseRecipe(text).lines.filter(({ role }) => role === 'field')).toEqual([]);
});

it('keeps a remark between the steps that it is about', () => {
  const steps = [...STEPS, 'NOTE: It is hot, so do the next step in batches.', 'Blend the soup until smooth.'];

  expect(parsePage([...INGREDIENT_PART, 'Method', ...steps]).steps).toEqual(steps);
});

it('does not take a substitute below the list as an ingredient', () => {
  const tip = "If you don't have leeks, try using white, brown or spring onions";

  expect(parsePage([...INGREDIENT_PART, tip, ...STEP_PART]).ingredients).toEqual(INGREDIENTS);
});

it('gives each amount to the name above it, also if one has an unknown form', () => {
  const cells = ['Butter', '2 tbsp (30 g)', 'Sweetcorn', '1 15oz can', 'Stock', '500 ml'];

  expect(parsePage(['Ingredients', ...cells, ...STEP_PART]).ingredients).toEqual([
    '2 tbsp (30 g) Butter',
    '1 can Sweetcorn (15oz)',
    '500 ml Stock',
  ]);
});

it.each([
  [
    'the author',
    ['Cawl', 'By', 'Olive Sage', 'Olive Sage', 'Olive Sage is a writer who has lived in Wales for many years.'],
  ],
  ['a product in the menu', ['Leeks with Butter and Stock', ...MENU, ...MENU, ...MENU, 'Cawl']],
])('does not take %s as the title', (_name, lines) => {
  expect(parseRecipe([...MENU, ...lines, 'Serves 4', ...CARD].join('\n')).title).toBe('Cawl');
});

it('keeps a last section that has no amount', () => {
  expect(parsePage([...INGREDIENT_PART, 'To serve', 'Crusty bread', 'Add to list', ...STEP_PART]).ingredients).toEqual([
    ...INGREDIENTS,
    '# To serve',
    'Crusty bread',
  ]);
});
