import * as fc from 'fast-check';
import omit from 'lodash/omit';

import { LimitExceededError } from '@domain/errors/errors';
import { MAX_RECIPE_TEXT_LENGTH } from '@domain/parsing/document/lines/text-limits';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { LABELS, parseRecipe } from '@test/support/recipe-text';

import { parseRecipeText } from '../parse-recipe-text';

const LISTS = 'Ingredients\n2 eggs\nMethod\nBoil the eggs.';

const MARKDOWN = `# Red Lentil Soup

My favourite lunch on a cold day.

- Serves 4-6
- Prep time: 10 min
- Cook time: 1 hr

## Ingredients
- Olive oil
- 200 g red lentils
- Yoghurt or cream of your choice, to serve (optional)

## Method
1. Fry the lentils in the oil.
2. Add water and simmer until soft.
`;
const PLAIN_TEXT = MARKDOWN.replace(/^(?:#+|-|\d\.) /gm, '');
const PART_HEADING = /^.*(?:Ingredients|Method)$/gm;

describe.each([
  ['Markdown', MARKDOWN],
  ['plain text', PLAIN_TEXT],
  ['Markdown without headings', MARKDOWN.replace(PART_HEADING, '')],
  ['plain text without headings', PLAIN_TEXT.replace(PART_HEADING, '')],
])('%s', (_name, text) => {
  it('gives every field', () => {
    expect(parseRecipe(text)).toMatchObject({
      title: 'Red Lentil Soup',
      description: 'My favourite lunch on a cold day.',
      servings: 4,
      yieldText: 'Serves 4-6',
      prepMinutes: 10,
      cookMinutes: 60,
      ingredients: ['Olive oil', '200 g red lentils', expect.stringMatching(/^Yoghurt/)],
      steps: ['Fry the lentils in the oil.', 'Add water and simmer until soft.'],
      notes: null,
    });
  });

  it.each([
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['CR line ends', text.replaceAll('\n', '\r')],
    ['a byte-order mark', `\ufeff${text}`],
    ['non-breaking spaces', text.replaceAll(' ', '\u00a0')],
    ['extra blank lines', `\n${text.replaceAll('\n', '\n \n\n')}`],
    [
      'upper-case labels and units',
      text.replace(/Ingredients|Method|Serves|\w+ time.*/g, (label) => label.toUpperCase()),
    ],
  ])('gives the same result with %s', (_variantName, variant) => {
    expect(omit(parseRecipe(variant), 'lines')).toEqual(omit(parseRecipe(text), 'lines'));
  });
});

describe('fields', () => {
  it.each([
    'Serves 2 | Prep 5 mins | Cook 20 mins',
    'Prep: 5 min, cook: 20 min, serves 2',
    '**Servings:** 2 **Prep time:** 5 minutes **Cooking time:** 20 minutes',
    '⏲️ Prep time: 5 min 🍳 Cook time: 20 min 🍽️ Servings: 2',
    'Prep Time\n5 mins\nCook Time:\n20 mins\nServings\n2',
    '2 servings · 5 min prep · 20 min cook',
    'Für 2 Personen\nArbeitszeit 5 Minuten\nKoch-/Backzeit 20 Minuten',
    'Préparation : 5 min - Cuisson : 20 min\nPour 2 personnes',
  ])('reads servings and times from %j', (fieldText) => {
    expect(parseRecipe(`Eggs\n${fieldText}\n${LISTS}`)).toMatchObject({
      servings: 2,
      prepMinutes: 5,
      cookMinutes: 20,
      description: null,
      notes: null,
    });
  });

  it.each([
    ['Ready in 25 minutes', { prepMinutes: null, cookMinutes: 25 }],
    ['Prep time: 1 week', { prepMinutes: null, notes: 'Prep time: 1 week' }],
    ['Rest time: 1 hour', { cookMinutes: null, waitingMinutes: 60, notes: null }],
    ['Serves seven', { servings: 7, hasServingCount: true }],
    ['Makes 500ml', { hasServingCount: false, yieldText: 'Makes 500ml' }],
    ['Yield: 1 loaf\nServings: 8', { servings: 8, notes: 'Yield: 1 loaf' }],
    ['Source: Gran', { source: 'Gran' }],
    ['By Jo Bloggs\nhttps://example.com/eggs', { source: 'https://example.com/eggs', notes: 'By Jo Bloggs' }],
    ['Tags: quick, Brunch\n#brunch #eggs', { tagNames: ['quick', 'Brunch', 'eggs'] }],
    [`Tags: ${'a'.repeat(61)}`, { tagNames: [], notes: `Tags: ${'a'.repeat(61)}` }],
  ])('reads %j before or after the lists', (fieldText, expected) => {
    expect(parseRecipe(`Eggs\n${fieldText}\n${LISTS}`)).toMatchObject(expected);
    expect(parseRecipe(`Eggs\n${LISTS}\n${fieldText}`)).toMatchObject({ ...expected, steps: ['Boil the eggs.'] });
  });

  it.each(['Makes a good lunch.', 'Cook this when you are tired.', 'Time to eat!'])(
    'keeps %j as text',
    (description) => {
      expect(parseRecipe(`Eggs\n${description}\n${LISTS}`)).toMatchObject({ description, hasServingCount: false });
    },
  );

  it('keeps a timed instruction as a step', () => {
    expect(parseRecipe(`Eggs\n${LISTS}\nBake 10 minutes`)).toMatchObject({
      cookMinutes: null,
      steps: ['Boil the eggs.', 'Bake 10 minutes'],
    });
  });

  it('does not take the first ingredient for the value of an empty label', () => {
    expect(parseRecipe('Eggs\nServings:\n2 eggs\n10 g butter\nFry the eggs.')).toMatchObject({
      hasServingCount: false,
      ingredients: ['2 eggs', '10 g butter'],
    });
  });
});

describe('title', () => {
  it.each(['3 Bean Salad', '15-minute noodles', 'Hello Dolly Bars', 'Roast chicken', 'Best eggs ever!'])(
    'reads %j above lists without headings',
    (title) => {
      expect(parseRecipe(`${title}\n2 eggs\n10 g butter\nFry the eggs.`).title).toBe(title);
    },
  );

  it('does not take an ingredient for the title', () => {
    expect(parseRecipe('2 eggs\n10 g butter\nFry the eggs.').ingredients).toEqual(['2 eggs', '10 g butter']);
  });

  it('keeps the whole of a 145-character title in the notes', () => {
    const title = `${'Very long '.repeat(14)}bread`;

    expect(parseRecipe(`${title}\n${LISTS}`).notes).toBe(`Full title: ${title}`);
  });
});

describe('other text', () => {
  it.each([
    'https://example.com/soup?serves=4',
    ' www.example.com\n',
    'example.com/soup',
    'Best Soup | Example https://example.com/soup',
    'Check out this recipe!\n30 minute curry\nhttps://example.com/curry',
  ])('reports %j as a link', (text) => {
    expect(parseRecipeText(text, LABELS)).toEqual({ kind: 'link' });
  });

  it.each([
    '',
    'Soup',
    'Ingredients\nMethod',
    'Shared from Hobnote',
    'Hi, are we still on for Friday?\nSee you at 7',
    'Agenda\n1. Budget\n2. Hiring\n3. Any other business',
    'Invoice 2231\n12 High Street\n3 items at 4.50',
  ])('asks for a review of %j', (text) => {
    expect(parseRecipe(text).needsReview).toBe(true);
  });

  it.each([
    ['characters', 'a'.repeat(MAX_RECIPE_TEXT_LENGTH + 1)],
    ['lines', '1 egg\n'.repeat(5001)],
    ['items on one line', `Ingredients: ${'1 egg, '.repeat(5001)}`],
  ])('rejects too many %s', (_name, text) => {
    expect(() => parseRecipeText(text, LABELS)).toThrow(LimitExceededError);
  });
});

it('keeps every word and leaves no row empty, in any order of lines', async () => {
  const template = fc.constantFrom(
    ...['Ingredients', '## Method', 'Notes', 'Tips', '---', '', 'Step 2', '1', 'Serves 4', 'Shared from Hobnote'],
    ...['@', '# @', '## @', '**@**', '@:', '- @', '  @', '1. @', '2 g @', 'Stir the @.', 'Hi @,', 'Note: @'],
    ...['Title: @', 'Subject: @', 'Source: @', 'Tags: @', 'Yield: @', 'Cook time: @', 'Description: @', 'Author: @'],
    ...['Ingredients: @, 2 eggs', 'Ingredients for the @', 'Method (@)', 'Notes (@)', 'Serves 4 @', 'Prep 5 min (@)'],
  );
  const property = fc.property(fc.array(template, { minLength: 4, maxLength: 20 }), (templates) => {
    const text = templates.map((line, index) => line.replace('@', `zq${String.fromCharCode(97 + index)}x`)).join('\n');
    fc.pre(parseRecipeText(text, LABELS).kind === 'recipe');

    const recipe = parseRecipe(text);

    const json = JSON.stringify({
      ...recipe,
      lines: recipe.lines.filter(({ role }) => role === 'leftOut'),
    }).toLowerCase();
    expect((text.match(/zq.x/g) ?? []).filter((word) => !json.includes(word))).toEqual([]);
    expect([recipe.title, ...recipe.ingredients, ...recipe.steps]).not.toContain('');
    expect(recipe.title.length).toBeLessThanOrEqual(RECIPE_LIMITS.titleLength);
  });
  await fc.assert(property, { seed: 7, numRuns: 500 });
});

it('leaves out, for review, text within the length limit that exceeds the notes', () => {
  const result = parseRecipeText('word '.repeat(MAX_RECIPE_TEXT_LENGTH / 5), LABELS);
  expect(result).toMatchObject({ needsReview: true, lines: [{ role: 'leftOut' }] });
});
