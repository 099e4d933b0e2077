import * as fc from 'fast-check';

import { CARD_COLORS, CARD_PATTERNS } from '@domain/recipes/card-style';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import { BUILT_IN_TAG_KEYS } from '@domain/tags/tag';
import { cleanLine, cleanText } from '@domain/text/clean-text';
import { buildPhotoBytes } from '@test/builders/archive-builders';
import { buildIngredient, buildIngredientSection, buildStep, buildStepSection } from '@test/builders/recipe-builders';
import { runCleanups } from '@test/support/cleanups';

import {
  addPhoto,
  addShoppingItem,
  addTags,
  createTransferApp,
  importFile,
  readNotebook,
  shareBackup,
  type TransferApp,
} from './transfer-app';

const createListArbitrary = <Item>(item: fc.Arbitrary<Item>) => fc.array(item, { maxLength: 3 });

/** Any script, text that looks like syntax, and text of the maximum length. */
function createTextArbitrary(maxLength: number) {
  return fc
    .oneof(
      fc.string({ unit: 'binary', maxLength: 20 }).map(cleanText),
      fc.constantFrom('null', '[1]', '{"a":1}', "'); DROP TABLE recipes; --", '\\u0000 "\n\t\\', '007', '__proto__'),
      fc.constant('é'.repeat(maxLength)),
    )
    .filter((text) => cleanLine(text) !== '');
}

const TIMESTAMP = fc.integer({ min: 0, max: Date.UTC(2200, 0) }).map((time) => new Date(time).toISOString());
const QUANTITY = fc.double({ ...RECIPE_LIMITS.quantity, noNaN: true });
const TAG_NAMES = createListArbitrary(
  fc.oneof(fc.constantFrom(...BUILT_IN_TAG_KEYS), createTextArbitrary(RECIPE_LIMITS.tagNameLength)),
);

const DIMENSION = fc.integer({ min: 1, max: 2048 });
const PHOTOS = createListArbitrary(
  fc.record({ bytes: fc.uint8Array({ maxLength: 200, size: 'max' }), width: DIMENSION, height: DIMENSION }),
);

const INGREDIENT = fc
  .record({
    quantity: fc.option(QUANTITY),
    quantityMax: fc.option(QUANTITY),
    unit: fc.option(createTextArbitrary(RECIPE_LIMITS.unitLength)),
    name: createTextArbitrary(RECIPE_LIMITS.ingredientNameLength),
    note: fc.option(createTextArbitrary(RECIPE_LIMITS.ingredientNoteLength)),
  })
  .filter(({ quantity, quantityMax }) => quantityMax === null || quantityMax > (quantity ?? Infinity));

const STEP = fc.record({
  text: createTextArbitrary(RECIPE_LIMITS.stepTextLength),
  timerSeconds: fc.option(fc.integer(RECIPE_LIMITS.timerSeconds)),
  photos: PHOTOS,
});

const SECTION_TITLE = fc.option(createTextArbitrary(RECIPE_LIMITS.sectionTitleLength));

const RECIPE = fc.record({
  title: createTextArbitrary(RECIPE_LIMITS.titleLength),
  description: fc.option(createTextArbitrary(RECIPE_LIMITS.descriptionLength)),
  source: fc.option(createTextArbitrary(RECIPE_LIMITS.sourceLength)),
  notes: fc.option(createTextArbitrary(RECIPE_LIMITS.notesLength)),
  prepMinutes: fc.option(fc.integer(RECIPE_LIMITS.minutes)),
  cookMinutes: fc.option(fc.integer(RECIPE_LIMITS.minutes)),
  waitingMinutes: fc.option(fc.integer(RECIPE_LIMITS.waitingMinutes)),
  rating: fc.option(fc.integer(RECIPE_LIMITS.rating)),
  originId: fc.noBias(fc.uuid()),
  revisionId: fc.uuid(),
  ancestorIds: fc.array(fc.uuid(), { maxLength: 3 }),
  servings: fc.integer(RECIPE_LIMITS.servings),
  hasServingCount: fc.boolean(),
  yieldText: fc.option(createTextArbitrary(RECIPE_LIMITS.yieldTextLength)),
  isFavourite: fc.boolean(),
  cardColor: fc.constantFrom(...Object.values(CARD_COLORS)),
  cardPattern: fc.constantFrom(...CARD_PATTERNS),
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  lastCookedAt: fc.option(TIMESTAMP),
  cookingLog: createListArbitrary(
    fc.record({
      id: fc.uuid(),
      cookedAt: TIMESTAMP,
      note: fc.option(createTextArbitrary(RECIPE_LIMITS.cookingNoteLength)),
      isDeleted: fc.boolean(),
    }),
  ),
  tagNames: TAG_NAMES,
  coverPhotos: PHOTOS,
  ingredientSections: createListArbitrary(fc.record({ title: SECTION_TITLE, rows: createListArbitrary(INGREDIENT) })),
  stepSections: createListArbitrary(fc.record({ title: SECTION_TITLE, rows: createListArbitrary(STEP) })),
});

