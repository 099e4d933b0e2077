import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { DeviceEventEmitter } from 'react-native';

import { readManifest } from '@test/builders/archive-builders';
import { launchWithRecipes } from '@test/support/render-app';
import { listRenderedElements } from '@test/support/rendered-elements';
import {
  listCardTitles,
  listCheckboxLabels,
  openTab,
  pressButtons,
  pressControl,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';
import { failSql, resetHooks } from '@test/support/storage-hooks';

function launchNotebook() {
  return launchWithRecipes(
    { title: 'Soup', createdAt: '2027-01-03T10:00:00.000Z', lines: ['2 onions'], tags: ['lunch', 'dinner'] },
    { title: 'Pie', createdAt: '2027-01-02T10:00:00.000Z', lines: ['1 onion'], tags: ['dinner'], isFavourite: true },
    { title: 'Cake', createdAt: '2027-01-01T10:00:00.000Z', lines: [] },
  );
}

/** Long-presses the first recipe, and presses the others. */
async function selectRecipes(firstTitle: string, ...otherTitles: string[]) {
  await runAndFlush(() => fireEvent(screen.getByRole('button', { name: firstTitle }), 'longPress'));
  for (const title of otherTitles) await pressControl('checkbox', title);
}

async function listTaggedTitles(tagName: string) {
  await pressButtons(tagName);
  return listCardTitles();
}

describe('selection', () => {
  it('checks and counts the selected recipes', async () => {
    await launchNotebook();

    await selectRecipes('Soup', 'Cake');

    expect(listCheckboxLabels({ checked: true })).toEqual(['Soup', 'Cake']);
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('replaces the tabs until it ends', async () => {
    await launchNotebook();
    await selectRecipes('Soup', 'Cake');
    expect(screen.queryAllByRole('tab')).toEqual([]);

    await pressButtons('Stop selecting');

    expect(listCheckboxLabels()).toEqual([]);
    expect(screen.getAllByRole('tab')).toHaveLength(4);
  });

  it('ends on Back, which closes an open sheet first', async () => {
    const pressBack = () => runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await launchNotebook();
    await openTab('Favourites');
    await selectRecipes('Pie');
    await pressButtons('More');

    await pressBack();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();

    await pressBack();
    expect(screen.getByRole('tab', { name: 'Favourites', selected: true })).toBeOnTheScreen();
  });

  it('selects the results beyond the loaded pages, and states the limits of Plan and Shop', async () => {
    await launchWithRecipes({ title: 'Cake' }, ...range(130).map((index) => ({ title: `Soup ${index}` })));
    await pressButtons('Select');
    await typeText('Search recipes', 'soup');

    await pressButtons('Select all 130', 'Plan');
    expect(screen.getByText('You can plan up to 50 recipes at once. Select fewer.')).toBeOnTheScreen();
    await pressButtons('Shop');
    expect(screen.getByText('You can add up to 30 recipes to the list at once. Select fewer.')).toBeOnTheScreen();
    expect(screen.getByText('130 selected')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('adds a typed tag, removes an unchecked one and keeps a partly checked one', async () => {
    await launchNotebook();
    await selectRecipes('Soup', 'Pie');
    await pressButtons('Tag');
    expect(screen.getByRole('checkbox', { name: 'lunch' })).toBePartiallyChecked();
    await pressControl('checkbox', 'dinner');
    await typeText('Search or add a tag', 'Winter');

    await pressButtons('Save');

    expect(await listTaggedTitles('Winter')).toEqual(['Soup', 'Pie']);
    expect(await listTaggedTitles('lunch')).toEqual(['Soup']);
    expect(await listTaggedTitles('dinner')).toEqual([]);
  });

  it('keeps the chosen tags for a second try after a failed save', async () => {
    const { device } = await launchNotebook();
    await selectRecipes('Soup', 'Pie');
    await pressButtons('Tag');
    await pressControl('checkbox', 'dinner');
    await typeText('Search or add a tag', 'Winter');
    failSql(device.hooks, /INSERT INTO recipeTags/);
    await pressButtons('Save');
    await screen.findByText(/That didn’t work/);
    resetHooks(device.hooks);

    await pressButtons('Save');

    expect(await listTaggedTitles('Winter')).toEqual(['Soup', 'Pie']);
    expect(await listTaggedTitles('dinner')).toEqual([]);
  });

  it('undoes "Add to favourites" only for the recipes that it changed', async () => {
    await launchNotebook();
    await selectRecipes('Soup', 'Pie');
    await pressButtons('More', 'Add to favourites');
    await openTab('Favourites');
    expect(listCardTitles()).toEqual(['Soup', 'Pie']);

    await pressButtons('Undo');

    expect(listCardTitles()).toEqual(['Pie']);
  });

  it('plans the recipes', async () => {
    await launchNotebook();
    await selectRecipes('Cake', 'Soup');

    await pressButtons('Plan', 'Friday 8 January');

    await openTab('Shopping');
    await pressControl('tab', 'Meal plan');
    expect(screen.getAllByText(/^(Soup|Pie|Cake)$/).map(({ children }) => children[0])).toEqual(['Cake', 'Soup']);
  });

  it('adds merged ingredients to the list, and asks before it adds a recipe again', async () => {
    await launchNotebook();
    await selectRecipes('Soup', 'Pie', 'Cake');
    await pressButtons('Shop', 'Add 1 item');

    await selectRecipes('Pie');
    await pressButtons('Shop', 'Add 1 item');
    expect(screen.getByText(/already has ingredients for “Pie”/)).toBeOnTheScreen();
    await pressButtons('Cancel', 'Stop selecting');

    await openTab('Shopping');
    expect(listCheckboxLabels()).toEqual(['3 onions']);
  });

  it('shares the recipes as one ZIP', async () => {
    const { device } = await launchNotebook();
    await selectRecipes('Soup', 'Cake');

    await pressButtons('Share');

    await waitFor(() => expect(device.sharing.sharedFileUris).toHaveLength(1));
    const { recipes } = await readManifest(device.sharing.sharedFileUris[0]!);
    expect(recipes).toMatchObject([{ title: 'Soup' }, { title: 'Cake' }]);
  });

  it('deletes after a confirmation that counts the recipes, and those that a filter hides', async () => {
    await launchNotebook();
    await selectRecipes('Soup', 'Cake');
    await pressButtons('dinner', 'More', 'Delete');
    expect(screen.getByText('Delete 2 recipes?')).toBeOnTheScreen();
    expect(screen.getByText('This includes 1 recipe that your search or filters now hide.')).toBeOnTheScreen();

    await pressButtons('Delete 2 recipes', 'dinner');

    expect(listCardTitles()).toEqual(['Pie']);
    expect(listCheckboxLabels()).toEqual([]);
  });
});

it('shows the list in place of the grid after a relaunch', async () => {
  const { relaunchApp } = await launchNotebook();
  await pressButtons('Recipes menu', 'Show as a list');

  await relaunchApp();

  expect(screen.getAllByTestId('recipe-row')).toHaveLength(3);
  expect(listCardTitles()).toEqual([]);
});

describe.each([
  ['recipe-card', []],
  ['recipe-row', ['Recipes menu', 'Show as a list']],
])('renders of a %s', (testId, layoutButtonNames) => {
  async function listRenderedTitles(action: () => Promise<void>) {
    const renderedElements = await listRenderedElements(action);
    return screen
      .getAllByTestId(testId)
      .filter((cell) => cell.parent!.queryAll((element) => renderedElements.includes(element)).length > 0)
      .map(({ props }) => props.accessibilityLabel);
  }

  beforeEach(async () => {
    await launchNotebook();
    await pressButtons(...layoutButtonNames);
  });

  it('renders one for a heart', async () => {
    expect(await listRenderedTitles(() => pressButtons('Add Soup to favourites'))).toEqual(['Soup']);
  });

  it('renders one for a selection', async () => {
    await selectRecipes('Soup');

    expect(await listRenderedTitles(() => pressControl('checkbox', 'Pie'))).toEqual(['Pie']);
  });
});
