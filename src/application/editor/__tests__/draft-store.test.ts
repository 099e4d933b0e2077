import times from 'lodash/times';

import { createEmptyForm } from '@application/editor/form/recipe-to-form';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { createImageFile } from '@test/builders/image-builders';
import { createTestCoreServices } from '@test/support/test-core-services';

import { createDraftStore } from '../draft-store';

it('recovers the photos of an interrupted pick only up to the photo limit', async () => {
  const services = await createTestCoreServices();
  const addPhoto = () =>
    services.photoStorage.addPhotoBytes(Uint8Array.of(1), { width: 4, height: 3, crc32: 1, sha256: null });
  const coverPhotos = await Promise.all(times(RECIPE_LIMITS.photoCount - 1, addPhoto));
  const form = { ...createEmptyForm(services.generateId), coverPhotos };
  await services.draftRepository.saveDraft({ recipeId: 'soup', form, pendingPhotoTarget: { stepId: null } });
  services.device.photoPicker.pendingUris = [await createImageFile(), await createImageFile()];
  const draftStore = createDraftStore(services);

  await draftStore.getState().loadDrafts();

  expect(draftStore.getState().drafts[0]?.form.coverPhotos).toHaveLength(RECIPE_LIMITS.photoCount);
});
