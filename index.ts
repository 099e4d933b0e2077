import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApp } from '@bootstrap/create-app';
import type { DeviceServices } from '@bootstrap/device-services';
import { appLifecycle } from '@infrastructure/expo/app-lifecycle';
import { createExpoAlarm } from '@infrastructure/expo/expo-alarm';
import { expoDocumentPicker } from '@infrastructure/expo/expo-document-picker';
import { expoFileStorage } from '@infrastructure/expo/expo-file-storage';
import { expoImageConverter } from '@infrastructure/expo/expo-image-converter';
import { expoIncomingItems } from '@infrastructure/expo/expo-incoming-items';
import { expoPhotoPicker } from '@infrastructure/expo/expo-photo-picker';
import { getRandomBytes } from '@infrastructure/expo/expo-random';
import { expoSharing } from '@infrastructure/expo/expo-sharing';
import { openExpoSqlConnection } from '@infrastructure/expo/expo-sql-connection';
import { expoSystemServices } from '@infrastructure/expo/expo-system-services';
import { createExpoTimerAlerts } from '@infrastructure/expo/expo-timer-alerts';
import { systemClock } from '@infrastructure/system-clock';

const deviceServices: DeviceServices = {
  openSqlConnection: openExpoSqlConnection,
  keyValueStorage: AsyncStorage,
  fileStorage: expoFileStorage,
  clock: systemClock,
  getRandomBytes,
  photoPicker: expoPhotoPicker,
  imageConverter: expoImageConverter,
  timerAlerts: createExpoTimerAlerts(),
  alarm: createExpoAlarm(),
  sharing: expoSharing,
  documentPicker: expoDocumentPicker,
  incomingItems: expoIncomingItems,
  appLifecycle,
  system: expoSystemServices,
};

// The splash screen stays until the app calls `system.hideSplashScreen`.
void preventAutoHideAsync();

registerRootComponent(createApp(deviceServices));
