import groupBy from 'lodash/groupBy';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import type { Timeline, TimelineRow } from '@domain/timeline/build-timeline';
import { getMinuteDate } from '@domain/timeline/serving-time';
import { RowList, type RowListRef, scrollToRow } from '@presentation/components/layout/row-list';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useTimeFormat } from '@presentation/components/timeline/use-timeline';

import { DishesSheet } from './dishes-sheet';
import { StepSheet } from './step-sheet';
import { TimelineNotices } from './timeline-notices';
import { ServingRow, StepRow } from './timeline-rows';

type ListRow = TimelineRow | 'serving';

interface Props {
  readonly timeline: Timeline;
  readonly onShowStep: (row: TimelineRow) => void;
}

/** The steps and the meal in time order, under their days unless all are on the header's. It follows the current step. */
export function TimelineList({ timeline, onShowStep }: Props): ReactNode {
  const { openSheet } = useOverlays();
  const { formatDay } = useTimeFormat(timeline);
  const listRef = useRef<RowListRef<ListRow>>(null);
  const { currentRow, serveAt, readyAt, now } = timeline;
  const rows: ListRow[] = [...timeline.rows, 'serving'];
  const getStart = (row: ListRow): number => (row === 'serving' ? readyAt : row.start);
  const isOnOneDay = rows.every((row) => getMinuteDate(getStart(row)) === getMinuteDate(serveAt ?? now));
  const groups = Object.entries(groupBy(rows, (row) => formatDay(getStart(row)))).map(([day, dayRows]) => ({
    title: isOnOneDay ? null : day,
    rows: dayRows,
  }));

  function scrollToCurrentRow(): void {
    // The notices stay in view until cooking starts.
    if (currentRow !== rows[0]) scrollToRow(listRef.current, currentRow);
  }

  const followCurrentRow = useEffectEvent(scrollToCurrentRow);
  useEffect(() => followCurrentRow(), [currentRow?.plan.step.id]);

  function renderRow(row: ListRow): ReactNode {
    if (row === 'serving') return <ServingRow timeline={timeline} onPress={() => openSheet(<DishesSheet />)} />;
    const openStepSheet = (): void => openSheet(<StepSheet stepId={row.plan.step.id} onShowStep={onShowStep} />);
    return <StepRow row={row} now={now} isCurrent={row === currentRow} onPress={openStepSheet} />;
  }

  return (
    <RowList
      ref={listRef}
      groups={groups}
      header={<TimelineNotices timeline={timeline} />}
      getRowKey={(row) => (row === 'serving' ? row : row.plan.step.id)}
      renderRow={renderRow}
      onLoad={scrollToCurrentRow}
    />
  );
}
