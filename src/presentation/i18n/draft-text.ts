import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine, truncateText } from '@domain/text/clean-text';

import type { Strings } from './strings';

export function getDraftTitle(form: RecipeForm, strings: Strings): string {
  return truncateText(cleanLine(form.title), RECIPE_LIMITS.titleLength) || strings.editor.untitled;
}
