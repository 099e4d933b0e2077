import memoize from 'lodash/memoize';
import once from 'lodash/once';

import { type Language, LANGUAGES } from '@domain/languages/language';
import type { FoodWords } from '@domain/languages/word-types/food-words';
import { WORDS_BY_LANGUAGE } from '@domain/languages/words-by-language';
import { toLookupKey } from '@domain/text/lookup-key';

import { readFoodTable } from './catalogue/food-tables';
import { AISLES, type Food, type FoodName } from './food';
import { parseFood } from './parse-food';
import { pluraliseName } from './pluralise-name';

const FIRST_NAME_COLUMN_INDEX = 2;

interface CatalogueRow {
  readonly food: Food;
  readonly columns: readonly string[];
}

export interface CatalogueName extends FoodName {
  /** The `MeasureKind` without which the singular names another food. */
  readonly requiredMeasureKind?: string;
}

const getRowsById = once((): ReadonlyMap<string, CatalogueRow> => {
  const rows = AISLES.flatMap((aisle) =>
    readFoodTable(aisle).map((columns) => ({ food: parseFood(columns[0] ?? '', aisle, columns[1] ?? ''), columns })),
  );
  return new Map(rows.map((row) => [row.food.id, row]));
});

export const listFoods = once((): readonly Food[] => Array.from(getRowsById().values(), (row) => row.food));

export function getFood(foodId: string): Food | null {
  return getRowsById().get(foodId)?.food ?? null;
}

/** Returns the ids of the foods that `food` is a kind of, the nearest first: 'beef' and 'meat' for brisket. */
export function listAncestorIds(food: Food | null): string[] {
  return food?.parentFoodId === undefined ? [] : [food.parentFoodId, ...listAncestorIds(getFood(food.parentFoodId))];
}

export function isKindOf(food: Food, generalFoodId: string): boolean {
  return listAncestorIds(food).includes(generalFoodId);
}

function parseName(text: string, words: FoodWords): CatalogueName {
  const measureOffset = text.indexOf('@');
  if (measureOffset >= 0) {
    return { ...parseName(text.slice(0, measureOffset), words), requiredMeasureKind: text.slice(measureOffset + 1) };
  }
  const pluralOffset = text.indexOf('/');
  if (pluralOffset < 0) return { singular: text, plural: pluraliseName(text, words) };
  const singular = text.slice(0, pluralOffset);
  return { singular, plural: text.endsWith('/=') ? singular : text.slice(pluralOffset + 1) };
}

function getColumnIndex(language: Language): number {
  return FIRST_NAME_COLUMN_INDEX + LANGUAGES.indexOf(language);
}

/** Returns the synonyms of a food, the most usual first, or none if `foodId` is unknown. */
export function getFoodNames(foodId: string, language: Language): CatalogueName[] {
  const column = getRowsById().get(foodId)?.columns[getColumnIndex(language)];
  const words = WORDS_BY_LANGUAGE[language];
  return column?.split(', ').map((text) => parseName(text, words)) ?? [];
}

/** Returns the lookup keys of all names in `language` as one string, without the regular plurals. */
export const getJoinedNames = memoize((language: Language): string => {
  const columnIndex = getColumnIndex(language);
  return toLookupKey(Array.from(getRowsById().values(), ({ columns }) => columns[columnIndex]).join());
});
