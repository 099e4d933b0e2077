import { LANGUAGES } from '@domain/languages/language';
import type { Term } from '@domain/languages/word-lists';

import { skipMeasures } from './sizes';
import { isProductWord, listWordSpans } from './word-spans';
import { readSimpleAmount } from '../tokens/read-amount';
import { createTokenLine } from '../tokens/token-line';

/** Returns whether `text` is one amount in digits and nothing else, such as "200 g". */
export function isBareAmount(text: string): boolean {
  const line = createTokenLine(text);
  const amount = readSimpleAmount(line, 0);
  return amount?.notation === 'digits' && line.skip(amount.endIndex, '.') === line.length;
}

/** Returns the weights, volumes and lengths that start `text`, or an empty string. */
export function getLeadingMeasures(text: string): string {
  const line = createTokenLine(text);
  return line.getText(0, skipMeasures(line, 0));
}

/** Returns whether `text` consists of `terms` in any language. Each term may be missing. */
export function matchesInAnyLanguage(text: string, ...terms: Term[]): boolean {
  const lines = text === '' ? [] : LANGUAGES.map((language) => createTokenLine(text, language));
  return lines.some((line) => line.skip(0, ...terms) === line.length);
}

/** Returns false for text that only leads up to a product, such as "(200 g)" or "peeled, cored". */
export function containsProduct(text: string): boolean {
  return listWordSpans(createTokenLine(text)).some(isProductWord);
}
