import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type NotebookEvents, RECIPE_EVENTS } from '@application/notebook/notebook-events';
import { reuseUnchangedItems } from '@application/notebook/reuse-unchanged-items';
import { listMatchIds } from '@application/search/list-match-ids';
import { readResults } from '@application/search/read-results';
import type { SearchDependencies } from '@application/search/search-dependencies';
import { suggestSpelling } from '@application/search/suggest-spelling';
import type { SettingsStore } from '@application/settings/settings-store';
import type { TagStore } from '@application/tags/tag-store';
import type { Clock } from '@domain/device/clock';
import { getFoodIndex } from '@domain/foods/food-index';
import { type Language, LANGUAGES } from '@domain/languages/language';
import type { SearchResult } from '@domain/search/recipe-match';
import { EMPTY_FILTERS, type RecipeFilters, type RecipeQuery } from '@domain/search/recipe-query';
import { parseSearchTerms, type SearchContext } from '@domain/search/search-terms';
import type { Tag } from '@domain/tags/tag';

export const PAGE_SIZE = 40;

/** The events that may change the results of a query. */
export const RESULT_EVENTS = [...RECIPE_EVENTS, 'tagDeleted', 'productChoiceChanged'] as const;

/** Each page copies the list before it, so the pages of a long list grow with it to keep the total work linear. */
const MIN_GROWTH_RATIO = 0.05;

interface SearchLocale {
  readonly language: Language;
  readonly getTagName: (tag: Tag) => string;
}

/** No action but `listAllIds` rejects: a failed query sets `status` to `failed`. */
export interface RecipeListState {
  readonly status: 'loading' | 'ready' | 'failed';
  /** The requested query. */
  readonly query: RecipeQuery;
  /** The query that `summaries` answers. It differs from `query` while a request is pending. */
  readonly loadedQuery: RecipeQuery;
  readonly summaries: readonly SearchResult[];
  readonly hasNextPage: boolean;
  /** A respelling of a search text without results. It arrives after the empty `summaries`. */
  readonly suggestedText: string | null;
  /** Reads all loaded pages again, so that the grid keeps its scroll position. */
  readonly reloadPages: () => Promise<void>;
  readonly loadNextPage: () => Promise<void>;
  /** Returns the ids of all results of `loadedQuery` in order, loaded or not. It may reject once `signal` is aborted. */
  readonly listAllIds: (signal?: AbortSignal) => Promise<readonly string[]>;
  /** Indexes the food names of one language after another, which the first keystroke would otherwise wait for. */
  readonly prepareSearch: () => Promise<void>;
  readonly setSearchText: (searchText: string) => Promise<void>;
  /** Sets the language of the search text and the names under which tags match. Both start as English. */
  readonly setLocale: (locale: SearchLocale) => Promise<void>;
  /** Selects `tagId`, or clears the filter if it is already selected. */
  readonly toggleTag: (tagId: string) => Promise<void>;
  readonly updateFilters: (changes: Partial<RecipeFilters>) => Promise<void>;
  /** Clears the search text, the tag and the filters. */
  readonly clearFilters: () => Promise<void>;
}

export type RecipeListStore = StoreApi<RecipeListState>;

interface Dependencies extends SearchDependencies {
  readonly clock: Clock;
  readonly settingsStore: SettingsStore;
  readonly tagStore: TagStore;
  readonly notebookEvents: NotebookEvents;
}

/** The first ids of a query's results. They are all of them if there are fewer than `limit`. */
interface IdPrefix {
  readonly ids: readonly string[];
  readonly limit: number;
}

