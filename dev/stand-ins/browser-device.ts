import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@bootstrap/device-services';
import { PermissionDeniedError } from '@domain/errors/errors';
import type { PhotoPicker } from '@domain/photos/photo-ports';
import { appLifecycle } from '@infrastructure/expo/app-lifecycle';
import { createExpoAlarm } from '@infrastructure/expo/expo-alarm';
import { expoDocumentPicker } from '@infrastructure/expo/expo-document-picker';
import { expoImageConverter } from '@infrastructure/expo/expo-image-converter';
import { expoPhotoPicker } from '@infrastructure/expo/expo-photo-picker';
import { getRandomBytes } from '@infrastructure/expo/expo-random';
import { openExpoSqlConnection } from '@infrastructure/expo/expo-sql-connection';
import { expoSystemServices } from '@infrastructure/expo/expo-system-services';
import { systemClock } from '@infrastructure/system-clock';

import { createBrowserFileStorage } from './browser-file-storage';
import { type BrowserIncomingItems, createBrowserIncomingItems } from './browser-incoming-items';
import { createBrowserSharing } from './browser-sharing';
import { createBrowserTimerAlerts } from './browser-timer-alerts';
import { isPermissionDenied, openDevMenu, permissionStore } from './simulated-settings';

const photoPicker: PhotoPicker = {
  ...expoPhotoPicker,

  async pickFromLibrary(maxCount) {
    if (isPermissionDenied('photoLibrary')) throw new PermissionDeniedError('photoLibrary');
    return expoPhotoPicker.pickFromLibrary(maxCount);
  },

  async takePhoto() {
    if (isPermissionDenied('camera')) throw new PermissionDeniedError('camera');
    return expoPhotoPicker.takePhoto();
  },
};

/** A change of permission counts as a return from the system settings. */
function subscribeToLifecycle(listener: (isInForeground: boolean) => void): () => void {
  const unsubscribeFunctions = [appLifecycle.subscribe(listener), permissionStore.subscribe(() => listener(true))];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

export interface BrowserDevice extends DeviceServices {
  readonly incomingItems: BrowserIncomingItems;
}

/** Uses the phone's adapter wherever its library works in a browser, and a stand-in elsewhere. */
export function createBrowserDevice(): BrowserDevice {
  const fileStorage = createBrowserFileStorage();

  return {
    // The app opens the database before it uses any file.
    openSqlConnection: () => fileStorage.loadFiles().then(openExpoSqlConnection),
    keyValueStorage: AsyncStorage,
    fileStorage,
    clock: systemClock,
    getRandomBytes,
    photoPicker,
    imageConverter: expoImageConverter,
    timerAlerts: createBrowserTimerAlerts(),
    alarm: createExpoAlarm(),
    sharing: createBrowserSharing(fileStorage),
    documentPicker: expoDocumentPicker,
    incomingItems: createBrowserIncomingItems(),
    appLifecycle: { ...appLifecycle, subscribe: subscribeToLifecycle },
    system: {
      ...expoSystemServices,
      openSettings: openDevMenu,
      applyAppearance(_appearance, backgroundColor) {
        document.body.style.backgroundColor = backgroundColor;
      },
    },
  };
}
