import sumBy from 'lodash/sumBy';

import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import type { LinesByPart } from './assign-parts';
import { type Block, isListPart } from './part-headings';
import { isInstruction } from '../lines/is-instruction';
import type { TextLine } from '../lines/text-line';

/** One heading, one measure or one imperative sentence may occur in any message. */
const MIN_EVIDENCE = 2;

/** The evidence is near the start of each list, so the rest of a long text need not be parsed. */
const SAMPLE_LINE_COUNT = 30;

/** Addresses and dates also start with a number, so a quantity counts fully only with a unit. */
function getIngredientEvidence({ text }: TextLine): number {
  const { quantity, unit } = parseIngredientLine(text);
  if (unit !== null) return 1;
  return quantity === null ? 0 : 0.5;
}

function countInstructions({ text }: TextLine): number {
  return text.split(/[.!:] /).filter(isInstruction).length;
}

/** Tells a recipe from other text, such as a chat message or an address. */
export function isRecipe(blocks: readonly Block[], { ingredients, steps }: LinesByPart): boolean {
  if (ingredients.length + steps.length === 0) return false;
  const hasIngredientList =
    ingredients.length > 1 && (steps.length > 0 || blocks.some(({ part }) => part === 'ingredients'));
  const evidence =
    (hasIngredientList ? 1 : 0) +
    blocks.filter(({ part }) => isListPart(part)).length +
    sumBy(ingredients.slice(0, SAMPLE_LINE_COUNT), getIngredientEvidence) +
    sumBy(steps.slice(0, SAMPLE_LINE_COUNT), countInstructions);
  return evidence >= MIN_EVIDENCE;
}
