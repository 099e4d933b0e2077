import { buildRecipeKeeperPage, buildRecipeKeeperRecipe } from '@test/builders/foreign-file-builders';

import { readRecipe, readTitles } from './read-test-file';

const buildPage = (fields: Parameters<typeof buildRecipeKeeperRecipe>[0]) =>
  buildRecipeKeeperPage([buildRecipeKeeperRecipe(fields)]);

const PHOTOS_HTML = `<img src="images/a.jpg" class="recipe-photo"/>
  <img src="images/a.jpg" itemprop=photo0 /><img src="images/b.jpg" itemprop=photo1 />`;

describe('Recipe Keeper', () => {
  it('carries over every field', async () => {
    const page = buildPage({
      title: 'Meg&#39;s soup',
      extraHtml: `<meta content="True" itemprop="recipeIsFavourite"><meta content="4" itemprop="recipeRating">
        <span itemprop="recipeCourse">Starter</span><span>, Lunch</span><meta content="Lunch" itemprop="recipeCourse">
        <meta content="Soup" itemprop="recipeCategory"><meta content="Family" itemprop="recipeCollection">
        <span itemprop="recipeSource"><a href="https://example.com/soup">example.com</a></span>
        <span itemprop="recipeYield">4 servings</span>
        <meta content="PT0S" itemprop="prepTime"><meta content="PT15M" itemprop="cookTime">
        <div itemprop="recipeNotes"><p>Freezes well.</p><p>Serve hot.</p></div>
        <div>Total Fat: 2.5g <meta content="2.5" itemprop="recipeNutTotalFat"></div>
        <meta content="90" itemprop="recipeNutCalories">`,
    });

    expect(await readRecipe({ 'recipes.html': page })).toMatchObject({
      title: "Meg's soup",
      isFavourite: true,
      tagNames: ['Starter', 'Lunch', 'Soup', 'Family'],
      source: 'https://example.com/soup',
      servings: 4,
      prepMinutes: null,
      cookMinutes: 15,
      rating: 4,
      notes: 'Freezes well.\nServe hot.\n\nNutrition:\nTotal Fat: 2.5g\nCalories: 90',
    });
  });

  it('reads headings that are bold, in upper case or end in a colon, and removes step numbers', async () => {
    const page = buildPage({
      ingredients: ['<b>Green part</b>', '2 leeks', 'CROUTONS', '&#188; cup bread', 'On top:', '1 tbsp cream'],
      directions: ['1. Slice.', '', '2. Simmer at &lt;90&#176;C.'],
    });

    expect(await readRecipe({ 'recipes.html': page })).toMatchObject({
      ingredients: ['# Green part', '2 leeks', '# CROUTONS', '¼ cup bread', '# On top', '1 tbsp cream'],
      steps: ['Slice.', 'Simmer at <90°C.'],
    });
  });

  it('reads each photo once, from beside a page of any name', async () => {
    const recipe = await readRecipe({
      'Export/Mine.html': buildPage({ extraHtml: PHOTOS_HTML }),
      'Export/images/a.jpg': Uint8Array.of(1),
      'Export/images/b.jpg': Uint8Array.of(2),
    });

    expect(recipe).toMatchObject({ images: [Uint8Array.of(1), Uint8Array.of(2)], unreadableImageCount: 0 });
  });

  it('counts the missing photos of a page without its archive', async () => {
    expect(await readRecipe(buildPage({ extraHtml: PHOTOS_HTML }))).toMatchObject({
      images: [],
      unreadableImageCount: 2,
    });
  });

  it('confines unclosed markup to its own recipe', async () => {
    const page = buildRecipeKeeperPage([
      buildRecipeKeeperRecipe({ title: 'First', extraHtml: '<div><!--' }),
      buildRecipeKeeperRecipe({ title: 'Second' }),
    ]);

    expect(await readTitles({ 'recipes.html': page })).toEqual(['First', 'Second']);
  });
});
