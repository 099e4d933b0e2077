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
    ['packed brown sugar', 210],
    ['brown sugar, firmly packed', 210],
    ['loosely packed brown sugar', 200],
    ['grated carrot', 105],
    ['minced parsley', 48],
    ['cooked rice', 170],
    ['onion, sliced', 115],
    ['fresh ginger, grated', 200],
    ['bananas, mashed', 225],
    ['freshly milled hard white wheat', 120],
  ])('uses the variant that "%s" is measured in', (text, grams) => {
    expect(weighCup(text)).toBe(grams);
  });

  it.each([
    ['cooked and mashed potatoes', 'mashed russets'],
    ['cooked ground lamb', 'cooked lamb'],
    ['packed chopped mint', 'chopped mint'],
    ['fresh or frozen spinach', 'spinach'],
    ['canned or dried chickpeas', 'canned chickpeas'],
  ])('weighs "%s", which names two variants, as "%s"', (text, singleVariantText) => {
    expect(weighCup(text)).toBe(weighCup(singleVariantText) ?? NaN);
  });

  it.each([
    ['rice', 'cooked'],
    ['almonds', 'sliced'],
  ])('measures %s before the "%s" that follows it', (name, preparation) => {
    expect(weighCup(`${name}, ${preparation}`)).toBe(weighCup(name));
  });

  // The authors' weights are model-labelled.
  it.each([
    ['table salt', 292, 240],
    ['cocoa powder', 86, 118],
    ['whole-wheat flour', 120, 156],
    ['cornstarch', 128, 160],
    ['active dry yeast', 192, 144],
    ['shredded mozzarella', 112, 90],
    ['crumbled feta', 150, 114],
    ['chopped onion', 160, 125],
    ['shredded cabbage', 70, 90],
  ])("weighs %s within 20%% of USDA's %d g and the authors' %d g", (text, usdaGrams, authorGrams) => {
    expect(weighCup(text)).toBeGreaterThanOrEqual(0.8 * Math.max(usdaGrams, authorGrams));
    expect(weighCup(text)).toBeLessThanOrEqual(1.2 * Math.min(usdaGrams, authorGrams));
  });

  it.each([
    ['sourdough discard', 230],
    ['freeze-dried blueberries', 28],
    ['white baking chips', 170],
    ['powdered peanut butter', 96],
    ['solid-pack pumpkin', 245],
    ['fire-roasted diced tomatoes', 240],
    ['barley flakes', 100],
    ['grapefruit zest', 96],
  ])('does not weigh "%s" as another food in its name', (text, grams) => {
    expect(weighCup(text)).toBe(grams);
  });

  it.each([
    ['andouille', 'sausage'],
    ['diced raclette', 'diced cheese'],
    ['dried wood ear mushrooms', 'dried mushrooms'],
    ['cooked orecchiette', 'cooked pasta'],
    ['chopped tarragon', 'chopped herbs'],
  ])('weighs "%s" as its general food, "%s"', (text, generalText) => {
    expect(weighCup(text)).toBe(weighCup(generalText) ?? NaN);
  });

  it('prefers the variant of a food to that of its general food', () => {
    expect(weighCup('cooked brown rice')).toBe(200);
  });

  it('takes no weight from a general food in another aisle', () => {
    expect(weighCup('guajillo chillies')).toBeNull();
  });

  it.each([
    ['cooked collard greens', 160],
    ['puréed peaches', 240],
    ['dried mango', 140],
    ['dried wild garlic', 40],
  ])('uses the default of the category for "%s"', (text, grams) => {
    expect(weighCup(text)).toBe(grams);
  });

  it.each(['dried sliced parsnips', 'powdered kefir'])('does not give "%s" the density of the fresh food', (text) => {
    expect(weighCup(text)).toBeNull();
  });

  it.each([
    ['freeze-dried peas', 'en'],
    ['gefriergetrocknete Erbsen', 'de'],
  ] as const)('returns null for "%s", whose row has no such weight', (text, language) => {
    expect(getGramsPerMillilitre(matchFood(text, language))).toBeNull();
  });

  it('measures a spoon of a food after the cut that follows its name', () => {
    const getDensity = (text: string) => getGramsPerMillilitre(matchFood(text, 'en', 'spoon'));
    expect(getDensity('parsley, finely chopped')).toBe(getDensity('chopped parsley') ?? NaN);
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
