import type { Language } from './language';

/** The word that an import adds to a repeated title. A merge ignores all of them, because the interface language can change. */
export const IMPORT_MARKS = {
  en: 'imported',
  de: 'importiert',
  fr: 'importée',
  es: 'importada',
  it: 'importata',
  nl: 'geïmporteerd',
} as const satisfies Record<Language, string>;

export type ImportMark = (typeof IMPORT_MARKS)[Language];
