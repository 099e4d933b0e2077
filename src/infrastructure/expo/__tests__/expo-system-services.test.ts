import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

import { expoSystemServices } from '../expo-system-services';

jest.mock('expo-clipboard');
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

it('reads the version from the app config', () => {
  expect(expoSystemServices.appVersion).toBe('1.2.3');
});

it('opens the system settings', async () => {
  await expoSystemServices.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('reads the clipboard', async () => {
  jest.mocked(Clipboard.getStringAsync).mockResolvedValue('2 eggs');

  expect(await expoSystemServices.readClipboardText()).toBe('2 eggs');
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

it('plays the selection haptic', () => {
  jest.mocked(Haptics.selectionAsync).mockResolvedValue();

  expoSystemServices.playSelectionHaptic();

  expect(Haptics.selectionAsync).toHaveBeenCalled();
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

it('hides the splash screen', () => {
  expoSystemServices.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});
