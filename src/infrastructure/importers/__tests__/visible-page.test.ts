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
import { readWebPage } from '../web-page/read-web-page';

const EXPECTED_RECIPE = { title: 'Leek soup', ingredients: INGREDIENT_LINES, steps: STEP_LINES };
const NAMED_INGREDIENTS_HTML = buildList('ul', INGREDIENT_LINES, 'class="recipeIngredients"');
const NAMED_STEPS_HTML = buildList('ul', STEP_LINES, 'class="card__instructions"');
const NOTE = 'It keeps for three days in the fridge.';

const readArticle = (articleHtml: string, headHtml?: string) => readRecipe(buildArticlePage(articleHtml, headHtml));

function buildRows(buildRow: (amount: string, name: string) => string): string {
  return buildRow('2', 'leeks') + buildRow('30 g', 'butter') + buildRow('500 ml', 'stock');
}

describe('a page without structured data', () => {
  it.each([
    ['under headings', INGREDIENTS_HTML + STEPS_HTML],
    ['after an unclosed menu', `<div><nav></div>${INGREDIENTS_HTML}${STEPS_HTML}<nav></nav>`],
    ['after a script that holds a tag', `<script>write('<svg>')</script>${INGREDIENTS_HTML}${STEPS_HTML}</svg>`],
    ['under a heading with scale buttons', INGREDIENTS_HTML.replace('</h2>', ' 1x 2x 3x</h2>') + STEPS_HTML],
    [
      'between lists of nested comments',
      ['', INGREDIENTS_HTML + STEPS_HTML, ''].join('<ol class="comment-list"><li><ol><li>Yum</ol><li>Add 2 eggs.</ol>'),
    ],
    ['in named elements', NAMED_INGREDIENTS_HTML + NAMED_STEPS_HTML],
    ['with the steps first', NAMED_STEPS_HTML + NAMED_INGREDIENTS_HTML],
    ['with the steps in a closed tab', `${NAMED_INGREDIENTS_HTML}<div style="display:none">${NAMED_STEPS_HTML}</div>`],
    ['as bare paragraphs', `<p>${INGREDIENT_LINES.join('<br>')}</p><p>${STEP_LINES.join('</p><p>')}</p>`],
    ['in a shadow tree', `<template shadowrootmode="open">${INGREDIENTS_HTML}${STEPS_HTML}</template>`],
    [
      'with a hidden copy in other units',
      NAMED_INGREDIENTS_HTML +
        buildList('ul', ['1 oz butter', '2 cups stock'], 'class="ingredients hidden"') +
        STEPS_HTML,
    ],
  ])('reads lists %s', async (_name, articleHtml) => {
    expect(await readArticle(articleHtml)).toMatchObject(EXPECTED_RECIPE);
  });

  it.each([
    [
      'table cells with the amount last',
      `<table>${buildRows((amount, name) => `<tr><td>${name}<td>${amount}</tr>`)}</table>`,
    ],
    ['nested blocks', buildRows((amount, name) => `<div><div>${amount}</div><div>${name}</div></div>`)],
    [
      'adjacent spans',
      buildRows((amount, name) => `<p><span class="a">${amount}</span><span class="b">${name}</span></p>`),
    ],
    ['links', buildRows((amount, name) => `<p><a href="/shop">${amount} ${name}</a></p>`)],
    [
      'rows with text for screen readers',
      buildRows((amount, name) => `<p><i class="sr-only">Tick</i>${amount} ${name}</p>`),
    ],
  ])('reads ingredients from %s', async (_name, rowsHtml) => {
    expect(await readArticle(`<h2>Ingredients</h2>${rowsHtml}${STEPS_HTML}`)).toMatchObject(EXPECTED_RECIPE);
  });

  it.each([
    ['Zutaten', ['200 g Mehl', '300 ml Milch'], 'Zubereitung', 'Das Mehl mit der Milch verrühren.'],
    ['Ingrédients', ['200 g farine', '300 ml lait'], 'Préparation', 'Mélangez la farine et le lait.'],
    ['Ingredientes', ['200 g harina', '300 ml leche'], 'Preparación', 'Mezcla la harina con la leche.'],
    ['Ingredienti', ['200 g farina', '300 ml latte'], 'Preparazione', 'Mescolate la farina con il latte.'],
    ['Ingrediënten', ['200 g bloem', '300 ml melk'], 'Bereiding', 'Meng de bloem met de melk.'],
  ])('reads lists under "%s"', async (ingredientsHeading, ingredients, stepsHeading, step) => {
    const articleHtml = `<h2>${ingredientsHeading}</h2>${buildList('ul', ingredients)}<h2>${stepsHeading}</h2><p>${step}</p>`;

    expect(await readArticle(articleHtml)).toMatchObject({ ingredients, steps: [step] });
  });

  it('keeps a whole number apart from a superscript fraction', async () => {
    const { ingredients } = await readArticle(
      INGREDIENTS_HTML.replace('2 leeks', '1<sup>1</sup>/<sub>2</sub> leeks') + STEPS_HTML,
    );

    expect(ingredients[0]).toBe('1½ leeks');
  });

  it('reads the servings and the times', async () => {
    const fieldsHtml = buildList('ul', ['Serves 4', 'Prep time: 10 min', 'Cook time: 20 min', 'Total time: 2 h']);

    expect(await readArticle(fieldsHtml + INGREDIENTS_HTML + STEPS_HTML)).toMatchObject({
      servings: 4,
      prepMinutes: 10,
      cookMinutes: 20,
      waitingMinutes: 90,
    });
  });

  it("takes the recipe card's notes, and not the article's tips", async () => {
    const tipsHtml = '<h2>Tips</h2><p>My grandmother always bought her leeks at the market.</p>';

    const { notes } = await readArticle(
      `${tipsHtml}${INGREDIENTS_HTML}${STEPS_HTML}<p class="recipe-notes">${NOTE}</p>`,
    );

    expect(notes).toBe(NOTE);
  });

  it("prefers the recipe card's title to the article's", async () => {
    const { title } = await readArticle(`<h2 class="recipe-name">Welsh leek soup</h2>${INGREDIENTS_HTML}${STEPS_HTML}`);

    expect(title).toBe('Welsh leek soup');
  });

  it('finds no recipe in an article about something else', () => {
    const page = buildArticlePage(
      `<p>We moved house in May.</p>${buildList('ol', ['Pack the boxes.', 'Call the van.'])}`,
    );

    expect(readWebPage(page, '', async () => null)).toBeNull();
  });
});

