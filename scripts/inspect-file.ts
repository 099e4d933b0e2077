import { createHash } from 'node:crypto';
import { pathToFileURL } from 'node:url';

import type { ImportStore } from '@application/import/import-store';
import { createCoreServices } from '@bootstrap/create-core-services';
import { createTransferServices } from '@bootstrap/create-transfer-services';
import type { ImportResult } from '@domain/backup/import-preview';
import { UnreadableFileError } from '@domain/errors/errors';
import { parseRecipe } from '@infrastructure/backup-format/parse-recipe';
import { openDatabase } from '@infrastructure/sqlite/database';
import { createNotebookRepository } from '@infrastructure/sqlite/transfer/notebook-repository';
import { englishStrings } from '@presentation/i18n/catalogues/english';
import { getErrorMessage } from '@presentation/i18n/error-messages';
import { nodeClock } from '@test/node/node-clock';
import '@test/node/register-food-tables';
import { runCleanups } from '@test/support/cleanups';
import { createTestDevice } from '@test/support/test-device';

/** Returns a fixed sequence of bytes, so that two runs on one file print the same ids. */
function createRepeatableBytes(): (byteCount: number) => Uint8Array {
  let callCount = 0;
  return (byteCount) => createHash('shake256', { outputLength: byteCount }).update(String(callCount++)).digest();
}

/** Imports every recipe of the file. A Hobnote ZIP with a damaged photo is refused, since no user agrees to the loss. */
async function importFile(importStore: ImportStore, filePath: string): Promise<ImportResult> {
  await importStore.getState().openFile(pathToFileURL(filePath).href);
  for (;;) {
    const { phase, confirmImport } = importStore.getState();
    if (phase.status === 'done') return phase.result;
    if (phase.status === 'failed') throw phase.error;
    if (phase.status !== 'preview') throw new Error(`Unexpected import phase "${phase.status}"`);

    const { kind, damagedPhotoCount, recipes } = phase.preview;
    if (kind !== 'foreign' && damagedPhotoCount > 0) {
      throw new UnreadableFileError(`damagedPhotoCount is ${damagedPhotoCount}`, { reason: 'damagedPhotos' });
    }
    await confirmImport({ mode: 'merge', recipeIndexes: [...recipes.keys()] });
  }
}

/** Imports the file into an empty, temporary notebook, and prints what that notebook then holds. */
async function inspectFile(filePath: string): Promise<void> {
  const device = { ...createTestDevice(), clock: nodeClock, getRandomBytes: createRepeatableBytes() };
  const database = await openDatabase(device);
  const { importStore } = createTransferServices(await createCoreServices(device, database));
  const { skippedRecipes, lostPhotos } = await importFile(importStore, filePath).finally(
    importStore.getState().closeImport,
  );

  const snapshot = await createNotebookRepository(database).readSnapshot(() => Promise.resolve());
  const recipes = snapshot.recipes.map(({ json }, index) => parseRecipe(JSON.parse(json), index));
  console.log(JSON.stringify({ recipes, skippedRecipes }, null, 2));
  for (const { recipeTitle, photoCount } of lostPhotos) {
    console.error(`Photos left out of ${JSON.stringify(recipeTitle)}: ${photoCount}`);
  }
}

function printError(error: unknown): void {
  const { title, detail } = getErrorMessage(error, englishStrings, { title: String(error), detail: null });
  console.error(detail === null ? title : `${title}\n${detail}`);
  process.exitCode = 1;
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run inspect:file -- FILE');
  process.exitCode = 2;
} else {
  inspectFile(filePath).finally(runCleanups).catch(printError);
}
