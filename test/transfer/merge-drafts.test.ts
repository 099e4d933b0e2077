import { createDraftStore } from '@application/editor/draft-store';
import { openEditorSession } from '@application/editor/editor-session';
import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { listFileNames } from '@domain/photos/photo';
import { listPhotos, listSteps, type Recipe } from '@domain/recipes/recipe';
import { buildPhotoBytes } from '@test/builders/archive-builders';
import { buildStep, buildStepSection } from '@test/builders/recipe-builders';

import { createDevicePair, editRecipe, getRecipe, mergeFile } from './merge-actions';
import { addPhoto, getPhase, importFile, shareBackup, shareRecipe, type TransferApp } from './transfer-app';

const SOUP = 'Leek soup';

type DevicePair = Awaited<ReturnType<typeof createDevicePair>>;
type RecipeChange = (devices: DevicePair, soup: Recipe) => Promise<unknown>;

function openSession(app: TransferApp, recipeId: string) {
  return openEditorSession({ ...app, draftStore: createDraftStore(app) }, recipeId);
}

function editForm(form: RecipeForm): RecipeForm {
  const stepSections = form.stepSections.map((section) => ({ ...section, title: 'Method' }));
  return { ...form, description: 'Edited', stepSections };
}

async function saveDraft(app: TransferApp, recipeId: string): Promise<void> {
  const session = await openSession(app, recipeId);
  await session.saveRecipe(session.initialForm);
}

/** Each starts an edit with `editForm`, and returns the function that saves it. */
const EDIT_STARTERS: Record<string, (app: TransferApp, recipeId: string) => Promise<() => Promise<void>>> = {
  async 'an open editor'(app, recipeId) {
    const session = await openSession(app, recipeId);
    const form = editForm(session.initialForm);
    const detachForm = session.attachForm({ getForm: () => form, updateForm: jest.fn() });
    return () => session.saveRecipe(form).then(detachForm);
  },

  async 'a draft'(app, recipeId) {
    const session = await openSession(app, recipeId);
    const detachForm = session.attachForm({ getForm: () => editForm(session.initialForm), updateForm: jest.fn() });
    detachForm();
    return () => saveDraft(app, recipeId);
  },

  async 'a draft of schema 1'(app, recipeId) {
    const { initialForm } = await openSession(app, recipeId);
    await app.draftRepository.saveDraft({ recipeId, form: editForm(initialForm), pendingPhotoTarget: null });
    await createDraftStore(app).getState().loadDrafts();
    return () => saveDraft(app, recipeId);
  },
};

async function editRemoteSoup({ remote }: DevicePair): Promise<void> {
  const addedStep = buildStep({ text: 'Blend.', photos: [await addPhoto(remote, buildPhotoBytes('added step'))] });
  await editRecipe(remote, SOUP, {
    notes: 'Less salt.',
    coverPhotos: [...remote.soup.coverPhotos, await addPhoto(remote, buildPhotoBytes('added cover'))],
    stepSections: [buildStepSection([...listSteps(remote.soup), addedStep])],
  });
}

const RECIPE_CHANGES: Record<string, RecipeChange> = {
  async 'the text and photos of a Merge'(devices) {
    await editRemoteSoup(devices);
    await mergeFile(devices.local, await shareBackup(devices.remote));
  },

  async 'an update from a shared file'({ local, remote }, { id }) {
    await editRemoteSoup({ local, remote });
    await local.openFile(await shareRecipe(remote, remote.soup.id));
    await local.updateEarlierRecipe(id, getPhase(local, 'done').result.recipeIds[0]!);
  },

  async 'repaired photos'({ local, remote }, soup) {
    for (const { fileName } of listPhotos(soup)) await local.fileStorage.deleteFile({ directory: 'photos', fileName });
    await mergeFile(local, await shareBackup(remote));
  },

  'the tags of a selection': ({ local }, { id, tagIds }) =>
    local.tagStore.getState().updateRecipeTags([id], {
      addedTags: [{ id: 'new-tag', name: 'Picnic', builtIn: false }],
      removedTagIds: tagIds.slice(0, 1),
    }),

  'a rating': ({ local }, { id }) => local.recipeService.setRating(id, 5),
};

describe.each(Object.entries(EDIT_STARTERS))('saving %s', (_editName, startEdit) => {
  it.each(Object.entries(RECIPE_CHANGES))('keeps %s', async (_changeName, changeRecipe) => {
    const { local, remote } = await createDevicePair();
    const soup = await getRecipe(local, SOUP);
    const saveEdit = await startEdit(local, soup.id);
    await changeRecipe({ local, remote }, soup);
    const { notes, rating, tagIds, coverPhotos, ingredientSections, stepSections } = await getRecipe(local, SOUP);

    await saveEdit();

    const savedRecipe = await getRecipe(local, SOUP);
    expect(savedRecipe).toMatchObject({ notes, rating, tagIds, coverPhotos, ingredientSections });
    expect(savedRecipe).toMatchObject({
      description: 'Edited',
      stepSections: [{ ...stepSections[0], title: 'Method' }],
    });
    expect(await local.fileStorage.listFileNames('photos')).toEqual(
      expect.arrayContaining(listFileNames(listPhotos(savedRecipe))),
    );
  });

  it('creates the whole recipe if Replace has deleted it', async () => {
    const { local, remote } = await createDevicePair();
    const { id, tagIds, coverPhotos, ingredientSections } = await getRecipe(local, SOUP);
    const saveEdit = await startEdit(local, id);
    await importFile(local, await shareBackup(remote), 'replace');

    await saveEdit();

    const expectedFields = { description: 'Edited', tagIds, coverPhotos, ingredientSections };
    expect(await local.recipeService.findRecipe(id)).toMatchObject(expectedFields);
  });
});

it('moves a photo to the cover if a Merge added it to a step that the editor has deleted', async () => {
  const { local, remote } = await createDevicePair();
  const session = await openSession(local, (await getRecipe(local, SOUP)).id);
  const step = listSteps(remote.soup)[0]!;
  const photos = [...step.photos, await addPhoto(remote, buildPhotoBytes('added'))];
  await editRecipe(remote, SOUP, { stepSections: [buildStepSection([{ ...step, photos }])] });
  await mergeFile(local, await shareBackup(remote));
  const [coverPhoto, , addedPhoto] = listPhotos(await getRecipe(local, SOUP));

  await session.saveRecipe({ ...session.initialForm, stepSections: [{ id: 'empty', title: '', rows: [] }] });

  expect(await getRecipe(local, SOUP)).toMatchObject({ coverPhotos: [coverPhoto, addedPhoto], stepSections: [] });
});
