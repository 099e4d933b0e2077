import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from '@domain/errors/errors';
import type { PhotoPicker } from '@domain/photos/photo-ports';

import { hasErrorCode } from '../error-code';

/** Full quality, so that the image converter applies the only lossy encoding. */
const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function listUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export const expoPhotoPicker: Omit<PhotoPicker, 'getPendingUris'> = {
  async pickFromLibrary(maxCount) {
    // A `selectionLimit` of 0 means unlimited.
    if (maxCount < 1) return [];
    // The system picker runs in its own process and needs no permission.
    const result = await ImagePicker.launchImageLibraryAsync({
      ...IMAGE_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return listUris(result).slice(0, maxCount);
  },

  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) throw new PermissionDeniedError('camera');
    try {
      return listUris(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS));
    } catch (error) {
      // On Android 7 to 9, `launchCameraAsync` also requests the storage permission.
      throw hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS') ? new PermissionDeniedError('camera') : error;
    }
  },
};
