import type { Language } from '@domain/languages/language';

import { dutchStrings } from './catalogues/dutch';
import { englishStrings, type Strings } from './catalogues/english';
import { frenchStrings } from './catalogues/french';
import { germanStrings } from './catalogues/german';
import { italianStrings } from './catalogues/italian';
import { spanishStrings } from './catalogues/spanish';

export type { Strings };

/** The imports are lazy (see babel.config.js), so a getter evaluates its catalogue on first use. */
export const CATALOGUES: Readonly<Record<Language, Strings>> = {
  get en() {
    return englishStrings;
  },
  get de() {
    return germanStrings;
  },
  get fr() {
    return frenchStrings;
  },
  get es() {
    return spanishStrings;
  },
  get it() {
    return italianStrings;
  },
  get nl() {
    return dutchStrings;
  },
};

/** Each language is named in itself, so that a cook finds it whatever the interface language is. */
export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  nl: 'Nederlands',
};
