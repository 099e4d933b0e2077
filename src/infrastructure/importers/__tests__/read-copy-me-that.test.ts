import { buildCopyMeThatPage } from '@test/builders/app-export-builders';
import { encodeText } from '@test/builders/foreign-file-builders';

import { readRecipe } from './read-test-file';

it('carries over every field', async () => {
  const page = buildCopyMeThatPage(`<div id = "description">Warming.</div>
    <div id = "link">Adapted from <a id = "original_link" href = "https://example.com/soup">example.com</a></div>
    <img class= "recipeImage" src = "images/soup.jpg"><span class = "recipeCategory">soup</span>
    <span id="made_this">I made this.</span><span id="starred">Is starred.</span><span id = "ratingValue">4</span>
    <a id="recipeYield">6</a><li class = "recipeNote">Freezes well.</li>
    <div class = "recipeIngredient_subheader">Croutons</div><li class= "recipeIngredient">100 g bread</li>`);

  expect(await readRecipe({ 'recipes.html': page, 'images/soup.jpg': 'a' })).toMatchObject({
    description: 'Warming.',
    source: 'https://example.com/soup',
    tagNames: ['soup', 'I made this'],
    isFavourite: true,
    rating: 4,
    servings: 6,
    notes: 'Freezes well.',
    ingredients: ['2 leeks', '# Croutons', '100 g bread'],
    images: [encodeText('a')],
  });
});
