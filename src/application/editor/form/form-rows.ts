import type { IngredientRow, StepRow } from '@domain/drafts/recipe-draft';
import { type DecimalMark, formatQuantityField } from '@domain/measures/format-quantity';
import { SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { findUnit } from '@domain/parsing/tokens/unit-text';
import type { Photo } from '@domain/photos/photo';
import type { StepContent } from '@domain/recipes/recipe-content';
import { cleanText } from '@domain/text/clean-text';

export const EMPTY_TIMER: StepRow['timer'] = { minutes: '', seconds: '' };

export function isBlank(text: string): boolean {
  return cleanText(text) === '';
}

export function createIngredientRow(id: string): IngredientRow {
  return { id, quantity: '', unit: '', name: '', note: '' };
}

export function createStepRow(id: string): StepRow {
  return { id, text: '', timer: EMPTY_TIMER, photos: [] };
}

export function convertIngredientToRow(
  ingredient: IngredientContent,
  id: string,
  decimalMark: DecimalMark,
): IngredientRow {
  const { unit, name, note } = ingredient;
  return {
    id,
    quantity: formatQuantityField(ingredient, findUnit(unit), decimalMark),
    unit: unit ?? '',
    name,
    note: note ?? '',
  };
}

export function convertStepToRow(
  { text, timerSeconds }: StepContent,
  id: string,
  photos: readonly Photo[] = [],
): StepRow {
  if (timerSeconds === null) return { id, text, timer: EMPTY_TIMER, photos };
  const minutes = String(Math.floor(timerSeconds / SECONDS_PER_MINUTE));
  const seconds = String(timerSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return { id, text, timer: { minutes, seconds }, photos };
}

/** Returns the whole number in `text`, null if it is blank, and NaN for anything else. */
export function parseWholeNumber(text: string): number | null {
  const digits = cleanText(text.normalize('NFKC'));
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Returns the duration of `timer`, null if it is blank, and NaN if a field is no whole number. */
export function parseTimerSeconds(timer: StepRow['timer']): number | null {
  const minutes = parseWholeNumber(timer.minutes);
  const seconds = parseWholeNumber(timer.seconds);
  return minutes === null && seconds === null ? null : (minutes ?? 0) * SECONDS_PER_MINUTE + (seconds ?? 0);
}

export function hasTimerText({ timer }: StepRow): boolean {
  return timer.minutes !== '' || timer.seconds !== '';
}

export function isIngredientRowEmpty({ quantity, unit, name, note }: IngredientRow): boolean {
  return [name, quantity, unit, note].every(isBlank);
}

export function isStepRowEmpty({ text, timer, photos }: StepRow): boolean {
  return isBlank(text) && parseTimerSeconds(timer) === null && photos.length === 0;
}
