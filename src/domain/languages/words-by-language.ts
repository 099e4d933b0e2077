import type { Language } from './language';
import type { LanguageWords } from './word-types/language-words';
import { DUTCH_WORDS } from './words/dutch';
import { ENGLISH_WORDS } from './words/english';
import { FRENCH_WORDS } from './words/french';
import { GERMAN_WORDS } from './words/german';
import { ITALIAN_WORDS } from './words/italian';
import { SPANISH_WORDS } from './words/spanish';

export const WORDS_BY_LANGUAGE: Readonly<Record<Language, LanguageWords>> = {
  en: ENGLISH_WORDS,
  de: GERMAN_WORDS,
  fr: FRENCH_WORDS,
  es: SPANISH_WORDS,
  it: ITALIAN_WORDS,
  nl: DUTCH_WORDS,
};
