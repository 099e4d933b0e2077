import type { UnitKey } from '@domain/measures/unit';
import {
  hasPhraseAt,
  hasPhraseBefore,
  hasPhraseBetween,
  skipPhrase,
  skipPhraseBackward,
} from '@domain/text/phrase-index';
import { skipToken } from '@domain/text/tokenize';

import { findCountedNoun } from './counted-noun';
import { formatNote } from './format-ingredient';
import { type LineAmount, splitLeadingAmount } from './leading-amount';
import { splitNote } from './split-note';
import { listWordSpans, readWordSpan, skipFruitParts, type WordRole } from './word-spans';
import { isMultiplicationSign } from '../tokens/find-amounts';
import { type AmountSpan, readAmount } from '../tokens/read-amount';
import { isFractionAfterArticle } from '../tokens/read-number';
import { readUnit } from '../tokens/read-unit';
import { createTokenLine, getLineText, listLineFoods, sliceLine, type TokenLine } from '../tokens/token-line';
import { findUnit } from '../tokens/unit-text';

/** A larger bare number after a name is a grade or a weight, as in "flour 405" and "mince 500". */
const MAX_BARE_COUNT = 36;
/** More words before a final amount are a sentence, whose order must stay. */
const MAX_NAME_WORD_COUNT = 7;
/** After these, any bare number is a count. */
const COUNT_SEPARATORS = new Set(':-');
const NAME_SEPARATORS = new Set(':-,(');
const REMARK_ROLES = new Set<WordRole>(['connector', 'noteStart', 'separator', 'brackets']);
/** Units that may follow any food: "thyme sprigs". */
const TRAILING_UNIT_KEYS = new Set<UnitKey>(['sprig', 'slice', 'rasher']);

function joinWords(...texts: readonly (string | undefined)[]): string {
  return texts.filter(Boolean).join(' ');
}

/** Reads "about 2 cups" as "2 cups (about)", and "a scant ½ teaspoon" as "½ scant teaspoon". */
function splitQualifiedAmount(line: TokenLine): LineAmount | null {
  const { tokens, lexicon } = line;
  const { approximations, articles, unitModifiers } = lexicon.measures;
  const startIndex = skipPhrase(tokens, 0, articles);
  const isApproximation = hasPhraseAt(tokens, startIndex, approximations);
  const endIndex = skipPhrase(tokens, startIndex, isApproximation ? approximations : unitModifiers);
  const amountIndex = skipToken(tokens, endIndex, '.');
  const amount = endIndex > startIndex ? splitLeadingAmount(sliceLine(line, amountIndex)) : null;
  if (!amount?.quantity) return null;

  const words = getLineText(line, startIndex, amountIndex).toLowerCase();
  // A spoon can be heaped, and a gram cannot.
  const modifiesUnit = !isApproximation && findUnit(amount.unit, lexicon)?.system !== 'metric';
  if (modifiesUnit && amount.unit !== null) return { ...amount, unit: `${words} ${amount.unit}` };
  const remark = tokens[0]?.kind === 'symbol' ? lexicon.ingredients.remarks.about : words;
  return { ...amount, namePrefix: joinWords(`(${remark})`, amount.namePrefix) };
}

/** Reads "juice of 2 lemons" as 2 of "juice of lemons". `formatIngredientParts` puts the number back in place. */
function splitFruitCount(line: TokenLine): LineAmount | null {
  const countIndex = skipFruitParts(line);
  const amount = countIndex > 0 ? splitLeadingAmount(sliceLine(line, countIndex)) : null;
  if (amount?.unit !== null) return null;
  const { fruitPartLinks, remarks } = line.lexicon.ingredients;
  const linkIndex = skipPhraseBackward(line.tokens, countIndex, fruitPartLinks);
  // The elided link of "jus d'un citron" cannot precede a digit.
  const hasLink = linkIndex < countIndex && !line.tokens[countIndex]?.isAttached;
  const link = hasLink ? getLineText(line, linkIndex, countIndex) : remarks.of;
  return { ...amount, namePrefix: joinWords(getLineText(line, 0, linkIndex), link) };
}

/** Reads "For the topping: 50 g almonds". The label goes to the note. */
function splitLabelledAmount(line: TokenLine): LineAmount | null {
  const colonIndex = line.tokens.findIndex(({ key, kind }) => key === ':' || key === '(' || kind === 'number');
  if (colonIndex < 1 || line.tokens[colonIndex]?.key !== ':') return null;
  // In "Flour: 200 g, sifted" the text before the colon is the product.
  if (readWordSpan(line, 0).role !== 'noteStart' && endsInFood(sliceLine(line, 0, colonIndex))) return null;
  const rest = sliceLine(line, colonIndex + 1);
  const amount = splitLeadingAmount(rest) ?? splitQualifiedAmount(rest);
  if (!amount?.quantity || !listWordSpans(amount.rest).some(({ role }) => role === 'name')) return null;
  return { ...amount, notePrefix: joinWords(amount.notePrefix, `(${getLineText(line, 0, colonIndex)})`) };
}

export function endsInFood(line: TokenLine): boolean {
  return listLineFoods(line).at(-1)?.endIndex === line.tokens.length;
}

/** Where a food's description follows it, that may stand between the food and its `amount`: "Uova (medie) 3". */
function isDescribedFood(name: TokenLine, amount: AmountSpan): boolean {
  const { foods, ingredients, measures, steps } = name.lexicon;
  if (foods.headPosition === 'last') return false;
  const [mention] = listLineFoods(name);
  if (mention?.startIndex !== 0 || (amount.unit === null && !mention.food.isCountable)) return false;
  const links = [steps.labelWords, steps.boundaryWords, measures.partitives, ingredients.sizePrefixes];
  return !links.some((phrases) => hasPhraseBefore(name.tokens, name.tokens.length, phrases));
}

