import { parseMarkup, splitMessageLines } from '@domain/parsing/document/layout/parse-markup';
import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import type { DocumentLine } from '@domain/parsing/document/lines/text-line';
import { createChunk, splitCollection } from '@domain/parsing/document/split-collection';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { buildTextRecipe, type TextRecipe } from './build-text-recipe';
import { isBareLink } from './is-bare-link';
import { parseSharedText } from './parse-shared-text';
import { isMetadataLine } from './shared-text-layout';
import type { RecipeLabels } from '../content/recipe-labels';

export interface ParsedText extends TextRecipe {
  readonly kind: 'recipe';
  /** Every line of the text. After a change of roles, `buildTextRecipe` gives the new recipe. */
  readonly lines: readonly DocumentLine[];
  /** True when the guess is weak or lines are left out, so that the cook should see `lines`. */
  readonly needsReview: boolean;
  /** The number of recipes into which an import would split the text. */
  readonly recipeCount: number;
}

/** Any kept line may end in the notes, which also need room for the labels of moved text. */
const MAX_KEPT_LENGTH = 0.9 * RECIPE_LIMITS.notesLength;

/** Leaves out the lines that a recipe may have no room for. */
function leaveOutExcess(lines: readonly DocumentLine[]): DocumentLine[] {
  let keptLength = 0;
  return lines.map((line) => {
    const newLength = keptLength + line.textWithMarker.length + 1;
    if (line.role === 'leftOut' || newLength > MAX_KEPT_LENGTH) return { ...line, role: 'leftOut' };
    keptLength = newLength;
    return line;
  });
}

/**
 * Reads any text, other than a link without a recipe, as one recipe. Throws `LimitExceededError` if `text` exceeds a
 * limit of `assertTextSize`.
 */
export function parseRecipeText(text: string, labels: RecipeLabels): ParsedText | { readonly kind: 'link' } {
  assertTextSize(text);
  if (isBareLink(text)) return { kind: 'link' };
  const chunk = createChunk(parseMarkup(text).filter((line) => !isMetadataLine(line.text)));
  const recipeCount = splitCollection(text, chunk).length;
  const recipeDocument = chunk.getDocument();
  const lines = leaveOutExcess(recipeDocument.lines);

  const sharedContent = parseSharedText(splitMessageLines(text), labels);
  const recipe = sharedContent === null ? buildTextRecipe(lines, labels) : { content: sharedContent, tagNames: [] };
  const needsReview = sharedContent === null && (recipeDocument.isWeak || lines.some(({ role }) => role === 'leftOut'));
  return { kind: 'recipe', ...recipe, lines, needsReview, recipeCount };
}
