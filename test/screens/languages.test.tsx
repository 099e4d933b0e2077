import { DatabaseSync } from 'node:sqlite';

import { screen } from '@testing-library/react-native';

import { createSeededDevice, launchApp } from '@test/support/render-app';
import { openTab, pressButtons, pressControl, typeText } from '@test/support/screen-actions';

async function chooseGerman() {
  await openTab('Settings');
  await pressButtons('Language, System');
  await pressControl('radio', 'Deutsch');
}

it('applies a language from Settings to the screens that are already mounted', async () => {
  await launchApp();

  await chooseGerman();
  await openTab('Rezepte');

  expect(screen.getByText('Noch keine Rezepte')).toBeOnTheScreen();
});

it('shows a failed launch in the chosen language', async () => {
  const device = await createSeededDevice([]);
  await device.keyValueStorage.setItem('settings', JSON.stringify({ language: 'fr' }));
  const database = new DatabaseSync(device.databasePath);
  database.exec('PRAGMA user_version = 99');
  database.close();

  await launchApp(device);

  expect(screen.getByText('Votre carnet a été enregistré par une version plus récente.')).toBeOnTheScreen();
});

it('keeps a quantity with a decimal comma through the editor', async () => {
  const device = await createSeededDevice([{ title: 'Brot', lines: ['1.125 kg Mehl'] }]);
  device.deviceLocale.listLanguageTags = () => ['de-DE'];
  await launchApp(device);
  await pressButtons('Brot', 'Rezeptmenü', 'Bearbeiten');
  expect(screen.getByLabelText('Zutat 1, Menge')).toHaveDisplayValue('1,125');

  await typeText('Titel', 'Landbrot');
  await pressButtons('Speichern');

  expect(screen.getByRole('checkbox', { name: '1,125 kg Mehl' })).toBeOnTheScreen();
});
