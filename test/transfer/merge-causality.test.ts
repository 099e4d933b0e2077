// The model records which writes each notebook and each file has seen. It knows nothing of counts or tombstones.
import * as fc from 'fast-check';
import union from 'lodash/union';

import { listRecipes, mergeFile, selectLists } from './merge-actions';
import { applyPersonalChange, PERSONAL_CHANGE, readPersonalValues } from './personal-changes';
import { addMeal, addShoppingItem, addTags, createTransferApp, importFile, shareBackup } from './transfer-app';

interface Write {
  readonly key: string;
  /** Undefined for a removal. */
  readonly value: unknown;
  /** The writes that the notebook had seen. */
  readonly earlierWrites: readonly Write[];
}

const OPERATION = fc.record({
  notebookIndex: fc.nat(2),
  recipeIndex: fc.nat(1),
  change: PERSONAL_CHANGE,
  /** Counts back from the newest file. */
  fileOffset: fc.nat(8),
});

const SEEDS = [1, 2, 3, 4, 5];
const OPERATION_COUNT = 40;

/** Returns the values of the writes to `key` that no other write supersedes. */
function listLatestValues(writes: readonly Write[], key: string): unknown[] {
  const keyWrites = writes.filter((write) => write.key === key);
  return keyWrites
    .filter((write) => !keyWrites.some(({ earlierWrites }) => earlierWrites.includes(write)))
    .map(({ value }) => value);
}

function appendWrites(earlierWrites: readonly Write[], previousValues: object, values: object): Write[] {
  const keys = Object.keys({ ...previousValues, ...values }).filter((key) => previousValues[key] !== values[key]);
  return [...earlierWrites, ...keys.map((key) => ({ key, value: values[key], earlierWrites }))];
}

async function createInitialFile() {
  const app = await createTransferApp();
  await app.addRecipe({ title: 'Soup', isFavourite: true, rating: 3, tagIds: await addTags(app, ['Quick', 'Winter']) });
  await app.addRecipe({ title: 'Pie', tagIds: await addTags(app, ['Winter', 'dinner']) });
  await addMeal(app, {});
  await addShoppingItem(app, { name: 'milk' });
  return { uri: await shareBackup(app), writes: appendWrites([], {}, await readPersonalValues(app)) };
}

it.each(SEEDS)('leaves no superseded value in three notebooks that merge new and old files, seed %i', async (seed) => {
  const operations = await fc.sample(OPERATION, { seed, numRuns: OPERATION_COUNT, unbiased: true });
  const files = [await createInitialFile()];
  const notebooks = [];
  while (notebooks.length < 3) {
    const app = await createTransferApp();
    await importFile(app, files[0].uri, 'replace');
    notebooks.push({ app, writes: files[0].writes });
  }

  for (const [index, { notebookIndex, recipeIndex, change, fileOffset }] of operations.entries()) {
    const notebook = notebooks[notebookIndex];
    const { app } = notebook;
    const previousValues = await readPersonalValues(app);
    await applyPersonalChange(app, (await listRecipes(app))[recipeIndex], change, `change${index}`);
    notebook.writes = appendWrites(notebook.writes, previousValues, await readPersonalValues(app));

    const file = files.at(-1 - fileOffset) ?? files[0];
    await mergeFile(app, file.uri, 'update', selectLists);
    notebook.writes = union(notebook.writes, file.writes);
    files.push({ uri: await shareBackup(app), writes: notebook.writes });

    const values = await readPersonalValues(app);
    const keys = union(
      Object.keys(values),
      notebook.writes.map(({ key }) => key),
    );
    expect(keys.filter((key) => !listLatestValues(notebook.writes, key).includes(values[key]))).toEqual([]);
  }
});
