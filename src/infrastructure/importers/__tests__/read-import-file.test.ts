import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { LimitExceededError, NewerFileVersionError } from '@domain/errors/errors';
import {
  buildHobnoteZip,
  buildManifestText,
  buildPhotoRecord,
  buildRecipeRecord,
  buildZip,
  createMemoryReader,
  setCentralField,
} from '@test/builders/archive-builders';
import { computeSha256 } from '@test/node/node-digest';

import { readImportFile } from '../read-import-file';

const readFile = async (bytes: Uint8Array | Promise<Uint8Array>) =>
  readImportFile(createMemoryReader(await bytes), computeSha256, async () => {});
const readRecipe = (fields: object) => readFile(buildHobnoteZip({ recipes: [buildRecipeRecord(fields)] }));

const buildIngredientFields = (fields: object, rowCount = 1) => ({
  sections: Array(rowCount).fill({ kind: 'ingredient', ingredients: [{ name: 'salt', ...fields }] }),
});
const buildStepFields = (fields: object, rowCount = 1) => ({
  sections: Array(rowCount).fill({ kind: 'step', steps: [{ text: 'Stir.', photos: [], ...fields }] }),
});

describe('a valid manifest', () => {
  it('gets defaults for absent fields, and loses unknown fields', async () => {
    const file = await readRecipe({ ...buildIngredientFields({ brand: 'Sea' }), spiciness: 5 });

    const ingredient = { quantity: null, quantityMax: null, unit: null, name: 'salt', note: null };
    expect(file).toHaveProperty('manifest.recipes', [
      buildRecipeRecord({
        description: null,
        source: null,
        notes: null,
        prepMinutes: null,
        cookMinutes: null,
        waitingMinutes: null,
        rating: null,
        originId: expect.stringMatching(/./),
        revisionId: expect.stringMatching(/./),
        ancestorIds: [],
        earlierVersions: [],
        cookingLog: [],
        stepLengths: [],
        changeCounts: {},
        yieldText: null,
        hasServingCount: true,
        isFavourite: false,
        lastCookedAt: null,
        sections: [{ kind: 'ingredient', title: null, ingredients: [ingredient] }],
      }),
    ]);
  });

  it('has its timestamps converted to UTC', async () => {
    const file = await readRecipe({ createdAt: '2027-01-02T10:00:00+02:00' });

    expect(file).toHaveProperty('manifest.recipes.0.createdAt', '2027-01-02T08:00:00.000Z');
  });

  it('loses U+0000, but not the text after it', async () => {
    expect(await readRecipe({ notes: 'Salt\0 well' })).toHaveProperty('manifest.recipes.0.notes', 'Salt well');
  });
});

it.each([3, 0, 1.5, '2'])('refuses formatVersion %j before it validates any record', async (formatVersion) => {
  await expect(readFile(buildHobnoteZip({ formatVersion, recipes: 'changed' }))).rejects.toThrow(NewerFileVersionError);
});

it.each<[string, object]>([
  ['title', { title: ' ' }],
  ['title', { title: 'a'.repeat(121) }],
  ['title', { title: undefined }],
  ['servings', { servings: 0 }],
  ['servings', { servings: 100 }],
  ['servings', { servings: 2.5 }],
  ['servings', { servings: '4' }],
  ['prepMinutes', { prepMinutes: -1 }],
  ['cookMinutes', { cookMinutes: 1441 }],
  ['cardColor', { cardColor: 'red' }],
  ['cardPattern', { cardPattern: 'tartan' }],
  ['createdAt', { createdAt: 'yesterday' }],
  ['updatedAt', { updatedAt: '9999-12-31T23:00:00-05:00' }],
  ['tags.0', { tags: [1] }],
  ['tag name', { tags: [' '] }],
  ['coverPhotos', { coverPhotos: Array(101).fill(buildPhotoRecord('a.jpg')) }],
  ['photo.width', { coverPhotos: [{ ...buildPhotoRecord('a.jpg'), width: 0 }] }],
  ['coverPhotos.0.sha256', { coverPhotos: [{ ...buildPhotoRecord('a.jpg'), sha256: 'abc' }] }],
  ['sections.0.kind', { sections: [{ kind: 'equipment' }] }],
  ['quantity is not a number', buildIngredientFields({ quantity: '2' })],
  ['quantityMax is not a number', buildIngredientFields({ quantity: 1, quantityMax: '2' })],
  ['unit is not a string', buildIngredientFields({ unit: 1 })],
  ['name is not a string', buildIngredientFields({ name: null })],
  ['note is not a string', buildIngredientFields({ note: [] })],
  ['ingredient.quantity', buildIngredientFields({ quantity: -1 })],
  ['ingredient.quantityMax', buildIngredientFields({ quantity: 3, quantityMax: 2 })],
  ['ingredientCount', buildIngredientFields({}, 501)],
  ['stepCount', buildStepFields({}, 501)],
  ['step.timerSeconds', buildStepFields({ timerSeconds: 4 })],
  ['step.timerSeconds', buildStepFields({ timerSeconds: 86_401 })],
  ['sections.0.steps.0.photos', buildStepFields({ photos: Array(101).fill(buildPhotoRecord('a.jpg')) })],
])('refuses a recipe that is invalid at %s (case %#)', async (fieldName, fields) => {
  const message = expect.stringMatching(`recipe 0.*${fieldName}`);

  await expect(readRecipe(fields)).rejects.toMatchObject({ reason: 'invalidManifest', message });
});

