import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';

const SEARCH_DELAY_MS = 200;

/** Holds the text of the search field. `store` receives it after a pause in typing, or at once when it is cleared. */
export function useSearchText(store: RecipeListStore): [string, (text: string) => void] {
  const [text, setText] = useState('');
  const scheduleSearch = useMemo(
    () => debounce((searchText: string) => void store.getState().setSearchText(searchText), SEARCH_DELAY_MS),
    [store],
  );

  useEffect(
    () => () => {
      scheduleSearch.cancel();
      void store.getState().setSearchText('');
    },
    [scheduleSearch, store],
  );

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText);
    if (newText === '') scheduleSearch.flush();
  }

  return [text, changeText];
}
