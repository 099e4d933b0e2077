import * as fs from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { buildStep, buildStepSection } from '@test/builders/recipe-builders';
import { pasteRecipe } from '@test/support/editor-actions';
import { launchApp, launchWithRecipes, type SeedRecipe } from '@test/support/render-app';
import {
  listCardTitles,
  listCheckboxLabels,
  listShownPhotoPaths,
  pressButtons,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';
import { createTestDevice, type TestDevice } from '@test/support/test-device';

const SOUP_TEXT = `Leek soup
Good on a cold day.
Serves 6 | Prep: 10 min | Cook: 30 min
Tags: winter
3 leeks, sliced
For the topping:
2 tbsp cream
Soften the leeks.
Simmer, then blend.`;
const LINK = 'https://example.com/leek-soup';
const TOO_MANY_LINES = '1 egg\n'.repeat(5001);
const TOO_LARGE_MESSAGE = /That is more than Hobnote can take/;

const DAL: SeedRecipe = {
  title: 'Dal',
  description: 'For weeknights.',
  servings: 2,
  prepMinutes: 5,
  cookMinutes: 90,
  lines: ['200 g lentils', '1 tsp cumin, toasted'],
  steps: [{ text: 'Simmer.', timerSeconds: 600 }],
};

function expectFormValues(expectedValuesByLabel: Record<string, string>): void {
  const labels = Object.keys(expectedValuesByLabel);
  const actualValues = labels.map((label) => [label, screen.getByLabelText(label).props.value]);
  expect(Object.fromEntries(actualValues)).toEqual(expectedValuesByLabel);
}

function shareTextToApp(device: TestDevice, text: string): Promise<void> {
  return runAndFlush(() => device.incomingItems.deliverItem({ kind: 'text', text }));
}

async function printRecipe(device: TestDevice): Promise<string> {
  await pressButtons('Recipe menu', /^Print/);
  await waitFor(() => expect(device.sharing.printedDocuments).toHaveLength(1));
  return device.sharing.printedDocuments[0];
}

describe('Paste a recipe', () => {
  let device: TestDevice;

  beforeEach(async () => {
    ({ device } = await launchWithRecipes({ title: 'Toast' }));
    await pressButtons('Add recipe');
  });

  it('fills the form from the clipboard', async () => {
    device.system.clipboardText = SOUP_TEXT;

    await pressButtons('Paste a recipe', 'Paste', 'Fill in the form');

    expectFormValues({
      Title: 'Leek soup',
      Description: 'Good on a cold day.',
      Servings: '6',
      'Prep (min)': '10',
      'Cook (min)': '30',
      'Ingredient 1 quantity': '3',
      'Ingredient 1 name': 'leeks',
      'Ingredient 1 note': 'sliced',
      'Ingredient section 2 name': 'For the topping',
      'Ingredient 2 unit': 'tbsp',
      'Step 1': 'Soften the leeks.',
      'Step 2': 'Simmer, then blend.',
    });
  });

  it('saves the recipe with its tags', async () => {
    await pasteRecipe(SOUP_TEXT);

    await pressButtons('Save', 'Back', 'winter');

    expect(listCardTitles()).toEqual(['Leek soup']);
  });

  it('restores the typed values on Undo', async () => {
    await typeText('Title', 'My soup');
    await pasteRecipe(SOUP_TEXT);

    await pressButtons('Undo');

    expectFormValues({ Title: 'My soup', 'Ingredient 1 name': '' });
  });

  it('keeps text that has no list as the description', async () => {
    await pasteRecipe('See you at six.');

    await pressButtons('Done');

    expectFormValues({ Description: 'See you at six.' });
  });

  it('answers a bare link with the steps for a web page', async () => {
    await pasteRecipe(LINK);

    expect(screen.getByText(/^That was only the link/)).toBeOnTheScreen();
  });

  it('explains why it refuses too many lines, and keeps the text', async () => {
    await pasteRecipe(TOO_MANY_LINES);

    expect(screen.getByText(TOO_LARGE_MESSAGE)).toBeOnTheScreen();
    expectFormValues({ 'Text to add': TOO_MANY_LINES });
  });

  it.each([
    ['', '3 leeks'],
    ['Leek soup', 'Leek soup\n3 leeks'],
  ])('appends the clipboard to "%s" once for two taps on Paste', async (typedText, expectedText) => {
    device.system.clipboardText = '3 leeks';
    await pressButtons('Paste a recipe');
    await typeText('Text to add', typedText);

    await pressButtons('Paste', 'Paste');

    expectFormValues({ 'Text to add': expectedText });
  });
});

describe('text shared from another app', () => {
  it('fills a new editor when it starts the app', async () => {
    const device = createTestDevice();
    device.incomingItems.launchItem = { kind: 'text', text: SOUP_TEXT };

    await launchApp(device);

    await waitFor(() => expectFormValues({ Title: 'Leek soup', 'Ingredient 1 name': 'leeks' }));
  });

  it.each([
    ['a new recipe', ['Add recipe'], ''],
    ['a saved recipe', ['Dal', 'Recipe menu', 'Edit'], 'lentils'],
  ])('leaves the open editor of %s as it was', async (_name, buttonNames, expectedIngredient) => {
    const { device } = await launchWithRecipes(DAL);
    await pressButtons(...buttonNames);
    await typeText('Title', 'Unsaved title');

    await shareTextToApp(device, SOUP_TEXT);
    await waitFor(() => expectFormValues({ Title: 'Leek soup' }));
    await pressButtons('Save', 'Back');

    expectFormValues({ Title: 'Unsaved title', 'Ingredient 1 name': expectedIngredient });
  });

  it('gets a message if it has too many lines', async () => {
    const { device } = await launchApp();

    await shareTextToApp(device, TOO_MANY_LINES);

    expect(await screen.findByText(TOO_LARGE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('Share as text', () => {
  it('sends the shown servings, and pastes back as the same recipe', async () => {
    const { device } = await launchWithRecipes(DAL);
    await pressButtons('Dal', 'More servings', 'Recipe menu', 'Share as text');
    await waitFor(() => expect(device.sharing.sharedTexts).toHaveLength(1));

    await pressButtons('Back', 'Add recipe');
    await pasteRecipe(device.sharing.sharedTexts[0]);

    expectFormValues({
      Title: 'Dal',
      Description: 'For weeknights.',
      Servings: '3',
      'Prep (min)': '5',
      'Cook (min)': '90',
      'Step 1': 'Simmer.',
      'Step 1 timer minutes': '10',
    });
    await pressButtons('Save');
    await waitFor(() => expect(listCheckboxLabels()).toEqual(['300 g lentils', '1½ tsp cumin, toasted']));
  });
});

describe('Print', () => {
  it('uses the shown servings', async () => {
    const { device } = await launchWithRecipes(DAL);
    await pressButtons('Dal', 'More servings');

    expect(await printRecipe(device)).toContain('<b>300 g</b>');
  });

  it('embeds the cover photo', async () => {
    const { device } = await launchWithRecipes({ ...DAL, photoCount: 1 });
    await pressButtons('Dal');

    expect(await printRecipe(device)).toContain('<header>\n<img alt="" src="data:image/jpeg;base64,/9j/');
  });

  it('leaves out a cover photo whose file is missing', async () => {
    const { device } = await launchWithRecipes({ ...DAL, photoCount: 1 });
    await pressButtons('Dal');
    fs.rmSync(listShownPhotoPaths()[0]);

    expect(await printRecipe(device)).not.toContain('<img');
  });

  it('escapes every text field', async () => {
    const { device } = await launchWithRecipes({
      title: '<x-title>',
      description: '<x-description>',
      yieldText: '<x-yield>',
      source: '<x-source>',
      notes: '<x-notes>',
      ingredients: [{ quantity: 1, unit: '<x-unit>', name: '<x-name>', note: '<x-note>' }],
      stepSections: [buildStepSection([buildStep({ text: '<x-step>' })], '<x-section>')],
    });
    await pressButtons('<x-title>');

    const html = await printRecipe(device);

    expect(html).not.toContain('<x-');
    for (const field of 'title description yield source notes unit name note section step'.split(' ')) {
      expect(html).toContain(`&lt;x-${field}&gt;`);
    }
  });
});

describe('text with two recipes', () => {
  beforeEach(async () => {
    const { device } = await launchApp();
    await shareTextToApp(
      device,
      'Pancakes\n100 g flour\n2 eggs\nWhisk and fry.\nLeek soup\n2 leeks\n1 l stock\nSimmer and blend.',
    );
    await screen.findByRole('heading', { name: 'This looks like 2 recipes' });
  });

  it('opens the import preview on "Import separately"', async () => {
    await pressButtons('Import separately');

    expect(await screen.findByRole('checkbox', { name: /Leek soup/ })).toBeChecked();
  });

  it('fills the form on "Keep as one"', async () => {
    await pressButtons('Keep as one');

    expectFormValues({ Title: 'Pancakes' });
  });
});
