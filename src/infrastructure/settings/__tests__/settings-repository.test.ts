import { DEFAULT_SETTINGS } from '@domain/settings/settings';
import { createTestDevice } from '@test/support/test-device';

import { createSettingsRepository } from '../settings-repository';

const loadStoredValue = (value) => createSettingsRepository({ getItem: async () => value }).loadSettings();

it('loads the settings that were saved', async () => {
  const repository = createSettingsRepository(createTestDevice().keyValueStorage);
  const settings = {
    ...DEFAULT_SETTINGS,
    hasSeededTags: true,
    hiddenTagNames: ['meat'],
    lastCardStyle: { cardColor: '#6BA9DC', cardPattern: 'dots' },
    sortOrder: 'quickest',
    appearance: 'dark',
    unitSystem: 'metric',
    shoppingOrder: 'aisle',
    lastBackup: { createdAt: '2027-01-07T12:00:00.000Z', outcome: 'saved' },
  };

  await repository.saveSettings(settings);

  expect(await repository.loadSettings()).toEqual(settings);
});

it.each([null, '', '{"appearance":', 'null', '7', '{}'])(
  'loads the defaults for the stored value %j',
  async (value) => {
    expect(await loadStoredValue(value)).toEqual(DEFAULT_SETTINGS);
  },
);

it('replaces only the invalid settings with their defaults', async () => {
  const value = JSON.stringify({ appearance: 'dark', sortOrder: 'rating', lastCardStyle: { cardColor: 'red' } });

  expect(await loadStoredValue(value)).toEqual({ ...DEFAULT_SETTINGS, appearance: 'dark' });
});
