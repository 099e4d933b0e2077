import { expect, type Page, test } from '@playwright/test';
import sharp from 'sharp';

import { findControl, findText, openAppWithSamples, pressButtons } from './page-actions';

const IMAGE_FADE_TIMEOUT_MS = 800;

async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(IMAGE_FADE_TIMEOUT_MS);
  const screenshot = await page.screenshot({ style: '.dev-menu-toggle { display: none }' });
  await sharp(screenshot).png({ palette: true }).toFile(`docs/screenshots/${name}.png`);
}

test('captures the screenshots of the README', async ({ page }) => {
  await openAppWithSamples(page);
  await pressButtons(page, 'Shakshouka');
  await findControl(page, 'checkbox', '2 tbsp olive oil').click();
  await captureScreen(page, 'recipe');

  await pressButtons(page, 'Back', 'Greek Salad', 'Add to shopping list', 'Add 6 items', 'Back');
  await pressButtons(page, 'Tomato Soup', 'Add to shopping list', 'Add 5 items', 'Back');
  await findControl(page, 'tab', 'Shopping').click();
  await expect(findText(page, /^Added/)).toBeHidden();
  await captureScreen(page, 'shopping');

  await findControl(page, 'tab', 'Recipes').click();
  await pressButtons(page, 'Flatbread', 'Cook', 'Next step', 'Start 15 min timer', 'Close cook mode', 'Back');
  await findControl(page, 'tab', 'Recipes').click();
  await captureScreen(page, 'recipes');

  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButtons(page, 'Shakshouka', 'Cook', 'Next step', 'Start 10 min timer');
  await captureScreen(page, 'cook-mode');
});
