import { parseRecipe } from '@test/support/recipe-text';

it('reads copied chat messages', () => {
  const text = `[18:02, 07/01/2027] Anna: Hiya! Here's that recipe
[18:03, 07/01/2027] Anna: *Banana bread* 🍌
3 ripe bananas
190g flour
pinch of salt
mash the bananas
then add everything else
bake at 175 for about an hour
Let me know how it goes xx`;

  expect(parseRecipe(text)).toMatchObject({
    title: 'Banana bread',
    ingredients: ['3 ripe bananas', '190 g flour', 'pinch of salt'],
    steps: ['mash the bananas', 'then add everything else', 'bake at 175 for about an hour'],
    notes: 'Let me know how it goes xx',
  });
});

it('reads a hard-wrapped email', () => {
  const text = `From: Mum
Subject: Fwd: Leek soup

Hi Sam,

This is the one we had at Christmas. It freezes well, so I usually make
double.

You'll need:
- 3 leeks
- 1 litre stock

What to do:
1) Soften the leeks in butter for ten minutes without letting them take
any colour.
2) Add the stock.

Love,
Mum`;

  expect(parseRecipe(text)).toMatchObject({
    title: 'Leek soup',
    description: 'Hi Sam,\nThis is the one we had at Christmas. It freezes well, so I usually make double.',
    ingredients: ['3 leeks', '1 litre stock'],
    steps: ['Soften the leeks in butter for ten minutes without letting them take any colour.', 'Add the stock.'],
    notes: 'Love,\nMum\n\nFrom: Mum',
  });
});

it("reads a blog's recipe card without its controls", () => {
  const text = `Jump to Recipe · Print Recipe
Chickpea Curry
Prep Time10 minutes mins
Cook Time
1 hour hr 5 minutes mins
Cuisine: Indian
Servings: 4 people
Equipment
Large pan
Ingredients 1x2x3x
▢ 2 cans chickpeas
To serve
▢ rice
Cook Mode Prevent your screen from going dark
Instructions
Simmer the chickpeas.
Notes
Keeps for 3 days.
Nutrition
Serving: 1bowl | Calories: 320kcal`;

  expect(parseRecipe(text)).toMatchObject({
    title: 'Chickpea Curry',
    description: null,
    servings: 4,
    prepMinutes: 10,
    cookMinutes: 65,
    tagNames: ['Indian'],
    ingredients: ['2 cans chickpeas', '# To serve', 'rice'],
    steps: ['Simmer the chickpeas.'],
    notes: 'Equipment\nLarge pan\nKeeps for 3 days.\nNutrition\nServing: 1bowl | Calories: 320kcal',
  });
});

it('reads Markdown with emoji, nested steps and text around the recipe', () => {
  const text = `Sure! Here's a simple recipe:
### 🍅 **Tomato Pasta**
#### 🛒 Ingredients:
* 200 g pasta
#### 👩‍🍳 Instructions:
1. **Boil the pasta**
   - Cook 10 minutes.
2. **Make the sauce**
   - Simmer tomatoes.
Would you like a vegan version?`;

  expect(parseRecipe(text)).toMatchObject({
    title: 'Tomato Pasta',
    ingredients: ['200 g pasta'],
    steps: ['Boil the pasta\n- Cook 10 minutes.', 'Make the sauce\n- Simmer tomatoes.'],
    notes: 'Would you like a vegan version?',
  });
});

it.each([
  ['YAML', `---\ntitle: "Jo's \\"Eggs\\""\ntags: ['quick', eggs]\nprep_time: 5\nseason: spring\n---`],
  ['YAML block', `---\ntitle: 'Jo''s "Eggs"'\ntags:\n  - quick\n  - eggs\nprepTime: PT5M\nseason: >\n  spring\n---`],
  ['TOML', `+++\ntitle = "Jo's \\"Eggs\\""\ntags = ["quick", "eggs"]\nprep = 5\nseason = "spring"\n+++`],
])('reads %s front matter', (_name, frontMatter) => {
  expect(parseRecipe(`${frontMatter}\nSoft yolks\n## Ingredients\n- 2 eggs\n## Method\n1. Boil.`)).toMatchObject({
    title: `Jo's "Eggs"`,
    description: 'Soft yolks',
    tagNames: ['quick', 'eggs'],
    prepMinutes: 5,
    notes: 'Season: spring',
  });
});

