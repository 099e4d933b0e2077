import { createAppServices } from '@bootstrap/create-app-services';
import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { buildHobnoteZip, buildRecipeRecord, writeExternalFile } from '@test/builders/archive-builders';
import { buildTimerRequest } from '@test/builders/timer-builders';
import { flushPromises } from '@test/support/test-core-services';

import {
  addTags,
  confirmAllRecipes,
  createSeededApp,
  createTransferApp,
  dumpStorage,
  getPhase,
  getStatus,
  importFile,
  listTitles,
  readNotebook,
  shareBackup,
  shareRecipe,
} from './transfer-app';

const EMPTY_FORM: RecipeForm = {
  title: '',
  description: '',
  prepMinutes: '',
  cookMinutes: '',
  servings: '',
  yieldText: '',
  source: '',
  notes: '',
  tagIds: [],
  coverPhotos: [],
  ingredientSections: [],
  stepSections: [],
};

async function writeBackupFile(...recipeFields: object[]) {
  return writeExternalFile(await buildHobnoteZip({ recipes: recipeFields.map(buildRecipeRecord) }));
}

describe('preview', () => {
  it('describes a backup and changes nothing until it is confirmed', async () => {
    const app = await createSeededApp('Bean');
    const expectedStorage = await dumpStorage(app);

    await app.openFile(await shareBackup(await createSeededApp('Leek')));

    expect(getPhase(app, 'preview').preview).toMatchObject({
      kind: 'full',
      exportedAt: '2027-01-07T12:00:00.000Z',
      recipes: [
        { status: 'new', remoteRecipe: { title: 'Leek soup' } },
        { status: 'new', remoteRecipe: { title: 'Leek pie' } },
      ],
      skippedRecipes: [],
      damagedPhotoCount: 0,
      shoppingItemCount: 1,
      existingRecipeCount: 2,
    });
    await app.closeImport();
    expect(await dumpStorage(app)).toEqual(expectedStorage);
  });

  it.each([
    ['nothing', {}, 'unchanged'],
    ['the tags and the favourite mark', { tagIds: [], isFavourite: false }, 'unchanged'],
    ['the title', { title: 'Broth' }, 'locallyChanged'],
    ['the notes', { notes: 'Less salt.' }, 'locallyChanged'],
    ['the ingredients', { ingredientSections: [] }, 'locallyChanged'],
    ['the photos', { coverPhotos: [] }, 'locallyChanged'],
  ])('compares a recipe after an edit of %s', async (_difference, changes, expectedStatus) => {
    const app = await createSeededApp('Leek');
    const uri = await shareBackup(app);
    await app.recipeService.saveRecipe({ ...app.soup, ...changes });

    await app.openFile(uri);

    expect(getPhase(app, 'preview').preview.recipes[0]?.status).toBe(expectedStatus);
  });
});

