import compact from 'lodash/compact';

import { moveCountBeforeSize, moveUnitAfterNumber, moveUnitIntoBrackets, removeCountBrackets } from './amount-order';
import { type LineAmount, splitLeadingAmount } from './leading-amount';
import { isFractionAfterArticle } from './sizes';
import { moveAmountBeforeName } from './trailing-amount';
import { listWordSpans, readWordSpan, skipFruitParts } from './word-spans';
import { readAmount } from '../tokens/read-amount';
import { createTokenLine, type TokenLine } from '../tokens/token-line';
import { findUnit } from '../tokens/unit-text';

function joinWords(...texts: readonly (string | undefined)[]): string {
  return compact(texts).join(' ');
}

/** Reads "about 2 cups" as "2 cups (about)", and "a scant ½ teaspoon" as "½ scant teaspoon". */
function splitQualifiedAmount(line: TokenLine): LineAmount | null {
  const startIndex = line.skip(0, 'articles');
  const isApproximation = line.hasAt(startIndex, 'approximations');
  if (!isApproximation && !line.hasAt(startIndex, 'unitModifiers')) return null;
  const amountIndex = line.skip(startIndex, isApproximation ? 'approximations' : 'unitModifiers', '.');
  const amount = splitLeadingAmount(line.slice(amountIndex));
  if (!amount?.quantity) return null;

  const words = line.getText(startIndex, amountIndex).toLowerCase();
  // A spoon can be heaped, and a gram cannot.
  const modifiesUnit = !isApproximation && findUnit(amount.unit, line.lexicon)?.system !== 'metric';
  if (modifiesUnit && amount.unit !== null) return { ...amount, unit: `${words} ${amount.unit}` };
  const remark = line.isSymbol(0) ? line.lexicon.words.remarks.about : words;
  return { ...amount, namePrefix: joinWords(`(${remark})`, amount.namePrefix) };
}

/** Reads "juice of 2 lemons" as 2 of "juice of lemons". `formatIngredientParts` puts the number back in place. */
function splitFruitCount(line: TokenLine): LineAmount | null {
  const countIndex = skipFruitParts(line);
  const amount = countIndex > 0 ? splitLeadingAmount(line.slice(countIndex)) : null;
  if (amount?.unit !== null) return null;
  const linkIndex = line.skipBack(countIndex, 'fruitPartLinks');
  // The elided link of "jus d'un citron" cannot precede a digit.
  const hasLink = linkIndex < countIndex && !line.isAttached(countIndex);
  const link = hasLink ? line.getText(linkIndex, countIndex) : line.lexicon.words.remarks.of;
  return { ...amount, namePrefix: joinWords(line.getText(0, linkIndex), link) };
}

/** Reads "For the topping: 50 g almonds" and "(optional) 1 lime". The label goes to the note. */
function splitLabelledAmount(line: TokenLine): LineAmount | null {
  const startIndex = line.skip(0, '(');
  const endIndex = line.indexOf('():', startIndex);
  const label = line.slice(startIndex, endIndex);
  if (endIndex <= startIndex || line.hasAt(endIndex, '(') || label.tokens.some(({ kind }) => kind === 'number'))
    return null;
  // In "Flour: 200 g, sifted" the text before the colon is the product.
  if (readWordSpan(label, 0).role !== 'noteStart' && label.hasFoodBefore(label.length)) return null;
  const rest = line.slice(endIndex + 1);
  const amount = splitLeadingAmount(rest) ?? splitQualifiedAmount(rest);
  if (!amount?.quantity || !listWordSpans(amount.rest).some(({ role }) => role === 'name')) return null;
  return { ...amount, notePrefix: joinWords(amount.notePrefix, `(${label.getText()})`) };
}

/** Returns whether the first token adds nothing to the amount after it: "• 2", "x3", "a ½ cup", "1 scant ½ cup". */
function startsWithFiller(line: TokenLine): boolean {
  if (line.getKey(0) === '1' && line.hasAt(1, 'unitModifiers')) {
    const amount = readAmount(line, line.skip(1, 'unitModifiers'));
    return amount?.unit?.kind === 'volume' && amount.quantity < 1;
  }
  const isBullet = line.hasAt(0, '*-•▢') && !line.isAttached(1);
  return isBullet || (line.isMultiplicationSign(0) && line.isNumber(1)) || isFractionAfterArticle(line, 1);
}

/** `rewrite` returns the text of `line` in the usual order, with its amount first, or null if it does not apply. */
function splitRewrittenLine(line: TokenLine, rewrite: (line: TokenLine) => string | null): LineAmount | null {
  const text = rewrite(line);
  return text === null ? null : splitLeadingAmount(createTokenLine(text, line.lexicon.language));
}

/** Takes the amount out of `line`, whether it starts the line, ends it, or follows a label or "juice of". */
export function splitLineAmount(line: TokenLine): LineAmount {
  const start = startsWithFiller(line) ? line.slice(1) : line;
  const amount =
    splitRewrittenLine(start, moveCountBeforeSize) ??
    splitRewrittenLine(start, moveUnitIntoBrackets) ??
    splitLeadingAmount(start) ??
    splitQualifiedAmount(start) ??
    splitRewrittenLine(line, moveUnitAfterNumber) ??
    splitRewrittenLine(line, removeCountBrackets) ??
    splitFruitCount(line) ??
    splitLabelledAmount(line) ??
    splitRewrittenLine(line, moveAmountBeforeName);
  return amount ?? { quantity: null, quantityMax: null, unit: null, rest: line };
}
