import type { Language } from '@domain/languages/language';
import { skipPhrase, skipPhraseBackward } from '@domain/text/phrase-index';
import { skipToken } from '@domain/text/tokenize';

import { formatNote } from './format-ingredient';
import type { IngredientContent } from './ingredient';
import { parseIngredientLine } from './parse-ingredient-line';
import { type AmountSpan, readAmount } from '../tokens/read-amount';
import { createTokenLine, getLineText, scanSpans, type TokenLine } from '../tokens/token-line';

export function listAmounts(line: TokenLine): AmountSpan[] {
  return scanSpans(line, ({ tokens, lexicon }, index) => readAmount(tokens, index, lexicon));
}

/** Returns the text before `endIndex`, without the comma or bracket that ends it. */
function getListText(line: TokenLine, endIndex: number): string {
  return getLineText(line, 0, line.tokens[endIndex - 1]?.kind === 'symbol' ? endIndex - 1 : endIndex);
}

/**
 * Rewrites "je 1 TL Salz und Zucker", "salt and sugar, 1 tsp each" and "1 tsp salt and sugar each" in the order of
 * "1 tsp each salt and sugar".
 */
export function moveDistributiveAfterAmount(ingredient: IngredientContent, language: Language): IngredientContent {
  const line = createTokenLine(ingredient.name + formatNote(ingredient.note), language);
  const { tokens } = line;
  const { sizeSuffixes, remarks } = line.lexicon.ingredients;
  const [amount] = listAmounts(line);
  if (amount === undefined) {
    const wordIndex = tokens.findLastIndex(({ kind }) => kind === 'word');
    return tokens[wordIndex]?.key === remarks.each
      ? { ...ingredient, name: `${remarks.each} ${getListText(line, wordIndex)}`, note: null }
      : ingredient;
  }
  const startIndex = skipPhraseBackward(tokens, amount.startIndex, sizeSuffixes);
  const endIndex = skipPhrase(tokens, amount.endIndex, sizeSuffixes);
  const isAtEitherEnd = startIndex === 0 || skipToken(tokens, endIndex, ')') === tokens.length;
  const distributive = getLineText(line, startIndex, amount.startIndex) || getLineText(line, amount.endIndex, endIndex);
  if (ingredient.quantity !== null || !isAtEitherEnd || distributive === '') return ingredient;

  const list = startIndex === 0 ? getLineText(line, endIndex) : getListText(line, startIndex);
  return parseIngredientLine(`${line.text.slice(amount.start, amount.end)} ${distributive} ${list}`, language);
}
