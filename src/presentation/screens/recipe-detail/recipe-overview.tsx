import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getTotalMinutes, type Recipe } from '@domain/recipes/recipe';
import { AppText } from '@presentation/components/base/app-text';
import { Badge } from '@presentation/components/base/badge';
import { ScaleNotice } from '@presentation/components/cooking/scale-notice';
import { RowGroup } from '@presentation/components/layout/row-group';
import { WrappingRow } from '@presentation/components/layout/rows';
import { useServices } from '@presentation/hooks/use-services';
import { formatDate } from '@presentation/i18n/format-time';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

import { RecipeDescription } from './recipe-description';
import { ScaleControls } from './scale-controls';
import { TimeTiles } from './time-tiles';

/** Everything above the ingredients. */
export function RecipeOverview({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const visibleTags = useStore(useServices().tagStore, (state) => state.visibleTags);
  const tags = visibleTags.filter((tag) => recipe.tagIds.includes(tag.id));

  return (
    <View style={styles.overview}>
      <AppText role="heading" variant="title" selectable>
        {recipe.title}
      </AppText>
      {recipe.description !== null && <RecipeDescription text={recipe.description} />}
      {tags.length > 0 && (
        <WrappingRow>
          {tags.map((tag) => (
            <Badge key={tag.id} text={tag.name} />
          ))}
        </WrappingRow>
      )}
      {recipe.lastCookedAt !== null && (
        <AppText variant="caption" color="mutedText">
          {strings.detail.formatLastCooked(formatDate(recipe.lastCookedAt))}
        </AppText>
      )}
      <RowGroup>
        {getTotalMinutes(recipe) !== null && <TimeTiles recipe={recipe} />}
        <ScaleControls recipe={recipe} />
      </RowGroup>
      <ScaleNotice recipe={recipe} />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.sm } });
