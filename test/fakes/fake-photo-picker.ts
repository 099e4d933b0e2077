import { PermissionDeniedError, type PhotoPermission } from '@domain/errors/errors';
import type { PhotoPicker } from '@domain/photos/photo-ports';

export interface FakePhotoPicker extends PhotoPicker {
  /** The images that the user picks or takes. Empty means that the user cancels. */
  pickedUris: string[] | Promise<string[]>;
  pendingUris: string[];
  deniedPermission: PhotoPermission | null;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  async function pickImages(permission: PhotoPermission, maxCount: number): Promise<string[]> {
    if (fake.deniedPermission === permission) throw new PermissionDeniedError(permission);
    return (await fake.pickedUris).slice(0, maxCount);
  }

  const fake: FakePhotoPicker = {
    pickedUris: [],
    pendingUris: [],
    deniedPermission: null,
    pickFromLibrary: (maxCount) => pickImages('photoLibrary', maxCount),
    takePhoto: () => pickImages('camera', 1),
    getPendingUris: async () => fake.pendingUris.splice(0),
  };
  return fake;
}
