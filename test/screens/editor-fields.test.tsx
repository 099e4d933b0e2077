import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { listIngredients, listSteps } from '@domain/recipes/recipe';
import { listFieldValues, openNewRecipeEditor, openRecipeEditor, spyOnInputs } from '@test/support/editor-actions';
import {
  listCheckboxLabels,
  pressButtons,
  pressControl,
  pressReturn,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';

const TIMER_MESSAGE = 'Use whole minutes and seconds, from 5 seconds to 24 hours.';

const LINE_LABEL = 'Add to ingredient section 1';

const listErrorMessages = () => screen.queryAllByRole('alert').flatMap((alert) => alert.children);

const focusField = (label: string) => runAndFlush(() => fireEvent(screen.getByLabelText(label), 'focus'));

describe('validation', () => {
  it.each([
    ['Title', 'Give your recipe a title.', '  '],
    ['Title', 'Use up to 120 characters.', 'a'.repeat(121)],
    ['Prep (min)', 'Use a whole number from 0 to 1440.', '1441'],
    ['Cook (min)', 'Use a whole number from 0 to 1440.', '1.5'],
    ['Wait (min)', 'Use a whole number from 0 to 527040.', 'overnight'],
    ['Servings', 'Use a whole number from 1 to 99.', '0'],
    ['Servings', 'Use a whole number from 1 to 99.', '100'],
    ['Ingredient 1 quantity', 'Write the quantity like 2, 1.5, 3/4, 1½ or 2-3.', 'lots'],
    ['Ingredient 1 name', 'Type a name.', ''],
    ['Step 1', 'Say what to do in this step.', ''],
    ['Step 1 timer minutes', TIMER_MESSAGE, '0'],
    ['Step 1 timer minutes', TIMER_MESSAGE, '1440'],
  ])('focuses "%s", shows "%s" and stores nothing (case %#)', async (label, message, text) => {
    const { readStoredRecipe } = await openRecipeEditor({ lines: ['2 leeks'], steps: [{ timerSeconds: 64 }] });
    const recipe = await readStoredRecipe();
    const listFocusedLabels = spyOnInputs('focus');
    await typeText(label, text);

    await pressButtons('Save');

    expect(listErrorMessages()).toEqual([message]);
    expect(listFocusedLabels()).toEqual([label]);
    expect(await readStoredRecipe()).toEqual(recipe);
  });

  it('shows every error, focuses the first, and clears each when its field changes', async () => {
    await openNewRecipeEditor();
    const listFocusedLabels = spyOnInputs('focus');
    await typeText('Servings', '0');
    await pressButtons('Save');
    expect(listErrorMessages()).toHaveLength(2);
    expect(listFocusedLabels()).toEqual(['Title']);

    await typeText('Title', 'Dal');

    expect(listErrorMessages()).toEqual(['Use a whole number from 1 to 99.']);
  });

  it('clears the error of a row that is emptied', async () => {
    await openRecipeEditor();
    await typeText('Ingredient 1 quantity', '2');
    await pressButtons('Save');
    expect(listErrorMessages()).toEqual(['Type a name.']);

    await typeText('Ingredient 1 quantity', '');

    expect(listErrorMessages()).toEqual([]);
  });

  it('saves the values at the limits', async () => {
    const { readStoredRecipe } = await openRecipeEditor({ steps: [{ timerSeconds: 30 }, { timerSeconds: 60 }] });
    const title = 'a'.repeat(120);
    await typeText('Title', title);
    await typeText('Prep (min)', '0');
    await typeText('Cook (min)', '1440');
    await typeText('Servings', '99');
    await typeText('Step 1 timer seconds', '5');
    await typeText('Step 2 timer minutes', '1440');

    await pressButtons('Save');

    const recipe = await readStoredRecipe();
    expect(recipe).toMatchObject({ title, prepMinutes: 0, cookMinutes: 1440, servings: 99 });
    expect(listSteps(recipe).map((step) => step.timerSeconds)).toEqual([5, 86_400]);
  });
});

describe('quantities', () => {
  it('stores every written form', async () => {
    const texts = ['2', '1.5', '1,5', '1/2', '1 1/2', '1-1/2', '1½', '1,000', '0,125', '2-3', '2 to 3'];
    const { readStoredRecipe } = await openRecipeEditor({ lines: texts.map(() => '9 g salt') });
    for (const [index, text] of texts.entries()) await typeText(`Ingredient ${index + 1} quantity`, text);

    await pressButtons('Save');

    const ingredients = listIngredients(await readStoredRecipe());
    expect(ingredients.map(({ quantity }) => quantity)).toEqual([2, 1.5, 1.5, 0.5, 1.5, 1.5, 1.5, 1000, 0.125, 2, 2]);
    expect(ingredients.flatMap(({ quantityMax }) => quantityMax ?? [])).toEqual([3, 3]);
  });

  it.each(['3/8', '1/6', '1 5/8', '0.005'])('reopens with the quantity "%s" as typed', async (quantityText) => {
    await openRecipeEditor({ ingredients: [{ unit: 'cup' }] });
    await typeText('Ingredient 1 quantity', quantityText);

    await pressButtons('Save', 'Recipe menu', 'Edit');

    expect(screen.getByLabelText('Ingredient 1 quantity')).toHaveDisplayValue(quantityText);
  });

  it('reports "1,250" kg as ambiguous once the focus has left the amount', async () => {
    await openNewRecipeEditor();
    await focusField('Ingredient 1 unit');
    await typeText('Ingredient 1 quantity', '1,250');
    await typeText('Ingredient 1 unit', 'kg');
    expect(listErrorMessages()).toEqual([]);

    await focusField('Ingredient 1 name');

    expect(listErrorMessages()).toEqual(['That could mean two amounts. Write it like 1.25 or 1250.']);
  });

  it('changes nothing but updatedAt when a recipe is opened and saved', async () => {
    const { device, readStoredRecipe } = await openRecipeEditor({
      ingredients: [
        ...[1 / 3, 0.33, 1 / 7, 1.125, 1250, 0.0001].map((quantity) => ({ quantity, unit: 'kg' })),
        { quantity: 2, quantityMax: 3.5, note: 'ripe' },
        { name: '2 eggs, as the book has it' },
      ],
      steps: [{ text: 'Stir.\nWait.', timerSeconds: 3725 }],
      servings: 1,
      hasServingCount: false,
      tags: ['pasta'],
      photoCount: 1,
      isFavourite: true,
    });
    const recipe = await readStoredRecipe();

    await pressButtons('Save');

    expect(await readStoredRecipe()).toEqual({ ...recipe, updatedAt: new Date(device.clock.getNow()).toISOString() });
  });
});

describe('Return', () => {
  it("moves through the fields to the section's line field, and from there to the steps", async () => {
    await openNewRecipeEditor();
    const listFocusedLabels = spyOnInputs('focus');
    const rowLabels = ['Ingredient 1 quantity', 'Ingredient 1 unit', 'Ingredient 1 name'];
    const labels = ['Prep (min)', 'Cook (min)', 'Wait (min)', 'Servings', ...rowLabels, LINE_LABEL];

    for (const label of labels) await pressReturn(label);

    expect(listFocusedLabels()).toEqual([...labels.slice(1), 'Step 1']);
  });

  it.each(['Ingredient 1 quantity', 'Ingredient 1 name', LINE_LABEL])(
    'gives three ingredients for three lines that start in "%s"',
    async (firstLabel) => {
      const { readStoredRecipe } = await openRecipeEditor();
      const listFocusedLabels = spyOnInputs('focus');
      const getFocusedLabel = () => listFocusedLabels().at(-1) ?? firstLabel;
      for (const line of ['200 g flour', '2 tbsp oil']) {
        await typeText(getFocusedLabel(), line);
        await pressReturn(getFocusedLabel());
      }
      await typeText(getFocusedLabel(), '3 eggs');

      await pressButtons('Save');

      expect(listIngredients(await readStoredRecipe())).toMatchObject([
        { quantity: 200, unit: 'g', name: 'flour' },
        { quantity: 2, unit: 'tbsp', name: 'oil' },
        { quantity: 3, unit: null, name: 'eggs' },
      ]);
    },
  );

  it('breaks the line in the description and in a step', async () => {
    await openNewRecipeEditor();

    for (const label of ['Description', 'Step 1'])
      expect(screen.getByLabelText(label)).toHaveProp('submitBehavior', 'newline');
  });
});

describe('ingredient rows', () => {
  it('narrows the suggested units to the typed text', async () => {
    await openNewRecipeEditor();
    await focusField('Ingredient 1 unit');
    expect(screen.getByRole('button', { name: 'g' })).toBeOnTheScreen();

    await typeText('Ingredient 1 unit', 'table');

    expect(screen.queryByRole('button', { name: 'g' })).toBeNull();
  });

  it('fills in a chosen unit and moves to the name', async () => {
    await openNewRecipeEditor();
    const listFocusedLabels = spyOnInputs('focus');
    await focusField('Ingredient 1 unit');
    await typeText('Ingredient 1 unit', 'table');

    await pressButtons('tbsp');

    expect(screen.getByLabelText('Ingredient 1 unit')).toHaveDisplayValue('tbsp');
    expect(listFocusedLabels()).toEqual(['Ingredient 1 name']);
  });

  it('fills an empty row from a whole line typed as its name', async () => {
    await openNewRecipeEditor();
    await typeText('Ingredient 1 name', '1 1/2 cups walnuts, chopped');

    await focusField('Step 1');

    expect(listFieldValues(/^Ingredient 1 /)).toEqual(['1½', 'cups', 'walnuts', 'chopped']);
  });

  it('splits a whole line on Save while its field still has the focus', async () => {
    const { readStoredRecipe } = await openRecipeEditor();
    await typeText('Ingredient 1 name', '250g butter');

    await pressButtons('Save');

    expect(listIngredients(await readStoredRecipe())).toMatchObject([{ quantity: 250, unit: 'g', name: 'butter' }]);
  });

  it('moves to the line field after a list that is pasted into a name and submitted', async () => {
    await openNewRecipeEditor();
    const listFocusedLabels = spyOnInputs('focus');
    await typeText('Ingredient 1 name', '- 2 leeks\n- 1 l stock');

    await pressReturn('Ingredient 1 name');

    expect(listFieldValues(/^Ingredient \d name$/)).toEqual(['leeks', 'stock']);
    expect(listFocusedLabels()).toEqual([LINE_LABEL]);
  });

  it('renders no other row or field for a keystroke among 60 rows', async () => {
    await openRecipeEditor({ lines: range(40).map(() => '2 g salt'), steps: range(20).map(() => ({})) });
    const listRenderedLabels = spyOnInputs('render');

    for (const label of ['Ingredient 20 name', 'Step 10', 'Title']) await typeText(label, 'a');

    const rowLabels = ['Ingredient 20 quantity', 'Ingredient 20 unit', 'Ingredient 20 name'];
    expect(listRenderedLabels()).toEqual([...rowLabels, 'Step 10', 'Title']);
  });
});

describe('tags', () => {
  it("lists the recipe's own tags first", async () => {
    await openRecipeEditor({ tags: ['weeknight'] });

    await pressButtons('Choose tags');

    expect(listCheckboxLabels()[0]).toBe('weeknight, 1 recipe');
  });

  it('saves a chosen tag and one that is created in place', async () => {
    await openRecipeEditor();
    await pressButtons('Choose tags');
    await pressControl('checkbox', /^dinner/);
    await typeText('Search or add a tag', ' Weeknight ');

    await pressButtons('Create “Weeknight”', 'Done', 'Save');

    expect(screen.getByRole('heading', { name: 'Soup' })).toBeOnTheScreen();
    expect(screen.getAllByText(/^(dinner|Weeknight)$/)).toHaveLength(2);
  });

  it.each([
    ['PASTA', ['pasta']],
    ['picnic', ['picnic']],
    ['pas', []],
  ])('after "%s" and Return, selects %j', async (text, expectedLabels) => {
    await openNewRecipeEditor();
    await pressButtons('Choose tags');
    await typeText('Search or add a tag', text);

    await pressReturn('Search or add a tag');

    expect(listCheckboxLabels({ checked: true })).toEqual(expectedLabels);
  });
});
