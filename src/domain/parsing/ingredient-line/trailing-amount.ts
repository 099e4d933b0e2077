import dropRightWhile from 'lodash/dropRightWhile';

import type { UnitKey } from '@domain/measures/unit';

import { findCountedNoun } from './counted-noun';
import { MAX_BARE_COUNT } from './food-count';
import { formatNote } from './format-ingredient';
import { splitNote } from './split-note';
import { listWordSpans, readWordSpan, type WordRole } from './word-spans';
import { type AmountSpan, readAmount } from '../tokens/read-amount';
import { readCountUnit, readUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

/** More words before a final amount are a sentence, whose order must stay. */
const MAX_NAME_WORD_COUNT = 7;
const REMARK_ROLES = new Set<WordRole>(['connector', 'noteStart', 'separator', 'brackets']);
const NOTE_ROLES = new Set<WordRole>(['noteStart', 'separator', 'brackets', 'preparation', 'adverb']);
/** Units that may follow any food: "thyme sprigs". */
const TRAILING_UNIT_KEYS = new Set<UnitKey>(['sprig', 'slice', 'rasher']);

/** Where a food's description follows it, that may stand between the food and its `amount`: "Uova medie 3". */
function isDescribedFood(name: TokenLine, amount: AmountSpan): boolean {
  if (name.lexicon.words.headPosition === 'last') return false;
  const [mention] = name.listFoods();
  if (mention?.startIndex !== 0 || (amount.unit === null && !mention.food.isCountable)) return false;
  return !name.hasBefore(name.length, 'labelWords', 'boundaryWords', 'partitives', 'sizePrefixes');
}

/** A bare number may belong to the name, as in "omega 3" and "nappies size 4". */
function isCountAfter(text: TokenLine, { quantity }: AmountSpan): boolean {
  const { name } = splitNote(text);
  return (
    quantity <= MAX_BARE_COUNT &&
    (name.hasFoodBefore(name.length) || findCountedNoun(name, 0)?.end === name.tokens.at(-1)?.end)
  );
}

/** Moves an amount that only a size and a note may follow: "flour (200 g)", "milk x3", "onions - 2 large, sliced". */
export function moveAmountBeforeName(line: TokenLine): string | null {
  const firstIndex = line.tokens.findIndex(({ kind }, index) => kind === 'number' && readAmount(line, index));
  // In "tuna (5 oz), 2 cans" the brackets belong to the name.
  const laterIndex = line.skip(line.skipBrackets(line.indexOf('(', 0, firstIndex)), ',:-x×');
  const numberIndex = line.isNumber(laterIndex) ? laterIndex : firstIndex;
  const amount = numberIndex > 0 ? readAmount(line, numberIndex) : null;
  if (amount === null || amount.terms !== null) return null;

  const startIndex = line.isMultiplicationSign(numberIndex - 1) ? numberIndex - 1 : numberIndex;
  const name = line.slice(0, line.skipBack(startIndex, ':-,('));
  if (
    !name.tokens.some(({ kind }) => kind === 'word') ||
    (line.isAttached(startIndex) && !line.hasBefore(startIndex, '(:'))
  )
    return null;

  // A length may describe a piece: "ginger - 1 inch piece".
  const { endIndex } = (amount.unit?.kind === 'length' && readCountUnit(line, amount.endIndex)) || amount;
  const hasMultiplier = startIndex < numberIndex || line.isMultiplicationSign(endIndex);
  const rest = line.slice(line.skipMultiplicationSign(endIndex));
  const sizeEndIndex = listWordSpans(rest).find(({ role }) => role !== 'size')?.startIndex ?? rest.length;
  const note = rest.slice(rest.skip(sizeEndIndex, 'countMarkers', '.', 'pluralMarkers', ')'));
  // Brackets that hold more than the amount are a remark.
  const openIndex = line.tokens.findLastIndex(({ key }, index) => key === '(' && index < startIndex);
  const closeIndex = line.skipBrackets(openIndex);
  if (closeIndex > startIndex && (openIndex < name.length || closeIndex > line.length - note.length)) return null;
  if (note.length > 0 && !NOTE_ROLES.has(readWordSpan(note, 0).role)) return null;

  const words = dropRightWhile(listWordSpans(name), { role: 'brackets' });
  const isSentence = words.length > MAX_NAME_WORD_COUNT || words.some(({ role }) => REMARK_ROLES.has(role));
  const isAmount = amount.unit !== null || line.hasBefore(startIndex, ':-') || isCountAfter(name, amount);
  if (!hasMultiplier && (isSentence || !isAmount) && !isDescribedFood(name, amount)) return null;
  const amountText = line.getText(numberIndex, endIndex) + (amount.unit ? '' : ' ×');
  const noteText = formatNote(note.getText(note.skip(0, ',;:-')));
  const nameParts = [name.getText(), rest.getText(0, sizeEndIndex)];
  if (line.lexicon.words.headPosition === 'last') nameParts.reverse();
  return `${amountText} ${nameParts.join(' ').trim()}${noteText}`;
}

/** Splits "large garlic cloves" into the unit "large cloves" and the name "garlic". Returns null for other names. */
export function splitTrailingUnit(name: TokenLine): { readonly unit: string; readonly name: string } | null {
  const unitIndex = name.length - 1;
  const unit = readUnit(name, unitIndex)?.unit;
  if (unit === undefined || name.isAttached(unitIndex)) return null;
  const isUnit = TRAILING_UNIT_KEYS.has(unit.key) || name.skipBack(name.length, 'productsWithUnit') < unitIndex;
  const nameIndex = name.skip(0, 'unitModifiers', 'unitModifiers');
  if (!isUnit || nameIndex >= unitIndex || name.tokens.some(({ kind }) => kind === 'number')) return null;
  // The count of "2 lemons in slices" is one of lemons.
  if (name.includes('boundaryWords', 0, unitIndex)) return null;
  const modifierCount = name.isAttached(nameIndex) ? 0 : nameIndex;
  return {
    unit: `${name.getText(0, modifierCount)} ${name.getText(unitIndex)}`.trim(),
    name: name.getText(modifierCount, unitIndex),
  };
}
