import { randomUUID } from 'node:crypto';

import { type File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createFile } from './file-system';
import { createSystemDialog } from './system-dialog';

function createOutputFile(bytes: Uint8Array): File {
  return createFile(Paths.join(Paths.cache, 'ImagePicker', `${randomUUID()}.jpg`), bytes);
}

/** Gives the mock of expo-image-picker the behaviour of a new `ImagePickerModule.kt` or its Swift counterpart. */
export function installImagePickerModule() {
  const imagePicker = jest.mocked(ImagePicker);
  const picker = createSystemDialog<Uint8Array[] | null>();
  let cameraFile: File;

  async function launchPicker(): Promise<ImagePicker.ImagePickerResult> {
    // On iOS, a second call replaces the first, which never settles.
    const images = Platform.OS === 'android' && picker.isOpen() ? null : await picker.waitForResult();
    if (images === null) return { canceled: true, assets: null };
    return { canceled: false, assets: images.map(createOutputFile).map(({ uri }) => ({ uri, width: 1, height: 1 })) };
  }

  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
  imagePicker.launchImageLibraryAsync.mockImplementation(launchPicker);
  imagePicker.launchCameraAsync.mockImplementation(() => {
    const file = createOutputFile(new Uint8Array());
    cameraFile = file;
    return launchPicker().finally(() => file.delete());
  });

  return {
    denyCameraPermission: () =>
      imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never),

    /** Writes a photo as the camera app does, and returns its URI. */
    capturePhoto: (bytes?: Uint8Array) => createFile(cameraFile.uri, bytes).uri,

    /** This never happens if Android has destroyed the activity or ended the process. */
    deliverPhoto: () => picker.deliverResult([cameraFile.bytesSync()]),

    pickImages: (images: Uint8Array[]) => picker.deliverResult(images),

    cancelPicker: () => picker.deliverResult(null),

    /** `AppContext.onDestroy` cancels the coroutine of `launchCameraAsync`, whose `finally` deletes the camera's file. */
    destroyModule(): void {
      if (cameraFile.exists) cameraFile.delete();
    },
  };
}
