import { createShoppingStore } from '@application/shopping/shopping-store';
import { summarizeItem } from '@domain/shopping/summarize-item';
import { createTransferApp, shareBackup, type TransferApp } from '@test/transfer/transfer-app';

async function typeItem(language, text: string) {
  const app = await createTransferApp();
  await app.settingsStore.getState().updateSettings({ language });
  const { getState } = createShoppingStore(app);
  await getState().addText(text);
  return { app, getState };
}

async function listAisles({ shoppingRepository }: TransferApp) {
  return (await shoppingRepository.listItems()).map((item) => summarizeItem(item).identity.aisle);
}

it.each([
  ['en', 'raisins', 'snacks'],
  ['fr', 'raisins', 'produce'],
  ['fr', '500 g de pâtes', 'grains'],
  ['de', '2 rote Paprika', 'produce'],
  ['de', 'milk', 'dairy'],
  ['es', 'crema solar', 'household'],
  ['it', 'rape', 'produce'],
])('reads an item that is typed in "%s", "%s", as %s', async (language, text, expected) => {
  const { app } = await typeItem(language, text);

  expect(await listAisles(app)).toEqual([expected]);
});

it('keeps the product through an edit', async () => {
  const { app, getState } = await typeItem('fr', 'raisins');

  await getState().editItem(getState().items[0].id, {
    name: 'raisins',
    remark: '',
    amounts: [{ quantity: 1, unit: 'kg' }],
  });

  expect(await listAisles(app)).toEqual(['produce']);
});

it.each(['replace', 'merge'] as const)('keeps the product through a backup and %s in English', async (mode) => {
  const { app: sender } = await typeItem('fr', 'raisins');
  const receiver = await createTransferApp();

  await receiver.openFile(await shareBackup(sender));
  await receiver.confirmImport({ mode, recipeIndexes: [], includesShoppingList: true });

  expect(await listAisles(receiver)).toEqual(['produce']);
});
