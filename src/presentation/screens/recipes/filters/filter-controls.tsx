import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { IconButton } from '@presentation/components/controls/icon-button';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useStrings } from '@presentation/i18n/use-strings';

import { ActiveFilterChips } from './active-filter-chips';
import { listActiveOptions } from './filter-options';
import { FilterSheet } from './filter-sheet';

/** The button of the filter sheet, followed by the active filters. */
export function FilterControls({ store }: { readonly store: RecipeListStore }): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const filters = useStore(store, (state) => state.query.filters);
  return (
    <>
      <IconButton
        icon="options-outline"
        label={strings.search.filters}
        onPress={() => openSheet(<FilterSheet store={store} />)}
      />
      <ActiveFilterChips store={store} options={listActiveOptions(filters, strings)} />
    </>
  );
}
