import { expect, type Page, test } from '@playwright/test';
import sharp from 'sharp';

import { findControl, findText, openAppWithSamples, pressButtons } from './page-actions';

/** Runs in the page. An image that is hidden or below the window loads lazily. */
function areShownImagesLoaded(): boolean {
  return [...document.images].every(
    (image) =>
      image.complete ||
      !image.checkVisibility({ visibilityProperty: true }) ||
      image.getBoundingClientRect().top > innerHeight,
  );
}

async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForFunction(areShownImagesLoaded);
  const screenshot = await page.screenshot({ animations: 'disabled', style: '.dev-menu-toggle { display: none }' });
  await sharp(screenshot).png({ palette: true }).toFile(`docs/screenshots/${name}.png`);
}

test.use({ locale: 'en-GB', timezoneId: 'UTC' });

test('captures the screenshots of the README', async ({ page }) => {
  // On a Wednesday, all the meals around today are in one week.
  await page.clock.setSystemTime('2027-01-06T17:10:00Z');
  await openAppWithSamples(page);
  await expect(findControl(page, 'button', 'Shakshouka')).toBeVisible();
  await captureScreen(page, 'recipes');

  await pressButtons(page, 'Shakshouka');
  await findControl(page, 'checkbox', '2 tbsp olive oil').click();
  await captureScreen(page, 'recipe');

  await pressButtons(page, 'Back');
  await findControl(page, 'tab', 'Shopping').click();
  await findControl(page, 'tab', 'Meal plan').click();
  await expect(findControl(page, 'button', 'Add 4 meals to the list')).toBeVisible();
  await captureScreen(page, 'meal-plan');

  await pressButtons(page, 'Add 4 meals to the list', /^Add \d+ items$/);
  await findControl(page, 'tab', /^List/).click();
  await pressButtons(page, 'By aisle');
  await expect(findText(page, /^Added/)).toBeHidden();
  await captureScreen(page, 'shopping');

  await page.emulateMedia({ colorScheme: 'dark' });
  await findControl(page, 'tab', 'Meal plan').click();
  await pressButtons(page, 'Change Flatbread', 'Cook this day’s dishes', '19:00', 'Serve at 19:00');
  await pressButtons(page, 'Add a dish', /^Greek Salad, \d/);
  // In a browser FlashList ignores a change of one pixel, which hides a row's border until the list mounts again.
  await pressButtons(page, 'Close the timeline', /^Serve at 19:00/);
  await expect(findText(page, '3 dishes')).toBeVisible();
  await captureScreen(page, 'serve-at');
});
