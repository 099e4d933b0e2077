import { Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as SystemUI from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import { createFile } from '@test/expo-mocks/file-system';

import { expoSystemServices } from '../expo-system-services';

jest.mock('expo-keep-awake');
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-system-ui');

it("reads the licences from the app's bundle directory", async () => {
  createFile(Paths.join(Paths.bundle, 'licences.json'), new TextEncoder().encode('[{ "name": "SQLite" }]'));

  expect(await expoSystemServices.readLicences()).toEqual([{ name: 'SQLite' }]);
});

it('keeps the screen on while one of two overlapping requests remains', async () => {
  const activeTags = new Set<string | undefined>();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  const releaseFirstRequest = expoSystemServices.keepScreenOn();
  expoSystemServices.keepScreenOn();

  releaseFirstRequest();
  await new Promise(setImmediate);

  expect(activeTags.size).toBe(1);
});

it.each([
  ['system', 'auto'],
  ['dark', 'dark'],
] as const)('applies the %s appearance to native views as "%s"', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  jest.mocked(SystemUI.setBackgroundColorAsync).mockResolvedValue();

  expoSystemServices.applyAppearance(appearance, '#0E1712');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
  expect(SystemUI.setBackgroundColorAsync).toHaveBeenLastCalledWith('#0E1712');
});

it.each([
  ['system', 'auto'],
  ['light', 'dark'],
  ['dark', 'light'],
] as const)('styles the navigation bar for the %s appearance as "%s", on Android only', (appearance, expectedStyle) => {
  const setStyle = jest.mocked(NavigationBar.setStyle).mockClear();
  jest.mocked(SystemUI.setBackgroundColorAsync).mockResolvedValue();

  expoSystemServices.applyAppearance(appearance, '#0E1712');

  expect(setStyle.mock.calls).toEqual(Platform.OS === 'android' ? [[expectedStyle]] : []);
});