it.each<[string, string, () => Promise<Uint8Array>]>([
  ['an unknown kind', 'invalidManifest', () => buildHobnoteZip({ kind: 'partial' })],
  ['a share without a recipe', 'invalidManifest', () => buildHobnoteZip({ kind: 'recipe', recipes: [] })],
  ['an invalid tag', 'invalidManifest', () => buildHobnoteZip({ tags: [{ name: 1 }] })],
  ['an invalid shopping item', 'invalidManifest', () => buildHobnoteZip({ shoppingItems: [{ name: 'milk' }] })],
  ['a manifest that is not JSON', 'invalidManifest', () => buildZip({ 'manifest.json': '{"formatVersion": 1,' })],
  [
    'a manifest that is not UTF-8',
    'invalidManifest',
    () => buildZip({ 'manifest.json': Buffer.from(buildManifestText({ note: 'é' }), 'latin1') }),
  ],
  ["another program's manifest", 'unknownFormat', () => buildZip({ 'manifest.json': '{"manifest_version": 3}' })],
  ['an empty ZIP', 'unknownFormat', () => buildZip({})],
  ['half of a ZIP', 'incomplete', async () => (await buildHobnoteZip()).subarray(0, 200)],
  ['an encrypted ZIP', 'encrypted', async () => setCentralField(await buildHobnoteZip(), 'manifest.json', 'flags', 1)],
  [
    'two backups in one ZIP',
    'severalBackups',
    () => buildZip({ 'a/manifest.json': buildManifestText(), 'b/manifest.json': buildManifestText() }),
  ],
])('refuses %s with the reason "%s"', async (_description, reason, buildFile) => {
  await expect(readFile(buildFile())).rejects.toMatchObject({ name: 'UnreadableFileError', reason });
});

describe('limits', () => {
  /** Returns a backup in which each of `recipeCount` recipes refers to one entry that declares `byteCount`. */
  async function buildZipWithPhoto(recipeCount: number, byteCount: number) {
    const recipes = Array(recipeCount).fill(buildRecipeRecord({ coverPhotos: [buildPhotoRecord('a.jpg')] }));
    const zip = await buildHobnoteZip({ recipes }, { 'photos/a.jpg': 'bytes' });
    return setCentralField(zip, 'photos/a.jpg', 'byteCount', byteCount);
  }

  it.each([
    ['recipes', 'recipeCount'],
    ['tags', 'tagCount'],
    ['shoppingItems', 'shoppingItemCount'],
  ] as const)('refuses too many %s before it validates them', async (fieldName, limitName) => {
    const zip = buildHobnoteZip({ [fieldName]: Array(TRANSFER_LIMITS[limitName] + 1).fill(0) });

    await expect(readFile(zip)).rejects.toThrow(LimitExceededError);
  });

  it('refuses a manifest by its declared size', async () => {
    const zip = setCentralField(
      await buildHobnoteZip(),
      'manifest.json',
      'byteCount',
      TRANSFER_LIMITS.manifestByteCount + 1,
    );

    await expect(readFile(zip)).rejects.toThrow(LimitExceededError);
  });

  it('refuses a photo by its declared size', async () => {
    await expect(readFile(buildZipWithPhoto(1, TRANSFER_LIMITS.photoByteCount + 1))).rejects.toThrow('photoByteCount');
  });

  it('counts each reference to one photo towards the expansion limit', async () => {
    await expect(readFile(buildZipWithPhoto(65, TRANSFER_LIMITS.photoByteCount))).rejects.toThrow('expansionByteCount');
  });

  it('refuses a large file that is not a ZIP after reading its signature only', async () => {
    const readBytes = jest.fn(async () => new Uint8Array(4));
    const reader = { byteCount: TRANSFER_LIMITS.documentByteCount + 1, readBytes, close: async () => {} };

    await expect(readImportFile(reader, computeSha256, async () => {})).rejects.toThrow(LimitExceededError);
    expect(readBytes.mock.calls).toEqual([[0, 4]]);
  });
});
