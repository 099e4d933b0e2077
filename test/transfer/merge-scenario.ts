// Random operations on three notebooks, through the stores and real ZIP files.
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import * as fc from 'fast-check';
import difference from 'lodash/difference';

import type { ImportChoice, ImportPreview, RecipeComparison, Resolution } from '@domain/backup/import-preview';
import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';
import type { Recipe } from '@domain/recipes/recipe';
import { createTestDevice } from '@test/support/test-device';

import { listRecipes, mergeFile, selectLists } from './merge-actions';
import { applyPersonalChange, PERSONAL_CHANGE, readPersonalValues } from './personal-changes';
import { addTags, createTransferApp, dumpStorage, importFile, shareBackup, type TransferApp } from './transfer-app';

export type ConflictResolver = (localNotes: string, remoteNotes: string) => Resolution;

export interface ScenarioResult {
  /** The recipes of each notebook after all have merged with each other. */
  readonly notebooks: readonly (readonly Recipe[])[];
  /** The result of `readPersonalValues` for each of them. */
  readonly personalValues: readonly object[];
  /** The tokens of the edits that no deletion or conflict resolution discarded. */
  readonly expectedTokens: readonly string[];
  /** For each merge operation, whether merging its file again changed any row, file or setting. */
  readonly repetitionChanges: readonly boolean[];
  /** The statuses in all previews. */
  readonly statuses: readonly RecipeComparison['status'][];
}

const NOTEBOOK_COUNT = 3;

/** Rounds of the ring in both directions carry every change, and the copies that it causes, to every notebook. */
const RING_STEPS = [1, 2, 1];

const OPERATION = fc.record({
  kind: fc.constantFrom('create', 'edit', 'edit', 'edit', 'rename', 'delete', 'merge', 'merge', 'mergeEarlierFile'),
  notebookIndex: fc.nat(NOTEBOOK_COUNT - 1),
  /** Selects the recipe, the other notebook or the earlier file. */
  selector: fc.nat(1000),
  /** Follows the operation, in the same notebook. */
  personalChange: PERSONAL_CHANGE,
  clockOffsetDays: fc.integer({ min: -400, max: 400 }),
});

type Operation = typeof OPERATION extends fc.Arbitrary<infer Value> ? Value : never;

/** Each edit appends a unique token to the notes. */
export function listTokens({ notes }: Pick<Recipe, 'notes'>): string[] {
  return notes?.split(' ') ?? [];
}

