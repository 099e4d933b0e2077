import { fireEvent, screen } from '@testing-library/react-native';

import { DiskFullError } from '@domain/errors/errors';
import { buildHobnoteZip, buildRecipeRecord, writeExternalFile } from '@test/builders/archive-builders';
import { listFieldValues, openNewRecipeEditor, openRecipeEditor } from '@test/support/editor-actions';
import { launchApp, launchWithRecipes } from '@test/support/render-app';
import {
  addShoppingText,
  listCardTitles,
  listCheckboxLabels,
  openTab,
  pressButtons,
  pressControl,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';
import { failSql, resetHooks } from '@test/support/storage-hooks';
import { startTouch, TAP_INTERVAL_MS, tapControl, tapSamePoint } from '@test/support/touch-actions';

const RICE = {
  title: 'Rice',
  servings: 2,
  lines: ['200 g rice', '1 onion'],
  steps: [
    { text: 'Boil for 9 minutes.', timerSeconds: 540 },
    { text: 'Rest for 10 minutes.', timerSeconds: 600 },
    { text: 'Serve.' },
  ],
};

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

async function openRice() {
  const app = await launchWithRecipes(RICE);
  await pressButtons('Rice');
  return app;
}

async function openShoppingList(text: string) {
  await launchApp();
  await openTab('Shopping');
  await addShoppingText(text);
}

describe('the later taps of a double tap', () => {
  it("do not confirm a recipe's deletion", async () => {
    await openRice();
    await pressButtons('Recipe menu');

    await tapSamePoint('Delete', 'Delete recipe', 'Delete recipe');

    expect(screen.getByText('Delete “Rice”?')).toBeOnTheScreen();
  });

  it('do not confirm it after a tap that hit no control', async () => {
    await openRice();
    await pressButtons('Recipe menu');

    await tapControl('Delete', { timestamp: 0 });
    startTouch({ timestamp: TAP_INTERVAL_MS });
    await tapControl('Delete recipe', { timestamp: 2 * TAP_INTERVAL_MS });

    expect(screen.getByText('Delete “Rice”?')).toBeOnTheScreen();
  });

  it('do not confirm Replace', async () => {
    const { device } = await launchWithRecipes(RICE);
    const uri = writeExternalFile(
      await buildHobnoteZip({ kind: 'full', recipes: [buildRecipeRecord({ title: 'Dal' })] }),
    );
    await runAndFlush(() => device.incomingItems.deliverItem({ kind: 'file', uri }));
    await screen.findByRole('button', { name: 'Replace' });

    await tapSamePoint('Replace', 'Replace everything');

    expect(getButton('Replace everything')).toBeOnTheScreen();
  });

  it('do not close the sheet that the first has opened', async () => {
    await openRice();

    await tapSamePoint('Recipe menu', () => screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

    expect(getButton('Duplicate')).toBeOnTheScreen();
  });

  it('do not open the next section after deleting one', async () => {
    await openNewRecipeEditor();
    await pressButtons('Add section of steps', 'Step section 1 menu');

    await tapSamePoint('Delete', 'Step section 1 menu');

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('do not start a time in the text of the recipe that the first has opened', async () => {
    const { device } = await launchWithRecipes(RICE);

    await tapSamePoint('Rice', () => screen.getByRole('link', { name: '9 minutes' }));

    expect(device.timerAlerts.getScheduledAlerts()).toEqual([]);
  });

  it('do not cancel the next timer', async () => {
    const { device } = await openRice();
    await pressButtons('Start 9 min timer', 'Start 10 min timer');
    await runAndFlush(() => fireEvent.press(screen.getByHintText('Show timers')));

    await tapSamePoint('Cancel timer', 'Cancel timer');

    expect(device.timerAlerts.getScheduledAlerts()).toHaveLength(1);
  });

  it("do not dismiss the banner's next timer", async () => {
    const { device } = await openRice();
    await pressButtons('Start 9 min timer', 'Start 10 min timer', 'Back');
    await runAndFlush(() => device.clock.advanceTime(600_000));

    await tapSamePoint('Dismiss timer', 'Dismiss timer');

    expect(screen.getByTestId('timer-banner')).toHaveTextContent(/step 2/i);
  });

  it('do not check the next shopping row', async () => {
    await openShoppingList('milk\nbread');

    await tapSamePoint(
      () => getCheckbox('milk'),
      () => getCheckbox('bread'),
    );

    expect(listCheckboxLabels({ checked: true })).toEqual(['milk']);
  });

  it('do not uncheck the row that the first has checked', async () => {
    await openShoppingList('milk');

    await tapSamePoint(
      () => getCheckbox('milk'),
      () => getCheckbox('milk'),
    );

    expect(listCheckboxLabels({ checked: true })).toEqual(['milk']);
  });

  it('do not remove the next favourite, even if it has the same title', async () => {
    await launchWithRecipes({ title: 'Dal', isFavourite: true }, { title: 'Dal', isFavourite: true });
    await openTab('Favourites');
    const getFirstHeart = () => screen.getAllByRole('button', { name: /^Remove Dal/ })[0];

    await tapSamePoint(getFirstHeart, getFirstHeart);

    expect(listCardTitles()).toEqual(['Dal']);
  });

  it('do not add the ingredients unseen', async () => {
    await openRice();

    await tapSamePoint('Add to shopping list', 'Add 2 items');

    expect(getButton('Add 2 items')).toBeOnTheScreen();
  });

  it('do not open cook mode after adding them', async () => {
    await openRice();
    await pressButtons('Add to shopping list');

    await tapSamePoint('Add 2 items', 'Cook');

    expect(screen.queryByRole('button', { name: 'Next step' })).toBeNull();
  });

  it('repeat "Next step", but do not finish the recipe', async () => {
    await openRice();
    await pressButtons('Cook');

    await tapSamePoint('Next step', 'Next step', 'Finish', 'Finish');

    expect(getButton('Finish')).toBeOnTheScreen();
  });

  it('do not finish the next recipe in cook mode', async () => {
    await launchWithRecipes(
      { title: 'Tea', steps: [{ text: 'Brew.' }] },
      { title: 'Toast', steps: [{ text: 'Grill.' }] },
    );
    await pressButtons('Tea', 'Cook', 'Close cook mode', 'Back', 'Toast', 'Cook', 'Finish');

    await tapSamePoint('Skip', 'Finish');

    expect(screen.getByText('Brew.')).toBeOnTheScreen();
  });

  it('after Finish leave "Keep cooking" with the step, the scale and the checked ingredients', async () => {
    await openRice();
    await pressButtons('More servings');
    await pressControl('checkbox', '300 g rice');
    await pressButtons('Cook', 'Next step', 'Next step');

    await tapSamePoint('Finish', 'Skip');
    await pressButtons('Keep cooking');

    expect(screen.getByRole('progressbar', { name: 'Step 3 of 3' })).toBeOnTheScreen();
    await pressButtons('Close cook mode');
    expect(listCheckboxLabels({ checked: true })).toEqual(['300 g rice']);
  });

  it('repeat a stepper', async () => {
    await openRice();

    await tapSamePoint('More servings', 'More servings', 'More servings');

    expect(getCheckbox('500 g rice')).toBeOnTheScreen();
  });
});

it.each([
  ['a tap elsewhere', () => tapControl('Delete recipe', { pageX: 200, timestamp: 100 })],
  ['a tap after the interval', () => tapControl('Delete recipe', { timestamp: 700 })],
  [
    'a TalkBack or keyboard click',
    () => runAndFlush(() => fireEvent(getButton('Delete recipe'), 'press', { nativeEvent: {} })),
  ],
  ['a VoiceOver activation', () => runAndFlush(() => fireEvent(getButton('Delete recipe'), 'accessibilityTap'))],
])('%s reaches the control that a tap has just shown', async (_description, activateControl) => {
  await openRice();
  await pressButtons('Recipe menu');
  await tapSamePoint('Delete');

  await activateControl();

  expect(await screen.findByText('No recipes yet')).toBeOnTheScreen();
});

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

    expect(getButton('Keep cooking')).toBeOnTheScreen();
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

describe('Undo', () => {
  it('restores every shopping item removed since its toast appeared', async () => {
    await openShoppingList('milk\nbread\njam');
    const expectedLabels = listCheckboxLabels();
    for (const name of ['milk', 'bread']) {
      await runAndFlush(() =>
        fireEvent(getCheckbox(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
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

it('asks before deleting a section that has rows', async () => {
  await openRecipeEditor({ lines: ['salt', 'pepper'] });

  await pressButtons('Ingredient section 1 menu', 'Delete');
  expect(screen.getByText('2 ingredients will go with it.')).toBeOnTheScreen();
  await pressButtons('Cancel');

  expect(listFieldValues(/^Ingredient \d name/)).toEqual(['salt', 'pepper']);
});
