import { createAppServices } from '@bootstrap/create-app-services';
import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { buildHobnoteZip, buildRecipeRecord, writeExternalFile } from '@test/builders/archive-builders';
import { flushPromises } from '@test/support/test-core-services';

import {
  addTags,
  confirmAllRecipes,
  createFilledApp,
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

async function writeBackupOf(...recipeFields: object[]) {
  return writeExternalFile(await buildHobnoteZip({ recipes: recipeFields.map(buildRecipeRecord) }));
}

describe('preview', () => {
  it('describes a backup and changes nothing until it is confirmed', async () => {
    const app = await createFilledApp('Bean');
    const expectedStorage = await dumpStorage(app);

    await app.openFile(await shareBackup(await createFilledApp('Leek')));

    expect(getPhase(app, 'preview').preview).toEqual({
      kind: 'full',
      exportedAt: '2027-01-07T12:00:00.000Z',
      recipes: [
        { title: 'Leek soup', isIdentical: false },
        { title: 'Leek pie', isIdentical: false },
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
    ['nothing', {}, true],
    ['the tags and the favourite mark', { tagIds: [], isFavourite: false }, true],
    ['the suffix of an earlier import', { title: 'Leek soup (imported)' }, true],
    ['the title', { title: 'Broth' }, false],
    ['the notes', { notes: 'Less salt.' }, false],
    ['the ingredients', { ingredientSections: [] }, false],
    ['a photo that the notebook lacks', { coverPhotos: [] }, false],
  ])('compares a recipe that differs in %s', async (_difference, changes, isIdentical) => {
    const app = await createFilledApp('Leek');
    const uri = await shareBackup(app);
    await app.recipeRepository.saveRecipe({ ...app.soup, ...changes });

    await app.openFile(uri);

    expect(getPhase(app, 'preview').preview.recipes[0]).toEqual({ title: 'Leek soup', isIdentical });
  });
});

describe('Replace', () => {
  it('brings back the recipes, photos, tags and shopping list after every recipe was deleted', async () => {
    const app = await createFilledApp('Leek', ['meat']);
    const expectedNotebook = await readNotebook(app);
    const uri = await shareBackup(app);
    await app.recipeService.deleteRecipe(app.soup);
    await app.recipeService.deleteRecipe(app.pie);

    await importFile(app, uri, 'replace');

    expect(await readNotebook(app)).toEqual(expectedNotebook);
  });

  it('leaves no row, tag or file of the old notebook', async () => {
    const source = await createFilledApp('Leek', ['meat']);
    const app = await createFilledApp('Bean', ['drink']);

    await importFile(app, await shareBackup(source), 'replace');

    expect(await readNotebook(app)).toEqual(await readNotebook(source));
    expect(await app.fileStorage.listFileNames('photos')).toHaveLength(3);
    expect(await app.fileStorage.listFileNames('imports')).toEqual([]);
  });

  it('ignores recipeIndexes', async () => {
    const app = await createTransferApp();
    await app.openFile(await shareBackup(await createFilledApp('Leek')));

    await app.confirmImport({ mode: 'replace', recipeIndexes: [1] });

    expect(await listTitles(app)).toEqual(['Leek soup', 'Leek pie']);
  });

  it('publishes notebookImported once, when the recipes and the hidden tags are stored', async () => {
    const source = await createFilledApp('Leek', ['meat']);
    const app = await createFilledApp('Bean');
    const notebooks: unknown[] = [];
    app.notebookEvents.subscribe(['notebookImported'], async () => void notebooks.push(await readNotebook(app)));

    await importFile(app, await shareBackup(source), 'replace');

    expect(notebooks).toEqual([await readNotebook(source)]);
  });

  it("cancels the old recipes' timer alerts", async () => {
    const app = await createFilledApp('Bean');
    const uri = await shareBackup(app);
    app.terminateProcess();
    const { timerStore, importStore } = await createAppServices(app.device);
    const stepId = app.soup.stepSections[0]!.steps[0]!.id;
    await timerStore.getState().startTimer({ recipeId: app.soup.id, stepId, durationSeconds: 600 });
    await flushPromises();
    expect(app.device.timerAlerts.getScheduledAlerts()).toHaveLength(1);

    await importStore.getState().openFile(uri);
    await importStore.getState().confirmImport({ mode: 'replace', recipeIndexes: [] });
    await flushPromises();

    expect(app.device.timerAlerts.getScheduledAlerts()).toEqual([]);
  });

  it('keeps a draft with its photos and restored tags, as a new recipe', async () => {
    const app = await createFilledApp('Leek');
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
    const app = await createFilledApp('Bean');
    const error = new Error('Injected settings failure');
    jest.spyOn(app.device.keyValueStorage, 'setItem').mockRejectedValue(error);

    await importFile(app, await shareBackup(await createFilledApp('Leek')), 'replace');

    expect(await listTitles(app)).toEqual(['Leek soup', 'Leek pie']);
    expect(app.errorStore.getState().lastReport).toEqual({ error });
  });

  it('is refused for a file that is not a full backup', async () => {
    const app = await createFilledApp('Bean');
    const recipes = [buildRecipeRecord(), buildRecipeRecord()];
    await app.openFile(writeExternalFile(await buildHobnoteZip({ kind: 'recipe', recipes })));

    await confirmAllRecipes(app, 'replace');

    expect(getStatus(app)).toBe('failed');
    expect(await listTitles(app)).toEqual(['Bean soup', 'Bean pie']);
  });
});

describe('Merge', () => {
  it('adds the recipes and tags, and keeps the shopping list and the hidden tags', async () => {
    const source = await createFilledApp('Leek', ['meat']);
    const app = await createFilledApp('Bean', ['drink']);
    const oldNotebook = await readNotebook(app);
    const { recipes, tags } = await readNotebook(source);

    await importFile(app, await shareBackup(source), 'merge');

    expect(await readNotebook(app)).toEqual({
      ...oldNotebook,
      recipes: [...oldNotebook.recipes, ...recipes],
      tags: expect.arrayContaining([...oldNotebook.tags, ...tags]),
    });
  });

  it('imports only the chosen recipes and their photos', async () => {
    const app = await createTransferApp();
    await app.openFile(await shareBackup(await createFilledApp('Leek')));

    await app.confirmImport({ mode: 'merge', recipeIndexes: [1, 1, 7] });

    expect(await listTitles(app)).toEqual(['Leek pie']);
    expect(await app.fileStorage.listFileNames('photos')).toHaveLength(1);
  });

  it('gives copies their own photo files', async () => {
    const app = await createFilledApp('Leek');
    const { recipes } = await readNotebook(app);

    await importFile(app, await shareBackup(app), 'merge');
    await app.recipeService.deleteRecipe(app.soup);
    await app.recipeService.deleteRecipe(app.pie);

    const expectedRecipes = recipes.map((recipe) => ({ ...recipe, title: `${recipe.title} (imported)` }));
    expect((await readNotebook(app)).recipes).toEqual(expectedRecipes);
  });

  it('marks a title that the notebook has in any letter case, within the title limit', async () => {
    const app = await createTransferApp();
    await app.addRecipe({ title: 'ÉCLAIRS' });
    await app.addRecipe({ title: 'a'.repeat(120) });

    await importFile(app, await writeBackupOf({ title: 'Éclairs' }, { title: 'a'.repeat(120) }), 'merge');

    expect((await listTitles(app)).slice(2)).toEqual(['Éclairs (imported)', `${'a'.repeat(109)} (imported)`]);
  });

  it('keeps the titles of recipes that repeat a title and an id within the file', async () => {
    const app = await createTransferApp();

    await importFile(app, await writeBackupOf({ title: 'Stew' }, { title: 'Stew' }), 'merge');

    expect(await listTitles(app)).toEqual(['Stew', 'Stew']);
  });

  it('matches tags across letter case', async () => {
    const app = await createTransferApp();
    await addTags(app, ['Süß']);

    await importFile(app, await writeBackupOf({ tags: ['PASTA', 'SÜSS', 'Été', 'été', 'pasta'] }), 'merge');

    const { recipes, tags } = await readNotebook(app);
    expect(recipes[0]?.tagNames).toEqual(['pasta', 'Süß', 'Été']);
    expect(tags.filter(({ builtIn }) => !builtIn).map(({ name }) => name)).toEqual(['Été', 'Süß']);
  });
});

describe('a shared recipe', () => {
  it('is imported without a preview, under a fresh id', async () => {
    const sender = await createFilledApp('Leek');
    const app = await createTransferApp();
    const statuses = new Set();
    app.importStore.subscribe(({ phase }) => statuses.add(phase.status));

    await app.openFile(await shareRecipe(sender, sender.soup.id));

    const { result } = getPhase(app, 'done');
    expect([...statuses]).toEqual(['reading', 'importing', 'done']);
    expect(result).toMatchObject({ kind: 'recipe', mode: 'merge', skippedRecipes: [], lostPhotos: [] });
    expect(result.recipeIds).not.toContain(sender.soup.id);
    expect(await app.recipeRepository.findRecipe(result.recipeIds[0]!)).toMatchObject({ title: 'Leek soup' });
    const [sentRecipe] = (await readNotebook(sender)).recipes;
    expect((await readNotebook(app)).recipes).toEqual([{ ...sentRecipe, isFavourite: false, lastCookedAt: null }]);
  });
});
