import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { getFoodNames, listFoods } from '@domain/foods/food-catalogue';
import type { Language } from '@domain/languages/language';
import { readSimpleAmount } from '@domain/parsing/tokens/read-amount';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { foldText } from '@domain/text/fold-text';

import { getItemKey } from './item-key';

interface Candidate {
  readonly name: string;
  /** The folded name after a space, so that each word starts with one. */
  readonly searchText: string;
}

const SUGGESTION_COUNT = 6;
const MIN_QUERY_LENGTH = 2;
const MAX_TEXT_LENGTH = 60;

const createCandidate = (name: string): Candidate => ({ name, searchText: ` ${foldText(name)}` });

/** Shortest first, because the plain food has a shorter name than its varieties. */
const listCatalogueCandidates = memoize((language: Language): Candidate[] => {
  const names = listFoods().flatMap(({ id, isCountable }) =>
    getFoodNames(id, language)
      .filter(({ requiredMeasureKind }) => requiredMeasureKind === undefined)
      .map(({ singular, plural }, index) => ({ name: isCountable ? plural : singular, isSynonym: index > 0 })),
  );
  return sortBy(names, ['isSynonym', 'name.length']).map(({ name }) => createCandidate(name));
});

/** Returns the names with a word that starts with `query`. Those that start with it come first. */
function findNames(candidates: readonly Candidate[], query: string): string[] {
  const matches = candidates.filter(({ searchText }) => searchText.includes(` ${query}`));
  return sortBy(matches, ({ searchText }) => !searchText.startsWith(` ${query}`))
    .slice(0, SUGGESTION_COUNT)
    .map(({ name }) => name);
}

/** Returns completions of the line that the cook is typing, with its amount: earlier items, then catalogue foods. */
export function suggestItems(text: string, recentNames: readonly string[], language: Language): string[] {
  if (text.length > MAX_TEXT_LENGTH || text.includes('\n')) return [];
  const line = createTokenLine(text);
  // The "can" of "2 can" may be the start of "candles".
  const amount = readSimpleAmount(line.isWord(line.length - 1) && !text.endsWith(' ') ? line.slice(0, -1) : line, 0);
  const nameStart = amount?.notation === 'digits' ? amount.end : 0;
  const query = foldText(text.slice(nameStart)).trim();
  if (query.length < MIN_QUERY_LENGTH) return [];

  const names = [
    ...findNames(recentNames.map(createCandidate), query),
    ...findNames(listCatalogueCandidates(language), query),
  ];
  return uniqBy(names, getItemKey)
    .slice(0, SUGGESTION_COUNT)
    .map((name) => `${text.slice(0, nameStart)} ${name}`.trim());
}
