import dropRightWhile from 'lodash/dropRightWhile';

import { detectLanguage } from '@domain/languages/detect-locale';
import type { Language } from '@domain/languages/language';
import { type Unit, UNITS } from '@domain/measures/unit';

import { type IngredientContent, MAX_INGREDIENT_LINE_LENGTH } from './ingredient';
import { skipMeasures } from './sizes';
import { splitNote } from './split-note';
import {
  isProductWord,
  isVerbForm,
  listWordSpans,
  readWordSpan,
  skipFruitParts,
  type WordRole,
  type WordSpan,
} from './word-spans';
import { readUnit } from '../tokens/read-unit';
import { createTokenLine, type TokenLine } from '../tokens/token-line';
import { findUnit } from '../tokens/unit-text';

const OUTER_PUNCTUATION = /^[ ,;:.–—-]+|[ ,;:.]$/g;
const LINK_ROLES = new Set<WordRole | undefined>(['connector', 'conjunction', 'symbol']);

function removeFootnoteMarks(line: TokenLine): TokenLine {
  return line.withTokens(line.tokens.filter(({ key }) => key !== '*'));
}

/** Removes a label, a second amount, a size or a vague amount, with its unit: "plus 1 tbsp", "a few sprigs of". */
function removeLeadingAmount(line: TokenLine): TokenLine {
  const firstWord = readWordSpan(line, 0);
  if (firstWord.role === 'noteStart' && line.hasAt(firstWord.endIndex, ':')) return line.slice(firstWord.endIndex + 1);

  const measureIndex = LINK_ROLES.has(firstWord.role) || line.isMultiplicationSign(0) ? firstWord.endIndex : 0;
  let endIndex = skipMeasures(line, measureIndex);
  if (endIndex === measureIndex) {
    const wordIndex = line.skip(0, 'articles');
    endIndex = line.skip(wordIndex, 'vagueAmounts');
    if (endIndex === wordIndex || line.hasAt(wordIndex, 'amountLikeProducts')) return line;
  }
  const unitIndex = line.skip(endIndex, 'partitives');
  const unitEndIndex = readUnit(line, unitIndex)?.endIndex ?? unitIndex;
  return line.slice(unitEndIndex === line.length ? unitIndex : line.skip(unitEndIndex, 'partitives'));
}

/** Returns whether the product that starts at `word` is bought already prepared, as a tin of chopped tomatoes is. */
function isSoldPrepared(line: TokenLine, { startIndex }: WordSpan, unit: Unit | null): boolean {
  if (unit?.kind === 'container' || line.hasAt(startIndex, 'preparedProducts')) return true;
  return unit?.kind === 'mass' && line.hasAt(startIndex, 'weighedPreparedProducts');
}

/** Returns the index of the first of `words` that is neither a size nor preparation. */
function findProductStart(line: TokenLine, words: readonly WordSpan[], unit: Unit | null): number {
  let productStart = 0;
  for (const [index, word] of words.slice(0, -1).entries()) {
    const { role } = word;
    const previousRole = words[index - 1]?.role;
    const isInnerLink = role === 'number' ? previousRole === 'conjunction' : role === 'symbol' && index > 0;
    if (role === 'preparation' || (role === 'processing' && previousRole === 'adverb')) {
      if (index === productStart && isSoldPrepared(line, word, unit)) break;
      productStart = index + 1;
    } else if (role === 'size') {
      productStart = index + 1;
    } else if (role === 'conjunction' && previousRole === 'size' && words[index + 1]?.role === 'qualifier') {
      // In "medium or coarse oatmeal" the size is a grade.
      return index - 1;
    } else if (role === 'conjunction' || role === 'separator' || isInnerLink) {
      // These join sizes or preparation: "small/medium", "small or 1 large".
      if (index === productStart) productStart = index + 1;
    } else if (role !== 'adverb' && role !== 'temperature') {
      break;
    }
  }
  return productStart;
}

