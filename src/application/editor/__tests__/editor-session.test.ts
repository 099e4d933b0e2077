import { DiskFullError } from '@domain/errors/errors';
import { createTextLine } from '@domain/parsing/document/lines/text-line';
import { createTagRepository } from '@infrastructure/sqlite/tag-repository';
import { createImageFile } from '@test/builders/image-builders';
import { failSql } from '@test/support/storage-hooks';
import { createTestCoreServices } from '@test/support/test-core-services';

import { createDraftStore } from '../draft-store';
import { openEditorSession } from '../editor-session';

const NEW_TAG = { id: 'new-tag', name: 'picnic', builtIn: false };

async function openSession() {
  const services = await createTestCoreServices();
  const recipeId = services.generateId();
  const session = await openEditorSession({ ...services, draftStore: createDraftStore(services) }, recipeId);
  const form = { ...session.initialForm, title: 'Dal', tagIds: [NEW_TAG.id], newTags: [NEW_TAG] };
  return { ...services, session, form, tagRepository: createTagRepository(services.database) };
}

describe('saveRecipe', () => {
  it('stores no new tag if the recipe cannot be stored', async () => {
    const { session, form, device, tagRepository } = await openSession();
    const expectedTags = await tagRepository.listTags();
    failSql(device.hooks, /INTO recipeTags/, new DiskFullError('Injected full disk'));

    await expect(session.saveRecipe(form)).rejects.toThrow(DiskFullError);

    expect(await tagRepository.listTags()).toEqual(expectedTags);
  });

  it('uses a stored tag that has since taken the name of a new one', async () => {
    const { session, form, tagRepository, recipeService } = await openSession();
    await tagRepository.insertMissingTags([{ id: 'stored-tag', name: 'Picnic', builtIn: false }]);

    await session.saveRecipe(form);

    expect(await recipeService.findRecipe(session.recipeId)).toMatchObject({ tagIds: ['stored-tag'] });
  });
});

describe('pickPhotos', () => {
  it('adds the photo to the draft if the form is detached while the camera is open', async () => {
    const { session, form, device, draftRepository } = await openSession();
    device.photoPicker.pickedUris = [await createImageFile()];
    const detachForm = session.attachForm({ getForm: () => form, updateForm: jest.fn() });

    const pendingPick = session.pickPhotos('camera', { stepId: null });
    detachForm();
    await pendingPick;

    const expectedDraft = { form: { title: 'Dal', coverPhotos: [{ width: 40 }] }, pendingPhotoTarget: null };
    expect(await draftRepository.listDrafts()).toMatchObject([expectedDraft]);
  });
});

describe('a resumed draft', () => {
  it('has the left-out lines of its last paste', async () => {
    const { session, form, ...services } = await openSession();
    const lastPaste = {
      lines: [{ ...createTextLine('Print'), role: 'leftOut' as const }],
      previousForm: session.initialForm,
      filledForm: form,
    };
    const detachForm = session.attachForm({ getForm: () => form, updateForm: jest.fn() });
    session.pasteStore.setState({ lastPaste });
    detachForm();

    const { pasteStore } = await openEditorSession(
      { ...services, draftStore: createDraftStore(services) },
      session.recipeId,
    );

    expect(pasteStore.getState()).toEqual({ lastPaste });
  });
});
