import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from '@domain/errors/errors';
import { createCodedError } from '@test/expo-mocks/coded-error';

import { expoPhotoPicker } from '../expo-photo-picker';

jest.mock('expo-image-picker');

const imagePicker = jest.mocked(ImagePicker);

function buildResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 1, height: 1 })) };
}

beforeEach(() => {
  jest.resetAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
});

describe('pickFromLibrary', () => {
  it('asks for at most maxCount images at full quality', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('a'));

    await expoPhotoPicker.pickFromLibrary(3);

    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: ['images'], quality: 1, allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  it('returns at most maxCount URIs', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('a', 'b', 'c'));

    expect(await expoPhotoPicker.pickFromLibrary(2)).toEqual(['a', 'b']);
  });

  it('opens no picker for a maxCount of 0, which the picker takes as unlimited', async () => {
    await expoPhotoPicker.pickFromLibrary(0);

    expect(imagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('returns no URI on cancellation', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPhotoPicker.pickFromLibrary(1)).toEqual([]);
  });
});

describe('takePhoto', () => {
  it('returns the URI of the photo', async () => {
    imagePicker.launchCameraAsync.mockResolvedValue(buildResult('a'));

    expect(await expoPhotoPicker.takePhoto()).toEqual(['a']);
  });

  it('rejects when the camera permission is denied', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);

    await expect(expoPhotoPicker.takePhoto()).rejects.toThrow(PermissionDeniedError);
  });

  it('rejects alike when the storage permission of Android 7 to 9 is denied', async () => {
    imagePicker.launchCameraAsync.mockRejectedValue(createCodedError('ERR_USER_REJECTED_PERMISSIONS'));

    await expect(expoPhotoPicker.takePhoto()).rejects.toThrow(PermissionDeniedError);
  });
});
