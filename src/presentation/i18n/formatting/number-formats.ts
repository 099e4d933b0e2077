import once from 'lodash/once';

import { type DecimalMark, formatQuantity } from '@domain/measures/format-quantity';

interface NumberConventions {
  /** A BCP 47 tag, which decides how digits are grouped. */
  readonly localeTag: string;
  readonly decimalMark: DecimalMark;
  readonly isSingular?: (count: number) => boolean;
}

interface NumberFormats {
  /** Returns "1,200". */
  readonly formatInteger: (count: number) => string;
  /** Returns "1½" or "1.2". */
  readonly formatNumber: (value: number) => string;
  /** Returns "1½×". */
  readonly formatMultiple: (factor: number) => string;
  readonly selectForm: (count: number, singular: string, plural: string) => string;
  /** Returns "1 recipe" or "1,200 recipes". `plural` defaults to `singular` with an "s". */
  readonly formatCount: (count: number, singular: string, plural?: string) => string;
}

function isAtMostOne(count: number): boolean {
  return count > 0 && count <= 1;
}

export function createNumberFormats({
  localeTag,
  decimalMark,
  isSingular = isAtMostOne,
}: NumberConventions): NumberFormats {
  // A catalogue loads at launch, and Hermes constructs an Intl object through slow platform calls.
  const getIntegerFormat = once(() => new Intl.NumberFormat(localeTag));
  const formatInteger = (count: number): string => getIntegerFormat().format(count);
  const formatNumber = (value: number): string => formatQuantity(value, null, decimalMark);
  const selectForm = (count: number, singular: string, plural: string): string =>
    isSingular(count) ? singular : plural;

  return {
    formatInteger,
    formatNumber,
    formatMultiple: (factor) => `${formatNumber(factor)}×`,
    selectForm,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatInteger(count)} ${selectForm(count, singular, plural)}`,
  };
}
