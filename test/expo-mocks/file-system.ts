import { Directory, File, Paths } from 'expo-file-system';

// jest-expo runs expo-file-system's JavaScript over the library's own in-memory mock of the native module.

/** A directory outside the app. */
export const EXTERNAL_DIRECTORY = new Directory('file:///mock/picked/directory');

/** Restores all spies and empties the file system. */
export function resetFileSystem(): void {
  jest.restoreAllMocks();
  for (const directory of [Paths.document, Paths.cache, EXTERNAL_DIRECTORY]) {
    directory.create({ intermediates: true, overwrite: true });
  }
  // The mock returns percent-encoded names, whereas both native modules return plain names.
  jest.spyOn(Directory.prototype, 'info').mockImplementation(function (this: Directory) {
    return { exists: true, files: this.list().map(({ name }) => name) };
  });
  // The mock puts a new file's plain name in its URI, whereas both native modules percent-encode it.
  const createChildFile = Directory.prototype.createFile;
  jest.spyOn(Directory.prototype, 'createFile').mockImplementation(function (this: Directory, name, mimeType) {
    return createChildFile.call(this, encodeURIComponent(name), mimeType);
  });
}

export function createFile(uri: string, bytes: Uint8Array = Uint8Array.of(1)): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(bytes);
  return file;
}

/** Makes `writeBytes` reject with `message` on every handle that is opened afterwards. */
export function failHandleWrites(message: string): void {
  const openHandle = File.prototype.open;
  jest.spyOn(File.prototype, 'open').mockImplementation(function (this: File, mode) {
    const handle = openHandle.call(this, mode);
    jest.spyOn(handle, 'writeBytes').mockRejectedValue(new Error(message));
    return handle;
  });
}
