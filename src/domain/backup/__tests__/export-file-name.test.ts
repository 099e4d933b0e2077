import * as fc from 'fast-check';

import { LABELS } from '@test/support/recipe-text';

import { getBackupFileName, getRecipeFileName } from '../export-file-name';

it.each([0, 23])('names a backup made at hour %i after the local date', (hour) => {
  expect(getBackupFileName(new Date(2027, 0, 7, hour, 30).getTime(), LABELS)).toBe('Hobnote backup 2027-01-07.zip');
});

it.each([
  ['Crème brûlée 🍮', 'Crème brûlée 🍮.zip'],
  ['麻婆豆腐', '麻婆豆腐.zip'],
  ['Sweet/sour: "the best"?', 'Sweet sour the best.zip'],
  ['100% rye #2', '100 rye 2.zip'],
  ['../../hobnote.db', 'hobnote.db.zip'],
  ['Soup\nof the day...', 'Soup of the day.zip'],
  ['???', 'Recipe.zip'],
  ['CON', 'Recipe CON.zip'],
  ['nul.txt', 'Recipe nul.txt.zip'],
  ['Con carne', 'Con carne.zip'],
])('names the recipe %j %j', (title, expectedName) => {
  expect(getRecipeFileName(title, LABELS)).toBe(expectedName);
});

it('returns one visible, well-formed path segment of at most 255 bytes for any title', async () => {
  const property = fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), async (title) => {
    const fileName = getRecipeFileName(title, LABELS);
    expect(fileName).toMatch(/^(?!\.)[^\0-\x1f<>:"/\\|?*\p{Surrogate}]+\.zip$/u);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  await fc.assert(property, { seed: 1, examples: [['豆'.repeat(120)]] });
});
