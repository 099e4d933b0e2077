import difference from 'lodash/difference';

import { AppText } from '@presentation/components/base/app-text';
import { Notice } from '@presentation/components/base/notice';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { SELECTION_ACTION_KEY } from './use-recipe-selection';

const MAX_TITLE_COUNT = 5;

/** Returns a function that deletes the selected recipes, after a confirmation that names the first of them. */
export function useDeleteRecipes(recipeIds: readonly string[]): () => void {
  const strings = useStrings();
  const { recipeService, selectionStore } = useServices();
  const { openSheet, showToast } = useOverlays();
  const recipeCount = recipeIds.length;

  const deleteRecipes = useExclusiveAction(async () => {
    showToast(strings.organise.formatDeleting(recipeCount));
    await recipeService.deleteRecipes(recipeIds);
    selectionStore.getState().completeAction(recipeIds);
    showToast(strings.organise.formatDeleted(recipeCount));
  }, SELECTION_ACTION_KEY);

  return useExclusiveAction(async () => {
    const resultIds = (await selectionStore.getState().listStore?.getState().listAllIds()) ?? [];
    const hiddenCount = difference(recipeIds, resultIds).length;
    const namedRecipes = await recipeService.findRecipes(recipeIds.slice(0, MAX_TITLE_COUNT));

    openSheet(
      <ConfirmSheet
        title={strings.organise.formatDeleteTitle(recipeCount)}
        message={strings.organise.formatDeleteHelp(recipeCount)}
        confirmLabel={strings.organise.formatDelete(recipeCount)}
        onConfirm={deleteRecipes}
      >
        {hiddenCount > 0 && <Notice icon="eye-off-outline" message={strings.organise.formatHiddenCount(hiddenCount)} />}
        {namedRecipes.map(({ id, title }) => (
          <AppText key={id} variant="bodyBold" numberOfLines={2}>
            {title}
          </AppText>
        ))}
        {recipeCount > MAX_TITLE_COUNT && (
          <AppText color="mutedText">{strings.common.formatMoreRecipes(recipeCount - MAX_TITLE_COUNT)}</AppText>
        )}
      </ConfirmSheet>,
    );
  }, SELECTION_ACTION_KEY);
}
