import { fireEvent, screen } from '@testing-library/react-native';

import { DiskFullError } from '@domain/errors/errors';
import { listFieldValues, openRecipeEditor } from '@test/support/editor-actions';
import { openRice, openShoppingList } from '@test/support/sample-screens';
import { listCheckboxLabels, pressButtons, pressControl, runAndFlush } from '@test/support/screen-actions';
import { failSql, resetHooks } from '@test/support/storage-hooks';

function deleteShoppingItem(name: string) {
  return runAndFlush(() =>
    fireEvent(screen.getByRole('checkbox', { name }), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

describe('after a removal and then a tick', () => {
  it.each([
    ['Removed milk', { unchecked: ['milk'], checked: ['bread'] }],
    ['Ticked bread', { unchecked: ['bread'], checked: [] }],
  ])('the Undo of "%s" reverts only that change', async (message, expectedLabels) => {
    await openShoppingList('milk\nbread');
    await deleteShoppingItem('milk');
    await pressControl('checkbox', 'bread');

    await runAndFlush(() => fireEvent.press(screen.getByHintText(message)));

    expect({
      unchecked: listCheckboxLabels({ checked: false }),
      checked: listCheckboxLabels({ checked: true }),
    }).toEqual(expectedLabels);
  });
});

describe('Undo', () => {
  it('restores every shopping item removed since its toast appeared', async () => {
    await openShoppingList('milk\nbread\njam');
    const expectedLabels = listCheckboxLabels();
    await deleteShoppingItem('milk');
    await deleteShoppingItem('bread');
    expect(screen.getByText('Removed bread (2 changes to undo)')).toBeOnTheScreen();

    await pressButtons('Undo');

    expect(listCheckboxLabels()).toEqual(expectedLabels);
  });

  it('restores rows deleted through their menus, in order', async () => {
    await openRecipeEditor({ lines: ['salt', 'pepper', 'oil'] });
    await pressButtons(/ingredient 1 menu/i, 'Delete', /ingredient 1 menu/i, 'Delete');

    await pressButtons('Undo');

    expect(listFieldValues(/^Ingredient \d name/)).toEqual(['salt', 'pepper', 'oil']);
  });

  it('restores both cancelled timers', async () => {
    const { device } = await openRice();
    await pressButtons('Start 9 min timer', 'Cancel timer', 'Start 10 min timer', 'Cancel timer');

    await pressButtons('Undo');

    expect(device.timerAlerts.getScheduledAlerts()).toHaveLength(2);
  });

  it('stays on offer beside an error message', async () => {
    const { device } = await openRice();
    await pressButtons('Start 9 min timer', 'Cancel timer');
    failSql(device.hooks, /INTO stepTimers/, new DiskFullError());
    await pressButtons('Start 10 min timer');
    expect(screen.getByText(/space/)).toBeOnTheScreen();
    resetHooks(device.hooks);

    await pressButtons('Undo');

    expect(screen.queryByRole('button', { name: 'Start 9 min timer' })).toBeNull();
  });

  it('as "Keep cooking" reverts "Last cooked"', async () => {
    await openRice();
    await pressButtons('Cook', 'Next step', 'Next step', 'Finish');
    expect(screen.getByText(/Last cooked/, { includeHiddenElements: true })).toBeOnTheScreen();

    await pressButtons('Keep cooking', 'Close cook mode');

    expect(screen.queryByText(/Last cooked/)).toBeNull();
  });
});
