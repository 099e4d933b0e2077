import type { Ingredient } from '@domain/ingredients/ingredient';
import type { IngredientSection, Recipe } from '@domain/recipes/recipe';
import { createWordSet } from '@domain/text/word-lists';

import { findMentionGroups, indexProducts, type Mention } from './find-mentions';
import { getWordKey, splitWords, type StepWords } from './split-words';

export interface StepIngredient {
  readonly ingredient: Ingredient;
  /** The title of the ingredient's section where several ingredients fit one mention; otherwise null. */
  readonly sectionTitle: string | null;
}

interface IndexedStep extends StepWords {
  readonly preferredSections: readonly IngredientSection[];
}

/** "For the sauce" and "Making the sauce" name the same section. */
const TITLE_FILLER_WORDS = createWordSet(`
  for to the a and make making prepare preparing cook cooking ingredient method direction instruction : . , ( ) &
`);

function listTitleWords(title: string | null): string[] {
  return splitWords(title ?? '')
    .map(getWordKey)
    .filter((word) => !TITLE_FILLER_WORDS.has(word));
}

/** Returns the `items` that satisfy `isPreferred`, or all of them if none does. */
function preferItems<T>(items: readonly T[], isPreferred: (item: T) => boolean): readonly T[] {
  const preferredItems = items.filter(isPreferred);
  return preferredItems.length > 0 ? preferredItems : items;
}

/** Returns the `sections` named `title`, or else those whose name contains it or is contained in it. */
function findSectionsByTitle(sections: readonly IngredientSection[], title: string | null): IngredientSection[] {
  const titleWords = listTitleWords(title);
  if (titleWords.length === 0) return [];
  const candidates = sections
    .map((section) => ({ section, words: listTitleWords(section.title) }))
    .filter(({ words }) => words.length > 0)
    .filter(
      ({ words }) =>
        words.every((word) => titleWords.includes(word)) || titleWords.every((word) => words.includes(word)),
    );
  return preferItems(candidates, ({ words }) => words.length === titleWords.length).map(({ section }) => section);
}

/** Narrows the mentions that compete for the same words to those that fit best. */
function selectMentions(
  group: readonly Mention[],
  preferredSections: readonly IngredientSection[],
): readonly Mention[] {
  if (group.length === 1) return group;
  const sectionMentions = preferItems(group, ({ product }) => preferredSections.includes(product.section));
  const bestRank = Math.min(...sectionMentions.map(({ rank }) => rank));
  const mentions = sectionMentions.filter(({ rank }) => rank === bestRank);
  // "Sugar" means the ingredient of exactly that name, and "the sugars" every kind.
  return preferItems(
    mentions,
    ({ product, start, end, isPlural }) => !isPlural && end - start === product.words.length,
  );
}

function isAmbiguous(group: readonly Mention[]): boolean {
  return group.some(({ product }) => product.ingredient !== group[0]?.product.ingredient);
}

function listStepIngredients(groups: readonly (readonly Mention[])[]): StepIngredient[] {
  const certainIngredients = new Set(
    groups.filter((group) => !isAmbiguous(group)).map((group) => group[0]?.product.ingredient),
  );
  const matches = new Map<Ingredient, StepIngredient>();
  for (const group of groups) {
    // After "heat the olive oil", "the oil" is that one and not the recipe's other oil.
    const mentions = preferItems(group, ({ product }) => matches.has(product.ingredient));
    const remainingMentions = preferItems(mentions, ({ product }) => !certainIngredients.has(product.ingredient));
    const showsSection = isAmbiguous(remainingMentions);
    for (const { ingredient, section } of remainingMentions.map(({ product }) => product)) {
      if (!matches.has(ingredient))
        matches.set(ingredient, { ingredient, sectionTitle: showsSection ? section.title : null });
    }
  }
  return [...matches.values()];
}

/**
 * Returns a function that lists the ingredients which a step of `recipe` mentions, in order of first mention.
 * It returns an empty list for an unknown `stepId`.
 */
export function createStepIngredientMatcher(recipe: Recipe): (stepId: string) => StepIngredient[] {
  const stepsById = new Map<string, IndexedStep>();
  const stepKeys = new Set<string>();
  for (const { title, steps } of recipe.stepSections) {
    const preferredSections = findSectionsByTitle(recipe.ingredientSections, title);
    for (const { id, text } of steps) {
      const words = splitWords(text);
      const keys = words.map(getWordKey);
      keys.forEach((key) => stepKeys.add(key));
      stepsById.set(id, { words, keys, preferredSections });
    }
  }
  const productIndex = indexProducts(recipe.ingredientSections, stepKeys);

  return (stepId) => {
    const step = stepsById.get(stepId);
    if (step === undefined) return [];
    const groups = findMentionGroups(step, productIndex);
    return listStepIngredients(groups.map((group) => selectMentions(group, step.preferredSections)));
  };
}
