import { MAX_NAME_WORD_COUNT } from '@domain/foods/phrase';

import { isProductWord, isVerbForm, listWordSpans, type WordSpan } from './word-spans';
import { readAmount } from '../tokens/read-amount';
import type { TokenLine } from '../tokens/token-line';

/** Bounds the look-ahead at each comma. */
const MAX_LIST_WORD_COUNT = 24;

function isRemark(listItem: readonly WordSpan[]): boolean {
  const isAlternative = listItem[0]?.role === 'conjunction';
  return (
    (isVerbForm(listItem[0]) && listItem[0]?.role !== 'processing') ||
    isVerbForm(listItem.at(-1)) ||
    listItem.some(({ role }) => role === 'number' || role === 'connector' || (role === 'foodPart' && !isAlternative))
  );
}

/** Returns whether `words`, which follow a comma, continue a list of products: "corn, peanut or vegetable oil". */
function continuesProductList(line: TokenLine, words: readonly WordSpan[]): boolean {
  const endIndex = words.findIndex(({ role }) => role === 'separator' || role === 'brackets' || role === 'noteStart');
  const listItem = (endIndex === -1 ? words : words.slice(0, endIndex)).filter(({ role }) => role !== 'symbol');
  if (isRemark(listItem)) return false;
  if (listItem.some(({ role }) => role === 'conjunction')) return isProductWord(listItem.at(-1));
  return line.hasAt(words[endIndex]?.startIndex ?? -1, ',') && continuesProductList(line, words.slice(endIndex + 1));
}

/** Returns whether the token at `index` is the colon of a leading "Garnish:" or "Topping:". */
export function endsSectionLabel(line: TokenLine, index: number): boolean {
  return line.hasAt(index, ':') && line.skip(0, 'sectionNouns') === index;
}

/** Returns whether `line` consists of headings from `startIndex` on: "Equipment", "Optional toppings". */
export function isHeading(line: TokenLine, startIndex = 0): boolean {
  return [line.skip(startIndex, 'sectionNouns'), line.skip(startIndex, 'asideHeadings')].some(
    (endIndex) => endIndex > startIndex && (endIndex === line.length || isHeading(line, endIndex)),
  );
}

/** Returns whether the token at `index` joins a head noun to the rest of its name, as in "sauce pour pâtes". */
function linksFoodName(line: TokenLine, index: number): boolean {
  if (line.lexicon.words.headPosition === 'last') return false;
  const startIndex = Math.max(0, index - MAX_NAME_WORD_COUNT);
  return line.slice(startIndex, index + MAX_NAME_WORD_COUNT).findFoodAcross(index - startIndex) !== undefined;
}

function startsNote(line: TokenLine, words: readonly WordSpan[], index: number): boolean {
  const { role, startIndex = 0 } = words[index] ?? {};
  if (role !== 'separator') return role === 'noteStart' && !linksFoodName(line, startIndex);
  if (index === words.length - 1) return false;
  if (!line.hasAt(startIndex, ',')) return !endsSectionLabel(line, startIndex);
  const separatesQualifiers =
    words[index - 1]?.role === 'qualifier' &&
    words[index + 1]?.role === 'qualifier' &&
    words[index + 2]?.role === 'name';
  return !separatesQualifiers && !continuesProductList(line, words.slice(index + 1, index + MAX_LIST_WORD_COUNT));
}

/**
 * Splits the text after an ingredient's amount where its note starts: at punctuation, at a phrase such as
 * "to taste", or at brackets that no more of the name follows. A note keeps its brackets.
 */
export function splitNote(line: TokenLine): { readonly name: TokenLine; readonly note: string | null } {
  const words = listWordSpans(line);
  // The name of "plus 2 tsp, olive oil" does not end at the comma.
  const termIndex = line.skip(0, 'sumLinks');
  const nameIndex = termIndex > 0 ? (readAmount(line, termIndex)?.endIndex ?? 0) : 0;
  let boundaryIndex = words.findIndex((word) => word.startIndex >= nameIndex && isProductWord(word));
  if (boundaryIndex === -1) return { name: line, note: null };
  while (boundaryIndex < words.length && !startsNote(line, words, boundaryIndex)) boundaryIndex++;
  while (words[boundaryIndex - 1]?.role === 'brackets') boundaryIndex--;

  const boundary = words[boundaryIndex];
  if (boundary === undefined) return { name: line, note: null };
  const { role, startIndex, endIndex } = boundary;
  return { name: line.slice(0, startIndex), note: line.getText(role === 'separator' ? endIndex : startIndex) };
}
