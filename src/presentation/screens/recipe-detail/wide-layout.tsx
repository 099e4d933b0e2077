import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listIngredients } from '@domain/recipes/recipe';
import { IngredientChecklist } from '@presentation/components/cooking/ingredient-checklist';
import { Section } from '@presentation/components/layout/section';
import { ScaleControls } from '@presentation/components/scaling/scale-controls';
import { useStrings } from '@presentation/i18n/use-strings';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { CoverCarousel } from './cover-carousel';
import { DetailTopBar, TOP_BAR_HEIGHT } from './detail-top-bar';
import type { LayoutProps } from './narrow-layout';
import { RecipeTexts } from './recipe-texts';
import { StepList } from './step-list';

const FIRST_COLUMN_WIDTH = 358;
const MAX_PAGE_WIDTH = 1100;
const MAX_COVER_HEIGHT = 210;
/** Matters on a phone in landscape. */
const MAX_COVER_HEIGHT_FRACTION = 0.35;

/** The cover beside the heading, and the ingredients beside the steps. No photo is shown larger than its own size. */
export function WideLayout({ recipe, heading }: Omit<LayoutProps, 'width'>): ReactNode {
  const strings = useStrings();
  const insets = useSafeAreaInsets();
  const maxCoverHeight = Math.min(MAX_COVER_HEIGHT, useWindowDimensions().height * MAX_COVER_HEIGHT_FRACTION);
  const [isScrolled, setIsScrolled] = useState(false);
  const coverWidth = Math.min(FIRST_COLUMN_WIDTH, ...recipe.coverPhotos.map((photo) => photo.width));
  const coverHeight = Math.min(maxCoverHeight, ...recipe.coverPhotos.map((photo) => photo.height));

  return (
    <>
      <DetailTopBar recipe={recipe} isOpaque={isScrolled} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={[styles.page, { paddingTop: insets.top + TOP_BAR_HEIGHT }]}
      >
        <View style={[styles.columns, styles.header]}>
          <View style={styles.cover}>
            <CoverCarousel key={recipe.updatedAt} recipe={recipe} width={coverWidth} height={coverHeight} />
          </View>
          <View style={styles.secondColumn}>{heading}</View>
        </View>
        <View style={styles.columns}>
          <View style={styles.firstColumn}>
            <Section title={strings.detail.ingredients} count={listIngredients(recipe).length}>
              <ScaleControls recipe={recipe} />
              <IngredientChecklist recipe={recipe} />
            </Section>
          </View>
          <View style={styles.secondColumn}>
            <StepList recipe={recipe} />
            <RecipeTexts recipe={recipe} />
          </View>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    gap: SPACING.xl,
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  header: { alignItems: 'center' },
  cover: { borderRadius: RADII.card, overflow: 'hidden' },
  firstColumn: { width: FIRST_COLUMN_WIDTH },
  secondColumn: { flex: 1, gap: SPACING.xl },
});
