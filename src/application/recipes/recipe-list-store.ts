import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotebookEvents } from '@application/notebook/notebook-events';
import { reuseUnchangedItems } from '@application/notebook/reuse-unchanged-items';
import type { SettingsStore } from '@application/settings/settings-store';
import type { TagStore } from '@application/tags/tag-store';
import type { RecipeRepository, RecipeSummary } from '@domain/recipes/recipe-repository';
import { MAX_SEARCH_LENGTH, parseSearchTerms, type RecipeQuery } from '@domain/recipes/recipe-search';
import { truncateText } from '@domain/text/clean-text';

export const PAGE_SIZE = 40;

/** No action rejects: a failed query sets `status` to `failed`. */
export interface RecipeListState {
  readonly status: 'loading' | 'ready' | 'failed';
  /** The requested query. */
  readonly query: RecipeQuery;
  /** The query that `summaries` answers. It differs from `query` while a request is pending. */
  readonly loadedQuery: RecipeQuery;
  readonly summaries: readonly RecipeSummary[];
  readonly hasNextPage: boolean;
  /** Reads all loaded pages again, so that the grid keeps its scroll position. */
  readonly reloadPages: () => Promise<void>;
  readonly loadNextPage: () => Promise<void>;
  /** Uses the first `MAX_SEARCH_LENGTH` characters of `searchText`. */
  readonly setSearchText: (searchText: string) => Promise<void>;
  /** Selects `tagId`, or clears the filter if it is already selected. */
  readonly toggleTag: (tagId: string) => Promise<void>;
  readonly clearFilters: () => Promise<void>;
}

export type RecipeListStore = StoreApi<RecipeListState>;

interface Dependencies {
  readonly recipeRepository: RecipeRepository;
  readonly settingsStore: SettingsStore;
  readonly tagStore: TagStore;
  readonly notebookEvents: NotebookEvents;
}

export function createRecipeListStore(
  { recipeRepository, settingsStore, tagStore, notebookEvents }: Dependencies,
  { isFavouritesOnly }: { readonly isFavouritesOnly: boolean },
): RecipeListStore {
  const { sortOrder } = settingsStore.getState().settings;
  const initialQuery: RecipeQuery = { searchTerms: [], tagId: null, isFavouritesOnly, sortOrder };
  let latestRequestId = 0;
  let isRequestPending = false;

  /** Replaces the summaries from `offset` on. A response is discarded if a newer request has started. */
  async function loadRange(offset: number, limit: number): Promise<void> {
    const requestId = ++latestRequestId;
    const { query } = store.getState();
    isRequestPending = true;
    try {
      const page = await recipeRepository.listSummaries(query, { offset, limit });
      if (requestId !== latestRequestId) return;
      const { summaries } = store.getState();
      store.setState({
        status: 'ready',
        loadedQuery: query,
        summaries: reuseUnchangedItems([...summaries.slice(0, offset), ...page], summaries, 'id'),
        hasNextPage: page.length === limit,
      });
    } catch {
      // The summaries may belong to an older query, so no page is appended to them until a reload succeeds.
      if (requestId === latestRequestId) store.setState({ status: 'failed', hasNextPage: false });
    } finally {
      if (requestId === latestRequestId) isRequestPending = false;
    }
  }

  async function changeQuery(changes: Partial<RecipeQuery>): Promise<void> {
    const query = { ...store.getState().query, ...changes };
    if (isEqual(query, store.getState().query)) return;
    store.setState({ query });
    await loadRange(0, PAGE_SIZE);
  }

  const store = createStore<RecipeListState>((_set, get) => ({
    status: 'loading',
    query: initialQuery,
    loadedQuery: initialQuery,
    summaries: [],
    hasNextPage: false,

    // The extra row shows whether a next page exists.
    reloadPages: () => loadRange(0, Math.max(PAGE_SIZE, get().summaries.length + 1)),

    async loadNextPage() {
      if (get().hasNextPage && !isRequestPending) await loadRange(get().summaries.length, PAGE_SIZE);
    },

    setSearchText: (searchText) =>
      changeQuery({ searchTerms: parseSearchTerms(truncateText(searchText, MAX_SEARCH_LENGTH)) }),

    toggleTag: (tagId) => changeQuery({ tagId: get().query.tagId === tagId ? null : tagId }),

    clearFilters: () => changeQuery({ searchTerms: [], tagId: null }),
  }));

  notebookEvents.subscribe(
    ['recipeSaved', 'recipePatched', 'recipeDeleted', 'notebookImported'],
    store.getState().reloadPages,
  );
  settingsStore.subscribe(({ settings }) => void changeQuery({ sortOrder: settings.sortOrder }));
  tagStore.subscribe(({ visibleTags }) => {
    if (!visibleTags.some((tag) => tag.id === store.getState().query.tagId)) void changeQuery({ tagId: null });
  });
  return store;
}
