import { NUMBER_WORD_PATTERN } from '@domain/quantities/number-words';
import { NUMERAL_PATTERN } from '@domain/quantities/parse-number';
import { type AmountMatch, readAmount, readUnit } from '@domain/quantities/read-amount';
import { skipMeasures, skipSizePrefix } from '@domain/quantities/skip-measures';
import { skipPattern } from '@domain/text/scan-text';

import { isCountableNoun } from './inflect-name';
import type { IngredientContent } from './ingredient';
import { SIZE_WORDS } from './ingredient-words';

/** An amount inside a name or a note. `text.slice(start, end)` is its number and its unit. */
export interface SecondAmount {
  readonly start: number;
  readonly end: number;
  readonly quantity: number;
  readonly quantityMax: number | null;
  /** The unit as written; null for a count, as in "(about 2 lemons)". */
  readonly unit: string | null;
}

/** The text on each side of a number, as far as the nearest bracket, comma or semicolon. */
interface Clause {
  readonly before: string;
  readonly after: string;
}

const NUMBER_START = new RegExp(String.raw`(?<=^|[ (/[|+~≈=])\.?${NUMERAL_PATTERN}`, 'g');
const CLAUSE_SEPARATOR = /[()[\];]|, /;
const MAX_CLAUSE_LENGTH = 60;

/** Text that makes the next amount the size of one piece, as in "cut into 50 g" and "two 6 oz". */
const SIZE_WORD_BEFORE = new RegExp(
  String.raw`\b(?:each|into|per|every)\b|(?:\b(?:an?|${NUMBER_WORD_PATTERN})|(?:\b|\d)x|×) ?$`,
  'i',
);
const SIZE_WORD_AFTER = /\b(?:each|ea|apiece|a piece|per|size|sized|capacity|portions?)\b/i;
const TOTAL_WORD = /\b(?:total|in all|altogether)\b/i;
const ALTERNATIVE_WORD = /^\D*\b(?:or|plus|with|in)\b/i;
const CLOSING_BRACKET = /\)? ?/y;
const BRACKETS = / ?\([^()]*\)/y;

/** From this quantity on, "C" means degrees Celsius and not cups. */
const MIN_CELSIUS = 20;
const MAX_COUNTED_WORD_COUNT = 3;

function getClause(text: string, start: number, end: number): Clause {
  return {
    before:
      text
        .slice(Math.max(start - MAX_CLAUSE_LENGTH, 0), start)
        .split(CLAUSE_SEPARATOR)
        .at(-1) ?? '',
    after: text.slice(end, end + MAX_CLAUSE_LENGTH).split(CLAUSE_SEPARATOR, 1)[0] ?? '',
  };
}

/** Returns whether a number without a unit counts food, as opposed to minutes, degrees or a grade. */
function isFoodCount({ before, after }: Clause): boolean {
  if (after === '') return /^(?:about|approx\.?|approximately|around|roughly) $/i.test(before);
  const [textAfterNumber, ...words] = after.toLowerCase().split(' ', MAX_COUNTED_WORD_COUNT + 1);
  return textAfterNumber === '' && (SIZE_WORDS.has(words[0] ?? '') || words.some(isCountableNoun));
}

/** Returns whether the measures at `start` describe a container or a piece, as in "14 oz can" and "(50 g) pieces". */
function precedesCountUnit(text: string, start: number): boolean {
  const measuresEnd = skipMeasures(text, start);
  return (
    measuresEnd > start && readUnit(text, skipPattern(CLOSING_BRACKET, text, measuresEnd))?.unit.dimension === null
  );
}

function isScalable(text: string, start: number, amount: AmountMatch, isInContainer: boolean): boolean {
  const clause = getClause(text, start, amount.end);
  if (amount.unitMatch === null) {
    if (skipMeasures(text, start) > start || !isFoodCount(clause)) return false;
  } else if (amount.quantity >= MIN_CELSIUS && /^c\.?$/i.test(text.slice(amount.unitMatch.start, amount.end))) {
    return false;
  }
  if (TOTAL_WORD.test(clause.before) || TOTAL_WORD.test(clause.after)) return true;
  if (SIZE_WORD_BEFORE.test(clause.before) || SIZE_WORD_AFTER.test(clause.after)) return false;
  return !precedesCountUnit(text, start) && (!isInContainer || ALTERNATIVE_WORD.test(clause.before));
}

/** Returns the index after the size of one piece that starts a counted name: "(6 oz) fillets", "x 150g steaks". */
function skipLeadingSize(name: string): number {
  const sizeStart = skipSizePrefix(name);
  const sizeEnd = skipMeasures(name, sizeStart);
  return sizeEnd > sizeStart ? skipPattern(BRACKETS, name, sizeEnd) : 0;
}

/**
 * Returns the amounts in `ingredient[field]` that grow with the recipe, in order: "(200 g)", "/7oz", "plus 1 tbsp".
 * The size of a can or of one piece is not among them, and neither is a length, a time or a temperature.
 */
export function findSecondAmounts(ingredient: IngredientContent, field: 'name' | 'note'): SecondAmount[] {
  const text = ingredient[field] ?? '';
  const amounts: SecondAmount[] = [];
  const isInContainer = readUnit(ingredient.unit ?? '', 0)?.unit.isContainer ?? false;

  NUMBER_START.lastIndex = field === 'name' && ingredient.unit === null ? skipLeadingSize(text) : 0;
  for (let match = NUMBER_START.exec(text); match !== null; match = NUMBER_START.exec(text)) {
    const amount = readAmount(text, match.index);
    if (amount === null) continue;
    NUMBER_START.lastIndex = amount.end;
    if (!isScalable(text, match.index, amount, isInContainer)) continue;

    const { quantity, quantityMax, unitMatch, end } = amount;
    const unit = unitMatch === null ? null : text.slice(unitMatch.start, end);
    amounts.push({ start: match.index, end, quantity, quantityMax, unit });
  }
  return amounts;
}
