import { type Aisle, CUP_VARIANTS, type Food, FOOD_CATEGORIES, PIECE_UNITS } from './food';

type Mutable<Value> = { -readonly [Key in keyof Value]: Value[Key] };

function isOneOf<Value extends string>(values: readonly Value[], text: string): text is Value {
  return (values as readonly string[]).includes(text);
}

/** Builds a food from the properties column of its catalogue row. */
export function parseFood(id: string, aisle: Aisle, propertyList: string): Food {
  const gramsPerCup: Mutable<Food['gramsPerCup']> = {};
  const gramsPerUnit: Mutable<Food['gramsPerUnit']> = {};
  const food: Mutable<Food> = {
    id,
    aisle,
    isCountable: false,
    isLiquid: false,
    isLongLife: false,
    gramsPerCup,
    gramsPerUnit,
  };

  for (const property of propertyList === '' ? [] : propertyList.split(' ')) {
    const valueOffset = property.indexOf('=') + 1;
    const name = valueOffset === 0 ? property : property.slice(0, valueOffset - 1);
    const value = property.slice(valueOffset);
    if (name === 'count') food.isCountable = true;
    else if (name === 'liquid') food.isLiquid = true;
    else if (name === 'longlife') food.isLongLife = true;
    else if (name === 'kind') food.parentFoodId = value;
    else if (name === 'usual') food.usualKindId = value;
    else if (name === 'implied') food.impliedQualifierKeys = value.split(',');
    else if (name === 'buy') food.purchaseFoodId = value;
    else if (name === 'yield') food.gramsPerPurchasedPiece = Number(value);
    else if (name === 'unit' && isOneOf(PIECE_UNITS, value)) food.countUnit = value;
    else if (isOneOf(PIECE_UNITS, name)) gramsPerUnit[name] = Number(value);
    else if (isOneOf(CUP_VARIANTS, name)) gramsPerCup[name] = Number(value);
    else if (isOneOf(FOOD_CATEGORIES, name)) food.category = name;
    else throw new Error(`Unknown property "${property}" in catalogue row "${id}"`);
  }
  if (gramsPerUnit.piece !== undefined) food.isCountable = true;
  return food;
}
