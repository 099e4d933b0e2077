import { listFileNames } from '@domain/photos/photo';

import { getPhotoLists } from './photo-lists';
import type { RecipeInput } from './recipe';
import type { RecipeContent } from './recipe-content';

/** Returns a key of the text and numbers of `content`, without its title. */
export function getContentKey(content: RecipeContent): string {
  return JSON.stringify([
    [content.description, content.source, content.notes],
    [content.prepMinutes, content.cookMinutes, content.waitingMinutes],
    [content.servings, content.hasServingCount, content.yieldText],
    content.ingredientSections.map(({ title, ingredients }) => [
      title,
      ingredients.map((row) => [row.quantity, row.quantityMax, row.unit, row.name, row.note]),
    ]),
    content.stepSections.map(({ title, steps }) => [title, steps.map((row) => [row.text, row.timerSeconds])]),
  ]);
}

/** Returns a key of all that a revision covers: the title, the text and the photos with their positions. */
export function getRevisionKey(recipe: RecipeInput): string {
  return JSON.stringify([recipe.title, getContentKey(recipe), getPhotoLists(recipe).map(listFileNames)]);
}
