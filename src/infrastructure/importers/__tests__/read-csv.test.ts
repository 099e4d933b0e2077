import { openFile, readRecipe, readTitles } from './read-test-file';

const FILE_NAME = 'recipes.csv';
const TABLE = 'Title,Ingredients,Steps\nLeek soup,"2 leeks, sliced\n1 l stock","Slice the leeks.\nSimmer; serve."\n';
const SOUP = {
  title: 'Leek soup',
  ingredients: ['2 leeks, sliced', '1 l stock'],
  steps: ['Slice the leeks.', 'Simmer; serve.'],
  notes: null,
};

function replaceDelimiter(delimiter: string) {
  return TABLE.replace(/,(?! )/g, delimiter);
}

function readColumns(cellsByName: Record<string, string>) {
  const cells = { Title: 'Leek soup', Ingredients: '2 leeks', ...cellsByName };
  const formatRow = (row: string[]) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join();
  return readRecipe([Object.keys(cells), Object.values(cells)].map(formatRow).join('\n'), FILE_NAME);
}

it.each([
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ['bars', replaceDelimiter('|')],
  ['spaces around the delimiter', replaceDelimiter(' , ')],
  ['a title above the header', `Our recipes, 2027\n\n${TABLE}`],
  ['a separator declaration', `sep=;\n${replaceDelimiter(';')}`],
  ['empty rows', `,,\n${TABLE.replace('\n', '\n\n,,\n')} , ,\n`],
  ['a rule under the header', TABLE.replace('\n', '\n-,-,-\n')],
  ['a repeated header', `${TABLE}Title,Ingredients,Steps`],
  ['a row of sums', `${TABLE}Total,2,2`],
  ['CR line ends', TABLE.replaceAll('\n', '\r')],
  ['mixed line ends', TABLE.replace('\n', '\r\n')],
])('reads a table with %s', async (_name, text) => {
  expect(await readRecipe(text, FILE_NAME)).toMatchObject(SOUP);
});

it.each([
  'RECIPE NAME,INGREDIENTS,DIRECTIONS',
  'recipe_name,recipeIngredient,recipeInstructions',
  'Rezept,Zutaten,Zubereitung',
  'Nom,Ingrédients,Préparation',
  'Nombre,Ingredientes,Preparación',
  'Ricetta,Ingredienti,Procedimento',
  'Naam,Ingrediënten,Bereiding',
  'Name,Ingredients,Recipe',
])('reads the header %s without a file name', async (header) => {
  expect(await readRecipe(TABLE.replace(/.*/, header))).toMatchObject(SOUP);
});

it.each<[Record<string, string>, object]>([
  [
    { 'Prep (min)': '10', 'Cook time in hours': '2', inactiveTime: '30' },
    { prepMinutes: 10, cookMinutes: 120, waitingMinutes: 30 },
  ],
  [
    { Preparation: '15 min', Method: 'Simmer.' },
    { prepMinutes: 15, steps: ['Simmer.'] },
  ],
  [
    { Serves: '4', Category: 'Soup', Tags: 'quick; winter' },
    { servings: 4, tagNames: ['Soup', 'quick', 'winter'] },
  ],
  [
    { Rating: '★★★★☆', Favourite: 'TRUE' },
    { rating: 4, isFavourite: true },
  ],
  [{ Rating: '4/10' }, { rating: null, notes: 'Rating: 4/10' }],
  [{ Rating: '8' }, { rating: null, notes: 'Rating: 8' }],
  [
    { Source: 'Meg', URL: 'https://example.com' },
    { source: 'https://example.com', notes: 'Source: Meg' },
  ],
  [
    { Source: '', Picture: 'https://example.com/soup', '': 'https://example.com/soup.jpg?w=80' },
    { source: 'https://example.com/soup', notes: null },
  ],
  [{ 'Cook (hours)': 'about 1 1/2' }, { cookMinutes: 90 }],
  [{ 'Cook (hours)': '-' }, { cookMinutes: null, notes: null }],
  [{ Wine: 'Riesling' }, { notes: 'Wine: Riesling' }],
  [{ 'Step 1': 'Slice.', 'Step 2': 'Simmer.' }, { steps: ['Slice.', 'Simmer.'] }],
  [{ Steps: '1. Slice. 2. Simmer.' }, { steps: ['Slice.', 'Simmer.'] }],
])('reads the columns %j', async (cellsByName, expected) => {
  expect(await readColumns(cellsByName)).toMatchObject(expected);
});

it.each([
  '2 leeks, sliced, 1 l stock',
  '2 leeks, sliced; 1 l stock',
  '2 leeks, sliced|1 l stock',
  '2 leeks, sliced<br>1 l stock',
  '["2 leeks, sliced", "1 l stock"]',
])('splits the cell %s', async (cell) => {
  expect((await readColumns({ Ingredients: cell })).ingredients).toEqual(SOUP.ingredients);
});

it.each([
  [
    'repeated',
    'Recipe,Ingredient,Quantity,Unit,Step\nLeek soup,"leeks, sliced",2,,Slice the leeks.\nLeek soup,stock,1,l,Simmer; serve.',
  ],
  [
    'given once',
    'Title,Ingredients,Steps\nLeek soup,"2 leeks, sliced",Slice the leeks.\n,1 l stock,\n,,Simmer; serve.',
  ],
])('joins rows of one ingredient whose title is %s', async (_name, text) => {
  expect(await readRecipe(text, FILE_NAME)).toMatchObject(SOUP);
});

