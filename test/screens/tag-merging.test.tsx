import { screen } from '@testing-library/react-native';

import { launchWithRecipes } from '@test/support/render-app';
import { listCardTitles, openTab, pressButtons, pressControl, typeText } from '@test/support/screen-actions';

async function openTagManager() {
  await launchWithRecipes({ title: 'Ragù', tags: ['supper'] }, { title: 'Scones' });
  await openTab('Settings');
  await pressButtons('Tags');
}

it('merges a tag into another after a confirmation', async () => {
  await openTagManager();

  await pressButtons('Merge supper');
  await pressControl('radio', /^dinner/);
  await pressButtons('Merge tags', 'Back');
  await openTab('Recipes');
  await pressButtons('dinner');

  expect(listCardTitles()).toEqual(['Ragù']);
  expect(screen.queryByRole('button', { name: 'supper' })).toBeNull();
});

it('offers a merge when a tag is renamed to the name of another', async () => {
  await openTagManager();
  await pressButtons('Rename supper');

  await typeText('Tag name', 'Dinner');
  await pressButtons('Merge into “dinner”', 'Merge tags');

  expect(screen.getByText('Merged into dinner')).toBeOnTheScreen();
  expect(screen.queryByText('supper')).toBeNull();
});

it('deletes the unused tags after a confirmation that names them', async () => {
  await openTagManager();
  for (const name of ['picnic', 'party']) {
    await typeText('Search or add a tag', name);
    await pressButtons('Add tag');
  }

  await pressButtons('Delete 2 unused tags');
  expect(screen.getByText('Not on any recipe: party, picnic.')).toBeOnTheScreen();
  await pressButtons('Delete');

  expect(screen.getAllByRole('button', { name: /^Rename / })).toHaveLength(1);
});
