import type { RecipeQuery } from '@domain/search/recipe-query';
import { MAX_SEARCH_LENGTH, parseSearchTerms, type SearchContext, splitWords } from '@domain/search/search-terms';
import { buildVocabulary, canBeMisspelling, listCorrections } from '@domain/search/spelling';
import { truncateText } from '@domain/text/clean-text';
import { foldText } from '@domain/text/fold-text';

import { listMatchIds } from './list-match-ids';
import type { SearchDependencies } from './search-dependencies';

// These bound the number of searches, each of which may read every recipe.
const MAX_WORD_COUNT = 6;
const MAX_ATTEMPT_COUNT = 3;

/** Returns a respelling of `searchText` that has results under the other conditions of `query`, or null. */
export async function suggestSpelling(
  dependencies: SearchDependencies,
  searchText: string,
  query: RecipeQuery,
  context: SearchContext,
): Promise<string | null> {
  async function hasResults(text: string): Promise<boolean> {
    const matchIds = await listMatchIds(dependencies, { ...query, searchTerms: parseSearchTerms(text, context) }, 1);
    return matchIds.length > 0;
  }

  async function listSpellings(word: string): Promise<string[]> {
    const foldedWord = foldText(word);
    // The vocabulary lacks the words of the steps, so only a search shows that "simmer" is spelt correctly.
    if (!canBeMisspelling(foldedWord, context.language) || (await hasResults(word))) return [word];
    const tagVocabulary = buildVocabulary(context.tags.map(({ name }) => name).join(' '));
    const vocabulary = tagVocabulary.concat(await dependencies.searchRepository.readVocabulary());
    const corrections = listCorrections(foldedWord, vocabulary);
    return corrections.length === 0 ? [word] : corrections;
  }

  const words = splitWords(truncateText(searchText, MAX_SEARCH_LENGTH));
  if (words.length > MAX_WORD_COUNT) return null;

  let attempts: string[][] = [[]];
  for (const word of words) {
    const spellings = await listSpellings(word);
    attempts = attempts
      .flatMap((start) => spellings.map((spelling) => [...start, spelling]))
      .slice(0, MAX_ATTEMPT_COUNT);
  }

  for (const text of attempts.map((attempt) => attempt.join(' '))) {
    if (text !== words.join(' ') && (await hasResults(text))) return text;
  }
  return null;
}
