import attempt from 'lodash/attempt';
import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';

import { PLAN_LIMITS } from '@domain/planning/plan-limits';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { MANIFEST_SCHEMA } from '@infrastructure/backup-format/manifest-schema';
import { parseRecipe } from '@infrastructure/backup-format/parse-recipe';
import { createNotebookRepository } from '@infrastructure/sqlite/transfer/notebook-repository';
import { readManifest } from '@test/builders/archive-builders';
import { createTransferApp, importFile, readNotebook, shareBackup } from '@test/transfer/transfer-app';

import { openFixtureDatabase, restoreFixtureBackup } from './fixture-apps';
import { getFixtureUri } from './fixture-files';
import {
  EXPECTED_DELETIONS,
  EXPECTED_NOTEBOOK,
  EXPECTED_SHARED_RECIPES,
  EXPECTED_SHOPPING_PROFILE,
} from './version-2-content';

const BACKUP_URI = getFixtureUri(2, 'backup.zip');

/** Returns the path of each field in `value`, without array indexes: "recipes.sections.kind". */
function listFieldPaths(value: unknown, prefix = ''): string[] {
  if (Array.isArray(value)) return uniq(value.flatMap((element) => listFieldPaths(element, prefix)));
  if (!isPlainObject(value)) return [];
  return Object.entries(value).flatMap(([name, child]) => [
    prefix + name,
    ...listFieldPaths(child, `${prefix}${name}.`),
  ]);
}

/** Returns `value` without the field at a path, in every array element on the way. */
function removeField(value: unknown, [name, ...otherNames]: string[]): unknown {
  if (Array.isArray(value)) return value.map((element) => removeField(element, [name, ...otherNames]));
  if (value?.[name] === undefined) return value;
  return otherNames.length === 0 ? omit(value, name) : { ...value, [name]: removeField(value[name], otherNames) };
}

function parseWholeManifest(json: unknown) {
  const { recipes, ...header } = MANIFEST_SCHEMA.parse(json, { mode: 'strict' });
  return { ...header, recipes: recipes.map(parseRecipe) };
}

describe('a backup of format version 2', () => {
  it('has a value other than the default in every field', async () => {
    const manifest = omit(await readManifest(BACKUP_URI), 'formatVersion');
    const parsedManifest = parseWholeManifest(manifest);
    const fieldPaths = listFieldPaths(manifest);

    const redundantPaths = fieldPaths.filter((fieldPath) =>
      isEqual(attempt(parseWholeManifest, removeField(manifest, fieldPath.split('.'))), parsedManifest),
    );

    expect(fieldPaths).toHaveLength(144);
    expect(redundantPaths).toEqual([]);
  });

  it('is what the app writes from the database of that version', async () => {
    const manifest = await readManifest(await shareBackup(await openFixtureDatabase(2)));

    expect(manifest).toEqual({ ...(await readManifest(BACKUP_URI)), exportedAt: expect.any(String) });
  });

  it('restores its recipes, photos, tags, meal plan and shopping list', async () => {
    expect(await readNotebook(await restoreFixtureBackup(2))).toEqual(EXPECTED_NOTEBOOK);
  });

  it('restores its aisle choices, staples, typed names and added meals', async () => {
    const { shoppingRepository } = await restoreFixtureBackup(2);

    expect(await shoppingRepository.readProfile()).toEqual(EXPECTED_SHOPPING_PROFILE);
  });

  it('restores its tombstones', async () => {
    const { database } = await restoreFixtureBackup(2);

    const { deletions, deletedEntryIds } = await createNotebookRepository(database).readSnapshot(async () => {});

    expect(deletions).toEqual(EXPECTED_DELETIONS);
    expect(deletedEntryIds).toEqual({ meal: ['deleted-meal'], contribution: ['deleted-contribution'] });
  });

  it('is validated with the limits of the records that it adds', () => {
    expect({ ...RECIPE_LIMITS, plan: PLAN_LIMITS }).toMatchObject({
      waitingMinutes: { min: 0, max: 527_040 },
      rating: { min: 1, max: 5 },
      changeCount: { min: 0, max: 100_000 },
      stepMinutes: { min: 1, max: 527_040 },
      originIdLength: 2_100,
      revisionIdLength: 100,
      ancestorCount: 1_000,
      storedPhotoCount: 100,
      versionCount: 20,
      cookingNoteLength: 2_000,
      cookingEntryCount: 50_000,
      plan: { mealCount: 20_000, dailyMealCount: 50, idLength: 64, titleLength: 200 },
    });
  });
});

describe('a shared ZIP of format version 2', () => {
  it('adds its one recipe', async () => {
    const app = await createTransferApp();

    await app.openFile(getFixtureUri(2, 'shared-recipe.zip'));

    expect((await readNotebook(app)).recipes).toEqual(EXPECTED_SHARED_RECIPES.slice(0, 1));
  });

  it('adds its several recipes', async () => {
    const app = await createTransferApp();

    await importFile(app, getFixtureUri(2, 'shared-recipes.zip'), 'merge');

    expect((await readNotebook(app)).recipes).toEqual(EXPECTED_SHARED_RECIPES);
  });
});
