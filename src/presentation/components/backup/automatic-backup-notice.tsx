import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { AutomaticBackupStore } from '@application/backup/automatic-backup-store';
import { DirectoryUnavailableError } from '@domain/backup/automatic/backup-directory';
import { DiskFullError } from '@domain/errors/errors';
import { useServices } from '@presentation/hooks/use-services';
import { formatErrorMessage } from '@presentation/i18n/error-messages';
import type { Strings } from '@presentation/i18n/strings';
import { useStrings } from '@presentation/i18n/use-strings';

import { Notice } from '../base/notice';
import { TextButton } from '../controls/text-button';
import { useMissingPhotosReport } from '../photos/use-missing-photos-report';

function formatFailure(error: unknown, strings: Strings): string {
  if (error instanceof DirectoryUnavailableError) return formatErrorMessage(error, strings);
  return error instanceof DiskFullError ? strings.backup.diskFull : strings.backup.failed;
}

interface Props {
  readonly store: AutomaticBackupStore;
  readonly style?: StyleProp<ViewStyle>;
}

/** Says why the automatic backups have stopped, with the way to resume them, or that the last one left out photos. */
export function AutomaticBackupNotice({ store, style }: Props): ReactNode {
  const strings = useStrings();
  const { failure, missingPhotoRecipeTitles, runDueBackup, chooseDirectory, dismissMissingPhotos } = useStore(store);
  const { reportError } = useServices();
  const reportMissingPhotos = useMissingPhotosReport();

  function showMissingPhotos(): void {
    reportMissingPhotos({ outcome: 'saved', missingPhotoRecipeTitles });
    dismissMissingPhotos();
  }

  if (failure !== null) {
    const message = formatFailure(failure.error, strings);
    return (
      <Notice
        icon="alert-circle-outline"
        title={strings.backup.failedTitle}
        message={message}
        hasButtonsBelow
        style={style}
      >
        <TextButton label={strings.common.retry} color="warningText" onPress={() => void runDueBackup()} />
        <TextButton
          label={strings.backup.chooseDirectory}
          color="warningText"
          onPress={() => void chooseDirectory().catch(reportError)}
        />
      </Notice>
    );
  }
  if (missingPhotoRecipeTitles.length === 0) return null;
  return (
    <Notice icon="image-outline" title={strings.backup.automatic} message={strings.export.missingPhotos} style={style}>
      <TextButton label={strings.backup.showDetails} color="warningText" onPress={showMissingPhotos} />
    </Notice>
  );
}
