import { SettingsStorageError } from '@domain/errors/errors';
import { DEFAULT_SETTINGS } from '@domain/settings/settings';
import { createTestCoreServices, flushPromises } from '@test/support/test-core-services';
import { createTestDevice } from '@test/support/test-device';

it('stores the latest settings although an earlier write is slow', async () => {
  const { settingsStore, device } = await createTestCoreServices();
  const { updateSettings } = settingsStore.getState();
  const { setItem } = device.keyValueStorage;
  const slowWrite = Promise.withResolvers<void>();
  jest.spyOn(device.keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
    await slowWrite.promise;
    await setItem(key, value);
  });

  const firstUpdate = updateSettings({ appearance: 'dark' });
  await flushPromises();
  const secondUpdate = updateSettings({ sortOrder: 'title' });
  await flushPromises();
  slowWrite.resolve();
  await Promise.all([firstUpdate, secondUpdate]);

  const { settings } = (await createTestCoreServices(device)).settingsStore.getState();
  expect(settings).toEqual({ ...DEFAULT_SETTINGS, hasSeededTags: true, appearance: 'dark', sortOrder: 'title' });
});

it('applies a change before it is stored', async () => {
  const { settingsStore } = await createTestCoreServices();

  const update = settingsStore.getState().updateSettings({ appearance: 'dark' });

  expect(settingsStore.getState().settings.appearance).toBe('dark');
  await update;
});

it('rejects a change that cannot be stored', async () => {
  const { settingsStore, device } = await createTestCoreServices();
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('Injected write failure'));

  const update = settingsStore.getState().updateSettings({ appearance: 'dark' });

  await expect(update).rejects.toThrow(SettingsStorageError);
});

it.each(['getItem', 'setItem'] as const)('launches and reports the failure if %s rejects', async (methodName) => {
  const device = createTestDevice();
  jest.spyOn(device.keyValueStorage, methodName).mockRejectedValue(new Error('Injected failure'));

  const { tagStore, errorStore } = await createTestCoreServices(device);

  expect(tagStore.getState().tags).toHaveLength(15);
  expect(errorStore.getState().lastReport?.error).toBeInstanceOf(SettingsStorageError);
});

it('keeps the stored settings when a change follows a failed read', async () => {
  const { settingsStore, device } = await createTestCoreServices();
  await settingsStore.getState().updateSettings({ appearance: 'dark' });
  jest.spyOn(device.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('Injected read failure'));

  await (await createTestCoreServices(device)).settingsStore.getState().updateSettings({ sortOrder: 'title' });

  const { settings } = (await createTestCoreServices(device)).settingsStore.getState();
  expect(settings).toMatchObject({ appearance: 'dark', sortOrder: 'title' });
});
