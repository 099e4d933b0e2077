import type { ReactNode } from 'react';

import type { Maintenance } from '@domain/recovery/maintenance';
import { LoadingView } from '@presentation/components/layout/message-view';
import type { AsyncValue } from '@presentation/hooks/use-async-value';
import { getErrorMessage } from '@presentation/i18n/error-messages';
import { useStrings } from '@presentation/i18n/use-strings';
import { MaintenanceScreen } from '@presentation/screens/recovery/maintenance-screen';

import { FailureScreen } from './failure-screen';

interface Props {
  readonly services: AsyncValue<unknown>;
  readonly maintenance: Maintenance | null;
  readonly onRetry: () => void;
}

/** Follows the splash screen if the launch is long or has failed. */
export function LaunchScreen({ services, maintenance, onRetry }: Props): ReactNode {
  const strings = useStrings();
  if (maintenance !== null) return <MaintenanceScreen {...maintenance} />;
  if (services.status !== 'failed') return <LoadingView />;

  const defaultMessage = { title: strings.errors.database, detail: strings.errors.databaseHelp };
  const message = getErrorMessage(services.error, strings, defaultMessage);
  return <FailureScreen message={message} actionLabel={strings.common.retry} onAction={onRetry} />;
}
