import { type DecimalMark, formatQuantity } from '@domain/measures/format-quantity';
import { isValidTinCount, isValidTinSide, type Tin, type TinShape, type TinUnit } from '@domain/measures/tin';

import { parseSmallNumber, splitTypedUnit } from '../fields/quantity-input';

export interface TinForm {
  readonly shape: TinShape;
  readonly widthText: string;
  /** Ignored unless `shape` is rectangular. */
  readonly lengthText: string;
  readonly unit: TinUnit;
  readonly countText: string;
}

export function createEmptyTinForm({ shape, unit }: Pick<Tin, 'shape' | 'unit'>): TinForm {
  return { shape, unit, widthText: '', lengthText: '', countText: '1' };
}

export function convertTinToForm({ shape, unit, width, length, count }: Tin, decimalMark: DecimalMark): TinForm {
  return {
    shape,
    unit,
    widthText: formatQuantity(width, null, decimalMark),
    lengthText: formatQuantity(length, null, decimalMark),
    countText: String(count),
  };
}

export function hasSizeChanged(form: TinForm, initialForm: TinForm): boolean {
  return form.widthText !== initialForm.widthText || form.lengthText !== initialForm.lengthText;
}

/** Returns the length in `unit`, or null unless `text` is one length within `TIN_SIDE_RANGES[unit]`. */
export function parseTinSide(text: string, unit: TinUnit): number | null {
  const { numberText, unitRatio } = splitTypedUnit(text, unit);
  const typedSide = parseSmallNumber(numberText);
  return typedSide !== null && isValidTinSide(typedSide * unitRatio, unit) ? typedSide * unitRatio : null;
}

export function parseTinCount(text: string): number | null {
  return isValidTinCount(Number(text)) ? Number(text) : null;
}

export function parseTinForm({ shape, unit, widthText, lengthText, countText }: TinForm): Tin | null {
  const width = parseTinSide(widthText, unit);
  const length = shape === 'rectangular' ? parseTinSide(lengthText, unit) : width;
  const count = parseTinCount(countText);
  return width === null || length === null || count === null ? null : { shape, unit, width, length, count };
}
