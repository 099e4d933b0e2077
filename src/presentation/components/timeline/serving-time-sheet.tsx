import { type ReactNode, useState } from 'react';

import type { PlainDate } from '@domain/planning/plain-date';
import type { Timeline } from '@domain/timeline/build-timeline';
import type { EpochMinute } from '@domain/timeline/scheduling/epoch-minute';
import { proposeServingTime } from '@domain/timeline/serving-time';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { TimePicker } from './time-picker';
import { useLastTimeline, useTimeFormat } from './use-timeline';
import { Notice } from '../base/notice';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button-row';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

interface Props {
  /** The day of the meal plan that the dishes come from. */
  readonly plannedDate?: PlainDate;
}

function ServingTimeForm({ timeline, plannedDate }: Props & { readonly timeline: Timeline }): ReactNode {
  const { timeline: strings } = useStrings();
  const { timelineService, reportError } = useServices();
  const { closeSheet } = useOverlays();
  const { formatTime, formatDayAndTime } = useTimeFormat(timeline);
  const [proposedTime] = useState(() => proposeServingTime(timeline, plannedDate));
  const [serveAt, setServeAt] = useState(proposedTime);
  const isTooSoon = serveAt < timeline.earliestReadyAt;

  function submitTime(time: EpochMinute | null): void {
    closeSheet();
    timelineService.setServingTime(time).catch(reportError);
  }

  return (
    <Sheet
      title={strings.serveAt}
      hasUnsavedInput={serveAt !== proposedTime}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={strings.asSoonAsPossible} onPress={() => submitTime(null)} />
          <Button label={strings.formatServeAt(formatTime(serveAt))} onPress={() => submitTime(serveAt)} />
        </ButtonRow>
      }
    >
      <TimePicker time={serveAt} now={timeline.now} onChange={setServeAt} />
      {/* The notice is always shown, so that the buttons above it do not move between presses. */}
      <Notice
        icon={isTooSoon ? 'alert-circle-outline' : 'time-outline'}
        isQuiet={!isTooSoon}
        message={strings.formatEarliest(formatDayAndTime(timeline.earliestReadyAt))}
      />
    </Sheet>
  );
}

export function ServingTimeSheet({ plannedDate }: Props): ReactNode {
  const timeline = useLastTimeline();
  return timeline !== null && <ServingTimeForm timeline={timeline} plannedDate={plannedDate} />;
}
