import union from 'lodash/union';

import { inflectName } from '@domain/ingredients/inflect-name';
import { getItemKey } from '@domain/ingredients/item-key';
import { skipMeasures } from '@domain/quantities/skip-measures';
import { isPluralQuantity } from '@domain/quantities/units';

import { addAmount, type ShoppingAmount } from './shopping-amount';
import type { ShoppingEntry } from './shopping-entry';
import type { ShoppingItem } from './shopping-item';
import { assertItemLimits, assertQuantityLimit } from './shopping-limits';
import { serializeNote, splitExtraAmounts } from './shopping-note';

const REMARK_SEPARATOR = '; ';

/** Returns the item that holds `entry`. Throws `LimitExceededError` if it is past `SHOPPING_LIMITS`. */
export function createItem(
  entry: ShoppingEntry,
  { id, addedAt, checkedAt }: Pick<ShoppingItem, 'id' | 'addedAt' | 'checkedAt'>,
): ShoppingItem {
  const { name, remark, checked, sourceRecipeIds } = entry;
  const [amount, ...extraAmounts] = entry.amounts.reduce(addAmount, []);
  for (const { quantity } of extraAmounts) assertQuantityLimit(quantity);
  const item: ShoppingItem = {
    id,
    name,
    normalizedName: getItemKey(name),
    quantity: amount?.quantity ?? null,
    unit: amount?.unit ?? null,
    note: serializeNote({ text: remark, extraAmounts }),
    checked,
    addedAt,
    checkedAt,
    sourceRecipeIds,
  };
  assertItemLimits(item);
  return item;
}

export function convertToEntry({ name, quantity, unit, note, checked, sourceRecipeIds }: ShoppingItem): ShoppingEntry {
  const { text, extraAmounts } = splitExtraAmounts(note);
  return { name, amounts: [{ quantity, unit }, ...extraAmounts], remark: text, checked, sourceRecipeIds };
}

/** Returns a name that agrees with `amount`. A plural is either a known one or one that the cook wrote. */
function chooseName(name: string, addedName: string, { quantity, unit }: ShoppingAmount): string {
  if (quantity === null || unit !== null || !isPluralQuantity(quantity)) return name;
  const inflectedName = inflectName(name, quantity);
  // The two names share a key, so the longer one is the plural.
  return inflectedName === name && addedName.length > name.length ? addedName : inflectedName;
}

/** A repeated remark is kept once, unless it is an amount, as in "1 cup sugar (200 g)". */
function mergeRemarks(remark: string, addedRemark: string): string {
  if (remark === '' || addedRemark === '') return remark + addedRemark;
  if (skipMeasures(addedRemark, 0) > 0) return remark + REMARK_SEPARATOR + addedRemark;
  return union(remark.split(REMARK_SEPARATOR), addedRemark.split(REMARK_SEPARATOR)).join(REMARK_SEPARATOR);
}

/** Returns `item` with the amounts, remark and sources of `addedEntry`, which is for the same product. */
export function mergeEntry(item: ShoppingItem, addedEntry: ShoppingEntry): ShoppingItem {
  const entry = convertToEntry(item);
  const mergedItem = createItem(
    {
      ...entry,
      amounts: [...entry.amounts, ...addedEntry.amounts],
      remark: mergeRemarks(entry.remark, addedEntry.remark),
      sourceRecipeIds: union(entry.sourceRecipeIds, addedEntry.sourceRecipeIds),
    },
    item,
  );
  const namedItem = { ...mergedItem, name: chooseName(item.name, addedEntry.name, mergedItem) };
  assertItemLimits(namedItem);
  return namedItem;
}
