import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import { MAX_SEARCH_LENGTH } from '@domain/recipes/recipe-search';
import { Button } from '@presentation/components/controls/button';
import { IconButton } from '@presentation/components/controls/icon-button';
import { SearchField } from '@presentation/components/fields/search-field';
import { LoadingView, MessageView, RetryView } from '@presentation/components/layout/message-view';
import { TabHeader } from '@presentation/components/layout/screen-header';
import { useSettingSheet } from '@presentation/components/overlays/choice-sheet';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

import { getContentKind } from './list-selectors';
import { RecipeGrid } from './recipe-grid';
import { TagFilter } from './tag-filter';
import { useSearchText } from './use-search-text';

interface Props {
  readonly store: RecipeListStore;
  readonly title: string;
  readonly searchLabel: string;
  readonly notice?: ReactNode;
  readonly emptyView: ReactNode;
}

/** The title, search field, tag filter and grid that Recipes and Favourites share. */
export function RecipeBrowser({ store, title, searchLabel, notice, emptyView }: Props): ReactNode {
  const { notebookEvents } = useServices();
  const contentKind = useStore(store, getContentKind);
  const [searchText, setSearchText] = useSearchText(store);
  const sortSetting = useSettingSheet('sortOrder');

  function clearFilters(): void {
    void store.getState().clearFilters();
    setSearchText('');
  }

  // A search or a tag from before an import would hide the imported recipes.
  const handleImport = useEffectEvent(clearFilters);
  useEffect(() => notebookEvents.subscribe(['notebookImported'], async () => handleImport()), [notebookEvents]);

  return (
    <>
      <TabHeader title={title}>
        <IconButton
          icon="swap-vertical"
          label={strings.grid.sort}
          accessibilityHint={sortSetting.valueLabel}
          onPress={sortSetting.openChoices}
        />
      </TabHeader>
      {notice}
      <View style={styles.search}>
        <SearchField
          label={searchLabel}
          value={searchText}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setSearchText}
        />
      </View>
      <TagFilter store={store} />
      {contentKind === 'grid' && <RecipeGrid store={store} />}
      {contentKind === 'loading' && <LoadingView />}
      {contentKind === 'empty' && emptyView}
      {contentKind === 'failed' && (
        <RetryView title={strings.grid.loadFailed} onRetry={() => void store.getState().reloadPages()} />
      )}
      {contentKind === 'noMatches' && (
        <MessageView icon="search-outline" title={strings.grid.noMatches} help={strings.grid.noMatchesHelp}>
          <Button variant="secondary" label={strings.grid.clearFilters} onPress={clearFilters} />
        </MessageView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs } });
