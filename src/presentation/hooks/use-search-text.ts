import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { getShownTagName } from '@domain/tags/tag';
import { useStrings } from '@presentation/i18n/use-strings';

const SEARCH_DELAY_MS = 200;

interface SearchText {
  readonly searchText: string;
  /** Searches after a pause in typing, or at once if `text` is empty. */
  readonly changeSearchText: (text: string) => void;
  /** Searches at once. */
  readonly submitSearchText: (text: string) => void;
}

/** Holds the text of the search field, and passes it to `store`. */
export function useSearchText(store: RecipeListStore): SearchText {
  const { language, tags } = useStrings();
  const [text, setText] = useState('');
  const scheduleSearch = useMemo(
    () => debounce((searchText: string) => void store.getState().setSearchText(searchText), SEARCH_DELAY_MS),
    [store],
  );

  useEffect(() => {
    void store.getState().setLocale({
      language,
      getTagName: (tag) => getShownTagName(tag, tags.builtInNames),
    });
  }, [language, store, tags]);

  useEffect(
    () => () => {
      scheduleSearch.cancel();
      void store.getState().setSearchText('');
    },
    [scheduleSearch, store],
  );

  function changeSearchText(newText: string): void {
    setText(newText);
    scheduleSearch(newText);
    if (newText === '') scheduleSearch.flush();
  }

  function submitSearchText(newText: string): void {
    changeSearchText(newText);
    scheduleSearch.flush();
  }

  return { searchText: text, changeSearchText, submitSearchText };
}
