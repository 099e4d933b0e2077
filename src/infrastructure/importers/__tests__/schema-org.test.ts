import { buildSchemaRecipe } from '@test/builders/foreign-file-builders';

import { readRecipe } from './read-test-file';

const readSchemaRecipe = (fields: Record<string, unknown>) => readRecipe(JSON.stringify(buildSchemaRecipe(fields)));
const buildStep = (text?: string, name?: string) => ({ '@type': 'HowToStep', text, name });
const buildSection = (name: string, itemListElement?: unknown) => ({ '@type': 'HowToSection', name, itemListElement });

describe('schema.org instructions', () => {
  it.each([
    ['one string of lines', 'Slice it.\r\n\r\nFry it.'],
    ['one string of HTML', '<ol><li>Slice <a href="/x">it</a>.</li><li>Fry it.</li></ol>'],
    ['one string of encoded HTML', '&lt;p&gt;Slice it.&lt;br /&gt;Fry&amp;nbsp;it.&lt;/p&gt;'],
    ['one line with numbers', '1. Slice it. 2. Fry it.'],
    ['one step of several lines', buildStep('Slice it.\nFry it.')],
    ['nested arrays', [['Slice it.'], null, ['Fry it.']]],
    [
      'an ItemList',
      { '@type': 'ItemList', itemListElement: [{ '@type': 'ListItem', item: buildStep('Slice it.') }, 'Fry it.'] },
    ],
    ['steps of directions', [{ ...buildStep(), itemListElement: { text: 'Slice it.' } }, 'Fry it.']],
    ['steps with only a name', [buildStep(undefined, 'Slice it.'), buildStep('', 'Fry it.')]],
    ['steps named by number', [buildStep('Slice it.', 'Step 1'), buildStep('Fry it.', '2. Schritt')]],
    ['steps named by their start', [buildStep('Slice it.', 'Sli…'), buildStep('Fry it.', 'Fry')]],
    ['steps that share a name', [buildStep('Slice it.', 'Method'), buildStep('Fry it.', 'Method')]],
  ])('reads %s', async (_name, recipeInstructions) => {
    expect((await readSchemaRecipe({ recipeInstructions })).steps).toEqual(['Slice it.', 'Fry it.']);
  });

  it.each([
    ['HowToSections', [buildSection('Dough', [buildStep('Knead.')]), buildSection('Filling', buildStep('Fry.'))]],
    ['sections followed by their steps', [buildSection('Dough'), 'Knead.', buildSection('Filling'), 'Fry.']],
    ['the names of all steps', [buildStep('Knead.', 'Dough'), buildStep('Fry.', 'Filling:')]],
    ['HTML headings', '<h3>Dough</h3><p>Knead.</p><p><strong>Filling</strong></p><p>Fry.</p>'],
  ])('makes sections of %s', async (_name, recipeInstructions) => {
    expect((await readSchemaRecipe({ recipeInstructions })).steps).toEqual(['# Dough', 'Knead.', '# Filling', 'Fry.']);
  });

  it('keeps the name of a step in a section before its text', async () => {
    const recipeInstructions = [buildSection('Dough', [buildStep('Knead.', 'By hand'), buildStep('Rest.')])];

    expect((await readSchemaRecipe({ recipeInstructions })).steps).toEqual(['# Dough', 'By hand: Knead.', 'Rest.']);
  });

  it('keeps the tips of a step that also has a text', async () => {
    const itemListElement = [{ text: 'Knead.' }, { '@type': 'HowToTip', text: 'Wet your hands.' }];
    const recipeInstructions = [{ ...buildStep('Knead.'), itemListElement }, 'Rest.'];

    expect((await readSchemaRecipe({ recipeInstructions })).steps).toEqual(['Knead.\nWet your hands.', 'Rest.']);
  });

  it('joins a text that is split at its commas', async () => {
    const recipeInstructions = [{ '@type': 'HowToStep', text: ['Wash', 'dry and slice.'] }];

    expect((await readSchemaRecipe({ recipeInstructions })).steps).toEqual(['Wash, dry and slice.']);
  });

  it('keeps angle brackets that are not tags', async () => {
    const text = 'Heat to <90°C for <a minute, then add salt <optional> if >2 people eat.';

    expect((await readSchemaRecipe({ recipeInstructions: text })).steps).toEqual([text]);
  });

  it('keeps the query of a URL', async () => {
    const text = 'See https://example.com/?a=1&region=uk&times=2 for more.';

    expect((await readSchemaRecipe({ recipeInstructions: text })).steps).toEqual([text]);
  });
});

