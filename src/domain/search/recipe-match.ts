import uniqBy from 'lodash/uniqBy';

import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { RecipeSummary } from '@domain/recipes/recipe-repository';
import { countOccurrences } from '@domain/text/count-occurrences';
import { createWordFinder, type OffsetFinder } from '@domain/text/word-pattern';

import { FIELD_KINDS, type FieldKind, KIND_SEPARATOR, TEXT_FIELD_KINDS } from './search-content';
import type { SearchTerm } from './search-terms';

/** The `value` of a tag is its id. */
export type MatchedField = { readonly recipeId: string } & (
  | { readonly kind: 'ingredient'; readonly value: IngredientContent }
  | { readonly kind: 'tag' | (typeof TEXT_FIELD_KINDS)[number]; readonly value: string }
);

/** `index` counts the recipe's fields of that `kind`. */
export type FieldLocation = readonly [recipeId: string, kind: FieldKind | 'tag', index: number];

export interface FoldedRecipe {
  readonly id: string;
  /** The result of `foldFields`. */
  readonly foldedText: string;
  readonly tagIds: readonly string[];
}

/** Why a recipe is among the results. */
interface RecipeMatch {
  readonly terms: readonly SearchTerm[];
  /** The best field for each term that the title does not account for. */
  readonly fields: readonly MatchedField[];
  /** Null unless the results are ranked by missing foods. */
  readonly missingNames: readonly string[] | null;
}

export interface SearchResult extends RecipeSummary {
  /** Absent if the query has neither search terms nor available foods. */
  readonly match?: RecipeMatch;
}

/** A term with the finders for its `text`, `forms` and `phrases`. */
interface TermMatcher extends SearchTerm {
  readonly findText: OffsetFinder;
  readonly findForm: OffsetFinder;
  readonly findPhrase: OffsetFinder;
}

export function createTermMatcher(term: SearchTerm): TermMatcher {
  return {
    ...term,
    findText: (foldedText) => foldedText.indexOf(term.text),
    findForm: createWordFinder(term.forms),
    findPhrase: createWordFinder(term.phrases ?? []),
  };
}

/** Returns whether `foldedTitle` alone explains why its recipe matches the term. */
export function isTitleMatch(foldedTitle: string, { isCompleteWord, text, findForm }: TermMatcher): boolean {
  return (!isCompleteWord && foldedTitle.includes(text)) || findForm(foldedTitle) >= 0;
}

/** A recipe whose `foldedText` is split into the texts of `FIELD_KINDS`. */
type SplitRecipe = Omit<FoldedRecipe, 'foldedText'> & { readonly texts: readonly string[] };

function locateField(
  { id, texts }: SplitRecipe,
  kinds: readonly FieldKind[],
  findOffset: OffsetFinder,
): FieldLocation | null {
  for (const kind of kinds) {
    const text = texts[FIELD_KINDS.indexOf(kind)] ?? '';
    const offset = findOffset(text);
    if (offset >= 0) return [id, kind, countOccurrences(text.slice(0, offset), '\n', Infinity)];
  }
  return null;
}

function locateTag({ id, tagIds }: SplitRecipe, matchingTagIds: readonly string[]): FieldLocation | null {
  const index = tagIds.findIndex((tagId) => matchingTagIds.includes(tagId));
  return index < 0 ? null : [id, 'tag', index];
}

/** Tries the fields in the order in which they rank a recipe. */
function locateBestField(recipe: SplitRecipe, term: TermMatcher): FieldLocation | null {
  const title = recipe.texts[0] ?? '';
  if (isTitleMatch(title, term)) return null;
  const wholeWordLocation =
    locateField(recipe, ['ingredient'], term.findPhrase) ??
    locateField(recipe, ['ingredient'], term.findForm) ??
    locateTag(recipe, term.wholeWordTagIds) ??
    (term.isCompleteWord ? locateField(recipe, TEXT_FIELD_KINDS, term.findForm) : null);
  if (wholeWordLocation !== null || title.includes(term.text)) return wholeWordLocation;
  return (
    locateField(recipe, ['ingredient'], term.findText) ??
    locateTag(recipe, term.tagIds) ??
    locateField(recipe, TEXT_FIELD_KINDS, term.findForm) ??
    locateField(recipe, TEXT_FIELD_KINDS, term.findText)
  );
}

/** Returns the best field for each of `terms` that the title does not account for, without repeats. */
export function locateMatches(
  { id, foldedText, tagIds }: FoldedRecipe,
  terms: readonly TermMatcher[],
): FieldLocation[] {
  const recipe = { id, tagIds, texts: foldedText.split(KIND_SEPARATOR) };
  const locations = terms.map((term) => locateBestField(recipe, term)).filter((location) => location !== null);
  return uniqBy(locations, String);
}
