import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { AutomaticBackupStore } from '@application/backup/automatic-backup-store';
import { AppText } from '@presentation/components/base/app-text';
import { ListRow } from '@presentation/components/controls/list-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { MenuItem } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useSetting } from '@presentation/hooks/use-setting';
import { useStrings } from '@presentation/i18n/use-strings';

interface Props {
  readonly store: AutomaticBackupStore;
}

function AutomaticBackupSheet({ store, isEnabled }: Props & { readonly isEnabled: boolean }): ReactNode {
  const { backup: labels } = useStrings();
  const { chooseDirectory, clearDirectory } = store.getState();

  return (
    <Sheet title={labels.automatic}>
      <AppText color="mutedText">{labels.automaticHelp}</AppText>
      <AppText color="mutedText">{labels.retentionHelp}</AppText>
      <RowGroup>
        <MenuItem
          icon="folder-open-outline"
          label={isEnabled ? labels.changeDirectory : labels.chooseDirectory}
          onPress={chooseDirectory}
        />
        {isEnabled && (
          <MenuItem icon="stop-circle-outline" label={labels.turnOff} isDestructive onPress={clearDirectory} />
        )}
      </RowGroup>
    </Sheet>
  );
}

export function AutomaticBackupRow({ store }: Props): ReactNode {
  const { backup: labels } = useStrings();
  const { openSheet } = useOverlays();
  const [directory] = useSetting('backupDirectory');
  const { isWriting, failure } = useStore(store);
  const directoryName = directory?.name ?? null;

  function getStatusLabel(): string {
    if (directory === null) return labels.off;
    if (failure !== null) return labels.stopped;
    return isWriting ? labels.writing : labels.on;
  }

  return (
    <ListRow
      icon="sync-outline"
      label={labels.automatic}
      value={getStatusLabel()}
      help={directoryName === null ? undefined : labels.formatDirectory(directoryName)}
      hasChevron
      onPress={() => openSheet(<AutomaticBackupSheet store={store} isEnabled={directory !== null} />)}
    />
  );
}
