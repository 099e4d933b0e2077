import once from 'lodash/once';

import { type Language, LANGUAGES } from '@domain/languages/language';
import { getLexicon, type Lexicon } from '@domain/languages/lexicon';
import { ALL_WORDS } from '@domain/languages/word-lists';
import { listUnitEntries } from '@domain/languages/word-values';
import { type DecimalMark, formatQuantityRange } from '@domain/measures/format-quantity';
import type { Measure, QuantityRange } from '@domain/measures/measure';
import { isCountUnit, type Unit } from '@domain/measures/unit';
import { memoizeRecent } from '@domain/text/memoize-recent';
import { applyTextEdits } from '@domain/text/text-edits';

import { getGrammaticalNumber, inflectPair, replaceWords } from './inflect-words';
import { readUnit, type UnitMatch } from './read-unit';
import { createTokenLine, type TokenLine } from './token-line';

/** A quantity with its unit as the cook wrote it. */
export interface WrittenAmount extends QuantityRange {
  readonly unit: string | null;
  /** See `formatQuantityRange`. */
  readonly isTyped?: boolean;
}

const INCH_MARK = /^["”″]/;

/** The spellings that have no plural in another language than English: "2 Liter", "250 gram". */
const getForeignInvariableUnits = once((): ReadonlySet<string> => {
  const entries = ALL_WORDS.filter((words) => words !== getLexicon('en').words).flatMap(listUnitEntries);
  return new Set(entries.filter(([, { singular, plural }]) => singular === plural).map(([spelling]) => spelling));
});

/** Returns the unit that ends `unitText`, as "tin" does in "× 400 g tin". */
function readFinalUnit(unitText: string, recipeLexicon?: Lexicon): (UnitMatch & { readonly line: TokenLine }) | null {
  // Every lexicon has all units, but only its own modifiers.
  const hasModifier = (language: Language): boolean =>
    unitText.includes(' ') && createTokenLine(unitText, language).includes('unitModifiers');
  const line = createTokenLine(unitText, recipeLexicon?.language ?? LANGUAGES.find(hasModifier) ?? 'en');
  const firstMatch = readUnit(line, 0);
  const isWhole = firstMatch !== null && line.skip(firstMatch.endIndex, '.') === line.length;
  const match = isWhole ? firstMatch : readUnit(line, line.length - 1);
  return match && { ...match, line };
}

/** Memoised, because each shown line asks several times about one of a few dozen spellings. */
export const getFinalUnit = memoizeRecent(readFinalUnit, (unitText, lexicon?) => `${lexicon?.language} ${unitText}`);

/** Returns the unit that all of `unitText` denotes, such as "Tbsp." or "heaped teaspoons", or null. */
export function findUnit(unitText: string | null, lexicon?: Lexicon): Unit | null {
  const match = unitText === null ? null : getFinalUnit(unitText, lexicon);
  return match?.startIndex === 0 ? match.unit : null;
}

/**
 * Returns `unitText` in the number that agrees with `quantity`. An unknown unit is returned unchanged. Without `lexicon`,
 * so is one whose plural depends on the language, such as "liter".
 */
export function inflectUnit(unitText: string, quantity: number, lexicon?: Lexicon): string {
  const match = getFinalUnit(unitText, lexicon);
  if (match === null) return unitText;
  const { line, unit, spellingIndex, spellingEndIndex, spelling } = match;
  // The "pound" of "2 × 3-pound" agrees with its own number.
  if (!isCountUnit(unit) && line.tokens.some(({ kind }) => kind === 'number')) return unitText;
  const edits = line.tokens.flatMap((_, index) => inflectPair(line, index, 'adjectivePairs', quantity) ?? []);
  const form = spelling[getGrammaticalNumber(quantity)];
  const agrees = form === (spelling.isPlural ? spelling.plural : spelling.singular);
  if (!agrees && (lexicon || spelling.isPlural || !getForeignInvariableUnits().has(spelling.singular)))
    edits.push(replaceWords(line, spellingIndex, line.skip(spellingEndIndex, '.'), form));
  return applyTextEdits(unitText, edits);
}

/** Returns quantity and unit for reading, with the unit exactly as `amount` spells it. */
export function joinQuantityAndUnit(amount: WrittenAmount, decimalMark?: DecimalMark, lexicon?: Lexicon): string {
  const { quantity, unit } = amount;
  if (quantity === null || unit === null) return unit ?? formatQuantityRange(amount, null, decimalMark);
  return formatQuantityRange(amount, findUnit(unit, lexicon), decimalMark) + (INCH_MARK.test(unit) ? unit : ` ${unit}`);
}

/** Like `joinQuantityAndUnit`, with the unit inflected as by `inflectUnit`. */
export function formatWrittenAmount(amount: WrittenAmount, decimalMark?: DecimalMark, lexicon?: Lexicon): string {
  const { quantity, quantityMax } = amount;
  const unit = amount.unit && inflectUnit(amount.unit, quantityMax ?? quantity ?? 1, lexicon);
  return joinQuantityAndUnit({ quantity, quantityMax, unit }, decimalMark, lexicon);
}

/** Returns a computed `measure` for reading, such as "250 g" or "2 cups". */
export function formatMeasure({ quantity, quantityMax, unit }: Measure, decimalMark?: DecimalMark): string {
  return formatWrittenAmount({ quantity, quantityMax, unit: unit.key }, decimalMark);
}
