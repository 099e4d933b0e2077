import type { CookingProgress } from '@domain/cooking/cooking-progress';
import { formatRecipeText } from '@domain/recipe-text/format-recipe-text';
import type { Recipe } from '@domain/recipes/recipe';
import { getShownRecipe } from '@domain/recipes/shown-recipe';
import { useAmountView, useCookingProgress } from '@presentation/components/cooking/use-amount-view';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useMissingPhotosReport } from '@presentation/components/photos/use-missing-photos-report';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { useStackNavigation } from '@presentation/navigation/routes';

import { buildPrintHtml } from './build-print-html';

/** Returns a function that opens the menu of `recipe`. */
export function useRecipeMenu(recipe: Recipe): () => void {
  const { recipeService, exportStore, cookingStore, photoStorage, sharing, reportError } = useServices();
  const { openSheet, showToast, showUndoToast } = useOverlays();
  const navigation = useStackNavigation();
  const amountView = useAmountView(recipe.id);
  const progress = useCookingProgress(recipe.id, (currentProgress) => currentProgress);
  const hasProgress = progress !== undefined && (progress.stepId !== null || progress.checkedIngredientIds.length > 0);
  const reportMissingPhotos = useMissingPhotosReport();
  const recipeId = recipe.id;

  async function duplicateRecipe(): Promise<void> {
    navigation.replace('RecipeDetail', { recipeId: await recipeService.duplicateRecipe(recipe) });
    showToast(strings.detail.duplicated);
  }

  async function shareZip(): Promise<void> {
    reportMissingPhotos(await exportStore.getState().exportRecipe(recipeId));
  }

  async function shareText(): Promise<void> {
    await sharing.shareText(formatRecipeText(getShownRecipe(recipe, amountView)));
  }

  async function printRecipe(): Promise<void> {
    const [coverPhoto] = recipe.coverPhotos;
    const coverJpeg = coverPhoto === undefined ? null : await photoStorage.readPhoto(coverPhoto.fileName);
    await sharing.printHtml(buildPrintHtml(getShownRecipe(recipe, amountView), coverJpeg));
  }

  async function stopCooking(clearedProgress: CookingProgress): Promise<void> {
    const { clearProgress, restoreProgress } = cookingStore.getState();
    await clearProgress(recipeId);
    showUndoToast(
      strings.cooking.formatStopped(recipe.title),
      () => void restoreProgress(clearedProgress).catch(reportError),
    );
  }

  async function deleteRecipe(): Promise<void> {
    await recipeService.deleteRecipe(recipe);
    showToast(strings.detail.formatDeleted(recipe.title));
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={strings.common.formatDeleteTitle(recipe.title)}
        message={strings.detail.deleteHelp}
        confirmLabel={strings.detail.deleteRecipe}
        onConfirm={() => void deleteRecipe().catch(reportError)}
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
        {hasProgress && (
          <MenuItem
            icon="stop-circle-outline"
            label={strings.cooking.stop}
            help={strings.cooking.stopHelp}
            onPress={() => stopCooking(progress)}
          />
        )}
        <MenuItem icon="trash-outline" label={strings.common.delete} isDestructive onPress={confirmDeletion} />
      </MenuSheet>,
    );
}
