import differenceBy from 'lodash/differenceBy';
import { type ReactNode, useCallback } from 'react';

import { getBaseTitle } from '@domain/backup/merge/imported-titles';
import { listPhotos, type Recipe } from '@domain/recipes/recipe';
import { Notice } from '@presentation/components/base/notice';
import { TextButton } from '@presentation/components/controls/text-button';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { RecipeDifferences } from '@presentation/components/recipes/recipe-differences';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';

interface Props {
  readonly copy: Recipe;
  readonly earlierRecipeId: string;
}

function removeImportSuffix(recipe: Recipe): Recipe {
  return { ...recipe, title: getBaseTitle(recipe.title) };
}

/** Shown on a shared recipe that the notebook already had. Both actions end on the earlier recipe's screen. */
export function SharedCopyNotice({ copy, earlierRecipeId }: Props): ReactNode {
  const strings = useStrings();
  const navigation = useStackNavigation();
  const { openSheet, showToast } = useOverlays();
  const { recipeService, updateEarlierRecipe } = useServices();
  const [result] = useAsyncValue(
    useCallback(() => recipeService.findRecipe(earlierRecipeId), [recipeService, earlierRecipeId]),
  );

  const resolveCopy = useExclusiveAction(async (operation: () => Promise<void>, message: string) => {
    // The screen is replaced first, because it would go back once its recipe is deleted.
    navigation.replace('RecipeDetail', { recipeId: earlierRecipeId });
    await operation();
    showToast(message);
  });

  if (result.status !== 'ready' || result.value === null) return null;
  const earlierRecipe = result.value;

  function confirmUpdate(): void {
    const droppedPhotoCount = differenceBy(listPhotos(earlierRecipe), listPhotos(copy), 'crc32').length;
    openSheet(
      <ConfirmSheet
        title={strings.merge.updateEarlierTitle}
        message={strings.merge.updateEarlierHelp}
        confirmLabel={strings.merge.update}
        confirmVariant="primary"
        onConfirm={() => resolveCopy(() => updateEarlierRecipe(earlierRecipeId, copy.id), strings.merge.recipeUpdated)}
      >
        {droppedPhotoCount > 0 && (
          <Notice icon="image-outline" message={strings.merge.formatDroppedPhotos(droppedPhotoCount)} />
        )}
        <RecipeDifferences
          before={removeImportSuffix(earlierRecipe)}
          after={removeImportSuffix(copy)}
          removedLabel={strings.merge.earlierVersion}
          addedLabel={strings.merge.copyVersion}
        />
      </ConfirmSheet>,
    );
  }

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        title={strings.merge.removeCopyTitle}
        message={strings.merge.formatRemoveCopyHelp(earlierRecipe.title)}
        confirmLabel={strings.merge.remove}
        onConfirm={() => resolveCopy(() => recipeService.deleteRecipes([copy.id]), strings.merge.copyRemoved)}
      />,
    );
  }

  return (
    <Notice icon="copy-outline" title={strings.merge.alreadyHad} hasButtonsBelow>
      <TextButton color="warningText" label={strings.merge.updateEarlier} onPress={confirmUpdate} />
      <TextButton color="warningText" label={strings.merge.removeCopy} onPress={confirmRemoval} />
    </Notice>
  );
}
