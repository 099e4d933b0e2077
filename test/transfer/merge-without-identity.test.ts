import omit from 'lodash/omit';

import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';
import { buildHobnoteZip, buildRecipeRecord, writeExternalFile } from '@test/builders/archive-builders';
import { buildForeignZip, buildPaprikaFile } from '@test/builders/foreign-file-builders';
import { createFixtureDevice, getFixtureUri } from '@test/frozen-formats/fixture-files';

import { editRecipe, getRecipe, listStatuses, mergeFile, previewFile } from './merge-actions';
import { createTransferApp, importFile, listTitles } from './transfer-app';

async function writeVersion1Backup(...recipeFields: object[]): Promise<string> {
  return writeExternalFile(await buildHobnoteZip({ recipes: recipeFields.map(buildRecipeRecord) }));
}

async function createLegacyNotebook(...recipeFields: object[]) {
  const app = await createTransferApp();
  await importFile(app, await writeVersion1Backup(...recipeFields), 'replace');
  return app;
}

function writePaprikaLibrary(fields: Record<string, unknown> = {}): string {
  return writeExternalFile(buildForeignZip({ 'soup.paprikarecipe': buildPaprikaFile(fields) }));
}

describe('release 1.0', () => {
  it('finds every recipe of a migrated database unchanged in its own backup', async () => {
    const app = await createTransferApp(await createFixtureDevice(1));

    const statuses = await listStatuses(app, getFixtureUri(1, 'backup.zip'));

    expect(statuses).toEqual((await listTitles(app)).map(() => 'unchanged'));
  });

  const OTHER_DATE = { createdAt: '2020-01-01T00:00:00.000Z' };

  it.each([
    ['an equal title and text', [OTHER_DATE], 'unchanged'],
    ['equal text under an import suffix', [{ notes: 'Edited' }, { title: 'Tomato Soup (imported)' }], 'unchanged'],
    ['a unique title and createdAt', [{ notes: 'Edited' }], 'conflict'],
    ['a repeated title and createdAt', [{ notes: 'First' }, { notes: 'Second' }], 'new'],
    ['only an equal title', [{ ...OTHER_DATE, notes: 'Edited' }], 'new'],
  ])('classifies a recipe with %s', async (_match, localFields, expectedStatus) => {
    const app = await createLegacyNotebook(...localFields);

    expect(await listStatuses(app, await writeVersion1Backup({}))).toEqual([expectedStatus]);
  });
});

describe("another app's recipe", () => {
  it.each([
    [false, false, 'unchanged'],
    [true, false, 'locallyChanged'],
    [false, true, 'remotelyChanged'],
    [true, true, 'conflict'],
  ])(
    'with isLocallyEdited %s and isRemotelyEdited %s is %s',
    async (isLocallyEdited, isRemotelyEdited, expectedStatus) => {
      const app = await createTransferApp();
      await mergeFile(app, writePaprikaLibrary());
      if (isLocallyEdited) await editRecipe(app, 'Leek soup', { title: 'Broth' });

      const uri = writePaprikaLibrary(isRemotelyEdited ? { ingredients: '3 leeks' } : {});

      expect(await listStatuses(app, uri)).toEqual([expectedStatus]);
    },
  );

  it('is not new after its deletion', async () => {
    const app = await createTransferApp();
    await mergeFile(app, writePaprikaLibrary());
    await app.recipeService.deleteRecipes([(await getRecipe(app, 'Leek soup')).id]);

    expect(await listStatuses(app, writePaprikaLibrary())).toEqual(['locallyDeleted']);
  });

  it('does not update a recipe that has the same numeric id and another title', async () => {
    const app = await createTransferApp();
    await mergeFile(app, writePaprikaLibrary({ uid: '7' }));

    expect(await listStatuses(app, writePaprikaLibrary({ uid: '7', name: 'Flan' }))).toEqual(['new']);
  });

  it('is linked to the recipe that release 1.0 made of it', async () => {
    const source = 'https://example.com/soup';
    const app = await createLegacyNotebook({ title: 'Leek soup', source });
    const uri = writePaprikaLibrary({ source_url: source });
    expect(await listStatuses(app, uri)).toEqual(['legacyImport']);

    await mergeFile(app, uri, 'keepLocal');
    await editRecipe(app, 'Leek soup', { title: 'Broth' });

    expect(await listStatuses(app, uri)).toEqual(['locallyChanged']);
  });
});

describe("another app's recipe that release 1.0 imported", () => {
  const source = 'https://example.com/soup';
  const created = '2020-03-04 05:06:07';

  /** Returns a notebook of release 1.0 that has the file's recipe with `changes`. */
  async function importWithChanges(uri: string, changes: object) {
    const [comparison] = (await previewFile(await createTransferApp(), uri)).recipes;
    const app = await createLegacyNotebook({ ...omit(comparison!.remoteRecipe, 'originId', 'revisionId'), ...changes });
    app.device.clock.skipTime(MILLISECONDS_PER_DAY);
    return app;
  }

  it.each([
    [{ created }, { title: 'Broth' }, 'legacyImport'],
    [{ source_url: source }, { title: 'Broth' }, 'legacyImport'],
    [{ created, source_url: source }, { title: 'Broth', notes: 'Edited' }, 'legacyImport'],
    [{ created }, { title: 'Broth', notes: 'Edited' }, 'new'],
    [{ source_url: source }, { title: 'Broth', notes: 'Edited' }, 'new'],
  ])('with %j and the changes %j is %s', async (fields, changes, expectedStatus) => {
    const uri = writePaprikaLibrary(fields);

    expect(await listStatuses(await importWithChanges(uri, changes), uri)).toEqual([expectedStatus]);
  });

  it('is recognised by its former title after a rename since the upgrade', async () => {
    const uri = writePaprikaLibrary({ created });
    const app = await importWithChanges(uri, {});

    await editRecipe(app, 'Leek soup', { title: 'Broth', notes: 'Edited' });

    expect(await listStatuses(app, uri)).toEqual(['legacyImport']);
  });
});
