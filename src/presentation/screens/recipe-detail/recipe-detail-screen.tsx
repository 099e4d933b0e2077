import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Recipe } from '@domain/recipes/recipe';
import { RecipeLoader } from '@presentation/components/recipes/recipe-loader';
import { Screen } from '@presentation/components/screen/screen';
import { useKeepScreenOn } from '@presentation/hooks/use-keep-screen-on';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

import { DetailActions } from './actions/detail-actions';
import { NarrowLayout } from './narrow-layout';
import { RecipeHeading } from './recipe-heading';
import { SharedCopyNotice } from './shared-copy-notice';
import { WideLayout } from './wide-layout';

const WIDE_LAYOUT_MIN_WIDTH = 700;

function RecipeDetail({
  recipe,
  earlierRecipeId,
}: {
  readonly recipe: Recipe;
  readonly earlierRecipeId?: string;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const heading = (
    <View style={styles.heading}>
      {earlierRecipeId !== undefined && <SharedCopyNotice copy={recipe} earlierRecipeId={earlierRecipeId} />}
      <RecipeHeading recipe={recipe} />
    </View>
  );

  useKeepScreenOn();

  return (
    <Screen unpaddedEdges={['top', 'bottom']} footer={<DetailActions recipe={recipe} />}>
      {width >= WIDE_LAYOUT_MIN_WIDTH ? (
        <WideLayout recipe={recipe} heading={heading} />
      ) : (
        <NarrowLayout recipe={recipe} heading={heading} width={width} />
      )}
    </Screen>
  );
}

export function RecipeDetailScreen({ route }: StackScreenProps<'RecipeDetail'>): ReactNode {
  return (
    <RecipeLoader recipeId={route.params.recipeId}>
      {(recipe) => <RecipeDetail recipe={recipe} earlierRecipeId={route.params.earlierRecipeId} />}
    </RecipeLoader>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
