import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import type { RecipeSummary } from '@domain/recipes/recipe-repository';
import { AppText } from '@presentation/components/base/app-text';
import { PressScopeContext } from '@presentation/components/controls/press-guard-context';
import { FIXED_SCROLL_OFFSET } from '@presentation/components/layout/row-list';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { isListFiltered } from './list-selectors';
import { CELL_PADDING, GridCell, ListCell } from './recipe-cells';
import { useResultCount } from './use-result-ids';

const PREFERRED_COLUMN_WIDTH = 220;
const MIN_COLUMN_WIDTH = 120;

/** Two columns on a phone and more on a tablet, but one where large text would not fit a card. */
function getColumnCount(windowWidth: number, fontScale: number): number {
  const scaledWidth = windowWidth / Math.max(1, fontScale);
  return scaledWidth < 2 * MIN_COLUMN_WIDTH ? 1 : Math.max(2, Math.floor(scaledWidth / PREFERRED_COLUMN_WIDTH));
}

function CountLabel({ text }: { readonly text: string }): ReactNode {
  return (
    <AppText accessibilityLiveRegion="polite" variant="caption" color="mutedText" style={styles.count}>
      {text}
    </AppText>
  );
}

function MatchCount({ store }: { readonly store: RecipeListStore }): ReactNode {
  const strings = useStrings();
  const { count, isLowerBound } = useResultCount(store);
  return <CountLabel text={strings.grid.formatMatchCount(count, isLowerBound)} />;
}

/** The results of `store` as cards, or as one column of rows if the cook has chosen the list. */
export function RecipeGrid({ store }: { readonly store: RecipeListStore }): ReactNode {
  const strings = useStrings();
  const summaries = useStore(store, (state) => state.summaries);
  const loadedQuery = useStore(store, (state) => state.loadedQuery);
  const hasNextPage = useStore(store, (state) => state.hasNextPage);
  const isFiltered = useStore(store, isListFiltered);
  const { width, fontScale } = useWindowDimensions();
  const [layout] = useSetting('recipeLayout');
  const Cell = layout === 'grid' ? GridCell : ListCell;
  const listRef = useRef<FlashListRef<RecipeSummary>>(null);

  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [loadedQuery]);

  return (
    <FlashList
      key={layout}
      ref={listRef}
      testID="recipe-grid"
      data={summaries}
      numColumns={layout === 'grid' ? getColumnCount(width, fontScale) : 1}
      keyExtractor={(summary) => summary.id}
      renderItem={({ item }) => (
        <PressScopeContext value={item.id}>
          <Cell store={store} summary={item} />
        </PressScopeContext>
      )}
      ListHeaderComponent={isFiltered ? <MatchCount store={store} /> : null}
      ListFooterComponent={
        isFiltered || hasNextPage ? null : <CountLabel text={strings.common.formatRecipeCount(summaries.length)} />
      }
      onEndReached={() => void store.getState().loadNextPage()}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING, paddingBottom: SIZES.floatingButton + SPACING.xl },
  count: { paddingHorizontal: CELL_PADDING, paddingVertical: SPACING.xs },
});