async function runScenario(
  apps: readonly TransferApp[],
  initialUri: string,
  operations: readonly Operation[],
  resolveConflict: ConflictResolver,
): Promise<ScenarioResult> {
  const fileUris = [initialUri];
  const writtenTokens: string[] = [];
  const discardedTokens: string[] = [];
  const repetitionChanges: boolean[] = [];
  const statuses: RecipeComparison['status'][] = [];
  const getApp = (index: number): TransferApp => apps[index % apps.length]!;

  function getResolution(comparison: RecipeComparison): Resolution {
    statuses.push(comparison.status);
    if (comparison.status !== 'conflict') return 'update';
    const [local, remote] = [comparison.localContent!, comparison.remoteRecipe];
    const resolution = resolveConflict(local.notes!, remote.notes!);
    if (resolution === 'update') discardedTokens.push(...difference(listTokens(local), listTokens(remote)));
    if (resolution === 'keepLocal') discardedTokens.push(...difference(listTokens(remote), listTokens(local)));
    return resolution;
  }

  /** Accepts every update, and every deletion that the preview does not mark as edited since. */
  function acceptChanges({ recipes, remoteDeletions }: ImportPreview): Partial<ImportChoice> {
    return {
      ...selectLists(),
      recipeIndexes: recipes.flatMap((entry, index) =>
        entry.status === 'new' || (entry.status === 'locallyDeleted' && entry.hasUndeletedEdit) ? index : [],
      ),
      resolutions: new Map(recipes.map(getResolution).entries()),
      deletedRecipeIds: remoteDeletions
        .filter((entry) => !entry.hasUndeletedEdit)
        .map(({ localRecipe }) => localRecipe.id),
    };
  }

  async function mergeTwice(app: TransferApp, uri: string): Promise<void> {
    await mergeFile(app, uri, 'update', acceptChanges);
    const storage = await dumpStorage(app);
    await mergeFile(app, uri, 'update', acceptChanges);
    repetitionChanges.push(!isDeepStrictEqual(await dumpStorage(app), storage));
  }

  for (const app of apps) await importFile(app, initialUri, 'replace');

  for (const [index, { kind, notebookIndex, selector, personalChange, clockOffsetDays }] of operations.entries()) {
    const app = getApp(notebookIndex);
    const recipes = await listRecipes(app);
    const recipe = recipes[selector % recipes.length];
    const token = `edit${index}`;
    const { clock } = app.device;
    clock.shiftWallClock(Date.UTC(2027, 0, 1) + clockOffsetDays * MILLISECONDS_PER_DAY - clock.getNow());

    if (kind === 'merge') {
      fileUris.push(await shareBackup(getApp(notebookIndex + 1 + (selector % (NOTEBOOK_COUNT - 1)))));
      await mergeTwice(app, fileUris.at(-1)!);
    } else if (kind === 'mergeEarlierFile') {
      await mergeTwice(app, fileUris[selector % fileUris.length]!);
    } else if (kind === 'create' || recipe === undefined) {
      writtenTokens.push(token);
      await app.addRecipe({ title: token, notes: token });
    } else if (kind === 'delete') {
      discardedTokens.push(...listTokens(recipe));
      await app.recipeService.deleteRecipes([recipe.id]);
    } else {
      writtenTokens.push(token);
      const title = kind === 'rename' ? token : recipe.title;
      await app.recipeService.saveRecipe({ ...recipe, title, notes: `${recipe.notes} ${token}` });
    }

    const currentRecipes = await listRecipes(app);
    const changedRecipe = currentRecipes[selector % currentRecipes.length];
    if (changedRecipe !== undefined) await applyPersonalChange(app, changedRecipe, personalChange, token);
  }

  for (const step of RING_STEPS) {
    for (const index of apps.keys()) {
      await mergeFile(getApp((index + 1) * step), await shareBackup(getApp(index * step)), 'update', acceptChanges);
    }
  }
  return {
    notebooks: await Promise.all(apps.map(listRecipes)),
    personalValues: await Promise.all(apps.map(readPersonalValues)),
    expectedTokens: difference(writtenTokens, discardedTokens),
    repetitionChanges,
    statuses,
  };
}

/** Runs `scenarioCount` random scenarios, each of which starts with the same two recipes in every notebook. */
export async function runScenarios(seed: number, scenarioCount: number, resolveConflict: ConflictResolver) {
  // The order of two revision ids decides which keeps the origin, so the ids are seeded too.
  let callCount = 0;
  const getRandomBytes = (outputLength: number) =>
    createHash('shake128', { outputLength }).update(`${seed}:${callCount++}`).digest();
  const createApp = () => createTransferApp({ ...createTestDevice(), getRandomBytes });

  const source = await createApp();
  await source.addRecipe({
    title: 'Soup',
    notes: 'soup',
    isFavourite: true,
    tagIds: await addTags(source, ['Quick', 'Winter']),
  });
  await source.addRecipe({ title: 'Pie', notes: 'pie', rating: 3, tagIds: await addTags(source, ['Winter']) });
  const initialUri = await shareBackup(source);

  const scenarios = await fc.sample(fc.array(OPERATION, { minLength: 15, maxLength: 30 }), {
    seed,
    numRuns: scenarioCount,
    unbiased: true,
  });
  const results: ScenarioResult[] = [];
  for (const operations of scenarios) {
    const apps = await Promise.all(Array.from({ length: NOTEBOOK_COUNT }, createApp));
    results.push(await runScenario(apps, initialUri, operations, resolveConflict));
  }
  return results;
}
