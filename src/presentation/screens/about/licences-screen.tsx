import type { ReactNode } from 'react';

import type { LicensedLibrary } from '@domain/device/licensed-library';
import { AppText } from '@presentation/components/base/app-text';
import { ListRow } from '@presentation/components/controls/list-row';
import { LoadingView, RetryView } from '@presentation/components/layout/message-view';
import { RowList } from '@presentation/components/layout/row-list';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

function LibraryList({ libraries }: { readonly libraries: readonly LicensedLibrary[] }): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();

  function showLicence({ name, text }: LicensedLibrary): void {
    openSheet(
      <Sheet title={name}>
        <AppText variant="caption" selectable>
          {text}
        </AppText>
      </Sheet>,
    );
  }

  return (
    <RowList
      groups={[{ title: strings.about.libraries, rows: libraries }]}
      getRowKey={({ name, version }) => `${name}@${version}`}
      renderRow={(library) => (
        <ListRow
          label={library.name}
          help={`${library.version} · ${library.licence}`}
          hasChevron
          onPress={() => showLicence(library)}
        />
      )}
    />
  );
}

export function LicencesScreen(): ReactNode {
  const strings = useStrings();
  const { system } = useServices();
  const [libraries, retryLoad] = useAsyncValue(system.readLicences);

  return (
    <Screen footer={<FinishedTimerBanner />}>
      <StackHeader title={strings.about.licencesTitle} />
      {libraries.status === 'loading' && <LoadingView />}
      {libraries.status === 'failed' && <RetryView title={strings.errors.unknown} onRetry={retryLoad} />}
      {libraries.status === 'ready' && <LibraryList libraries={libraries.value} />}
    </Screen>
  );
}
