import type { ReactNode } from 'react';

import licences from '@assets/licences.json';
import { AppText } from '@presentation/components/base/app-text';
import { ListRow } from '@presentation/components/controls/list-row';
import { RowList } from '@presentation/components/layout/row-list';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useStrings } from '@presentation/i18n/use-strings';

export function LicencesScreen(): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();

  function showLicence(packageName: string, paragraphIndexes: readonly number[]): void {
    openSheet(
      <Sheet title={packageName}>
        <AppText variant="caption" selectable>
          {paragraphIndexes.map((index) => licences.paragraphs[index]).join('\n\n')}
        </AppText>
      </Sheet>,
    );
  }

  return (
    <Screen footer={<FinishedTimerBanner />}>
      <StackHeader title={strings.about.licencesTitle} />
      <RowList
        groups={[{ title: strings.about.libraries, rows: licences.packages }]}
        getRowKey={({ name, version }) => `${name}@${version}`}
        renderRow={({ name, version, licence, paragraphIndexes }) => (
          <ListRow
            label={name}
            help={`${version} · ${licence}`}
            hasChevron
            onPress={() => showLicence(name, paragraphIndexes)}
          />
        )}
      />
    </Screen>
  );
}
