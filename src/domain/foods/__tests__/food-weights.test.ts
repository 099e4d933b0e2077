import { UNITS } from '@domain/measures/unit';

import { getGramsPerMillilitre, getGramsPerUnit } from '../food-weights';
import { matchFood } from './match-food';

function weighCup(text: string): number | null {
  const density = getGramsPerMillilitre(matchFood(text));
  return density === null ? null : Math.round(density * UNITS.cup.baseAmount);
}

describe('getGramsPerMillilitre', () => {
  it.each([
    ['brown sugar', 200],
    ['packed brown sugar', 220],
    ['brown sugar, firmly packed', 220],
    ['loosely packed brown sugar', 200],
    ['grated carrot', 110],
    ['minced parsley', 60],
    ['cooked rice', 158],
    ['white cabbage, grated', 70],
    ['bananas, mashed', 225],
    ['freshly milled hard white wheat', 120],
  ])('uses the variant that "%s" is measured in', (text, grams) => {
    expect(weighCup(text)).toBe(grams);
  });

  it.each([
    ['rice', 'cooked'],
    ['almonds', 'sliced'],
  ])('measures %s before the "%s" that follows it', (name, preparation) => {
    expect(weighCup(`${name}, ${preparation}`)).toBe(weighCup(name));
  });

  it.each([
    ['grated parmesan', 100],
    ['cacao powder', 86],
    ['schmaltz', 205],
  ])('has the USDA weight of %s', (text, grams) => {
    expect(weighCup(text)).toBe(grams);
  });

  it.each([
    ['andouille', 'sausage'],
    ['diced raclette', 'diced cheese'],
    ['dried wood ear mushrooms', 'dried mushrooms'],
  ])('weighs "%s" as its general food, "%s"', (text, generalText) => {
    expect(weighCup(text)).toBe(weighCup(generalText) ?? NaN);
  });

  it('takes no weight from a general food in another aisle', () => {
    expect(weighCup('guajillo chillies')).toBeNull();
  });

  it.each(['dried mango', 'powdered buttermilk'])('does not give "%s" the density of the fresh food', (text) => {
    expect(weighCup(text)).toBeNull();
  });

  it('returns null for a food without a density', () => {
    expect(weighCup('puff pastry')).toBeNull();
  });
});

describe('getGramsPerUnit', () => {
  it('returns the weight of a unit of the food', () => {
    expect(getGramsPerUnit(matchFood('butter'), 'stick')).toBe(113);
    expect(getGramsPerUnit(matchFood('garlic'), 'clove')).toBe(3);
  });

  it('adjusts produce for its size', () => {
    expect(getGramsPerUnit(matchFood('onion'), 'piece')).toBe(110);
    expect(getGramsPerUnit(matchFood('small onion'), 'piece')).toBe(77);
  });

  it('returns null for a unit that the food lacks', () => {
    expect(getGramsPerUnit(matchFood('flour'), 'piece')).toBeNull();
  });
});
