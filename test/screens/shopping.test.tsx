import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { DiskFullError } from '@domain/errors/errors';
import { launchWithRecipes } from '@test/support/render-app';
import {
  addShoppingText,
  listCheckboxLabels,
  openTab,
  pressButtons,
  pressControl,
  pressReturn,
  typeText,
} from '@test/support/screen-actions';
import { launchWithList, LIST_ROWS, spyOnKeyboardDismissal } from '@test/support/shopping-actions';
import { failSql } from '@test/support/storage-hooks';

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

  it('offers Undo for a tick', async () => {
    await launchWithList();
    await pressControl('checkbox', '6 eggs');
    expect(screen.getByText('Ticked eggs')).toBeOnTheScreen();

    await pressButtons('Undo');

    expect(listCheckboxLabels({ checked: false })).toEqual(LIST_ROWS);
  });

  it('hides the toast of a tick when the row is unchecked', async () => {
    await launchWithList();
    await pressControl('checkbox', '6 eggs');

    await pressControl('checkbox', '6 eggs');

    expect(screen.queryByText('Ticked eggs')).toBeNull();
  });

  it('ignores Undo for a row that an addition has unchecked since', async () => {
    await launchWithList();
    await pressControl('checkbox', '6 eggs');
    await addShoppingText('2 eggs');

    await pressButtons('Undo');

    expect(listCheckboxLabels({ checked: false })).toContain('2 eggs');
  });

  it('scrolls to the aisle of a typed item', async () => {
    await launchWithList();
    await addShoppingText(Array.from({ length: 40 }, (_, index) => `brand${index} apples`).join('\n'));
    await pressButtons('By aisle');
    const scrollSpy = jest.spyOn(ScrollView.prototype, 'scrollTo');

    await addShoppingText('bin bags');

    expect(scrollSpy.mock.lastCall?.[0].y).toBeGreaterThan(0);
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

    expect(listCheckboxLabels()).toEqual(['2 lemons', ...LIST_ROWS]);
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

describe('a failed write', () => {
  const getDiskFullMessage = () => screen.getByText(/^Your phone is out of space/);

  beforeEach(async () => {
    const { device } = await launchWithList();
    failSql(device.hooks, /shoppingItems/, new DiskFullError('Injected full disk'));
  });

  it('returns the typed text to the add field', async () => {
    await addShoppingText('2 lemons');

    expect(getDiskFullMessage()).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('2 lemons');
    expect(listCheckboxLabels()).toEqual(LIST_ROWS);
  });

  it('shows its error at the add field until the text changes', async () => {
    await addShoppingText('2 lemons');

    await typeText('Add an item', '');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reverts the checked state', async () => {
    await pressControl('checkbox', 'milk');

    expect(getDiskFullMessage()).toBeOnTheScreen();
    expect(listCheckboxLabels({ checked: false })).toEqual(LIST_ROWS);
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
    expect(listCheckboxLabels()).toEqual(LIST_ROWS);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
