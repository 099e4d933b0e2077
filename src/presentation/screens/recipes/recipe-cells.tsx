import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeListStore } from '@application/recipes/recipe-list-store';
import type { SearchResult } from '@domain/search/recipe-match';
import { AppText } from '@presentation/components/base/app-text';
import { Checkbox } from '@presentation/components/base/checkbox';
import { Icon } from '@presentation/components/base/icon';
import { Touchable } from '@presentation/components/controls/touchable';
import { GroupedRow } from '@presentation/components/layout/row-group';
import { FavouriteButton } from '@presentation/components/recipes/favourite-button';
import { MatchedTitle, RecipeCaption, useMatchText } from '@presentation/components/recipes/match-text';
import { RecipeCard } from '@presentation/components/recipes/recipe-card';
import { RecipeThumbnail } from '@presentation/components/recipes/recipe-thumbnail';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, ROW_LAYOUT, SIZES, SPACING } from '@presentation/theme/tokens';

import { useSelectableRecipe } from './selection/use-recipe-selection';

export const CELL_PADDING = SPACING.md / 2;

interface Props {
  readonly store: RecipeListStore;
  readonly summary: SearchResult;
}

function useAccessibilityHint(summary: SearchResult): string | undefined {
  const strings = useStrings();
  const matchText = useMatchText(summary);
  const timeText = summary.totalMinutes === null ? null : strings.time.formatMinutes(summary.totalMinutes);
  return compact([timeText, matchText]).join(', ') || undefined;
}

/** A button, which during a selection becomes a mark that lets presses through to its cell. */
function FavouriteHeart({
  summary,
  isSelecting,
}: Pick<Props, 'summary'> & { readonly isSelecting: boolean }): ReactNode {
  const styles = useStyles();
  if (!isSelecting) return <FavouriteButton recipe={summary} variant="plain" />;
  return <View style={styles.favouriteMark}>{summary.isFavourite && <Icon name="heart" color="favourite" />}</View>;
}

export function GridCell({ store, summary }: Props): ReactNode {
  const styles = useStyles();
  const hint = useAccessibilityHint(summary);
  const { isSelecting, isSelected, pressProps } = useSelectableRecipe(store, summary.id);

  return (
    <View style={styles.gridCell}>
      <Touchable
        {...pressProps}
        testID="recipe-card"
        aria-label={summary.title}
        accessibilityHint={hint}
        style={styles.card}
      >
        <RecipeCard summary={summary} />
        {isSelecting && (
          <View style={[styles.cardOverlay, isSelected && styles.selectedOverlay]}>
            <Checkbox isChecked={isSelected} />
          </View>
        )}
      </Touchable>
      <View style={styles.cardHeart}>
        <FavouriteHeart summary={summary} isSelecting={isSelecting} />
      </View>
    </View>
  );
}

export function ListCell({ store, summary }: Props): ReactNode {
  const styles = useStyles();
  const hint = useAccessibilityHint(summary);
  const { isSelecting, isSelected, pressProps } = useSelectableRecipe(store, summary.id);
  // FlashList does not render a cell again when only its index changes.
  const isFirst = useStore(store, ({ summaries }) => summaries[0]?.id === summary.id);
  const isLast = useStore(store, ({ summaries }) => summaries.at(-1)?.id === summary.id);
  const hasHeart = !isSelecting || summary.isFavourite;

  return (
    <View style={[styles.listCell, isFirst && styles.firstListCell]}>
      <GroupedRow isFirst={isFirst} isLast={isLast}>
        <Touchable
          {...pressProps}
          testID="recipe-row"
          aria-label={summary.title}
          accessibilityHint={hint}
          style={[styles.row, hasHeart && styles.rowWithHeart]}
        >
          {isSelecting && <Checkbox isChecked={isSelected} />}
          <RecipeThumbnail summary={summary} />
          <View style={styles.rowTexts}>
            <AppText variant="bodyBold" numberOfLines={3}>
              <MatchedTitle summary={summary} />
            </AppText>
            <RecipeCaption summary={summary} />
          </View>
        </Touchable>
        <View style={styles.rowHeart}>
          <FavouriteHeart summary={summary} isSelecting={isSelecting} />
        </View>
      </GroupedRow>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  gridCell: { flexGrow: 1, padding: CELL_PADDING },
  card: { flexGrow: 1 },
  cardOverlay: {
    position: 'absolute',
    inset: 0,
    padding: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: 'transparent',
  },
  selectedOverlay: { borderColor: colors.primary },
  cardHeart: { position: 'absolute', right: CELL_PADDING, bottom: CELL_PADDING, pointerEvents: 'box-none' },
  listCell: { paddingHorizontal: CELL_PADDING },
  firstListCell: { paddingTop: CELL_PADDING },
  row: ROW_LAYOUT,
  rowWithHeart: { paddingRight: SIZES.touchTarget },
  rowTexts: { flex: 1 },
  rowHeart: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'box-none' },
  favouriteMark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    pointerEvents: 'none',
  },
}));
