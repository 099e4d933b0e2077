import { gzipSync } from 'node:zlib';

import { LimitExceededError } from '@domain/errors/errors';
import { buildForeignZip, buildMelaFile, encodeText } from '@test/builders/foreign-file-builders';

import { FORMAT_SAMPLES } from './format-samples';
import { openFile, readRecipe, readResults, readTitles } from './read-test-file';

const SOUP_TEXT = '# Leek soup\n## Ingredients\n- 2 leeks\n- ½ l stock\n## Method\n1. Simmer the leeks.\n';
const ROLLS_TEXT = '# Rolls\n## Ingredients\n- 500 g flour\n- 7 g yeast\n## Method\n1. Knead and bake.\n';
const LATIN_1_TEXT = Uint8Array.from(Buffer.from(SOUP_TEXT, 'latin1'));

function gzipContent(content: string | Uint8Array) {
  return Uint8Array.from(gzipSync(content));
}

describe.each(FORMAT_SAMPLES)('%s', (_format, fileName, text) => {
  it.each([
    ['alone', text, fileName],
    ['with a byte-order mark and CRLF', `\ufeff${text.replaceAll('\n', '\r\n')}`, fileName],
    ['gzipped', gzipContent(text), `${fileName}.gz`],
    ['in a ZIP', { [`Export/${fileName}`]: text }, ''],
    ['gzipped in a ZIP', { [`${fileName}.gz`]: gzipContent(text) }, ''],
    ['in a nested ZIP', { 'export.zip': buildForeignZip({ [fileName]: text }) }, ''],
  ])('is read %s', async (_container, file, outerFileName) => {
    expect(await readRecipe(file, outerFileName)).toMatchObject({
      title: 'Leek soup',
      ingredients: ['2 leeks'],
      steps: ['Simmer the leeks.'],
    });
  });
});

describe('a nested ZIP', () => {
  it('shares the expansion limit of its outer entry', async () => {
    const text = buildMelaFile({ unused: 'ab'.repeat(500_000) });
    const entries = Array.from({ length: 50 }, (_, index) => [
      `${index}.zip`,
      buildForeignZip({ 'a.melarecipe': text }),
    ]);

    await expect(openFile(Object.fromEntries(entries))).rejects.toThrow(LimitExceededError);
  });

  it('is refused beyond the maximum depth', async () => {
    const zip = [1, 2].reduce((inner) => buildForeignZip({ 'a.zip': inner }), buildForeignZip({ 'a.md': SOUP_TEXT }));

    await expect(openFile({ 'a.zip': zip })).rejects.toThrow('ZIP nesting depth');
  });
});

describe('a ZIP of documents', () => {
  it.each([
    ['has the name of the text file', '', 'notes/Soup.JPG'],
    ['is a Markdown image', '![Soup](../images/leek%20soup.png "Soup")', 'images/leek soup.png'],
    ['is a wiki embed', '![[bowl.jpg|300]]', 'attachments/bowl.jpg'],
    ['is named in the front matter', '---\nimage: bowl.jpg\n---', 'notes/bowl.jpg'],
  ])('takes the photo that %s', async (_name, reference, imagePath) => {
    const recipe = await readRecipe({ 'notes/soup.md': `${reference}\n${SOUP_TEXT}`, [imagePath]: 'photo' });

    expect(recipe).toMatchObject({ title: 'Leek soup', images: [encodeText('photo')], unreadableImageCount: 0 });
  });

  it('gives each recipe of one file its own photos', async () => {
    const text = `${SOUP_TEXT}![](a.jpg)\n${ROLLS_TEXT}![](b.jpg) ![](https://example.com/a.jpg)`;

    expect(await readResults({ 'all.md': text, 'a.jpg': 'a', 'b.jpg': 'b' })).toMatchObject([
      { images: [encodeText('a')] },
      { images: [encodeText('b')] },
    ]);
  });

  it('gives each recipe under its own front matter its own photos', async () => {
    const text = ['a', 'b'].map((name) => `---\ntitle: "Soup ${name}"\n---\n${SOUP_TEXT}![](${name}.jpg)`).join('\n');

    expect(await readResults({ 'all.md': text, 'a.jpg': 'a', 'b.jpg': 'b' })).toMatchObject([
      { images: [encodeText('a')] },
      { images: [encodeText('b')] },
    ]);
  });

  it('lists each document that it does not import', async () => {
    const titles = await readTitles({
      'Letter.txt': 'Dear Tom,\nThe meeting is on Tuesday.',
      'Rolls.md': ROLLS_TEXT,
      'Soup.txt': LATIN_1_TEXT,
      'Pie.pdf': '%PDF-1.7',
      'settings.json': '{}',
    });

    expect(titles).toEqual(['Letter (noRecipe)', 'Rolls', 'Soup (notUtf8)', 'Pie (unreadable)']);
  });
});

it.each<[string, Parameters<typeof openFile>[0], string]>([
  ['an empty file', '\n', 'empty'],
  ['prose', 'Dear Tom,\nThe meeting is on Tuesday.', 'unknownFormat'],
  ['a ZIP of prose', { 'letter.txt': 'Dear Tom,\nThe meeting is on Tuesday.' }, 'unknownFormat'],
  ['Latin-1 text', LATIN_1_TEXT, 'notUtf8'],
  ['UTF-16 text', Uint8Array.from(Buffer.from(`\ufeff${SOUP_TEXT}`, 'utf16le')), 'notUtf8'],
  ['a ZIP of Latin-1 text', { 'soup.txt': LATIN_1_TEXT }, 'notUtf8'],
  ['a JPEG image', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16), 'unsupportedType'],
  ['a PDF', Uint8Array.from(Buffer.from('%PDF-1.7\n%\xe2\xe3', 'latin1')), 'unsupportedType'],
  ['a Word document', { '[Content_Types].xml': '<Types/>' }, 'unsupportedType'],
  ['truncated JSON', buildMelaFile().slice(0, -10), 'damaged'],
  ['text beyond the limit', SOUP_TEXT.repeat(4000), 'textTooLong'],
])('refuses %s with its own reason', async (_name, file, reason) => {
  await expect(openFile(file)).rejects.toMatchObject({ name: 'UnreadableFileError', reason });
});
