import type { ReactNode } from 'react';

import type { ExportDestination } from '@application/transfer/export-store';
import type { LastBackup } from '@domain/settings/settings';
import { AppText } from '@presentation/components/base/app-text';
import { ListRow } from '@presentation/components/controls/list-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Section } from '@presentation/components/layout/section';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useMissingPhotosReport } from '@presentation/components/photos/use-missing-photos-report';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { formatDate } from '@presentation/i18n/format-time';
import { strings } from '@presentation/i18n/strings';

function formatLastBackup(lastBackup: LastBackup | null): string {
  if (lastBackup === null) return strings.settings.noBackup;
  const date = formatDate(lastBackup.createdAt);
  return lastBackup.outcome === 'saved'
    ? strings.settings.formatBackupSaved(date)
    : `${strings.settings.formatBackupPrepared(date)} ${strings.export.preparedHelp}`;
}

export function BackupSection(): ReactNode {
  const { exportStore, importStore, reportError } = useServices();
  const { showToast } = useOverlays();
  const reportMissingPhotos = useMissingPhotosReport();
  const [lastBackup] = useSetting('lastBackup');

  async function exportBackup(destination: ExportDestination): Promise<void> {
    const result = await exportStore.getState().exportBackup(destination);
    reportMissingPhotos(result);
    if (result.outcome !== 'cancelled') showToast(strings.export.outcomes[result.outcome]);
  }

  return (
    <Section title={strings.settings.backupGroup}>
      <RowGroup>
        <ListRow
          icon="share-outline"
          label={strings.settings.shareBackup}
          hasChevron
          onPress={() => void exportBackup('share').catch(reportError)}
        />
        <ListRow
          icon="save-outline"
          label={strings.settings.saveBackup}
          hasChevron
          onPress={() => void exportBackup('directory').catch(reportError)}
        />
        <ListRow
          icon="refresh-outline"
          label={strings.settings.restore}
          hasChevron
          onPress={() => void importStore.getState().pickFile()}
        />
      </RowGroup>
      <AppText variant="caption" color="mutedText">
        {formatLastBackup(lastBackup)}
      </AppText>
    </Section>
  );
}
