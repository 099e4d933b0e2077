import type { ReactNode } from 'react';

import type { Maintenance } from '@domain/recovery/maintenance';
import { ProgressBar } from '@presentation/components/base/progress-bar';
import { FullScreenMessage } from '@presentation/components/layout/full-screen-message';
import { useStrings } from '@presentation/i18n/use-strings';

export function MaintenanceScreen({ kind, progress }: Maintenance): ReactNode {
  const { maintenanceTitles, maintenanceHelp } = useStrings().recovery;
  return (
    <FullScreenMessage icon="book-outline" title={maintenanceTitles[kind]} help={maintenanceHelp}>
      <ProgressBar label={maintenanceTitles[kind]} progress={progress} />
    </FullScreenMessage>
  );
}