describe('a page with several components', () => {
  const CROUTON_LINES = ['200 g bread', '2 tbsp olive oil'];
  const CROUTON_STEP = 'Cut the bread into cubes and fry them in the oil.';
  const CROUTONS_HTML = `<h2>Ingredients</h2>${buildList('ul', CROUTON_LINES)}<h2>Method</h2>${buildList('ol', [CROUTON_STEP])}`;
  const COMPONENTS_HTML = `<h2>The base</h2>${INGREDIENTS_HTML}${STEPS_HTML}<h2>Croutons</h2>${CROUTONS_HTML}`;

  it.each([
    ['repeats both headings', COMPONENTS_HTML],
    ['has only their names', COMPONENTS_HTML.replace(/<h2>(?:Ingredients|Method)<\/h2>/g, '')],
  ])('gives each a section when it %s', async (_name, articleHtml) => {
    expect(await readArticle(articleHtml)).toMatchObject({
      title: 'Leek soup',
      ingredients: ['# The base', ...INGREDIENT_LINES, '# Croutons', ...CROUTON_LINES],
      steps: ['# The base', ...STEP_LINES, '# Croutons', CROUTON_STEP],
    });
  });

  it('reads components without names', async () => {
    expect(await readArticle(INGREDIENTS_HTML + STEPS_HTML + CROUTONS_HTML)).toMatchObject({
      title: 'Leek soup',
      ingredients: [...INGREDIENT_LINES, ...CROUTON_LINES],
      steps: [...STEP_LINES, CROUTON_STEP],
    });
  });

  it('reads a component of one ingredient', async () => {
    const { ingredients } = await readArticle(COMPONENTS_HTML.replace('<li>2 tbsp olive oil</li>', ''));

    expect(ingredients.slice(-2)).toEqual(['# Croutons', '200 g bread']);
  });

  it('does not take a copy of the recipe for a component', async () => {
    expect(await readArticle((INGREDIENTS_HTML + STEPS_HTML).repeat(2))).toMatchObject(EXPECTED_RECIPE);
  });
});

