import { LimitExceededError } from '@domain/errors/errors';
import { listIngredients, listSteps, type Recipe } from '@domain/recipes/recipe';
import { applyVersion, extractRecipeContent } from '@domain/recipes/recipe-versions';
import { buildRecipe } from '@test/builders/recipe-builders';

import {
  createSeededApp,
  createTransferApp,
  importFile,
  readNotebook,
  shareBackup,
  shareRecipe,
  type TransferApp,
} from './transfer-app';

async function editRecipe(app: TransferApp, recipe: Recipe, changes: Partial<Recipe>) {
  await app.recipeService.saveRecipe({ ...recipe, ...changes });
  return (await app.recipeService.findRecipe(recipe.id))!;
}

function listVersionTitles({ earlierVersions }: Pick<Recipe, 'earlierVersions'>) {
  return earlierVersions.map(({ content }) => content.title);
}

async function createEditedApp() {
  const app = await createSeededApp('Leek');
  return { ...app, broth: await editRecipe(app, app.soup, { title: 'Broth' }) };
}

function buildContent(...stepTexts: string[]) {
  return extractRecipeContent(buildRecipe({ steps: stepTexts.map((text) => ({ text })) }));
}

it('keeps the replaced text, without photos, under the date on which it was saved', async () => {
  const { soup, broth } = await createEditedApp();

  expect(broth.earlierVersions).toEqual([{ savedAt: soup.updatedAt, content: extractRecipeContent(soup) }]);
  expect(JSON.stringify(broth.earlierVersions)).not.toContain('.jpg');
});

it('keeps no version for an edit that changes no text', async () => {
  const app = await createSeededApp('Leek');

  expect(listVersionTitles(await editRecipe(app, app.soup, { tagIds: [] }))).toEqual([]);
});

it('keeps the last 20 versions, the most recent first', async () => {
  const app = await createSeededApp('Leek');
  for (let index = 0; index < 22; index++) await editRecipe(app, app.soup, { title: `Edit ${index}` });

  const recipe = await editRecipe(app, app.soup, { title: 'Last' });

  expect(listVersionTitles(recipe)).toEqual(Array.from({ length: 20 }, (_, index) => `Edit ${21 - index}`));
});

it('restores the versions from a full backup', async () => {
  const app = await createEditedApp();
  const target = await createTransferApp();

  await importFile(target, await shareBackup(app), 'replace');

  expect((await readNotebook(target)).recipes[0]!.earlierVersions).toEqual(app.broth.earlierVersions);
});

it('leaves the versions out of a shared recipe', async () => {
  const app = await createEditedApp();
  const target = await createTransferApp();

  await target.openFile(await shareRecipe(app, app.broth.id));

  expect(listVersionTitles((await readNotebook(target)).recipes[0]!)).toEqual([]);
});

it('gives a duplicate no versions', async () => {
  const { recipeService, broth } = await createEditedApp();

  const copy = await recipeService.findRecipe(await recipeService.duplicateRecipe(broth, ' (copy)'));

  expect(listVersionTitles(copy!)).toEqual([]);
});

it('deletes the versions with their recipe', async () => {
  const { recipeService, database, broth } = await createEditedApp();

  await recipeService.deleteRecipes([broth.id]);

  expect(await database.runQueries((connection) => connection.queryRows('SELECT * FROM recipeVersions'))).toEqual([]);
});

describe('applyVersion', () => {
  it.each([
    ['has the same text', ['Chop.', 'Simmer.'], 1],
    ['was reworded', ['Boil.'], 0],
  ])('keeps the id and the photos of a step that %s', async (_description, stepTexts, expectedIndex) => {
    const { soup, generateId } = await createSeededApp('Leek');
    const { id, photos } = listSteps(soup)[0]!;

    const recipe = applyVersion(soup, buildContent(...stepTexts), generateId);

    expect(listSteps(recipe)[expectedIndex]).toMatchObject({ id, photos, text: stepTexts[expectedIndex] });
  });

  it('keeps the id of an ingredient that has the name of a removed one', async () => {
    const { addRecipe, generateId } = await createTransferApp();
    const pie = await addRecipe({ ingredients: [100, 50].map((quantity) => ({ quantity, name: 'butter' })) });
    const ingredients = listIngredients(pie).slice(1);
    const content = extractRecipeContent({ ...pie, ingredientSections: [{ title: null, ingredients }] });

    expect(listIngredients(applyVersion(pie, content, generateId))).toEqual(ingredients);
  });

  it('moves the photos of a step that the version lacks to the cover', async () => {
    const { soup, generateId } = await createSeededApp('Leek');

    const { coverPhotos } = applyVersion(soup, buildContent(), generateId);

    expect(coverPhotos).toEqual([...soup.coverPhotos, ...listSteps(soup)[0]!.photos]);
  });

  it('throws if those photos do not fit on the cover', async () => {
    const { soup, generateId } = await createSeededApp('Leek');
    const recipe = { ...soup, coverPhotos: Array.from({ length: 20 }, () => soup.coverPhotos[0]!) };

    expect(() => applyVersion(recipe, buildContent(), generateId)).toThrow(LimitExceededError);
  });
});
