import { LANGUAGES } from '@domain/languages/language';
import { AMOUNT_LABELS } from '@domain/languages/shared-text-labels';
import { readInitialAmount } from '@domain/parsing/ingredient-line/text-queries';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { inflectUnit } from '@domain/parsing/tokens/unit-text';

import { type ShoppingAmount, UNSPECIFIED_AMOUNT } from '../shopping-amount';
import { SHOPPING_LIMITS } from '../shopping-limits';

const AMOUNT_SEPARATOR = ' + ';

/** Group 1 is the enclosed text, which may contain one level of brackets. */
const OUTER_BRACKETS = /^\(((?:[^()]|\([^()]*\))*)\)$/;

/** Accepts "some", "etwas" and "un peu", since a list may be shared in any language. */
function isVagueAmount(text: string): boolean {
  return LANGUAGES.some((language) => {
    const line = createTokenLine(text, language);
    const wordIndex = line.skip(0, 'articles');
    return wordIndex < line.length && line.skip(wordIndex, 'vagueAmounts') === line.length;
  });
}

/** Returns whether `unit` is the word that a shared list, in any language, adds to a bare count. */
function isCountLabel(unit: string, quantity: number): boolean {
  return Object.values(AMOUNT_LABELS).some(({ countUnit }) => inflectUnit(countUnit, quantity) === unit);
}

function parseExtraAmount(text: string): ShoppingAmount | null {
  const amount = readInitialAmount(text);
  if (amount === null) return isVagueAmount(text) ? UNSPECIFIED_AMOUNT : null;
  if (amount.quantityMax !== null || text[amount.quantityEnd] !== ' ') return null;
  const unit = text.slice(amount.quantityEnd + 1);
  if (unit.length > SHOPPING_LIMITS.unitLength) return null;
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
