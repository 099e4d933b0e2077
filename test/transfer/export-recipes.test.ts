import * as path from 'node:path';
import { fileURLToPath } from 'node:url';

import { readManifest, readZip } from '@test/builders/archive-builders';

import { createSeededApp, shareRecipe } from './transfer-app';

describe('exportRecipes', () => {
  it('names the file after the title', async () => {
    const app = await createSeededApp('Leek');

    const uri = await shareRecipe(app, app.soup.id);

    expect(path.basename(fileURLToPath(uri))).toBe('Leek soup.zip');
  });

  it("shares one recipe with its photos, without the sender's own data", async () => {
    const app = await createSeededApp('Leek');

    const uri = await shareRecipe(app, app.soup.id);

    expect(Object.keys(await readZip(uri))).toHaveLength(3);
    expect(await readManifest(uri)).toEqual({
      formatVersion: 2,
      kind: 'recipe',
      exportedAt: '2027-01-07T12:00:00.000Z',
      recipes: [expect.objectContaining({ tags: ['dinner', 'Leek'], isFavourite: false, lastCookedAt: null })],
    });
  });

  it('is not recorded as a backup', async () => {
    const app = await createSeededApp('Leek');

    await shareRecipe(app, app.soup.id);

    expect(app.settingsStore.getState().settings.lastBackup).toBeNull();
  });
});
