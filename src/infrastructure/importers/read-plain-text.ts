import { parseRecipeText } from '@domain/recipe-text/parse-recipe-text';
import { MAX_RECIPE_TEXT_LENGTH } from '@domain/recipe-text/split-lines';
import type { ForeignLibrary, ForeignRecipe } from '@domain/transfer/foreign-recipe';

/** Binary data, HTML, XML, RTF, PDF or damaged JSON. Their syntax would be read as ingredients and steps. */
const OTHER_FORMAT = /\u0000|<(?:!doctype|html|body|\?xml)\b|^\s*(?:\[\s*)?\{\s*["\\]|^%PDF/i;

/** Reads one recipe in plain text or Markdown, or returns null if `text` is no recipe. */
export function readPlainText(text: string): ForeignLibrary | null {
  if (text.length > MAX_RECIPE_TEXT_LENGTH || OTHER_FORMAT.test(text)) return null;
  const result = parseRecipeText(text);
  if (result.kind !== 'recipe') return null;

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