describe('Replace', () => {
  it('brings back the recipes, photos, tags and shopping list after every recipe was deleted', async () => {
    const app = await createSeededApp('Leek', ['meat']);
    const expectedNotebook = await readNotebook(app);
    const uri = await shareBackup(app);
    await app.recipeService.deleteRecipes([app.soup.id]);
    await app.recipeService.deleteRecipes([app.pie.id]);

    await importFile(app, uri, 'replace');

    expect(await readNotebook(app)).toEqual(expectedNotebook);
  });

  it('leaves no row, tag or file of the old notebook', async () => {
    const source = await createSeededApp('Leek', ['meat']);
    const app = await createSeededApp('Bean', ['drink']);

    await importFile(app, await shareBackup(source), 'replace');

    expect(await readNotebook(app)).toEqual(await readNotebook(source));
    expect(await app.fileStorage.listFileNames('photos')).toHaveLength(3);
  });

  it('ignores recipeIndexes', async () => {
    const app = await createTransferApp();
    await app.openFile(await shareBackup(await createSeededApp('Leek')));

    await app.confirmImport({ mode: 'replace', recipeIndexes: [1] });

    expect(await listTitles(app)).toEqual(['Leek soup', 'Leek pie']);
  });

  it('publishes notebookImported once, when the recipes and the hidden tags are stored', async () => {
    const source = await createSeededApp('Leek', ['meat']);
    const app = await createSeededApp('Bean');
    const notebooks: unknown[] = [];
    app.notebookEvents.subscribe(['notebookImported'], async () => void notebooks.push(await readNotebook(app)));

    await importFile(app, await shareBackup(source), 'replace');

    expect(notebooks).toEqual([await readNotebook(source)]);
  });

  it("cancels the old recipes' timer alerts", async () => {
    const app = await createSeededApp('Bean');
    const uri = await shareBackup(app);
    app.terminateProcess();
    const { timerStore, importStore } = await createAppServices(app.device);
    const stepId = app.soup.stepSections[0]!.steps[0]!.id;
    await timerStore.getState().startTimer(buildTimerRequest({ recipeId: app.soup.id, stepId, durationSeconds: 600 }));
    await flushPromises();
    expect(app.device.timerAlerts.getScheduledAlerts()).toHaveLength(1);

    await importStore.getState().openFile(uri);
    await importStore.getState().confirmImport({ mode: 'replace', recipeIndexes: [] });
    await flushPromises();

    expect(app.device.timerAlerts.getScheduledAlerts()).toEqual([]);
  });

  it('keeps a draft with its photos and restored tags, as a new recipe', async () => {
    const app = await createSeededApp('Leek');
    const { id, coverPhotos, tagIds } = app.soup;
    const draft = { recipeId: id, form: { ...EMPTY_FORM, coverPhotos, tagIds }, pendingPhotoTarget: null };
    await app.draftRepository.saveDraft(draft);

    await importFile(app, await shareBackup(app), 'replace');

    expect(await app.draftRepository.listDrafts()).toEqual([draft]);
    expect(await app.photoStorage.readPhoto(coverPhotos[0]!.fileName)).not.toBeNull();
    expect(app.tagStore.getState().tags.map((tag) => tag.id)).toEqual(expect.arrayContaining([...tagIds]));
    expect(await app.recipeRepository.findRecipe(id)).toBeNull();
  });

  it('is done and reports the error if the settings cannot be stored after the commit', async () => {
    const app = await createSeededApp('Bean');
    const error = new Error('Injected settings failure');
    jest.spyOn(app.device.keyValueStorage, 'setItem').mockRejectedValue(error);

    await importFile(app, await shareBackup(await createSeededApp('Leek')), 'replace');

    expect(await listTitles(app)).toEqual(['Leek soup', 'Leek pie']);
    expect(app.errorStore.getState().lastReport).toHaveProperty('error.cause', error);
  });

  it('is refused for a file that is not a full backup', async () => {
    const app = await createSeededApp('Bean');
    const recipes = [buildRecipeRecord(), buildRecipeRecord()];
    await app.openFile(writeExternalFile(await buildHobnoteZip({ kind: 'recipe', recipes })));

    await confirmAllRecipes(app, 'replace');

    expect(getStatus(app)).toBe('failed');
    expect(await listTitles(app)).toEqual(['Bean soup', 'Bean pie']);
  });
});

