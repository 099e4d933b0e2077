import { expect, type Locator, type Page } from '@playwright/test';

/** Screens below the top one stay in the DOM, hidden. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function findControl(page: Page, role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true });
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await findControl(page, 'button', name).click();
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
