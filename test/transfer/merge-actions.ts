import type { ImportChoice, ImportPreview, ImportResult, Resolution } from '@domain/backup/import-preview';
import type { Recipe } from '@domain/recipes/recipe';
import { readStoredRecipes } from '@test/support/stored-recipes';

import {
  createSeededApp,
  createTransferApp,
  getPhase,
  importFile,
  shareBackup,
  type TransferApp,
} from './transfer-app';

/** Returns two notebooks with the same recipes. */
export async function createDevicePair() {
  const remote = await createSeededApp('Leek');
  const local = await createTransferApp();
  await importFile(local, await shareBackup(remote), 'replace');
  return { local, remote };
}

export function listRecipes(app: TransferApp): Promise<readonly Recipe[]> {
  return readStoredRecipes(app.database);
}

export async function getRecipe(app: TransferApp, title: string): Promise<Recipe> {
  const recipe = (await listRecipes(app)).find((candidate) => candidate.title === title);
  if (recipe === undefined) throw new Error(`No recipe has the title "${title}"`);
  return recipe;
}

export async function editRecipe(app: TransferApp, title: string, changes: Partial<Recipe>): Promise<void> {
  await app.recipeService.saveRecipe({ ...(await getRecipe(app, title)), ...changes });
}

export async function previewFile(app: TransferApp, uri: string): Promise<ImportPreview> {
  await app.openFile(uri);
  const { preview } = getPhase(app, 'preview');
  await app.closeImport();
  return preview;
}

export async function listStatuses(app: TransferApp, uri: string): Promise<string[]> {
  return (await previewFile(app, uri)).recipes.map(({ status }) => status);
}

/** Adds the new recipes, and answers every question with `resolution`. */
export function buildChoice({ recipes }: ImportPreview, resolution: Resolution): ImportChoice {
  return {
    mode: 'merge',
    recipeIndexes: recipes.flatMap(({ status }, index) => (status === 'new' ? index : [])),
    resolutions: new Map(recipes.map((_, index) => [index, resolution])),
  };
}

export function selectLists(): Partial<ImportChoice> {
  return { includesShoppingList: true, includesMealPlan: true };
}

export async function mergeFile(
  app: TransferApp,
  uri: string,
  resolution: Resolution = 'update',
  getOverrides: (preview: ImportPreview) => Partial<ImportChoice> = () => ({}),
): Promise<ImportResult> {
  await app.openFile(uri);
  const { preview } = getPhase(app, 'preview');
  await app.confirmImport({ ...buildChoice(preview, resolution), ...getOverrides(preview) });
  const { result } = getPhase(app, 'done');
  await app.closeImport();
  return result;
}