/** Returns whether an instruction, another amount or a description starts at `words[index]`, without a comma. */
function startsRemark(line: TokenLine, words: readonly WordSpan[], index: number): boolean {
  const [previousWord, word, nextWord] = [words[index - 1], words[index], words[index + 1]];
  if (word === undefined || line.hasAt(word.startIndex, 'productEnds')) return true;
  if (previousWord?.role === 'conjunction' && line.hasAt(word.startIndex, 'approximations')) return true;
  if (line.hasAt(word.startIndex, 'additionWords') && !line.isNumber(word.startIndex - 1)) return true;
  // A point ends a sentence after a food, unlike in "St. Agur".
  if (line.hasAt(word.startIndex, '.')) return line.hasFoodBefore(word.startIndex);
  if (word.role === 'number') {
    const nextKey = line.getKey(word.endIndex);
    const isLinked =
      previousWord?.role === 'conjunction' ||
      (previousWord?.role === 'connector' && !line.hasAt(previousWord.startIndex, 'partitives', 'rangeWords'));
    return (isLinked && nextKey !== '%') || nextKey === '°' || skipMeasures(line, word.startIndex) === line.length;
  }
  // "Salt or more" ends in links.
  if (words.slice(index).every(({ role }) => LINK_ROLES.has(role)) && words.at(-1)?.role !== 'symbol') return true;
  if (nextWord === undefined || nextWord.role === 'adverb') return word.role === 'preparation';
  return isVerbForm(word) && line.skip(nextWord.startIndex, 'instructionLinks') === nextWord.endIndex;
}

function canEndProduct(line: TokenLine, word: WordSpan): boolean {
  const isLink =
    line.hasAt(word.startIndex, 'partitives', 'sizePrefixes') || line.isMultiplicationSign(word.startIndex);
  return !isLink && (isProductWord(word) || word.role === 'qualifier');
}

/** Returns `words` up to the remark after their product, without the words that lead up to it: "yolk (mixed with) 1 tsp". */
function removeTrailingRemark(line: TokenLine, words: readonly WordSpan[]): readonly WordSpan[] {
  let endIndex = words.findIndex(isProductWord) + 1;
  if (endIndex === 0) return words;
  while (!startsRemark(line, words, endIndex)) endIndex++;
  if (endIndex === words.length) return words;
  // The participle of "carne picada" is part of the food's name.
  const food = line.findFoodAcross(words[endIndex]?.startIndex ?? 0);
  if (food !== undefined) return words.filter((word) => word.startIndex < food.endIndex);
  return dropRightWhile(words.slice(0, endIndex), (word) => !canEndProduct(line, word));
}

/** Returns the product to buy for `ingredient`: its name without amounts, sizes, preparation and remarks. */
export function getShoppingName(ingredient: IngredientContent, knownLanguage?: Language): string {
  if (ingredient.name.length > MAX_INGREDIENT_LINE_LENGTH) return ingredient.name;
  const language = knownLanguage ?? detectLanguage([ingredient.unit, ingredient.name, ingredient.note].join(' '));
  // A name that was typed into the editor may still hold its note.
  const name = removeFootnoteMarks(splitNote(createTokenLine(ingredient.name, language)).name.removeBrackets());
  const linkEndIndex = ingredient.unit === null ? 0 : name.skip(0, 'partitives');
  const line = removeLeadingAmount(name.slice(Math.max(linkEndIndex, skipFruitParts(name))));
  // "2 x 400g chopped tomatoes" implies a container.
  const unit = name.isMultiplicationSign(0) ? UNITS.pack : findUnit(ingredient.unit, name.lexicon);

  const words = listWordSpans(line);
  const productWords = removeTrailingRemark(line, words.slice(findProductStart(line, words, unit)));
  const product = line.slice(productWords[0]?.startIndex ?? 0, productWords.at(-1)?.endIndex).joinTokens();
  return product.replace(OUTER_PUNCTUATION, '') || ingredient.name;
}
