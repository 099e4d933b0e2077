import truncate from 'lodash/truncate';

import type { StepTimer } from '@domain/timers/step-timer';

import { strings } from './strings';

const ALERT_BODY_LENGTH = 160;

export function formatTimerName({ recipeTitle, stepNumber }: StepTimer): string {
  return strings.timers.formatName(recipeTitle, stepNumber);
}

export function formatAlertText(timer: StepTimer): { title: string; body: string } {
  const body = [strings.timers.alertBody, timer.stepText].filter((part) => part !== null).join(' ');
  return { title: formatTimerName(timer), body: truncate(body, { length: ALERT_BODY_LENGTH, omission: '…' }) };
}
