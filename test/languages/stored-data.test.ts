import * as fs from 'node:fs';
import * as path from 'node:path';
import { pathToFileURL } from 'node:url';

import { listSelectableTags } from '@application/editor/form/form-tags';
import { createEmptyForm } from '@application/editor/form/recipe-to-form';
import { DuplicateTagError } from '@domain/errors/errors';
import { generateId } from '@test/builders/recipe-builders';
import { listStatuses } from '@test/transfer/merge-actions';
import {
  addTags,
  createSeededApp,
  createTransferApp,
  dumpStorage,
  importFile,
  readNotebook,
  shareBackup,
  type TransferApp,
} from '@test/transfer/transfer-app';

const selectGerman = (app: TransferApp) => app.settingsStore.getState().updateSettings({ language: 'de' });

async function createGermanApp() {
  const app = await createTransferApp();
  await selectGerman(app);
  return app;
}

async function listUsedTagNames({ tagStore }: TransferApp) {
  const { tags, countRecipesByTag } = tagStore.getState();
  const counts = await countRecipesByTag();
  return tags.filter(({ id }) => counts.has(id)).map(({ name }) => name);
}

function writeTextFile(app: TransferApp, fileName: string, text: string) {
  const filePath = path.join(app.device.rootDirectory, fileName);
  fs.writeFileSync(filePath, text);
  return pathToFileURL(filePath).href;
}

function importTaggedRecipe(app: TransferApp, tagText: string) {
  const text = `Title,Ingredients,Steps,Tags\nGurkensalat,1 Gurke,Hobeln.,"${tagText}"`;
  return importFile(app, writeTextFile(app, 'recipes.csv', text), 'merge');
}

it('changes no row or file with the language', async () => {
  const app = await createSeededApp('leek');
  const expected = await dumpStorage(app);

  await selectGerman(app);

  expect(await dumpStorage(app)).toEqual({ ...expected, settings: expect.anything() });
});

it('writes the same backup in every language', async () => {
  const app = await createSeededApp('leek', ['salad']);
  const expected = fs.readFileSync(new URL(await shareBackup(app)));

  await selectGerman(app);

  expect(fs.readFileSync(new URL(await shareBackup(app))).equals(expected)).toBe(true);
});

describe.each([
  ['a labelled note', 'Title,Ingredients,Steps,Total time\nSalad,1 leek,Slice.,short', 'Gesamtzeit: short'],
  ['a duration in the notes', 'Title,Ingredients,Steps,Prep time\nSalad,1 leek,Slice.,PT90S', '30 Sek.'],
  ['no title', 'Title,Ingredients,Steps\n,1 leek,Slice.', 'Rezept mit leek'],
  ['a link to a recipe', 'Title,Ingredients,Steps\nSalad,1 leek,Add [recipe:Pesto].', '(siehe Rezept)'],
  ['a link to a photo', 'Title,Ingredients,Steps\nSalad,1 leek,Slice. [photo:1]', '(Foto 1)'],
])("another app's recipe with %s", (_description, text, expectedText) => {
  it('is stored with the words of the interface language', async () => {
    const app = await createGermanApp();

    await importFile(app, writeTextFile(app, 'recipes.csv', text), 'merge');

    expect(JSON.stringify(await readNotebook(app))).toContain(expectedText);
  });

  it('is unchanged after a change of language', async () => {
    const app = await createGermanApp();
    await importFile(app, writeTextFile(app, 'recipes.csv', text), 'merge');

    await app.settingsStore.getState().updateSettings({ language: 'fr' });

    expect(await listStatuses(app, writeTextFile(app, 'recipes.csv', text))).toEqual(['unchanged']);
  });
});

it("recognises another app's recipe with an optional ingredient after a change of language", async () => {
  const app = await createTransferApp();
  const writeRecipe = () => writeTextFile(app, 'Salad.cook', 'Slice the @leek{1} and add @?salt{}.');
  await importFile(app, writeRecipe(), 'merge');

  await app.settingsStore.getState().updateSettings({ language: 'fr' });

  expect(await listStatuses(app, writeRecipe())).toEqual(['unchanged']);
});

describe('the translated name of a built-in tag', () => {
  it('is refused for a new tag', async () => {
    const { tagStore } = await createGermanApp();

    await expect(tagStore.getState().createTag('salat')).rejects.toThrow(DuplicateTagError);
  });

  it("selects that tag in another app's file", async () => {
    const app = await createGermanApp();

    await importTaggedRecipe(app, 'SALAT, salad, Sommer');

    expect(await listUsedTagNames(app)).toEqual(['salad', 'Sommer']);
  });
});

describe('a custom tag with the translated name of a built-in tag', () => {
  it("takes the recipes of another app's file", async () => {
    const app = await createGermanApp();
    await addTags(app, ['Salat']);

    await importTaggedRecipe(app, 'Salat');

    expect(await listUsedTagNames(app)).toEqual(['Salat']);
  });

  it('stays a custom tag in a restore', async () => {
    const sender = await createTransferApp();
    await sender.addRecipe({ tagIds: await addTags(sender, ['salad', 'Salat']) });
    const receiver = await createGermanApp();

    await importFile(receiver, await shareBackup(sender), 'replace');

    expect(await readNotebook(receiver)).toEqual(await readNotebook(sender));
  });

  it('stays selectable in the editor', () => {
    const shownTags = [
      { id: 'built-in', name: 'Salat', builtIn: true },
      { id: 'custom', name: 'Salat', builtIn: false },
    ];

    expect(listSelectableTags(createEmptyForm(generateId), shownTags)).toEqual(shownTags);
  });
});
