import { AMOUNT_LABELS } from '@domain/languages/shared-text-labels';
import { matchesInAnyLanguage } from '@domain/parsing/ingredient-line/text-queries';
import { readSimpleAmount } from '@domain/parsing/tokens/read-amount';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { inflectUnit } from '@domain/parsing/tokens/unit-text';

import { type ShoppingAmount, UNSPECIFIED_AMOUNT } from '../shopping-amount';
import { SHOPPING_LIMITS } from '../shopping-limits';

const AMOUNT_SEPARATOR = ' + ';

/** Group 1 is the enclosed text, which may contain one level of brackets. */
const OUTER_BRACKETS = /^\(((?:[^()]|\([^()]*\))*)\)$/;

/** Returns whether `unit` is the word that a shared list, in any language, adds to a bare count. */
function isCountLabel(unit: string, quantity: number): boolean {
  return Object.values(AMOUNT_LABELS).some(({ countUnit }) => inflectUnit(countUnit, quantity) === unit);
}

function parseExtraAmount(text: string): ShoppingAmount | null {
  // A list may be shared in any language: "some", "etwas", "un peu".
  if (matchesInAnyLanguage(text, 'articles', 'vagueAmounts'))
    return matchesInAnyLanguage(text, 'articles') ? null : UNSPECIFIED_AMOUNT;
  const line = createTokenLine(text);
  const amount = readSimpleAmount(line, 0);
  if (amount?.notation !== 'digits' || amount.quantityMax !== null) return null;
  const unitIndex = amount.unitMatch?.startIndex ?? amount.endIndex;
  const unit = line.getText(unitIndex);
  if (unit === '' || line.isAttached(unitIndex) || unit.length > SHOPPING_LIMITS.unitLength) return null;
  return { quantity: amount.quantity, unit: isCountLabel(unit, amount.quantity) ? null : unit };
}

/** Splits the amounts off the end of a text such as "ripe + 3 pcs + some". */
export function splitExtraAmounts(text: string): { text: string; extraAmounts: ShoppingAmount[] } {
  const segments = ` ${text}`.split(AMOUNT_SEPARATOR);
  const extraAmounts: ShoppingAmount[] = [];
  while (segments.length > 1) {
    const amount = parseExtraAmount(segments.at(-1) ?? '');
    if (amount === null) break;
    extraAmounts.push(amount);
    segments.pop();
  }
  return { text: segments.join(AMOUNT_SEPARATOR).trim(), extraAmounts: extraAmounts.reverse() };
}

/** Returns `text` without the brackets around it, if one pair encloses all of it. */
export function removeOuterBrackets(text: string): string {
  return OUTER_BRACKETS.exec(text)?.[1] ?? text;
}
