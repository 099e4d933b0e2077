import * as path from 'node:path';

import { launchApp } from '@test/support/render-app';

it('evaluates one screen, one catalogue and no importer or archive writer at launch', async () => {
  await launchApp();

  const moduleNames = Object.keys(require.cache)
    .filter((modulePath) => /screens.+-screen\.tsx$|catalogues|importers|archive-writer/.test(modulePath))
    .map((modulePath) => path.parse(modulePath).name);
  expect(moduleNames.sort()).toEqual(['english', 'recipes-screen']);
});
