import { expect, type Locator, type Page, test } from '@playwright/test';

import { findControl, findText, openAppWithSamples, pressButtons } from './page-actions';

const CLICK_INTERVAL_MS = 400;

/** Clicks twice at one point near the right end of `control`, even if another control is there by the second click. */
async function clickTwice(page: Page, control: Locator): Promise<void> {
  await control.hover();
  await page.waitForTimeout(2 * CLICK_INTERVAL_MS);
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.mouse.move(x + width * 0.8, y + height / 2);
  const clickMouse = () => Promise.all([page.mouse.down(), page.mouse.up()]);
  // The interval does not wait for the first click's render, which a busy machine can delay.
  await Promise.all([clickMouse(), page.waitForTimeout(CLICK_INTERVAL_MS).then(clickMouse)]);
  await page.waitForTimeout(2 * CLICK_INTERVAL_MS);
}

test('a double tap never reaches the control that moves under the finger', async ({ page }) => {
  await openAppWithSamples(page);
  await pressButtons(page, 'Shakshouka', 'Recipe menu');

  await clickTwice(page, findControl(page, 'button', 'Delete'));
  await expect(findText(page, 'Delete “Shakshouka”?')).toBeVisible();
  await pressButtons(page, 'Cancel');

  await clickTwice(page, findControl(page, 'button', 'Add to shopping list'));
  await clickTwice(page, findControl(page, 'button', 'Add 8 items'));

  await pressButtons(page, 'Cook', 'Next step', 'Next step', 'Next step');
  await clickTwice(page, findControl(page, 'button', 'Next step'));
  await expect(findControl(page, 'button', 'Finish')).toBeVisible();

  await pressButtons(page, 'Close cook mode', 'Back');
  await findControl(page, 'tab', 'Shopping').click();
  await expect(findControl(page, 'tab', 'List · 14')).toBeVisible();
  await clickTwice(page, findControl(page, 'checkbox', '2 tbsp olive oil'));
  await expect(findControl(page, 'tab', 'List · 13')).toBeVisible();
});
