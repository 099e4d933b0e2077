import type { Recipe } from '@domain/recipes/recipe';
import { useScaleFactor } from '@presentation/components/cooking/use-scale-factor';
import { CookingLogSheet } from '@presentation/components/cooking-notes/cooking-log-sheet';
import { useFinishCooking } from '@presentation/components/cooking-notes/use-finish-cooking';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useMissingPhotosReport } from '@presentation/components/photos/use-missing-photos-report';
import { PlanRecipesSheet } from '@presentation/components/planning/plan-recipes-sheet';
import { useScreenExit } from '@presentation/components/screen/use-screen-exit';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';

import { useShownRecipeExport } from './use-shown-recipe-export';
import { VersionsSheet } from './versions-sheet';

/** Returns a function that opens the menu of `recipe`. */
export function useRecipeMenu(recipe: Recipe): () => void {
  const strings = useStrings();
  const { recipeService, exportStore, cookingStore, timelineService } = useServices();
  const { openSheet, showToast, showRemovalToast } = useOverlays();
  const exitScreen = useScreenExit();
  const navigation = useStackNavigation();
  const [scaleFactor] = useScaleFactor(recipe);
  const { shareText, printRecipe } = useShownRecipeExport(recipe);
  const finishCooking = useFinishCooking([recipe]);
  const reportMissingPhotos = useMissingPhotosReport();
  const recipeId = recipe.id;

  const duplicateRecipe = useExclusiveAction(async () => {
    const copyId = await recipeService.duplicateRecipe(recipe, strings.recipeLabels.copySuffix);
    showToast(strings.detail.duplicated);
    // A cook who has gone on to edit or cook the original expects to return to it.
    if (!navigation.isFocused()) return;
    exitScreen(() => navigation.replace('RecipeDetail', { recipeId: copyId }));
  }, `duplicate ${recipeId}`);

  const shareZip = useExclusiveAction(() => exportStore.getState().exportRecipes([recipeId]).then(reportMissingPhotos));

  const markAsCooked = useExclusiveAction(() => finishCooking().then(openSheet));

  const stopCooking = useExclusiveAction(async () => {
    const undoStop = await timelineService.stopCooking(recipeId);
    showRemovalToast(strings.cooking.formatStopped(recipe.title), undoStop);
  });

  const deleteRecipe = useExclusiveAction(async () => {
    await recipeService.deleteRecipes([recipe.id]);
    showToast(strings.detail.formatDeleted(recipe.title));
  });

  /** It does not subscribe, so that checking an ingredient renders only its row. */
  function hasProgress(): boolean {
    const progress = cookingStore.getState().progressList.find((entry) => entry.recipeId === recipeId);
    return progress !== undefined && (progress.stepId !== null || progress.checkedIngredientIds.length > 0);
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={strings.common.formatDeleteTitle(recipe.title)}
        message={strings.organise.formatDeleteHelp(1)}
        confirmLabel={strings.detail.deleteRecipe}
        onConfirm={deleteRecipe}
      />,
    );
  }

  return () =>
    openSheet(
      <MenuSheet title={recipe.title}>
        <MenuItem
          icon="create-outline"
          label={strings.detail.edit}
          onPress={() => navigation.navigate('RecipeEditor', { recipeId })}
        />
        <MenuItem
          icon="calendar-outline"
          label={strings.plan.addToPlan}
          onPress={() => openSheet(<PlanRecipesSheet recipes={[recipe]} initialScaleFactor={scaleFactor} />)}
        />
        <MenuItem icon="checkmark-circle-outline" label={strings.cookingNotes.markAsCooked} onPress={markAsCooked} />
        {recipe.lastCookedAt !== null && (
          <MenuItem
            icon="journal-outline"
            label={strings.cookingNotes.title}
            onPress={() => openSheet(<CookingLogSheet recipe={recipe} />)}
          />
        )}
        {recipe.earlierVersions.length > 0 && (
          <MenuItem
            icon="time-outline"
            label={strings.versions.title}
            onPress={() => openSheet(<VersionsSheet recipe={recipe} />)}
          />
        )}
        <MenuItem icon="copy-outline" label={strings.detail.duplicate} onPress={duplicateRecipe} />
        <MenuItem
          icon="color-palette-outline"
          label={strings.cardStyle.title}
          onPress={() => navigation.navigate('CardStyle', { recipeId })}
        />
        <MenuItem
          icon="archive-outline"
          label={strings.detail.shareZip}
          help={strings.detail.shareZipHelp}
          onPress={shareZip}
        />
        <MenuItem
          icon="chatbubble-outline"
          label={strings.detail.shareText}
          help={strings.detail.shareTextHelp}
          onPress={shareText}
        />
        <MenuItem icon="print-outline" label={strings.detail.print} onPress={printRecipe} />
        {hasProgress() && (
          <MenuItem
            icon="stop-circle-outline"
            label={strings.cooking.stop}
            help={strings.cooking.stopHelp}
            onPress={stopCooking}
          />
        )}
        <MenuItem icon="trash-outline" label={strings.common.delete} isDestructive onPress={confirmDeletion} />
      </MenuSheet>,
    );
}
