import { fireEvent, screen } from '@testing-library/react-native';

import { openNewRecipeEditor } from '@test/support/editor-actions';
import { buildArchive, deliverFile } from '@test/support/file-actions';
import { launchWithRecipes } from '@test/support/render-app';
import { openRice, openShoppingList, RICE } from '@test/support/sample-screens';
import {
  listCardTitles,
  listCheckboxLabels,
  openTab,
  pressButtons,
  pressControl,
  runAndFlush,
} from '@test/support/screen-actions';
import { startTouch, TAP_INTERVAL_MS, tapControl, tapSamePoint } from '@test/support/touch-actions';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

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
    await deliverFile(device, await buildArchive('full', 'Dal'));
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
