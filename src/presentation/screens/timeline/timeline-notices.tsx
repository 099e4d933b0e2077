import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import { convertDegrees } from '@domain/measures/temperature';
import type { Timeline } from '@domain/timeline/build-timeline';
import { findOvenClashes, type OvenUse } from '@domain/timeline/oven-clashes';
import { Notice } from '@presentation/components/base/notice';
import { TextButton } from '@presentation/components/controls/text-button';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useTimeFormat } from '@presentation/components/timeline/use-timeline';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { joinDetails } from '@presentation/i18n/formatting/neutral-formats';
import { useStrings } from '@presentation/i18n/use-strings';

import { DishesSheet } from './dishes-sheet';

const TEMPERATURE_SCALES = { asWritten: null, metric: 'C', us: 'F' } as const;

/** A serving time that cannot be met, until cooking starts, and the clashes over the oven. */
export function TimelineNotices({ timeline }: { readonly timeline: Timeline }): ReactNode {
  const { timeline: strings, common } = useStrings();
  const { timelineService, reportError } = useServices();
  const { openSheet } = useOverlays();
  const [unitSystem] = useSetting('unitSystem');
  const { formatTime, formatDayAndTime } = useTimeFormat(timeline);
  const { serveAt, readyAt, rows } = timeline;
  const isTooSoon = serveAt !== null && readyAt > serveAt && rows.every(({ status }) => status === 'pending');

  function formatTemperature({ temperature: { degrees, scale } }: OvenUse): string {
    const shownScale = TEMPERATURE_SCALES[unitSystem] ?? scale;
    return `${shownScale === scale ? degrees : convertDegrees(degrees, scale, 'ovenSetting')}°${shownScale}`;
  }

  const clashes = findOvenClashes(rows);
  const clashTexts = Object.entries(groupBy(clashes.flat(), formatTemperature)).map(([temperature, uses]) =>
    common.formatLabelledText(temperature, joinDetails(...uniq(uses.map(({ dish }) => dish.recipe.title)))),
  );
  const firstClashTime = clashes[0]?.[1].start;

  return (
    <>
      {isTooSoon && (
        <Notice
          icon="alert-circle-outline"
          title={strings.formatTooSoon(formatTime(serveAt))}
          message={strings.formatEarliest(formatDayAndTime(readyAt))}
        >
          <TextButton
            label={strings.formatServeAt(formatTime(readyAt))}
            color="warningText"
            onPress={() => void timelineService.setServingTime(readyAt).catch(reportError)}
          />
        </Notice>
      )}
      {firstClashTime !== undefined && (
        <Notice
          icon="flame-outline"
          title={strings.formatOvenClash(formatDayAndTime(firstClashTime))}
          message={clashTexts.join('\n')}
          hasButtonsBelow
        >
          <TextButton label={strings.resolveClash} color="warningText" onPress={() => openSheet(<DishesSheet />)} />
        </Notice>
      )}
    </>
  );
}
