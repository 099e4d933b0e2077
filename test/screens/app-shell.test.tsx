import { DatabaseSync } from 'node:sqlite';

import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { createSeededDevice, launchApp, launchWithRecipes } from '@test/support/render-app';
import {
  addShoppingText,
  listCardTitles,
  openTab,
  performGesture,
  pressButtons,
  pressControl,
  typeText,
} from '@test/support/screen-actions';
import { failSql, resetHooks } from '@test/support/storage-hooks';

afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  it('opens the unchanged notebook on Retry after the database failed to open', async () => {
    const device = await createSeededDevice([{ title: 'Dal' }]);
    failSql(device.hooks, /PRAGMA/);
    await launchApp(device);
    expect(screen.getByText('Couldn’t open your notebook.')).toBeOnTheScreen();

    resetHooks(device.hooks);
    await pressButtons('Retry');

    expect(listCardTitles()).toEqual(['Dal']);
  });

  it('refuses a database from a newer version and leaves it unchanged', async () => {
    const device = await createSeededDevice([{ title: 'Dal' }]);
    const database = new DatabaseSync(device.databasePath);
    database.exec('PRAGMA user_version = 99');

    await launchApp(device);

    expect(screen.getByText('Your notebook was saved by a newer version.')).toBeOnTheScreen();
    expect(database.prepare('SELECT title, user_version FROM recipes, pragma_user_version').all()).toEqual([
      { title: 'Dal', user_version: 99 },
    ]);
    database.close();
  });
});

describe('failures', () => {
  it('offers a way back to the recipes after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { device } = await launchWithRecipes({ title: 'Dal', photoCount: 1 });
    const getFileUri = jest.spyOn(device.fileStorage, 'getFileUri').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    await pressButtons('Dal');
    expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();

    getFileUri.mockRestore();
    await pressButtons('Back to recipes');

    expect(listCardTitles()).toEqual(['Dal']);
  });

  it('shows and announces a failed write', async () => {
    const { device } = await launchWithRecipes({ title: 'Dal' });
    failSql(device.hooks, /UPDATE recipes/);

    await pressButtons('Add Dal to favourites');

    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/didn’t work/));
  });
});

describe('a sheet', () => {
  const querySheetTitle = () => screen.queryByRole('heading', { name: 'Appearance' });

  beforeEach(async () => {
    await launchApp();
    await openTab('Settings');
    await pressButtons('Appearance, System');
  });

  it('closes when its backdrop is pressed', async () => {
    await fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

    expect(querySheetTitle()).toBeNull();
  });

  it('closes when it is dragged down', async () => {
    await performGesture('sheet-drag', { translationY: 200 });

    expect(querySheetTitle()).toBeNull();
  });

  it('stays open after a cancelled drag', async () => {
    await performGesture('sheet-drag', { translationY: 200 }, State.CANCELLED);

    expect(querySheetTitle()).toBeOnTheScreen();
  });

  it('stays open after a short drag', async () => {
    await performGesture('sheet-drag', { translationY: 15 });

    expect(querySheetTitle()).toBeOnTheScreen();
  });
});

describe.each([
  { tabName: 'Shopping', buttonNames: ['Options for milk', 'Edit item'], label: 'Item' },
  { tabName: 'Settings', buttonNames: ['Tags', 'Rename weeknight'], label: 'Tag name' },
  { tabName: 'Recipes', buttonNames: ['Add recipe', 'Paste a recipe'], label: 'Text to add' },
])('the sheet with the field $label', ({ tabName, buttonNames, label }) => {
  beforeEach(async () => {
    await launchWithRecipes({ title: 'Dal', tags: ['weeknight'] });
    await openTab('Shopping');
    await addShoppingText('milk');
    await openTab(tabName);
    await pressButtons(...buttonNames);
  });

  it('closes at once if the field is unchanged', async () => {
    await pressButtons('Close');

    expect(screen.queryByLabelText(label)).toBeNull();
  });

  it('keeps the typed text after a drag and "Keep editing"', async () => {
    await typeText(label, 'oats');

    await performGesture('sheet-drag', { translationY: 200 });
    await pressButtons('Keep editing');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('oats');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('closes on Discard', async () => {
    await typeText(label, 'oats');

    await pressButtons('Close', 'Discard');

    expect(screen.queryByLabelText(label)).toBeNull();
  });
});

describe('Settings', () => {
  it('keeps the dark appearance across a relaunch', async () => {
    const { device, relaunchApp } = await launchApp();
    await openTab('Settings');
    await pressButtons('Appearance, System');
    await pressControl('radio', 'Dark');

    await relaunchApp();

    expect(screen.getByText('No recipes yet')).toHaveStyle({ color: '#EEF4EF' });
    expect(device.system.appliedAppearance).toBe('dark');
  });

  it('shows the version in About', async () => {
    await launchApp();
    await openTab('Settings');

    await pressButtons('About');

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  it('shows the licence text of a library', async () => {
    await launchApp();
    await openTab('Settings');

    await pressButtons('About', 'Open-source licences', '@react-native-async-storage/async-storage');

    expect(screen.getByText(/^MIT License.*Permission is hereby granted.*THE SOFTWARE\.$/s)).toBeOnTheScreen();
  });

  it('lists the libraries on Retry after a failed read', async () => {
    const { device } = await launchApp();
    jest.spyOn(device.system, 'readLicences').mockRejectedValueOnce(new Error('Injected read failure'));
    await openTab('Settings');

    await pressButtons('About', 'Open-source licences', 'Retry');

    expect(screen.getByText('@babel/runtime')).toBeOnTheScreen();
  });
});
