import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { Recipe } from '@domain/recipes/recipe';
import { ProgressBar } from '@presentation/components/base/progress-bar';
import { getSwipeDirection } from '@presentation/components/base/swipe-direction';
import { Screen } from '@presentation/components/layout/screen';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { RecipeLoader } from '@presentation/components/recipes/recipe-loader';
import { TimerBanner } from '@presentation/components/timers/timer-banner';
import { useKeepScreenOn } from '@presentation/hooks/use-keep-screen-on';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

import { CookHeader } from './cook-header';
import { CookStep } from './cook-step';
import { IngredientsSheet } from './ingredients-sheet';
import { StepButtons } from './step-buttons';
import { useCookLayout } from './use-cook-layout';
import { useCookMode } from './use-cook-mode';

function CookMode({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const { step, stepIndex, stepCount, activeRecipes, moveStep, switchRecipe, finishRecipe, stopRecipe } =
    useCookMode(recipe);
  const { openSheet } = useOverlays();
  const { isCompact } = useCookLayout();

  useKeepScreenOn();

  const swipeGesture = usePanGesture({
    testID: 'step-swipe',
    runOnJS: true,
    activeOffsetX: [-SPACING.xl, SPACING.xl],
    failOffsetY: [-SPACING.xl, SPACING.xl],
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      if (!canceled) moveStep(-getSwipeDirection(translationX, velocityX));
    },
  });

  return (
    <Screen
      footer={
        <View style={isCompact && styles.compactFooter}>
          <TimerBanner shownStepId={step?.id} style={[styles.banner, isCompact && styles.compactBanner]} />
          <View style={isCompact && styles.compactButtons}>
            <StepButtons stepIndex={stepIndex} stepCount={stepCount} onMove={moveStep} onFinish={finishRecipe} />
          </View>
        </View>
      }
    >
      <CookHeader
        recipe={recipe}
        activeRecipes={activeRecipes}
        onSwitchRecipe={switchRecipe}
        onOpenIngredients={() => openSheet(<IngredientsSheet recipe={recipe} onStop={stopRecipe} />)}
      />
      {step !== undefined && (
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View collapsable={false} style={styles.stepArea}>
            <View style={styles.progress}>
              <ProgressBar
                label={strings.cooking.formatStepPosition(stepIndex + 1, stepCount)}
                progress={(stepIndex + 1) / stepCount}
              />
            </View>
            <CookStep recipe={recipe} step={step} stepNumber={stepIndex + 1} stepCount={stepCount} />
          </View>
        </GestureDetector>
      )}
    </Screen>
  );
}

export function CookModeScreen({ route }: StackScreenProps<'CookMode'>): ReactNode {
  return <RecipeLoader recipeId={route.params.recipeId}>{(recipe) => <CookMode recipe={recipe} />}</RecipeLoader>;
}

const styles = StyleSheet.create({
  banner: { maxWidth: '100%', paddingHorizontal: SPACING.lg },
  compactFooter: { flexDirection: 'row', alignItems: 'flex-end' },
  compactBanner: { width: '50%', paddingRight: 0, paddingBottom: SPACING.lg },
  compactButtons: { flex: 1 },
  stepArea: { flex: 1 },
  progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
