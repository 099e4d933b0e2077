import { APPROXIMATION_SIGN } from '@domain/foods/convert-food-measure';
import type { AmountLabels } from '@domain/languages/shared-text-labels';
import {
  formatIngredientParts,
  type IngredientParts,
  joinIngredientParts,
} from '@domain/parsing/ingredient-line/format-ingredient';
import { formatWrittenAmount, inflectUnit } from '@domain/parsing/tokens/unit-text';

import { type ShoppingAmount, UNSPECIFIED_AMOUNT } from './shopping-amount';
import type { ShoppingEntry, ShoppingItem } from './shopping-item';
import { summarizeItem } from './summarize-item';

export interface ShoppingGroup {
  readonly title: string | null;
  readonly rows: readonly ShoppingItem[];
}

const CHECKED_BOX = '☑';
const UNCHECKED_BOX = '☐';

function formatExtraAmount({ quantity, unit, isApproximate }: ShoppingAmount, labels: AmountLabels): string {
  if (quantity === null) return labels.unspecified;
  const text = formatWrittenAmount({ quantity, quantityMax: null, unit: unit ?? labels.countUnit }, labels.decimalMark);
  return isApproximate ? `${APPROXIMATION_SIGN} ${text}` : text;
}

/** The `note` of the result holds the amounts in other units: " + 2 tbsp". */
export function formatEntryParts({ name, remark, amounts }: ShoppingEntry, labels: AmountLabels): IngredientParts {
  const [mainAmount = UNSPECIFIED_AMOUNT, ...extraAmounts] = amounts;
  const unit = mainAmount.unit && inflectUnit(mainAmount.unit, mainAmount.quantity ?? 1);
  const parts = formatIngredientParts(
    { ...mainAmount, unit, quantityMax: null, name, note: remark && `(${remark})` },
    labels.decimalMark,
  );
  const note = extraAmounts.map((amount) => ` + ${formatExtraAmount(amount, labels)}`).join('');
  return { amount: parts.amount, name: parts.name + parts.note, note };
}

export function formatEntry(entry: ShoppingEntry, labels: AmountLabels): string {
  return joinIngredientParts(formatEntryParts(entry, labels));
}

export function formatShoppingItem(item: ShoppingItem, labels: AmountLabels): string {
  return formatEntry(summarizeItem(item), labels);
}

/** Returns `groups` as text to share, each item after a checkbox. `parseShoppingText` reads it back. */
export function formatShoppingList(groups: readonly ShoppingGroup[], labels: AmountLabels): string {
  const lines = groups.flatMap(({ title, rows }) => [
    ...(title === null || rows.length === 0 ? [] : [`\n${title}:`]),
    ...rows.map((item) => `${item.checked ? CHECKED_BOX : UNCHECKED_BOX} ${formatShoppingItem(item, labels)}`),
  ]);
  return lines.join('\n').trim();
}

export function isSharedList(text: string): boolean {
  return text.includes(CHECKED_BOX) || text.includes(UNCHECKED_BOX);
}
