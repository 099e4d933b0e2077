import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';

import type { PhotoPicker } from '@domain/photos/photo-ports';

import { expoPhotoPicker } from './expo-photo-picker';

export interface RecoveringPhotoPicker extends PhotoPicker {
  readonly hasUnsettledPick: () => boolean;
  /** Reloads the app, which replaces the native module. The launch recovers the photo of an unsettled pick. */
  readonly resetPicker: () => Promise<void>;
}

/** expo-image-picker has the camera write here, and copies library images here. */
function listOutputFiles(): File[] {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

/**
 * Recovers an interrupted pick from the picker's output files. `getPendingResultAsync` cannot: Android delivers the
 * result to a new process before React Native is ready for it, and to a new activity under a key that has no callback.
 */
export function createRecoveringPhotoPicker(): RecoveringPhotoPicker {
  let unsettledPickCount = 0;
  // Only before the first pick: the caller deletes the files of this launch, and may still be converting them.
  const deleteStaleFiles = once(() => listOutputFiles().forEach((file) => file.delete()));

  async function trackPick(pickImages: () => Promise<string[]>): Promise<string[]> {
    deleteStaleFiles();
    unsettledPickCount += 1;
    try {
      return await pickImages();
    } finally {
      unsettledPickCount -= 1;
    }
  }

  return {
    pickFromLibrary: (maxCount) => trackPick(() => expoPhotoPicker.pickFromLibrary(maxCount)),

    takePhoto: () => trackPick(expoPhotoPicker.takePhoto),

    async getPendingUris() {
      // The file of a cancelled camera is empty.
      const files = listOutputFiles().filter(({ size }) => size > 0);
      return sortBy(files, 'lastModified').map(({ uri }) => uri);
    },

    hasUnsettledPick: () => unsettledPickCount > 0,

    async resetPicker() {
      // The reload cancels the coroutine of `launchCameraAsync`, which then deletes the camera's file by its path.
      for (const file of listOutputFiles()) file.rename(`pending-${file.name}`);
      await reloadAppAsync();
    },
  };
}
