import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

import { createTransferApp, importFile, readNotebook } from '@test/transfer/transfer-app';

import { countPages, zeroPage } from './damage-database';
import { countPhotoFiles, createNotebook, launchServices, LONG_RECIPES } from './recovery-app';

const EVERY_PAGE_TIMEOUT_MS = 120_000;

describe('any one zeroed page', () => {
  it(
    'lets Replace restore a backup',
    async () => {
      const notebook = await createNotebook(LONG_RECIPES);

      for (const pageNumber of range(1, countPages(notebook.device) + 1)) {
        const { device } = await createNotebook(LONG_RECIPES);
        zeroPage(device, pageNumber);
        const app = await createTransferApp(device);

        await importFile(app, notebook.backupUri, 'replace');

        expect({ pageNumber, ...(await readNotebook(app)) }).toEqual({ pageNumber, ...notebook.content });
        app.terminateProcess();
      }
    },
    EVERY_PAGE_TIMEOUT_MS,
  );

  it(
    'allows a launch that keeps every photo and reports every changed recipe',
    async () => {
      const { device: intactDevice, recipes } = await createNotebook(LONG_RECIPES);

      for (const pageNumber of range(1, countPages(intactDevice) + 1)) {
        const { device } = await createNotebook(LONG_RECIPES);
        zeroPage(device, pageNumber);

        const app = await launchServices(device);

        // The first pass meets the damage, and the second reads what the recovery has kept.
        await app.readRecipes(recipes);
        const keptRecipes = await app.readRecipes(recipes);
        const report = app.getReport() ?? { keptRecipeCount: recipes.length, incompleteRecipeTitles: [] };
        const unreportedRecipes = keptRecipes
          .filter((keptRecipe) => !recipes.some((recipe) => isEqual(recipe, keptRecipe)))
          .filter(({ title }) => !report.hasOtherLoss && !report.incompleteRecipeTitles.includes(title));
        expect({
          pageNumber,
          unreportedRecipes,
          keptRecipeCount: keptRecipes.length,
          photoCount: await countPhotoFiles(device),
          errorReport: app.errorStore.getState().lastReport,
        }).toEqual({
          pageNumber,
          unreportedRecipes: [],
          keptRecipeCount: report.keptRecipeCount,
          photoCount: recipes.length,
          errorReport: null,
        });
        app.terminateProcess();
      }
    },
    EVERY_PAGE_TIMEOUT_MS,
  );
});
