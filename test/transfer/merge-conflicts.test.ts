import { needsResolution } from '@domain/backup/import-preview';

import { createDevicePair, editRecipe, getRecipe, listStatuses, mergeFile, previewFile } from './merge-actions';
import { listTitles, readNotebook, shareBackup } from './transfer-app';

const SOUP = 'Leek soup';
const PIE = 'Leek pie';

async function createConflict() {
  const { local, remote } = await createDevicePair();
  await editRecipe(local, SOUP, { notes: 'Local' });
  await editRecipe(remote, SOUP, { notes: 'Remote' });
  return { local, remote };
}

describe('a conflict', () => {
  it.each([
    ['keepBoth', ['Local', null, 'Remote']],
    ['keepLocal', ['Local', null]],
    ['update', ['Remote', null]],
  ] as const)('is not asked about again after %s', async (resolution, expectedNotes) => {
    const { local, remote } = await createConflict();
    const uri = await shareBackup(remote);
    expect(await listStatuses(local, uri)).toEqual(['conflict', 'unchanged']);

    await mergeFile(local, uri, resolution);

    expect((await readNotebook(local)).recipes.map(({ notes }) => notes)).toEqual(expectedNotes);
    expect((await previewFile(local, uri)).recipes.filter(({ status }) => needsResolution(status))).toEqual([]);
  });

  async function keepBothOnBothSides() {
    const { local, remote } = await createConflict();
    const localUri = await shareBackup(local);
    await mergeFile(local, await shareBackup(remote), 'keepBoth');
    await mergeFile(remote, localUri, 'keepBoth');
    return { local, remote };
  }

  it.each([
    [SOUP, ['Local', null]],
    [`${SOUP} (imported)`, [null, 'Remote']],
  ])('deletes the same text as the other side\'s "%s" after both have kept both', async (title, expectedNotes) => {
    const { local, remote } = await keepBothOnBothSides();
    await remote.recipeService.deleteRecipes([(await getRecipe(remote, title)).id]);

    await mergeFile(local, await shareBackup(remote), 'update', ({ remoteDeletions }) => ({
      deletedRecipeIds: remoteDeletions.map(({ localRecipe }) => localRecipe.id),
    }));

    expect((await readNotebook(local)).recipes.map(({ notes }) => notes)).toEqual(expectedNotes);
  });

  it('is settled after both sides have kept both', async () => {
    const { local, remote } = await keepBothOnBothSides();

    expect(await listStatuses(local, await shareBackup(remote))).toEqual(['unchanged', 'unchanged', 'unchanged']);
  });

  it('numbers the title of a second copy', async () => {
    const { local, remote } = await createConflict();
    await mergeFile(local, await shareBackup(remote), 'keepBoth');
    await editRecipe(remote, SOUP, { notes: 'Remote 2' });

    await mergeFile(local, await shareBackup(remote), 'keepBoth');

    expect(await listTitles(local)).toEqual([SOUP, PIE, `${SOUP} (imported)`, `${SOUP} (imported 2)`]);
  });
});
