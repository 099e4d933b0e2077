import { truncateText } from '@domain/text/clean-text';

import { RECIPE_LIMITS } from './recipe-limits';

/** Returns `title` followed by `suffix`. The title, never the suffix, is shortened to fit the title limit. */
export function appendTitleSuffix(title: string, suffix: string): string {
  return truncateText(title, RECIPE_LIMITS.titleLength - suffix.length) + suffix;
}
