import type { FileStorage, StoredFile } from '@domain/device/file-storage';

const MODIFIED_HEADER = 'X-Modified-At';

interface FileEntry {
  readonly blob: Blob;
  readonly modifiedAt: number;
  readonly uri: string;
}

function getPath({ directory, fileName }: StoredFile): string {
  return `/${directory}/${encodeURIComponent(fileName)}`;
}

function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Keeps files in the browser's Cache Storage, and an index in memory, because `getFileUri` is synchronous. */
export function createBrowserFileStorage(cacheName: string): FileStorage & { readonly loadFiles: () => Promise<void> } {
  const entriesByPath = new Map<string, FileEntry>();
  const pendingCache = caches.open(cacheName);

  function indexFile(path: string, blob: Blob, modifiedAt: number): void {
    entriesByPath.set(path, { blob, modifiedAt, uri: URL.createObjectURL(blob) });
  }

  async function storeBlob(file: StoredFile, blob: Blob): Promise<void> {
    const modifiedAt = Date.now();
    const cache = await pendingCache;
    await cache.put(getPath(file), new Response(blob, { headers: { [MODIFIED_HEADER]: String(modifiedAt) } }));
    indexFile(getPath(file), blob, modifiedAt);
  }

  async function loadFile(request: Request): Promise<void> {
    const response = await (await pendingCache).match(request);
    if (response === undefined) return;
    indexFile(new URL(request.url).pathname, await response.blob(), Number(response.headers.get(MODIFIED_HEADER)));
  }

  return {
    async loadFiles() {
      const requests = await (await pendingCache).keys();
      await Promise.all(requests.map(loadFile));
    },

    getFileUri: (file) => entriesByPath.get(getPath(file))?.uri ?? '',

    async listFileNames(directory) {
      const prefix = getPath({ directory, fileName: '' });
      const paths = [...entriesByPath.keys()].filter((path) => path.startsWith(prefix));
      return paths.map((path) => decodeURIComponent(path.slice(prefix.length)));
    },

    getModificationTime: async (file) => entriesByPath.get(getPath(file))?.modifiedAt ?? null,

    async readFile(file) {
      const entry = entriesByPath.get(getPath(file));
      return entry === undefined ? null : readBlob(entry.blob);
    },

    writeFile: (file, bytes) => storeBlob(file, createBlob(bytes)),

    async deleteFile(file) {
      URL.revokeObjectURL(entriesByPath.get(getPath(file))?.uri ?? '');
      entriesByPath.delete(getPath(file));
      await (await pendingCache).delete(getPath(file));
    },

    async openReader(file) {
      const blob = entriesByPath.get(getPath(file))?.blob;
      if (blob === undefined) throw new Error(`File "${getPath(file)}" does not exist`);
      return {
        byteCount: blob.size,
        readBytes: (offset, length) => readBlob(blob.slice(offset, offset + length)),
        close: async () => undefined,
      };
    },

    async openWriter(file) {
      const parts: Blob[] = [];
      return {
        async writeBytes(bytes) {
          parts.push(createBlob(bytes));
        },
        close: () => storeBlob(file, new Blob(parts)),
      };
    },

    // In a browser, `sourceUri` is a blob: or data: URL.
    copyFromUri: async (sourceUri, target) => storeBlob(target, await (await fetch(sourceUri)).blob()),

    deleteTemporaryCopy: async (uri) => URL.revokeObjectURL(uri),
  };
}
