import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { screen } from '@testing-library/react-native';

import { buildZip, writeExternalFile } from '@test/builders/archive-builders';
import { buildMelaFile } from '@test/builders/foreign-file-builders';
import { buildArchive, deliverFile } from '@test/support/file-actions';
import { launchApp, launchWithRecipes } from '@test/support/render-app';
import {
  listCardTitles,
  listShownPhotoPaths,
  pressButtons,
  pressControl,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';
import { createTestDevice } from '@test/support/test-device';

it('shows a file that is opened over a result at once', async () => {
  const { device } = await launchApp();
  await deliverFile(device, await buildArchive('full', 'Dal'));
  await pressButtons('Merge');

  await deliverFile(device, await buildArchive('full', 'Stew'));

  expect(screen.getByRole('checkbox', { name: 'Stew' })).toBeOnTheScreen();
});

it('shows a file above the screen that covers a result, and then returns to that screen', async () => {
  const { device } = await launchApp();
  await deliverFile(device, await buildArchive('full', 'Dal'));
  await pressButtons('Merge');
  await runAndFlush(() => device.incomingItems.deliverItem({ kind: 'text', text: 'Toast\n2 slices bread' }));

  await deliverFile(device, await buildArchive('full', 'Stew'));
  await pressButtons('Merge', 'Done');

  expect(screen.getByText('2 slices bread')).toBeOnTheScreen();
});

describe('unsaved work in the editor', () => {
  async function launchWithEdit() {
    const app = await launchWithRecipes({ title: 'Toast', photoCount: 1 });
    await pressButtons('Toast', 'Recipe menu', 'Edit');
    await typeText('Title', 'French toast');
    return app;
  }

  it.each([
    ['recipe', ['Back']],
    ['full', ['Replace', 'Replace everything', 'Done']],
  ] as const)('can be saved with its photo after a file of kind "%s" arrives', async (kind, buttonNames) => {
    const { device } = await launchWithEdit();

    await deliverFile(device, await buildArchive(kind, 'Dal'));
    await pressButtons(...buttonNames, 'Save');

    expect(screen.getByRole('heading', { name: 'French toast' })).toBeOnTheScreen();
    expect(listShownPhotoPaths()).toHaveLength(1);
  });

  it('survives Replace as a draft, and becomes a new recipe with its photo', async () => {
    const { device, relaunchApp } = await launchWithEdit();
    await runAndFlush(() => device.appLifecycle.setInForeground(false));
    await runAndFlush(() => device.appLifecycle.setInForeground(true));
    await relaunchApp();

    await deliverFile(device, await buildArchive('full', 'Dal'));
    await pressButtons('Replace', 'Replace everything', 'Done', 'Continue', 'Save', 'Back');

    expect(listCardTitles()).toEqual(['French toast', 'Dal']);
    expect(listShownPhotoPaths()).toHaveLength(1);
  });
});

it.each(['readable', 'expired'])('reopens from Recents on the grid when the launch file is %s', async (grant) => {
  const device = createTestDevice();
  const uri = writeExternalFile(await buildArchive('recipe', 'Dal'));
  device.incomingItems.launchItem = { kind: 'file', uri };
  const { relaunchApp } = await launchApp(device);
  await screen.findByRole('heading', { name: 'Dal' });
  if (grant === 'expired') fs.rmSync(fileURLToPath(uri));

  await relaunchApp();

  expect(listCardTitles()).toEqual(['Dal']);
  expect(screen.queryByText("Couldn't read this file.")).toBeNull();
});

it("imports the selected titles of another app's file, and says what was skipped", async () => {
  const files = Object.fromEntries(
    ['Dal', 'Flan', 'Stew'].map((title) => [`${title}.melarecipe`, buildMelaFile({ title })]),
  );
  await deliverFile((await launchApp()).device, await buildZip({ ...files, 'Broken.melarecipe': '{"title": "Bro' }));

  await pressControl('checkbox', 'Flan');
  await pressButtons('Import 2 recipes');

  expect(screen.getByText('Broken').parent).toHaveTextContent(/Couldn’t be read/);
  await pressButtons('Done');
  expect(listCardTitles()).toEqual(['Dal', 'Stew']);
});
