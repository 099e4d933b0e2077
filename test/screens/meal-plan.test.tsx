import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';
import { createSeededDevice, launchApp, type SeedRecipe } from '@test/support/render-app';
import {
  listCheckboxLabels,
  openTab,
  pressButtons,
  pressControl,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';

const PILAF = { title: 'Pilaf', servings: 2, lines: ['150 g rice', '1 leek'], steps: [{}] };
const ADD_ON_FRIDAY = 'Add a meal on Friday 8 January';

/** Launches at local noon on Thursday 7 January 2027. */
async function launchOnThursday(...recipes: SeedRecipe[]) {
  const device = await createSeededDevice(recipes);
  device.clock.shiftWallClock(new Date(2027, 0, 7, 12).getTime() - device.clock.getNow());
  return launchApp(device);
}

async function openPlan(): Promise<void> {
  await openTab('Shopping');
  await pressControl('tab', 'Meal plan');
}

it('plans a recipe from its menu, and opens it at the planned servings', async () => {
  await launchOnThursday(PILAF);
  await pressButtons('Pilaf', 'Recipe menu', 'Add to meal plan', 'More servings', 'Friday 8 January', 'Back');
  await openPlan();

  await pressButtons('Pilaf, 3 servings');

  expect(await screen.findByRole('checkbox', { name: '225 g rice' })).toBeOnTheScreen();
});

it('offers to copy into an empty week only if the week before has a meal', async () => {
  await launchOnThursday(PILAF);
  await openPlan();
  expect(screen.queryByRole('button', { name: 'Copy last week' })).toBeNull();

  await pressButtons(ADD_ON_FRIDAY, 'Pilaf', 'Next week', 'Copy the week before');

  expect(await screen.findByText('Copied 1 meal')).toBeOnTheScreen();
});

it('keeps the amounts of a recipe that is being cooked until the cook chooses the planned ones', async () => {
  await launchOnThursday(PILAF);
  await pressButtons('Pilaf', 'Cook', 'Close cook mode', 'Recipe menu', 'Add to meal plan');
  await pressButtons('More servings', 'Friday 8 January', 'Back');
  await openPlan();
  await pressButtons('Pilaf, 3 servings');
  expect(await screen.findByRole('checkbox', { name: '150 g rice' })).toBeOnTheScreen();

  await pressButtons('Use the plan’s');

  expect(await screen.findByRole('checkbox', { name: '225 g rice' })).toBeOnTheScreen();
});

it('adds a picked and a suggested meal to the list once, with their rows merged', async () => {
  await launchOnThursday(PILAF, { title: 'Tart', servings: 1, hasServingCount: false, lines: ['2 leeks'] });
  await openPlan();
  await pressButtons(ADD_ON_FRIDAY, 'Pilaf', ADD_ON_FRIDAY, 'Tart, Uses up the week’s leeks');

  await pressButtons('Add 2 meals to the list', 'Add 2 items');

  expect(await screen.findByRole('button', { name: 'Tart, 1× the recipe · on the list' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /to the list$/ })).toBeNull();
  await pressControl('tab', 'List · 2');
  expect(listCheckboxLabels().sort()).toEqual(['150 g rice', '3 leeks']);
});

describe('the sheet that adds two meals', () => {
  beforeEach(async () => {
    await launchOnThursday(PILAF, { title: 'Omelette', lines: ['2 eggs', '1 tomato'] });
    await openPlan();
    await pressButtons(ADD_ON_FRIDAY, 'Pilaf', ADD_ON_FRIDAY, 'Omelette', 'Add 2 meals to the list');
  });

  it('groups the rows by aisle', () => {
    expect(listCheckboxLabels()).toEqual(['1 leek', '1 tomato', '2 eggs', '150 g rice']);
    expect(screen.getByText('Dairy and eggs')).toBeOnTheScreen();
  });

  it('offers Undo, after which the meals can be added again', async () => {
    await pressButtons('Add 4 items', 'Undo');

    expect(screen.getByRole('tab', { name: 'List' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 2 meals to the list' })).toBeOnTheScreen();
  });
});

it("adds one meal to the list from the meal's menu", async () => {
  await launchOnThursday(PILAF, { title: 'Toast', lines: ['2 slices bread'] });
  await openPlan();
  await pressButtons(ADD_ON_FRIDAY, 'Pilaf', ADD_ON_FRIDAY, 'Toast');

  await pressButtons('Change Pilaf', 'More servings', 'Add to shopping list', 'Add 2 items');

  expect(screen.getByRole('button', { name: 'Add 1 meal to the list' })).toBeOnTheScreen();
  await pressControl('tab', 'List · 2');
  expect(listCheckboxLabels()).toContain('225 g rice');
});

it('moves a typed meal, and undoes its removal', async () => {
  const { device } = await launchOnThursday();
  await openPlan();
  await pressButtons(ADD_ON_FRIDAY);
  await typeText('Search recipes, or type any meal', 'Chips');
  await pressButtons('Add “Chips”', 'Change Chips', 'Move to another day', 'Sunday 10 January');

  await pressButtons('Change Chips', 'Remove from the plan', 'Undo', 'Share the week');

  expect(device.sharing.sharedTexts).toEqual(['Sunday 10 January\n• Chips']);
});

it('renames a typed meal', async () => {
  await launchOnThursday();
  await openPlan();
  await pressButtons(ADD_ON_FRIDAY, 'Leftovers', 'Change Leftovers', 'Rename meal');

  await typeText('Meal', ' Leftover  pie ');
  await pressButtons('Save');

  expect(await screen.findByRole('button', { name: 'Leftover pie' })).toBeOnTheScreen();
});

it("follows the date into a new week, which starts on the phone's first weekday", async () => {
  const device = await createSeededDevice([]);
  device.deviceLocale.getFirstWeekday = () => 0;
  device.clock.shiftWallClock(new Date(2027, 0, 9, 12).getTime() - device.clock.getNow());
  await launchApp(device);
  await openPlan();
  expect(screen.getByText('3 – 9 January')).toBeOnTheScreen();

  await runAndFlush(() => device.clock.advanceTime(MILLISECONDS_PER_DAY));

  expect(screen.getByText('10 – 16 January')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a meal on Sunday 10 January, today' })).toBeOnTheScreen();
});
