import type { ReactNode } from 'react';

import type { Tag } from '@domain/tags/tag';
import { TextButton } from '@presentation/components/controls/text-button';
import { WrappingRow } from '@presentation/components/layout/rows';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

const MAX_NAME_COUNT = 30;

export function DeleteUnusedButton({ unusedTags }: { readonly unusedTags: readonly Tag[] }): ReactNode {
  const strings = useStrings();
  const { tagStore } = useServices();
  const { openSheet, showToast } = useOverlays();
  const shownNames = unusedTags.slice(0, MAX_NAME_COUNT).map(({ name }) => name);

  const deleteTags = useExclusiveAction(async () => {
    await tagStore.getState().deleteUnusedTags();
    showToast(strings.tags.formatUnusedDeleted(unusedTags.length));
  });

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={strings.tags.formatDeleteUnusedTitle(unusedTags.length)}
        message={strings.tags.formatUnusedHelp(shownNames, unusedTags.length - shownNames.length)}
        confirmLabel={strings.common.delete}
        onConfirm={deleteTags}
      />,
    );
  }

  return (
    <WrappingRow>
      <TextButton color="danger" label={strings.tags.formatDeleteUnused(unusedTags.length)} onPress={confirmDeletion} />
    </WrappingRow>
  );
}
