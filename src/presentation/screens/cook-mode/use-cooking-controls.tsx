import { useNavigation, useRoute } from '@react-navigation/native';
import unionBy from 'lodash/unionBy';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { UndoAction } from '@application/notebook/undo-action';
import type { CookingProgress } from '@domain/cooking/cooking-progress';
import { listSteps, type Recipe, type Step } from '@domain/recipes/recipe';
import { findRow } from '@domain/timeline/build-timeline';
import { useFinishCooking } from '@presentation/components/cooking-notes/use-finish-cooking';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useScreenExit } from '@presentation/components/screen/use-screen-exit';
import { useTimeline } from '@presentation/components/timeline/use-timeline';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useLastValue } from '@presentation/hooks/use-last-value';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import type { StackScreenProps } from '@presentation/navigation/routes';

export type ActiveRecipe = Pick<CookingProgress, 'recipeId' | 'recipeTitle'>;

interface CookingControls {
  /** Undefined only if an edit has removed every step. */
  readonly step: Step | undefined;
  readonly stepIndex: number;
  readonly stepCount: number;
  /** The dishes of the timeline, and the recipes that have been opened in cook mode and not finished. */
  readonly activeRecipes: readonly ActiveRecipe[];
  readonly moveStep: (offset: number) => void;
  readonly switchRecipe: (recipeId: string, stepId?: string) => void;
  readonly finishRecipe: () => void;
  readonly stopRecipe: () => void;
}

export function useCookingControls(recipe: Recipe): CookingControls {
  const strings = useStrings();
  const { cookingStore, timelineService, system, reportError } = useServices();
  const { progressList, setCurrentStep } = useStore(cookingStore);
  const finishCooking = useFinishCooking([recipe]);
  const navigation = useNavigation<StackScreenProps<'CookMode'>['navigation']>();
  const { params } = useRoute<StackScreenProps<'CookMode'>['route']>();
  const { openSheet, showRemovalToast } = useOverlays();
  const exitScreen = useScreenExit();
  const openedRecipes = progressList.filter(({ stepId }) => stepId !== null);
  const timeline = useTimeline();
  const dishes = timeline?.dishes.map((dish) => ({ recipeId: dish.recipe.id, recipeTitle: dish.recipe.title }));
  const activeRecipes = unionBy<ActiveRecipe>(dishes, openedRecipes, 'recipeId');
  const progress = openedRecipes.find(({ recipeId }) => recipeId === recipe.id);
  const steps = listSteps(recipe);

  // The step stays on screen after its progress is cleared, until the screen has left.
  const stepId = useLastValue(progress?.stepId ?? null);
  const stepIndex = Math.max(
    0,
    steps.findIndex((step) => step.id === stepId),
  );

  // A closed recipe stays on screen, with its Finish button, until the next one has loaded.
  const [closedRecipeId, setClosedRecipeId] = useState<string | null>(null);
  const isClosed = closedRecipeId === recipe.id && progress === undefined;

  function storeStep(index: number): void {
    const step = steps[index];
    if (step !== undefined) setCurrentStep(recipe, step.id).catch(reportError);
  }

  /** Skips the steps that have finished on the timeline since the recipe was last shown. */
  function getResumedIndex(): number {
    if (progress !== undefined && findRow(timeline, progress.stepId)?.status !== 'finished') return stepIndex;
    const nextRow = timeline?.rows.find(({ dish, status }) => dish.recipe.id === recipe.id && status !== 'finished');
    return nextRow?.stepIndex ?? stepIndex;
  }

  const startRecipe = useEffectEvent(() => {
    const requestedIndex = steps.findIndex(({ id }) => id === params.stepId);
    storeStep(requestedIndex >= 0 ? requestedIndex : getResumedIndex());
  });
  useEffect(() => startRecipe(), [recipe.id]);

  function switchRecipe(recipeId: string, stepId?: string): void {
    navigation.setParams({ recipeId, stepId });
  }

  function closeRecipe(nextSheet?: ReactElement): void {
    setClosedRecipeId(recipe.id);
    const nextRecipe = activeRecipes.find(({ recipeId }) => recipeId !== recipe.id);
    exitScreen(() => {
      if (nextRecipe === undefined) navigation.goBack();
      else switchRecipe(nextRecipe.recipeId);
      if (nextSheet !== undefined) openSheet(nextSheet);
    });
  }

  function reopenRecipe(undoStop?: UndoAction): void {
    undoStop?.().catch(reportError);
    navigation.navigate('CookMode', { recipeId: recipe.id });
  }

  const finishRecipe = useExclusiveAction(async () => {
    if (isClosed) return;
    closeRecipe(await finishCooking(reopenRecipe));
  });

  const stopRecipe = useExclusiveAction(async () => {
    const undoStop = await timelineService.stopCooking(recipe.id);
    showRemovalToast(strings.cooking.formatStopped(recipe.title), () => reopenRecipe(undoStop));
    closeRecipe();
  });

  return {
    step: steps[stepIndex],
    stepIndex,
    stepCount: steps.length,
    activeRecipes,
    moveStep(offset) {
      const [step, newStep] = [steps[stepIndex], steps[stepIndex + offset]];
      if (offset === 0 || step === undefined || newStep === undefined) return;
      system.playSelectionHaptic();
      storeStep(stepIndex + offset);
      (offset > 0 ? timelineService.passStep(step.id) : timelineService.returnToStep(newStep.id)).catch(reportError);
    },
    switchRecipe,
    finishRecipe,
    stopRecipe,
  };
}
