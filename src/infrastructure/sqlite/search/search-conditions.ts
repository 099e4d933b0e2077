import partition from 'lodash/partition';

import type { SearchTerm } from '@domain/search/search-terms';
import {
  generaliseSeparators,
  listLongestWords,
  listMinimalSubstrings,
  WORD_CHARACTERS,
} from '@domain/text/word-pattern';

import { createFragment, joinConditions, type SqlFragment } from './sql-fragment';

// GLOB on folded text is used because SQLite on a phone folds ASCII only, and FTS5 does not match inside words.

const WORD_BOUNDARY = `[^${WORD_CHARACTERS}]`;

type ColumnName = 'titleKey' | 'ingredientText' | 'searchText' | 'foldedText';

/** One query, for one or several consecutive ranks. */
export interface SearchPass {
  /** The longest column that the conditions read. */
  readonly columnName: ColumnName;
  readonly condition: SqlFragment;
  /** Matches that meet an earlier one of these come first. */
  readonly preferences: readonly SqlFragment[];
  /** Whether it matches parts of words, so that longer terms find nothing new in this pass or an earlier one. */
  readonly isExhaustive?: boolean;
}

function convertToGlob(text: string): string {
  return generaliseSeparators(text.replace(/[*?[]/g, '[$&]'));
}

export function matchSubstrings(columnName: ColumnName, texts: readonly string[]): SqlFragment {
  return joinConditions(
    'OR',
    listMinimalSubstrings(texts).map((text) => createFragment(`${columnName} GLOB ?`, `*${convertToGlob(text)}*`)),
  );
}

function matchPhrase(columnName: ColumnName, phrase: string): SqlFragment {
  if (columnName === 'ingredientText') return createFragment('ingredientText GLOB ?', `* ${convertToGlob(phrase)} *`);
  // A pattern that starts with a class is 30 times as slow, so a pattern without it selects the rows first.
  const pattern = `${convertToGlob(phrase)}${WORD_BOUNDARY}*`;
  const conditionSql = `' ' || ${columnName} || ' ' GLOB ?`;
  return createFragment(`(${conditionSql} AND ${conditionSql})`, `*${pattern}`, `*${WORD_BOUNDARY}${pattern}`);
}

/** `searchText` does not keep the order of words, so a phrase of several is looked for in the recipe's whole text. */
function matchPhrases(columnName: ColumnName, phrases: readonly string[]): (SqlFragment | false)[] {
  if (columnName !== 'searchText') return phrases.map((phrase) => matchPhrase(columnName, phrase));
  const [longPhrases, words] = partition(phrases, (phrase) => /[- ']/.test(phrase));
  const { sql, parameters } = matchWords('foldedText', longPhrases);
  return [
    ...words.map((word) => matchPhrase(columnName, word)),
    longPhrases.length > 0 && {
      sql: `EXISTS (SELECT 1 FROM foldedRecipes WHERE recipeId = recipes.id AND ${sql})`,
      parameters,
    },
  ];
}

/** Matches one of `phrases` as whole words, or one of `texts` anywhere. */
function matchWords(columnName: ColumnName, phrases: readonly string[], texts: readonly string[] = []): SqlFragment {
  if (phrases.length === 0) return matchSubstrings(columnName, texts);
  // Inflections share a substring, so most rows are rejected with fewer patterns than there are `phrases`.
  return joinConditions('AND', [
    matchSubstrings(columnName, texts.concat(columnName === 'searchText' ? listLongestWords(phrases) : phrases)),
    joinConditions('OR', [
      texts.length > 0 && matchSubstrings(columnName, texts),
      ...matchPhrases(columnName, phrases),
    ]),
  ]);
}

function matchTerm(columnName: ColumnName, { text, forms }: SearchTerm): SqlFragment {
  return matchWords(
    columnName,
    forms.filter((form) => !form.includes(text)),
    [text],
  );
}

/** The SQL form of `isTitleMatch`. */
function matchTitle(term: SearchTerm): SqlFragment {
  return term.isCompleteWord ? matchWords('titleKey', term.forms) : matchTerm('titleKey', term);
}

function matchTags(tagIds: readonly string[]): SqlFragment | false {
  const sql = 'id IN (SELECT recipeId FROM recipeTags WHERE tagId IN (SELECT value FROM json_each(?)))';
  return tagIds.length > 0 && createFragment(sql, JSON.stringify(tagIds));
}

function matchEachTerm(
  terms: readonly SearchTerm[],
  listOptions: (term: SearchTerm) => (SqlFragment | false)[],
): SqlFragment {
  return joinConditions(
    'AND',
    terms.map((term) => joinConditions('OR', listOptions(term))),
  );
}

function matchWholeWords(
  terms: readonly SearchTerm[],
  columnName: ColumnName,
  listPhrases = (term: SearchTerm): readonly string[] => term.forms,
): SqlFragment {
  return matchEachTerm(terms, (term) => [
    matchTitle(term),
    matchWords(columnName, listPhrases(term)),
    matchTags(term.wholeWordTagIds),
  ]);
}

function matchIngredientParts(terms: readonly SearchTerm[]): SqlFragment {
  return matchEachTerm(terms, (term) => [
    matchTerm('titleKey', term),
    matchTerm('ingredientText', term),
    matchTags(term.tagIds),
  ]);
}

function areCompleteWords(terms: readonly SearchTerm[]): boolean {
  return terms.every(({ isCompleteWord }) => isCompleteWord);
}

function buildTitlePass(terms: readonly SearchTerm[]): SearchPass {
  const isExhaustive = !terms.some(({ isCompleteWord }) => isCompleteWord);
  return {
    columnName: 'titleKey',
    condition: joinConditions('AND', terms.map(matchTitle)),
    preferences: [],
    isExhaustive,
  };
}

function buildIngredientPass(terms: readonly SearchTerm[]): SearchPass {
  const columnName = 'ingredientText';
  const wholeWords = matchWholeWords(terms, columnName);
  const foodNames = terms.some(({ phrases }) => phrases !== null)
    ? [matchWholeWords(terms, columnName, ({ phrases, forms }) => phrases ?? forms)]
    : [];
  return areCompleteWords(terms)
    ? { columnName, condition: wholeWords, preferences: foodNames }
    : {
        columnName,
        condition: matchIngredientParts(terms),
        preferences: [...foodNames, wholeWords],
        isExhaustive: true,
      };
}

function buildFullTextPass(terms: readonly SearchTerm[]): SearchPass {
  const columnName = 'searchText';
  const condition = matchEachTerm(terms, (term) => [matchTerm(columnName, term), matchTags(term.tagIds)]);
  // Peas in a step are a better match for "pea" than peanuts in the title.
  const preferences = areCompleteWords(terms)
    ? [
        matchWholeWords(terms, columnName),
        matchEachTerm(terms, (term) => [matchTerm('titleKey', term)]),
        matchIngredientParts(terms),
      ]
    : [];
  return { columnName, condition, preferences, isExhaustive: true };
}

/** The passes over `recipes`, the best rank first. A recipe belongs to the first pass that it matches. */
export const PASS_BUILDERS = [buildTitlePass, buildIngredientPass, buildFullTextPass];
