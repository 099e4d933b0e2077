import { randomUUID } from 'node:crypto';

import { render, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import { createApp } from '@bootstrap/create-app';
import type { ImageConverter } from '@domain/photos/photo-ports';
import { createChannelAlarm } from '@infrastructure/expo/alerts/channel-alarm';
import { createExpoAlarm } from '@infrastructure/expo/alerts/expo-alarm';
import { createExpoTimerAlerts } from '@infrastructure/expo/alerts/expo-timer-alerts';
import { appLifecycle } from '@infrastructure/expo/app-lifecycle';
import { createAndroidDirectories } from '@infrastructure/expo/files/android-directories';
import { createExpoDocumentPicker } from '@infrastructure/expo/files/expo-document-picker';
import { expoFileStorage } from '@infrastructure/expo/files/expo-file-storage';
import { expoIncomingItems } from '@infrastructure/expo/files/expo-incoming-items';
import { createExpoSharing } from '@infrastructure/expo/files/expo-sharing';
import { createRecoveringPhotoPicker } from '@infrastructure/expo/photos/recovering-photo-picker';
import { withPickerReset } from '@infrastructure/expo/photos/with-picker-reset';
import { installAppState } from '@test/expo-mocks/app-state';
import { createAudioModule } from '@test/expo-mocks/audio-module';
import { installDocumentPickerModule } from '@test/expo-mocks/document-picker-module';
import { installDocumentDialogs } from '@test/expo-mocks/documents-picker';
import { resetFileSystem } from '@test/expo-mocks/file-system';
import { installImagePickerModule } from '@test/expo-mocks/image-picker-module';
import { installLinkingModule } from '@test/expo-mocks/linking-module';
import { installNotificationPermissions } from '@test/expo-mocks/notification-permissions';
import { installNotificationScheduler } from '@test/expo-mocks/notification-scheduler';
import { installSharingModule } from '@test/expo-mocks/sharing-module';
import { registerCleanup } from '@test/support/cleanups';
import { createSeededDevice, type SeedRecipe } from '@test/support/render-app';
import { runAndFlush } from '@test/support/screen-actions';
import type { TestDevice } from '@test/support/test-device';
import { createTestProcess } from '@test/support/test-process';

jest.mock('@react-native-documents/picker', () => jest.requireActual('@test/expo-mocks/documents-picker'));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(async () => {}),
  requireOptionalNativeModule: (name: string) =>
    name === 'ExpoShareIntentModule' && process.env.EXPO_OS === 'ios'
      ? jest.requireActual('@test/expo-mocks/share-intent-module').shareIntentModule
      : null,
}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: async () => {} }));
jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'hobnote' } }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-linking');
jest.mock('expo-notifications', () => jest.requireActual('@test/expo-mocks/expo-notifications'));
jest.mock('expo-sharing');

/** sharp cannot read the mock file system, so this treats every file as a JPEG. */
const copyingImageConverter: ImageConverter = {
  async convertToJpeg(sourceUri) {
    const outputFile = new File(Paths.cache, `${randomUUID()}.jpg`);
    await new File(sourceUri).copy(outputFile);
    return { uri: outputFile.uri, width: 40, height: 30 };
  },
};

async function startProcess(device: TestDevice) {
  const photoPicker = createRecoveringPhotoPicker();
  const { services, terminateProcess } = createTestProcess({
    ...device,
    fileStorage: expoFileStorage,
    externalDirectories: Platform.OS === 'android' ? createAndroidDirectories(device.clock) : null,
    photoPicker,
    imageConverter: copyingImageConverter,
    timerAlerts: createExpoTimerAlerts(),
    alarm: createChannelAlarm(createExpoAlarm()),
    sharing: createExpoSharing(device.clock),
    documentPicker: createExpoDocumentPicker(device.clock),
    incomingItems: expoIncomingItems,
    appLifecycle,
  });
  const Root = withPickerReset(createApp(services), photoPicker);
  device.system.isSplashScreenVisible = true;
  const { rerender } = await render(<Root />);
  await waitFor(() => expect(device.system.isSplashScreenVisible).toBe(false));
  await runAndFlush(noop);
  registerCleanup(terminateProcess);

  return {
    async killApp() {
      terminateProcess();
      await rerender(<></>);
    },

    /** Mounts the root again in the same process, as Android does for a new activity. */
    recreateActivity: () => rerender(<Root key={randomUUID()} />),
  };
}

/**
 * Returns a phone that stores `recipes`, with the app not yet launched. The app uses its Expo adapters, over mocks of
 * the native modules, through which a test answers for the user and the system.
 */
export async function createPhone(...recipes: SeedRecipe[]) {
  resetFileSystem();
  const device = await createSeededDevice(recipes);
  const audio = createAudioModule();
  jest.mocked(createAudioPlayer).mockImplementation(() => audio.createPlayer() as never);

  return {
    clock: device.clock,
    system: device.system,
    audio,
    appState: installAppState(),
    documentDialogs: installDocumentDialogs(),
    documentPicker: installDocumentPickerModule(),
    imagePicker: installImagePickerModule(),
    linking: installLinkingModule(),
    notifications: { ...installNotificationPermissions(), ...installNotificationScheduler() },
    sharing: installSharingModule(),
    reloadApp: jest.mocked(reloadAppAsync).mockClear(),
    launchApp: () => startProcess(device),
  };
}

export async function launchPhone(...recipes: SeedRecipe[]) {
  const phone = await createPhone(...recipes);
  return { ...phone, ...(await phone.launchApp()) };
}
