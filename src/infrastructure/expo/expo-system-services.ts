import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import uniqueId from 'lodash/uniqueId';
import { Appearance } from 'react-native';

import type { SystemServices } from '@domain/device/system-services';

/** For effects that are optional and that the user cannot repair: they fail without the hardware or an activity. */
function ignoreFailure(effect: Promise<void>): void {
  effect.catch(() => undefined);
}

export const expoSystemServices: SystemServices = {
  appVersion: Constants.expoConfig?.version ?? '',

  openSettings: () => Linking.openSettings(),

  readClipboardText: () => Clipboard.getStringAsync(),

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
  },

  hideSplashScreen: () => SplashScreen.hide(),
};
