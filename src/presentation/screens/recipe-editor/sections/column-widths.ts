import type { IngredientRow } from '@domain/drafts/recipe-draft';
import { SIZES, SPACING } from '@presentation/theme/tokens';

/** At the default text size. A longer quantity or unit widens its field, and the name then wraps to the next line. */
export const MIN_COLUMN_WIDTHS = { quantity: 56, unit: 68, name: 104 };

/** Slightly above the mean width of a lower-case letter of body text. */
const CHARACTER_WIDTH = 8.8;

/** A field's padding and border, on both sides. */
const FIELD_INSET = 2 * (SPACING.sm + 1);

/** The gutters, the card's borders, the two dividers, the row's padding and its menu button. */
const ROW_INSET = 2 * (SPACING.lg + 2) + SPACING.xs + SIZES.touchTarget;

/** Returns the width of the longest unit of `rows` that leaves room for a name, so that the names are aligned. */
export function computeUnitColumnWidth(
  rows: readonly Pick<IngredientRow, 'unit'>[],
  { width, fontScale }: { readonly width: number; readonly fontScale: number },
): number {
  const fieldsWidth = (Math.min(width, SIZES.contentWidth) - ROW_INSET) / fontScale;
  const maxUnitWidth = fieldsWidth - MIN_COLUMN_WIDTHS.quantity - MIN_COLUMN_WIDTHS.name;
  const unitWidths = rows
    .map(({ unit }) => Math.ceil(unit.length * CHARACTER_WIDTH) + FIELD_INSET)
    .filter((unitWidth) => unitWidth <= maxUnitWidth);
  return Math.max(MIN_COLUMN_WIDTHS.unit, ...unitWidths) * fontScale;
}
