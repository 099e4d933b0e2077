import { writeExternalFile } from '@test/builders/archive-builders';
import { buildArticlePage, buildMhtml, LEFT_OUT_LINE, PAGE_URL, WEAK_PAGE } from '@test/builders/page-builders';

import { confirmAllRecipes, createTransferApp, getPhase, readNotebook, type TransferApp } from './transfer-app';

async function previewPage(html: string) {
  const app = await createTransferApp();
  await app.importStore.getState().openFile(writeExternalFile(buildMhtml(html)));
  return { app, roleGuess: getPhase(app, 'preview').preview.roleGuess! };
}

async function importRecipe(app: TransferApp) {
  await confirmAllRecipes(app, 'merge');
  return (await readNotebook(app)).recipes[0];
}

it('previews the left-out lines of a page with a clear recipe', async () => {
  const { roleGuess } = await previewPage(buildArticlePage());

  expect(roleGuess.isWeak).toBe(false);
  expect(roleGuess.lines).toContainEqual(expect.objectContaining({ text: 'JOIN MAILING LIST', role: 'leftOut' }));
});

it('keeps the left-out lines of a weak guess in the notes', async () => {
  const { app } = await previewPage(WEAK_PAGE);

  expect((await importRecipe(app))?.notes).toContain(LEFT_OUT_LINE);
});

it('imports the roles that the cook chose, with the address of the page', async () => {
  const { app, roleGuess } = await previewPage(WEAK_PAGE);

  await app.importStore
    .getState()
    .applyRoles(roleGuess.lines.map((line) => (line.text === LEFT_OUT_LINE ? { ...line, role: 'ingredient' } : line)));

  expect(await importRecipe(app)).toMatchObject({
    title: 'Leek soup',
    source: PAGE_URL,
    ingredientSections: [{ ingredients: ['leeks', 'butter', 'stock', 'bread'].map((name) => ({ name })) }],
    notes: null,
  });
});
