import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { type Unit, UNITS } from '@domain/measures/unit';
import { skipMeasures } from '@domain/parsing/ingredient-line/sizes';
import { readSimpleAmount } from '@domain/parsing/tokens/read-amount';
import { createTokenLine, type TokenLine } from '@domain/parsing/tokens/token-line';
import { getFinalUnit, inflectUnit } from '@domain/parsing/tokens/unit-text';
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
  readonly modifierKey?: string;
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
function getSizeKey(size: TokenLine): string {
  const amount = readSimpleAmount(size, 0);
  return amount?.unit ? `${amount.quantity} ${amount.unit.key}` : getItemKey(size.getText());
}

export const splitUnit = memoizeRecent(
  (unit: string | null): UnitParts => {
    if (unit === null) return COUNT_UNIT;
    const line = createTokenLine(unit);
    const unitIndex = unit.startsWith(SIZE_PREFIX) ? skipMeasures(line, 1) : 0;
    const sizeKey = unitIndex === 0 ? null : getSizeKey(line.slice(1, unitIndex));
    const unitText = line.getText(unitIndex);
    const match = getFinalUnit(unitText);
    if (match?.startIndex !== 0) return { knownUnit: null, key: getItemKey(unitText), sizeKey, spelling: unitText };

    // The plural gives "kleines Glas" and "kleine Gläser" one key.
    const modifierKey = match.modifiers && getItemKey(getFinalUnit(inflectUnit(unitText, 2))?.modifiers ?? '');
    // A large tin and a small tin are different packs, whereas a large bunch and a small bunch are two bunches.
    const key = (match.unit.kind === 'container' ? modifierKey : '') + match.unit.key;
    const spelling = match.line.getText(match.spellingIndex, match.line.skip(match.spellingEndIndex, '.'));
    return { knownUnit: match.unit, key, sizeKey, modifierKey, spelling };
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
  const { sizeKey, modifierKey, spelling } = splitUnit(unit);
  if (unit === null || sizeKey !== null) return unit;
  return amounts.every((amount) => splitUnit(amount.unit).modifierKey === modifierKey) ? unit : spelling;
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
