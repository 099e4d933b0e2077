import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

/**
 * One time that a recipe was cooked. An edit deletes the entry and adds one with a new id, so merging is a set union:
 * it needs no clock, and keeps both texts if two notebooks have edited the same note.
 */
export interface CookingEntry {
  readonly id: string;
  readonly cookedAt: string;
  readonly note: string | null;
  /** A deleted entry stays as a tombstone without its note, so that a merge does not add it again. */
  readonly isDeleted: boolean;
}

export interface CookingHistory {
  /** The most recent first, tombstones included. Read it with `listCookingEntries`. */
  readonly cookingLog: readonly CookingEntry[];
  /** The `cookedAt` of the latest entry. Schema 1 and manifest 1 have only this field, which then implies an entry. */
  readonly lastCookedAt: string | null;
}

export const EMPTY_COOKING_HISTORY: CookingHistory = { cookingLog: [], lastCookedAt: null };

/** The id of an implied entry is its timestamp, so that it is equal in every notebook. */
function getCompleteLog({ cookingLog, lastCookedAt }: CookingHistory): readonly CookingEntry[] {
  if (lastCookedAt === null || cookingLog.some(({ cookedAt }) => cookedAt === lastCookedAt)) return cookingLog;
  return [{ id: lastCookedAt, cookedAt: lastCookedAt, note: null, isDeleted: false }, ...cookingLog];
}

/** Of `entries` with the same id, a tombstone takes precedence. */
function buildHistory(entries: readonly CookingEntry[]): CookingHistory {
  const uniqueEntries = uniqBy(orderBy(entries, 'isDeleted', 'desc'), 'id');
  const cookingLog = orderBy(uniqueEntries, ['cookedAt', 'id'], ['desc', 'desc']);
  return { cookingLog, lastCookedAt: cookingLog.find(({ isDeleted }) => !isDeleted)?.cookedAt ?? null };
}

/** Returns the entries that are not deleted, the most recent first. */
export function listCookingEntries(history: CookingHistory): CookingEntry[] {
  return getCompleteLog(history).filter(({ isDeleted }) => !isDeleted);
}

export function findLatestNoteEntry(history: CookingHistory): CookingEntry | undefined {
  return listCookingEntries(history).find(({ note }) => note !== null);
}

export function addCookingEntry(history: CookingHistory, entry: CookingEntry): CookingHistory {
  return buildHistory([...getCompleteLog(history), entry]);
}

export function deleteCookingEntry(history: CookingHistory, entry: CookingEntry): CookingHistory {
  return addCookingEntry(history, { ...entry, note: null, isDeleted: true });
}

/** Commutative and idempotent. */
export function mergeCookingHistories(local: CookingHistory, remote: CookingHistory): CookingHistory {
  return buildHistory([...getCompleteLog(local), ...getCompleteLog(remote)]);
}
