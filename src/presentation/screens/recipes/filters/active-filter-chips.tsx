import type { ReactNode } from 'react';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { Icon } from '@presentation/components/base/icon';
import { Chip } from '@presentation/components/controls/chip';
import { useStrings } from '@presentation/i18n/use-strings';

import type { FilterOption } from './filter-options';

interface Props {
  readonly store: RecipeListStore;
  readonly options: readonly FilterOption[];
}

/** A chip for each of the active `options`, which removes it. */
export function ActiveFilterChips({ store, options }: Props): ReactNode {
  const strings = useStrings();
  return options.map(({ label, changes }) => (
    <Chip
      key={label}
      isPrimary
      label={label}
      aria-label={strings.search.formatRemoveFilter(label)}
      onPress={() => void store.getState().updateFilters(changes)}
    >
      <Icon name="close" color="onPrimary" size="small" />
    </Chip>
  ));
}
