import type { RecipeListStore } from '../recipe-list-store';
import { createRecipeSelectionStore } from '../recipe-selection-store';

const listStore = {} as RecipeListStore;

function createSelection(...recipeIds: string[]) {
  const { getState } = createRecipeSelectionStore();
  getState().startSelection(listStore);
  recipeIds.forEach(getState().toggleRecipe);
  return { ...getState(), getState, listSelectedIds: () => [...getState().selectedIds] };
}

it('keeps the order of selection, and deselects a recipe that is toggled twice', () => {
  expect(createSelection('soup', 'pie', 'cake', 'pie').listSelectedIds()).toEqual(['soup', 'cake']);
});

it('adds results to the recipes that are already selected', () => {
  const selection = createSelection('soup', 'pie');

  selection.selectRecipes(['cake', 'pie']);

  expect(selection.listSelectedIds()).toEqual(['soup', 'pie', 'cake']);
});

it('starts again only in another list', () => {
  const selection = createSelection('soup');

  selection.startSelection(listStore);
  expect(selection.listSelectedIds()).toEqual(['soup']);

  selection.startSelection({} as RecipeListStore);
  expect(selection.listSelectedIds()).toEqual([]);
});

it('ends when an action on all selected recipes completes', () => {
  const selection = createSelection('soup', 'pie');

  selection.completeAction(['soup', 'pie']);

  expect(selection.getState().listStore).toBeNull();
});

it('keeps a recipe that was selected while an action ran', () => {
  const selection = createSelection('soup', 'pie');

  selection.completeAction(['soup']);

  expect(selection.getState().listStore).toBe(listStore);
  expect(selection.listSelectedIds()).toEqual(['pie']);
});
