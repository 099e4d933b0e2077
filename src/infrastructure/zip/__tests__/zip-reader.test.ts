import JSZip from 'jszip';

import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import { buildPhotoBytes, buildZip, createMemoryReader, setCentralField } from '@test/builders/archive-builders';

import { openZipArchive } from '../zip-reader';
import { createZipWriter } from '../zip-writer';

async function skipYield() {}

async function readOnlyEntry(zip: Uint8Array, yieldControl = skipYield) {
  const { entries, readEntry } = await openZipArchive(createMemoryReader(zip), yieldControl);
  return Buffer.from(await readEntry(entries[0]!, TRANSFER_LIMITS.photoByteCount));
}

/** Returns an archive of `entryCount` empty entries from the app's own writer. */
async function writeEmptyEntries(entryCount: number, modificationTime = Date.UTC(2027, 0)) {
  const chunks: Uint8Array[] = [];
  const fileWriter = { writeBytes: async (bytes: Uint8Array) => void chunks.push(bytes), close: async () => {} };
  const writer = createZipWriter(fileWriter, modificationTime);
  const noBytes = new Uint8Array(0);
  for (let index = 0; index < entryCount; index++) await writer.writeEntry(String(index), noBytes, 0);
  await writer.finishArchive();
  return Buffer.concat(chunks);
}

/** Returns `byteCount` zeros followed by ZIP64 end records that declare them to be a directory of `entryCount` entries. */
function buildZip64Ending(entryCount: number, byteCount: number) {
  const zip = Buffer.alloc(byteCount + 98);
  const records = zip.subarray(byteCount);
  records.write('PK\x06\x06', 0);
  records.writeUInt32LE(entryCount, 32);
  records.writeUInt32LE(byteCount, 40);
  records.write('PK\x06\x07', 56);
  records.writeUInt32LE(byteCount, 64);
  records.write('PK\x05\x06', 76);
  return zip;
}

it.each(['STORE', 'DEFLATE'] as const)('reads a large %s entry of an archive with a comment', async (compression) => {
  const content = Buffer.concat([buildPhotoBytes('noise', 300_000), Buffer.alloc(300_000)]);
  const options = { type: 'nodebuffer', compression, streamFiles: true, comment: 'Made elsewhere' } as const;

  const bytes = await readOnlyEntry(await new JSZip().file('a', content).generateAsync(options));

  expect(bytes.equals(content)).toBe(true);
});

it('reads the ZIP64 directory that the writer uses above 65,535 entries', async () => {
  const { entries } = await openZipArchive(createMemoryReader(await writeEmptyEntries(65_536)), skipYield);

  expect([entries.length, entries.at(-1)?.name]).toEqual([65_536, '65535']);
});

it.each([1970, 2150])('reads an archive that was written with the device clock in %i', async (year) => {
  expect(await readOnlyEntry(await writeEmptyEntries(1, Date.UTC(year, 0)))).toHaveLength(0);
});

it('stops inflating an entry as soon as it exceeds its declared size', async () => {
  const byteCount = 2_000_000;
  const content = buildPhotoBytes('text', byteCount).map((byte) => byte % 2);
  const zip = await buildZip({ a: content }, 'DEFLATE');

  const error = await readOnlyEntry(setCentralField(zip, 'a', 'byteCount', zip.length)).catch((reason) => reason);

  expect(error).toBeInstanceOf(UnreadableFileError);
  expect(Number(/^Inflated (\d+) bytes/.exec(error.message)?.[1])).toBeLessThan(byteCount / 2);
});

it.each([
  ['STORE', 999],
  ['STORE', 1001],
  ['DEFLATE', 999],
  ['DEFLATE', 1001],
] as const)('refuses a %s entry of 1000 bytes that declares %i', async (compression, byteCount) => {
  const zip = await buildZip({ entry: new Uint8Array(1000) }, compression);

  await expect(readOnlyEntry(setCentralField(zip, 'entry', 'byteCount', byteCount))).rejects.toThrow(
    UnreadableFileError,
  );
});

it('refuses an archive whose declared sizes exceed the expansion limit', async () => {
  const zip = setCentralField(await buildZip({ entry: 'text' }), 'entry', 'byteCount', 3 * 2 ** 30);

  await expect(openZipArchive(createMemoryReader(zip), skipYield)).rejects.toThrow(LimitExceededError);
});

it.each([
  ['entryCount', TRANSFER_LIMITS.entryCount + 1, 30_000_000],
  ['centralDirectoryByteCount', 1, TRANSFER_LIMITS.centralDirectoryByteCount + 1],
])('refuses a directory past %s without reading it', async (limitName, entryCount, byteCount) => {
  const reader = createMemoryReader(buildZip64Ending(entryCount, byteCount));
  const readBytes = jest.fn(reader.readBytes);

  await expect(openZipArchive({ ...reader, readBytes }, skipYield)).rejects.toThrow(`${limitName} is`);
  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBeLessThan(100_000);
});
