import { getItemKey } from '@domain/ingredients/item-key';
import { readAmount, readUnit } from '@domain/quantities/read-amount';
import { skipMeasures } from '@domain/quantities/skip-measures';

/** An amount of a product. A null `quantity` is an unspecified amount. */
export interface ShoppingAmount {
  readonly quantity: number | null;
  /** May start with the size of one pack or piece, as in "× 400 g tins" and "× 150 g". */
  readonly unit: string | null;
}

interface UnitParts {
  /** Equal for all spellings of one unit. Empty for a size that no unit follows. */
  readonly key: string;
  readonly sizeKey: string | null;
  /** The unit without its size and its modifiers. */
  readonly spelling: string;
}

const SIZE_PREFIX = '× ';
const COUNT_UNIT: UnitParts = { key: 'piece', sizeKey: null, spelling: '' };

/** Fewer digits than a double holds, so that 0.1 + 0.2 is 0.3. */
const SUM_PRECISION = 12;

export function createSizedUnit(size: string, unit: string | null): string {
  return SIZE_PREFIX + (unit === null ? size : `${size} ${unit}`);
}

/** Returns one key for "15-ounce", "15 oz" and "15oz". */
function getSizeKey(size: string): string {
  const amount = readAmount(size.replace(/-(?=\D)/g, ' '), 0);
  return amount?.unitMatch ? `${amount.quantity} ${amount.unitMatch.unit.key}` : getItemKey(size);
}

function splitUnit(unit: string | null): UnitParts {
  if (unit === null) return COUNT_UNIT;
  const sizeEnd = unit.startsWith(SIZE_PREFIX) ? skipMeasures(unit, SIZE_PREFIX.length) : 0;
  const sizeKey = sizeEnd === 0 ? null : getSizeKey(unit.slice(SIZE_PREFIX.length, sizeEnd));
  const unitText = unit.slice(sizeEnd).trimStart();
  const unitMatch = readUnit(unitText, 0);
  return unitMatch?.end === unitText.length
    ? { key: unitMatch.unit.key, sizeKey, spelling: unitText.slice(unitMatch.spellingStart) }
    : { key: getItemKey(unitText), sizeKey, spelling: unitText };
}

/** Returns the sum of two amounts, or null if their units or their pack sizes differ. */
function sumAmounts(first: ShoppingAmount, second: ShoppingAmount): ShoppingAmount | null {
  if (first.quantity === null || second.quantity === null) return first.quantity === second.quantity ? first : null;
  const firstParts = splitUnit(first.unit);
  const secondParts = splitUnit(second.unit);
  if (firstParts.key !== secondParts.key) return null;

  const quantity = Number((first.quantity + second.quantity).toPrecision(SUM_PRECISION));
  if (firstParts.sizeKey !== null) {
    // An amount without a pack size is summed into one that has a size.
    return (secondParts.sizeKey ?? firstParts.sizeKey) === firstParts.sizeKey ? { quantity, unit: first.unit } : null;
  }
  if (secondParts.sizeKey !== null) return { quantity, unit: second.unit };
  if (first.unit === null) return { quantity, unit: null };

  // A large bunch and a small bunch are two bunches.
  const modifiers = first.unit.slice(0, -firstParts.spelling.length);
  return { quantity, unit: second.unit?.startsWith(modifiers) ? first.unit : firstParts.spelling };
}

/** Returns `amounts` with `addedAmount` summed into the amount that has its unit, or else appended. */
export function addAmount(amounts: readonly ShoppingAmount[], addedAmount: ShoppingAmount): readonly ShoppingAmount[] {
  for (const [index, amount] of amounts.entries()) {
    const sum = sumAmounts(amount, addedAmount);
    if (sum !== null) return [...amounts.slice(0, index), sum, ...amounts.slice(index + 1)];
  }
  return [...amounts, addedAmount];
}
