import { isInRange } from '@domain/errors/number-range';
import { containsPhrase, countPhraseWords, isPhrase, listWords } from '@domain/parsing/document/lines/phrases';
import { removeParentheses } from '@domain/parsing/document/lines/text-features';
import { findAmountGroups } from '@domain/parsing/tokens/find-amounts';
import type { AmountSpan } from '@domain/parsing/tokens/read-amount';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { createServingFields, type RecipeYield } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';
import type { Token } from '@domain/text/tokenize';

/** A number in a yield, with the words around it. For a range, `quantity` is the lower bound. */
interface YieldCount extends AmountSpan {
  readonly previousWords: readonly Token[];
  /** The words up to the next punctuation, the unit included. */
  readonly nextWords: readonly Token[];
}

function listCounts(text: string): YieldCount[] {
  const line = createTokenLine(text);
  const amounts = findAmountGroups(line).flatMap((group) => group.amounts);
  return amounts
    .filter(({ notation }) => notation !== 'article')
    .map((amount) => {
      const numberEnd = amount.unitMatch === null ? amount.end : line.tokens[amount.unitMatch.spellingIndex]?.start;
      const [phrase = ''] = removeParentheses(text.slice(numberEnd)).split(/[,|;+]/, 1);
      return { ...amount, previousWords: listWords(text.slice(0, amount.start)), nextWords: listWords(phrase) };
    });
}

function isMeasure({ unit }: YieldCount): boolean {
  return unit?.kind === 'mass' || unit?.kind === 'volume' || unit?.kind === 'length';
}

/** Returns true for "serves 4" and for "4 generous servings". */
function countsServings(count: YieldCount): boolean {
  return (
    !isMeasure(count) &&
    containsPhrase([...count.previousWords.slice(-1), ...count.nextWords.slice(0, 2)], 'servingNouns')
  );
}

function findServingCount(text: string): number | null {
  const counts = listCounts(text.slice(0, RECIPE_LIMITS.yieldTextLength));
  // "12 rolls" and "2 dozen" count pieces, unlike "500 ml", "2 loaves" and "1 cake".
  const countsPieces = (count: YieldCount): boolean =>
    !isMeasure(count) &&
    !containsPhrase(count.nextWords, 'batchNouns') &&
    (count.quantity > 1 || (count.unit === null && count.end === text.length));
  const { quantity = 0 } = counts.find(countsServings) ?? counts.slice(0, 1).find(countsPieces) ?? {};
  return Number.isInteger(quantity) && isInRange(quantity, RECIPE_LIMITS.servings) ? quantity : null;
}

/** Parses a free-text yield. `yieldText` is null where `text` says no more than the serving count. */
export function parseYield(text: string): RecipeYield {
  const line = cleanLine(text);
  const servingCount = findServingCount(line);
  const isImplied = (word: Token): boolean =>
    Number(word.text) === (servingCount ?? 0) || isPhrase([word], 'servingNouns') || isPhrase([word], 'yieldFillers');
  const isRedundant = !line.includes('+') && listWords(line).every(isImplied);
  return { ...createServingFields(servingCount), yieldText: isRedundant ? null : line };
}

/** Removes a label such as "Makes" or "Servings:". If that leaves only a number of servings, `formatServings` words it. */
export function removeYieldLabel(yieldText: string, formatServings: (countText: string) => string): string {
  const words = listWords(yieldText);
  const servingsWordCount = countPhraseWords(words, 'servingsLabels');
  const labelWordCount = Math.max(servingsWordCount, countPhraseWords(words, 'yieldLabels'));
  if (labelWordCount === 0 || labelWordCount === words.length) return yieldText;

  const text = yieldText.slice(words[labelWordCount - 1]?.end).replace(/^[\s:–-]+/, '');
  const isBareCount = listCounts(text).some(({ unit, start, end }) => unit === null && end - start === text.length);
  return servingsWordCount > 0 && isBareCount ? formatServings(text) : text;
}
