import { expect, type Locator, type Page } from '@playwright/test';

/** Screens below the top one stay in the DOM, hidden. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function findControl(page: Page, role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true });
}

/** Slightly more than the interval and the distance within which the app takes two clicks for a double tap. */
const DOUBLE_TAP = { intervalMs: 650, distance: 30 };

const lastClickPoints = new WeakMap<Page, { x: number; y: number }>();

/** Clicks at once, unless `control` is where the last click was: only a pause makes that a separate tap. */
async function clickControl(page: Page, control: Locator): Promise<void> {
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  const point = { x: x + width / 2, y: y + height / 2 };
  const lastPoint = lastClickPoints.get(page);
  if (lastPoint !== undefined && Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < DOUBLE_TAP.distance) {
    await page.waitForTimeout(DOUBLE_TAP.intervalMs);
  }
  lastClickPoints.set(page, point);
  await control.click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await clickControl(page, findControl(page, 'button', name));
}

export async function openApp(page: Page): Promise<void> {
  await page.goto('/');
  await expect(findText(page, 'No recipes yet')).toBeVisible({ timeout: 120_000 });
}

export async function openAppWithSamples(page: Page): Promise<void> {
  await openApp(page);
  await pressButtons(page, 'Dev menu', 'Load sample recipes', 'Merge', 'Done');
}

export async function pickFile(page: Page, buttonName: string, filePaths: string | string[]): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButtons(page, buttonName)]);
  await fileChooser.setFiles(filePaths);
}

export async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButtons(page, buttonName)]);
  return download.path();
}

export async function dragElement(page: Page, element: Locator, offset: { x: number; y: number }): Promise<void> {
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 12 });
  await page.mouse.up();
}
