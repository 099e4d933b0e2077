import type { Language } from '@domain/languages/language';

import type { Aisle } from '../food';
import { getAisle, getProductKey, isPerishable } from '../product';
import { matchFood } from './match-food';

describe('getAisle', () => {
  type AisleCase = [language: Language, text: string, aisle: Aisle];

  function expectAisle(...[language, text, aisle]: AisleCase): void {
    expect(getAisle(matchFood(text, language))).toBe(aisle);
  }

  it.each<AisleCase>([
    ['en', 'frozen spinach', 'frozen'],
    ['en', 'canned chickpeas', 'tins'],
    ['en', 'thyme, dried', 'spices'],
    ['en', 'dried mango', 'snacks'],
    ['en', 'dried shrimp', 'grains'],
    ['en', 'ground fennel', 'spices'],
    ['en', 'fresh oregano', 'produce'],
    ['de', 'TK-Spinat', 'frozen'],
    ['de', 'Dosenpfirsiche', 'tins'],
    ['fr', 'pois chiches (en boîte)', 'tins'],
    ['es', 'garbanzos de bote', 'tins'],
    ['it', 'basilico secco', 'spices'],
    ['nl', 'diepvriesspinazie', 'frozen'],
  ])('follows the state of the food: %s "%s"', expectAisle);

  it.each<AisleCase>([
    ['en', 'lettuce, washed and dried', 'produce'],
    ['en', 'thyme (or a pinch of dried)', 'produce'],
    ['en', 'fresh or frozen raspberries', 'produce'],
    ['en', 'spinach (can use kale)', 'produce'],
    ['es', 'rodajas de tomate', 'produce'],
  ])('takes no state from an instruction, a substitute or a preposition: %s "%s"', expectAisle);

  it('moves a food that is measured in tins, unless it is always sold in a container', () => {
    expect(getAisle(matchFood('tomatoes', 'en', 'tin'))).toBe('tins');
    expect(getAisle(matchFood('beer', 'en', 'tin'))).toBe('drinks');
  });
});

describe('getProductKey', () => {
  const getKey = (text: string, language?: Language): string => getProductKey(matchFood(text, language));

  it.each([
    ['scallions', 'spring onion'],
    ['chicken broth', 'homemade or store-bought chicken stock'],
    ['flour, plain', 'all-purpose flour'],
    ['chocolate (dark)', 'dark chocolate'],
    ['smoked streaky bacon', 'streaky bacon (smoked)'],
    ['large fresh tomatoes', 'tomato'],
    ['large free-range eggs', 'egg'],
    ['basil leaves', 'fresh basil'],
    ['freshly ground black pepper', 'pepper'],
    ['beef, minced', 'ground beef'],
    ['venison mince', 'ground venison'],
    ['white sesame seeds', 'sesame seeds'],
    ['raw unsalted cashews', 'cashews'],
    ['crack of black pepper', 'pepper'],
    ['canned peaches', 'peaches, tinned'],
  ])('is equal for "%s" and "%s"', (first, second) => {
    expect(getKey(first)).toBe(getKey(second));
  });

  it.each([
    ['gluten-free flour', 'flour'],
    ['quince vinegar', 'vinegar'],
    ['chocolate (dark)', 'chocolate (white)'],
    ['dried thyme', 'fresh thyme'],
    ['fresh oregano', 'oregano'],
    ['minced venison', 'diced venison'],
    ['ground star anise', 'star anise'],
    ['ground fennel seeds', 'fennel seeds'],
    ['fresh pasta', 'pasta'],
    ['large tortillas', 'small tortillas'],
    ['fig leaves', 'figs'],
    ['boneless chicken thighs', 'chicken thighs'],
    ['black and white sesame seeds', 'black sesame seeds'],
  ])('differs for "%s" and "%s"', (first, second) => {
    expect(getKey(first)).not.toBe(getKey(second));
  });

  it('is equal across languages', () => {
    expect(getKey('tiefgekühlte Himbeeren', 'de')).toBe(getKey('framboises surgelées', 'fr'));
  });

  it('is equal for a tin of a food and the tinned food', () => {
    expect(getProductKey(matchFood('tomatoes', 'en', 'tin'))).toBe(getKey('canned tomatoes'));
  });

  it('keeps minced meat apart after its qualifiers are removed as preparation', () => {
    expect(getProductKey({ ...matchFood('venison, minced'), qualifiers: [] })).not.toBe(getKey('venison'));
  });
});

describe('isPerishable', () => {
  it.each([
    ['spinach', true],
    ['double cream', true],
    ['frozen spinach', false],
    ['onions', false],
    ['rice', false],
  ])('for "%s" is %s', (text, expected) => {
    expect(isPerishable(matchFood(text))).toBe(expected);
  });
});
