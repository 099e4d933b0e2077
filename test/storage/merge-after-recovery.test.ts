import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { CARD_PATTERNS } from '@domain/recipes/card-style';
import { editRecipe, listStatuses, mergeFile, selectLists } from '@test/transfer/merge-actions';
import { createTransferApp, readNotebook, shareBackup } from '@test/transfer/transfer-app';

import { listPageNumbers, zeroPage } from './damage-database';
import { createNotebook, launchWithZeroedPage } from './recovery-app';

/** Returns a notebook that has lost a leaf page of `tableName`, and its backup from before. */
async function createRecoveredApp(tableName: string, leafIndex = 1) {
  const { app, device, backupUri, content } = await launchWithZeroedPage(tableName, leafIndex);
  app.terminateProcess();
  return { app: await createTransferApp(device), backupUri, content };
}

describe.each(['recipes', 'steps'])('the recipes that lost a page of %s', (tableName) => {
  it('are updates, and not conflicts, in the preview of their backup', async () => {
    const { app, backupUri } = await createRecoveredApp(tableName);

    expect(new Set(await listStatuses(app, backupUri))).toEqual(new Set(['unchanged', 'remotelyChanged']));
  });

  it('are repaired by that update', async () => {
    const { app, backupUri, content } = await createRecoveredApp(tableName);

    await mergeFile(app, backupUri, 'update');

    const omitHistory = (recipe: object) => omit(recipe, 'ancestorIds', 'earlierVersions');
    expect(sortBy((await readNotebook(app)).recipes, 'title').map(omitHistory)).toEqual(
      content.recipes.map(omitHistory),
    );
  });

  it('are unchanged in a repeated Merge', async () => {
    const { app, backupUri } = await createRecoveredApp(tableName);

    await mergeFile(app, backupUri, 'update');

    expect(new Set(await listStatuses(app, backupUri))).toEqual(new Set(['unchanged']));
  });

  it('do not replace their intact forms in another notebook', async () => {
    const { app } = await createRecoveredApp(tableName);
    const otherApp = await createTransferApp((await createNotebook()).device);

    const statuses = await listStatuses(otherApp, await shareBackup(app));

    expect(new Set(statuses)).toEqual(new Set(['unchanged', 'locallyChanged']));
  });
});

describe.each(['recipes', 'steps'])('a recipe that was edited, and then lost its rows of %s', (tableName) => {
  /** Returns its notebook, and another one without the edit or the damage. */
  async function createEditedPair() {
    const { device, recipes } = await createNotebook();
    const earlierApp = await createTransferApp(device);
    await editRecipe(earlierApp, recipes[0].title, { ingredientSections: [] });
    await earlierApp.database.close();
    zeroPage(device, listPageNumbers(device, tableName, 'internal')[0]);
    const damagedApp = await createTransferApp(device);
    await readNotebook(damagedApp);
    return { damagedApp, intactApp: await createTransferApp((await createNotebook()).device) };
  }

  it('is the only conflict in its own notebook', async () => {
    const { damagedApp, intactApp } = await createEditedPair();

    const [status, ...otherStatuses] = await listStatuses(damagedApp, await shareBackup(intactApp));

    expect([status, ...new Set(otherStatuses)]).toEqual(['conflict', 'remotelyChanged']);
  });

  it('is the only conflict in the other notebook', async () => {
    const { damagedApp, intactApp } = await createEditedPair();

    const [status, ...otherStatuses] = await listStatuses(intactApp, await shareBackup(damagedApp));

    expect([status, ...new Set(otherStatuses)]).toEqual(['conflict', 'locallyChanged']);
  });

  it.each(['update', 'keepLocal', 'keepBoth'] as const)('is no conflict after the answer %s', async (resolution) => {
    const { damagedApp, intactApp } = await createEditedPair();
    const damagedUri = await shareBackup(damagedApp);

    await mergeFile(intactApp, damagedUri, resolution);

    expect(await listStatuses(intactApp, damagedUri)).not.toContain('conflict');
    expect(await listStatuses(damagedApp, await shareBackup(intactApp))).not.toContain('conflict');
  });
});

it('restores the card style of a recipe that lost its own row', async () => {
  const { device, recipes } = await createNotebook();
  const cardStyle = { cardColor: '#123456', cardPattern: CARD_PATTERNS.at(-1)! };
  const earlierApp = await createTransferApp(device);
  await earlierApp.recipeService.setCardStyle(recipes[0].id, cardStyle);
  const backupUri = await shareBackup(earlierApp);
  await earlierApp.database.close();
  zeroPage(device, listPageNumbers(device, 'recipes', 'internal')[0]);
  const app = await createTransferApp(device);

  await mergeFile(app, backupUri);

  expect(await app.recipeService.findRecipe(recipes[0].id)).toMatchObject(cardStyle);
});

it('offers updates, and not conflicts, after a second recovery', async () => {
  const { app: earlierApp, backupUri } = await createRecoveredApp('steps');
  const { device } = earlierApp;
  await earlierApp.database.close();
  zeroPage(device, listPageNumbers(device, 'ingredients', 'internal')[0]);
  const app = await createTransferApp(device);
  await readNotebook(app);

  expect(new Set(await listStatuses(app, backupUri))).toEqual(new Set(['remotelyChanged']));
});

it('restores the shopping items of a lost page', async () => {
  const { app, backupUri, content } = await createRecoveredApp('shoppingItems', 0);

  await mergeFile(app, backupUri, 'update', selectLists);

  expect((await readNotebook(app)).shoppingItems).toEqual(content.shoppingItems);
});
