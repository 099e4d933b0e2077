import { detectLanguage } from '@domain/languages/detect-locale';
import type { Language } from '@domain/languages/language';
import { type GroupedLists, groupLines } from '@domain/parsing/document/group-sections';
import type { TextLine } from '@domain/parsing/document/lines/text-line';
import { readList } from '@domain/parsing/document/read-document';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import type { RecipeContent } from '@domain/recipes/recipe-content';

import { parseStepText } from './step-text';

export type RecipeLists = Pick<RecipeContent, 'ingredientSections' | 'stepSections'>;

/** An import detects the language of every recipe, and the start of each list is enough for that. */
const MAX_SAMPLE_LENGTH = 200;

function detectListLanguage(...lists: readonly (readonly string[])[]): Language {
  return detectLanguage(lists.map((texts) => texts.join(' ').slice(0, MAX_SAMPLE_LENGTH)).join(' '));
}

/** Parses the rows of both lists. They are not cut to `RECIPE_LIMITS`. */
export function buildLists({ ingredientSections, stepSections }: GroupedLists, knownLanguage?: Language): RecipeLists {
  const ingredientTexts = ingredientSections.flatMap(({ rows }) => rows.map(({ text }) => text));
  const stepTexts = stepSections.flatMap(({ rows }) => rows);
  const language = knownLanguage ?? detectListLanguage(ingredientTexts, stepTexts);
  return {
    ingredientSections: ingredientSections.map(({ title, rows }) => ({
      title,
      ingredients: rows.map((row) => row.ingredient ?? parseIngredientLine(row.text, language)),
    })),
    stepSections: stepSections.map(({ title, rows }) => ({ title, steps: rows.map(parseStepText) })),
  };
}

/** Parses lists that their source has already told apart, so that only their headings are in doubt. */
export function parseLists(ingredientLines: readonly TextLine[], stepLines: readonly TextLine[]): RecipeLists {
  const language = detectListLanguage(...[ingredientLines, stepLines].map((lines) => lines.map(({ text }) => text)));
  const { ingredientSections } = groupLines(readList(ingredientLines, 'ingredient', language), 'ingredient');
  const { stepSections } = groupLines(readList(stepLines, 'step', language), 'step');
  return buildLists({ ingredientSections, stepSections }, language);
}
