import { useCallback } from 'react';
import { useStore } from 'zustand';

import { type RecipeListStore, RESULT_EVENTS } from '@application/recipes/recipe-list-store';
import { hasFoodFilter } from '@domain/search/recipe-query';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useNotebookEvents } from '@presentation/hooks/use-notebook-events';

/** Returns the ids of all results of `store`, loaded or not. It is null until they are read, and unless `isEnabled`. */
export function useResultIds(store: RecipeListStore, isEnabled = true): readonly string[] | null {
  const query = useStore(store, (state) => state.loadedQuery);
  const [result, reloadIds] = useAsyncValue(
    useCallback(
      async () => ({ query, ids: isEnabled ? await store.getState().listAllIds() : null }),
      [store, query, isEnabled],
    ),
  );
  useNotebookEvents(RESULT_EVENTS, reloadIds);
  return isEnabled && result.status === 'ready' && result.value.query === query ? result.value.ids : null;
}

/** Counts the results after their first page is shown. A food filter would parse every recipe, so it has a lower bound. */
export function useResultCount(store: RecipeListStore): { readonly count: number; readonly isLowerBound: boolean } {
  const { summaries, hasNextPage, loadedQuery } = useStore(store);
  const ids = useResultIds(store, hasNextPage && !hasFoodFilter(loadedQuery.filters));
  return { count: (ids ?? summaries).length, isLowerBound: ids === null && hasNextPage };
}
