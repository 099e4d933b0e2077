import type { UnitKey } from '@domain/measures/unit';
import type { PhraseList } from '@domain/text/phrase-index';

/** The words in which a language writes amounts. */
export interface MeasureWords {
  /** The spellings of each unit. "cup/cups" is a singular with its plural, so a slash within one is "⁄". */
  readonly units: Readonly<Partial<Record<UnitKey, PhraseList>>>;
  /** Each phrase is followed by its value: "two 2, half 1/2". */
  readonly numbers: PhraseList;
  /** Numbers that multiply the one before them, in the notation of `numbers`: "dozen 12". */
  readonly multipliers: PhraseList;

  /** Spellings whose point ends no sentence, for a language that capitalises its nouns: "gr". */
  readonly pointedUnits?: PhraseList;
  /** Indefinite articles, which may stand for 1. */
  readonly articles: PhraseList;
  /** Endings of an ordinal or a fraction in digits: "1st", "1/4th". */
  readonly ordinalSuffixes: PhraseList;
  /** Words between a number and its unit: "heaped", "large". */
  readonly unitModifiers: PhraseList;
  /** Words between an amount and its food: "of". */
  readonly partitives: PhraseList;
  /** "To", between the bounds of a range. */
  readonly rangeWords: PhraseList;
  /** "Or". */
  readonly alternativeWords: PhraseList;
  /** "And". */
  readonly conjunctions: PhraseList;
  /** "Plus". */
  readonly additionWords: PhraseList;
  /** "Minus". */
  readonly subtractionWords?: PhraseList;
  /** "About". */
  readonly approximations: PhraseList;
}
