import { createRecipeListStore } from '@application/recipes/recipe-list-store';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { EMPTY_FILTERS } from '@domain/search/recipe-query';
import { insertRecipes } from '@infrastructure/sqlite/write-recipes';
import { buildRecipe } from '@test/builders/recipe-builders';
import { createTestCoreServices } from '@test/support/test-core-services';

/** Stores a recipe for each of `fieldsList`, which may also have `tagNames` and ingredient `lines`, and lists them. */
export async function createSearchNotebook(fieldsList, { sortOrder = 'title', isFavouritesOnly = false } = {}) {
  const services = await createTestCoreServices();
  await services.settingsStore.getState().updateSettings({ sortOrder });
  await services.tagStore.getState().findOrCreateTags(fieldsList.flatMap(({ tagNames = [] }) => tagNames));
  const findTag = (name) => services.tagStore.getState().tags.find((tag) => tag.name === name);
  const recipes = fieldsList.map(({ tagNames = [], lines = [], ...fields }) =>
    buildRecipe({
      ingredients: lines.map((line) => parseIngredientLine(line)),
      steps: [],
      tagIds: tagNames.map((name) => findTag(name).id),
      ...fields,
    }),
  );
  await services.database.runTransaction((connection) => insertRecipes(connection, recipes));
  const { getState } = createRecipeListStore(services, { isFavouritesOnly });
  await getState().reloadPages();

  const listTitles = () => getState().summaries.map(({ title }) => title);

  async function searchTitles(searchText) {
    await getState().setSearchText(searchText);
    return listTitles();
  }

  async function filterTitles(filters) {
    await getState().updateFilters({ ...EMPTY_FILTERS, ...filters });
    return listTitles();
  }

  async function loadAllPages() {
    while (getState().hasNextPage) await getState().loadNextPage();
  }

  return { ...services, recipes, getState, findTag, listTitles, searchTitles, filterTitles, loadAllPages };
}
