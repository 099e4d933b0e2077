import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import type { RecipeSummary } from '@domain/recipes/recipe-repository';
import { AppText } from '@presentation/components/base/app-text';
import { Touchable } from '@presentation/components/controls/touchable';
import { FIXED_SCROLL_OFFSET } from '@presentation/components/layout/row-list';
import { FavouriteButton } from '@presentation/components/recipes/favourite-button';
import { RecipeCard } from '@presentation/components/recipes/recipe-card';
import { formatMinutes } from '@presentation/i18n/format-time';
import { strings } from '@presentation/i18n/strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { isListFiltered } from './list-selectors';

const PREFERRED_COLUMN_WIDTH = 220;
const MIN_COLUMN_WIDTH = 120;
const CELL_PADDING = SPACING.md / 2;

/** Two columns on a phone and more on a tablet, but one where large text would not fit a card. */
function getColumnCount(windowWidth: number, fontScale: number): number {
  const scaledWidth = windowWidth / Math.max(1, fontScale);
  return scaledWidth < 2 * MIN_COLUMN_WIDTH ? 1 : Math.max(2, Math.floor(scaledWidth / PREFERRED_COLUMN_WIDTH));
}

function GridCell({ summary }: { readonly summary: RecipeSummary }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <View style={styles.cell}>
      <Touchable
        testID="recipe-card"
        aria-label={summary.title}
        accessibilityHint={summary.totalMinutes === null ? undefined : formatMinutes(summary.totalMinutes)}
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: summary.id })}
        style={styles.card}
      >
        <RecipeCard summary={summary} />
      </Touchable>
      <View style={styles.favourite}>
        <FavouriteButton recipe={summary} variant="plain" />
      </View>
    </View>
  );
}

function CountLabel({ text }: { readonly text: string }): ReactNode {
  return (
    <AppText accessibilityLiveRegion="polite" variant="caption" color="mutedText" style={styles.count}>
      {text}
    </AppText>
  );
}

export function RecipeGrid({ store }: { readonly store: RecipeListStore }): ReactNode {
  const summaries = useStore(store, (state) => state.summaries);
  const loadedQuery = useStore(store, (state) => state.loadedQuery);
  const hasNextPage = useStore(store, (state) => state.hasNextPage);
  const isFiltered = useStore(store, isListFiltered);
  const { width, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<RecipeSummary>>(null);

  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [loadedQuery]);

  return (
    <FlashList
      ref={listRef}
      testID="recipe-grid"
      data={summaries}
      numColumns={getColumnCount(width, fontScale)}
      keyExtractor={(summary) => summary.id}
      renderItem={({ item }) => <GridCell summary={item} />}
      ListHeaderComponent={
        isFiltered ? <CountLabel text={strings.grid.formatMatchCount(summaries.length, hasNextPage)} /> : null
      }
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
  cell: { flexGrow: 1, padding: CELL_PADDING },
  card: { flexGrow: 1 },
  count: { paddingHorizontal: CELL_PADDING, paddingVertical: SPACING.xs },
  favourite: { position: 'absolute', right: CELL_PADDING, bottom: CELL_PADDING },
});
