import type { Language } from '@domain/languages/language';

import { joinNameAndNote } from './format-ingredient';
import type { IngredientContent } from './ingredient';
import { parseIngredientLine } from './parse-ingredient-line';
import { readAmount } from '../tokens/read-amount';
import type { TokenLine } from '../tokens/token-line';

/** Returns the text before `endIndex`, without the comma or bracket that ends it. */
function getListText(line: TokenLine, endIndex: number): string {
  return line.getText(0, line.isSymbol(endIndex - 1) ? endIndex - 1 : endIndex);
}

/**
 * Rewrites "je 1 TL Salz und Zucker", "salt and sugar, 1 tsp each" and "1 tsp salt and sugar each" in the order of
 * "1 tsp each salt and sugar".
 */
export function moveDistributiveAfterAmount(ingredient: IngredientContent, language: Language): IngredientContent {
  const line = joinNameAndNote(ingredient, language);
  if (!line.includes('sizeSuffixes')) return ingredient;
  const [amount] = line.scanSpans(readAmount);
  if (amount === undefined) {
    const { each } = line.lexicon.words.remarks;
    const wordIndex = line.tokens.findLastIndex(({ kind }) => kind === 'word');
    if (line.getKey(wordIndex) !== each) return ingredient;
    return { ...ingredient, name: `${each} ${getListText(line, wordIndex)}`, note: null };
  }

  const startIndex = line.skipBack(amount.startIndex, 'sizeSuffixes');
  const endIndex = line.skip(amount.endIndex, 'sizeSuffixes');
  const isAtEitherEnd = startIndex === 0 || line.skip(endIndex, ')') === line.length;
  const distributive = line.getText(startIndex, amount.startIndex) || line.getText(amount.endIndex, endIndex);
  if (ingredient.quantity !== null || !isAtEitherEnd || distributive === '') return ingredient;
  const list = startIndex === 0 ? line.getText(endIndex) : getListText(line, startIndex);
  return parseIngredientLine(`${line.text.slice(amount.start, amount.end)} ${distributive} ${list}`, language);
}
