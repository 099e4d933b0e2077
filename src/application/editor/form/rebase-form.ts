import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import unionBy from 'lodash/unionBy';

import { type FormSection, listFormPhotos, type RecipeForm, type StepRow } from '@domain/drafts/recipe-draft';
import { type KeyGetter, matchRows } from '@domain/recipes/match-rows';

import type { Identified, Sections } from './form-sections';
import { dropEmptyFormRows } from './form-to-recipe';
import { getSectionsOrDefault } from './recipe-to-form';
import { type ItemMerger, mergeFields, mergeList, mergeValue, type Versions } from './three-way-merge';

/** Returns the old and the new id of each item that `stored` has deleted and then inserted again. */
function listChangedIds<Item extends Identified>(
  { base, stored }: Versions<readonly Item[]>,
  getKey: KeyGetter<Item>,
): [string, string][] {
  const matches = matchRows(differenceBy(base, stored, 'id'), differenceBy(stored, base, 'id'), [getKey]);
  return Array.from(matches, ([baseItem, storedItem]) => [baseItem.id, storedItem.id]);
}

/** Gives all `lists` the stored ids of the rows and sections that came back, as they do when a Merge repairs a recipe. */
function alignIds<Row extends Identified>(
  lists: Versions<Sections<Row>>,
  getRowKey: KeyGetter<Row>,
): Versions<Sections<Row>> {
  const rowLists = mapValues(lists, (sections) => sections.flatMap(({ rows }) => rows));
  const newIds = new Map([...listChangedIds(lists, ({ title }) => title), ...listChangedIds(rowLists, getRowKey)]);
  const updateId = <Item extends Identified>(item: Item): Item => ({ ...item, id: newIds.get(item.id) ?? item.id });
  return mapValues(lists, (sections) =>
    sections.map((section) => updateId({ ...section, rows: section.rows.map(updateId) })),
  );
}

/** The photos of a step that was deleted from the stored recipe are gone, or have moved to another list. */
function mergeStep(steps: Versions<StepRow>, isDeleted: boolean): StepRow {
  const photoLists = mapValues(steps, ({ photos }) => photos);
  return { ...mergeFields(steps), photos: mergeList(isDeleted ? { ...photoLists, stored: [] } : photoLists) };
}

/** The rows of all sections are merged as one list, because either side may have moved a row to another section. */
function mergeSections<Row extends Identified>(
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
  const ingredientLists = alignIds(getVersions('ingredientSections'), ({ name }) => name);
  const stepLists = alignIds(getVersions('stepSections'), ({ text }) => text);
  return {
    ...mergeFields(versions),
    tagIds: mergeList(getVersions('tagIds')),
    coverPhotos: mergeList(getVersions('coverPhotos')),
    ingredientSections: getSectionsOrDefault(mergeSections(ingredientLists, mergeValue), stored.ingredientSections),
    stepSections: getSectionsOrDefault(mergeSections(stepLists, mergeStep), stored.stepSections),
  };
}

/**
 * Appends to the cover each photo of `stored` that `form` lacks although `edited` has not removed it, such as one that
 * was added to a deleted step. Earlier versions hold no photos, so saving `form` would delete it for good.
 */
export function keepStoredPhotos(form: RecipeForm, versions: Versions<RecipeForm>): RecipeForm {
  const { base, edited, stored } = mapValues(versions, listFormPhotos);
  const removedPhotos = differenceBy(base, edited, 'id');
  const droppedPhotos = differenceBy(stored, [...listFormPhotos(form), ...removedPhotos], 'id');
  return { ...form, coverPhotos: [...form.coverPhotos, ...droppedPhotos] };
}
