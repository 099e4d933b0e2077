import { screen, waitFor } from '@testing-library/react-native';

import { openNewRecipeEditor, openRecipeEditor } from '@test/support/editor-actions';
import { launchWithRecipes } from '@test/support/render-app';
import {
  listCardTitles,
  openTab,
  pickLibraryPhoto,
  pressButtons,
  pressControl,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';
import type { StorageHooks } from '@test/support/storage-hooks';
import type { TestDevice } from '@test/support/test-device';

const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

/** Suspends the storage calls that `hookName` precedes, until the returned function is called. */
function suspendStorage(device: TestDevice, hookName: keyof StorageHooks) {
  const { promise, resolve } = Promise.withResolvers<void>();
  device.hooks[hookName] = () => promise;
  return () => runAndFlush(resolve);
}

/** Moving to the background stores the open editor's draft at once. */
async function relaunchWithDraft({ device, relaunchApp }) {
  await runAndFlush(() => device.appLifecycle.setInForeground(false));
  await runAndFlush(() => device.appLifecycle.setInForeground(true));
  return relaunchApp();
}

describe('an action that ends after its screen has lost the focus', () => {
  it('keeps the tabs after Duplicate and Back', async () => {
    const { device } = await launchWithRecipes({ title: 'Dal', photoCount: 2 });
    const resumeStorage = suspendStorage(device, 'beforeFileWrite');
    await pressButtons('Dal', 'Recipe menu', 'Duplicate', 'Back');

    await resumeStorage();

    await waitFor(() => expect(listCardTitles()).toContain('Dal (copy)'));
    expect(screen.getByRole('tab', { name: 'Recipes' })).toBeOnTheScreen();
  });

  it('keeps the editor that was opened during Duplicate', async () => {
    const { device } = await launchWithRecipes({ title: 'Dal', photoCount: 1 });
    const resumeStorage = suspendStorage(device, 'beforeFileWrite');
    await pressButtons('Dal', 'Recipe menu', 'Duplicate', 'Recipe menu', 'Edit');

    await resumeStorage();
    await screen.findByText('Made a copy');
    await pressButtons('Cancel');

    expect(screen.getByRole('heading', { name: 'Dal' })).toBeOnTheScreen();
  });

  it.each([
    ['Finish', ['Cook'], ['Finish', 'Close cook mode']],
    ['saving a card style', ['Recipe menu', 'Card style'], ['Save', 'Back']],
  ])('stays on the recipe after %s', async (_description, openingButtons, leavingButtons) => {
    const { device } = await launchWithRecipes({ title: 'Tea', steps: [{ text: 'Brew.' }] });
    await pressButtons('Tea', ...openingButtons);
    const resumeStorage = suspendStorage(device, 'beforeSql');
    await pressButtons(...leavingButtons);

    await resumeStorage();

    expect(queryButton('Recipe menu')).toBeOnTheScreen();
  });
});

it('keeps a later sheet open when the save of an earlier one ends', async () => {
  const { device } = await launchWithRecipes({ title: 'Dal', tags: ['picnic'] });
  await openTab('Settings');
  await pressButtons(/^Tags/, 'Rename picnic');
  const resumeStorage = suspendStorage(device, 'beforeSql');
  await pressButtons('Save', 'Close', 'Delete picnic');

  await resumeStorage();

  expect(queryButton('Delete tag')).toBeOnTheScreen();
});

describe('Back from Card style with a new choice', () => {
  beforeEach(async () => {
    await launchWithRecipes({ title: 'Dal', cardPattern: 'dots' });
    await pressButtons('Dal', 'Recipe menu', 'Card style');
    await pressControl('radio', 'Waves');
    await pressButtons('Back');
  });

  it('keeps it on "Keep editing"', async () => {
    await pressButtons('Keep editing');

    expect(screen.getByRole('radio', { name: 'Waves' })).toBeChecked();
  });

  it('drops it on Discard', async () => {
    await pressButtons('Discard', 'Recipe menu', 'Card style');

    expect(screen.getByRole('radio', { name: 'Dots' })).toBeChecked();
  });
});

describe('a typed tag name', () => {
  async function typeTagName(name: string) {
    await openRecipeEditor();
    await pressButtons('Choose tags');
    await typeText('Search or add a tag', name);
  }

  it.each(['picnic', 'pasta'])('"%s" is added by Done, and saved', async (name) => {
    await typeTagName(name);

    await pressButtons('Done', 'Save');

    expect(queryButton('Recipe menu')).toBeOnTheScreen();
    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  it('is added after a question if it is part of a listed name', async () => {
    await typeTagName('veg');

    await pressButtons('Done', 'Add tag');

    expect(queryButton('veg')).toBeOnTheScreen();
  });

  it('is not added if it served to find another tag', async () => {
    await typeTagName('veg');
    await pressControl('checkbox', /^vegetable/);

    await pressButtons('Done');

    expect(screen.getAllByRole('button', { name: /^veg/ })).toEqual([queryButton('vegetable')]);
  });

  it('is not dropped by Close without a question', async () => {
    await typeTagName('picnic');

    await pressButtons('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the hashtag of a pasted recipe', () => {
  async function pasteRecipe() {
    const app = await openNewRecipeEditor();
    await pressButtons('Paste a recipe');
    await typeText(
      'Text to add',
      'Dal\n\nIngredients\n200 g lentils\n1 onion\n\nMethod\nBoil the lentils.\n\n#picnic #dinner',
    );
    await pressButtons('Fill in the form');
    expect(queryButton('picnic')).toBeOnTheScreen();
    return app;
  }

  it.each([
    ['Undo', 'Cancel'],
    ['Cancel', 'Discard'],
  ])('leaves no tag after %s and %s', async (...buttonNames) => {
    await pasteRecipe();

    await pressButtons(...buttonNames);

    expect(queryButton('pasta')).toBeOnTheScreen();
    expect(queryButton('picnic')).toBeNull();
  });

  it('survives in the draft, and becomes a tag on Save', async () => {
    await relaunchWithDraft(await pasteRecipe());

    await pressButtons('Continue', 'Save', 'Back', 'picnic');

    expect(listCardTitles()).toEqual(['Dal']);
  });
});

describe('a search for a hidden tag', () => {
  beforeEach(async () => {
    await launchWithRecipes({ title: 'Lasagne', tags: ['pasta'] }, { title: 'Dal' });
    await openTab('Settings');
    await pressButtons(/^Tags/, 'Hide pasta', 'Back');
    await openTab('Recipes');
  });

  it('finds it in the editor, and does not offer to create it', async () => {
    await pressButtons('Add recipe', 'Choose tags');
    expect(screen.queryByRole('checkbox', { name: /^pasta/ })).toBeNull();

    await typeText('Search or add a tag', 'pasta');

    expect(screen.getByRole('checkbox', { name: /^pasta/ })).toHaveTextContent(/Hidden/);
    expect(queryButton(/^Create/)).toBeNull();
  });

  it('finds it in the filter, which can select it', async () => {
    await pressButtons('All tags');
    await typeText('Search tags', 'pasta');

    await pressControl('radio', /^pasta/);

    expect(listCardTitles()).toEqual(['Lasagne']);
    expect(queryButton('pasta')).toBeSelected();
  });
});

describe('drafts', () => {
  it('are deleted with their recipe, photos included', async () => {
    const app = await openRecipeEditor({ photoCount: 1 });
    await pickLibraryPhoto(app.device);
    await relaunchWithDraft(app);
    expect(screen.getByText('Unsaved recipe')).toBeOnTheScreen();

    await pressButtons('Soup', 'Recipe menu', 'Delete', 'Delete recipe');

    await screen.findByText('No recipes yet');
    expect(screen.queryByText('Unsaved recipe')).toBeNull();
    await waitFor(async () => expect(await app.device.fileStorage.listFileNames('photos')).toEqual([]));
  });

  it('are all offered', async () => {
    const firstLaunch = await openNewRecipeEditor();
    await typeText('Title', 'Dal');
    const secondLaunch = await relaunchWithDraft(firstLaunch);
    await pressButtons('Add recipe');
    await typeText('Title', 'Naan');

    await relaunchWithDraft(secondLaunch);

    expect(screen.getByText('Dal')).toBeOnTheScreen();
    expect(screen.getByText('Naan')).toBeOnTheScreen();
  });

  it('open on "Keep editing"', async () => {
    const app = await openNewRecipeEditor();
    await typeText('Title', 'Dal');
    await relaunchWithDraft(app);

    await pressButtons('Discard unsaved recipe', 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dal');
  });
});
