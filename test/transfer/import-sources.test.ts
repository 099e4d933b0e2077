import { buildMealieFile } from '@test/builders/app-export-builders';
import { writeExternalFile } from '@test/builders/archive-builders';
import { buildForeignZip } from '@test/builders/foreign-file-builders';

import { previewFile } from './merge-actions';
import { createTransferApp, listTitles } from './transfer-app';

it('imports each recipe of a text', async () => {
  const app = await createTransferApp();
  const { openText, confirmImport } = app.importStore.getState();

  await openText('Crêpes\n100 g flour\n2 eggs\nWhisk and fry.\nLeek soup\n2 leeks\n1 l stock\nSimmer and blend.');
  await confirmImport({ mode: 'merge', recipeIndexes: [0, 1] });

  expect((await listTitles(app)).sort()).toEqual(['Crêpes', 'Leek soup']);
});

it.each([
  [
    'after the cover',
    { 'images/original.webp': 'a' },
    { coverPhotos: [{}, {}], sections: [{}, { steps: [{ photos: [] }] }] },
  ],
  ['on the first step if there is no cover', {}, { coverPhotos: [], sections: [{}, { steps: [{ photos: [{}] }] }] }],
])('puts the attached image of a Mealie recipe %s', async (_name, coverEntries, expectedRecipe) => {
  const zip = buildForeignZip({
    ...coverEntries,
    'soup.json': buildMealieFile({ assets: [{ file_name: 'card.jpg' }] }),
    'assets/card.jpg': 'b',
  });

  const { recipes } = await previewFile(await createTransferApp(), writeExternalFile(zip));

  expect(recipes).toMatchObject([{ remoteRecipe: expectedRecipe }]);
});

it('puts a Cooklang image on its step although the image before it is damaged', async () => {
  const zip = buildForeignZip({
    'Soup.cook': 'Slice the @leeks{2}.\n\nSimmer.',
    'Soup.jpg': 'a',
    'Soup.1.jpg': '',
    'Soup.2.jpg': 'b',
  });

  const { recipes } = await previewFile(await createTransferApp(), writeExternalFile(zip));

  expect(recipes[0]?.remoteRecipe).toMatchObject({ sections: [{}, { steps: [{ photos: [] }, { photos: [{}] }] }] });
});
