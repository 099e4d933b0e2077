import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import unionBy from 'lodash/unionBy';

import { listMealIds } from '@domain/shopping/entries/recipe-contributions';
import type { Contribution, ShoppingItem } from '@domain/shopping/shopping-item';
import { assertShoppingLimit } from '@domain/shopping/shopping-limits';
import { insertItems, setContributions, type ShoppingList, sortItems } from '@domain/shopping/shopping-list';
import { addMealIds, DEFAULT_SHOPPING_PROFILE, type ShoppingProfile } from '@domain/shopping/shopping-profile';
import { getItemProductKey } from '@domain/shopping/summarize-item';

import type { NotebookSnapshot } from '../notebook-repository';

type ListSide = Pick<NotebookSnapshot, 'shoppingItems' | 'shoppingProfile' | 'deletedEntryIds'>;

type ContributionPredicate = (contribution: Contribution, item: ShoppingItem) => boolean;

/** An edit of a row has a new id, but the `addedAt` of the contribution whose amount it replaces. */
function getEditKey({ addedAt }: Contribution, item: ShoppingItem): string {
  return `${addedAt} ${getItemProductKey(item)}`;
}

function listEditKeys(items: ShoppingList, isListed: ContributionPredicate = () => true): string[] {
  return items.flatMap((item) =>
    item.contributions.filter((entry) => isListed(entry, item)).map((entry) => getEditKey(entry, item)),
  );
}

/** Returns `entry`, and those whose amounts it replaces if it is an edit, which is the first of its item. */
function listCoveredContributions(entry: Contribution, { contributions }: ShoppingItem): Contribution[] {
  return entry === contributions[0] ? [entry, ...contributions.filter(({ amounts }) => amounts.length === 0)] : [entry];
}

/** Leaves out the items that then have no amount. */
function filterContributions(items: ShoppingList, isKept: ContributionPredicate): ShoppingList {
  return items.flatMap((item) => {
    const contributions = item.contributions.filter((entry) => isKept(entry, item));
    if (contributions.length === item.contributions.length) return item;
    return contributions.some(({ amounts }) => amounts.length > 0) ? setContributions(item, contributions) : [];
  });
}

/**
 * Removes the contributions that `remote` has deleted, and adds those that `local` never had. An edited row replaces
 * the local one only if they share no contribution, because a shared one would count twice.
 */
export function mergeShoppingLists(local: ListSide, remote: ListSide): ShoppingList {
  const knownIds = new Set([
    ...local.shoppingItems.flatMap((item) => item.contributions.map(({ id }) => id)),
    ...local.deletedEntryIds.contribution,
  ]);
  const deletedIds = new Set(remote.deletedEntryIds.contribution);
  const isKnown = ({ id }: Contribution): boolean => knownIds.has(id);
  const isDeleted = ({ id }: Contribution): boolean => deletedIds.has(id);

  const remoteEditKeys = new Set(listEditKeys(remote.shoppingItems, (entry) => !isKnown(entry)));
  const keptItems = filterContributions(
    local.shoppingItems.filter((item) => !item.contributions.every(isDeleted)),
    (entry, item) => !isDeleted(entry) || remoteEditKeys.has(getEditKey(entry, item)),
  );

  const knownEditKeys = new Set([
    ...listEditKeys(keptItems),
    ...listEditKeys(remote.shoppingItems, (entry, item) => listCoveredContributions(entry, item).some(isKnown)),
  ]);
  return insertItems(
    sortItems(keptItems),
    filterContributions(remote.shoppingItems, (entry, item) => !knownEditKeys.has(getEditKey(entry, item))),
  );
}

/** Returns the meals on the list of `side` that `otherSide` has taken off its own, so that they can be added again. */
function listWithdrawnMealIds(side: ListSide, otherSide: ListSide): string[] {
  const deletedIds = new Set(otherSide.deletedEntryIds.contribution);
  const contributions = side.shoppingItems.flatMap((item) => item.contributions.filter(({ id }) => deletedIds.has(id)));
  return difference(listMealIds(contributions), otherSide.shoppingProfile.addedMealIds);
}

/** Adds the meals and the choices of `remoteSide` that `localSide` lacks. A local choice takes precedence. */
export function mergeShoppingProfiles(localSide: ListSide, remoteSide: ListSide): ShoppingProfile {
  const local = localSide.shoppingProfile;
  const remote = remoteSide.shoppingProfile;
  const productChoices = unionBy(local.productChoices, remote.productChoices, 'productKey');
  assertShoppingLimit('productChoiceCount', productChoices.length);
  const { aisleOrder } = isEqual(local.aisleOrder, DEFAULT_SHOPPING_PROFILE.aisleOrder) ? remote : local;
  const addedMealIds = difference(
    addMealIds(local, remote.addedMealIds).addedMealIds,
    listWithdrawnMealIds(localSide, remoteSide),
    listWithdrawnMealIds(remoteSide, localSide),
  );
  return { ...local, aisleOrder, productChoices, addedMealIds };
}
