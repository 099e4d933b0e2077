import compact from 'lodash/compact';

import type { RecipeContent } from '@domain/recipes/recipe-content';
import { cleanLine, cleanOptionalLine, cleanOptionalText, cleanText } from '@domain/text/clean-text';

import type { RecipeLists } from './build-lists';
import { fitToLimits } from './fit-to-limits';
import { parseTimes } from './parse-times';
import { parseYield } from './parse-yield';
import type { RawRecipe } from './raw-recipe';
import { formatLabelledText, type RecipeLabels } from './recipe-labels';

export type RawFields = Omit<RawRecipe, 'ingredientLines' | 'stepLines'>;

const TITLE_INGREDIENT_COUNT = 2;
const MAX_TITLE_INGREDIENT_LENGTH = 30;

/** Names a recipe after its first ingredients, so that several without a title can be told apart. */
function createFallbackTitle({ ingredientSections }: RecipeLists, labels: RecipeLabels): string {
  const names = ingredientSections
    .flatMap((section) => section.ingredients.map((ingredient) => ingredient.name))
    .filter((name) => name.length <= MAX_TITLE_INGREDIENT_LENGTH)
    .slice(0, TITLE_INGREDIENT_COUNT);
  return labels.formatFallbackTitle(names);
}

function formatExtraFields({ extraFields = [] }: RawFields, labels: RecipeLabels): string[] {
  return extraFields.map(({ label, text }) => {
    const cleanedText = cleanText(text);
    return cleanedText === '' || label === null ? cleanedText : formatLabelledText(labels[label], cleanedText);
  });
}

/** Combines free-text `fields` with parsed `lists`, under the contract of `buildRecipeContent`. */
export function assembleRecipeContent(fields: RawFields, lists: RecipeLists, labels: RecipeLabels): RecipeContent {
  const { noteLines, ...times } = parseTimes(fields, labels);
  const noteParagraphs = [cleanText(fields.notes ?? ''), noteLines.join('\n'), ...formatExtraFields(fields, labels)];
  const content: RecipeContent = {
    title: cleanLine(fields.title ?? '').normalize() || createFallbackTitle(lists, labels),
    description: cleanOptionalText(fields.description),
    source: cleanOptionalLine(fields.source),
    notes: compact(noteParagraphs).join('\n\n'),
    ...times,
    ...parseYield(fields.yieldText ?? ''),
    ...lists,
  };
  return fitToLimits(content, labels);
}
