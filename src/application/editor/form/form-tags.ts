import differenceBy from 'lodash/differenceBy';
import union from 'lodash/union';

import type { RecipeForm } from '@domain/drafts/recipe-draft';
import type { IdGenerator } from '@domain/ids/id-generator';
import { findTagByName, getTagKey, type Tag } from '@domain/tags/tag';

/** Returns every tag that `form` can select. A new tag replaces a stored one that has since taken its name. */
export function listSelectableTags({ newTags = [] }: RecipeForm, storedTags: readonly Tag[]): Tag[] {
  return [...newTags, ...differenceBy(storedTags, newTags, (tag) => getTagKey(tag.name))];
}

/** Selects the tag that has `name`, adding it to `newTags` if there is none. */
export function selectTagByName(
  form: RecipeForm,
  name: string,
  storedTags: readonly Tag[],
  generateId: IdGenerator,
): RecipeForm {
  const existingTag = findTagByName(listSelectableTags(form, storedTags), name);
  if (existingTag !== undefined) return { ...form, tagIds: union(form.tagIds, [existingTag.id]) };
  const newTag = { id: generateId(), name, builtIn: false };
  return { ...form, tagIds: [...form.tagIds, newTag.id], newTags: [...(form.newTags ?? []), newTag] };
}

/** Returns the new tags that saving `form` must create. */
export function listSelectedNewTags({ newTags = [], tagIds }: RecipeForm): Tag[] {
  return newTags.filter((tag) => tagIds.includes(tag.id));
}
