import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listIngredients, listSteps, type Recipe } from '@domain/recipes/recipe';
import { SegmentedControl } from '@presentation/components/controls/segmented-control';
import { IngredientChecklist } from '@presentation/components/cooking/ingredient-checklist';
import { ScaleControls } from '@presentation/components/scaling/scale-controls';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { CoverCarousel } from './cover-carousel';
import { DetailTopBar, TOP_BAR_HEIGHT } from './detail-top-bar';
import { RecipeTexts } from './recipe-texts';
import { StepList } from './step-list';

type PagePart = 'ingredients' | 'steps';

/** The part of the safe area's height that the cover takes, between the status bar and the panel. */
const COVER_HEIGHT_FRACTION = 0.17;
const PANEL_OVERLAP = RADII.panel;

export interface LayoutProps {
  readonly recipe: Recipe;
  readonly heading: ReactNode;
  readonly width: number;
}

/** One column below the cover. The control that jumps between its parts stays in the top bar once it reaches it. */
export function NarrowLayout({ recipe, heading, width }: LayoutProps): ReactNode {
  const { detail } = useStrings();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const panelTop = insets.top + safeHeight * COVER_HEIGHT_FRACTION;
  const coverHiddenOffset = panelTop - insets.top - TOP_BAR_HEIGHT;
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  /** Relative to the panel. */
  const layoutRef = useRef({ controlTop: 0, controlHeight: 0, stepsTop: Infinity });
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const [isControlPinned, setIsControlPinned] = useState(false);
  const [currentPart, setCurrentPart] = useState<PagePart>('ingredients');
  const ingredientCount = listIngredients(recipe).length;
  const stepCount = listSteps(recipe).length;

  /** Returns the scroll offset at which `part` starts below the pinned control. */
  function getPartOffset(part: PagePart): number {
    const { controlTop, controlHeight, stepsTop } = layoutRef.current;
    return Math.round(coverHiddenOffset + (part === 'steps' ? stepsTop - controlHeight : controlTop));
  }

  function handleScroll(offset: number, maxOffset: number): void {
    setIsCoverHidden(offset > coverHiddenOffset);
    setIsControlPinned(offset >= getPartOffset('ingredients'));
    // The steps of a short recipe never reach the top. The margin covers rounding to physical pixels.
    const stepsOffset = Math.min(getPartOffset('steps'), maxOffset) - SPACING.xs;
    setCurrentPart(offset > Math.max(0, stepsOffset) ? 'steps' : 'ingredients');
  }

  const partControl = ingredientCount > 0 && stepCount > 0 && (
    <SegmentedControl<PagePart>
      segments={[
        { value: 'ingredients', label: `${detail.ingredients} · ${ingredientCount}` },
        { value: 'steps', label: `${detail.steps} · ${stepCount}` },
      ]}
      selectedValue={currentPart}
      onSelect={(part) => scrollViewRef.current?.scrollTo({ y: getPartOffset(part), animated: !isMotionReduced })}
    />
  );

  return (
    <>
      <DetailTopBar recipe={recipe} isOpaque={isCoverHidden}>
        {isControlPinned && partControl && <View style={styles.pinnedControl}>{partControl}</View>}
      </DetailTopBar>
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          handleScroll(contentOffset.y, contentSize.height - layoutMeasurement.height)
        }
      >
        <CoverCarousel
          key={recipe.updatedAt}
          recipe={recipe}
          width={width}
          height={panelTop + PANEL_OVERLAP}
          bottomInset={PANEL_OVERLAP}
        />
        <View style={styles.panel}>
          {heading}
          <View
            aria-hidden={isControlPinned}
            onLayout={({ nativeEvent: { layout } }) => {
              layoutRef.current.controlTop = layout.y;
              layoutRef.current.controlHeight = layout.height;
            }}
          >
            {partControl}
          </View>
          <View style={styles.ingredients}>
            <ScaleControls recipe={recipe} />
            <IngredientChecklist recipe={recipe} />
          </View>
          <View
            style={styles.steps}
            onLayout={({ nativeEvent: { layout } }) => {
              layoutRef.current.stepsTop = layout.y;
            }}
          >
            <StepList recipe={recipe} />
            <RecipeTexts recipe={recipe} />
          </View>
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    marginTop: -PANEL_OVERLAP,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxl,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    backgroundColor: colors.background,
  },
  pinnedControl: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  ingredients: { gap: SPACING.sm, paddingTop: SPACING.sm },
  steps: { gap: SPACING.xl, paddingTop: SPACING.xl },
}));
