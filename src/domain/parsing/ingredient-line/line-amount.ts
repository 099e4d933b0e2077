import compact from 'lodash/compact';

import { isWeightOrVolume } from '@domain/measures/unit';

import { findCountedNoun } from './counted-noun';
import { formatNote } from './format-ingredient';
import { type LineAmount, splitLeadingAmount } from './leading-amount';
import { isFractionAfterArticle, skipSize } from './sizes';
import { splitNote } from './split-note';
import { splitAmountAfterName } from './trailing-amount';
import { listWordSpans, readWordSpan, skipFruitParts } from './word-spans';
import { hasUnit, readAmount } from '../tokens/read-amount';
import { readUnit } from '../tokens/read-unit';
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

/** Reads "gr. 200 di farina", which has its unit first. */
function splitInvertedAmount(line: TokenLine): LineAmount | null {
  const unitMatch = readUnit(line, 0);
  const number = unitMatch?.unit.system === 'metric' ? readAmount(line, unitMatch.endIndex) : null;
  if (number === null || hasUnit(number)) return null;
  const { startIndex, endIndex } = number;
  const text = joinWords(line.getText(startIndex, endIndex), line.getText(0, startIndex), line.getText(endIndex));
  return splitLeadingAmount(createTokenLine(text, line.lexicon.language));
}

/** Reads "(2) eggs" and "(2) 14 oz cans". The number of "(2) salt" is that of the line. */
function splitBracketedCount(line: TokenLine): LineAmount | null {
  if (!line.hasAt(0, '(') || !line.isNumber(1) || !line.hasAt(2, ')')) return null;
  if (findCountedNoun(line, 3) === null && readUnit(line, 3) === null) return null;
  return splitLeadingAmount(createTokenLine(joinWords(line.getText(1, 2), line.getText(3)), line.lexicon.language));
}

/** Reads "400 g tin tomatoes x 2" as "2 x 400 g tin tomatoes". */
function splitMultipliedSize(line: TokenLine): LineAmount | null {
  const countIndex = line.tokens.findLastIndex(({ kind }) => kind === 'number');
  if (!line.isMultiplicationSign(countIndex - 1) || !isWeightOrVolume(readAmount(line, 0)?.unit)) return null;
  const product = line.slice(0, line.skipBack(countIndex - 1, '(,'));
  const noteIndex = line.skip(countIndex + 1, ')');
  // In "pastry, cut 4 x 6" the sign joins two sides.
  if (splitNote(product).note !== null || (noteIndex < line.length && !line.hasAt(noteIndex, '(,'))) return null;
  if (product.tokens.slice(skipSize(product, 0)).some(({ kind }) => kind === 'number')) return null;
  const note = formatNote(line.getText(line.skip(noteIndex, ',')));
  const text = `${line.getText(countIndex, countIndex + 1)} x ${product.getText()}${note}`;
  return splitLeadingAmount(createTokenLine(text, line.lexicon.language));
}

/** Reads "1 (15) ounce can", whose bracket closes early, as "1 (15 ounce) can". "Two (2) pounds" repeats its number. */
function splitBracketedSize(line: TokenLine): LineAmount | null {
  const size = line.hasAt(1, '(') ? readAmount(line, 2) : null;
  if (size?.unit !== null || !line.isNumber(0) || !line.hasAt(size.endIndex, ')')) return null;
  const unitMatch = readUnit(line, line.skip(size.endIndex, ')', '-'));
  if (unitMatch?.unit.kind !== 'mass' || unitMatch.unit.system !== 'us') return null;
  const { startIndex, endIndex } = unitMatch;
  const text = `${line.getText(0, size.endIndex)} ${line.getText(startIndex, endIndex)}) ${line.getText(endIndex)}`;
  return splitLeadingAmount(createTokenLine(text, line.lexicon.language));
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

/** Takes the amount out of `line`, whether it starts the line, ends it, or follows a label or "juice of". */
export function splitLineAmount(line: TokenLine): LineAmount {
  const start = startsWithFiller(line) ? line.slice(1) : line;
  const amount =
    splitMultipliedSize(start) ??
    splitBracketedSize(start) ??
    splitLeadingAmount(start) ??
    splitQualifiedAmount(start) ??
    splitInvertedAmount(line) ??
    splitBracketedCount(line) ??
    splitFruitCount(line) ??
    splitLabelledAmount(line) ??
    splitAmountAfterName(line);
  return amount ?? { quantity: null, quantityMax: null, unit: null, rest: line };
}
