import { useStore } from 'zustand';

import type { Timeline } from '@domain/timeline/build-timeline';
import { use24HourClock } from '@presentation/hooks/use-24-hour-clock';
import { useLastValue } from '@presentation/hooks/use-last-value';
import { useServices } from '@presentation/hooks/use-services';
import { createTimeFormat, type TimeFormat } from '@presentation/i18n/timeline-text';
import { useStrings } from '@presentation/i18n/use-strings';

export function useTimeline(): Timeline | null {
  return useStore(useServices().timelineStore, (state) => state.timeline);
}

/** Keeps a timeline that has ended until the caller has left. */
export function useLastTimeline(): Timeline | null {
  return useLastValue(useTimeline());
}

export function useTimeFormat({ now }: Pick<Timeline, 'now'>): TimeFormat {
  return createTimeFormat(useStrings(), now, use24HourClock());
}
