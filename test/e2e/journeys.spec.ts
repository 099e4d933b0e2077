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

test('a typed recipe survives a reload with its photo and a quantity that scales', async ({ page }) => {
  const photoPath = await createPhotoFile();
  await openApp(page);
  await pressButtons(page, 'Add recipe', 'Add cover photos');
  await pickFile(page, 'Choose from library', photoPath);
  await findControl(page, 'textbox', 'Title').fill('Tomato Soup');
  await findControl(page, 'textbox', 'Ingredient 1 name').fill('800 g tomatoes');
  await pressButtons(page, 'Save', 'Back');

  await page.reload();
  await pressButtons(page, 'Tomato Soup', 'More servings');

  await expect(findControl(page, 'checkbox', '1000 g tomatoes')).toBeVisible();
  await expect(findControl(page, 'button', 'Cover photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 2048);
});

test('a search shows only the recipe whose step matches', async ({ page }) => {
  await openApp(page);
  for (const [title, stepText] of Object.entries({ 'Tomato Soup': 'Blend with basil.', Porridge: 'Stir the oats.' })) {
    await pressButtons(page, 'Add recipe');
    await findControl(page, 'textbox', 'Title').fill(title);
    await findControl(page, 'textbox', 'Step 1').fill(stepText);
    await pressButtons(page, 'Save', 'Back');
  }
  await expect(findControl(page, 'button', /^Porridge/)).toBeVisible();

  await findControl(page, 'searchbox', 'Search recipes').fill('basil');

  await expect(findControl(page, 'button', /^Porridge/)).toBeHidden();
  await expect(findControl(page, 'button', /^Tomato Soup/)).toBeVisible();
});

test('a swipe on the cover shows the next photo', async ({ page }) => {
  const photoPath = await createPhotoFile();
  await openApp(page);
  await pressButtons(page, 'Add recipe', 'Add cover photos');
  await pickFile(page, 'Choose from library', [photoPath, photoPath]);
  await findControl(page, 'textbox', 'Title').fill('Tomato Soup');
  await pressButtons(page, 'Save');
  // The editor's thumbnail has the same name as the cover.
  await expect(findControl(page, 'button', 'Recipe menu')).toBeVisible();

  // A drag of less than the cover's width depends on its velocity, which a busy machine lowers.
  await dragElement(page, findControl(page, 'button', 'Cover photo 1 of 2'), { x: -520, y: 0 });

  await expect(findText(page, '2 / 2')).toBeVisible();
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

test('a swipe deletes a shopping item, and Undo brings it back', async ({ page }) => {
  await openApp(page);
  await findControl(page, 'tab', 'Shopping').click();
  await findControl(page, 'textbox', 'Add an item').fill('2 lemons');
  await pressButtons(page, 'Add to list');

  await dragElement(page, findControl(page, 'checkbox', '2 lemons'), { x: -160, y: 0 });
  await expect(findText(page, 'Your list is empty.')).toBeVisible();
  await pressButtons(page, 'Undo');

  await expect(findControl(page, 'checkbox', '2 lemons')).toBeVisible();
});

test('a click outside a sheet closes it', async ({ page }) => {
  await openApp(page);
  await pressButtons(page, 'Recipes menu', 'Sort recipes');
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
  await pressButtons(page, 'Shakshouka', 'Add to shopping list', 'Add 8 items', 'Cook', 'Start 8 min timer');
  await pressButtons(page, 'Close cook mode', 'Recipe menu');
  const zipPath = await downloadFile(page, 'Share as ZIP');
  await pressButtons(page, 'Dev menu');
  await pickFile(page, 'Open a file with Hobnote', zipPath);
  await expect(findControl(page, 'heading', 'Shakshouka (imported)')).toBeVisible();

  const localUrlPattern = new RegExp(`^(blob:|data:|${baseURL}/($|assets/|favicon|[^?]+\\.bundle\\?))`);
  expect(requestUrls.filter((url) => !localUrlPattern.test(url))).toEqual([]);
});
