import compact from 'lodash/compact';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { getTagKey } from '@domain/tags/tag';
import { cleanLine } from '@domain/text/clean-text';

import type { ExtraField } from './raw-recipe';

/** Returns the distinct `rawNames` that fit a tag, and a field for the notes that holds those that are too long. */
export function selectTagNames(rawNames: readonly string[]): { tagNames: string[]; overflowField: ExtraField } {
  const names = compact(uniqBy(rawNames.map(cleanLine), getTagKey));
  const [tagNames, longNames] = partition(names, (name) => name.length <= RECIPE_LIMITS.tagNameLength);
  return { tagNames, overflowField: { label: 'tags', text: longNames.join(', ') } };
}
