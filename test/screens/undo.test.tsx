import { fireEvent, screen } from '@testing-library/react-native';

import { DiskFullError } from '@domain/errors/errors';
import { listFieldValues, openRecipeEditor } from '@test/support/editor-actions';
import { openRice, openShoppingList } from '@test/support/sample-screens';
import { listCheckboxLabels, pressButtons, runAndFlush } from '@test/support/screen-actions';
import { failSql, resetHooks } from '@test/support/storage-hooks';

describe('Undo', () => {
  it('restores every shopping item removed since its toast appeared', async () => {
    await openShoppingList('milk\nbread\njam');
    const expectedLabels = listCheckboxLabels();
    for (const name of ['milk', 'bread']) {
      await runAndFlush(() =>
        fireEvent(screen.getByRole('checkbox', { name }), 'accessibilityAction', {
          nativeEvent: { actionName: 'delete' },
        }),
      );
    }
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
