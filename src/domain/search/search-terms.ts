import uniqBy from 'lodash/uniqBy';

import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import type { Tag } from '@domain/tags/tag';
import { cleanLine, truncateText } from '@domain/text/clean-text';
import { foldText } from '@domain/text/fold-text';
import { createWordFinder, getWordPattern, listMinimalPhrases } from '@domain/text/word-pattern';

import { listIncludedNames } from './filter-food';
import { findNamedFood, listFoodForms, listInflections, type NamedFood } from './word-forms';

export const MAX_SEARCH_LENGTH = 200;

const MAX_FOOD_WORD_COUNT = 4;

/** A shorter name is more often a chance part of a word than an element of a compound: "Ei" in "Reis". */
const MIN_COMPOUND_ELEMENT_LENGTH = 4;

/** Punctuation separates words, unless it is part of a number: `1/2`, `1.5`, `50%`, `9"`. */
const SEARCH_WORD = /(?:[^\s!-/:-@[-`{-~¡«·»¿‐-‧、。]+|(?<=\d)[.,/:](?=\d)|(?<=\d)["%])+/g;

/** One typed word. A recipe matches if it has `text` anywhere, one of `forms` as whole words, or one of `tagIds`. */
export interface SearchTerm {
  /** Folded, as are the other strings. */
  readonly text: string;
  /** The singular and plural of `text`, and the synonyms of the food that it names or helps to name. */
  readonly forms: readonly string[];
  /** The names in which a form means the typed food, such as "red pepper" for "peppers". Null if each form does alone. */
  readonly phrases: readonly string[] | null;
  /** Whether a longer word that contains `text` is unrelated to it, as "peanut" is to "pea". */
  readonly isCompleteWord: boolean;
  readonly tagIds: readonly string[];
  /** Those of `tagIds` that have one of `forms` as whole words. */
  readonly wholeWordTagIds: readonly string[];
}

export interface SearchContext {
  /** The interface language. */
  readonly language: Language;
  /** Under their shown names. */
  readonly tags: readonly Pick<Tag, 'id' | 'name'>[];
}

interface WordGroup {
  readonly words: readonly string[];
  readonly food: NamedFood | null;
}

export function splitWords(text: string): string[] {
  return text.match(SEARCH_WORD) ?? [];
}

/** Returns the longest food name at the start of `words`, or else the first word. */
function readWordGroup(words: readonly string[], language: Language): WordGroup {
  for (let wordCount = Math.min(words.length, MAX_FOOD_WORD_COUNT); wordCount > 0; wordCount--) {
    const nameWords = words.slice(0, wordCount);
    const food = findNamedFood(nameWords.join(' '), language);
    if (food !== null) return { words: nameWords, food };
  }
  return { words: words.slice(0, 1), food: null };
}

function groupWords(words: readonly string[], language: Language): WordGroup[] {
  if (words.length === 0) return [];
  const group = readWordGroup(words, language);
  return [group, ...groupWords(words.slice(group.words.length), language)];
}

/** Leaves out a name that only drops typed words, because all terms must match: "chicken" for "whole chicken". */
function listSynonyms({ words, food }: WordGroup): string[] {
  if (food === null) return [];
  const typedForms = words.flatMap((word) => listInflections(word, food.language));
  return listFoodForms(food).filter((name) => {
    const nameWords = splitWords(name);
    return nameWords.length >= words.length || nameWords.some((word) => !typedForms.includes(word));
  });
}

function listPhrases(group: WordGroup, forms: readonly string[]): string[] | null {
  const { words, food } = group;
  if (food === null) return null;
  const names =
    words.length > 1 ? listSynonyms(group) : listIncludedNames({ ...food, name: words.join(' ') }, food.language);
  if (forms.every((form) => names.includes(form))) return null;
  const phrases = listMinimalPhrases(names.filter((name) => getWordPattern(forms).test(name)));
  return phrases.length === 0 ? null : phrases;
}

function buildTerms(group: WordGroup, { language, tags }: SearchContext): SearchTerm[] {
  const { words, food } = group;
  const synonyms = listSynonyms(group);
  return words.map((text) => {
    const forms = listMinimalPhrases([...listInflections(text, food?.language ?? language), ...synonyms]);
    const findForm = createWordFinder(forms);
    const matchingTags = tags.filter(({ name }) => name.includes(text) || findForm(name) >= 0);
    const isCompoundElement = getLexicon(language).words.hasCompounds && text.length >= MIN_COMPOUND_ELEMENT_LENGTH;
    return {
      text,
      forms,
      phrases: listPhrases(group, forms),
      // A food of another language may be the start of a word: "pan" of "pancake".
      isCompleteWord: food?.language === language && !isCompoundElement,
      tagIds: matchingTags.map(({ id }) => id),
      wholeWordTagIds: matchingTags.filter(({ name }) => findForm(name) >= 0).map(({ id }) => id),
    };
  });
}

/** Reads the first `MAX_SEARCH_LENGTH` characters. Text that is all punctuation is searched for as it is. */
export function parseSearchTerms(searchText: string, { language, tags }: SearchContext): SearchTerm[] {
  const foldedText = cleanLine(foldText(truncateText(searchText, MAX_SEARCH_LENGTH)));
  if (foldedText === '') return [];
  const words = splitWords(foldedText);
  const foldedTags = tags.map(({ id, name }) => ({ id, name: foldText(name) }));
  const terms = groupWords(words.length > 0 ? words : foldedText.split(' '), language).flatMap((group) =>
    buildTerms(group, { language, tags: foldedTags }),
  );
  return uniqBy(terms, ({ text, forms }) => [text, ...forms].join('\n'));
}
