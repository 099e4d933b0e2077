import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import type { IngredientSectionContent, StepSectionContent } from '@domain/recipes/recipe-content';
import { parseRecipeText } from '@domain/recipes/text/parse-recipe-text';
import { englishStrings } from '@presentation/i18n/catalogues/english';

export const LABELS = englishStrings.recipeLabels;

function listSectionLines(title: string | null, rows: string[]): string[] {
  return title === null ? rows : [`# ${title}`, ...rows];
}

/** Returns one string for each ingredient, and "# Title" for each titled section. */
export function listIngredientLines(sections: readonly IngredientSectionContent[]): string[] {
  return sections.flatMap(({ title, ingredients }) =>
    listSectionLines(
      title,
      ingredients.map((ingredient) => formatIngredientLine(ingredient)),
    ),
  );
}

/** Returns one string for each step, and "# Title" for each titled section. */
export function listStepLines(sections: readonly StepSectionContent[]): string[] {
  return sections.flatMap(({ title, steps }) =>
    listSectionLines(
      title,
      steps.map((step) => step.text),
    ),
  );
}

/** Parses `text`, which must hold a recipe, and adds both lists as strings. */
export function parseRecipe(text: string) {
  const result = parseRecipeText(text, LABELS);
  if (result.kind !== 'recipe') throw new Error(`Expected kind "recipe", actual "${result.kind}"`);
  const { kind, content, ...parsedFields } = result;
  const ingredients = listIngredientLines(content.ingredientSections);
  return { ...content, ...parsedFields, ingredients, steps: listStepLines(content.stepSections) };
}
