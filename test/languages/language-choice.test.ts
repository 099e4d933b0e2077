import { createTestCoreServices } from '@test/support/test-core-services';
import { createTestDevice } from '@test/support/test-device';

function launchWithLanguageTags(languageTags: string[]) {
  const device = createTestDevice();
  device.deviceLocale.listLanguageTags = () => languageTags;
  return createTestCoreServices(device);
}

it.each([
  [['de-AT'], 'de'],
  [['nl'], 'nl'],
  [['ca-ES', 'es-419', 'en-US'], 'es'],
  [['en-GB', 'fr-FR'], 'en'],
  [['ja-JP', 'fry-NL'], 'en'],
])('resolves the phone languages %j to "%s"', async (languageTags, expected) => {
  const { languageStore } = await launchWithLanguageTags(languageTags);

  expect(languageStore.getState().language).toBe(expected);
});

it('prefers the stored choice to the phone language after a relaunch', async () => {
  const { device, settingsStore, terminateProcess } = await launchWithLanguageTags(['de-DE']);
  await settingsStore.getState().updateSettings({ language: 'it' });
  terminateProcess();

  const { languageStore } = await createTestCoreServices(device);

  expect(languageStore.getState().language).toBe('it');
});

it('reads the phone languages again in the foreground', async () => {
  const { device, languageStore } = await launchWithLanguageTags(['de-DE']);
  device.appLifecycle.setInForeground(false);
  device.deviceLocale.listLanguageTags = () => ['fr-BE'];

  device.appLifecycle.setInForeground(true);

  expect(languageStore.getState().language).toBe('fr');
});
