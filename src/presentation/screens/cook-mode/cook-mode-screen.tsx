import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { Recipe } from '@domain/recipes/recipe';
import { ProgressBar } from '@presentation/components/base/progress-bar';
import { getSwipeDirection } from '@presentation/components/base/swipe-direction';
import { PressScopeContext } from '@presentation/components/controls/press-guard-context';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { RecipeLoader } from '@presentation/components/recipes/recipe-loader';
import { Screen } from '@presentation/components/screen/screen';
import { useKeepScreenOn } from '@presentation/hooks/use-keep-screen-on';
import { useSuspendedBackups } from '@presentation/hooks/use-suspended-backups';
import { useStrings } from '@presentation/i18n/use-strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

import { CookFooter } from './cook-footer';
import { CookHeader } from './cook-header';
import { CookStep } from './cook-step';
import { IngredientsSheet } from './ingredients-sheet';
import { StepSchedule } from './step-schedule';
import { useCookingControls } from './use-cooking-controls';

function CookMode({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const strings = useStrings();
  const { step, stepIndex, stepCount, activeRecipes, moveStep, switchRecipe, finishRecipe, stopRecipe } =
    useCookingControls(recipe);
  const { openSheet } = useOverlays();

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
        <CookFooter
          recipe={recipe}
          step={step}
          stepIndex={stepIndex}
          stepCount={stepCount}
          onMove={moveStep}
          onFinish={finishRecipe}
        />
      }
    >
      <CookHeader
        recipe={recipe}
        activeRecipes={activeRecipes}
        onSwitchRecipe={switchRecipe}
        onOpenIngredients={() => openSheet(<IngredientsSheet recipe={recipe} onStop={stopRecipe} />)}
      />
      <StepSchedule stepId={step?.id} onSwitchRecipe={switchRecipe} />
      {step !== undefined && (
        <GestureDetector gesture={swipeGesture}>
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
  useSuspendedBackups();

  return (
    <RecipeLoader recipeId={route.params.recipeId}>
      {(recipe) => (
        <PressScopeContext value={recipe.id}>
          <CookMode recipe={recipe} />
        </PressScopeContext>
      )}
    </RecipeLoader>
  );
}

const styles = StyleSheet.create({
  stepArea: { flex: 1 },
  progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
