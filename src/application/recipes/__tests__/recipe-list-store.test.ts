import { failSql, resetHooks } from '@test/support/storage-hooks';
import { createTestCoreServices, flushPromises } from '@test/support/test-core-services';

import { createRecipeListStore, PAGE_SIZE } from '../recipe-list-store';

async function createList(services, { isFavouritesOnly = false } = {}) {
  const { getState } = createRecipeListStore(services, { isFavouritesOnly });
  await getState().reloadPages();
  return { ...services, getState, listTitles: () => getState().summaries.map(({ title }) => title) };
}

async function createTaggedList(options?) {
  const services = await createTestCoreServices();
  const [pastaTag, picnicTag] = await services.tagStore.getState().findOrCreateTags(['pasta', 'picnic']);
  const lasagne = await services.addRecipe({ title: 'Lasagne', tagIds: [pastaTag.id], cookMinutes: 90 });
  await services.addRecipe({ title: 'Quiche', tagIds: [picnicTag.id], cookMinutes: 40 });
  return { ...(await createList(services, options)), pastaTag, picnicTag, lasagne };
}

async function createLongList(recipeCount) {
  const services = await createTestCoreServices();
  const titles = Array.from({ length: recipeCount }, (_, index) => `Recipe ${100 + index}`);
  for (const title of titles) await services.addRecipe({ title });
  return { ...(await createList(services)), titles };
}

describe('overlapping queries', () => {
  it.each(['resolve', 'reject'])('ignores a slow query that %ss after a newer one', async (settleMethodName) => {
    const services = await createTaggedList();
    const slowResponse = Promise.withResolvers();
    async function listCandidateIds(query, limit) {
      if (query.searchTerms[0]?.text === 'lasagne') await slowResponse.promise;
      return services.searchRepository.listCandidateIds(query, limit);
    }
    const list = await createList({
      ...services,
      searchRepository: { ...services.searchRepository, listCandidateIds },
    });

    const slowSearch = list.getState().setSearchText('lasagne');
    await list.getState().setSearchText('quiche');
    slowResponse[settleMethodName]();
    await slowSearch;

    expect(list.listTitles()).toEqual(['Quiche']);
    expect(list.getState().status).toBe('ready');
  });

  it('does not append a page to the results of an older query', async () => {
    const list = await createLongList(PAGE_SIZE + 1);

    await Promise.all([list.getState().setSearchText('107'), list.getState().loadNextPage()]);

    expect(list.listTitles()).toEqual(['Recipe 107']);
  });
});

describe('the tag filter', () => {
  it('holds only the last selected tag', async () => {
    const { getState, listTitles, pastaTag, picnicTag } = await createTaggedList();

    await getState().toggleTag(pastaTag.id);
    expect(listTitles()).toEqual(['Lasagne']);
    await getState().toggleTag(picnicTag.id);
    expect(listTitles()).toEqual(['Quiche']);
  });

  it('is cleared by selecting its tag again', async () => {
    const { getState, listTitles, picnicTag } = await createTaggedList();
    await getState().toggleTag(picnicTag.id);

    await getState().toggleTag(picnicTag.id);

    expect(listTitles()).toEqual(['Lasagne', 'Quiche']);
  });

  it('combines with the search', async () => {
    const { getState, listTitles, pastaTag } = await createTaggedList();

    await Promise.all([getState().toggleTag(pastaTag.id), getState().setSearchText('quiche')]);

    expect(listTitles()).toEqual([]);
  });

  it('is cleared with the search by clearFilters', async () => {
    const { getState, listTitles, pastaTag } = await createTaggedList();
    await Promise.all([getState().toggleTag(pastaTag.id), getState().setSearchText('quiche')]);

    await getState().clearFilters();

    expect(listTitles()).toEqual(['Lasagne', 'Quiche']);
  });

  it.each([
    ['hidden', 'pastaTag', (tagState, tag) => tagState.setTagHidden(tag, true)],
    ['deleted', 'picnicTag', (tagState, tag) => tagState.deleteTag(tag.id)],
  ])('is cleared when its tag is %s', async (_name, tagName, removeTag) => {
    const list = await createTaggedList();
    await list.getState().toggleTag(list[tagName].id);

    await removeTag(list.tagStore.getState(), list[tagName]);
    await flushPromises();

    expect(list.listTitles()).toEqual(['Lasagne', 'Quiche']);
  });

  it('is kept when another tag is deleted', async () => {
    const { getState, tagStore, pastaTag, picnicTag } = await createTaggedList();
    await getState().toggleTag(pastaTag.id);

    await tagStore.getState().deleteTag(picnicTag.id);

    expect(getState().query.tagId).toBe(pastaTag.id);
  });
});

describe('paging', () => {
  it('loads one page at a time until the end', async () => {
    const { getState, listTitles, titles } = await createLongList(2 * PAGE_SIZE + 1);
    expect(listTitles()).toEqual(titles.slice(0, PAGE_SIZE));

    await Promise.all([getState().loadNextPage(), getState().loadNextPage()]);
    expect(listTitles()).toEqual(titles.slice(0, 2 * PAGE_SIZE));
    await getState().loadNextPage();

    expect(listTitles()).toEqual(titles);
    expect(getState().hasNextPage).toBe(false);
  });

  it('keeps the loaded pages and the identity of unchanged summaries after a change', async () => {
    const { getState, recipeService } = await createLongList(PAGE_SIZE + 5);
    await getState().loadNextPage();
    const { summaries } = getState();

    await recipeService.setFavourite([summaries[3].id], true);

    expect(summaries.filter((summary, index) => summary !== getState().summaries[index])).toEqual([summaries[3]]);
  });

  async function createListWithFailedSearch() {
    const list = await createLongList(PAGE_SIZE + 1);
    failSql(list.device.hooks, /GLOB/);
    await list.getState().setSearchText('107');
    resetHooks(list.device.hooks);
    return list;
  }

  it('appends no page after a failed search', async () => {
    const { getState } = await createListWithFailedSearch();

    await getState().loadNextPage();

    expect(getState().status).toBe('failed');
  });

  it('recovers from a failed search with reloadPages', async () => {
    const { getState, listTitles } = await createListWithFailedSearch();

    await getState().reloadPages();

    expect(listTitles()).toEqual(['Recipe 107']);
  });
});

it('follows the sort order in the settings', async () => {
  const { settingsStore, listTitles } = await createTaggedList();

  await settingsStore.getState().updateSettings({ sortOrder: 'quickest' });
  await flushPromises();

  expect(listTitles()).toEqual(['Quiche', 'Lasagne']);
});

it('adds a recipe to the favourites when it is marked', async () => {
  const { recipeService, listTitles, lasagne } = await createTaggedList({ isFavouritesOnly: true });

  await recipeService.setFavourite([lasagne.id], true);

  expect(listTitles()).toEqual(['Lasagne']);
});

it('removes a recipe from the favourites when it is unmarked', async () => {
  const { recipeService, listTitles, lasagne } = await createTaggedList({ isFavouritesOnly: true });
  await recipeService.setFavourite([lasagne.id], true);

  await recipeService.setFavourite([lasagne.id], false);

  expect(listTitles()).toEqual([]);
});

it('searches a text with more terms than a SQL expression can hold', async () => {
  const { getState } = await createTaggedList();

  await getState().setSearchText(Array.from({ length: 2000 }, (_, index) => index).join(' '));

  expect(getState()).toMatchObject({ status: 'ready', summaries: [] });
});