describe('Merge', () => {
  it('adds the recipes and only their tags, and keeps the shopping list and the hidden tags', async () => {
    const source = await createSeededApp('Leek', ['meat']);
    const app = await createSeededApp('Bean', ['drink']);
    const oldNotebook = await readNotebook(app);
    const { recipes } = await readNotebook(source);

    await importFile(app, await shareBackup(source), 'merge');

    expect(await readNotebook(app)).toEqual({
      ...oldNotebook,
      recipes: [...oldNotebook.recipes, ...recipes],
      tags: expect.arrayContaining([...oldNotebook.tags, { name: 'Leek', builtIn: false }]),
    });
    expect((await readNotebook(app)).tags).toHaveLength(oldNotebook.tags.length + 1);
  });

  it('imports only the chosen recipes and their photos', async () => {
    const app = await createTransferApp();
    await app.openFile(await shareBackup(await createSeededApp('Leek')));

    await app.confirmImport({ mode: 'merge', recipeIndexes: [1, 1, 7] });

    expect(await listTitles(app)).toEqual(['Leek pie']);
    expect(await app.fileStorage.listFileNames('photos')).toHaveLength(1);
  });

  it('gives copies their own photo files', async () => {
    const app = await createSeededApp('Leek');
    const { recipes } = await readNotebook(app);

    await importFile(app, await shareBackup(app), 'merge');
    await app.recipeService.deleteRecipes([app.soup.id]);
    await app.recipeService.deleteRecipes([app.pie.id]);

    const expectedRecipes = recipes.map((recipe) => ({
      ...recipe,
      title: `${recipe.title} (imported)`,
      originId: expect.not.stringContaining(recipe.originId),
    }));
    expect((await readNotebook(app)).recipes).toEqual(expectedRecipes);
  });

  it('marks a title that the notebook has in any letter case, within the title limit', async () => {
    const app = await createTransferApp();
    await app.addRecipe({ title: 'ÉCLAIRS' });
    await app.addRecipe({ title: 'a'.repeat(120) });

    await importFile(app, await writeBackupFile({ title: 'Éclairs' }, { title: 'a'.repeat(120) }), 'merge');

    expect((await listTitles(app)).slice(2)).toEqual(['Éclairs (imported)', `${'a'.repeat(109)} (imported)`]);
  });

  it('adds each of the recipes that repeat a title and an id within the file', async () => {
    const app = await createTransferApp();

    await importFile(app, await writeBackupFile({ title: 'Stew' }, { title: 'Stew' }), 'merge');

    expect(await listTitles(app)).toEqual(['Stew', 'Stew (imported)']);
  });

  it('matches tags across letter case', async () => {
    const app = await createTransferApp();
    await addTags(app, ['Süß']);

    await importFile(app, await writeBackupFile({ tags: ['PASTA', 'SÜSS', 'Été', 'été', 'pasta'] }), 'merge');

    const { recipes, tags } = await readNotebook(app);
    expect(recipes[0]?.tagNames).toEqual(['pasta', 'Süß', 'Été']);
    expect(tags.filter(({ builtIn }) => !builtIn).map(({ name }) => name)).toEqual(['Été', 'Süß']);
  });
});

describe('a shared recipe', () => {
  async function importSharedRecipe() {
    const sender = await createSeededApp('Leek');
    const app = await createTransferApp();
    const statuses = new Set();
    app.importStore.subscribe(({ phase }) => statuses.add(phase.status));
    await app.openFile(await shareRecipe(sender, sender.soup.id));
    return { sender, app, statuses, result: getPhase(app, 'done').result };
  }

  it('is imported without a preview', async () => {
    const { statuses, result } = await importSharedRecipe();

    expect([...statuses]).toEqual(['reading', 'importing', 'done']);
    expect(result).toMatchObject({ kind: 'recipe', mode: 'merge', skippedRecipes: [], lostPhotos: [] });
  });

  it('gets a fresh id', async () => {
    const { sender, app, result } = await importSharedRecipe();

    expect(result.recipeIds).not.toContain(sender.soup.id);
    expect(await app.recipeRepository.findRecipe(result.recipeIds[0]!)).toMatchObject({ title: 'Leek soup' });
  });

  it("has every field but the sender's personal ones", async () => {
    const { sender, app } = await importSharedRecipe();
    const [sentRecipe] = (await readNotebook(sender)).recipes;

    expect((await readNotebook(app)).recipes).toEqual([
      { ...sentRecipe, isFavourite: false, lastCookedAt: null, cookingLog: [] },
    ]);
  });
});
