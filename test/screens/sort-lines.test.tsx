import { screen } from '@testing-library/react-native';

import { writeExternalFile } from '@test/builders/archive-builders';
import { buildMhtml, LEFT_OUT_LINE, WEAK_PAGE } from '@test/builders/page-builders';
import { listFieldValues, openNewRecipeEditor, pasteRecipe } from '@test/support/editor-actions';
import { launchApp } from '@test/support/render-app';
import { pressButtons, pressControl, runAndFlush, typeText } from '@test/support/screen-actions';

const SOUP_TEXT =
  'Leek soup\nIngredients\n3 leeks\n1 l stock\nMethod\nSoften the leeks.\nAdd the stock.\nBlend until smooth.';

const listSteps = () => listFieldValues(/^Step \d$/);

async function changeRole(lineLabel: string, roleName: string): Promise<void> {
  await pressButtons(lineLabel);
  await pressControl('radio', roleName);
}

it('opens by itself for shared text with left-out lines, and unfolds them', async () => {
  const { device } = await launchApp();
  const text = `Skip to content\nHome > Recipes > Soups\n${SOUP_TEXT}`;
  await runAndFlush(() => device.incomingItems.deliverItem({ kind: 'text', text }));
  await screen.findByRole('heading', { name: 'Sort the lines' });
  expect(screen.queryByText('Skip to content')).toBeNull();

  await pressButtons('2 lines left out');

  expect(screen.getByRole('button', { name: 'Left out: Skip to content' })).toBeOnTheScreen();
});

it('opens by itself for a saved page with a weak guess, and updates its preview', async () => {
  const { device } = await launchApp();
  const uri = writeExternalFile(buildMhtml(WEAK_PAGE));
  await runAndFlush(() => device.incomingItems.deliverItem({ kind: 'file', uri }));
  await screen.findByRole('heading', { name: 'Sort the lines' });
  await pressButtons('2 lines left out');
  await changeRole(`Left out: ${LEFT_OUT_LINE}`, 'Ingredient');

  await pressButtons('Done');

  expect(await screen.findByText(/4 ingredients/)).toBeOnTheScreen();
});

describe('after a paste', () => {
  beforeEach(async () => {
    await openNewRecipeEditor();
    await pasteRecipe(SOUP_TEXT);
  });

  it('changes the role of one line, and keeps the title that was typed since', async () => {
    await typeText('Title', 'Green soup');
    await pressButtons('Sort the lines');
    await changeRole('Step: Add the stock.', 'Note');

    await pressButtons('Done');

    expect(listSteps()).toEqual(['Soften the leeks.', 'Blend until smooth.']);
    expect(listFieldValues(/^(Title|Notes)$/)).toEqual(['Green soup', 'Add the stock.']);
  });

  it('changes the role of all lines from one on', async () => {
    await pressButtons('Sort the lines', 'Step: Add the stock.');
    await pressControl('tab', 'All from here on');
    await pressControl('radio', 'Left out');

    await pressButtons('Done');

    expect(listSteps()).toEqual(['Soften the leeks.']);
    expect(screen.getByText(/with 2 lines left out/)).toBeOnTheScreen();
  });

  it('asks before it discards changed roles, and then leaves the form filled', async () => {
    await pressButtons('Sort the lines');
    await changeRole('Step: Add the stock.', 'Note');

    await pressButtons('Cancel', 'Discard');

    expect(listSteps()).toHaveLength(3);
  });

  it('asks before it replaces edited rows', async () => {
    await typeText('Step 1', 'Fry the leeks.');
    await pressButtons('Sort the lines');
    await changeRole('Step: Add the stock.', 'Note');

    await pressButtons('Done');

    expect(screen.getByRole('heading', { name: 'Fill in the form again?' })).toBeOnTheScreen();
  });
});
