import type { ImportChoice, ImportPreview } from '@domain/backup/import-preview';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

interface ImportChoiceActions {
  readonly startImport: (choice: ImportChoice) => void;
  readonly confirmCopies: () => void;
  readonly confirmReplace: () => void;
}

export function useImportChoice(preview: ImportPreview): ImportChoiceActions {
  const strings = useStrings();
  const { importStore } = useServices();
  const { openSheet } = useOverlays();

  function startImport(choice: ImportChoice): void {
    void importStore.getState().confirmImport(choice);
  }

  function confirmCopies(): void {
    openSheet(
      <ConfirmSheet
        title={strings.merge.formatAddCopiesTitle(preview.recipes.length)}
        message={strings.merge.addCopiesHelp}
        confirmVariant="primary"
        confirmLabel={strings.merge.addCopiesConfirm}
        onConfirm={() => startImport({ mode: 'merge', recipeIndexes: [...preview.recipes.keys()] })}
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
        onConfirm={() => startImport({ mode: 'replace', recipeIndexes: [] })}
      />,
    );
  }

  return { startImport, confirmCopies, confirmReplace };
}
