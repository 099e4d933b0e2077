import { render, screen } from '@testing-library/react-native';

import { createApp } from '@bootstrap/create-app';
import { buildHobnoteZip, buildRecipeRecord, writeExternalFile } from '@test/builders/archive-builders';
import { registerCleanup } from '@test/support/cleanups';
import { listCheckboxLabels, openTab, pressButtons, runAndFlush } from '@test/support/screen-actions';
import { createTestDevice } from '@test/support/test-device';
import { createTestProcess } from '@test/support/test-process';

// The document picker and the save dialog keep their promise in the native module, so it outlives the activity.

async function launchInSettings() {
  const device = createTestDevice();
  const { services, terminateProcess } = createTestProcess(device);
  registerCleanup(terminateProcess);
  const App = createApp(services);
  const { unmount } = await render(<App />);
  await screen.findByText('No recipes yet');
  await openTab('Settings');

  /** Android delivers a dialog's result before the new activity has mounted the app. */
  async function recreateActivity(deliverResult: () => void) {
    await unmount();
    await runAndFlush(deliverResult);
    await render(<App />);
    await runAndFlush(() => {});
  }
  return { device, recreateActivity };
}

it('previews the file that is picked while the activity is destroyed', async () => {
  const { device, recreateActivity } = await launchInSettings();
  const uri = writeExternalFile(await buildHobnoteZip({ recipes: [buildRecipeRecord({ title: 'Dal' })] }));
  const { promise, resolve } = Promise.withResolvers<{ uri: string }>();
  jest.spyOn(device.documentPicker, 'pickFile').mockReturnValue(promise);
  await pressButtons('Restore from ZIP');

  await recreateActivity(() => resolve({ uri }));

  expect(listCheckboxLabels({ checked: true })).toEqual(['Dal']);
});

it.each([
  [true, /^Last backup saved/],
  [false, /^No backup yet/],
])('ends a backup whose save dialog returns %s while the activity is destroyed', async (isSaved, expectedStatus) => {
  const { device, recreateActivity } = await launchInSettings();
  const { promise, resolve } = Promise.withResolvers<boolean>();
  jest.spyOn(device.sharing, 'saveZipFile').mockReturnValue(promise);
  await pressButtons('Save backup as…');

  await recreateActivity(() => resolve(isSaved));
  await openTab('Settings');

  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});
