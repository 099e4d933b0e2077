import { createDevicePair, editRecipe, getRecipe, listStatuses, mergeFile, previewFile } from './merge-actions';
import { importFile, listTitles, shareBackup } from './transfer-app';

const SOUP = 'Leek soup';
const PIE = 'Leek pie';

describe('a deletion', () => {
  it('links a recipe to the equal copy that the other side has kept', async () => {
    const { local, remote } = await createDevicePair();
    await importFile(remote, await shareBackup(remote), 'merge');
    await remote.recipeService.deleteRecipes([remote.soup.id, remote.pie.id]);
    await mergeFile(local, await shareBackup(remote));

    await editRecipe(remote, `${SOUP} (imported)`, { notes: 'Less salt.' });

    expect(await listStatuses(local, await shareBackup(remote))).toEqual(['remotelyChanged', 'unchanged']);
  });

  async function deleteRemoteSoup() {
    const { local, remote } = await createDevicePair();
    await remote.recipeService.deleteRecipes([remote.soup.id]);
    return { local, remote, uri: await shareBackup(remote), id: (await getRecipe(local, SOUP)).id };
  }

  it('is reported on the side that made it', async () => {
    const { local, remote } = await deleteRemoteSoup();

    expect(await listStatuses(remote, await shareBackup(local))).toEqual(['locallyDeleted', 'unchanged']);
  });

  it('is still reported on the other side after a Merge that does not select it', async () => {
    const { local, uri, id } = await deleteRemoteSoup();

    await mergeFile(local, uri);

    expect((await previewFile(local, uri)).remoteDeletions).toMatchObject([
      { localRecipe: { id }, hasUndeletedEdit: false },
    ]);
  });

  it('removes the recipe and its photos when it is selected', async () => {
    const { local, uri, id } = await deleteRemoteSoup();

    await mergeFile(local, uri, 'update', () => ({ deletedRecipeIds: [id] }));

    expect(await listTitles(local)).toEqual([PIE]);
    expect(await local.fileStorage.listFileNames('photos')).toHaveLength(1);
  });
});
