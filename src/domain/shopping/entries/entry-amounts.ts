import type { AmountMarks, IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { IngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';
import { readWordSpan } from '@domain/parsing/ingredient-line/word-spans';
import { type AmountSpan, getUnitText, hasUnit } from '@domain/parsing/tokens/read-amount';
import { createTokenLine, type TokenLine } from '@domain/parsing/tokens/token-line';

import { type ShoppingAmount, UNSPECIFIED_AMOUNT } from '../shopping-amount';
import { SHOPPING_LIMITS } from '../shopping-limits';

/** A range counts as its upper end. */
export function getMainAmount({
  quantity,
  quantityMax,
  unit,
  isApproximate,
}: IngredientContent & AmountMarks): ShoppingAmount {
  if (quantity === null) return UNSPECIFIED_AMOUNT;
  const upperQuantity = Math.max(quantityMax ?? quantity, SHOPPING_LIMITS.quantity.min);
  return { quantity: upperQuantity, unit, ...(isApproximate && { isApproximate }) };
}

export function convertSpan(line: TokenLine, span: AmountSpan): ShoppingAmount {
  return { quantity: span.quantityMax ?? span.quantity, unit: getUnitText(line, span) };
}

function listTerms(span: AmountSpan): AmountSpan[] {
  return span.terms?.flatMap(listTerms) ?? [span];
}

/** Returns the "milk" of "plus 1 tbsp of milk", or '' if no separate word of the name follows `term`. */
export function getNameAfterTerm({ line, nameEnd }: IngredientSpans, term: AmountSpan): string {
  const index = line.skip(term.endIndex, ',');
  const start = line.tokens[line.skip(index, 'partitives')]?.start ?? nameEnd;
  return line.isAttached(index) ? '' : line.text.slice(start, nameEnd);
}

/** Returns the terms between the main amount and the product: "1 cup plus 1 tbsp milk", "1 lb 2 oz flour". */
export function listSumTerms({ unit }: IngredientContent, { line, amounts, nameIndex }: IngredientSpans): AmountSpan[] {
  const isSum = line.hasAt(nameIndex, 'sumLinks') || (nameIndex > 0 && amounts[0]?.spans[0].terms);
  if (unit === null || !isSum) return [];
  const terms: AmountSpan[] = [];
  for (const term of amounts.flatMap(({ spans: [span] }) => listTerms(span))) {
    const isNext = term.startIndex === line.skip(terms.at(-1)?.endIndex ?? nameIndex, 'sumLinks');
    if (isNext && hasUnit(term) && term.notation === 'digits' && term.endIndex < line.length) terms.push(term);
  }
  return terms;
}

/** True for "plus 20 g for the tin" and "plus 2 whites", and false for "plus 2 tbsp of their juice". */
function addsSameProduct(line: TokenLine, addition: AmountSpan): boolean {
  const { role, startIndex, endIndex } = readWordSpan(line, line.skipBrackets(addition.endIndex));
  if (!line.isWord(startIndex) || role === 'noteStart' || line.hasAt(startIndex, 'sameFoodWords')) return true;
  return addition.unit === null && endIndex === line.length && (role === 'foodPart' || role === 'qualifier');
}

/** Returns the further amounts of the same product that follow its name. A count adds only to a bare count. */
export function listAddedAmounts({ line, amounts }: IngredientSpans, isBareCount: boolean): AmountSpan[] {
  // A "plus" directly after a measure continues that measure: "9 tbsp (1 stick plus 1 tbsp)".
  const measureEndIndexes = new Set(
    amounts.flatMap(({ spans }) => spans.filter(hasUnit)).map(({ endIndex }) => endIndex),
  );
  return amounts.flatMap(({ role, spans: [span] }, index) => {
    // In "or 1 cup honey plus 2 tbsp" the amount adds to the substitute.
    if (role === 'alternative' && amounts[index - 1]?.role === 'alternative') return [];
    const linkIndex = line.skipBack(span.startIndex, 'additionWords');
    const isAddition = linkIndex < span.startIndex && !measureEndIndexes.has(linkIndex);
    const isAmount = span.notation === 'digits' && (hasUnit(span) || isBareCount);
    return isAddition && isAmount && addsSameProduct(line, span) ? span : [];
  });
}

/** Returns the amount that a line has only in its text, unless `description` shows it: "stock, about 1 litre". */
export function findTextAmount(
  { line, amounts, getProduct }: IngredientSpans,
  description: string,
): ShoppingAmount | null {
  const [amount, ...otherAmounts] = amounts.filter(({ role }) => role === 'main');
  if (amount === undefined || otherAmounts.length > 0) return null;
  const [span] = amount.spans;
  const firstWord = readWordSpan(createTokenLine(description, line.lexicon.language), 0);
  const isLabel = getProduct() === null || firstWord.role === 'noteStart';
  return isLabel || description.includes(line.text.slice(span.start, span.end)) ? null : convertSpan(line, span);
}
