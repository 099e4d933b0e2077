import type { RecipeContent } from '@domain/recipes/recipe-content';
import { splitLines } from '@domain/text/split-lines';

import { parseFreeText } from './free-text/parse-free-text';
import { parseSharedText } from './parse-shared-text';
import { assertTextSize } from './text-limits';

export { MAX_RECIPE_TEXT_LENGTH } from './text-limits';

export type RecipeTextResult =
  | { readonly kind: 'recipe'; readonly content: RecipeContent; readonly tagNames: readonly string[] }
  | { readonly kind: 'link' }
  | { readonly kind: 'notRecipe' };

/** Browsers and apps share a URL with the page's title or a short message around it. */
const MAX_LINK_LINE_COUNT = 5;
const LINK = /\bhttps?:\/\/\S|\bwww\.\S|^[a-z\d.-]{1,100}\.[a-z]{2,10}\/\S*$/i;

/** The time and sender that a messenger puts before each copied message. */
const MESSAGE_PREFIX_PATTERNS = [
  // "[18:02, 07/01/2027] Anna: "
  '\\[\\d[\\d/.:, -]{8,24}(?:[ap]\\.?m\\.?[\\d/., -]{0,14})?\\] [^:]{1,40}: ',
  // "07/01/2027, 18:02 - Anna: "
  '\\d[\\d/.]{5,9}, \\d\\d?:\\d\\d(?: [ap]m)? - [^:]{1,40}: ',
  // "Anna, [07.01.2027 18:02]"
  '[^,]{1,40}, \\[\\d[\\d/.:, -]{8,24}(?:[ap]m)?\\]:?$',
];
const MESSAGE_PREFIX = new RegExp(`^(?:${MESSAGE_PREFIX_PATTERNS.join('|')})`, 'i');

function isLinkMessage(lines: readonly string[]): boolean {
  const textLines = lines.filter((line) => line !== '');
  return textLines.length <= MAX_LINK_LINE_COUNT && textLines.some((line) => LINK.test(line.trim()));
}

/**
 * Parses one recipe from plain text or Markdown. `content` is valid for `RECIPE_LIMITS`: what has no field or exceeds
 * a limit goes to its notes. Throws `LimitExceededError` if `text` exceeds a limit of `assertTextSize`, or if the
 * notes exceed their own limit.
 */
export function parseRecipeText(text: string): RecipeTextResult {
  assertTextSize(text);
  const lines = splitLines(text).map((line) => line.replace(MESSAGE_PREFIX, ''));

  const sharedContent = parseSharedText(lines);
  if (sharedContent !== null) return { kind: 'recipe', content: sharedContent, tagNames: [] };

  const recipe = parseFreeText(lines);
  if (recipe !== null) return { kind: 'recipe', ...recipe };
  return { kind: isLinkMessage(lines) ? 'link' : 'notRecipe' };
}
