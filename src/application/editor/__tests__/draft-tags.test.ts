import { createTestCoreServices } from '@test/support/test-core-services';

import { createDraftStore } from '../draft-store';
import { openEditorSession } from '../editor-session';

/** Stores a recipe with the tags `storedNames`, and a draft of it with the tags `draftNames`. */
async function createDraft(storedNames: string[], draftNames: string[]) {
  const services = await createTestCoreServices();
  const { getState } = services.tagStore;
  await getState().findOrCreateTags([...storedNames, ...draftNames]);
  const getTag = (name: string) => getState().tags.find((tag) => tag.name === name)!;
  const getTagIds = (names: string[]) => names.map((name) => getTag(name).id);
  const { id: recipeId } = await services.addRecipe({ tagIds: getTagIds(storedNames) });
  const openSession = () => openEditorSession({ ...services, draftStore: createDraftStore(services) }, recipeId);

  const session = await openSession();
  const form = { ...session.initialForm, title: 'Edited', tagIds: getTagIds(draftNames) };
  const detachForm = session.attachForm({ getForm: () => form, updateForm: jest.fn() });
  detachForm();

  async function readResumedTagNames() {
    const { initialForm } = await openSession();
    return initialForm.tagIds.map((tagId) => getState().tags.find(({ id }) => id === tagId)?.name);
  }

  return { ...getState(), recipeId, getTag, readResumedTagNames };
}

it('combines the tag changes of a draft with those made to its recipe since', async () => {
  const app = await createDraft(['lunch', 'pasta'], ['pasta', 'snack']);

  await app.updateRecipeTags([app.recipeId], {
    addedTags: [app.getTag('dinner')],
    removedTagIds: [app.getTag('pasta').id],
  });

  expect(await app.readResumedTagNames()).toEqual(['snack', 'dinner']);
});

it.each([
  ['kept', ['supper'], ['supper'], ['dinner']],
  ['added', [], ['supper'], ['dinner']],
  ['added beside the target', ['dinner'], ['dinner', 'supper'], ['dinner']],
  ['removed', ['supper'], [], []],
])('follows the merge of a tag that the draft has %s', async (_name, storedNames, draftNames, expectedNames) => {
  const app = await createDraft(storedNames, draftNames);

  await app.mergeTag(app.getTag('supper').id, app.getTag('dinner').id);

  expect(await app.readResumedTagNames()).toEqual(expectedNames);
});
