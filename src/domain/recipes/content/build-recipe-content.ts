import partition from 'lodash/partition';

import { isScaleControl } from '@domain/parsing/document/lines/line-wording';
import {
  createHeadingLine,
  createTextLine,
  mergeLines,
  parseTextLines,
  type TextLine,
} from '@domain/parsing/document/lines/text-line';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { RecipeContent, StepContent } from '@domain/recipes/recipe-content';
import { cleanLine, cleanOptionalLine, cleanText } from '@domain/text/clean-text';

import { assembleRecipeContent } from './assemble-recipe-content';
import { parseLists } from './build-lists';
import type { HeadingLine, RawRecipe } from './raw-recipe';
import type { RecipeLabels } from './recipe-labels';
import { formatStepText } from './step-text';

/** Other apps store a missing quantity as 0. */
function convertZeroToNull(quantity: number | null): number | null {
  return quantity !== null && quantity > 0 && Number.isFinite(quantity) ? quantity : null;
}

function cleanIngredient(ingredient: IngredientContent): IngredientContent {
  const quantityMax = convertZeroToNull(ingredient.quantityMax);
  const quantity = convertZeroToNull(ingredient.quantity) ?? quantityMax;
  return {
    quantity,
    quantityMax: quantityMax === quantity ? null : quantityMax,
    unit: cleanOptionalLine(ingredient.unit),
    name: cleanLine(ingredient.name),
    note: cleanOptionalLine(ingredient.note),
  };
}

function convertIngredientLine(line: string | HeadingLine | IngredientContent): TextLine[] {
  if (typeof line === 'string') return parseTextLines(line);
  if ('heading' in line) return [createHeadingLine(line.heading)];
  const ingredient = cleanIngredient(line);
  return [createTextLine(formatIngredientLine(ingredient), { ingredient, role: 'ingredient' })];
}

/** An entry with line breaks stays one step, unless its lines carry step numbers or headings of their own. */
function convertStepLine(line: string | HeadingLine | StepContent, labels: RecipeLabels): TextLine[] {
  if (typeof line !== 'string') {
    return [
      'heading' in line
        ? createHeadingLine(line.heading)
        : createTextLine(cleanText(formatStepText(line, labels)), { role: 'step' }),
    ];
  }
  const steps: [TextLine, ...TextLine[]][] = [];
  for (const textLine of parseTextLines(line)) {
    const step = steps.at(-1);
    const isParagraph = step?.[0].marker !== 'heading' && textLine.marker !== 'heading' && textLine.marker !== 'number';
    if (step !== undefined && isParagraph) step.push(textLine);
    else steps.push([textLine]);
  }
  return steps.map(([firstLine, ...otherLines]) => mergeLines(firstLine, otherLines, '\n'));
}

/**
 * Returns `raw` as a recipe that is valid for `RECIPE_LIMITS`. What has no field or exceeds a limit goes to the notes.
 * Throws `LimitExceededError` if the notes then exceed their own limit.
 */
export function buildRecipeContent(raw: RawRecipe, labels: RecipeLabels): RecipeContent {
  const [buttonLines, ingredientLines] = partition(raw.ingredientLines?.flatMap(convertIngredientLine), isScaleControl);
  const stepLines = (raw.stepLines ?? []).flatMap((line) => convertStepLine(line, labels));
  const extraFields = (raw.extraFields ?? []).concat(buttonLines.map(({ text }) => ({ label: 'otherText', text })));
  return assembleRecipeContent({ ...raw, extraFields }, parseLists(ingredientLines, stepLines), labels);
}
