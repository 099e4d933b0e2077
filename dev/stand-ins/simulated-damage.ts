const STORAGE_KEY = 'preview-database-damage';
const PAGE_BYTE_COUNT = 4096;

/** expo-sqlite keeps each database in this directory of the origin's file system, behind a header with its path. */
const POOL_DIRECTORY_NAME = 'expo-sqlite';
const POOL_HEADER_BYTE_COUNT = 4096;

type Damage = { readonly kind: 'emptyFile' } | { readonly kind: 'zeroPage'; readonly pageNumber: number };

/** Relaunches the app, because the database file is locked while it runs. */
export function relaunchWithDamage(damage: Damage): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(damage));
  location.reload();
}

async function findPoolFile(databaseName: string): Promise<FileSystemFileHandle> {
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_DIRECTORY_NAME);
  for await (const handle of directory.values()) {
    if (handle.kind !== 'file') continue;
    const header = await (await handle.getFile()).slice(0, POOL_HEADER_BYTE_COUNT).text();
    if (header.includes(`/${databaseName}\0`)) return handle;
  }
  throw new Error(`Database "${databaseName}" is not in the pool`);
}

export async function readDatabaseBytes(databaseName: string): Promise<Uint8Array> {
  const file = await (await findPoolFile(databaseName)).getFile();
  return new Uint8Array(await file.slice(POOL_HEADER_BYTE_COUNT).arrayBuffer());
}

/** Applies the damage of `relaunchWithDamage` to the real file of `databaseName`, before SQLite opens it. */
export async function applyScheduledDamage(databaseName: string): Promise<void> {
  const damage = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as Damage | null;
  if (damage === null) return;
  const stream = await (await findPoolFile(databaseName)).createWritable({ keepExistingData: true });
  if (damage.kind === 'emptyFile') {
    await stream.truncate(POOL_HEADER_BYTE_COUNT);
  } else {
    const position = POOL_HEADER_BYTE_COUNT + (damage.pageNumber - 1) * PAGE_BYTE_COUNT;
    await stream.write({ type: 'write', position, data: new Uint8Array(PAGE_BYTE_COUNT) });
  }
  await stream.close();
  sessionStorage.removeItem(STORAGE_KEY);
}
