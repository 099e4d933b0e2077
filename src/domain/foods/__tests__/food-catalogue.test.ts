import { LANGUAGES } from '@domain/languages/language';
import { ENGLISH_WORDS } from '@domain/languages/words/english';

import { readFoodTable } from '../catalogue/food-tables';
import { findFood } from '../find-food';
import { AISLES } from '../food';
import type { Food, MeasureKind } from '../food';
import { getFood, getFoodNames, isKindOf, listFoods } from '../food-catalogue';
import { isFoodName } from '../food-index';
import { parseFood } from '../parse-food';
import { listWords, matchFood } from './match-food';

const ROWS = AISLES.flatMap(readFoodTable);

function listFoodIds(predicate: (food: Food) => boolean): string[] {
  return listFoods()
    .filter(predicate)
    .map(({ id }) => id);
}

describe('the food catalogue', () => {
  it('has a unique kebab-case id in each row', () => {
    expect(listFoods()).toHaveLength(ROWS.length);
    expect(listFoodIds(({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  it('has a column of names for each language in each row', () => {
    const invalidRows = ROWS.filter(([, , ...names]) => names.length !== LANGUAGES.length || names.includes(''));
    expect(invalidRows).toEqual([]);
  });

  it.each(LANGUAGES)('resolves each %s name and plural to its own food, with no word left over', (language) => {
    const mismatches = listFoods().flatMap((food) =>
      getFoodNames(food.id, language).flatMap(({ singular, plural, requiredMeasureKind }) =>
        (food.isCountable ? [singular, plural] : [singular]).flatMap((text) => {
          const match = findFood(listWords(text), language, requiredMeasureKind as MeasureKind | undefined);
          const isExact = match?.food === food && match.qualifiers.length === 0;
          return isExact ? [] : [`"${text}": expected ${food.id}, actual ${match?.food.id}`];
        }),
      ),
    );
    expect(mismatches).toEqual([]);
  });

  it('refers only to foods that it has', () => {
    const referencedIds = listFoods().flatMap(({ parentFoodId, purchaseFoodId }) => [parentFoodId, purchaseFoodId]);
    expect(referencedIds.filter((id) => id !== undefined && getFood(id) === null)).toEqual([]);
  });

  it('implies only qualifier keys of the lexicon', () => {
    const impliedKeys = listFoods().flatMap(({ impliedQualifierKeys = [] }) => impliedQualifierKeys);
    expect(impliedKeys.filter((key) => !(key in ENGLISH_WORDS.qualifiers))).toEqual([]);
  });

  it('has no food that is a kind of itself', () => {
    expect(listFoodIds((food) => isKindOf(food, food.id))).toEqual([]);
  });

  it('has densities between those of popcorn and syrup', () => {
    const hasPlausibleDensities = ({ gramsPerCup }: Food): boolean =>
      Object.values(gramsPerCup).every((grams) => grams >= 8 && grams <= 345);
    expect(listFoodIds((food) => !hasPlausibleDensities(food))).toEqual([]);
  });

  it('gives each liquid at least the density of alcohol', () => {
    expect(listFoodIds(({ isLiquid, gramsPerCup: { cup = 0 } }) => isLiquid && cup < 186)).toEqual([]);
  });

  it('has positive piece weights of at most 5 kg', () => {
    const isPlausible = (grams: number): boolean => grams > 0 && grams <= 5000;
    expect(listFoodIds(({ gramsPerUnit }) => !Object.values(gramsPerUnit).every(isPlausible))).toEqual([]);
  });

  it('returns nothing for an unknown id', () => {
    expect(getFood('constructor')).toBeNull();
    expect(getFoodNames('constructor', 'en')).toEqual([]);
  });
});

describe('isKindOf', () => {
  it('follows the chain of general foods upwards only', () => {
    expect(isKindOf(matchFood('ribeye').food, 'meat')).toBe(true);
    expect(isKindOf(matchFood('meat').food, 'ribeye-steak')).toBe(false);
  });
});

describe('parseFood', () => {
  it('refuses an unknown property', () => {
    expect(() => parseFood('quince', 'produce', 'cups=150')).toThrow(
      'Unknown property "cups=150" in catalogue row "quince"',
    );
  });
});

describe('isFoodName', () => {
  it.each(LANGUAGES)('accepts every singular and plural in %s', (language) => {
    const names = listFoods().flatMap(({ id }) => getFoodNames(id, language));
    const forms = names.flatMap(({ singular, plural, requiredMeasureKind }) =>
      requiredMeasureKind ? [] : [singular, plural],
    );
    expect(forms.filter((form) => !isFoodName(form, language))).toEqual([]);
  });

  it('rejects a name with an unknown word', () => {
    expect(isFoodName('birthday Karten', 'de')).toBe(false);
  });
});
