import { gzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { TransferCancelledError } from '@domain/backup/transfer-task';
import { LimitExceededError } from '@domain/errors/errors';
import {
  buildCroutonFile,
  buildForeignZip,
  buildMelaFile,
  buildPaprikaFile,
  buildSchemaRecipe,
  buildWebPage,
} from '@test/builders/foreign-file-builders';
import { LABELS } from '@test/support/recipe-text';

import { readForeignArchive } from '../read-foreign-archive';
import { openArchive, openFile, openLibrary, readRecipe, readResults, readTitles, skipYield } from './read-test-file';

const RECIPE_TEXT =
  '# Leek soup\n\nServes 4\n\n## Ingredients\n- 2 leeks\n- ½ l stock\n\n## Method\n1. Slice.\n2. Simmer.\n';
const README_TEXT =
  '# Parser\n\n## Features\n- 2 modes\n- Fast\n\n## Instructions\n1. Add the package.\n2. Run the tests.\n';
const SCHEMA_JSON = JSON.stringify(buildSchemaRecipe());

describe('readForeignDocument', () => {
  it.each([
    ['Markdown', RECIPE_TEXT],
    ['a byte-order mark and CRLF', `\ufeff${RECIPE_TEXT.replaceAll('\n', '\r\n')}`],
    ['a stray NUL', RECIPE_TEXT.replace('Slice', 'Sli\u0000ce')],
    ['text without headings', 'Leek soup\nServes 4\n2 leeks\n½ l stock\nSlice.\nSimmer.'],
  ])('reads %s', async (_name, text) => {
    expect(await readRecipe(text)).toMatchObject({
      title: 'Leek soup',
      servings: 4,
      ingredientSections: [{ ingredients: [{ name: 'leeks' }, { quantity: 0.5, name: 'stock' }] }],
      steps: ['Slice.', 'Simmer.'],
    });
  });

  it('reads text without headings, units or staples by the wording of its steps', async () => {
    expect(await readTitles('Roasties\npotatoes\ngoose fat\nBoil the potatoes.\nRoast in the oven.')).toEqual([
      'Roasties',
    ]);
  });

  it.each([
    ['top-level headings', `${RECIPE_TEXT}# Rolls`],
    ['a rule', `${RECIPE_TEXT}\r\n-----\r\nRolls`],
  ])('reads each recipe of a collection that is divided by %s', async (_name, text) => {
    expect(await readTitles(`${text}\n500 g flour\n7 g yeast\nKnead and bake.`)).toEqual(['Leek soup', 'Rolls']);
  });

  it.each([
    ['rules between its parts', RECIPE_TEXT.replaceAll('## ', '---\n')],
    ['top-level headings for its parts', RECIPE_TEXT.replaceAll('##', '#')],
    ['a rule above a component', `${RECIPE_TEXT}---\n## Croutons\n100 g bread\n2 tbsp oil\nFry the bread.`],
  ])('does not split a recipe with %s', async (_name, text) => {
    expect(await readTitles(text)).toEqual(['Leek soup']);
  });

  it.each([
    ['a byte-order mark', `\ufeff${SCHEMA_JSON}`],
    ['a leading comment', `// Exported\n${SCHEMA_JSON}`],
    ['a code fence', ['```json', SCHEMA_JSON, '```'].join('\n')],
    ['NaN', SCHEMA_JSON.replace('{', '{"recipeYield":NaN,')],
  ])('reads JSON with %s', async (_name, text) => {
    expect(await readTitles(text)).toEqual(['Leek soup']);
  });

  it.each([
    ['an empty file', ''],
    ['prose', 'Dear Tom,\n\nThe meeting is on Tuesday.\n\nMeg'],
    ['a README', README_TEXT],
    ['a long log', '12 requests served\n'.repeat(6000)],
    ['a link', 'https://example.com/soup'],
    ['unrelated JSON', '{"name":"build","title":"Build","steps":[{"run":"make"}],"instructions":"Run it."}'],
    ['truncated JSON', buildMelaFile().slice(0, -10)],
    ['a truncated image with escapes', `{"images":["${'abc\\/'.repeat(5_000_000)}`],
    ['deeply nested JSON', `${'['.repeat(5000)}${']'.repeat(5000)}`],
    ['a page without a Recipe', buildWebPage([{ '@type': 'Article' }], RECIPE_TEXT)],
    ['text that is not UTF-8', Uint8Array.from(Buffer.from(RECIPE_TEXT, 'latin1'))],
  ])('returns null for %s', async (_name, file) => {
    expect(await openLibrary(file)).toBeNull();
  });

  it('returns null for random bytes and random text', async () => {
    const files = fc.oneof(
      fc.uint8Array({ size: 'large' }),
      fc.string({ size: 'large' }),
      fc.lorem({ maxCount: 200 }),
      fc.json(),
    );

    await fc.assert(
      fc.asyncProperty(files, async (file) => expect(await openLibrary(file)).toBeNull()),
      { seed: 1, numRuns: 400 },
    );
  });

  it('imports or skips a recipe with any JSON value in any field', async () => {
    const keys =
      `name title ingredients directions instructions steps notes categories tags photos images rating date created
      serves recipeIngredient recipeInstructions recipeYield cookTime nutrition aggregateRating author image url`.split(
        /\s+/,
      );

    await fc.assert(
      fc.asyncProperty(fc.dictionary(fc.constantFrom(...keys), fc.jsonValue(), { maxKeys: 3 }), async (fields) => {
        const results = await readResults({
          'valid.crumb': buildCroutonFile(),
          'a.paprikarecipe': buildPaprikaFile(fields),
          'b.melarecipe': buildMelaFile(fields),
          'c.crumb': buildCroutonFile(fields),
          'd/recipe.json': JSON.stringify(buildSchemaRecipe(fields)),
        });
        expect(results).toHaveLength(5);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('refuses a truncated gzip file as damaged', async () => {
    await expect(openFile(buildPaprikaFile().slice(0, 30))).rejects.toMatchObject({ reason: 'damaged' });
  });

  it('refuses a gzip file that expands beyond the document limit', async () => {
    const file = Uint8Array.from(gzipSync(Buffer.alloc(TRANSFER_LIMITS.documentByteCount + 1)));

    await expect(openLibrary(file)).rejects.toThrow(LimitExceededError);
  });
});

describe('readForeignArchive', () => {
  it.each<[string, Record<string, string>]>([
    ['no entries', {}],
    ['text files', { 'README.txt': README_TEXT }],
    ['a Word document', { '[Content_Types].xml': '<Types/>', 'word/document.xml': `<w:t>${RECIPE_TEXT}</w:t>` }],
    ['unrelated JSON', { 'package.json': '{"name":"app"}', 'recipe.json': '{"name":"build"}' }],
    ['an unrelated page', { 'recipes.html': '<div class="recipe-details">Soon</div>' }],
  ])('returns null for a ZIP of %s', async (_name, contentsByPath) => {
    expect(await openLibrary(contentsByPath)).toBeNull();
  });

  it('recognises entries by their content and ignores unrelated ones', async () => {
    const titles = await readTitles({
      'Export/.DS_Store': Uint8Array.of(0, 0, 1),
      'Export/README.txt': README_TEXT,
      'Export/1': buildPaprikaFile({ name: 'Paprika' }),
      '__MACOSX/Export/._1.paprikarecipe': Uint8Array.of(0, 5),
      'Export/2.json': buildMelaFile({ title: 'Mela' }),
      'Export/3.melarecipe': buildCroutonFile({ name: 'Crouton' }),
    });

    expect(titles).toEqual(['Paprika', 'Mela', 'Crouton']);
  });

  it('reports each bad recipe with its reason and reads the others', async () => {
    const titles = await readTitles({
      'Cut short.paprikarecipe': buildPaprikaFile().slice(0, 30),
      'Wrong type.paprikarecipe': buildPaprikaFile({ name: 'Wrong type', ingredients: { leeks: 2 } }),
      'Pie/recipe.json': '{"@type":',
      'Long.melarecipe': buildMelaFile({ title: 'Long', instructions: 'Stir. '.repeat(50_000) }),
      'Many.crumb': buildCroutonFile({ name: 'Many', tags: Array(5001).fill('Soup') }),
      'Blank.paprikarecipe': buildPaprikaFile({ name: '', ingredients: '', directions: null }),
      'Idea.melarecipe': '{"title":"Only a title"}',
      'Leek soup.paprikarecipe': buildPaprikaFile(),
    });

    expect(titles).toEqual([
      'Cut short (unreadable)',
      'Wrong type (unreadable)',
      'Pie (unreadable)',
      'Long (tooLarge)',
      'Many (tooLarge)',
      'Blank (empty)',
      'Only a title',
      'Leek soup',
    ]);
  });

  it('names encryption as the cause', async () => {
    const archive = await openArchive(buildForeignZip({ 'a.crumb': buildCroutonFile() }));
    const entries = archive.entries.map((entry) => ({ ...entry, isEncrypted: true }));

    await expect(readForeignArchive({ ...archive, entries }, skipYield)).rejects.toMatchObject({ reason: 'encrypted' });
  });

  describe('with photos in separate entries', () => {
    async function openObservedLibrary() {
      const archive = await openArchive(
        buildForeignZip({
          'A/recipe.json': SCHEMA_JSON,
          'A/full.jpg': 'a',
          'B/recipe.json': SCHEMA_JSON,
          'B/full.jpg': 'b',
        }),
      );
      const readEntry = jest.fn(archive.readEntry);
      const library = await readForeignArchive({ ...archive, readEntry }, skipYield);
      return { readEntry, library };
    }

    it('reads a photo only with its recipe', async () => {
      const { readEntry, library } = await openObservedLibrary();

      await library?.[1]?.(LABELS);

      const entryNames = readEntry.mock.calls.map(([entry]) => entry.name);
      expect(entryNames.filter((name) => name.endsWith('.jpg'))).toEqual(['B/full.jpg']);
    });

    it('keeps a recipe whose photo is too large', async () => {
      const { readEntry, library } = await openObservedLibrary();
      readEntry.mockRejectedValueOnce(new LimitExceededError());

      expect(await library?.[0]?.(LABELS)).toMatchObject([{ kind: 'recipe', images: [], unreadableImageCount: 1 }]);
    });

    it('propagates a cancellation', async () => {
      const { readEntry, library } = await openObservedLibrary();
      readEntry.mockRejectedValueOnce(new TransferCancelledError());

      await expect(library?.[0]?.(LABELS)).rejects.toThrow(TransferCancelledError);
    });
  });
});