it('keeps two whole recipes with one title apart', async () => {
  const text = `${TABLE}Leek soup,"3 leeks, 1 potato",Boil.`;

  expect(await readTitles(text, FILE_NAME)).toEqual(['Leek soup', 'Leek soup']);
});

it('skips a row that has more cells than the header', async () => {
  expect(await readTitles(`${TABLE}Rolls,flour, yeast,Bake.`, FILE_NAME)).toEqual(['Leek soup', 'Rolls (unreadable)']);
});

it.each([
  ['unknownColumns', 'Leek soup,2 leeks,Simmer.\nRolls,500 g flour,Bake.'],
  ['unbalancedQuotes', `${TABLE}Rolls,"500 g flour,Bake.\nPie,2 apples,Bake.`],
])('refuses a table with the reason %s', async (reason, text) => {
  await expect(openFile(text, FILE_NAME)).rejects.toMatchObject({ reason });
});

it("does not take a Markdown recipe's table for one", async () => {
  const text =
    '# Leek soup\n| Ingredient | Preparation |\n|---|---|\n| 200 g leeks | sliced |\n| 1 l stock | hot |\n\nSimmer the leeks.';

  expect(await readTitles(text, 'soup.md')).toEqual(['Leek soup']);
});

it.each([
  ['2 eggs / 100 g flour / 1 onion, chopped', ['2 eggs', '100 g flour', '1 onion, chopped']],
  ['2 eggs/100 g flour/1/2 tsp salt', ['2 eggs', '100 g flour', '½ tsp salt']],
  ['flour/eggs/milk', ['flour', 'eggs', 'milk']],
  ['50 g butter/margarine / 2 eggs / salt', ['50 g butter/margarine', '2 eggs', 'salt']],
  ['1 cup chicken/beef/fish stock, 2 leeks', ['1 cup chicken/beef/fish stock', '2 leeks']],
  ['2 tbsp oil/butter/ghee', ['2 tbsp oil/butter/ghee']],
])('splits the ingredients %j only at slashes between items', async (cell, ingredients) => {
  expect(await readColumns({ Ingredients: cell })).toMatchObject({ ingredients });
});

it.each(['200 g / 7 oz flour / 2 eggs', '200g/7oz flour, 100g/4oz sugar', '2 eggs / 1 stick butter / 113 g'])(
  'keeps the equivalent amounts of %j in one ingredient',
  async (cell) => {
    expect((await readColumns({ Ingredients: cell })).ingredients).toHaveLength(2);
  },
);

it.each([
  ['Mix well / Bake', ['Mix well', 'Bake']],
  ['mix / bake at 180C / gas 4 / serve', ['mix', 'bake at 180C / gas 4', 'serve']],
  ['Peel and grate / chop the carrot', ['Peel and grate / chop the carrot']],
])('splits the steps %j only at slashes between commands', async (cell, steps) => {
  expect(await readColumns({ Steps: cell })).toMatchObject({ steps });
});

describe("a form's responses", () => {
  const RESPONSE = '2027/01/02 10:00,Ann,Leek soup,"2 leeks, sliced\n1 l stock","Slice the leeks.\nSimmer; serve."';

  it.each([
    'Timestamp,Your name,What is the name of your recipe?,List the ingredients,How do you make it?',
    'Timestamp,Name,Recipe name,Ingredients (one per line),Please give the directions',
    'Timestamp,What is your name?,What is the dish called?,Ingredients,Directions',
    'Zeitstempel,Wie heißt du?,Wie heißt das Rezept?,Welche Zutaten braucht man?,Wie wird es gemacht?',
    'Horodateur,Quel est votre nom ?,Quel est le nom du plat ?,Quels ingrédients ?,Comment le préparer ?',
    'Marca temporal,¿Cuál es tu nombre?,¿Cómo se llama el plato?,¿Qué ingredientes lleva?,¿Cómo se prepara el plato?',
    'Data,Come ti chiami?,Come si chiama il piatto?,Quali ingredienti servono?,Come si prepara il piatto?',
    'Tijdstempel,Wat is je naam?,Hoe heet het gerecht?,Welke ingrediënten?,Hoe maak je dit gerecht?',
  ])('reads the columns %s', async (header) => {
    expect(await readRecipe(`${header}\n${RESPONSE}`, FILE_NAME)).toMatchObject({
      ...SOUP,
      source: 'Ann',
      notes: expect.stringContaining('2027/01/02'),
    });
  });

  it('keeps the answer to a second question about the ingredients in the notes', async () => {
    expect(await readColumns({ 'Any unusual ingredients?': 'No' })).toMatchObject({
      ingredients: ['2 leeks'],
      notes: expect.stringContaining('No'),
    });
  });

  it('does not join the recipes of one cook', async () => {
    const table = 'Name,Recipe name,Ingredients\nAnn,Toast,bread\nAnn,Omelette,2 eggs';

    expect(await readTitles(table, FILE_NAME)).toEqual(['Toast', 'Omelette']);
  });
});

it('reads the ingredients under a question that does not name them', async () => {
  const { ingredients } = await readRecipe(
    "Dish,What's in it,Method\nEggy bread,2 eggs; 1 roll,Dip and fry.",
    'family.csv',
  );

  expect(ingredients).toEqual(['2 eggs', '1 roll']);
});
