import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { createApp } from '@bootstrap/create-app';
import type { DeviceServices } from '@bootstrap/device-services';
import { createChannelAlarm } from '@infrastructure/expo/alerts/channel-alarm';
import { createExpoAlarm } from '@infrastructure/expo/alerts/expo-alarm';
import { createExpoTimerAlerts } from '@infrastructure/expo/alerts/expo-timer-alerts';
import { appLifecycle } from '@infrastructure/expo/app-lifecycle';
import { readBundledFoodTable } from '@infrastructure/expo/bundled-food-tables';
import { expoDatabaseDirectory } from '@infrastructure/expo/database/expo-database-directory';
import { openExpoSqlConnection } from '@infrastructure/expo/database/expo-sql-connection';
import { expoDeviceLocale } from '@infrastructure/expo/expo-device-locale';
import { computeSha256 } from '@infrastructure/expo/expo-digest';
import { getRandomBytes } from '@infrastructure/expo/expo-random';
import { expoSystemServices } from '@infrastructure/expo/expo-system-services';
import { createAndroidDirectories } from '@infrastructure/expo/files/android-directories';
import { createExpoDocumentPicker } from '@infrastructure/expo/files/expo-document-picker';
import { expoFileStorage } from '@infrastructure/expo/files/expo-file-storage';
import { expoIncomingItems } from '@infrastructure/expo/files/expo-incoming-items';
import { createExpoSharing } from '@infrastructure/expo/files/expo-sharing';
import { createExpoImageConverter } from '@infrastructure/expo/photos/expo-image-converter';
import { fillImageBackground } from '@infrastructure/expo/photos/image-background';
import { createRecoveringPhotoPicker } from '@infrastructure/expo/photos/recovering-photo-picker';
import { withPickerReset } from '@infrastructure/expo/photos/with-picker-reset';
import { systemClock } from '@infrastructure/system-clock';

const photoPicker = createRecoveringPhotoPicker();

const deviceServices: DeviceServices = {
  openSqlConnection: openExpoSqlConnection,
  databaseDirectory: expoDatabaseDirectory,
  keyValueStorage: AsyncStorage,
  fileStorage: expoFileStorage,
  externalDirectories: Platform.OS === 'android' ? createAndroidDirectories(systemClock) : null,
  clock: systemClock,
  deviceLocale: expoDeviceLocale,
  getRandomBytes,
  computeSha256,
  readFoodTable: readBundledFoodTable,
  photoPicker,
  imageConverter: createExpoImageConverter(fillImageBackground),
  timerAlerts: createExpoTimerAlerts(),
  alarm: createChannelAlarm(createExpoAlarm()),
  sharing: createExpoSharing(systemClock),
  documentPicker: createExpoDocumentPicker(systemClock),
  incomingItems: expoIncomingItems,
  appLifecycle,
  system: expoSystemServices,
};

// The splash screen stays until the app calls `system.hideSplashScreen`.
void preventAutoHideAsync();

registerRootComponent(withPickerReset(createApp(deviceServices), photoPicker));
