// Random changes to what a Merge takes without a question.
import * as fc from 'fast-check';

import type { Recipe } from '@domain/recipes/recipe';
import { createPlanRepository } from '@infrastructure/sqlite/plan-repository';
import { createNotebookRepository } from '@infrastructure/sqlite/transfer/notebook-repository';
import { readStoredRecipes } from '@test/support/stored-recipes';

import { addMeal, addShoppingItem, addTags, type TransferApp } from './transfer-app';

export const PERSONAL_CHANGE = fc.record({
  kind: fc.constantFrom(
    ...(['toggleFavourite', 'rate', 'tag', 'untag', 'renameTag', 'mergeTag', 'deleteTag'] as const),
    ...(['addEntries', 'deleteEntries'] as const),
  ),
  /** Selects the rating, the tag, the meal or the shopping item. */
  selector: fc.nat(1000),
});

type PersonalChange = typeof PERSONAL_CHANGE extends fc.Arbitrary<infer Value> ? Value : never;

const TAG_NAMES = ['Quick', 'Winter', 'dinner'];

function readSnapshot(app: TransferApp) {
  return createNotebookRepository(app.database).readSnapshot(async () => {});
}

/** `token` is unique, and names what the change creates. */
export async function applyPersonalChange(
  app: TransferApp,
  recipe: Recipe,
  { kind, selector }: PersonalChange,
  token: string,
): Promise<unknown> {
  const { tags, plannedMeals, shoppingItems } = await readSnapshot(app);
  const selectId = (records: readonly { id: string }[]) => records[selector % records.length]?.id ?? 'none';
  const customTagId = selectId(tags.filter(({ builtIn }) => !builtIn));
  const { renameTag, mergeTag, deleteTag } = app.tagStore.getState();

  switch (kind) {
    case 'toggleFavourite':
      return app.recipeService.setFavourite([recipe.id], !recipe.isFavourite);
    case 'rate':
      return app.recipeService.setRating(recipe.id, selector % 6 || null);
    case 'tag': {
      const addedIds = await addTags(app, [TAG_NAMES[selector % TAG_NAMES.length]!]);
      return app.recipeService.saveRecipe({ ...recipe, tagIds: [...recipe.tagIds, ...addedIds] });
    }
    case 'untag':
      return app.recipeService.saveRecipe({ ...recipe, tagIds: recipe.tagIds.slice(1) });
    case 'renameTag':
      return renameTag(customTagId, token);
    case 'mergeTag':
      return mergeTag(customTagId, selectId(tags.filter(({ builtIn }) => builtIn)));
    case 'deleteTag':
      return deleteTag(customTagId);
    case 'addEntries':
      await addMeal(app, { id: token, title: token });
      return addShoppingItem(app, { name: token, addedAt: new Date(selector).toISOString() });
    case 'deleteEntries':
      return createPlanRepository(app.database).deleteMeals([selectId(plannedMeals)], {
        savedItems: [],
        deletedItemIds: [selectId(shoppingItems)],
      });
  }
}

/** Returns each favourite, rating, recipe's tag, meal and shopping item, under a key that is equal in every notebook. */
export async function readPersonalValues(app: TransferApp): Promise<Record<string, number | true>> {
  const recipes = await readStoredRecipes(app.database);
  const { tags, plannedMeals, shoppingItems } = await readSnapshot(app);
  const entries = [
    ...recipes.flatMap(({ originId, isFavourite, rating, tagIds }) => [
      [`${originId} favourite`, isFavourite],
      [`${originId} rating`, rating],
      ...tags.map(({ id, name }) => [`${originId} tag ${name}`, tagIds.includes(id)]),
    ]),
    ...plannedMeals.map(({ id }) => [`meal ${id}`, true]),
    ...shoppingItems.flatMap(({ contributions }) => contributions.map(({ id }) => [`item ${id}`, true])),
  ];
  return Object.fromEntries(entries.filter(([, value]) => value));
}
