import * as fs from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { buildStep, buildStepSection } from '@test/builders/recipe-builders';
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
const LINK_MESSAGE = /Hobnote works offline, so it can't open links\. Copy the recipe.s text/;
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

async function pasteRecipe(text: string): Promise<void> {
  await pressButtons('Paste a recipe');
  await typeText('Text to add', text);
  await pressButtons('Fill in the form');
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

  it.each([
    ['a bare link', LINK, LINK_MESSAGE],
    ['text that is no recipe', 'See you at six.', /doesn't look like a recipe/],
    ['too many lines', TOO_MANY_LINES, TOO_LARGE_MESSAGE],
  ])('explains why it refuses %s, and keeps the text', async (_name, text, expectedMessage) => {
    await pasteRecipe(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expectFormValues({ 'Text to add': text });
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

  it.each([
    ['a link', `Leek soup ${LINK}`, LINK_MESSAGE],
    ['too many lines', TOO_MANY_LINES, TOO_LARGE_MESSAGE],
  ])('gets a message if it is %s', async (_name, text, expectedMessage) => {
    const { device } = await launchApp();

    await shareTextToApp(device, text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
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
    const expectedBase64 = fs.readFileSync(listShownPhotoPaths()[0], 'base64');

    expect(await printRecipe(device)).toContain(`src="data:image/jpeg;base64,${expectedBase64}"`);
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