describe.each([
  ['German', 'Zutaten für 4 Personen:', 'Zubereitung', 'Öl zum Braten', 'Alles zu einem Teig verrühren.'],
  ['French', 'Ingrédients (pour 4 personnes) :', 'Préparation :', 'Sel', 'Mélanger la farine et le lait.'],
  ['Spanish', 'INGREDIENTES (4 raciones)', 'ELABORACIÓN', 'Sal', 'Mezclar la harina con la leche.'],
])('%s', (_language, ingredientsHeading, stepsHeading, ingredient, step) => {
  const lists = { ingredients: ['200 g polenta', expect.any(String)], steps: [step] };

  it('is read with headings', () => {
    const text = ['Polenta', ingredientsHeading, '200 g polenta', ingredient, stepsHeading, step].join('\n');

    expect(parseRecipe(text)).toMatchObject({ ...lists, servings: 4 });
  });

  it('is read without headings', () => {
    expect(parseRecipe(['Polenta', '200 g polenta', ingredient, step].join('\n'))).toMatchObject(lists);
  });
});

it.each([
  'Omelette\nIngredients: 2 eggs, 1 onion, chopped, salt\nMethod: 1. Beat. 2. Bake at gas 6. Serve.',
  'Omelette - Ingredients: 2 eggs, 1 onion, chopped, salt. Method: 1. Beat. 2. Bake at gas 6. Serve.',
  'Omelette: 2 eggs, 1 onion, chopped, salt.\nBeat.\nBake at gas 6. Serve.',
])('splits the lists within the lines of %j', (text) => {
  expect(parseRecipe(text)).toMatchObject({
    title: 'Omelette',
    ingredients: ['2 eggs', '1 onion, chopped', 'salt'],
    steps: ['Beat.', 'Bake at gas 6. Serve.'],
  });
});

it('does not split a step that lists quantities', () => {
  const step = 'Day 1: 50 g flour, 50 g water. Stir well.';

  expect(parseRecipe(`Starter\nIngredients\nFlour\nWater\nMethod\n${step}`).steps).toEqual([step]);
});

it.each([
  '# Pie\n## Pastry\nIngredients\n200 g flour\n90 g butter\nMethod\nRub in.\n## Filling\nIngredients\n4 apples\n50 g sugar\nMethod\nStew them.',
  'Pie\nPastry:\n200 g flour\n90 g butter\nRub in.\nFilling:\n4 apples\n50 g sugar\nStew them.',
])('collects the components of %j', (text) => {
  const { ingredients, steps } = parseRecipe(text);

  expect(ingredients).toEqual(['# Pastry', '200 g flour', '90 g butter', '# Filling', '4 apples', '50 g sugar']);
  expect(steps.filter((step) => !step.startsWith('#'))).toEqual(['Rub in.', 'Stew them.']);
});

it('moves remarks among the lists to the notes', () => {
  const text = `# Mash
## Ingredients
- 1 kg potatoes
- butter
Any floury kind of potato will do here.
## Method
Boil the potatoes.
Tip: warm the butter.
## History
It came from Gran.`;

  expect(parseRecipe(text)).toMatchObject({
    ingredients: ['1 kg potatoes', 'butter'],
    steps: ['Boil the potatoes.'],
    notes: 'Any floury kind of potato will do here.\nTip: warm the butter.\nHistory\nIt came from Gran.',
  });
});

it.each(['Ingredients\nRice\nWater\nBoil the rice.', 'Rice\nWater\nMethod\nBoil the rice.'])(
  'finds the list without a heading in %j',
  (text) => {
    expect(parseRecipe(`Plain rice\n${text}`)).toMatchObject({
      ingredients: ['Rice', 'Water'],
      steps: ['Boil the rice.'],
    });
  },
);

it('moves the article above a recipe card to the notes', () => {
  const article = 'Flour gives the rise.\nButter must be cold.';
  const text = `Home » Baking\nScones\nIngredients\n${article}\nIngredients\n350 g flour\nInstructions\nBake.`;

  expect(parseRecipe(text)).toMatchObject({ title: 'Scones', ingredients: ['350 g flour'], notes: article });
});

it('finds the lists of a language without a vocabulary by their shape', () => {
  const step = 'Сварить бульон из говядины на медленном огне, снимая пену.';

  expect(parseRecipe(`Борщ\n500 г говядины\n2 свеклы\nсоль\n${step}`)).toMatchObject({ title: 'Борщ', steps: [step] });
});

it('keeps a step that starts like a heading', () => {
  expect(parseRecipe('Pesto\nIngredients\nbasil\nMethod\nProcess for 30 seconds').steps).toEqual([
    'Process for 30 seconds',
  ]);
});

it('reads the servings in a title', () => {
  expect(parseRecipe('Mousse (serves 6)\n200 g chocolate\n6 eggs\nFold together.').servings).toBe(6);
});
