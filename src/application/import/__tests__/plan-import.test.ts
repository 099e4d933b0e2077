import { createNotebookRepository } from '@infrastructure/sqlite/transfer/notebook-repository';
import { buildChoice, createDevicePair, editRecipe, getRecipe, previewFile } from '@test/transfer/merge-actions';
import { addTags, shareBackup } from '@test/transfer/transfer-app';

import { planImport } from '../plan-import';

type DevicePair = Awaited<ReturnType<typeof createDevicePair>>;

const PIE = 'Leek pie';

async function corruptLocalPhoto({ local }: DevicePair): Promise<void> {
  const { fileName, byteCount } = (await getRecipe(local, PIE)).coverPhotos[0]!;
  await local.fileStorage.writeFile({ directory: 'photos', fileName }, new Uint8Array(byteCount));
}

it.each<[string, (pair: DevicePair) => Promise<unknown>]>([
  ['other text', ({ remote }) => editRecipe(remote, PIE, { notes: 'Less salt.' })],
  ['another rating', ({ remote }) => remote.recipeService.setRating(remote.pie.id, 4)],
  ['a new favourite mark', ({ remote }) => remote.recipeService.setFavourite([remote.pie.id], true)],
  ['a new tag', async ({ remote }) => editRecipe(remote, PIE, { tagIds: await addTags(remote, ['Picnic']) })],
  ['a corrupt photo', corruptLocalPhoto],
])('merges only the recipe that has %s', async (_difference, changePie) => {
  const { local, remote } = await createDevicePair();
  await changePie({ local, remote });
  const preview = await previewFile(local, await shareBackup(remote));
  const dependencies = { ...local, notebookRepository: createNotebookRepository(local.database) };

  const { merges } = await planImport(dependencies, preview, buildChoice(preview, 'update'), async () => {});

  expect(merges.map(({ localRecipe }) => localRecipe.title)).toEqual([PIE]);
});
