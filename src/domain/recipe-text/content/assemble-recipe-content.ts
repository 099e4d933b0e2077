import compact from 'lodash/compact';

import type { RecipeContent } from '@domain/recipes/recipe-content';
import { cleanLine, cleanOptionalLine, cleanOptionalText, cleanText } from '@domain/text/clean-text';

import { formatLabelledText } from './field-labels';
import { fitToLimits } from './fit-to-limits';
import { parseTimes } from './parse-times';
import { parseYield } from './parse-yield';
import type { RawRecipe } from './raw-recipe';

export type RawFields = Omit<RawRecipe, 'ingredientLines' | 'stepLines'>;
type RecipeLists = Pick<RecipeContent, 'ingredientSections' | 'stepSections'>;

export const UNTITLED_RECIPE = 'Untitled recipe';
const TITLE_INGREDIENT_COUNT = 2;
const MAX_TITLE_INGREDIENT_LENGTH = 30;

/** Names a recipe after its first ingredients, so that several without a title can be told apart. */
function createFallbackTitle({ ingredientSections }: RecipeLists): string {
  const names = ingredientSections
    .flatMap((section) => section.ingredients.map((ingredient) => ingredient.name))
    .filter((name) => name.length <= MAX_TITLE_INGREDIENT_LENGTH)
    .slice(0, TITLE_INGREDIENT_COUNT);
  return names.length === 0 ? UNTITLED_RECIPE : `Recipe with ${names.join(' and ')}`;
}

function formatExtraFields({ extraFields = [] }: RawFields): string[] {
  return extraFields.flatMap(({ label, text }) => {
    const cleanedText = cleanText(text);
    return cleanedText === '' ? [] : formatLabelledText(cleanLine(label), cleanedText);
  });
}

/** Combines free-text `fields` with parsed `lists`, under the contract of `buildRecipeContent`. */
export function assembleRecipeContent(fields: RawFields, lists: RecipeLists): RecipeContent {
  const { noteLines, ...times } = parseTimes(fields);
  const noteParagraphs = [cleanText(fields.notes ?? ''), noteLines.join('\n'), ...formatExtraFields(fields)];
  return fitToLimits({
    title: cleanLine(fields.title ?? '') || createFallbackTitle(lists),
    description: cleanOptionalText(fields.description),
    source: cleanOptionalLine(fields.source),
    notes: compact(noteParagraphs).join('\n\n'),
    ...times,
    ...parseYield(fields.yieldText ?? ''),
    ...lists,
  });
}