describe('JSON-LD beside a visible recipe', () => {
  function readWithJsonLd(articleHtml: string, fields: Record<string, unknown> = {}) {
    const node = buildSchemaRecipe({ recipeIngredient: INGREDIENT_LINES, recipeInstructions: STEP_LINES, ...fields });
    return readArticle(articleHtml, `<script type="application/ld+json">${JSON.stringify(node)}</script>`);
  }

  it('gains the ingredient groups', async () => {
    const groupsHtml = `<h3>Base</h3>${buildList('ul', ['2 leeks, sliced', '30 g butter'])}<h3>Liquid</h3>${buildList('ul', ['500 ml stock'])}`;

    const { ingredients } = await readWithJsonLd(`<h2>Ingredients</h2>${groupsHtml}${STEPS_HTML}`);

    expect(ingredients).toEqual(['# Base', '2 leeks', '30 g butter', '# Liquid', '500 ml stock']);
  });

  it('gains the notes', async () => {
    expect((await readWithJsonLd(`${INGREDIENTS_HTML}${STEPS_HTML}<h2>Notes</h2><p>${NOTE}</p>`)).notes).toBe(NOTE);
  });

  it.each([
    ['steps', { recipeInstructions: [] }],
    ['ingredients', { recipeIngredient: [] }],
    ['amounts', { recipeIngredient: ['leeks', 'butter', 'stock'] }],
    ['steps in place of broken markup', { recipeInstructions: '[{' }],
    ['breaks between steps', { recipeInstructions: STEP_LINES.join('') }],
    ['ends of steps', { recipeInstructions: ['Slice the…', 'Add the…'] }],
  ])('gains missing %s', async (_name, fields) => {
    expect(await readWithJsonLd(INGREDIENTS_HTML + STEPS_HTML, fields)).toMatchObject(EXPECTED_RECIPE);
  });

  it('gains the ingredients that its steps use', async () => {
    const lines = [...INGREDIENT_LINES, '3 potatoes', '100 ml cream', '1 tbsp parsley'];
    const steps = [...STEP_LINES, 'Add the potatoes, then stir in the cream and the parsley.'];
    const articleHtml = `<h2>Ingredients</h2>${buildList('ul', lines)}<h2>Method</h2>${buildList('ol', steps)}`;

    expect((await readWithJsonLd(articleHtml, { recipeInstructions: steps })).ingredients).toEqual(lines);
  });

  it.each([
    ['other units', ['1 oz butter', '2 cups stock', '2 tbsp butter', '1 pint stock', '1 lb leeks']],
    ['foods that no step uses', ['3 potatoes', '100 ml cream', '1 tbsp parsley', '2 eggs', '200 g flour']],
  ])('keeps its ingredients when the visible list also has %s', async (_name, otherLines) => {
    const articleHtml = `<h2>Ingredients</h2>${buildList('ul', [...INGREDIENT_LINES, ...otherLines])}${STEPS_HTML}`;

    expect((await readWithJsonLd(articleHtml)).ingredients).toEqual(INGREDIENT_LINES);
  });

  it('keeps its steps when the visible list runs on into the article', async () => {
    const articleLines = [
      'A heavy pan with thick walls gives gentler heat, which matters more here than any costly gadget does.',
      'Winter crops taste sweeter after frost, although smaller spring ones need far less washing beforehand.',
    ];
    const articleHtml = `${INGREDIENTS_HTML}<h2>Method</h2>${buildList('ol', [...STEP_LINES, ...articleLines])}`;

    expect((await readWithJsonLd(articleHtml)).steps).toEqual(STEP_LINES);
  });

  it('gains nothing from another recipe', async () => {
    const fields = { recipeIngredient: ['200 g flour', '3 eggs'], recipeInstructions: [] };

    expect((await readWithJsonLd(INGREDIENTS_HTML + STEPS_HTML, fields)).steps).toEqual([]);
  });
});

it.each([
  ["the site's name first", '<title>Nan at Home: Leek soup</title><h1><a href="/">Nan at Home</a></h1>'],
  ['the title of all pages', '<title>Recipes - Hollow Farm</title>'],
])('takes the title from the heading of a page with %s', async (_name, headHtml) => {
  expect(await readRecipe(`<html>${headHtml}<h2>Leek soup</h2>${INGREDIENTS_HTML}${STEPS_HTML}</html>`)).toMatchObject(
    EXPECTED_RECIPE,
  );
});

it('joins a name to the "to taste" in the box beside it', async () => {
  const buildRow = (amount: string, name: string) => `<div><p>${name}</p><p>${amount}</p></div>`;
  const { ingredients } = await readArticle(
    `<h2>Ingredients</h2>${buildRows(buildRow)}${buildRow('to taste', 'salt')}${STEPS_HTML}`,
  );

  expect(ingredients).toEqual([...INGREDIENT_LINES, 'salt, to taste']);
});
