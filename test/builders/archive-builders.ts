import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import * as path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import JSZip from 'jszip';

import type { FileReader } from '@domain/device/file-storage';
import { createTemporaryDirectory } from '@test/node/temporary-directory';

export type ZipFiles = Record<string, string | Uint8Array>;

/** Returns incompressible bytes that depend only on `seed`. */
export function buildPhotoBytes(seed: string, byteCount = 64): Uint8Array {
  return new Uint8Array(createHash('shake128', { outputLength: byteCount }).update(seed).digest());
}

export function buildPhotoRecord(fileName: string) {
  return { fileName, width: 40, height: 30 };
}

/** Returns a recipe of `manifest.json` that has only the required fields and `fields`. */
export function buildRecipeRecord(fields: object = {}) {
  return {
    id: 'V1StGXR8_Z5jdHi6B-myT',
    title: 'Tomato Soup',
    servings: 4,
    cardColor: '#E4644F',
    cardPattern: 'gingham',
    createdAt: '2027-01-02T10:00:00.000Z',
    updatedAt: '2027-01-02T10:00:00.000Z',
    tags: [],
    coverPhotos: [],
    sections: [],
    ...fields,
  };
}

export function buildManifestText(fields: object = {}): string {
  const header = { formatVersion: 1, kind: 'full', exportedAt: '2027-01-07T18:00:00.000Z' };
  return JSON.stringify({ ...header, recipes: [buildRecipeRecord()], ...fields });
}

/** Uses JSZip, so that the app's reader is tested against an independent writer. */
export async function buildZip(files: ZipFiles, compression: 'STORE' | 'DEFLATE' = 'STORE'): Promise<Buffer> {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, Buffer.from(content));
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

export function buildHobnoteZip(manifestFields: object = {}, otherFiles: ZipFiles = {}): Promise<Buffer> {
  return buildZip({ 'manifest.json': buildManifestText(manifestFields), ...otherFiles });
}

/** Returns the files of the ZIP at `uri`, after JSZip has verified each CRC-32. */
export async function readZip(uri: string): Promise<Record<string, Buffer>> {
  const zip = await JSZip.loadAsync(readExternalFile(uri), { checkCRC32: true });
  const entries = Object.values(zip.files).map(async (entry) => [entry.name, await entry.async('nodebuffer')]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns the manifest without its `digests`. */
export async function readManifest(uri: string) {
  const { digests, ...manifest } = JSON.parse(String((await readZip(uri))['manifest.json']));
  return manifest;
}

const CENTRAL_FIELD_OFFSETS = { flags: 8, compressedByteCount: 20, byteCount: 24 };

/** Overwrites four bytes of the central directory header of `entryName`. */
export function setCentralField(
  zip: Buffer,
  entryName: string,
  fieldName: keyof typeof CENTRAL_FIELD_OFFSETS,
  value: number,
): Buffer {
  const headerOffset = zip.lastIndexOf('PK\x01\x02', zip.lastIndexOf(entryName));
  zip.writeUInt32LE(value, headerOffset + CENTRAL_FIELD_OFFSETS[fieldName]);
  return zip;
}

/** Returns a copy of `bytes` in which the bits of `mask` are inverted at `offset`. */
export function flipByte(bytes: Buffer, offset: number, mask = 0xff): Buffer {
  const copy = Buffer.from(bytes);
  copy.writeUInt8(copy.readUInt8(offset) ^ mask, offset);
  return copy;
}

export function createMemoryReader(bytes: Uint8Array): FileReader {
  return {
    byteCount: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: async () => {},
  };
}

/** Writes a file outside the app's storage, and returns its URI. */
export function writeExternalFile(content: string | Uint8Array): string {
  const filePath = path.join(createTemporaryDirectory(), 'document');
  fs.writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

export function readExternalFile(uri: string): Buffer {
  return fs.readFileSync(fileURLToPath(uri));
}
