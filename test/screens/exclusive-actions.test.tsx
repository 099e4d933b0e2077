import { screen } from '@testing-library/react-native';

import { launchApp, launchWithRecipes } from '@test/support/render-app';
import { openRice } from '@test/support/sample-screens';
import { openTab, pressButtons, runAndFlush, typeText } from '@test/support/screen-actions';
import { failSql, resetHooks } from '@test/support/storage-hooks';

describe('an action in progress', () => {
  it('makes one copy, even if the recipe is opened and duplicated again', async () => {
    const { device } = await launchWithRecipes({ title: 'Dal', photoCount: 1 });
    const { promise, resolve } = Promise.withResolvers<void>();
    device.hooks.beforeFileWrite = jest.fn(() => promise);

    await pressButtons('Dal', 'Recipe menu', 'Duplicate', 'Back', 'Dal', 'Recipe menu', 'Duplicate', 'Back');
    await runAndFlush(resolve);

    await screen.findByRole('button', { name: 'Dal (copy)' });
    expect(device.hooks.beforeFileWrite).toHaveBeenCalledTimes(1);
  });

  it('can start again after it has failed', async () => {
    const { device } = await openRice();
    await pressButtons('Cook', 'Next step', 'Next step');
    failSql(device.hooks, /INTO recipes/);
    await pressButtons('Finish');
    resetHooks(device.hooks);

    await pressButtons('Finish');

    expect(screen.getByRole('button', { name: 'Keep cooking' })).toBeOnTheScreen();
  });

  it('adds a tag once', async () => {
    const { device } = await launchApp();
    await openTab('Settings');
    await pressButtons(/^Tags/);
    await typeText('Search or add a tag', 'picnic');
    const { promise, resolve } = Promise.withResolvers<void>();
    const beforeSql = jest.fn((_sql: string) => promise);
    device.hooks.beforeSql = beforeSql;

    await pressButtons('Add tag', 'Add tag');
    await runAndFlush(resolve);

    expect(beforeSql.mock.calls.filter(([sql]) => sql.startsWith('BEGIN'))).toHaveLength(1);
  });
});
