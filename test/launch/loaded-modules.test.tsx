import * as path from 'node:path';

import { launchApp } from '@test/support/render-app';

it('evaluates one screen and one language at launch, and no importer, archive writer, food or lexicon', async () => {
  await launchApp();

  const moduleNames = Object.keys(require.cache)
    .filter((modulePath) =>
      /screens.+-screen\.tsx$|catalogues|importers|archive-writer|food-catalogue|lexicon/.test(modulePath),
    )
    .map((modulePath) => path.parse(modulePath).name);
  expect(moduleNames.sort()).toEqual(['english', 'recipes-screen']);
});
