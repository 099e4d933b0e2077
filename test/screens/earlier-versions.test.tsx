import { screen } from '@testing-library/react-native';

import { extractRecipeContent } from '@domain/recipes/recipe-versions';
import { buildRecipe } from '@test/builders/recipe-builders';
import { createSeededDevice, launchApp } from '@test/support/render-app';
import { pressButtons, runAndFlush, typeText } from '@test/support/screen-actions';

async function launchWithVersion(uses24HourClock = true) {
  const content = extractRecipeContent(
    buildRecipe({ title: 'Soup', steps: [{ text: 'Chop.' }, { text: 'Boil hard.' }] }),
  );
  const device = await createSeededDevice([
    {
      title: 'Soup',
      steps: [{ text: 'Chop.' }, { text: 'Boil gently.' }],
      earlierVersions: [{ savedAt: new Date(2026, 11, 15, 19, 5).toISOString(), content }],
    },
  ]);
  device.deviceLocale.uses24HourClock = () => uses24HourClock;
  return launchApp(device);
}

async function openVersions(uses24HourClock?: boolean) {
  await launchWithVersion(uses24HourClock);
  await pressButtons(/^Soup/, 'Recipe menu', 'Earlier versions');
}

it('lists a version with the fields that changed after it', async () => {
  await openVersions();

  expect(screen.getByText('Then changed: steps')).toBeVisible();
});

it("shows a version's time on the phone's 12-hour clock", async () => {
  await openVersions(false);

  expect(screen.getByText('15 Dec 2026, 7:05 pm')).toBeVisible();
});

it('shows the line in which a version differs', async () => {
  await openVersions();

  await pressButtons(/Dec 2026/);

  expect(screen.getByText('Boil hard.')).toBeVisible();
});

it('shows the text of a restored version on the recipe page', async () => {
  await openVersions();

  await pressButtons(/Dec 2026/, 'Restore this version');

  await screen.findByText('Version restored');
  expect(screen.getByText('Boil hard.')).toBeVisible();
});

it("keeps the recipe's draft when a version is restored", async () => {
  const { device, relaunchApp } = await launchWithVersion();
  await pressButtons(/^Soup/, 'Recipe menu', 'Edit');
  await typeText('Title', 'Leek soup');
  await runAndFlush(() => device.appLifecycle.setInForeground(false));
  await relaunchApp();

  await pressButtons(
    /^Soup/,
    'Recipe menu',
    'Earlier versions',
    /Dec 2026/,
    'Restore this version',
    'Back',
    'Continue',
  );

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leek soup');
});
