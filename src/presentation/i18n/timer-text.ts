import type { AlertWording } from '@application/timers/alert-coordinator';
import { shortenText } from '@domain/text/clean-text';
import type { StepTimer } from '@domain/timers/step-timer';

import { joinDetails } from './formatting/neutral-formats';
import type { Strings } from './strings';

const ALERT_BODY_LENGTH = 160;

/** Returns "Roast dinner · step 2", or null for a timer without a recipe. */
export function formatTimerSource({ recipeTitle, stepNumber }: StepTimer, strings: Strings): string | null {
  return recipeTitle === null ? null : strings.timers.formatSource(recipeTitle, stepNumber);
}

/** Returns the name of `timer`, or else its source, or else its duration. */
export function formatTimerName(timer: StepTimer, strings: Strings): string {
  return (
    timer.name ??
    formatTimerSource(timer, strings) ??
    strings.timers.formatUnnamed(strings.time.formatDuration(timer.durationSeconds))
  );
}

/** Returns the name with the recipe's title, for a notification or a screen reader. */
export function formatTimerTitle(timer: StepTimer, strings: Strings): string {
  const { name, recipeTitle } = timer;
  if (name === null || recipeTitle === null) return formatTimerName(timer, strings);
  return joinDetails(name, recipeTitle);
}

function formatAlertBody({ extraSeconds, stepText }: StepTimer, { timers, time }: Strings): string {
  const message =
    extraSeconds === 0 ? timers.alertBody : timers.formatRangeAlertBody(time.formatDuration(extraSeconds));
  return shortenText(stepText === null ? message : `${message} ${stepText}`, ALERT_BODY_LENGTH);
}

export function createAlertWording(strings: Strings): AlertWording {
  return {
    labels: strings.timers.alertLabels,
    formatText: (timer) => ({ title: formatTimerTitle(timer, strings), body: formatAlertBody(timer, strings) }),
  };
}
