import * as fc from 'fast-check';

import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import {
  buildArticlePage,
  buildBinaryPlist,
  buildMhtml,
  buildWebArchive,
  INGREDIENT_LINES,
  INGREDIENTS_HTML,
  PAGE_URL,
  STEP_LINES,
  STEPS_HTML,
} from '@test/builders/page-builders';
import { LABELS } from '@test/support/recipe-text';

import { openFile, readRecipe } from './read-test-file';

const PHOTO = Uint8Array.from({ length: 10_000 }, (_value, index) => index % 251);
const OTHER_IMAGE = new Uint8Array(20_000).fill(1);
const LISTS_HTML = INGREDIENTS_HTML + STEPS_HTML;

/** Resolves if `file` is read or is refused with a typed error. */
async function readOrRefuse(file: Uint8Array | string): Promise<void> {
  try {
    for (const readRecipes of (await openFile(file)) ?? []) await readRecipes(LABELS);
  } catch (error) {
    if (!(error instanceof UnreadableFileError || error instanceof LimitExceededError)) throw error;
  }
}

const buildBinaryMhtml: typeof buildWebArchive = (html, options) => buildMhtml(html, { ...options, isBinary: true });

describe.each([
  ['encoded MHTML', buildMhtml],
  ['binary MHTML', buildBinaryMhtml],
  ['a web archive', buildWebArchive],
])('%s', (_name, buildArchive) => {
  it('gives the recipe, with the address as its source', async () => {
    expect(await readRecipe(buildArchive(buildArticlePage()))).toMatchObject({
      title: 'Leek soup',
      source: PAGE_URL,
      ingredients: INGREDIENT_LINES,
      steps: STEP_LINES,
    });
  });

  it.each(['utf-8', 'latin1'] as const)('is decoded as its declared charset %s', async (charset) => {
    const archive = buildArchive(buildArticlePage().replace('2 leeks', '½ jalapeño'), { charset });

    expect((await readRecipe(archive)).ingredients[0]).toBe('½ jalapeño');
  });

  it("takes the saved size of the page's declared photo", async () => {
    const imagesHtml = '<img src="/meg.jpg"><img src="/a.jpg" srcset="../a-300x200.jpg 300w, ../a-600x400.jpg 600w">';
    const html = buildArticlePage(
      imagesHtml + LISTS_HTML,
      '<meta property="og:image" content="https://example.com/a.jpg">',
    );
    const imagesByUrl = {
      'https://example.com/meg.jpg': OTHER_IMAGE,
      'https://example.com/recipes/a-600x400.jpg': PHOTO,
    };

    expect((await readRecipe(buildArchive(html, { imagesByUrl }))).images).toEqual([PHOTO]);
  });

  it('takes no logo as the photo', async () => {
    const html = buildArticlePage(`<img src="/logo.jpg">${LISTS_HTML}`);

    const recipe = await readRecipe(
      buildArchive(html, { imagesByUrl: { 'https://example.com/logo.jpg': OTHER_IMAGE } }),
    );

    expect(recipe).toMatchObject({ images: [], unreadableImageCount: 0 });
  });

  it('is refused if it is truncated within the page', async () => {
    await expect(openFile(buildArchive(buildArticlePage()).slice(0, 700))).rejects.toThrow(UnreadableFileError);
  });

  it('raises only typed errors after any change of bytes', async () => {
    const archive = buildArchive(buildArticlePage(`<img src="/a.jpg">${LISTS_HTML}`), {
      imagesByUrl: { 'https://example.com/a.jpg': PHOTO.slice(0, 50) },
    });
    const mutations = fc.array(fc.tuple(fc.nat(archive.length - 1), fc.nat(255)), { minLength: 1, maxLength: 20 });

    await fc.assert(
      fc.asyncProperty(mutations, async (changes) => {
        const bytes = archive.slice();
        for (const [offset, byte] of changes) bytes[offset] = byte;
        await expect(readOrRefuse(bytes)).resolves.toBeUndefined();
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

it('reads a web archive without expanding its shared objects', async () => {
  let frames: Parameters<typeof buildBinaryPlist>[0] = [];
  for (let depth = 0; depth < 64; depth++) frames = [frames, frames];
  const archive = buildBinaryPlist({
    WebSubframeArchives: frames,
    WebMainResource: { WebResourceData: Buffer.from(buildArticlePage()) },
  });

  expect((await readRecipe(archive)).title).toBe('Leek soup');
});

describe('an HTML file', () => {
  it('takes its photo from the ZIP around it', async () => {
    const files = { 'soup.html': buildArticlePage(`<img src="images/a.jpg">${LISTS_HTML}`), 'images/a.jpg': PHOTO };

    expect((await readRecipe(files)).images).toEqual([PHOTO]);
  });

  it('takes its photo from a data URI', async () => {
    const html = buildArticlePage(
      `<img src="data:image/jpeg;base64,${Buffer.from(PHOTO).toString('base64')}">${LISTS_HTML}`,
    );

    expect((await readRecipe(html)).images).toEqual([PHOTO]);
  });

  it('is refused if its elements nest without end', async () => {
    await expect(openFile(buildArticlePage('<div>'.repeat(100_000)))).rejects.toThrow(LimitExceededError);
  });

  it('raises only typed errors for any order of its tags and text', async () => {
    const fragments = [
      ...buildArticlePage().split(/(?=<)|(?<=>)/),
      ...['ingredients', 'steps', 'notes', 'hidden'].map((name) => `<div class="${name}">`),
      ...[
        '<tr>',
        '<td>',
        '<pre>',
        '<img src="http://[" srcset=",">',
        '<p itemtype="Recipe" itemprop="ingredients">',
        '&#0;',
      ],
    ];

    await fc.assert(
      fc.asyncProperty(fc.array(fc.constantFrom(...fragments), { size: 'large' }), async (parts) => {
        await expect(readOrRefuse(`<html>${parts.join('')}`)).resolves.toBeUndefined();
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