const SHOPPING_ITEM = fc.record({
  name: createTextArbitrary(SHOPPING_LIMITS.nameLength),
  quantity: fc.option(QUANTITY),
  unit: fc.option(createTextArbitrary(SHOPPING_LIMITS.unitLength)),
  note: fc.option(createTextArbitrary(SHOPPING_LIMITS.noteLength)),
  addedAt: TIMESTAMP,
  checkedAt: fc.option(TIMESTAMP),
  sourceIndexes: fc.shuffledSubarray([0, 1, 2]),
});

const NOTEBOOK = fc.record({
  recipes: createListArbitrary(RECIPE),
  unusedTagNames: TAG_NAMES,
  hiddenTagNames: fc.subarray([...BUILT_IN_TAG_KEYS]),
  shoppingItems: createListArbitrary(SHOPPING_ITEM),
});

type Sample<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function storeRecipe(app: TransferApp, { tagNames, ...recipe }: Sample<typeof RECIPE>) {
  const storePhotos = (photos: Sample<typeof PHOTOS>) =>
    Promise.all(photos.map((photo) => addPhoto(app, photo.bytes, photo)));
  const storeStep = async (step: Sample<typeof STEP>) => buildStep({ ...step, photos: await storePhotos(step.photos) });

  return app.addRecipe({
    ...recipe,
    tagIds: (await addTags(app, tagNames)).reverse(),
    coverPhotos: await storePhotos(recipe.coverPhotos),
    ingredientSections: recipe.ingredientSections.map(({ title, rows }) =>
      buildIngredientSection(rows.map(buildIngredient), title),
    ),
    stepSections: await Promise.all(
      recipe.stepSections.map(async ({ title, rows }) =>
        buildStepSection(await Promise.all(rows.map(storeStep)), title),
      ),
    ),
  });
}

async function storeNotebook(app: TransferApp, notebook: Sample<typeof NOTEBOOK>) {
  const recipeIds: string[] = [];
  for (const recipe of notebook.recipes) recipeIds.push((await storeRecipe(app, recipe)).id);
  for (const { sourceIndexes, ...item } of notebook.shoppingItems) {
    const sourceRecipeIds = sourceIndexes.flatMap((index) => recipeIds[index] ?? []);
    await addShoppingItem(app, { ...item, checked: item.checkedAt !== null, sourceRecipeIds });
  }
  await addTags(app, notebook.unusedTagNames);
  await app.settingsStore.getState().updateSettings({ hiddenTagNames: notebook.hiddenTagNames });
}

async function expectRoundTrip(source: TransferApp) {
  const target = await createTransferApp();
  await importFile(target, await shareBackup(source), 'replace');
  expect(await readNotebook(target)).toEqual(await readNotebook(source));
}

it('restores an arbitrary notebook on another device, with photos byte for byte', async () => {
  const property = fc.asyncProperty(NOTEBOOK, async (notebook) => {
    const source = await createTransferApp();
    await storeNotebook(source, notebook);
    await expectRoundTrip(source).finally(runCleanups);
  });

  await fc.assert(property, { seed: 20270107, numRuns: 40 });
});

it('reads each quantity from the database with every digit', async () => {
  const app = await createTransferApp();
  const quantities = [1 / 3, 0.1 + 0.2, ...(await fc.sample(QUANTITY, { seed: 1, numRuns: 400 }))];

  const recipe = await app.addRecipe({ ingredients: quantities.map((quantity) => ({ quantity })) });

  expect(await app.recipeRepository.findRecipe(recipe.id)).toEqual(recipe);
});

it('restores an empty notebook', async () => {
  await expectRoundTrip(await createTransferApp());
});

it('restores a notebook of several batches in its order', async () => {
  const source = await createTransferApp();
  for (let index = 0; index < 201; index++) await source.addRecipe({ title: `Recipe ${index % 150}` });

  await expectRoundTrip(source);
});

it('restores a recipe that has the maximum numbers of rows and photos', async () => {
  const source = await createTransferApp();
  const rows = Array.from({ length: RECIPE_LIMITS.rowCount }, (_, index) => `Row ${index}`);
  const photos = rows.slice(0, RECIPE_LIMITS.photoCount).map((seed) => addPhoto(source, buildPhotoBytes(seed)));
  await source.addRecipe({
    ingredients: rows.map((name) => ({ name })),
    steps: rows.map((text) => ({ text })),
    coverPhotos: await Promise.all(photos),
  });

  await expectRoundTrip(source);
});

it('restores a photo that contains every ZIP signature', async () => {
  const source = await createTransferApp();
  const signatures = ['PK\x07\x08', 'PK\x03\x04', 'PK\x01\x02', 'PK\x06\x06', 'PK\x06\x07', 'PK\x05\x06'];
  const bytes = Buffer.concat(signatures.flatMap((signature) => [Buffer.from(signature), buildPhotoBytes(signature)]));
  await source.addRecipe({ coverPhotos: [await addPhoto(source, bytes)] });

  await expectRoundTrip(source);
});
