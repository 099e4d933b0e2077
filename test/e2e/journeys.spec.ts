import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import {
  downloadFile,
  dragElement,
  findControl,
  findText,
  openApp,
  openAppWithSamples,
  pickFile,
  pressButtons,
} from './page-actions';

async function createPhotoFile(): Promise<string> {
  const photoPath = test.info().outputPath('photo.jpg');
  await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'tomato' } }).toFile(photoPath);
  return photoPath;
}

test('a recipe with a photo survives a reload, is found by search and scales', async ({ page }) => {
  const photoPath = await createPhotoFile();
  await openApp(page);
  await pressButtons(page, 'Add recipe', 'Add cover photos');
  await pickFile(page, 'Choose from library', photoPath);
  await findControl(page, 'textbox', 'Title').fill('Tomato Soup');
  await findControl(page, 'textbox', 'Ingredient 1 name').fill('800 g tomatoes');
  await findControl(page, 'textbox', 'Step 1').fill('Blend with basil.');
  await pressButtons(page, 'Save', 'Back');

  await page.reload();
  await findControl(page, 'searchbox', 'Search recipes').fill('basil');
  await pressButtons(page, 'Tomato Soup', 'More servings');

  await expect(findControl(page, 'checkbox', '1000 g tomatoes')).toBeVisible();
  await expect(findControl(page, 'button', 'Cover photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 2048);
});

test('a drag on the cover does not open the photo viewer', async ({ page }) => {
  const photoPath = await createPhotoFile();
  await openApp(page);
  await pressButtons(page, 'Add recipe', 'Add cover photos');
  await pickFile(page, 'Choose from library', [photoPath, photoPath]);
  await findControl(page, 'textbox', 'Title').fill('Tomato Soup');
  await pressButtons(page, 'Save');
  // The editor's thumbnail has the same name as the cover.
  await expect(findControl(page, 'button', 'Recipe menu')).toBeVisible();

  await dragElement(page, findControl(page, 'button', 'Cover photo 1 of 2'), { x: -180, y: 0 });

  await pressButtons(page, 'Recipe menu');
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('cook mode keeps its step and its timer across a reload', async ({ page }) => {
  await openAppWithSamples(page);
  await pressButtons(page, 'Shakshouka', 'Cook');
  await dragElement(page, page.getByRole('progressbar', { name: 'Step 1 of 5' }), { x: -150, y: 0 });
  await pressButtons(page, 'Start 10 min timer');
  await expect(page.getByRole('timer')).toBeVisible();

  await page.reload();
  await pressButtons(page, 'Shakshouka', 'Resume');

  await expect(findText(page, 'Step 2 of 5 · Sauce')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^[89]:\d\d$/);
});

test('a swipe deletes a shopping item, and Undo brings it back unchecked', async ({ page }) => {
  await openApp(page);
  await findControl(page, 'tab', 'Shopping').click();
  await findControl(page, 'textbox', 'Add an item').fill('2 lemons');
  await pressButtons(page, 'Add to list');

  await dragElement(page, findControl(page, 'checkbox', '2 lemons'), { x: -160, y: 0 });
  await expect(findText(page, 'Your list is empty.')).toBeVisible();
  await pressButtons(page, 'Undo');

  await expect(findControl(page, 'checkbox', '2 lemons')).not.toBeChecked();
});

test('Return adds a shopping item and keeps the focus for the next', async ({ page }) => {
  await openApp(page);
  await findControl(page, 'tab', 'Shopping').click();
  await findControl(page, 'textbox', 'Add an item').click();

  await page.keyboard.type('2 onions\n1 onion\n', { delay: 20 });

  await expect(findControl(page, 'checkbox', '3 onions')).toBeVisible();
});

test('the grid keeps its scroll position on return from a recipe', async ({ page }) => {
  await openAppWithSamples(page);
  const card = findControl(page, 'button', 'Flatbread');
  await card.evaluate((element) => element.scrollIntoView());
  const expectedBox = await card.boundingBox();

  await pressButtons(page, 'Flatbread', 'Back');

  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test('a click outside a sheet closes it', async ({ page }) => {
  await openApp(page);
  await pressButtons(page, 'Sort recipes');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.mouse.click(200, 10);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a backup restores on a second device', async ({ page, browser }) => {
  await openAppWithSamples(page);
  await findControl(page, 'tab', 'Settings').click();
  const backupPath = await downloadFile(page, 'Back up to ZIP');
  const secondPage = await browser.newPage();
  await openApp(secondPage);

  await pickFile(secondPage, 'Import recipes', backupPath);
  await pressButtons(secondPage, 'Replace', 'Replace everything');

  await expect(findText(secondPage, 'Restored 12 recipes')).toBeVisible();
});

test('a whole journey requests nothing but the bundle and its assets', async ({ page, context, baseURL }) => {
  const requestUrls: string[] = [];
  context.on('request', (request) => requestUrls.push(request.url()));

  await openAppWithSamples(page);
  await pressButtons(page, 'Shakshouka', 'Add to shopping list', 'Add 9 items', 'Cook', 'Start 8 min timer');
  await pressButtons(page, 'Close cook mode', 'Recipe menu');
  const zipPath = await downloadFile(page, 'Share as ZIP');
  await pressButtons(page, 'Dev menu');
  await pickFile(page, 'Open a file with Hobnote', zipPath);
  await expect(findControl(page, 'heading', 'Shakshouka (imported)')).toBeVisible();

  const localUrlPattern = new RegExp(`^(blob:|data:|${baseURL}/($|assets/|favicon|[^?]+\\.bundle\\?))`);
  expect(requestUrls.filter((url) => !localUrlPattern.test(url))).toEqual([]);
});
