import { removeOuterBrackets, splitExtraAmounts } from './extra-amounts';
import { createOwnContribution, type ShoppingItem } from '../shopping-item';

/** A row as schema 1 and manifest 1 hold it. */
export interface Version1Item extends Pick<ShoppingItem, 'checked' | 'addedAt' | 'checkedAt'> {
  readonly name: string;
  readonly quantity: number | null;
  readonly unit: string | null;
  /** Free text, then the amounts that are not in `unit`: "ripe + 3 pcs". */
  readonly note: string | null;
  readonly sourceRecipeIds: readonly string[];
}

const ID_NAME_LENGTH = 40;

/**
 * Version 1 does not record each recipe's share, so one contribution holds the amounts and the others only link to the
 * recipes. The ids derive from the row, so that a database and its backup convert to the same contributions.
 */
export function convertVersion1Item(item: Version1Item): Omit<ShoppingItem, 'id'> {
  const { name, quantity, unit, note, checked, addedAt, checkedAt, sourceRecipeIds } = item;
  const { text, extraAmounts } = splitExtraAmounts(note ?? '');
  const entry = { name, remark: removeOuterBrackets(text), amounts: [{ quantity, unit }, ...extraAmounts] };
  const total = createOwnContribution(entry, `${addedAt}/${name.slice(0, ID_NAME_LENGTH)}`, addedAt);
  const links = sourceRecipeIds.map((recipeId, index) => ({
    ...total,
    id: `${total.id}/${index}`,
    remark: '',
    amounts: [],
    recipeId,
  }));
  return { checked, addedAt, checkedAt, contributions: [total, ...links] };
}
