import { expect, type Page, test } from '@playwright/test';

import { findControl, findText, openAppWithSamples, pressButtons } from './page-actions';

test.use({ timezoneId: 'UTC' });

async function pickDish(page: Page, title: string): Promise<void> {
  await pressButtons(page, 'Add a dish');
  await page.getByRole('searchbox').last().fill(title);
  await expect(findControl(page, 'button', /^Tomato Soup,/)).toHaveCount(0);
  await pressButtons(page, new RegExp(`^${title}.*, \\d+ min$`));
  await expect(findControl(page, 'heading', 'Add a dish')).toHaveCount(0);
}

async function relaunchAt(page: Page, time: string): Promise<void> {
  await page.clock.setSystemTime(`2027-01-08T${time}:00Z`);
  await page.reload();
  await pressButtons(page, /^(Serve|Ready) at/);
}

test('three dishes are cooked for 19:00, through relaunches and a late step', async ({ page }) => {
  const rows = page.getByTestId('timeline-row');
  await page.clock.setSystemTime('2027-01-08T16:00:00Z');
  await openAppWithSamples(page);
  await page.getByRole('searchbox').fill('roast chicken');
  await pressButtons(page, /^Lemon and Thyme Roast Chicken/, 'Cook', 'Dishes and serving time');
  await pickDish(page, 'Penne');
  await pressButtons(page, 'Dishes and serving time', 'Set a serving time', '19:00', 'Serve at 19:00');
  await pickDish(page, 'Greek Salad');
  await expect(rows).toHaveCount(8);
  await expect(findText(page, 'On time')).toBeVisible();
  await expect(findControl(page, 'button', /^17:22 .*1\sh\s20\smin$/)).toBeVisible();

  await relaunchAt(page, '17:29');
  await pressButtons(page, /^Start: Heat the oven/);
  await expect(findText(page, 'Ready at 19:13')).toBeVisible();
  await pressButtons(page, /^Done: Heat the oven/, /^Start: /);
  await expect(findControl(page, 'button', /^17:29 .*1:\d\d:\d\d\sleft$/)).toBeVisible();
  await expect(findControl(page, 'button', '19:07 Serve 3 dishes')).toBeVisible();

  await relaunchAt(page, '18:00');
  await expect(findText(page, 'Ready at 19:07')).toBeVisible();
  await pressButtons(page, 'Go to this step');
  await expect(findText(page, /^Warm the garlic and chillies in the oil/)).toBeVisible();
  await pressButtons(page, 'Close cook mode');

  for (const lastStep of [/^\d\d:\d\d Boil the penne/, /^\d\d:\d\d Add the olives/, /^\d\d:\d\d Rest/]) {
    await pressButtons(page, lastStep, 'Done');
  }
  await pressButtons(page, /^Done: /, 'Finish');
  await expect(findControl(page, 'textbox', 'Note for next time')).toHaveCount(3);
  await pressButtons(page, 'Skip');
  await expect(page.getByTestId('timeline-bar')).toHaveCount(0);
});
