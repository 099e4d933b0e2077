import * as fc from 'fast-check';

import { buildRecipeContent } from '@domain/recipes/content/build-recipe-content';
import type { RecipeContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { LABELS, listIngredientLines, parseRecipe } from '@test/support/recipe-text';

import { formatRecipeText } from '../format-recipe-text';
import { parseIngredientList } from '../parse-lists';

const SOUP: RecipeContent = {
  title: 'Tomato Soup',
  description: 'Best in August.',
  source: 'Gran',
  notes: 'Freezes well.',
  prepMinutes: 10,
  cookMinutes: 65,
  waitingMinutes: null,
  servings: 4,
  hasServingCount: true,
  yieldText: null,
  ingredientSections: parseIngredientList('1.5 kg tomatoes, halved\nTo serve:\nbasil'),
  stepSections: [
    { title: null, steps: [{ text: 'Roast the tomatoes.\nThey should char.', timerSeconds: 2700 }] },
    { title: 'To finish', steps: [{ text: 'Blend.', timerSeconds: null }] },
  ],
};

it('writes a recipe as a message', () => {
  expect(formatRecipeText(SOUP, LABELS)).toBe(`Tomato Soup

Best in August.

Servings: 4
Prep time: 10 min
Cook time: 1 hr 5 min
Source: Gran

INGREDIENTS
• 1½ kg tomatoes, halved

To serve:
• basil

METHOD
1. Roast the tomatoes.
   They should char. ⏱ 45 min

To finish:
2. Blend.

NOTES
Freezes well.

Shared from Hobnote`);
});

it('omits missing fields and empty sections', () => {
  const content = { ...buildRecipeContent({ title: 'Toast' }, LABELS), stepSections: [{ title: 'Empty', steps: [] }] };

  expect(formatRecipeText(content, LABELS)).toBe('Toast\n\nShared from Hobnote');
});

describe('pasting the text back', () => {
  const text = formatRecipeText(SOUP, LABELS);

  it.each([
    ['no change', text],
    ['CRLF line ends and a byte-order mark', `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['non-breaking spaces', text.replaceAll(' ', '\u00a0')],
    ['extra blank lines', `\n${text.replaceAll('\n', '\n\n')}\n`],
    ["a messenger's prefix", `[1/7/27, 6:02 PM] Anna: ${text}`],
    ['headings in another case', text.replace('INGREDIENTS', 'Ingredients').replace('METHOD', 'method')],
    ['other bullets', text.replaceAll('•', '-')],
    ['no indentation', text.replace(/^ +/gm, '')],
    ['a scale factor', formatRecipeText(SOUP, LABELS, 1.5)],
    ['a scale factor and other bullets', formatRecipeText(SOUP, LABELS, 1.5).replaceAll('•', '-')],
    ['no signature', text.replace('Shared from Hobnote', '')],
  ])('gives the same recipe with %s', (_name, variant) => {
    expect(parseRecipe(variant)).toMatchObject(SOUP);
  });

  it('keeps several blank lines in the notes', () => {
    const notes = 'Freezes well.\n\n\nTry it with basil.';
    expect(parseRecipe(formatRecipeText({ ...SOUP, notes }, LABELS)).notes).toBe(notes);
  });

  it('keeps the title below a greeting', () => {
    expect(parseRecipe(`Here you go!\n\n${text}`).title).toBe(SOUP.title);
  });

  it('gives the same recipe even where its text looks like markup, labels or headings', async () => {
    const word = fc.constantFrom(
      ...'Stir the sauce. crème 麻婆 🍅 1. 2 - • # *hot* _a_ [b](c) Ingredients METHOD NOTES Serves Tip: min ⏱'.split(
        ' ',
      ),
    );
    const line = fc.array(word, { minLength: 1, maxLength: 6 }).map((words) => words.join(' '));
    const paragraphs = fc
      .array(fc.tuple(line, fc.constantFrom('\n', '\n\n')), { minLength: 1, maxLength: 3 })
      .map((lines) => lines.flat().join('').trim());
    const ingredient = fc.record({
      quantity: fc.integer({ min: 1, max: 6000 }).map((twelfths) => twelfths / 12),
      quantityMax: fc.constantFrom(null, 600),
      unit: fc.constantFrom(null, 'g', 'tbsp', 'cup', 'cans'),
      name: fc.constantFrom('flour', 'red onions', 'crème fraîche', 'SAUCE'),
      note: fc.constantFrom(null, 'chopped', '(optional)'),
    });
    const step = fc.record({ text: paragraphs, timerSeconds: fc.option(fc.integer(RECIPE_LIMITS.timerSeconds)) });
    const rowCount = { minLength: 1, maxLength: 3 };
    const recipe = fc.record({
      title: line,
      description: fc.option(paragraphs),
      source: fc.option(line),
      notes: fc.option(paragraphs),
      yieldText: fc.option(line),
      prepMinutes: fc.option(fc.integer(RECIPE_LIMITS.minutes)),
      cookMinutes: fc.option(fc.integer(RECIPE_LIMITS.minutes)),
      waitingMinutes: fc.option(fc.integer(RECIPE_LIMITS.waitingMinutes)),
      stepSections: fc.array(fc.record({ title: fc.option(line), steps: fc.array(step, rowCount) }), { maxLength: 3 }),
    });
    const sections = fc.array(fc.record({ title: fc.option(line), ingredients: fc.array(ingredient, rowCount) }), {
      maxLength: 3,
    });

    const property = fc.property(
      recipe,
      sections,
      fc.option(fc.integer(RECIPE_LIMITS.servings)),
      (fields, ingredientSections, servingCount) => {
        const expected = { ...fields, servings: servingCount ?? 1, hasServingCount: servingCount !== null };

        const actual = parseRecipe(formatRecipeText({ ...expected, ingredientSections }, LABELS));

        expect(actual).toMatchObject({ ...expected, ingredients: listIngredientLines(ingredientSections) });
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 500 });
  });
});

it.each(['1 tbsp sugar - or honey', '400 g aubergine, (approx) 1 medium'])('reads back the note of %j', (line) => {
  const ingredientSections = parseIngredientList(line);

  expect(parseRecipe(formatRecipeText({ ...SOUP, ingredientSections }, LABELS))).toMatchObject({ ingredientSections });
});
