import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { AutomaticBackupStore } from '@application/backup/automatic-backup-store';
import { AutomaticBackupNotice } from '@presentation/components/backup/automatic-backup-notice';
import { useBackupExport } from '@presentation/components/backup/use-backup-export';
import { Notice } from '@presentation/components/base/notice';
import { TextButton } from '@presentation/components/controls/text-button';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

function BackupReminder(): ReactNode {
  const strings = useStrings();
  const { backupReminderStore, automaticBackupStore, reportError } = useServices();
  const { reminder, postponeReminder } = useStore(backupReminderStore);
  const [backupDirectory] = useSetting('backupDirectory');
  const { openSheet } = useOverlays();
  const exportBackup = useBackupExport();
  const saveBackup = (): void => exportBackup('saveDialog');

  function offerBackup(): void {
    if (automaticBackupStore === null || backupDirectory !== null) return saveBackup();
    openSheet(
      <MenuSheet title={strings.backup.reminderTitle}>
        <MenuItem
          icon="sync-outline"
          label={strings.backup.backUpAutomatically}
          help={strings.backup.automaticHelp}
          onPress={automaticBackupStore.getState().chooseDirectory}
        />
        <MenuItem
          icon="save-outline"
          label={strings.settings.saveBackup}
          help={strings.backup.saveHelp}
          onPress={saveBackup}
        />
      </MenuSheet>,
    );
  }

  if (reminder === null) return null;
  return (
    <Notice
      isQuiet
      icon="archive-outline"
      message={strings.backup.formatReminder(reminder.changedRecipeCount)}
      style={styles.notice}
    >
      <TextButton
        label={strings.backup.postpone}
        color="mutedText"
        onPress={() => void postponeReminder().catch(reportError)}
      />
      <TextButton label={strings.backup.backUp} onPress={offerBackup} />
    </Notice>
  );
}

/** Replaces the reminder until the first backup is verified, because closing the app before then leaves none. */
function FirstBackupNotice({ store }: { readonly store: AutomaticBackupStore }): ReactNode {
  const strings = useStrings();
  const isWriting = useStore(store, (state) => state.isWriting);
  const [backupDirectory] = useSetting('backupDirectory');
  if (!isWriting || backupDirectory?.files.length !== 0) return null;
  return <Notice isQuiet icon="sync-outline" message={strings.backup.writing} style={styles.notice} />;
}

export function BackupNotices(): ReactNode {
  const { automaticBackupStore } = useServices();
  return (
    <>
      {automaticBackupStore !== null && <AutomaticBackupNotice store={automaticBackupStore} style={styles.notice} />}
      {automaticBackupStore !== null && <FirstBackupNotice store={automaticBackupStore} />}
      <BackupReminder />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.sm } });
