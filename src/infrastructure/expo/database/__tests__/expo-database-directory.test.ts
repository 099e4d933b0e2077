import { File } from 'expo-file-system';

import { createFile, resetFileSystem } from '@test/expo-mocks/file-system';

import { expoDatabaseDirectory } from '../expo-database-directory';

jest.mock('expo-sqlite', () => jest.requireActual('@test/expo-mocks/expo-sqlite'));

const DIRECTORY_URI = 'file:///mock/document/SQLite';

beforeEach(resetFileSystem);

it('lists no file before the directory exists', async () => {
  expect(await expoDatabaseDirectory.listFileNames()).toEqual([]);
});

it('renames a file over an existing one', async () => {
  createFile(`${DIRECTORY_URI}/old.db`, Uint8Array.of(1));
  createFile(`${DIRECTORY_URI}/new.db`, Uint8Array.of(2));

  await expoDatabaseDirectory.renameFile('old.db', 'new.db');

  expect(await expoDatabaseDirectory.listFileNames()).toEqual(['new.db']);
  expect(await new File(`${DIRECTORY_URI}/new.db`).bytes()).toEqual(Uint8Array.of(1));
});

it('overwrites only the start of a copy', async () => {
  createFile(`${DIRECTORY_URI}/old.db`, Uint8Array.of(1, 2, 3));

  await expoDatabaseDirectory.copyFile('old.db', 'new.db', Uint8Array.of(9));

  expect(await new File(`${DIRECTORY_URI}/old.db`).bytes()).toEqual(Uint8Array.of(1, 2, 3));
  expect(await new File(`${DIRECTORY_URI}/new.db`).bytes()).toEqual(Uint8Array.of(9, 2, 3));
});
