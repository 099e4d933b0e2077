import { LimitExceededError } from '@domain/errors/errors';
import type { IngredientContent } from '@domain/ingredients/ingredient';
import { parsePartHeading } from '@domain/recipe-text/free-text/part-headings';
import { getMatchRatio, listWords } from '@domain/recipe-text/lines/text-features';
import { parseTextLines } from '@domain/recipe-text/lines/text-line';
import { parseRecipeText } from '@domain/recipe-text/parse-recipe-text';
import { assertTextLength } from '@domain/recipe-text/text-limits';
import type { RecipeContent } from '@domain/recipes/recipe-content';
import { splitLines } from '@domain/text/split-lines';
import { createWordSet } from '@domain/text/word-lists';
import type { ForeignLibrary, ForeignRecipe } from '@domain/transfer/foreign-recipe';

/** Binary data, HTML, XML, RTF, PDF or damaged JSON. Their syntax would be read as ingredients and steps. */
const OTHER_FORMAT = /\u0000{2}|<(?:!doctype|html|body|\?xml)\b|^\s*(?:\[\s*)?\{\s*["\\]|^%PDF/i;

const STAPLE_NAME = /\b(?:salt|pepper|oil|butter|sugar|flour|water|milk|eggs?|garlic|onions?|cheese|bread)\b/i;
const MIN_PLAUSIBLE_INGREDIENT_RATIO = 0.25;

/** Words of cooking steps that other instructions lack, unlike "add", "run" or "remove". */
const KITCHEN_WORDS = createWordSet(`
  bake baking blend blender boil boiling bowl chill chop chopped cook cooked cooking dice dough drain drizzle fridge fry
  garnish grate grated grill heat hot knead marinate mash melt mix oven pan parboil peel pot pour roast sauce saucepan
  saute season serve simmer skillet slice sprinkle stir toast toss whisk
`);
const MIN_KITCHEN_WORD_COUNT = 2;

/** Where a collection may start its next recipe: at a top-level heading, or after a rule that no subheading follows. */
const RECIPE_BOUNDARIES = [/^(?=# )/m, /^[-=*_]{3,200}\n(?!\n*##)/m];

function isPlausibleIngredient({ unit, name }: IngredientContent): boolean {
  return unit !== null || STAPLE_NAME.test(name);
}

function countKitchenWords({ stepSections }: RecipeContent): number {
  const words = stepSections.flatMap(({ steps }) => steps.flatMap(({ text }) => listWords(text)));
  return new Set(words.filter((word) => KITCHEN_WORDS.has(word))).size;
}

/**
 * The text parser is lenient, because a cook pastes on purpose and reviews the result. A file may be any document
 * with a list in it, so it needs plausible ingredients, steps about cooking or a heading above its ingredients.
 */
function isAboutCooking(text: string, content: RecipeContent): boolean {
  const ingredients = content.ingredientSections.flatMap((section) => section.ingredients);
  const plausibleRatio = getMatchRatio(ingredients, isPlausibleIngredient);
  if (ingredients.length > 1 && plausibleRatio >= MIN_PLAUSIBLE_INGREDIENT_RATIO) return true;
  if (ingredients.length > 0 && countKitchenWords(content) >= MIN_KITCHEN_WORD_COUNT) return true;
  return parseTextLines(text).some((line) => parsePartHeading(line)?.part === 'ingredients');
}

function parseRecipe(text: string): ForeignRecipe | null {
  const result = parseRecipeText(text);
  if (result.kind !== 'recipe' || !isAboutCooking(text, result.content)) return null;
  return { ...result, isFavourite: false, createdAt: null, images: [], unreadableImageCount: 0 };
}

/** Returns null unless `boundary` splits `text` into several recipes, each with ingredients and steps. */
function parseCollection(text: string, boundary: RegExp): ForeignRecipe[] | null {
  const parts = text.split(boundary).filter((part) => part.trim() !== '');
  if (parts.length < 2) return null;
  const recipes: ForeignRecipe[] = [];
  for (const part of parts) {
    const recipe = parseRecipe(part);
    if (!recipe?.content.ingredientSections.length || !recipe.content.stepSections.length) return null;
    recipes.push(recipe);
  }
  return recipes;
}

function parseRecipes(rawText: string): ForeignRecipe[] | null {
  assertTextLength(rawText);
  const text = splitLines(rawText).join('\n');
  for (const boundary of RECIPE_BOUNDARIES) {
    const recipes = parseCollection(text, boundary);
    if (recipes !== null) return recipes;
  }
  const recipe = parseRecipe(text);
  return recipe && [recipe];
}

/** Reads one or more recipes in plain text or Markdown, or returns null if `text` holds none. */
export function readPlainText(text: string): ForeignLibrary | null {
  if (OTHER_FORMAT.test(text)) return null;
  try {
    return parseRecipes(text)?.map((recipe) => async () => [recipe]) ?? null;
  } catch (error) {
    // Text beyond the parser's limits is a log or a book, not a recipe that is too large.
    if (error instanceof LimitExceededError) return null;
    throw error;
  }
}
