import { buildSchemaRecipe } from '@test/builders/foreign-file-builders';
import {
  buildArticlePage,
  buildList,
  INGREDIENT_LINES,
  INGREDIENTS_HTML,
  STEP_LINES,
  STEPS_HTML,
} from '@test/builders/page-builders';

import { readRecipe } from './read-test-file';

async function readIngredients(listHtml: string) {
  return (await readRecipe(buildArticlePage(`<h2>Ingredients</h2>${listHtml}${STEPS_HTML}`))).ingredients;
}

async function readSteps(stepsHtml: string) {
  return (await readRecipe(buildArticlePage(INGREDIENTS_HTML + stepsHtml))).steps;
}

it('starts an ingredient at each check box', async () => {
  const lines = [...INGREDIENT_LINES, 'salt'];
  const labelsHtml = lines.map((line) => `<label><input type="checkbox"> ${line}</label>`).join('');

  expect(await readIngredients(labelsHtml)).toEqual(lines);
});

it('keeps linked ingredients without amounts at the end of a list', async () => {
  const lines = [...INGREDIENT_LINES, 'salt', 'pepper'];
  const links = lines.map((line) => `<a href="/foods">${line}</a>`);

  expect(await readIngredients(buildList('ul', links))).toEqual(lines);
});

it('reads a sentence in the last column of a table as the note of its ingredient', async () => {
  const tableHtml = `<table><tr><td>leeks<td>400 g<td>Only the white parts are used.</tr><tr><td>butter<td>30 g</tr></table>`;

  expect(await readIngredients(tableHtml)).toEqual(['400 g leeks, Only the white parts are used.', '30 g butter']);
});

it('ignores text for screen readers under a prefixed class', async () => {
  const items = STEP_LINES.map((line) => `<span class="u-sr-only">Next step</span>${line}`);

  expect(await readSteps(buildList('ol', items))).toEqual(STEP_LINES);
});

it('reads repeated steps without a heading once', async () => {
  const steps = [...STEP_LINES, 'Blend the soup until smooth.'];

  expect(await readSteps(buildList('ol', steps).repeat(2))).toEqual(steps);
});

it('continues the steps under a caption that ends with "ingredients"', async () => {
  const lastStep = 'Add 2 tbsp of cream and blend the soup until smooth.';

  expect(await readSteps(`${STEPS_HTML}<h3>Step 4 Blend all the ingredients</h3><p>${lastStep}</p>`)).toEqual([
    ...STEP_LINES,
    '# Step 4 Blend all the ingredients',
    lastStep,
  ]);
});

it('adds the one measured food that the structured data lacks', async () => {
  const json = JSON.stringify(buildSchemaRecipe({ recipeIngredient: INGREDIENT_LINES.slice(1) }));
  const html = buildArticlePage(INGREDIENTS_HTML + STEPS_HTML, `<script type="application/ld+json">${json}</script>`);

  expect((await readRecipe(html)).ingredients).toEqual(INGREDIENT_LINES);
});