describe('schema.org ingredients', () => {
  it.each([
    ['a list that the page has twice', ['½ cup rice', '2 leeks', '½ cup rice', '2 leeks']],
    ['one string', '½ cup rice\n2 leeks'],
    ['items with a template’s line breaks', ['½\n  cup\n  rice', '2 leeks']],
    ['entities that are encoded twice', ['&amp;frac12; cup rice', '<span>2</span>&#32;leeks']],
    [
      'PropertyValues',
      [
        { value: 0.5, unitText: 'cup', name: 'rice' },
        { requiredQuantity: 2, name: 'leeks' },
      ],
    ],
  ])('reads %s', async (_name, recipeIngredient) => {
    expect((await readSchemaRecipe({ recipeIngredient })).ingredients).toEqual(['½ cup rice', '2 leeks']);
  });
});

describe('other schema.org fields', () => {
  it.each([
    [4, 4, null],
    [['4', '4 servings'], 4, null],
    [['4', '4-6 servings'], 4, '4-6 servings'],
    [['12', '1 loaf'], 12, '12, 1 loaf'],
    [{ '@type': 'QuantitativeValue', value: 8, unitText: 'rolls' }, 8, '8 rolls'],
    [{ minValue: 4, maxValue: 6 }, 4, '4-6'],
  ])('reads the yield %j', async (recipeYield, servings, yieldText) => {
    expect(await readSchemaRecipe({ recipeYield })).toMatchObject({ servings, yieldText });
  });

  it.each([
    ['P0DT1H30M', 90, null],
    [['PT20M'], 20, null],
    [25, 25, null],
    [{ '@type': 'Duration', minValue: 'PT20M', maxValue: 'PT30M' }, 20, 'Cook time: 20 min – 30 min'],
    ['overnight', null, 'Cook time: overnight'],
  ])('reads the time %j', async (cookTime, cookMinutes, notes) => {
    expect(await readSchemaRecipe({ cookTime })).toMatchObject({ cookMinutes, notes });
  });

  it.each(['P1H30M', 'PT1H30', 'PT90 minutes'])('reads the malformed duration %s', async (cookTime) => {
    expect((await readSchemaRecipe({ cookTime })).cookMinutes).toBe(90);
  });

  it('makes tags of categories and cuisines only', async () => {
    const recipe = await readSchemaRecipe({
      recipeCategory: 'Soup, Lunch,',
      recipeCuisine: ['Welsh'],
      keywords: 'easy',
    });

    expect(recipe.tagNames).toEqual(['Soup', 'Lunch', 'Welsh']);
  });

  it('makes notes of the properties that have no field', async () => {
    const recipe = await readSchemaRecipe({
      keywords: 'best soup,easy soup',
      author: [{ name: 'Meg' }, 'Tom'],
      aggregateRating: { ratingValue: '8,456', bestRating: 10 },
      suitableForDiet: 'https://schema.org/GlutenFreeDiet',
      nutrition: { '@type': 'NutritionInformation', calories: 90, saturatedFatContent: '1 g', fiberContent: null },
    });

    expect(recipe.notes?.split('\n\n')).toEqual([
      'Author: Meg, Tom',
      'Rating: 8.46/10',
      'Diet: Gluten free',
      'Keywords: best soup, easy soup',
      'Nutrition:\nCalories: 90\nSaturated fat: 1 g',
    ]);
  });

  it('reads an embedded image and ignores a linked one', async () => {
    const recipe = await readSchemaRecipe({
      image: ['https://example.com/a.jpg', { url: 'data:image/png;base64,AQI=' }],
    });

    expect(recipe).toMatchObject({ images: [Uint8Array.of(1, 2)], unreadableImageCount: 0 });
  });
});

describe('lists in unofficial shapes', () => {
  const steps = [{ text: 'Mix.' }, { text: 'Bake.' }];

  it.each([
    ['a HowTo', { '@type': 'HowTo', step: steps }],
    ['a section with the key "steps"', [{ '@type': 'HowToSection', steps }]],
    ['one string with step labels', 'Step 1 Mix. Step 2 Bake.'],
  ])('reads the steps of %s', async (_name, recipeInstructions) => {
    const recipe = await readRecipe(JSON.stringify(buildSchemaRecipe({ recipeInstructions })));

    expect(recipe.steps).toEqual(['Mix.', 'Bake.']);
  });

  it('reads an ingredient with the keys "quantity" and "ingredient"', async () => {
    const recipeIngredient = [{ quantity: '1 cup', ingredient: 'milk' }];

    const recipe = await readRecipe(JSON.stringify(buildSchemaRecipe({ recipeIngredient })));

    expect(recipe.ingredients).toEqual(['1 cup milk']);
  });
});
