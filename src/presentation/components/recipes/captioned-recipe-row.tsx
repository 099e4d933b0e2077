import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecipeRowSummary } from '@domain/planning/planned-meal';
import type { SearchTerm } from '@domain/search/search-terms';
import { ROW_LAYOUT } from '@presentation/theme/tokens';

import { HighlightedText } from './highlighted-text';
import { RecipeThumbnail } from './recipe-thumbnail';
import { AppText } from '../base/app-text';
import { Touchable, type TouchableProps } from '../controls/touchable';

interface Props extends TouchableProps {
  readonly summary: RecipeRowSummary;
  readonly caption: string | null;
  /** Highlighted in the title and the caption. */
  readonly searchTerms?: readonly SearchTerm[];
}

/** A pressable row with a recipe's thumbnail and title, and a caption below the title. */
export function CaptionedRecipeRow({ summary, caption, searchTerms, style, ...touchableProps }: Props): ReactNode {
  const label = caption === null ? summary.title : `${summary.title}, ${caption}`;
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.row, style]}>
      <RecipeThumbnail summary={summary} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={3}>
          <HighlightedText text={summary.title} terms={searchTerms} />
        </AppText>
        {caption !== null && (
          <AppText variant="caption" color="mutedText">
            <HighlightedText text={caption} terms={searchTerms} />
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: ROW_LAYOUT,
  texts: { flex: 1 },
});
