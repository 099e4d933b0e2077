import upperFirst from 'lodash/upperFirst';

import type { ExtraField, HeadingLine } from '@domain/recipes/content/raw-recipe';

import { removeExtension } from '../containers/file-paths';

const DEFAULT_BEST_RATING = 5;
const MAX_EPOCH_MS = Date.UTC(2100, 0, 1);
const DATE_TIME = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d)?)(?:\.\d+)? ?(?:Z|([+-]\d\d):?(\d\d))?)?$/;

/** A `rating` of 0 means that the recipe is not rated. */
export function createRatingField(rating: number, bestRating = 0): ExtraField {
  const text = rating > 0 ? `${Number(rating.toFixed(2))}/${bestRating || DEFAULT_BEST_RATING}` : '';
  return { label: 'rating', text };
}

/** The source field holds `url` where there is one. This keeps a `name` that says more than the URL's host. */
export function createSourceNameField(name: string, url: string): ExtraField {
  const isRedundant = url === '' || url.toLowerCase().includes(name.toLowerCase());
  return { label: 'source', text: isRedundant ? '' : name };
}

/** Returns `epochMs` as ISO 8601 in UTC, or null if it is not a plausible creation time. */
export function formatTimestamp(epochMs: number): string | null {
  return epochMs > 0 && epochMs < MAX_EPOCH_MS ? new Date(epochMs).toISOString() : null;
}

/** Reads a date with an optional time, as UTC unless it has an offset. Engines agree only on the strict ISO form. */
export function parseTimestamp(text: string): string | null {
  const [, date, time = '00:00', offsetHours = '+00', offsetMinutes = '00'] = DATE_TIME.exec(text) ?? [];
  return date === undefined ? null : formatTimestamp(Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`));
}

/** Returns `lines` under `heading`, unless either is empty. */
export function addHeading<Line>(heading: string | null, lines: readonly Line[]): readonly (Line | HeadingLine)[] {
  return heading && lines.length > 0 ? [{ heading }, ...lines] : lines;
}

/** Returns "Leek soup" for "Leek soup.txt" and "leek-soup.md". */
export function convertFileNameToTitle(fileName: string): string {
  const name = removeExtension(fileName);
  return upperFirst(name.includes(' ') ? name : name.replace(/[-_]/g, ' '));
}
