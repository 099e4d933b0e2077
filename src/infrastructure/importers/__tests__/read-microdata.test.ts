import { buildSchemaRecipe, buildWebPage } from '@test/builders/foreign-file-builders';

import { openLibrary, readRecipe, readTitles } from './read-test-file';

function buildRecipeElement(contentHtml: string): string {
  return `<article itemscope itemtype="http://schema.org/Recipe"><h1 itemprop="name">Rolls</h1>${contentHtml}</article>`;
}

it('reads fields from attributes, text and nested items', async () => {
  const html = buildRecipeElement(`
    <span itemprop="author" itemscope itemtype="http://schema.org/Person"><a itemprop="name" href="/meg">Meg</a></span>
    <a itemprop="url" href="https://example.com/rolls">Permalink</a>
    <a itemprop="recipeCategory" href="/bread">Bread</a>
    <meta itemprop="prepTime" content="PT20M"><time itemprop="cookTime" datetime="PT15M">a quarter of an hour</time>
    <p itemprop="description">Soft &amp;
      <em>light</em>, in &lt;2 hours</p>
    <ul>
      <li itemprop="recipeIngredient"><data>500</data> g
        flour <button>Buy</button>
      <li itemprop="recipeIngredient ingredients">&frac12; tsp salt
    </ul>`);

  expect(await readRecipe(html)).toMatchObject({
    title: 'Rolls',
    description: 'Soft & light, in <2 hours',
    source: 'https://example.com/rolls',
    tagNames: ['Bread'],
    prepMinutes: 20,
    cookMinutes: 15,
    ingredients: ['500 g flour', '½ tsp salt'],
    notes: 'Author: Meg',
  });
});

it.each([
  ['one list', '<ol itemprop="recipeInstructions"><li>Knead\nwell.</li><li>Bake.<script>showAd()</script></li></ol>'],
  ['line breaks', '<div itemprop="recipeInstructions">Knead well.<br>Bake.</div>'],
  ['one element each', '<p itemprop="recipeInstructions">Knead well.<p itemprop="recipeInstructions">Bake.'],
  [
    'HowToSteps',
    `<p itemprop="recipeInstructions" itemscope itemtype="https://schema.org/HowToStep"><i itemprop="text">Knead well.</i>
     <p itemprop="recipeInstructions" itemscope itemtype="https://schema.org/HowToStep">Bake.`,
  ],
])('reads steps in %s', async (_name, stepsHtml) => {
  expect((await readRecipe(buildRecipeElement(stepsHtml))).steps).toEqual(['Knead well.', 'Bake.']);
});

describe('among other markup', () => {
  const recipeHtml = buildRecipeElement('<p itemprop="ingredients">500 g flour</p>');

  it.each([
    ['inside another item', `<body itemscope itemtype="https://schema.org/WebPage">${recipeHtml}</body>`],
    ['beside JSON-LD without lists', buildWebPage([{ '@type': 'Recipe', name: 'Teaser' }]) + recipeHtml],
    ['in a truncated page', recipeHtml.replace('</p></article>', '')],
    ['before deeply nested properties', recipeHtml.replace('</article>', '<b itemprop="x">y'.repeat(20_000))],
  ])('finds the recipe %s', async (_name, html) => {
    expect(await readTitles(html)).toEqual(['Rolls']);
  });

  it('prefers JSON-LD', async () => {
    expect(await readTitles(buildWebPage([buildSchemaRecipe()]) + recipeHtml)).toEqual(['Leek soup']);
  });

  it('ignores an item of another type', async () => {
    expect(await openLibrary(recipeHtml.replace('/Recipe', '/Product'))).toBeNull();
  });
});
