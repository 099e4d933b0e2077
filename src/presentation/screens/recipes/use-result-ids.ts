import { useCallback } from 'react';
import { useStore } from 'zustand';

import { type RecipeListStore, RESULT_EVENTS } from '@application/recipes/recipe-list-store';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useNotebookEvents } from '@presentation/hooks/use-notebook-events';

/** Returns the ids of all results of `store`, loaded or not. It is null until they are read, and unless `isEnabled`. */
export function useResultIds(store: RecipeListStore, isEnabled = true): readonly string[] | null {
  const query = useStore(store, (state) => state.loadedQuery);
  const [result, reloadIds] = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) => ({ query, ids: isEnabled ? await store.getState().listAllIds(signal) : null }),
      [store, query, isEnabled],
    ),
  );
  useNotebookEvents(RESULT_EVENTS, reloadIds);
  return isEnabled && result.status === 'ready' && result.value.query === query ? result.value.ids : null;
}

/** Counts the results after their first page is shown. Until then, the loaded results are a lower bound. */
export function useResultCount(store: RecipeListStore): { readonly count: number; readonly isLowerBound: boolean } {
  const { summaries, hasNextPage } = useStore(store);
  const ids = useResultIds(store, hasNextPage);
  return { count: (ids ?? summaries).length, isLowerBound: ids === null && hasNextPage };
}
