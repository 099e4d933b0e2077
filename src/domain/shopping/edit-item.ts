import type { Language } from '@domain/languages/language';
import { formatQuantity } from '@domain/measures/format-quantity';
import { cleanLine, cleanOptionalLine } from '@domain/text/clean-text';

import { assignLanguage, identifyEntry } from './identify-product';
import { type ShoppingAmount, splitUnit, sumAmounts, UNSPECIFIED_AMOUNT } from './shopping-amount';
import { createOwnContribution, type ShoppingEntry, type ShoppingItem } from './shopping-item';
import { assertEntryLimits, ShoppingLimitError } from './shopping-limits';
import { inflectName, summarizeItem } from './summarize-item';

/** Returns a key that is equal for amounts that read the same, since a field or a shared list holds rounded numbers. */
function getAmountsKey(amounts: readonly ShoppingAmount[]): string {
  const keys = amounts.map(({ quantity, unit }) => {
    const { key, sizeKey } = splitUnit(unit);
    return [quantity && formatQuantity(quantity), key, sizeKey];
  });
  return keys.join();
}

function cleanEntry({ name, remark, amounts }: ShoppingEntry): ShoppingEntry {
  const cleanAmounts = amounts.map(({ quantity, unit }) => ({ quantity, unit: cleanOptionalLine(unit) }));
  return {
    name: cleanLine(name),
    remark: cleanLine(remark),
    amounts: amounts.length > 0 ? cleanAmounts : [UNSPECIFIED_AMOUNT],
  };
}

/**
 * Returns `item` as the cook has rewritten it, with the edit as its first contribution. Changed amounts become the
 * cook's own: the recipes keep their lines, and no longer count towards the total.
 */
export function editItem(
  item: ShoppingItem,
  fields: ShoppingEntry,
  contributionId: string,
  interfaceLanguage: Language = 'en',
): ShoppingItem {
  const edit = assignLanguage(cleanEntry(fields), interfaceLanguage);
  if (edit.name === '') throw new ShoppingLimitError('nameLength', 0);
  assertEntryLimits(edit);
  const summary = summarizeItem(item);
  const hasSameWords = edit.name === summary.name && edit.remark === summary.remark;
  const hasSameAmounts = getAmountsKey(edit.amounts) === getAmountsKey(summary.amounts);
  if (hasSameWords && hasSameAmounts) return item;

  const { language, product } = identifyEntry(edit);
  // Yolks cannot be counted towards another food than eggs.
  const keepsAmounts = hasSameAmounts && (!summary.includesParts || product?.food === summary.identity.product?.food);
  const amounts = keepsAmounts ? [] : sumAmounts(edit.amounts);
  const name = edit.name === summary.name ? inflectName(edit.name, amounts[0], language) : edit.name;
  const ownContribution = createOwnContribution(
    { ...edit, name, amounts },
    contributionId,
    (item.contributions[0] ?? item).addedAt,
  );
  const keptContributions = item.contributions
    .map((contribution) => ({ ...contribution, remark: '', amounts: keepsAmounts ? contribution.amounts : [] }))
    .filter((contribution) => contribution.amounts.length > 0 || contribution.recipeId !== null);
  return { ...item, contributions: [ownContribution, ...keptContributions] };
}
