import { useStore } from 'zustand';

import { useServices } from '@presentation/hooks/use-services';

/** Returns the ids of the meals that have been added to the shopping list, also if their rows have been cleared. */
export function useListedMealIds(): ReadonlySet<string> {
  const { shoppingStore } = useServices();
  return new Set(useStore(shoppingStore, ({ profile }) => profile.addedMealIds));
}
