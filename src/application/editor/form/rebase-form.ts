import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import unionBy from 'lodash/unionBy';

import type { FormSection, RecipeForm, StepRow } from '@domain/drafts/recipe-draft';

import type { Sections } from './form-sections';
import { dropEmptyFormRows } from './form-to-recipe';
import { getSectionsOrDefault } from './recipe-to-form';

/** The inputs of a three-way merge: `edited` and `stored` both descend from `base`. */
type Versions<Value> = Readonly<Record<'base' | 'edited' | 'stored', Value>>;

/** `isDeleted` means that the stored list no longer has the item, and `stored` is then `base`. */
type ItemMerger<Item> = (versions: Versions<Item>, isDeleted: boolean) => Item;

function mergeValue<Value>({ base, edited, stored }: Versions<Value>): Value {
  return isEqual(edited, base) ? stored : edited;
}

function mergeFields<Value extends object>({ base, edited, stored }: Versions<Value>): Value {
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
function mergeList<Item extends string | { readonly id: string }>(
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

/** The photos of a step that was deleted from the stored recipe are gone, or have moved to another list. */
function mergeStep(steps: Versions<StepRow>, isDeleted: boolean): StepRow {
  const photoLists = mapValues(steps, ({ photos }) => photos);
  return { ...mergeFields(steps), photos: mergeList(isDeleted ? { ...photoLists, stored: [] } : photoLists) };
}

/** The rows of all sections are merged as one list, because either side may have moved a row to another section. */
function mergeSections<Row extends { readonly id: string }>(
  lists: Versions<Sections<Row>>,
  mergeRow: ItemMerger<Row>,
): FormSection<Row>[] {
  const entries = mergeList(
    mapValues(lists, (sections) =>
      sections.flatMap((section) => section.rows.map((row) => ({ id: row.id, sectionId: section.id, row }))),
    ),
    (versions, isDeleted) => ({
      ...mergeFields(versions),
      row: mergeRow(
        mapValues(versions, ({ row }) => row),
        isDeleted,
      ),
    }),
  );
  const entriesBySectionId = groupBy(entries, 'sectionId');
  const usedSections = lists.stored.filter(({ id }) => id in entriesBySectionId);
  return unionBy(mergeList(lists, mergeFields), usedSections, 'id').map((section) => ({
    ...section,
    rows: (entriesBySectionId[section.id] ?? []).map(({ row }) => row),
  }));
}

/**
 * Returns `stored`, the form of the current recipe, with what `edited` has changed in `base`. Where both sides changed
 * one field or ingredient, `edited` has priority. An ingredient is one value, because its quantity depends on its unit.
 */
export function rebaseForm(edited: RecipeForm, base: RecipeForm, stored: RecipeForm): RecipeForm {
  // The blank row of an empty list has a new id in each form, and is no insertion.
  const versions = { base, edited, stored: dropEmptyFormRows(stored) };
  const getVersions = <Name extends keyof RecipeForm>(name: Name): Versions<RecipeForm[Name]> =>
    mapValues(versions, (form) => form[name]);
  return {
    ...mergeFields(versions),
    tagIds: mergeList(getVersions('tagIds')),
    coverPhotos: mergeList(getVersions('coverPhotos')),
    ingredientSections: getSectionsOrDefault(
      mergeSections(getVersions('ingredientSections'), mergeValue),
      stored.ingredientSections,
    ),
    stepSections: getSectionsOrDefault(mergeSections(getVersions('stepSections'), mergeStep), stored.stepSections),
  };
}
