import AsyncStorage from '@react-native-async-storage/async-storage';
import { ImageManipulator } from 'expo-image-manipulator';
import once from 'lodash/once';

import licences from '@assets/licences.json';
import type { DeviceServices } from '@bootstrap/device-services';
import { PermissionDeniedError } from '@domain/errors/errors';
import type { PhotoPicker } from '@domain/photos/photo-ports';
import { createExpoAlarm } from '@infrastructure/expo/alerts/expo-alarm';
import { appLifecycle } from '@infrastructure/expo/app-lifecycle';
import { computeSha256 } from '@infrastructure/expo/expo-digest';
import { getRandomBytes } from '@infrastructure/expo/expo-random';
import { expoSystemServices } from '@infrastructure/expo/expo-system-services';
import { createExpoDocumentPicker } from '@infrastructure/expo/files/expo-document-picker';
import { type BackgroundFiller, createExpoImageConverter } from '@infrastructure/expo/photos/expo-image-converter';
import { expoPhotoPicker } from '@infrastructure/expo/photos/expo-photo-picker';
import { systemClock } from '@infrastructure/system-clock';

import { browserDatabaseDirectory, openBrowserSqlConnection } from './browser-database';
import { browserDirectories } from './browser-directories';
import { createBrowserFileStorage } from './browser-file-storage';
import { readBrowserFoodTable } from './browser-food-tables';
import { type BrowserIncomingItems, createBrowserIncomingItems } from './browser-incoming-items';
import { createBrowserSharing } from './browser-sharing';
import { createBrowserTimerAlerts } from './browser-timer-alerts';
import { isPermissionDenied, openDevMenu, permissionStore } from './simulated-settings';
import packageManifest from '../../package.json';

const photoPicker: PhotoPicker = {
  getPendingUris: async () => [],

  async pickFromLibrary(maxCount) {
    if (isPermissionDenied('photoLibrary')) throw new PermissionDeniedError('photoLibrary');
    return expoPhotoPicker.pickFromLibrary(maxCount);
  },

  async takePhoto() {
    if (isPermissionDenied('camera')) throw new PermissionDeniedError('camera');
    return expoPhotoPicker.takePhoto();
  },
};

/** The manipulator has `extent` only in a browser. */
const fillBackground: BackgroundFiller = (image) =>
  ImageManipulator.manipulate(image)
    .extent({ width: image.width, height: image.height, backgroundColor: 'white' })
    .renderAsync();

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
  const fileStorage = createBrowserFileStorage('hobnote-preview-files');
  const loadFiles = once(fileStorage.loadFiles);

  return {
    // The app opens the database before it uses any file.
    openSqlConnection: (fileName) => loadFiles().then(() => openBrowserSqlConnection(fileName)),
    databaseDirectory: browserDatabaseDirectory,
    keyValueStorage: AsyncStorage,
    fileStorage,
    externalDirectories: browserDirectories,
    clock: systemClock,
    // Weeks start on Monday, because expo-localization numbers the weekdays differently in a browser.
    deviceLocale: {
      listLanguageTags: () => navigator.languages,
      getFirstWeekday: () => 1,
      uses24HourClock: () => true,
    },
    getRandomBytes,
    computeSha256,
    readFoodTable: readBrowserFoodTable,
    photoPicker,
    imageConverter: createExpoImageConverter(fillBackground),
    timerAlerts: createBrowserTimerAlerts(),
    alarm: createExpoAlarm(),
    sharing: createBrowserSharing(fileStorage),
    documentPicker: createExpoDocumentPicker(systemClock),
    incomingItems: createBrowserIncomingItems(),
    appLifecycle: { ...appLifecycle, subscribe: subscribeToLifecycle },
    system: {
      ...expoSystemServices,
      appVersion: packageManifest.version,
      openSettings: openDevMenu,
      readLicences: async () => licences,
      applyAppearance(_appearance, backgroundColor) {
        document.body.style.backgroundColor = backgroundColor;
      },
    },
  };
}
