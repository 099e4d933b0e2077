import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { DiskFullError } from '@domain/errors/errors';
import { findItem } from '@domain/shopping/__tests__/list-builders';
import { readShoppingItems } from '@infrastructure/sqlite/shopping-repository';
import { launchApp, launchWithRecipes } from '@test/support/render-app';
import {
  addShoppingText,
  listCheckboxLabels,
  openTab,
  performGesture,
  pressButtons,
  pressControl,
  pressReturn,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';
import { failSql } from '@test/support/storage-hooks';
import type { TestDevice } from '@test/support/test-device';
import { startTouch, TAP_INTERVAL_MS } from '@test/support/touch-actions';

const ROWS = ['milk', '6 eggs', '2 kg potatoes'];

async function launchWithList() {
  const app = await launchApp();
  await openTab('Shopping');
  await addShoppingText(ROWS.join('\n'));
  return app;
}

async function swipeItem(device: TestDevice, name: string, translationX: number, endState?: State) {
  const items = await readShoppingItems(await device.openSqlConnection());
  await performGesture(`swipe-${findItem(items, name).id}`, { translationX }, endState);
}

const spyOnKeyboardDismissal = () => jest.spyOn(Keyboard, 'dismiss').mockClear();

describe('adding', () => {
  it('adds the ingredients at the shown servings, without the staples', async () => {
    await launchWithRecipes({ title: 'Pilaf', servings: 2, lines: ['150 g rice', '1-2 onions, sliced', 'salt'] });
    await pressButtons('Pilaf', ...Array(4).fill('More servings'), 'Add to shopping list');

    await pressButtons('Add 2 items', 'Back');

    await openTab('Shopping');
    expect(listCheckboxLabels()).toEqual(['450 g rice', '6 onions']);
  });

  it('merges a pasted list into the list, which survives a relaunch', async () => {
    const { relaunchApp } = await launchWithList();

    await addShoppingText('Saturday:\n- bread\n- eggs 2\n- [x] tea');
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('');

    await relaunchApp();
    await openTab('Shopping');
    expect(listCheckboxLabels({ checked: false })).toEqual(['bread', '8 eggs', 'milk', '2 kg potatoes']);
    expect(listCheckboxLabels({ checked: true })).toEqual(['tea']);
  });

  it('keeps the keyboard open after an item', async () => {
    await launchWithList();
    const dismissKeyboard = spyOnKeyboardDismissal();

    await addShoppingText('tea');
    expect(screen.getByLabelText('Add an item')).toHaveProp('submitBehavior', 'submit');
    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  it('closes the keyboard on Return in the empty field', async () => {
    await launchWithList();
    const dismissKeyboard = spyOnKeyboardDismissal();

    await pressReturn('Add an item');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('rows', () => {
  it('shows an item as checked before the write completes', async () => {
    const { device } = await launchWithList();
    device.hooks.beforeSql = () => new Promise(() => {});

    await pressControl('checkbox', 'milk');

    expect(listCheckboxLabels({ checked: true })).toEqual(['milk']);
    expect(listCheckboxLabels()).toEqual(['6 eggs', '2 kg potatoes', 'milk']);
  });

  it('edits a row without moving it', async () => {
    await launchWithList();
    await pressButtons('Options for eggs', 'Edit item');
    await typeText('Item', ' duck eggs ');
    await typeText('Quantity', '2');
    await typeText('Unit', 'box');
    await typeText('Note', 'large');

    await pressButtons('Save');

    expect(listCheckboxLabels()).toEqual(['milk', '2 boxes duck eggs (large)', '2 kg potatoes']);
  });

  it('shows the errors of an edit at their fields until those change', async () => {
    await launchWithList();
    await pressButtons('Options for eggs', 'Edit item');
    await typeText('Item', '');
    await typeText('Quantity', '2-3');
    await pressButtons('Save');
    expect(screen.getByText('Type a name.')).toBeOnTheScreen();

    await typeText('Item', 'eggs');

    expect(screen.getByRole('alert')).toHaveTextContent('Use one number, like 2 or 1½.');
  });

  it('shares the list as text', async () => {
    const { device } = await launchWithList();
    await pressControl('checkbox', 'milk');

    await pressButtons('Share list');

    expect(device.sharing.sharedTexts).toEqual(['☐ 6 eggs\n☐ 2 kg potatoes\n☑ milk']);
  });
});

describe('in the shop', () => {
  it('renders no other row for a tick', async () => {
    await launchWithList();
    const getRowProps = () => screen.getByRole('checkbox', { name: '6 eggs' }).props;
    // A row creates this array each time that it renders.
    const { accessibilityActions } = getRowProps();

    await pressControl('checkbox', 'milk');

    expect(accessibilityActions).toHaveLength(1);
    expect(getRowProps().accessibilityActions).toBe(accessibilityActions);
  });

  it('remembers the order by aisle, a moved aisle and a moved product, and shares in that order', async () => {
    const { device, relaunchApp } = await launchWithList();
    await addShoppingText('zorbs');
    await pressButtons('By aisle', 'Options for zorbs', 'Aisle, Other');
    await pressControl('radio', 'Bakery');
    await pressButtons('List options', 'Reorder aisles', 'Move Bakery up');

    await relaunchApp();
    await openTab('Shopping');
    await pressButtons('Share list');

    expect(device.sharing.sharedTexts).toEqual([
      'Bakery:\n☐ zorbs\n\nFruit and vegetables:\n☐ 2 kg potatoes\n\nDairy and eggs:\n☐ milk\n☐ 6 eggs',
    ]);
  });

  it('offers to update the list from a shared list', async () => {
    await launchWithList();
    await addShoppingText('☐ 6 eggs\n☑ milk');

    await pressButtons('Update list');

    expect(listCheckboxLabels({ checked: false })).toEqual(['6 eggs', '2 kg potatoes']);
  });

  it('adds a suggestion with the typed amount', async () => {
    await launchWithList();
    await typeText('Add an item', '2 lem');

    await pressButtons('Add 2 lemons');

    expect(listCheckboxLabels()).toEqual(['2 lemons', ...ROWS]);
  });
});

describe('a listed recipe', () => {
  beforeEach(async () => {
    await launchWithRecipes({ title: 'Pilaf', lines: ['150 g rice', '2 onions, sliced'] });
    await pressButtons('Pilaf', 'Add to shopping list', 'Add 2 items', 'Back');
    await openTab('Shopping');
  });

  it('is added again only after a question, without a product that the cook always has', async () => {
    await pressButtons('Options for rice');
    await pressControl('switch', 'Always have');
    await pressButtons('Close');
    await openTab('Recipes');

    await pressButtons('Pilaf', 'Add to shopping list', 'Add 1 item', 'Add again', 'Back');

    await openTab('Shopping');
    expect(listCheckboxLabels()).toEqual(['4 onions', '150 g rice']);
  });

  it("shows its own words in a row's sheet, and is taken off from there", async () => {
    await addShoppingText('1 onion');
    await pressButtons('Options for onions');
    expect(screen.getByText('2 onions, sliced')).toBeOnTheScreen();

    await pressButtons('Take off Pilaf');

    expect(listCheckboxLabels()).toEqual(['1 onion']);
  });
});

describe('removing', () => {
  it.each([-150, 150])(
    'deletes a row after a swipe of %d points, with Undo clear of the keyboard',
    async (distance) => {
      const { device } = await launchWithList();
      const dismissKeyboard = spyOnKeyboardDismissal();

      await swipeItem(device, 'eggs', distance);
      expect(listCheckboxLabels()).toEqual(['milk', '2 kg potatoes']);
      expect(dismissKeyboard).toHaveBeenCalled();

      await pressButtons('Undo');
      expect(listCheckboxLabels()).toEqual(ROWS);
    },
  );

  it('keeps the next row after a second swipe from the same point', async () => {
    const { device } = await launchWithList();
    startTouch({ timestamp: 0 });
    await swipeItem(device, 'eggs', -150);

    startTouch({ timestamp: TAP_INTERVAL_MS });
    await swipeItem(device, 'potatoes', -150);

    expect(listCheckboxLabels()).toContain('2 kg potatoes');
  });

  it('keeps a row after a short drag and after a cancelled swipe', async () => {
    const { device } = await launchWithList();

    await swipeItem(device, 'eggs', -30);
    await swipeItem(device, 'eggs', -150, State.CANCELLED);

    expect(listCheckboxLabels()).toEqual(ROWS);
  });

  it('deletes a row through its accessibility action', async () => {
    await launchWithList();
    const row = screen.getByRole('checkbox', { name: 'milk' });
    expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);

    await runAndFlush(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));

    expect(listCheckboxLabels()).toEqual(['6 eggs', '2 kg potatoes']);
    expect(screen.getByText('Removed milk')).toBeOnTheScreen();
  });

  it('clears the checked rows, and Undo restores them as checked', async () => {
    await launchWithList();
    await pressControl('checkbox', 'milk');
    await pressControl('checkbox', '6 eggs');

    await pressButtons('Clear checked');
    expect(listCheckboxLabels()).toEqual(['2 kg potatoes']);

    await pressButtons('Undo');
    expect(listCheckboxLabels({ checked: true })).toEqual(['6 eggs', 'milk']);
  });

  it('keeps all rows when the confirmation that counts them is cancelled', async () => {
    await launchWithList();
    await pressButtons('List options', 'Clear all');
    expect(screen.getByText('3 items will be removed, checked or not.')).toBeOnTheScreen();

    await pressButtons('Cancel');

    expect(listCheckboxLabels()).toEqual(ROWS);
  });

  it('clears all rows after the confirmation', async () => {
    await launchWithList();

    await pressButtons('List options', 'Clear all', 'Clear all');

    expect(screen.getByText('Your list is empty.')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  const getDiskFullMessage = () => screen.getByText(/^Your phone is out of space/);

  beforeEach(async () => {
    const { device } = await launchWithList();
    failSql(device.hooks, /INTO shoppingItems/, new DiskFullError('Injected full disk'));
  });

  it('returns the typed text to the add field', async () => {
    await addShoppingText('2 lemons');

    expect(getDiskFullMessage()).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('2 lemons');
    expect(listCheckboxLabels()).toEqual(ROWS);
  });

  it('reverts the checked state', async () => {
    await pressControl('checkbox', 'milk');

    expect(getDiskFullMessage()).toBeOnTheScreen();
    expect(listCheckboxLabels({ checked: false })).toEqual(ROWS);
  });

  it('keeps an edit in its sheet', async () => {
    await pressButtons('Options for milk', 'Edit item');
    await typeText('Item', 'oat milk');

    await pressButtons('Save');

    expect(getDiskFullMessage()).toBeOnTheScreen();
    expect(screen.getByLabelText('Item')).toHaveDisplayValue('oat milk');
  });

  it('restores a deleted row and offers no Undo', async () => {
    await pressButtons('Options for milk', 'Delete');

    expect(getDiskFullMessage()).toBeOnTheScreen();
    expect(listCheckboxLabels()).toEqual(ROWS);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
