import type { Tag } from '@domain/tags/tag';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

/** Returns a function that merges `tag` into `targetTag` after a confirmation. */
export function useMergeTag(tag: Tag): (targetTag: Tag) => void {
  const strings = useStrings();
  const { tagStore } = useServices();
  const { openSheet, showToast } = useOverlays();

  const mergeTag = useExclusiveAction(async (targetTag: Tag) => {
    await tagStore.getState().mergeTag(tag.id, targetTag.id);
    showToast(strings.tags.formatMerged(targetTag.name));
  });

  return (targetTag) =>
    openSheet(
      <ConfirmSheet
        title={strings.tags.formatMergeQuestion(tag.name, targetTag.name)}
        message={strings.tags.formatMergeHelp(tag.name, targetTag.name)}
        confirmLabel={strings.tags.mergeTags}
        onConfirm={() => mergeTag(targetTag)}
      />,
    );
}
