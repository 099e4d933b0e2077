import { screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '@application/recipes/recipe-list-store';
import { CARD_COLORS } from '@domain/recipes/card-style';
import { launchWithRecipes } from '@test/support/render-app';
import {
  listCardTitles,
  openTab,
  pressButtons,
  pressControl,
  pressReturn,
  typeText,
} from '@test/support/screen-actions';
import { failSql, resetHooks } from '@test/support/storage-hooks';

const ALL_TITLES = ['Ragù', 'Éclairs', 'Frittata'];

function launchNotebook() {
  return launchWithRecipes(
    { title: 'Ragù', createdAt: '2027-01-03T10:00:00.000Z', cookMinutes: 180, tags: ['pasta', 'dinner'] },
    { title: 'Éclairs', createdAt: '2027-01-02T10:00:00.000Z', tags: ['Été'] },
    { title: 'Frittata', createdAt: '2027-01-01T10:00:00.000Z', prepMinutes: 15, tags: ['dinner', 'Été'] },
  );
}

async function openTagManager() {
  await openTab('Settings');
  await pressButtons('Tags');
}

async function returnToGrid() {
  await pressButtons('Back');
  await openTab('Recipes');
}

const queryButton = (name: string) => screen.queryByRole('button', { name });

describe('grid', () => {
  it('sorts A to Z, by the quickest and by the newest', async () => {
    await launchNotebook();

    for (const [orderName, expectedTitles] of [
      ['A to Z', ['Éclairs', 'Frittata', 'Ragù']],
      ['Quickest', ['Frittata', 'Ragù', 'Éclairs']],
      ['Newest', ALL_TITLES],
    ] as const) {
      await pressButtons('Recipes menu', 'Sort recipes');
      await pressControl('radio', orderName);
      expect(listCardTitles()).toEqual(expectedTitles);
    }
  });

  it('shows "No matches" when the search and the tag exclude each other, and Clear resets both', async () => {
    await launchNotebook();
    await typeText('Search recipes', 'eclair');
    await waitFor(() => expect(listCardTitles()).toEqual(['Éclairs']));
    await pressButtons('pasta');
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await pressButtons('Clear');

    expect(listCardTitles()).toEqual(ALL_TITLES);
    expect(screen.getByLabelText('Search recipes')).toHaveDisplayValue('');
  });

  it('shows the number of recipes', async () => {
    await launchNotebook();

    expect(screen.getByText('3 recipes')).toBeOnTheScreen();
  });

  it.each([
    [1, '1 recipe found'],
    [PAGE_SIZE * 5, '200 recipes found'],
  ])('labels %i matches as %s', async (matchCount, expectedText) => {
    await launchWithRecipes({ title: 'Dal' }, ...Array(matchCount).fill({ title: 'Ragù', tags: ['pasta'] }));

    await pressButtons('pasta');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers Retry when a query fails', async () => {
    const { device } = await launchNotebook();
    failSql(device.hooks, /SELECT/);
    await pressButtons('pasta');
    expect(screen.getByText('Couldn’t load your recipes.')).toBeOnTheScreen();

    resetHooks(device.hooks);
    await pressButtons('Retry');

    expect(listCardTitles()).toEqual(['Ragù']);
  });

  it('keeps a recipe when the confirmation that names it is cancelled', async () => {
    await launchWithRecipes({ title: 'Dal' });
    await pressButtons('Dal', 'Recipe menu', 'Delete');
    expect(screen.getByRole('heading', { name: 'Delete “Dal”?' })).toBeOnTheScreen();

    await pressButtons('Cancel', 'Back');

    expect(listCardTitles()).toEqual(['Dal']);
  });

  it('deletes a recipe with its photo after the confirmation', async () => {
    const { device } = await launchWithRecipes({ title: 'Dal', photoCount: 1 });

    await pressButtons('Dal', 'Recipe menu', 'Delete', 'Delete recipe');

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
    expect(await device.fileStorage.listFileNames('photos')).toEqual([]);
  });
});

describe('tag filter', () => {
  const listTagNames = () => screen.getAllByText(/^(pasta|salad|dinner|Été)$/).flatMap(({ children }) => children);

  it.each([
    ['chips', []],
    ['list of all tags', ['All tags']],
  ])('orders the %s by recipe count', async (_name, buttonNames) => {
    await launchNotebook();

    await pressButtons(...buttonNames);

    expect(listTagNames()).toEqual(['dinner', 'Été', 'pasta', 'salad']);
  });

  it("omits the notebook's counts on Favourites", async () => {
    await launchNotebook();
    await openTab('Favourites');

    await pressButtons('All tags');

    expect(screen.getByRole('radio', { name: 'dinner' })).toBeOnTheScreen();
  });

  it('updates its counts when a recipe is deleted', async () => {
    await launchNotebook();

    await pressButtons('Frittata', 'Recipe menu', 'Delete', 'Delete recipe', 'All tags');

    expect(screen.getByRole('radio', { name: 'Été, 1 recipe' })).toBeOnTheScreen();
  });

  it('replaces the active tag with one found in the list of all tags', async () => {
    await launchNotebook();
    await pressButtons('pasta', 'All tags');
    await typeText('Search tags', 'ETE');
    expect(screen.getAllByRole('radio')).toHaveLength(1);

    await pressControl('radio', 'Été, 2 recipes');

    expect(listCardTitles()).toEqual(['Éclairs', 'Frittata']);
    expect(screen.getByRole('button', { selected: true })).toHaveTextContent('Été');
  });

  it.each([
    ['hidden', 'pasta', ['Hide pasta']],
    ['deleted', 'Été', ['Delete Été', 'Delete tag']],
  ])('is cleared when the active tag is %s', async (_change, tagName, buttonNames) => {
    await launchNotebook();
    await pressButtons(tagName);
    await openTagManager();

    await pressButtons(...buttonNames);

    await returnToGrid();
    expect(listCardTitles()).toEqual(ALL_TITLES);
    expect(queryButton(tagName)).toBeNull();
  });
});

describe('tag manager', () => {
  beforeEach(async () => {
    await launchNotebook();
    await openTagManager();
  });

  it('offers to create a name that matches no tag', async () => {
    await typeText('Search or add a tag', 'picnic');

    await pressButtons('Create “picnic”');

    expect(screen.getByLabelText('Search or add a tag')).toHaveDisplayValue('');
    await returnToGrid();
    expect(queryButton('picnic')).toBeOnTheScreen();
  });

  it.each([
    ['éTÉ', 'You already have a tag with that name.'],
    [' ', 'Type a name.'],
  ])('refuses to add "%s"', async (name, message) => {
    await typeText('Search or add a tag', name);

    await pressReturn('Search or add a tag');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getAllByRole('button', { name: /^Rename / })).toHaveLength(1);
  });

  it('renames a tag on its recipes', async () => {
    await pressButtons('Rename Été');
    await typeText('Tag name', 'summer');
    await pressButtons('Save');

    await returnToGrid();
    await pressButtons('summer');

    expect(listCardTitles()).toEqual(['Éclairs', 'Frittata']);
  });

  it('refuses to rename a tag to the name of another', async () => {
    await pressButtons('Rename Été');
    await typeText('Tag name', 'Pasta');

    await pressButtons('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('You already have a tag with that name.');
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('Pasta');
  });

  it('says how many recipes lose a tag, and keeps it on Cancel', async () => {
    await pressButtons('Delete Été');
    expect(screen.getByText(/taken off 2 recipes/)).toBeOnTheScreen();

    await pressButtons('Cancel');

    expect(queryButton('Delete Été')).toBeOnTheScreen();
  });

  it('does not offer to delete a built-in tag', () => {
    expect(queryButton('Hide pasta')).toBeOnTheScreen();
    expect(queryButton('Delete pasta')).toBeNull();
  });

  it('shows a hidden built-in tag again', async () => {
    await pressButtons('Hide pasta', 'Show pasta');

    await returnToGrid();
    expect(queryButton('pasta')).toBeOnTheScreen();
  });
});

describe('card style', () => {
  const listSelectedOptions = () => screen.getAllByRole('radio', { checked: true });

  beforeEach(async () => {
    await launchWithRecipes({ title: 'Dal' });
    await pressButtons('Dal', 'Recipe menu', 'Card style');
    await pressControl('radio', 'Plum');
    await pressControl('radio', 'Waves');
  });

  it('offers 12 colours and 6 patterns', () => {
    expect(screen.getAllByRole('radio')).toHaveLength(12 + 6);
  });

  it('previews the selected colour', () => {
    expect(screen.getAllByTestId('card-pattern')[0]).toHaveStyle({ backgroundColor: CARD_COLORS.plum });
  });

  it('stores nothing without Save', async () => {
    await pressButtons('Back', 'Discard', 'Back');

    expect(screen.getByTestId('card-pattern')).toHaveStyle({ backgroundColor: CARD_COLORS.tomato });
  });

  it('shows the saved style in the grid', async () => {
    await pressButtons('Save', 'Back');

    expect(screen.getByTestId('card-pattern')).toHaveStyle({ backgroundColor: CARD_COLORS.plum });
  });

  it('starts a new recipe with the last style used', async () => {
    await pressButtons('Save', 'Back', 'Add recipe');
    await typeText('Title', 'Naan');

    await pressButtons('Save', 'Recipe menu', 'Card style');

    const [color, pattern] = listSelectedOptions();
    expect(color).toHaveAccessibleName('Plum');
    expect(pattern).toHaveAccessibleName('Waves');
  });
});
