import type { DecimalMark } from '@domain/measures/format-quantity';

/** ISO 639-1 codes of the languages that have a full lexicon, food names and a translated interface. */
export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DECIMAL_MARKS: Readonly<Record<Language, DecimalMark>> = {
  en: '.',
  de: ',',
  fr: ',',
  es: ',',
  it: ',',
  nl: ',',
};
