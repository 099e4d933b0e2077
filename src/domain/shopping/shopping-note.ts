import { formatQuantity } from '@domain/quantities/format-quantity';
import { parseNumber } from '@domain/quantities/parse-number';
import { readAmount } from '@domain/quantities/read-amount';
import { inflectUnit } from '@domain/quantities/units';
import { convertEmptyToNull } from '@domain/text/clean-text';

import type { ShoppingAmount } from './shopping-amount';

/** A note is free text followed by the amounts that are not in the item's own unit: "ripe + 3 pcs + some". */
interface NoteParts {
  readonly text: string;
  readonly extraAmounts: readonly ShoppingAmount[];
}

const AMOUNT_SEPARATOR = ' + ';
const UNSPECIFIED_AMOUNT = 'some';
const COUNT_UNIT = 'pc';
const STORED_DECIMAL_COUNT = 4;

/** Group 1 is the enclosed text, which may contain one level of brackets. */
const OUTER_BRACKETS = /^\(((?:[^()]|\([^()]*\))*)\)$/;

function parseExtraAmount(text: string): ShoppingAmount | null {
  if (text === UNSPECIFIED_AMOUNT) return { quantity: null, unit: null };
  const amount = readAmount(text, 0);
  if (amount?.quantityMax !== null || text[amount.quantityEnd] !== ' ') return null;
  return { quantity: amount.quantity, unit: text.slice(amount.quantityEnd + 1) };
}

/** Splits the extra amounts off the end of `note`, which may also be a whole line of a shared list. */
export function splitExtraAmounts(note: string | null): NoteParts {
  const segments = ` ${note ?? ''}`.split(AMOUNT_SEPARATOR);
  const extraAmounts: ShoppingAmount[] = [];
  while (segments.length > 1) {
    const amount = parseExtraAmount(segments.at(-1) ?? '');
    if (amount === null) break;
    extraAmounts.push(amount);
    segments.pop();
  }
  return { text: segments.join(AMOUNT_SEPARATOR).trim(), extraAmounts: extraAmounts.reverse() };
}

function joinNote({ text, extraAmounts }: NoteParts, formatNumber: (quantity: number) => string): string {
  const amountTexts = extraAmounts.map(({ quantity, unit }) =>
    quantity === null ? UNSPECIFIED_AMOUNT : `${formatNumber(quantity)} ${inflectUnit(unit ?? COUNT_UNIT, quantity)}`,
  );
  return [text, ...amountTexts].join(AMOUNT_SEPARATOR).trim();
}

/** Later sums start from the stored text, so it keeps the decimals that the display rounds away. */
function formatStoredQuantity(quantity: number): string {
  const shownText = formatQuantity(quantity);
  const roundingError = Math.abs((parseNumber(shownText) ?? 0) - quantity);
  return roundingError < 10 ** -STORED_DECIMAL_COUNT
    ? shownText
    : String(Number(quantity.toFixed(STORED_DECIMAL_COUNT)));
}

/** Returns the value to store in `ShoppingItem.note`. */
export function serializeNote(parts: NoteParts): string | null {
  return convertEmptyToNull(joinNote(parts, formatStoredQuantity));
}

/** Returns `text` without the brackets around it, if one pair encloses all of it. */
export function removeOuterBrackets(text: string): string {
  return OUTER_BRACKETS.exec(text)?.[1] ?? text;
}

/** Returns `note` for reading after a name. Brackets keep its free text apart from the name. */
export function formatShoppingNote(note: string | null): string {
  const { text, extraAmounts } = splitExtraAmounts(note);
  return joinNote({ text: text === '' ? '' : `(${removeOuterBrackets(text)})`, extraAmounts }, formatQuantity);
}
