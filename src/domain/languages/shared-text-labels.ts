import { createDurationFormatter, type DurationFormatter } from '@domain/measures/format-duration';
import type { DecimalMark } from '@domain/measures/format-quantity';

import { DECIMAL_MARKS, type Language } from './language';

/** The words of a recipe that is shared as text. It is written in one language, and read back in any. */
export interface SharedTextLabels {
  /** Precedes the factor of a recipe that was scaled when it was shared. */
  readonly scale: string;
  readonly servings: string;
  readonly yield: string;
  readonly prepTime: string;
  readonly cookTime: string;
  readonly waitingTime: string;
  readonly source: string;
  readonly ingredientsHeading: string;
  readonly stepsHeading: string;
  readonly notesHeading: string;
  /** The last line, which identifies the language. */
  readonly signature: string;
  readonly decimalMark: DecimalMark;
  /** Must use units of the time lexicon, so that `parseWholeDuration` reads the result back. */
  readonly formatDuration: DurationFormatter;
}

/** The words of the amounts that follow a name on the shopping list. They must be in the lexicon. */
export interface AmountLabels {
  readonly unspecified: string;
  readonly countUnit: string;
  readonly decimalMark: DecimalMark;
}

export const SHARED_TEXT_LABELS: Readonly<Record<Language, SharedTextLabels>> = {
  en: {
    scale: 'Scaled from the original',
    servings: 'Servings',
    yield: 'Yield',
    prepTime: 'Prep time',
    cookTime: 'Cook time',
    waitingTime: 'Waiting time',
    source: 'Source',
    ingredientsHeading: 'INGREDIENTS',
    stepsHeading: 'METHOD',
    notesHeading: 'NOTES',
    signature: 'Shared from Hobnote',
    decimalMark: DECIMAL_MARKS.en,
    formatDuration: createDurationFormatter('hr', 'min', 'sec'),
  },
  de: {
    scale: 'Umgerechnet vom Original',
    servings: 'Portionen',
    yield: 'Ergibt',
    prepTime: 'Arbeitszeit',
    cookTime: 'Garzeit',
    waitingTime: 'Ruhezeit',
    source: 'Quelle',
    ingredientsHeading: 'ZUTATEN',
    stepsHeading: 'ZUBEREITUNG',
    notesHeading: 'NOTIZEN',
    signature: 'Geteilt über Hobnote',
    decimalMark: DECIMAL_MARKS.de,
    formatDuration: createDurationFormatter('Std.', 'Min.', 'Sek.'),
  },
  // A label ends in the space that French sets before its colon.
  fr: {
    scale: 'Par rapport à l’original ',
    servings: 'Portions ',
    yield: 'Pour ',
    prepTime: 'Temps de préparation ',
    cookTime: 'Temps de cuisson ',
    waitingTime: 'Temps de repos ',
    source: 'Source ',
    ingredientsHeading: 'INGRÉDIENTS',
    stepsHeading: 'PRÉPARATION',
    notesHeading: 'NOTES',
    signature: 'Partagé depuis Hobnote',
    decimalMark: DECIMAL_MARKS.fr,
    formatDuration: createDurationFormatter('h', 'min', 'sec'),
  },
  es: {
    scale: 'Respecto al original',
    servings: 'Raciones',
    yield: 'Rinde',
    prepTime: 'Tiempo de preparación',
    cookTime: 'Tiempo de cocción',
    waitingTime: 'Tiempo de reposo',
    source: 'Fuente',
    ingredientsHeading: 'INGREDIENTES',
    stepsHeading: 'PREPARACIÓN',
    notesHeading: 'NOTAS',
    signature: 'Compartido desde Hobnote',
    decimalMark: DECIMAL_MARKS.es,
    formatDuration: createDurationFormatter('h', 'min', 'seg'),
  },
  it: {
    scale: 'Rispetto all’originale',
    servings: 'Porzioni',
    yield: 'Resa',
    prepTime: 'Tempo di preparazione',
    cookTime: 'Tempo di cottura',
    waitingTime: 'Tempo di riposo',
    source: 'Fonte',
    ingredientsHeading: 'INGREDIENTI',
    stepsHeading: 'PREPARAZIONE',
    notesHeading: 'ANNOTAZIONI',
    signature: 'Condiviso da Hobnote',
    decimalMark: DECIMAL_MARKS.it,
    formatDuration: createDurationFormatter('h', 'min', 'sec'),
  },
  nl: {
    scale: 'Omgerekend van het origineel',
    servings: 'Porties',
    yield: 'Goed voor',
    prepTime: 'Voorbereidingstijd',
    cookTime: 'Kooktijd',
    waitingTime: 'Wachttijd',
    source: 'Bron',
    ingredientsHeading: 'INGREDIËNTEN',
    stepsHeading: 'BEREIDING',
    notesHeading: 'NOTITIES',
    signature: 'Gedeeld vanuit Hobnote',
    decimalMark: DECIMAL_MARKS.nl,
    formatDuration: createDurationFormatter('uur', 'min', 'sec'),
  },
};

export const AMOUNT_LABELS: Readonly<Record<Language, AmountLabels>> = {
  en: { unspecified: 'some', countUnit: 'pc', decimalMark: DECIMAL_MARKS.en },
  de: { unspecified: 'etwas', countUnit: 'Stück', decimalMark: DECIMAL_MARKS.de },
  fr: { unspecified: 'un peu', countUnit: 'pièce', decimalMark: DECIMAL_MARKS.fr },
  es: { unspecified: 'un poco', countUnit: 'unidad', decimalMark: DECIMAL_MARKS.es },
  it: { unspecified: 'un po’', countUnit: 'pezzo', decimalMark: DECIMAL_MARKS.it },
  nl: { unspecified: 'een beetje', countUnit: 'stuk', decimalMark: DECIMAL_MARKS.nl },
};