export function createRecipeListStore(
  dependencies: Dependencies,
  { isFavouritesOnly }: { readonly isFavouritesOnly: boolean },
): RecipeListStore {
  const { clock, settingsStore, tagStore, notebookEvents } = dependencies;
  const { sortOrder } = settingsStore.getState().settings;
  const initialQuery: RecipeQuery = {
    searchTerms: [],
    tagId: null,
    filters: EMPTY_FILTERS,
    isFavouritesOnly,
    sortOrder,
  };
  let searchText = '';
  let locale: SearchLocale = { language: 'en', getTagName: ({ name }) => name };
  let loadedPrefix: IdPrefix = { ids: [], limit: 0 };
  let latestRequestId = 0;
  let isRequestPending = false;

  function getSearchContext(): SearchContext {
    const tags = tagStore.getState().tags.map((tag) => ({ id: tag.id, name: locale.getTagName(tag) }));
    return { language: locale.language, tags };
  }

  /** Each read doubles the prefix, so the total work of paging is linear. The extra id shows whether a page follows. */
  async function readIdPrefix(query: RecipeQuery, startIndex: number, endIndex: number): Promise<IdPrefix> {
    const isComplete = loadedPrefix.ids.length < loadedPrefix.limit;
    if (startIndex > 0 && (isComplete || loadedPrefix.limit > endIndex)) return loadedPrefix;
    const limit = startIndex + endIndex + 1;
    // A longer read may rank a recipe higher than its estimate did, so the shown ids keep their positions.
    const shownIds = loadedPrefix.ids.slice(0, startIndex);
    return { ids: union(shownIds, await listMatchIds(dependencies, query, limit)), limit };
  }

  /** Replaces the summaries if `startIndex` is 0, and otherwise appends to them. A newer request cancels this one. */
  async function loadRange(startIndex: number, endIndex: number): Promise<void> {
    const requestId = ++latestRequestId;
    const { query } = store.getState();
    isRequestPending = true;
    try {
      const prefix = await readIdPrefix(query, startIndex, endIndex);
      const page = await readResults(dependencies, prefix.ids.slice(startIndex, endIndex), query);
      if (requestId !== latestRequestId) return;
      loadedPrefix = prefix;
      const summaries = store.getState().loadedQuery === query ? store.getState().summaries : [];
      store.setState({
        status: 'ready',
        loadedQuery: query,
        summaries: startIndex === 0 ? reuseUnchangedItems(page, summaries, 'id') : summaries.concat(page),
        hasNextPage: prefix.ids.length > endIndex,
        suggestedText: null,
      });

      if (prefix.ids.length > 0) return;
      const suggestedText = await suggestSpelling(dependencies, searchText, query, getSearchContext());
      if (requestId === latestRequestId) store.setState({ suggestedText });
    } catch {
      // The summaries may belong to an older query, so no page is appended to them until a reload succeeds.
      if (requestId === latestRequestId) store.setState({ status: 'failed', hasNextPage: false });
    } finally {
      if (requestId === latestRequestId) isRequestPending = false;
    }
  }

  async function changeQuery(changes: Partial<RecipeQuery> = {}): Promise<void> {
    const searchTerms = parseSearchTerms(searchText, getSearchContext());
    const query = { ...store.getState().query, searchTerms, ...changes };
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
    suggestedText: null,

    reloadPages: () => loadRange(0, Math.max(1, Math.ceil(get().summaries.length / PAGE_SIZE)) * PAGE_SIZE),

    async loadNextPage() {
      const { hasNextPage, summaries } = get();
      const pageSize = Math.max(PAGE_SIZE, Math.floor(summaries.length * MIN_GROWTH_RATIO));
      if (hasNextPage && !isRequestPending) await loadRange(summaries.length, summaries.length + pageSize);
    },

    listAllIds: (signal) => listMatchIds(dependencies, get().loadedQuery, Infinity, signal),

    async prepareSearch() {
      for (const language of LANGUAGES) {
        await clock.yieldToEventLoop();
        getFoodIndex(language);
      }
    },

    setSearchText(newSearchText) {
      searchText = newSearchText;
      return changeQuery();
    },

    setLocale(newLocale) {
      locale = newLocale;
      return changeQuery();
    },

    toggleTag: (tagId) => changeQuery({ tagId: get().query.tagId === tagId ? null : tagId }),

    updateFilters: (changes) => changeQuery({ filters: { ...get().query.filters, ...changes } }),

    clearFilters() {
      searchText = '';
      return changeQuery({ tagId: null, filters: EMPTY_FILTERS });
    },
  }));

  notebookEvents.subscribe(RESULT_EVENTS, store.getState().reloadPages);
  settingsStore.subscribe(({ settings }) => void changeQuery({ sortOrder: settings.sortOrder }));
  tagStore.subscribe(({ visibleTags }) => {
    void changeQuery({ tagId: visibleTags.find(({ id }) => id === store.getState().query.tagId)?.id ?? null });
  });
  return store;
}
