import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useServices } from '@presentation/hooks/use-services';

/** Returns the number of recipes by tag id, or null until it is known. An unused tag has no entry. */
export function useTagCounts(): ReadonlyMap<string, number> | null {
  const [result] = useAsyncValue(useServices().tagStore.getState().countRecipesByTag);
  return result.status === 'ready' ? result.value : null;
}
