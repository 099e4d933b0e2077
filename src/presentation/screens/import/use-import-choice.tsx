import type { ImportMode, ImportPreview } from '@domain/transfer/import-preview';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';

interface ImportChoiceActions {
  /** Asks first if some of the selected recipes are already in the notebook. */
  readonly mergeRecipes: () => void;
  readonly confirmReplace: () => void;
}

export function useImportChoice(preview: ImportPreview, selectedIndexes: readonly number[]): ImportChoiceActions {
  const { importStore } = useServices();
  const { openSheet } = useOverlays();

  function startImport(mode: ImportMode, recipeIndexes: readonly number[]): void {
    void importStore.getState().confirmImport({ mode, recipeIndexes });
  }

  function mergeRecipes(): void {
    const newIndexes = selectedIndexes.filter((index) => preview.recipes[index]?.isIdentical !== true);
    if (newIndexes.length === selectedIndexes.length) return startImport('merge', selectedIndexes);
    openSheet(
      <ConfirmSheet
        title={strings.import.formatIdentical(selectedIndexes.length - newIndexes.length)}
        message={strings.import.identicalHelp}
        declineLabel={strings.import.addCopies}
        onDecline={() => startImport('merge', selectedIndexes)}
        confirmVariant="primary"
        confirmLabel={strings.import.skipIdentical}
        onConfirm={() => startImport('merge', newIndexes)}
      />,
    );
  }

  function confirmReplace(): void {
    const { existingRecipeCount, recipes, damagedPhotoCount } = preview;
    const paragraphs = [strings.import.formatReplaceHelp(existingRecipeCount, recipes.length)];
    if (damagedPhotoCount > 0) paragraphs.push(strings.import.formatReplaceLoss(damagedPhotoCount));
    openSheet(
      <ConfirmSheet
        title={strings.import.replaceTitle}
        message={paragraphs.join('\n\n')}
        confirmLabel={strings.import.replaceConfirm}
        onConfirm={() => startImport('replace', [])}
      />,
    );
  }

  return { mergeRecipes, confirmReplace };
}
