import takeWhile from 'lodash/takeWhile';

import { convertToCelsius, type OvenTemperature } from '@domain/measures/temperature';

import type { TimelineRow } from './build-timeline';

/** Closer settings are one setting in two scales, such as 350°F and 180°C. */
const MIN_DIFFERENCE_CELSIUS = 10;

export interface OvenUse extends TimelineRow {
  readonly temperature: OvenTemperature;
}

/** The second use starts during the first. */
type OvenClash = readonly [OvenUse, OvenUse];

function getCelsius({ temperature }: OvenUse): number {
  return convertToCelsius(temperature.degrees, temperature.scale);
}

function isClash([first, second]: OvenClash): boolean {
  return first.dish !== second.dish && Math.abs(getCelsius(first) - getCelsius(second)) >= MIN_DIFFERENCE_CELSIUS;
}

/** Returns the first clash of each dish among the unfinished `rows`, which are in time order. */
export function findOvenClashes(rows: readonly TimelineRow[]): OvenClash[] {
  const uses = rows.flatMap((row) => {
    const temperature = row.plan.ovenTemperature;
    return temperature === null || row.status === 'finished' ? [] : { ...row, temperature };
  });
  const overlaps = uses.flatMap((first, index) =>
    takeWhile(uses.slice(index + 1), ({ start }) => start < first.end).map((second): OvenClash => [first, second]),
  );
  const clashes = overlaps.filter(isClash);
  const findFirstClash = ({ dish }: OvenUse): OvenClash | undefined =>
    clashes.find((clash) => clash.some((use) => use.dish === dish));
  return clashes.filter((clash) => clash.some((use) => findFirstClash(use) === clash));
}
