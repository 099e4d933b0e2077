import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Recipe } from '@domain/recipes/recipe';
import { Screen } from '@presentation/components/layout/screen';
import { BODY_CONTENT_STYLE } from '@presentation/components/layout/scroll-body';
import { RecipeLoader } from '@presentation/components/recipes/recipe-loader';
import { useKeepScreenOn } from '@presentation/hooks/use-keep-screen-on';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { createStylesHook } from '@presentation/theme/theme-context';
import { COVER_ASPECT_RATIO, RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { DetailActions } from './actions/detail-actions';
import { CoverCarousel, PANEL_OVERLAP } from './cover-carousel';
import { DetailTopBar } from './detail-top-bar';
import { RecipeBody } from './recipe-body';
import { RecipeOverview } from './recipe-overview';

/** The largest part of the window's height that the cover takes, which matters in landscape and on a tablet. */
const MAX_COVER_FRACTION = 0.42;

function RecipeDetail({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const coverWidth = width - insets.left - insets.right;
  const coverHeight = Math.min(coverWidth / COVER_ASPECT_RATIO, height * MAX_COVER_FRACTION);
  const coverHiddenOffset = coverHeight - PANEL_OVERLAP - insets.top - SIZES.touchTarget;

  useKeepScreenOn();

  return (
    <Screen unpaddedEdges={['top', 'bottom']} footer={<DetailActions recipe={recipe} />}>
      <DetailTopBar recipe={recipe} isOpaque={isCoverHidden} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setIsCoverHidden(event.nativeEvent.contentOffset.y > coverHiddenOffset)}
      >
        <CoverCarousel key={recipe.updatedAt} recipe={recipe} width={coverWidth} height={coverHeight} />
        <View style={styles.panel}>
          <View style={BODY_CONTENT_STYLE}>
            <RecipeOverview recipe={recipe} />
            <RecipeBody recipe={recipe} />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

export function RecipeDetailScreen({ route }: StackScreenProps<'RecipeDetail'>): ReactNode {
  return <RecipeLoader recipeId={route.params.recipeId}>{(recipe) => <RecipeDetail recipe={recipe} />}</RecipeLoader>;
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    marginTop: -PANEL_OVERLAP,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    backgroundColor: colors.background,
  },
}));
