import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import type { NotebookEvent } from '@application/notebook/notebook-events';
import type { Leftovers } from '@application/recovery/leftover-files';
import { AppText } from '@presentation/components/base/app-text';
import { ListRow } from '@presentation/components/controls/list-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Section } from '@presentation/components/layout/section';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useNotebookEvents } from '@presentation/hooks/use-notebook-events';
import { useServices } from '@presentation/hooks/use-services';
import type { Strings } from '@presentation/i18n/strings';
import { useStrings } from '@presentation/i18n/use-strings';

/** A recovery publishes this event too. */
const RELOAD_EVENTS: readonly NotebookEvent[] = ['notebookImported'];

function formatContents({ photoFileNames, databaseCount }: Leftovers, labels: Strings['leftovers']): string {
  return compact([
    photoFileNames.length > 0 && labels.formatPhotoCount(photoFileNames.length),
    databaseCount > 0 && labels.formatDatabaseCount(databaseCount),
  ]).join(' · ');
}

/** Lets the user save or delete the files that were kept after damage. Without such files, it renders nothing. */
export function LeftoverSection(): ReactNode {
  const { common, leftovers: labels } = useStrings();
  const { leftoverFiles, exportStore } = useServices();
  const { openSheet, showToast } = useOverlays();
  const [result, reloadLeftovers] = useAsyncValue(leftoverFiles.findLeftovers);

  useNotebookEvents(RELOAD_EVENTS, reloadLeftovers);

  const savePhotos = useExclusiveAction(async ({ photoFileNames }: Leftovers) => {
    const { outcome } = await exportStore.getState().exportPhotoFiles(photoFileNames, labels.zipFileName);
    if (outcome === 'saved') showToast(labels.photosSaved);
  });

  const deleteFiles = useExclusiveAction((leftovers: Leftovers) =>
    leftoverFiles.deleteLeftovers(leftovers).finally(reloadLeftovers),
  );

  if (result.status !== 'ready' || result.value === null) return null;
  const leftovers = result.value;
  const contentsText = formatContents(leftovers, labels);

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={labels.deleteTitle}
        message={labels.deleteHelp}
        confirmLabel={common.delete}
        onConfirm={() => deleteFiles(leftovers)}
      >
        <AppText>{contentsText}</AppText>
      </ConfirmSheet>,
    );
  }

  return (
    <Section title={labels.title}>
      <RowGroup>
        {leftovers.photoFileNames.length > 0 && (
          <ListRow icon="images-outline" label={labels.savePhotos} hasChevron onPress={() => savePhotos(leftovers)} />
        )}
        <ListRow
          icon="trash-outline"
          label={labels.deleteFiles}
          help={contentsText}
          isDestructive
          onPress={confirmDeletion}
        />
      </RowGroup>
      <AppText variant="caption" color="mutedText">
        {labels.help}
      </AppText>
    </Section>
  );
}
