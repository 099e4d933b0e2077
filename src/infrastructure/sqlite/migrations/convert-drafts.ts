import type { MigrationContext } from './migration';
import { rewriteRows } from './rewrite-rows';
import { parseStoredJson } from '../connection/parse-stored-json';

/** Schema 1 stored a hidden note or timer field as null, and marked unparsed rows with `isNew`. */
function convertDraftValue(key: string, value: unknown): unknown {
  if (key === 'isNew') return undefined;
  if (key === 'note') return value ?? '';
  if (key === 'timer') return value ?? { minutes: '', seconds: '' };
  if (key === 'form') return { ...(value as object), waitingMinutes: '' };
  const isPhotoList = (key === 'coverPhotos' || key === 'photos') && Array.isArray(value);
  return isPhotoList ? value.map((photo: object) => ({ ...photo, sha256: null })) : value;
}

export function convertDrafts(context: MigrationContext): Promise<void> {
  return rewriteRows(context, {
    tableName: 'drafts',
    selectedColumnsSql: 'json',
    updatedColumnNames: ['json'],
    computeValues: ({ json }: { json: string }) => ({ json: JSON.stringify(parseStoredJson(json, convertDraftValue)) }),
  });
}
