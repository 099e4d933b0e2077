import { LimitExceededError } from '@domain/errors/errors';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { LABELS, listIngredientLines, listStepLines } from '@test/support/recipe-text';

import { buildRecipeContent } from '../build-recipe-content';
import type { ExtraField, RawRecipe } from '../raw-recipe';

function buildContent(raw: RawRecipe) {
  return buildRecipeContent(raw, LABELS);
}

describe('yield', () => {
  it.each([
    ['4', 4, null],
    ['Serves : 4', 4, null],
    ['6 SERVINGS', 6, null],
    ['4 Portionen', 4, null],
    ['Serves 4-6', 4, 'Serves 4-6'],
    ['Serves four', 4, 'Serves four'],
    ['12 rolls', 12, '12 rolls'],
    ['2 dozen', 24, '2 dozen'],
    ['1 cake (8 servings)', 8, '1 cake (8 servings)'],
  ])('reads %j as %i servings', (text, servings, yieldText) => {
    expect(buildContent({ yieldText: text })).toMatchObject({ servings, hasServingCount: true, yieldText });
  });

  it.each(['500ml', '500 ML', '900g loaf', '2 loaves', 'One 9-inch pie', '150 sweets', 'plenty'])(
    'keeps %j as text with no serving count',
    (yieldText) => {
      expect(buildContent({ yieldText })).toMatchObject({ servings: 1, hasServingCount: false, yieldText });
    },
  );

  it.each(['', ' ', '0', 'Servings:', undefined])('reads %j as no yield', (yieldText) => {
    expect(buildContent({ yieldText })).toMatchObject({ servings: 1, hasServingCount: false, yieldText: null });
  });
});

describe('times', () => {
  it.each([
    [{ prepTime: '1 1/2 hr', cookTime: '55' }, 90, 55, null],
    [{ totalTime: '40 min' }, null, 40, null],
    [{ prepTime: 'PT0S', cookTime: '0 min', totalTime: 'PT40M' }, null, 40, null],
    [{ prepTime: '10 min', cookTime: '0' }, 10, null, null],
    [{ prepTime: '10 min', cookTime: '0 min' }, 10, 0, null],
    [{ prepTime: 'PT10M', cookTime: 'PT20M', totalTime: 'PT30M' }, 10, 20, null],
    [{ prepTime: 'PT10M', cookTime: 'PT20M', totalTime: 'PT25M' }, 10, 20, 'Total time: 25 min'],
    [{ prepTime: '1 week' }, null, null, 'Prep time: 1 week'],
    [{ cookTime: '20-25 min' }, null, 20, 'Cook time: 20-25 min'],
    [{ prepTime: '5 min plus chilling' }, 5, null, 'Prep time: 5 min plus chilling'],
    [{ cookTime: 'overnight' }, null, null, 'Cook time: overnight'],
  ])('reads %j', (raw, prepMinutes, cookMinutes, notes) => {
    expect(buildContent(raw)).toMatchObject({ prepMinutes, cookMinutes, notes });
  });

  it.each([
    [{ prepTime: '1 h', cookTime: '15 min', totalTime: '22 h 15 min' }, 15, 1260, null],
    [{ totalTime: '1 week' }, null, 10_080, null],
    [{ waitingTime: '2 h', totalTime: '2 h 30 min' }, 30, 120, null],
    [{ cookTime: '20', waitingTime: '60', totalTime: '20' }, 20, 60, null],
    [{ cookTime: '20', waitingTime: 'overnight' }, 20, null, 'Waiting time: overnight'],
    [{ cookTime: '20-25 min', totalTime: '25 min' }, 20, null, 'Cook time: 20-25 min\nTotal time: 25 min'],
  ])('reads the waiting time of %j', (raw, cookMinutes, waitingMinutes, notes) => {
    expect(buildContent(raw)).toMatchObject({ cookMinutes, waitingMinutes, notes });
  });
});

describe('lists', () => {
  const salt = { quantity: 0, quantityMax: null, unit: '', name: ' salt ', note: '' };

  it('accepts headings, lines and split ingredients in one list', () => {
    const { ingredientSections } = buildContent({ ingredientLines: [{ heading: 'Base' }, '- 2 eggs', salt] });

    expect(listIngredientLines(ingredientSections)).toEqual(['# Base', '2 eggs', 'salt']);
  });

  it('keeps an entry with line breaks as one step, unless its lines are numbered', () => {
    const { stepSections } = buildContent({ stepLines: ['Mix.\nRest.', '1. Shape.\n2. Bake.'] });

    expect(listStepLines(stepSections)).toEqual(['Mix.\nRest.', 'Shape.', 'Bake.']);
  });

  it('keeps a quantity past the limit as text', () => {
    const { ingredientSections } = buildContent({ ingredientLines: [{ ...salt, quantity: 5e6, unit: 'g' }] });

    expect(ingredientSections[0]?.ingredients).toMatchObject([{ quantity: null, name: '5000000 g salt' }]);
  });
});

describe('title', () => {
  it('shortens a 145-character title and keeps the whole of it in the notes', () => {
    const title = `${'Very long '.repeat(14)}bread`;

    const content = buildContent({ title });

    expect(content.title).toBe(`${title.slice(0, 119)}…`);
    expect(content.notes).toBe(`Full title: ${title}`);
  });

  it.each([
    [['2 eggs', '50 g cheese', 'salt'], 'Recipe with eggs and cheese'],
    [[], 'Untitled recipe'],
  ])('names an untitled recipe with the ingredients %j', (ingredientLines, expectedTitle) => {
    expect(buildContent({ title: ' ', ingredientLines }).title).toBe(expectedTitle);
  });
});

describe('notes', () => {
  it('appends the extra fields that have a value', () => {
    const extraFields: ExtraField[] = [
      { label: 'rating', text: '4' },
      { label: 'difficulty', text: '' },
      { label: 'nutrition', text: 'Fat 3 g\nSalt 1 g' },
    ];

    expect(buildContent({ notes: 'Freezes well.', extraFields }).notes).toBe(
      'Freezes well.\n\nRating: 4\n\nNutrition:\nFat 3 g\nSalt 1 g',
    );
  });

  it('takes the rest of a long description', () => {
    const content = buildContent({ description: `${'word '.repeat(2000)}ending` });

    expect(content.description).toHaveLength(RECIPE_LIMITS.descriptionLength);
    expect(content.notes).toBe('Description, continued: ending');
  });

  it('takes the rows past the row limit', () => {
    const content = buildContent({
      stepLines: [...Array<string>(RECIPE_LIMITS.rowCount).fill('Stir.'), 'Serve.'],
    });

    expect(listStepLines(content.stepSections)).toHaveLength(RECIPE_LIMITS.rowCount);
    expect(content.notes).toBe('More steps: Serve.');
  });

  it('rejects notes past their own limit', () => {
    expect(() => buildContent({ notes: 'a'.repeat(RECIPE_LIMITS.notesLength + 1) })).toThrow(LimitExceededError);
  });
});

it("moves a site's scale buttons from the ingredients to the notes", () => {
  expect(buildRecipeContent({ ingredientLines: ['1X 2X 3X', '2 eggs'] }, LABELS)).toMatchObject({
    ingredientSections: [{ title: null, ingredients: [{ name: 'eggs' }] }],
    notes: `${LABELS.otherText}: 1X 2X 3X`,
  });
});

it('composes the decomposed accents of a title', () => {
  expect(buildRecipeContent({ title: 'Cre\u0300me' }, LABELS).title).toBe('Crème');
});
