import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { MAX_SEARCH_LENGTH } from '@domain/search/search-terms';
import { Button } from '@presentation/components/controls/button';
import { SearchField } from '@presentation/components/fields/search-field';
import { LoadingView, MessageView, RetryView } from '@presentation/components/layout/message-view';
import { useNotebookEvents } from '@presentation/hooks/use-notebook-events';
import { useSearchText } from '@presentation/hooks/use-search-text';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { FilterRow } from './filters/filter-row';
import { getContentKind, isListFiltered } from './list-selectors';
import { RecipeGrid } from './recipe-grid';

const IMPORT_EVENTS = ['notebookImported'] as const;

interface Props {
  readonly store: RecipeListStore;
  readonly header: ReactNode;
  readonly searchLabel: string;
  /** Hidden while the list is filtered, because the keyboard leaves little room for the results. */
  readonly notice?: ReactNode;
  readonly emptyView: ReactNode;
}

/** The header, search field, filters and grid that Recipes and Favourites share. */
export function RecipeBrowser({ store, header, searchLabel, notice, emptyView }: Props): ReactNode {
  const strings = useStrings();
  const contentKind = useStore(store, getContentKind);
  const isFiltered = useStore(store, isListFiltered);
  const suggestedText = useStore(store, (state) => state.suggestedText);
  const { searchText, changeSearchText, submitSearchText } = useSearchText(store);

  function clearFilters(): void {
    void store.getState().clearFilters();
    submitSearchText('');
  }

  // A search or a filter from before an import would hide the imported recipes.
  useNotebookEvents(IMPORT_EVENTS, clearFilters);

  return (
    <>
      {header}
      <View style={styles.search}>
        <SearchField
          label={searchLabel}
          value={searchText}
          maxLength={MAX_SEARCH_LENGTH}
          onFocus={() => void store.getState().prepareSearch()}
          onChangeText={changeSearchText}
        />
      </View>
      <FilterRow store={store} />
      {!isFiltered && notice}
      {contentKind === 'grid' && <RecipeGrid store={store} />}
      {contentKind === 'loading' && <LoadingView />}
      {contentKind === 'empty' && emptyView}
      {contentKind === 'failed' && (
        <RetryView title={strings.grid.loadFailed} onRetry={() => void store.getState().reloadPages()} />
      )}
      {contentKind === 'noMatches' && (
        <MessageView icon="search-outline" title={strings.grid.noMatches} help={strings.grid.noMatchesHelp}>
          {suggestedText !== null && (
            <Button
              label={strings.search.formatSuggestion(suggestedText)}
              onPress={() => submitSearchText(suggestedText)}
            />
          )}
          <Button variant="secondary" label={strings.grid.clearFilters} onPress={clearFilters} />
        </MessageView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs } });
