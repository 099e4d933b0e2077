import { LimitExceededError } from '@domain/errors/errors';
import type { IngredientContent } from '@domain/ingredients/ingredient';
import { parsePartHeading } from '@domain/recipe-text/free-text/part-headings';
import { parseRecipeText, type RecipeTextResult } from '@domain/recipe-text/parse-recipe-text';
import { getMatchRatio } from '@domain/recipe-text/text-features';
import { parseTextLines } from '@domain/recipe-text/text-line';
import type { RecipeContent } from '@domain/recipes/recipe-content';
import type { ForeignLibrary, ForeignRecipe } from '@domain/transfer/foreign-recipe';

/** Binary data, HTML, XML, RTF, PDF or damaged JSON. Their syntax would be read as ingredients and steps. */
const OTHER_FORMAT = /\u0000{2}|<(?:!doctype|html|body|\?xml)\b|^\s*(?:\[\s*)?\{\s*["\\]|^%PDF/i;

const STAPLE_NAME = /\b(?:salt|pepper|oil|butter|sugar|flour|water|milk|eggs?|garlic|onions?|cheese|bread)\b/i;
const MIN_PLAUSIBLE_INGREDIENT_RATIO = 0.25;

function isPlausibleIngredient({ unit, name }: IngredientContent): boolean {
  return unit !== null || STAPLE_NAME.test(name);
}

/**
 * The text parser is lenient, because a cook pastes on purpose and reviews the result. A file may be any document
 * with a list in it, so its ingredients must stand under their heading or look like ingredients.
 */
function hasIngredientList(text: string, { ingredientSections }: RecipeContent): boolean {
  const ingredients = ingredientSections.flatMap((section) => section.ingredients);
  const plausibleRatio = getMatchRatio(ingredients, isPlausibleIngredient);
  if (ingredients.length > 1 && plausibleRatio >= MIN_PLAUSIBLE_INGREDIENT_RATIO) return true;
  return parseTextLines(text).some((line) => parsePartHeading(line)?.part === 'ingredients');
}

/** Text beyond the parser's limits is a log or a book, not a recipe that is too large. */
function parseText(text: string): RecipeTextResult {
  try {
    return parseRecipeText(text);
  } catch (error) {
    if (error instanceof LimitExceededError) return { kind: 'notRecipe' };
    throw error;
  }
}

/** Reads one recipe in plain text or Markdown, or returns null if `text` is no recipe. */
export function readPlainText(text: string): ForeignLibrary | null {
  if (OTHER_FORMAT.test(text)) return null;
  const result = parseText(text);
  if (result.kind !== 'recipe' || !hasIngredientList(text, result.content)) return null;

  const recipe: ForeignRecipe = {
    kind: 'recipe',
    content: result.content,
    tagNames: result.tagNames,
    isFavourite: false,
    createdAt: null,
    images: [],
    unreadableImageCount: 0,
  };
  return [async () => [recipe]];
}
