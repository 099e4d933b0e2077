import { readRecipe, readResults, readTitles } from './read-test-file';

const TITLES = Array.from({ length: 20 }, (_, index) => `Loaf ${String.fromCharCode(65 + index)}`);
const PANCAKES = 'Pancakes\n100 g flour\n2 eggs\nWhisk and fry.';
const OMELETTE = 'Omelette\n3 eggs\n10 g butter\nBeat and cook.';

function buildMarkdown(title: string, marker = '#') {
  return `${marker} ${title}\n\n${marker}# Ingredients\n- 500 g flour\n- 7 g yeast\n\n${marker}# Method\n1. Knead.\n2. Bake.\n`;
}

function addHeadings(text: string) {
  return text.replace(/\n/, '\nIngredients\n').replace(/\n(?=.*$)/, '\nMethod\n');
}

describe('twenty Markdown recipes', () => {
  const text = TITLES.map((title) => buildMarkdown(title)).join('\n');

  it.each([
    ['a heading above them', `# Baking\nCollected by Gran.\n${text}`],
    ['a heading between them', text.replace('# Loaf K', '# Sweet things\n# Loaf K')],
    ['a heading below them', `${text}# Index`],
    ['one that has no steps', text.replace('## Method\n1. Knead.\n2. Bake.\n', '')],
    ['one that has no ingredients', text.replace('## Ingredients\n- 500 g flour\n- 7 g yeast\n', '')],
    ['second-level titles', `# Baking\n${TITLES.map((title) => buildMarkdown(title, '##')).join('\n')}`],
  ])('stay twenty with %s', async (_name, variant) => {
    expect(await readTitles(variant)).toEqual(TITLES);
  });

  it('keep the text above them in the notes of the first', async () => {
    const [firstRecipe] = await readResults(`# Baking\nCollected by Gran.\n${text}`);

    expect(firstRecipe).toMatchObject({ content: { notes: 'Other text in the file:\nBaking\nCollected by Gran.' } });
  });
});

describe.each([
  ['without headings', `${PANCAKES}\n${OMELETTE}`],
  ['with headings', `${addHeadings(PANCAKES)}\n${addHeadings(OMELETTE)}`],
])('two plain recipes %s', (_name, text) => {
  it('are two', async () => {
    expect(await readTitles(text)).toEqual(['Pancakes', 'Omelette']);
  });

  it.each([
    ['CR line ends and a byte-order mark', `\ufeff${text.replaceAll('\n', '\r')}`],
    ['more spacing', text.replaceAll(' ', '  ').replaceAll('\n', ' \r\n\r\n')],
  ])('give the same result with %s', async (_variantName, variant) => {
    expect(await readResults(variant)).toEqual(await readResults(text));
  });

  it.each([text.toUpperCase(), text.toLowerCase()])(
    'give the same result in the letter case of %j',
    async (variant) => {
      const [actual, expected] = [await readResults(variant), await readResults(text)];

      expect(JSON.stringify(actual).toLowerCase()).toBe(JSON.stringify(expected).toLowerCase());
    },
  );
});

it.each(['Topping', 'For the berries', 'Berry sauce'])(
  'reads %j as a component, not as a second recipe',
  async (name) => {
    expect(await readTitles(`${PANCAKES}\n${name}\n100 g berries\n20 g sugar\nSimmer.`)).toEqual(['Pancakes']);
  },
);

it.each([
  ["Gran's pancakes.txt", "Gran's pancakes"],
  ['thin-pancakes.MD', 'Thin pancakes'],
  ['1000042', 'Recipe with flour and eggs'],
])('titles a recipe without a title line in %j', async (fileName, title) => {
  expect(await readTitles(PANCAKES.replace('Pancakes\n', ''), fileName)).toEqual([title]);
});

it("drops only a page's buttons", async () => {
  expect(await readRecipe(`Print Recipe\n${PANCAKES}`)).toMatchObject({ title: 'Pancakes', notes: null });
});

it('keeps components together under a title in front matter', async () => {
  const text =
    '---\ntitle: Ravioli\n---\n## Egg Pasta\n- 400 g flour\n- 4 eggs\n\nKnead well.\n## Ricotta Filling\n- 250 g ricotta\n- 50 g pecorino\n\nMix well.';

  expect(await readTitles(text)).toEqual(['Ravioli']);
});

it('keeps the sections of a recipe together when its title is in front matter', async () => {
  const ingredients =
    '## Ingredients\n### Filling\n- 900 g apples\n- 50 g sugar\n### Sweet Pastry\n- 350 g flour\n- 225 g butter\n### Egg Wash\n- 1 egg\n- 15 g water';
  const text = `---\ntitle: Apple pie\n---\n${ingredients}\n## Directions\n1. Peel the apples.\n2. Bake.`;

  expect(await readTitles(text)).toEqual(['Apple pie']);
});

it('keeps the components of a copied page together', async () => {
  const menu = 'Skip to content\nHome\nAbout\nRecipes\nShop\nContact\nLog in\nSearch\nNewsletter\n';
  const pastry = 'Pastry\nIngredients\n200 g flour\n100 g butter\nMethod\nRub the butter into the flour.\n';
  const meringue = 'Meringue\nIngredients\n3 egg whites\n150 g sugar\nMethod\nWhisk until stiff and spread on top.\n';

  expect(await readTitles(`${menu}Lemon tart\nServes 8\n${pastry}${meringue}${menu}`)).toEqual(['Lemon tart']);
});

const PANCAKE_LISTS = 'Ingredients\n100 g flour\n2 eggs\nMethod\nWhisk and fry.';

it.each([
  ['front matter', ['Pancakes', 'Leek soup'].map((title) => `---\ntitle: ${title}\n---\n${PANCAKE_LISTS}`).join('\n')],
  [
    'a description',
    `Pancakes\n${PANCAKE_LISTS}\nLeek soup\nThis is good on a cold day.\nIngredients\n2 leeks\n1 l stock\nMethod\nSimmer.`,
  ],
  [
    'the signature of the first',
    ['Pancakes', 'Leek soup'].map((title) => `${title}\n${PANCAKE_LISTS}\nShared from Hobnote`).join('\n'),
  ],
  [
    'a title that could name a component',
    'Pancakes\n100 g flour\n2 eggs\nWhisk and fry.\nLeek soup\n2 leeks\n1 l stock\nSimmer.',
  ],
])('finds a second recipe beside %s', async (_name, text) => {
  expect(await readTitles(text)).toEqual(['Pancakes', 'Leek soup']);
});

it.each([
  ['chapters', `# Our recipes\n## Baking\n### ${PANCAKES}\n### ${OMELETTE}\n## Soups\n### Leek soup\n${PANCAKE_LISTS}`],
  [
    'numbered titles',
    ['1. Pancakes', '2. Omelette', '3. Leek soup'].map((title) => `${title}\n${PANCAKE_LISTS}`).join('\n'),
  ],
])('finds each recipe of a collection with %s', async (_name, text) => {
  expect(await readTitles(text)).toEqual(['Pancakes', 'Omelette', 'Leek soup']);
});
