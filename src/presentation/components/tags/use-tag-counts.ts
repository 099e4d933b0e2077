import { useEffect } from 'react';

import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useServices } from '@presentation/hooks/use-services';

/** The number of recipes by tag id, or null while it is unknown. An unused tag has no entry. */
export type TagCounts = ReadonlyMap<string, number> | null;

const TAGGING_EVENTS = ['recipeSaved', 'recipeDeleted', 'notebookImported'] as const;

export function useTagCounts(): { counts: TagCounts; isLoading: boolean } {
  const { tagStore, notebookEvents } = useServices();
  const [result, reloadCounts] = useAsyncValue(tagStore.getState().countRecipesByTag);

  useEffect(() => notebookEvents.subscribe(TAGGING_EVENTS, async () => reloadCounts()), [notebookEvents, reloadCounts]);

  return { counts: result.status === 'ready' ? result.value : null, isLoading: result.status === 'loading' };
}
