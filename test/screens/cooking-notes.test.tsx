import { screen } from '@testing-library/react-native';

import { launchWithRecipes } from '@test/support/render-app';
import { pressButtons, typeText } from '@test/support/screen-actions';

const TEA = { title: 'Tea', lines: ['1 tea bag', '200 ml water', '1 tsp sugar'], steps: [{ text: 'Brew.' }] };
const NOTE_LABEL = 'Note for next time';
const LATEST_NOTE = /^Note from/;
const ENTRY_ROW = /^\d Jan 2027$/;

const queryLatestNote = () => screen.queryByRole('button', { name: LATEST_NOTE });

async function finishWithReview(): Promise<void> {
  await launchWithRecipes(TEA);
  await pressButtons('Tea', 'Cook', 'Finish', /^Rate 4/);
  await typeText(NOTE_LABEL, 'Less sugar');
  await pressButtons('Save');
}

it('shows the saved note below the title and when cooking starts', async () => {
  await finishWithReview();
  expect(queryLatestNote()).toHaveTextContent(/Less sugar/);

  await pressButtons('Cook');

  expect(queryLatestNote()).toHaveTextContent(/Less sugar/);
});

it('shows the saved rating', async () => {
  await finishWithReview();

  expect(screen.getByRole('button', { name: 'Your rating, 4 stars' })).toBeOnTheScreen();
});

it('logs a recipe without steps as cooked from its menu', async () => {
  await launchWithRecipes({ ...TEA, steps: [] });

  await pressButtons('Tea', 'Recipe menu', 'Mark as cooked', 'Skip');

  expect(screen.getByText(/^Last cooked/)).toBeOnTheScreen();
});

it('reverts "Mark as cooked" on Undo', async () => {
  await launchWithRecipes(TEA);

  await pressButtons('Tea', 'Recipe menu', 'Mark as cooked', 'Undo');

  expect(screen.queryByText(/^Last cooked/)).toBeNull();
});

it('edits a note', async () => {
  await finishWithReview();

  await pressButtons(LATEST_NOTE, ENTRY_ROW);
  await typeText(NOTE_LABEL, 'No sugar');
  await pressButtons('Save');

  expect(queryLatestNote()).toHaveTextContent(/No sugar/);
});

it('deletes an entry, and restores it on Undo', async () => {
  await finishWithReview();

  await pressButtons('Recipe menu', 'Cooking notes', ENTRY_ROW, 'Delete this date and its note');
  expect(queryLatestNote()).toBeNull();

  await pressButtons('Undo');
  expect(queryLatestNote()).toHaveTextContent(/Less sugar/);
});
