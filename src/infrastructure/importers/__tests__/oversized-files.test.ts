import { gzipSync } from 'node:zlib';

import { TransferCancelledError, type YieldControl } from '@domain/backup/transfer-task';
import { LimitExceededError } from '@domain/errors/errors';
import {
  buildManifestText,
  buildPhotoBytes,
  buildRecipeRecord,
  buildZip,
  createMemoryReader,
  setCentralField,
} from '@test/builders/archive-builders';
import { COMPRESSED_FILE_BUILDERS, UNCOMPRESSED_FILE_BUILDERS } from '@test/builders/oversized-file-builders';
import { computeSha256 } from '@test/node/node-digest';

import { readImportFile } from '../read-import-file';
import { skipYield } from './read-test-file';

const OVERSIZED_FILE_BUILDERS = { ...COMPRESSED_FILE_BUILDERS, ...UNCOMPRESSED_FILE_BUILDERS };

function readFile(bytes: Uint8Array, yieldControl: YieldControl = skipYield) {
  return readImportFile(createMemoryReader(bytes), computeSha256, yieldControl);
}

/** Returns the distinct outcomes of the recipes in `bytes`. A refusal of the whole file counts as `tooLarge`. */
async function listOutcomes(bytes: Uint8Array) {
  try {
    const file = await readFile(bytes);
    if (file.format === 'hobnote') return ['recipe'];
    const outcomes = new Set<string>();
    for (const readRecipes of file.library) {
      for (const result of await readRecipes()) outcomes.add(result.kind === 'skipped' ? result.reason : result.kind);
    }
    return [...outcomes];
  } catch (error) {
    if (error instanceof LimitExceededError) return ['tooLarge'];
    throw error;
  }
}

afterEach(() => jest.restoreAllMocks());

it.each(Object.entries(OVERSIZED_FILE_BUILDERS))('refuses a %s without parsing it', async (_name, buildFile) => {
  const bytes = buildFile();
  const parseJson = jest.spyOn(JSON, 'parse');

  expect(await listOutcomes(bytes)).toEqual(['tooLarge']);
  expect(parseJson.mock.calls.map(([text]) => text.length)).toEqual([]);
});

it('refuses a ZIP whose entries overlap', async () => {
  const zip = await buildZip({ first: '1', second: '2', third: '3' });
  for (const entryName of ['first', 'second', 'third'])
    setCentralField(zip, entryName, 'compressedByteCount', zip.length);

  await expect(readFile(zip)).rejects.toThrow('Total compressedByteCount');
});

it('accepts a deflated manifest of many similar recipes', async () => {
  const recipes = Array.from({ length: 20_000 }, (_, index) => buildRecipeRecord({ id: String(index) }));

  expect(await listOutcomes(await buildZip({ 'manifest.json': buildManifestText({ recipes }) }, 'DEFLATE'))).toEqual([
    'recipe',
  ]);
});

it.each<[string, (content: Uint8Array) => Promise<Uint8Array>]>([
  ['a gzip file', async (content) => gzipSync(content)],
  ['a deflated entry', (content) => buildZip({ 'a.melarecipe': content }, 'DEFLATE')],
  ['a gzipped entry', (content) => buildZip({ 'a.paprikarecipe': gzipSync(content) })],
])('can be cancelled while it decompresses %s', async (_name, buildFile) => {
  const bytes = await buildFile(buildPhotoBytes('text', 1_000_000).map((byte) => byte % 4));
  let yieldCount = 0;
  const cancelAfterYields = async () => {
    if (++yieldCount > 100) throw new TransferCancelledError();
  };

  await expect(readFile(bytes, cancelAfterYields)).rejects.toThrow(TransferCancelledError);
});