/** Reads an amount that ends `line`: "flour 200 g", "flour (200 g)", "tea lights: 2", "eggs 6" and "milk x3". */
function splitFinalAmount(line: TokenLine): LineAmount | null {
  const { tokens, lexicon } = line;
  const numberIndex = tokens.findIndex(({ kind }, index) => kind === 'number' && readAmount(tokens, index, lexicon));
  const amount = numberIndex > 0 ? readAmount(tokens, numberIndex, lexicon) : null;
  if (amount === null || amount.terms !== null) return null;

  const startIndex = isMultiplicationSign(tokens[numberIndex - 1]) ? numberIndex - 1 : numberIndex;
  const endIndex = isMultiplicationSign(tokens[amount.endIndex]) ? amount.endIndex + 1 : amount.endIndex;
  const separator = tokens[startIndex - 1]?.key ?? '';
  const name = sliceLine(line, 0, NAME_SEPARATORS.has(separator) ? startIndex - 1 : startIndex);
  const continuesName = tokens[startIndex]?.isAttached && separator !== '(' && separator !== ':';
  const unitEndIndex = skipPhrase(tokens, skipToken(tokens, endIndex, '.'), lexicon.ingredients.pluralMarkers);
  const endsLine = skipToken(tokens, unitEndIndex, ')') === tokens.length;
  if (continuesName || name.tokens.length === 0 || !endsLine) return null;

  const hasMultiplier = startIndex < numberIndex || endIndex > amount.endIndex;
  const words = listWordSpans(name);
  const hasRemark = words.length > MAX_NAME_WORD_COUNT || words.some(({ role }) => REMARK_ROLES.has(role));
  // A bare number may belong to the name, as in "omega 3" and "nappies size 4".
  const isAmount =
    amount.unit !== null ||
    COUNT_SEPARATORS.has(separator) ||
    (amount.quantity <= MAX_BARE_COUNT &&
      (endsInFood(name) || findCountedNoun(name, 0)?.end === name.tokens.at(-1)?.end));
  if (!hasMultiplier && (hasRemark || !isAmount) && !isDescribedFood(name, amount)) return null;
  const text = joinWords(getLineText(line, numberIndex, amount.endIndex), amount.unit ? '' : '×', getLineText(name));
  return splitLeadingAmount(createTokenLine(text, lexicon.language));
}

/** Reads an amount that ends the line, or that only a note follows: "milk x2 (skimmed)". */
function splitAmountAfterName(line: TokenLine): LineAmount | null {
  const finalAmount = splitFinalAmount(line);
  if (finalAmount !== null) return finalAmount;
  // In "Cream: 4 dl, chilled" and "Sugar - 100 g, sifted" the separator introduces the amount, and not the note.
  const amountIndex =
    line.tokens.findIndex(({ key }, index) => COUNT_SEPARATORS.has(key) && line.tokens[index + 1]?.kind === 'number') +
    1;
  const { name, note } = splitNote(sliceLine(line, amountIndex));
  const amount = note === null ? null : splitFinalAmount(sliceLine(line, 0, amountIndex + name.tokens.length));
  return (
    amount && { ...amount, rest: createTokenLine(getLineText(amount.rest) + formatNote(note), line.lexicon.language) }
  );
}

/** Takes the amount out of `line`, whether it starts the line, ends it, or follows a label or "juice of". */
export function splitLineAmount(line: TokenLine): LineAmount {
  const [firstToken, secondToken] = line.tokens;
  const startsWithMultiplier = isMultiplicationSign(firstToken) && secondToken?.kind === 'number';
  const skipsFirstToken = startsWithMultiplier || isFractionAfterArticle(line.tokens, 1, line.lexicon);
  const amount =
    splitLeadingAmount(skipsFirstToken ? sliceLine(line, 1) : line) ??
    splitQualifiedAmount(line) ??
    splitFruitCount(line) ??
    splitLabelledAmount(line) ??
    splitAmountAfterName(line);
  return amount ?? { quantity: null, quantityMax: null, unit: null, rest: line };
}

/** Splits "large garlic cloves" into the unit "large cloves" and the name "garlic". Returns null for other names. */
export function splitTrailingUnit(name: TokenLine): { readonly unit: string; readonly name: string } | null {
  const { tokens, lexicon } = name;
  const unitIndex = tokens.length - 1;
  const unit = readUnit(tokens, unitIndex, lexicon)?.unit;
  if (unit === undefined || tokens[unitIndex]?.isAttached) return null;
  const isUnit =
    TRAILING_UNIT_KEYS.has(unit.key) ||
    skipPhraseBackward(tokens, tokens.length, lexicon.ingredients.productsWithUnit) < unitIndex;
  const { unitModifiers } = lexicon.measures;
  const nameIndex = skipPhrase(tokens, skipPhrase(tokens, 0, unitModifiers), unitModifiers);
  if (!isUnit || nameIndex >= unitIndex || tokens.some(({ kind }) => kind === 'number')) return null;
  // The count of "2 lemons in slices" is one of lemons.
  if (hasPhraseBetween(tokens, 0, unitIndex, lexicon.steps.boundaryWords)) return null;
  const modifierCount = tokens[nameIndex]?.isAttached ? 0 : nameIndex;
  return {
    unit: joinWords(getLineText(name, 0, modifierCount), getLineText(name, unitIndex)),
    name: getLineText(name, modifierCount, unitIndex),
  };
}
