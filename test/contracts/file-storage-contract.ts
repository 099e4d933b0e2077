import type { FileStorage, StoredFile } from '@domain/device/file-storage';

interface FileStorageFixture {
  readonly fileStorage: FileStorage;
  /** Creates a file where a picker puts its copies, or outside the app, and returns its URI. */
  readonly createSourceFile: (location: 'cache' | 'external', bytes: Uint8Array) => string;
}

const FILE: StoredFile = { directory: 'photos', fileName: 'soup.jpg' };
const CONTENT = Uint8Array.of(10, 11, 12, 13, 14);

/** Declares the tests that every `FileStorage` passes. */
export function describeFileStorageContract(createFixture: () => FileStorageFixture): void {
  describe('FileStorage contract', () => {
    let fileStorage: FileStorage;
    let createSourceFile: FileStorageFixture['createSourceFile'];

    beforeEach(() => {
      ({ fileStorage, createSourceFile } = createFixture());
    });

    it.each(['photos', 'exports', 'imports'] as const)('starts with no files in %s', async (directory) => {
      expect(await fileStorage.listFileNames(directory)).toEqual([]);
    });

    it.each([
      ['bytes', CONTENT],
      ['an empty file', new Uint8Array(0)],
      ['a view of a larger buffer', CONTENT.subarray(1, 3)],
    ])('reads back %s', async (_name, bytes) => {
      await fileStorage.writeFile(FILE, bytes);

      expect(await fileStorage.readFile(FILE)).toEqual(bytes.slice());
    });

    it.each(['Hobnote backup 2027-01-07.zip', '50% rye #2?.zip', 'a%20b.zip', 'Gruyère [豆腐].zip'])(
      'lists "%s" under the same name',
      async (fileName) => {
        await fileStorage.writeFile({ directory: 'exports', fileName }, CONTENT);

        expect(await fileStorage.listFileNames('exports')).toEqual([fileName]);
      },
    );

    it('keeps the directories apart', async () => {
      await fileStorage.writeFile({ ...FILE, directory: 'exports' }, CONTENT);

      expect(await fileStorage.readFile({ ...FILE, directory: 'imports' })).toBeNull();
    });

    it('replaces a longer file completely', async () => {
      await fileStorage.writeFile(FILE, CONTENT);

      await fileStorage.writeFile(FILE, Uint8Array.of(1));

      expect(await fileStorage.readFile(FILE)).toEqual(Uint8Array.of(1));
    });

    it('has a modification time only for an existing file', async () => {
      expect(await fileStorage.getModificationTime(FILE)).toBeNull();

      await fileStorage.writeFile(FILE, CONTENT);

      expect(await fileStorage.getModificationTime(FILE)).toBeGreaterThan(0);
    });

    it('deletes a file', async () => {
      await fileStorage.writeFile(FILE, CONTENT);

      await fileStorage.deleteFile(FILE);

      expect(await fileStorage.readFile(FILE)).toBeNull();
    });

    it('ignores the deletion of a missing file', async () => {
      await expect(fileStorage.deleteFile(FILE)).resolves.toBeUndefined();
    });

    it('writes chunks in order over an existing file', async () => {
      await fileStorage.writeFile(FILE, CONTENT);

      const writer = await fileStorage.openWriter(FILE);
      await writer.writeBytes(Uint8Array.of(1, 2));
      await writer.writeBytes(Uint8Array.of(3));
      await writer.close();

      expect(await fileStorage.readFile(FILE)).toEqual(Uint8Array.of(1, 2, 3));
    });

    it.each([
      { offset: 1, length: 2, expected: [11, 12] },
      { offset: 3, length: 10, expected: [13, 14] },
      { offset: 2, length: 0, expected: [] },
      { offset: 2 ** 64, length: 1, expected: [] },
    ])('reads $length bytes at offset $offset after a read to the end', async ({ offset, length, expected }) => {
      await fileStorage.writeFile(FILE, CONTENT);
      const reader = await fileStorage.openReader(FILE);
      await reader.readBytes(0, CONTENT.length);

      const bytes = await reader.readBytes(offset, length).finally(reader.close);

      expect([...bytes]).toEqual(expected);
    });

    it('gives a reader the size of its file', async () => {
      await fileStorage.writeFile(FILE, CONTENT);

      const reader = await fileStorage.openReader(FILE);
      await reader.close();

      expect(reader.byteCount).toBe(CONTENT.length);
    });

    it('rejects a reader for a missing file', async () => {
      await expect(fileStorage.openReader(FILE)).rejects.toThrow();
    });

    it('copies from a URI over an existing file', async () => {
      await fileStorage.writeFile(FILE, Uint8Array.of(1));

      await fileStorage.copyFromUri(createSourceFile('external', CONTENT), FILE);

      expect(await fileStorage.readFile(FILE)).toEqual(CONTENT);
    });

    it('deletes a temporary copy', async () => {
      const uri = createSourceFile('cache', CONTENT);

      await fileStorage.deleteTemporaryCopy(uri);

      await expect(fileStorage.copyFromUri(uri, FILE)).rejects.toThrow();
    });

    it('does not take an external file for a temporary copy', async () => {
      const uri = createSourceFile('external', CONTENT);

      await fileStorage.deleteTemporaryCopy(uri);

      await expect(fileStorage.copyFromUri(uri, FILE)).resolves.toBeUndefined();
    });

    it.each(['photos', 'exports', 'imports'] as const)(
      'does not take a file in %s for a temporary copy',
      async (directory) => {
        const file = { ...FILE, directory };
        await fileStorage.writeFile(file, CONTENT);

        await fileStorage.deleteTemporaryCopy(fileStorage.getFileUri(file));

        expect(await fileStorage.readFile(file)).toEqual(CONTENT);
      },
    );
  });
}
