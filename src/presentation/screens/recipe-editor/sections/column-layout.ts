import sum from 'lodash/sum';

import { FONT_SIZES, SIZES, SPACING } from '@presentation/theme/tokens';

/** The characters for which a row must have room to be one line. The unit's are those of "tablespoons". */
const CHARACTER_COUNTS = { quantity: 4, unit: 11, name: 10 };
const MIN_UNIT_LENGTH = 6;

/** In ems, and slightly above the mean width of a lower-case letter. */
const CHARACTER_WIDTH = 0.575;

/** A field's padding and border, on both sides. */
const FIELD_INSET = 2 * SPACING.sm;

const DIVIDER_WIDTH = 1;

/** The gutters, the card's borders, the two dividers, the row's padding and its menu button. */
const ROW_INSET = 2 * (SPACING.lg + 1 + DIVIDER_WIDTH) + SPACING.xs + SIZES.touchTarget;

/** The widths are minimums. An amount that leaves less than `nameWidth` moves its row's name to the next line. */
export interface ColumnLayout {
  /** True if every name is below its amount. */
  readonly isStacked: boolean;
  readonly fontSize: number;
  readonly quantityWidth: number;
  /** Of the quantity, the unit and their divider. */
  readonly amountWidth: number;
  readonly nameWidth: number;
}

/** Returns the length of the longest of `units`, leaving out those that would crowd every name. */
export function getUnitColumnLength(units: readonly string[]): number {
  const lengths = units.map(({ length }) => length).filter((length) => length <= CHARACTER_COUNTS.unit);
  return Math.max(MIN_UNIT_LENGTH, ...lengths);
}

/** `isStacked` and `fontSize` do not depend on `unitLength`, so that typing changes neither. */
export function computeColumnLayout(unitLength: number, windowWidth: number, fontScale: number): ColumnLayout {
  const characterCounts = Object.values(CHARACTER_COUNTS);
  const textWidth = Math.min(windowWidth, SIZES.contentWidth) - ROW_INSET - characterCounts.length * FIELD_INSET;
  const maxFontSize = Math.floor(textWidth / (sum(characterCounts) * CHARACTER_WIDTH * fontScale));
  const isStacked = maxFontSize < FONT_SIZES.caption;
  const fontSize = isStacked ? FONT_SIZES.body : Math.min(maxFontSize, FONT_SIZES.body);
  const getFieldWidth = (characterCount: number): number =>
    Math.floor(characterCount * CHARACTER_WIDTH * fontSize * fontScale) + FIELD_INSET;
  const quantityWidth = getFieldWidth(CHARACTER_COUNTS.quantity);

  return {
    isStacked,
    fontSize,
    quantityWidth,
    amountWidth: quantityWidth + DIVIDER_WIDTH + getFieldWidth(unitLength),
    nameWidth: getFieldWidth(CHARACTER_COUNTS.name),
  };
}

/** Returns the minimum width of a row's unit. A long `quantityText` may use the room that a short unit leaves. */
export function getUnitFieldWidth({ amountWidth, quantityWidth }: ColumnLayout, quantityText: string): number {
  const isQuantityLong = quantityText.length >= CHARACTER_COUNTS.quantity;
  return isQuantityLong ? SIZES.touchTarget : amountWidth - quantityWidth - DIVIDER_WIDTH;
}
