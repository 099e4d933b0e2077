import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { Recipe } from '@domain/recipes/recipe';
import type { StepTimer } from '@domain/timers/step-timer';
import { ProgressBar } from '@presentation/components/base/progress-bar';
import { getSwipeDirection } from '@presentation/components/base/swipe-direction';
import { IconButton } from '@presentation/components/controls/icon-button';
import { Screen } from '@presentation/components/layout/screen';
import { StackHeader } from '@presentation/components/layout/screen-header';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { RecipeLoader } from '@presentation/components/recipes/recipe-loader';
import { TimerBanner } from '@presentation/components/timers/timer-banner';
import { useKeepScreenOn } from '@presentation/hooks/use-keep-screen-on';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

import { CookStep } from './cook-step';
import { IngredientsSheet } from './ingredients-sheet';
import { RecipeChips } from './recipe-chips';
import { StepButtons } from './step-buttons';
import { useCookMode } from './use-cook-mode';

function CookMode({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const { step, stepIndex, stepCount, activeRecipes, moveStep, switchRecipe, finishRecipe, stopRecipe } =
    useCookMode(recipe);
  const { openSheet } = useOverlays();

  useKeepScreenOn();

  const swipeGesture = usePanGesture({
    testID: 'step-swipe',
    runOnJS: true,
    activeOffsetX: [-SPACING.xl, SPACING.xl],
    failOffsetY: [-SPACING.xl, SPACING.xl],
    onDeactivate: (event) => moveStep(-getSwipeDirection(event.translationX, event.velocityX)),
  });

  function isTimerShown(timer: StepTimer): boolean {
    const hasChip = timer.recipeId !== recipe.id && activeRecipes.some(({ recipeId }) => recipeId === timer.recipeId);
    return timer.stepId === step?.id || (hasChip && timer.state !== 'finished');
  }

  return (
    <Screen
      footer={
        <>
          <TimerBanner isShownElsewhere={isTimerShown} />
          <StepButtons stepIndex={stepIndex} stepCount={stepCount} onMove={moveStep} onFinish={finishRecipe} />
        </>
      }
    >
      <StackHeader title={recipe.title} closeLabel={strings.cooking.close}>
        <IconButton
          icon="list"
          label={strings.cooking.allIngredients}
          onPress={() => openSheet(<IngredientsSheet recipe={recipe} onStop={stopRecipe} />)}
        />
      </StackHeader>
      <RecipeChips activeRecipes={activeRecipes} currentRecipeId={recipe.id} onSelect={switchRecipe} />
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
  stepArea: { flex: 1 },
  progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
