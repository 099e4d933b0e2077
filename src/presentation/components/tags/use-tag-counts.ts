import { useCallback } from 'react';

import { RECIPE_CONTENT_EVENTS } from '@application/notebook/notebook-events';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useNotebookEvents } from '@presentation/hooks/use-notebook-events';
import { useServices } from '@presentation/hooks/use-services';

/** The number of recipes by tag id, or null while it is unknown. An unused tag has no entry. */
export type TagCounts = ReadonlyMap<string, number> | null;

export function useTagCounts(): { counts: TagCounts; isLoading: boolean } {
  const { tagStore } = useServices();
  const [result, reloadCounts] = useAsyncValue(useCallback(() => tagStore.getState().countRecipesByTag(), [tagStore]));

  useNotebookEvents(RECIPE_CONTENT_EVENTS, reloadCounts);

  return { counts: result.status === 'ready' ? result.value : null, isLoading: result.status === 'loading' };
}
