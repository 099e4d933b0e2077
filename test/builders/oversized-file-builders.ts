import { crc32 as computeCrc32, deflateRawSync, gzipSync } from 'node:zlib';

import { Zip, type ZipInputFile } from 'fflate/browser';

import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { COMPRESSION_METHODS } from '@infrastructure/zip/zip-format';

const RECORD_COUNT = 6_000_000;

function buildJsonArray(record = '{}', recordCount = RECORD_COUNT): string {
  return `[${`${record},`.repeat(recordCount - 1)}${record}]`;
}

function buildManifest(): string {
  return `{"formatVersion":1,"kind":"full","exportedAt":"2027-01-07T18:00:00.000Z","recipes":${buildJsonArray()}}`;
}

function buildRecipeKeeperPage(): string {
  return '<div class="recipe-details" itemprop=recipeId>'.repeat(400_000);
}

/** Compresses with zlib, because a JavaScript encoder would take minutes in the interpreted benchmark. */
function buildArchive(
  files: Record<string, string | Buffer>,
  method: keyof typeof COMPRESSION_METHODS = 'deflated',
): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [filename, content] of Object.entries(files)) {
    const bytes = Buffer.from(content);
    const entry: ZipInputFile = {
      filename,
      size: bytes.length,
      crc: computeCrc32(bytes),
      compression: COMPRESSION_METHODS[method],
    };
    zip.add(entry);
    entry.ondata?.(null, method === 'stored' ? bytes : deflateRawSync(bytes), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function buildPaprikaArchive(entryCount: number, content: string | Buffer): Uint8Array {
  const gzipFile = gzipSync(content);
  const entries = Array.from({ length: entryCount }, (_, index) => [`${index}.paprikarecipe`, gzipFile]);
  return buildArchive(Object.fromEntries(entries));
}

/** Files of a few kilobytes whose content would exhaust the heap or block the JavaScript thread, for each reader. */
export const COMPRESSED_FILE_BUILDERS: Record<string, () => Uint8Array> = {
  'deflated manifest of empty records': () => buildArchive({ 'manifest.json': buildManifest() }),
  'gzip file of empty records': () => gzipSync(buildJsonArray()),
  'deflated recipe entry of empty records': () => buildArchive({ 'a.melarecipe': buildJsonArray() }),
  'ZIP of three oversized gzip entries': () =>
    buildPaprikaArchive(3, Buffer.alloc(TRANSFER_LIMITS.documentByteCount + 1)),
  'ZIP of many gzip entries of empty recipes': () =>
    buildPaprikaArchive(120, buildJsonArray('{"@type":"Recipe"}', RECORD_COUNT / 120)),
  'Recipe Keeper ZIP of empty recipes': () => buildArchive({ 'recipes.html': buildRecipeKeeperPage() }),
};

/** Such content without compression, which passes every limit on bytes. */
export const UNCOMPRESSED_FILE_BUILDERS: Record<string, () => Uint8Array> = {
  'stored manifest of empty records': () => buildArchive({ 'manifest.json': buildManifest() }, 'stored'),
  'JSON file of empty records': () => Buffer.from(buildJsonArray()),
  'JSON file of numbers': () => Buffer.from(buildJsonArray('0')),
  'stored recipe entry of empty arrays': () => buildArchive({ 'a/recipe.json': buildJsonArray('[]') }, 'stored'),
  'Recipe Keeper page of empty recipes': () => Buffer.from(buildRecipeKeeperPage()),
  'web page of empty JSON-LD records': () =>
    Buffer.from(`<script type="application/ld+json">${buildJsonArray('{}', RECORD_COUNT / 100)}</script>`.repeat(100)),
  'web page of empty microdata items': () => Buffer.from(`<div itemtype="Recipe">${'<p itemscope>'.repeat(2_000_000)}`),
};
