import { expect, test } from '@playwright/test';

import { findControl, openAppWithSamples, pressButtons } from './page-actions';

test('a planned meal is added to the list, which follows its servings', async ({ page }) => {
  await openAppWithSamples(page);
  await findControl(page, 'tab', 'Shopping').click();
  await findControl(page, 'tab', 'Meal plan').click();

  await pressButtons(page, 'Next week', 'Next week', /^Add a meal on Tuesday/);
  await findControl(page, 'searchbox', 'Search recipes, or type any meal').fill('shaksh');
  await expect(findControl(page, 'button', /^Tomato Soup,/)).toHaveCount(0);
  await pressButtons(page, /^Shakshouka,/, 'Add 1 meal to the list', /^Add \d+ items$/);
  await expect(findControl(page, 'button', 'Shakshouka, 4 servings · on the list')).toBeVisible();

  await pressButtons(page, 'Change Shakshouka', 'Fewer servings', 'Fewer servings', 'Close');
  await expect(findControl(page, 'button', 'Shakshouka, 2 servings · on the list')).toBeVisible();

  await page.reload();
  await findControl(page, 'tab', 'Shopping').click();
  await expect(findControl(page, 'checkbox', '400 g tomatoes')).toBeVisible();
});
