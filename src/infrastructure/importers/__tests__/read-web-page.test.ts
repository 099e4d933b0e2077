import { buildSchemaRecipe, buildWebPage } from '@test/builders/foreign-file-builders';

import { readRecipe, readTitles } from './read-test-file';

const RECIPE = buildSchemaRecipe();
const RECIPE_JSON = JSON.stringify(RECIPE);

describe('a saved web page', () => {
  it.each([
    ['a graph', { '@graph': [{ '@type': 'WebSite' }, RECIPE] }],
    ['a top-level array', [{ '@type': 'WebSite' }, RECIPE]],
    ['a main entity', { '@type': 'WebPage', mainEntity: RECIPE }],
    ['a node of several types', { name: 'Leek soup', '@type': ['Article', 'recipe'], ingredients: ['2 leeks'] }],
    ['a node with a type URL', { name: 'Leek soup', '@type': 'http://schema.org/Recipe', ingredients: ['2 leeks'] }],
    ['escaped JSON', RECIPE_JSON.replaceAll('"', '&quot;')],
    ['a node with irregular keys', { '@type': 'Recipe', 'schema:name': 'Leek soup', RecipeIngredient: ['2 leeks'] }],
    ['a CDATA section', `//<![CDATA[\n${RECIPE_JSON}\n//]]>`],
    ['an HTML comment', `<!-- ${RECIPE_JSON}; -->`],
    ['JSON with a comment and a trailing comma', RECIPE_JSON.replace('{', '{ // generated\n').replace(/}$/, ',}')],
  ])('finds the recipe in %s, after scripts that are empty or malformed', async (_name, script) => {
    expect(await readTitles(buildWebPage(['', '{"name": ', script]))).toEqual(['Leek soup']);
  });

  it.each(['type=application/ld+json', "TYPE='application/ld&#x2B;json'"])('accepts the attribute %s', async (type) => {
    expect(await readTitles(`<SCRIPT ${type}>${RECIPE_JSON}</SCRIPT>`)).toEqual(['Leek soup']);
  });

  it('accepts raw control characters and invalid escapes in strings', async () => {
    const script = `{"@type":"Recipe","name":"Meg\\'s\tsoup\u0003","recipeInstructions":"Slice.\r\nSee https://example.com."}`;

    expect(await readRecipe(buildWebPage([script]))).toMatchObject({
      title: "Meg's soup",
      steps: ['Slice.', 'See https://example.com.'],
    });
  });

  it("takes the source from the page's canonical link", async () => {
    const page = buildWebPage([RECIPE], '<link rel="canonical" href="https://example.com/?a=1&amp;copy=2">');

    expect((await readRecipe(page)).source).toBe('https://example.com/?a=1&copy=2');
  });

  it('splits ingredients that are joined by commas', async () => {
    const page = buildWebPage([buildSchemaRecipe({ recipeIngredient: '2 leeks, sliced, 1 l stock' })]);

    expect((await readRecipe(page)).ingredients).toEqual(['2 leeks, sliced', '1 l stock']);
  });

  it('does not take a product with its contents in brackets for a heading', async () => {
    const recipeIngredient = ['2 leeks', 'Thai dressing base (maple syrup - lime juice - fish sauce)', '1 pear'];

    const { ingredientSections } = await readRecipe(buildWebPage([buildSchemaRecipe({ recipeIngredient })]));

    expect(ingredientSections).toMatchObject([{ title: null, ingredients: { length: 3 } }]);
  });

  it('resolves an author that is defined in another script', async () => {
    const page = buildWebPage([buildSchemaRecipe({ author: { '@id': '#meg' } }), { '@id': '#meg', name: 'Meg' }]);

    expect((await readRecipe(page)).notes).toBe('Author: Meg');
  });

  it('merges repeated nodes and ignores links to other recipes', async () => {
    const page = buildWebPage([
      { '@type': 'Recipe', name: 'Leek Soup', aggregateRating: { ratingValue: 4 } },
      { '@type': 'Recipe', name: 'Related pie', url: 'https://example.com/pie' },
      RECIPE,
      RECIPE,
    ]);

    expect(await readRecipe(page)).toMatchObject({
      title: 'Leek soup',
      ingredients: ['2 leeks'],
      notes: 'Rating: 4/5',
    });
  });

  it('keeps two recipes with one name and different ingredients', async () => {
    const otherRecipe = buildSchemaRecipe({ recipeIngredient: ['3 potatoes'] });

    expect(await readTitles(buildWebPage([RECIPE, otherRecipe]))).toEqual(['Leek soup', 'Leek soup']);
  });

  it('reads each of several recipes', async () => {
    expect(await readTitles(buildWebPage([RECIPE, buildSchemaRecipe({ name: 'Rolls' })]))).toEqual([
      'Leek soup',
      'Rolls',
    ]);
  });
});
