import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import uniqueId from 'lodash/uniqueId';
import { Appearance, Platform } from 'react-native';

import type { LicensedLibrary } from '@domain/device/licensed-library';
import type { SystemServices } from '@domain/device/system-services';

import { ignoreFailure } from './ignore-failure';

/** The style is the colour of the buttons. */
const NAVIGATION_BAR_STYLES = { system: 'auto', light: 'dark', dark: 'light' } as const;

export const expoSystemServices: SystemServices = {
  appVersion: Constants.expoConfig?.version ?? '',

  openSettings: () => Linking.openSettings(),

  async openBrowser(url) {
    await Linking.openURL(url);
  },

  readClipboardText: () => Clipboard.getStringAsync(),

  readLicences: () => new File(Paths.bundle, 'licences.json').json() as Promise<LicensedLibrary[]>,

  keepScreenOn() {
    const tag = uniqueId('keep-screen-on-');
    const activation = activateKeepAwakeAsync(tag);
    ignoreFailure(activation);
    return () => ignoreFailure(activation.then(() => deactivateKeepAwake(tag)));
  },

  playSelectionHaptic: () => ignoreFailure(Haptics.selectionAsync()),

  applyAppearance(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    ignoreFailure(SystemUI.setBackgroundColorAsync(backgroundColor));
    // React Native styles the navigation bar only when the activity is created.
    if (Platform.OS === 'android') NavigationBar.setStyle(NAVIGATION_BAR_STYLES[appearance]);
  },

  hideSplashScreen: () => SplashScreen.hide(),
};
