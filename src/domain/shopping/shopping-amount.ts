import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { type Unit, UNITS } from '@domain/measures/unit';
import { findMeasuresEnd, readInitialAmount } from '@domain/parsing/ingredient-line/text-queries';
import { readUnit } from '@domain/parsing/tokens/read-unit';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { findUnit } from '@domain/parsing/tokens/unit-text';
import { memoizeRecent } from '@domain/text/memoize-recent';

import { getItemKey } from './item-key';

/** An amount of a product. A null `quantity` is an unspecified amount. */
export interface ShoppingAmount {
  readonly quantity: number | null;
  /** May start with the size of one pack or piece, as in "× 400 g tins" and "× 150 g". */
  readonly unit: string | null;
  /** The quantity rests on the density of the food. */
  readonly isApproximate?: boolean;
}

interface UnitParts {
  /** Null if the lexicon lacks it. */
  readonly knownUnit: Unit | null;
  /** Equal for all spellings of one unit. Empty for a size that no unit follows. */
  readonly key: string;
  readonly sizeKey: string | null;
  /** The unit without its size and its modifiers. */
  readonly spelling: string;
}

export const UNSPECIFIED_AMOUNT: ShoppingAmount = { quantity: null, unit: null };

const SIZE_PREFIX = '× ';
const COUNT_UNIT: UnitParts = { knownUnit: UNITS.piece, key: UNITS.piece.key, sizeKey: null, spelling: '' };

/** Fewer digits than a double holds, so that 0.1 + 0.2 is 0.3. */
const SUM_PRECISION = 12;

export function createSizedUnit(size: string, unit: string | null): string {
  return SIZE_PREFIX + (unit === null ? size : `${size} ${unit}`);
}

export function isBareCount({ quantity, unit }: ShoppingAmount): boolean {
  return quantity !== null && unit === null;
}

/** Returns one key for "15-ounce", "15 oz" and "15oz". */
function getSizeKey(size: string): string {
  const amount = readInitialAmount(size);
  return amount?.unit ? `${amount.quantity} ${amount.unit.key}` : getItemKey(size);
}

export const splitUnit = memoizeRecent(
  (unit: string | null): UnitParts => {
    if (unit === null) return COUNT_UNIT;
    const sizeEnd = unit.startsWith(SIZE_PREFIX)
      ? SIZE_PREFIX.length + findMeasuresEnd(unit.slice(SIZE_PREFIX.length))
      : 0;
    const sizeKey = sizeEnd === 0 ? null : getSizeKey(unit.slice(SIZE_PREFIX.length, sizeEnd));
    const unitText = unit.slice(sizeEnd).trimStart();
    const line = createTokenLine(unitText);
    const knownUnit = findUnit(unitText, line.lexicon);
    if (knownUnit === null) return { knownUnit, key: getItemKey(unitText), sizeKey, spelling: unitText };

    const spellingIndex = readUnit(line, 0)?.spellingIndex ?? 0;
    // A large tin and a small tin are different packs, whereas a large bunch and a small bunch are two bunches.
    const modifierKey = knownUnit.kind === 'container' ? getItemKey(line.getText(0, spellingIndex)) : '';
    return { knownUnit, key: modifierKey + knownUnit.key, sizeKey, spelling: line.getText(spellingIndex) };
  },
  (unit) => (unit === null ? '' : ` ${unit}`),
);

/** An amount without a pack size has that of the `sizedUnits` of its kind, if they agree on one. */
function getSumKey({ quantity, unit }: ShoppingAmount, sizedUnits: readonly UnitParts[]): string {
  const { key, sizeKey } = splitUnit(unit);
  const sizeKeys = uniq(sizedUnits.filter((parts) => parts.key === key).map((parts) => parts.sizeKey));
  return [quantity === null, key, sizeKeys.length === 1 ? sizeKeys[0] : sizeKey].join();
}

function chooseUnit(amounts: readonly ShoppingAmount[]): string | null {
  const unit = (amounts.find((amount) => splitUnit(amount.unit).sizeKey !== null) ?? amounts[0])?.unit ?? null;
  const { sizeKey, spelling } = splitUnit(unit);
  if (unit === null || sizeKey !== null) return unit;
  const modifiers = unit.slice(0, -spelling.length).toLowerCase();
  return amounts.every((amount) => amount.unit?.toLowerCase().startsWith(modifiers)) ? unit : spelling;
}

function sumEqualUnits(amounts: readonly ShoppingAmount[]): ShoppingAmount {
  const total = sumBy(amounts, ({ quantity }) => quantity ?? 0);
  return {
    quantity: total === 0 ? null : Number(total.toPrecision(SUM_PRECISION)),
    unit: chooseUnit(amounts),
    ...(amounts.some(({ isApproximate }) => isApproximate) && { isApproximate: true }),
  };
}

/** Returns one total for each unit and pack size, in the order of first use. */
export function sumAmounts(amounts: readonly ShoppingAmount[]): readonly ShoppingAmount[] {
  if (amounts.length < 2) return amounts;
  const sizedUnits = uniq(amounts.map(({ unit }) => splitUnit(unit)).filter(({ sizeKey }) => sizeKey !== null));
  return Object.values(groupBy(amounts, (amount) => getSumKey(amount, sizedUnits))).map(sumEqualUnits);
}
