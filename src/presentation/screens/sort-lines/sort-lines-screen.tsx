import type { ReactNode } from 'react';

import type { FoldRow, LineRow } from '@application/editor/paste/line-rows';
import { AppText } from '@presentation/components/base/app-text';
import { Chip } from '@presentation/components/controls/chip';
import { RowList } from '@presentation/components/layout/row-list';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useStrings } from '@presentation/i18n/use-strings';
import type { StackScreenProps } from '@presentation/navigation/routes';

import { FoldButton, RoleRow } from './sorter-rows';
import { useLineSorter } from './use-line-sorter';

function getRowKey(row: LineRow | FoldRow): string {
  return row.kind === 'line' ? `line-${row.index}` : `fold-${row.lineIndexes[0]}`;
}

export function SortLinesScreen({ route }: StackScreenProps<'SortLines'>): ReactNode {
  const strings = useStrings();
  const { rows, toggleFold, openRoleSheet, submitLines } = useLineSorter(route.params);

  function renderRow(row: LineRow | FoldRow): ReactNode {
    if (row.kind === 'fold') return <FoldButton fold={row} onPress={() => toggleFold(row)} />;
    const { role, textWithMarker } = row.line;
    return (
      <RoleRow
        aria-label={strings.common.formatLabelledText(strings.sortLines.roles[role], textWithMarker)}
        lineRole={role}
        text={textWithMarker}
        variant={role === 'title' || role === 'heading' ? 'bodyBold' : 'body'}
        color={role === 'leftOut' ? 'mutedText' : 'text'}
        onPress={() => openRoleSheet(row)}
      />
    );
  }

  return (
    <Screen footer={<FinishedTimerBanner />}>
      <StackHeader title={strings.sortLines.title} closeLabel={strings.common.cancel}>
        <Chip isPrimary label={strings.common.done} onPress={submitLines} />
      </StackHeader>
      <RowList
        groups={[{ title: null, rows }]}
        getRowKey={getRowKey}
        renderRow={renderRow}
        header={
          <AppText variant="caption" color="mutedText">
            {strings.sortLines.help}
          </AppText>
        }
      />
    </Screen>
  );
}
