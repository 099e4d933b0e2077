import type { ReactNode } from 'react';

import type { LastBackup } from '@domain/settings/settings';
import { AutomaticBackupNotice } from '@presentation/components/backup/automatic-backup-notice';
import { useBackupExport } from '@presentation/components/backup/use-backup-export';
import { AppText } from '@presentation/components/base/app-text';
import { ListRow } from '@presentation/components/controls/list-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Section } from '@presentation/components/layout/section';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import type { Strings } from '@presentation/i18n/strings';
import { useStrings } from '@presentation/i18n/use-strings';

import { AutomaticBackupRow } from './automatic-backup-row';

function formatLastBackup(lastBackup: LastBackup | null, strings: Strings): string {
  if (lastBackup === null) return strings.settings.noBackup;
  const date = strings.time.formatDate(lastBackup.createdAt);
  return lastBackup.outcome === 'saved'
    ? strings.settings.formatBackupSaved(date)
    : `${strings.settings.formatBackupPrepared(date)} ${strings.export.preparedHelp}`;
}

export function BackupSection(): ReactNode {
  const strings = useStrings();
  const { automaticBackupStore, importStore } = useServices();
  const exportBackup = useBackupExport();
  const [lastBackup] = useSetting('lastBackup');

  return (
    <Section title={strings.settings.backupGroup}>
      {automaticBackupStore !== null && <AutomaticBackupNotice store={automaticBackupStore} />}
      <RowGroup>
        {automaticBackupStore !== null && <AutomaticBackupRow store={automaticBackupStore} />}
        <ListRow
          icon="share-outline"
          label={strings.settings.shareBackup}
          help={strings.settings.shareBackupHelp}
          hasChevron
          onPress={() => exportBackup('share')}
        />
        <ListRow
          icon="save-outline"
          label={strings.settings.saveBackup}
          help={strings.settings.saveBackupHelp}
          hasChevron
          onPress={() => exportBackup('saveDialog')}
        />
        <ListRow
          icon="refresh-outline"
          label={strings.settings.restore}
          hasChevron
          onPress={() => void importStore.getState().pickFile()}
        />
      </RowGroup>
      <AppText variant="caption" color="mutedText">
        {formatLastBackup(lastBackup, strings)}
      </AppText>
    </Section>
  );
}
