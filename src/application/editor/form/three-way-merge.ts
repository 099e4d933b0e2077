import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

/** The inputs of a three-way merge: `edited` and `stored` both descend from `base`. */
export type Versions<Value> = Readonly<Record<'base' | 'edited' | 'stored', Value>>;

/** `isDeleted` means that the stored list no longer has the item, and `stored` is then `base`. */
export type ItemMerger<Item> = (versions: Versions<Item>, isDeleted: boolean) => Item;

export function mergeValue<Value>({ base, edited, stored }: Versions<Value>): Value {
  return isEqual(edited, base) ? stored : edited;
}

export function mergeFields<Value extends object>({ base, edited, stored }: Versions<Value>): Value {
  return { ...stored, ...pickBy(edited, (value, name) => !isEqual(value, base[name as keyof Value])) };
}

/** Returns the ids of both sides in the order of the side that moved any. Each other id follows its own predecessor. */
function mergeOrder({ base, edited, stored }: Versions<string[]>): string[] {
  const isReordered = !isEqual(intersection(edited, base), intersection(base, edited));
  const ids = [...(isReordered ? edited : stored)];
  let index = 0;
  for (const id of isReordered ? stored : edited) {
    if (!ids.includes(id)) ids.splice(index, 0, id);
    index = ids.indexOf(id) + 1;
  }
  return ids;
}

/** Applies the insertions and deletions of both sides, except that `stored` cannot delete an edited item. */
export function mergeList<Item extends string | { readonly id: string }>(
  lists: Versions<readonly Item[]>,
  mergeItem: ItemMerger<Item> = mergeValue,
): Item[] {
  const maps = mapValues(
    lists,
    (items) => new Map(items.map((item) => [typeof item === 'string' ? item : item.id, item])),
  );
  return mergeOrder(mapValues(maps, (itemsById) => [...itemsById.keys()])).flatMap((id) => {
    const { base, edited, stored } = mapValues(maps, (itemsById) => itemsById.get(id));
    if (base === undefined) return edited ?? stored ?? [];
    const isDeleted = stored === undefined;
    if (edited === undefined || (isDeleted && isEqual(edited, base))) return [];
    return mergeItem({ base, edited, stored: stored ?? base }, isDeleted);
  });
}
