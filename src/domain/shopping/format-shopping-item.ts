import { APPROXIMATION_SIGN } from '@domain/foods/convert-food-measure';
import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import type { AmountLabels } from '@domain/languages/shared-text-labels';
import {
  formatIngredientParts,
  type IngredientParts,
  joinIngredientParts,
} from '@domain/parsing/ingredient-line/format-ingredient';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { formatWrittenAmount, inflectUnit } from '@domain/parsing/tokens/unit-text';

import { type ShoppingAmount, splitUnit, UNSPECIFIED_AMOUNT } from './shopping-amount';
import type { ShoppingItem } from './shopping-item';
import { type ShownEntry, summarizeItem } from './summarize-item';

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

/** Restores the link word of "2 gousses d'ail", which a language needs if its head noun comes first. */
function linkName(name: string, unit: string | null, language: Language | undefined): string {
  if (language === undefined || getLexicon(language).words.headPosition === 'last') return name;
  const line = createTokenLine(name, language);
  if (splitUnit(unit).spelling === '' || line.hasAt(0, 'partitives')) return name;
  const { elision, remarks } = line.lexicon.words;
  return elision?.namePattern.test(line.getKey(0)) ? elision.of + name : `${remarks.of} ${name}`;
}

/** The `note` of the result holds the amounts in other units: " + 2 tbsp". */
export function formatEntryParts(entry: ShownEntry, labels: AmountLabels): IngredientParts {
  const { remark, amounts, recipeLanguage } = entry;
  const [mainAmount = UNSPECIFIED_AMOUNT, ...extraAmounts] = amounts;
  const unit = mainAmount.unit && inflectUnit(mainAmount.unit, mainAmount.quantity ?? 1);
  const name = linkName(entry.name, mainAmount.unit, recipeLanguage);
  const parts = formatIngredientParts(
    { ...mainAmount, unit, quantityMax: null, name, note: remark && `(${remark})` },
    labels.decimalMark,
  );
  const note = extraAmounts.map((amount) => ` + ${formatExtraAmount(amount, labels)}`).join('');
  return { amount: parts.amount, name: parts.name + parts.note, note };
}

export function formatEntry(entry: ShownEntry, labels: AmountLabels): string {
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
