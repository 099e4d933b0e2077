import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { CookingProgress } from '@domain/cooking/cooking-progress';
import { listSteps, type Recipe, type Step } from '@domain/recipes/recipe';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';

interface CookModeModel {
  /** Undefined only if an edit has removed every step. */
  readonly step: Step | undefined;
  readonly stepIndex: number;
  readonly stepCount: number;
  /** The recipes that have been opened in cook mode and not finished. */
  readonly activeRecipes: readonly CookingProgress[];
  readonly moveStep: (offset: number) => void;
  readonly switchRecipe: (recipeId: string) => void;
  readonly finishRecipe: () => void;
  readonly stopRecipe: () => void;
}

export function useCookMode(recipe: Recipe): CookModeModel {
  const { cookingStore, system, reportError } = useServices();
  const { progressList, setCurrentStep, finishCooking, clearProgress, restoreProgress } = useStore(cookingStore);
  const navigation = useNavigation<StackScreenProps<'CookMode'>['navigation']>();
  const { showToast, showUndoToast } = useOverlays();
  const activeRecipes = progressList.filter(({ stepId }) => stepId !== null);
  const progress = activeRecipes.find(({ recipeId }) => recipeId === recipe.id);
  const steps = listSteps(recipe);

  // The step stays on screen after its progress is cleared, until the screen has left.
  const storedStepId = progress?.stepId;
  const [stepId, setStepId] = useState(storedStepId);
  if (storedStepId !== undefined && storedStepId !== stepId) setStepId(storedStepId);
  const stepIndex = Math.max(
    0,
    steps.findIndex((step) => step.id === stepId),
  );

  function storeStep(index: number): void {
    const step = steps[index];
    if (step !== undefined) setCurrentStep(recipe, step.id).catch(reportError);
  }

  const startRecipe = useEffectEvent(() => storeStep(stepIndex));
  useEffect(() => startRecipe(), [recipe.id]);

  function switchRecipe(recipeId: string): void {
    navigation.setParams({ recipeId });
  }

  function closeRecipe(): void {
    const nextRecipe = activeRecipes.find(({ recipeId }) => recipeId !== recipe.id);
    if (nextRecipe !== undefined) switchRecipe(nextRecipe.recipeId);
    else if (navigation.isFocused()) navigation.goBack();
  }

  /** Returns to `recipe` with the `progress` that it had when it was finished or stopped. */
  function reopenRecipe(): void {
    if (progress !== undefined) restoreProgress(progress).catch(reportError);
    navigation.navigate('CookMode', { recipeId: recipe.id });
  }

  async function finishRecipe(): Promise<void> {
    await finishCooking(recipe.id);
    // "Finish" takes the position of "Next step", so a double tap can finish a recipe by accident.
    showToast(strings.cooking.formatFinished(recipe.title), {
      label: strings.cooking.keepCooking,
      onPress: reopenRecipe,
    });
    closeRecipe();
  }

  async function stopRecipe(): Promise<void> {
    await clearProgress(recipe.id);
    showUndoToast(strings.cooking.formatStopped(recipe.title), reopenRecipe);
    closeRecipe();
  }

  return {
    step: steps[stepIndex],
    stepIndex,
    stepCount: steps.length,
    activeRecipes,
    moveStep(offset) {
      if (offset === 0 || steps[stepIndex + offset] === undefined) return;
      system.playSelectionHaptic();
      storeStep(stepIndex + offset);
    },
    switchRecipe,
    finishRecipe: () => void finishRecipe().catch(reportError),
    stopRecipe: () => void stopRecipe().catch(reportError),
  };
}
