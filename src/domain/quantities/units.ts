import { copyLetterCase } from '@domain/text/letter-case';
import { createWordSet } from '@domain/text/word-lists';

import { CONTAINER_UNITS, MASS_UNITS, PORTION_UNITS, VOLUME_UNITS } from './unit-table';

export type Dimension = 'mass' | 'volume';

export interface Unit {
  /** The canonical singular spelling. Two spellings denote the same unit when their keys are equal. */
  readonly key: string;
  /** Null for a unit that counts pieces or containers. */
  readonly dimension: Dimension | null;
  /** Grams or millilitres in one unit; null when `dimension` is null. */
  readonly baseAmount: number | null;
  /** True for a can, a jar and the like, whose size does not change when a recipe is scaled. */
  readonly isContainer: boolean;
  readonly spellings: readonly string[];
}

interface Spelling {
  readonly unit: Unit;
  readonly singular: string;
  readonly plural: string;
}

/** The smallest quantity that is not shown as "1". */
const MIN_PLURAL_QUANTITY = 1.005;

function indexSpellings(): Map<string, Spelling> {
  const spellingsByText = new Map<string, Spelling>();

  function addUnit(entry: string, properties: Partial<Unit>): void {
    const pairs = entry.split(', ').map((pair) => pair.split('/'));
    const spellings = [...new Set(pairs.flat())];
    const [key = ''] = spellings;
    const unit: Unit = { key, dimension: null, baseAmount: null, isContainer: false, spellings, ...properties };
    for (const [singular = '', plural = singular] of pairs) {
      // The first entry of a spelling applies, so "lb, lb/lbs" turns "1 lbs" into "1 lb" and leaves "2 lb" alone.
      if (!spellingsByText.has(singular)) spellingsByText.set(singular, { unit, singular, plural });
      if (!spellingsByText.has(plural)) spellingsByText.set(plural, { unit, singular, plural });
    }
  }

  for (const [baseAmount, entry] of MASS_UNITS) addUnit(entry, { dimension: 'mass', baseAmount });
  for (const [baseAmount, entry] of VOLUME_UNITS) addUnit(entry, { dimension: 'volume', baseAmount });
  for (const entry of CONTAINER_UNITS) addUnit(entry, { isContainer: true });
  for (const entry of PORTION_UNITS) addUnit(entry, {});
  return spellingsByText;
}

const SPELLINGS_BY_TEXT = indexSpellings();

const MULTI_WORD_PREFIXES = new Set(
  [...SPELLINGS_BY_TEXT.keys()].filter((text) => text.includes(' ')).map((text) => text.slice(0, text.indexOf(' '))),
);

/** Every word of every spelling, in lower case. */
export const UNIT_WORDS = createWordSet([...SPELLINGS_BY_TEXT.keys()].join(' '));

function findSpelling(text: string): Spelling | undefined {
  const exactSpelling = SPELLINGS_BY_TEXT.get(text);
  if (exactSpelling !== undefined) return exactSpelling;
  const bareText = (text.includes('.') ? text.replace(/\. ?/g, ' ') : text).trim();
  // A capital T is a tablespoon and a small t a teaspoon. Letter case matters nowhere else.
  return SPELLINGS_BY_TEXT.get(bareText === 'T' ? 'tb' : bareText.toLowerCase());
}

/** Returns the unit that `spelling` denotes, or null if it is not a known unit. */
export function findUnit(spelling: string): Unit | null {
  return findSpelling(spelling)?.unit ?? null;
}

/** Returns whether `lowerCaseWord` is the first of several words in a spelling, as "fl" is in "fl oz". */
export function isUnitPrefix(lowerCaseWord: string): boolean {
  return MULTI_WORD_PREFIXES.has(lowerCaseWord);
}

export function isPluralQuantity(quantity: number): boolean {
  return quantity > MIN_PLURAL_QUANTITY;
}

/** Returns `unitText` in the number that agrees with `quantity`. An unknown unit is returned unchanged. */
export function inflectUnit(unitText: string, quantity: number): string {
  const spelling = findSpelling(unitText);
  if (spelling === undefined) {
    // The unit may follow a modifier, as in "heaped teaspoon".
    const nextWordIndex = unitText.indexOf(' ') + 1;
    if (nextWordIndex === 0) return unitText;
    return unitText.slice(0, nextWordIndex) + inflectUnit(unitText.slice(nextWordIndex), quantity);
  }
  if (spelling.singular === spelling.plural) return unitText;
  return copyLetterCase(unitText, isPluralQuantity(quantity) ? spelling.plural : spelling.singular);
}
