import type { Language } from '@domain/languages/language';

import { findFood } from '../find-food';
import { findFoodMentions } from '../find-food-mentions';
import { listWords, matchFood } from './match-food';

type FoodCase = [language: Language, text: string, foodId: string];

function expectFood(...[language, text, foodId]: FoodCase): void {
  expect(matchFood(text, language).food.id).toBe(foodId);
}

describe('findFood', () => {
  it.each<FoodCase>([
    ['en', 'peanut butter', 'peanut-butter'],
    ['en', 'chicken stock', 'chicken-stock'],
    ['en', 'cream of tartar', 'cream-of-tartar'],
    ['en', 'dark chocolate chips', 'chocolate-chips'],
    ['en', 'white chips', 'white-chocolate-chips'],
    ['en', 'whole-grain bread improver', 'bread-improver'],
    ['fr', 'pommes de terre', 'potato'],
    ['it', 'noce moscata', 'nutmeg'],
  ])('takes the longest name: %s "%s"', expectFood);

  it.each<FoodCase>([
    ['en', 'quince vinegar', 'vinegar'],
    ['de', 'Quitten-Essig', 'vinegar'],
    ['fr', 'vinaigre de coing', 'vinegar'],
    ['es', 'vinagre de membrillo', 'vinegar'],
    ['it', 'aceto di lamponi', 'vinegar'],
  ])('takes the head noun by the word order of the language: %s "%s"', expectFood);

  it.each<FoodCase>([
    ['en', 'butter for the cake', 'butter'],
    ['en', 'tuna in olive oil', 'tuna'],
    ['en', 'butter or olive oil', 'butter'],
    ['en', 'thick, smoky bacon', 'bacon'],
    ['en', 'soft, room temp butter', 'butter'],
    ['en', 'serve with cream', 'cream'],
    ['de', 'Öl für den Teig', 'oil'],
  ])('reads the first clause that has a food: %s "%s"', expectFood);

  it.each<FoodCase>([
    ['en', 'corn starch', 'cornflour'],
    ['en', 'All Purpose Flour', 'plain-flour'],
    ['en', 'confectioner’s sugar', 'icing-sugar'],
    ['fr', 'jaunes d’oeufs', 'egg-yolk'],
    ['de', 'Cherry-Tomaten', 'cherry-tomato'],
  ])('ignores case, accents, spaces, hyphens and apostrophes: %s "%s"', expectFood);

  it.each<FoodCase>([
    ['fr', 'poire au sirop', 'pear'],
    ['es', 'pan al gusto', 'bread'],
    ['en', 'jam on the side', 'jam'],
    ['de', 'Sahne steif geschlagen', 'cream'],
  ])('does not join a word to a name by chance: %s "%s"', expectFood);

  it.each<FoodCase>([
    ['de', 'roten Zwiebeln', 'red-onion'],
    ['de', 'Eiern', 'egg'],
    ['nl', 'eieren', 'egg'],
    ['es', 'nueces', 'walnut'],
    ['it', 'pesche', 'peach'],
  ])('reads inflected names: %s "%s"', expectFood);

  it.each<FoodCase>([
    ['fr', 'pomme(s) de terre', 'potato'],
    ['fr', 'oignon(s) rouge(s)', 'red-onion'],
    ['de', 'Paprikaschote(n), rot', 'red-pepper'],
  ])('reads through an optional plural ending: %s "%s"', expectFood);

  it.each<FoodCase>([
    ['en', 'flour, self-raising', 'self-raising-flour'],
    ['en', 'milk (coconut)', 'coconut-milk'],
    ['en', 'dark Belgian chocolate', 'dark-chocolate'],
    ['de', 'Pfeffer, weiß', 'white-pepper'],
    ['fr', "jus d'un citron", 'lemon-juice'],
  ])('joins a detached modifier to the name: %s "%s"', expectFood);

  it.each<FoodCase>([
    ['en', 'cream, whipped', 'cream'],
    ['en', 'tomatoes, crushed', 'tomato'],
    ['en', 'flour for bread', 'plain-flour'],
    ['en', 'spring garlic greens', 'leafy-greens'],
  ])('does not join an instruction, a purpose or part of another name: %s "%s"', expectFood);

  it.each<FoodCase>([
    ['en', 'chicken or vegetable stock', 'chicken-stock'],
    ['en', 'lemon or lime juice', 'lemon-juice'],
    ['en', 'cherry or plum jam', 'jam'],
    ['en', 'crab or fish stock', 'stock'],
    ['en', 'milk or dark chocolate chips', 'chocolate-chips'],
    ['en', 'caramel or pistachio ice cream', 'ice-cream'],
    ['en', 'custard or vanilla ice cream', 'custard'],
    ['en', 'bread flour or all-purpose flour', 'bread-flour'],
    ['en', 'peanut, olive or vegetable oil', 'groundnut-oil'],
    ['de', 'Hühner- oder Gemüsebrühe', 'vegetable-stock'],
    ['en', 'cherries or plum jam', 'cherry'],
    ['en', 'butter or double cream', 'butter'],
    ['en', 'garlic or garlic powder', 'garlic'],
    ['en', 'strawberry or vanilla yogurt', 'strawberry-yoghurt'],
    ['en', 'corn or bran flakes', 'cornflakes'],
  ])('completes the first alternative only with a shared head noun: %s "%s"', expectFood);

  it.each<FoodCase>([
    ['en', 'Havarti cheese', 'havarti'],
    ['en', 'cheese (Cheddar)', 'cheddar'],
    ['fr', 'fromage feta', 'feta'],
    ['de', 'Goudakäse', 'gouda'],
  ])('prefers a specific food to its general kind: %s "%s"', expectFood);

  it.each<[...FoodCase, modifier: string]>([
    ['de', 'Quittenessig', 'vinegar', 'quitten'],
    ['de', 'Leinöl', 'oil', 'lein'],
    ['de', 'Schinkenwürfel', 'ham', 'wurfel'],
    ['nl', 'gembersiroop', 'syrup', 'gember'],
    ['nl', 'pompoenblokjes', 'pumpkin', 'blokjes'],
  ])('splits a compound into a food and a qualifier: %s "%s"', (language, text, foodId, modifier) => {
    expect(matchFood(text, language)).toMatchObject({ food: { id: foodId }, qualifiers: [{ key: modifier }] });
  });

  it.each([
    ['pepper', 'en', 'spoon', 'black-pepper'],
    ['pepper', 'en', 'count', 'bell-pepper'],
    ['peppers', 'en', undefined, 'bell-pepper'],
    ['vanille', 'fr', 'solid', 'vanilla-pod'],
    ['Paprika', 'de', 'spoon', 'paprika'],
    ['Paprika', 'de', 'count', 'bell-pepper'],
  ] as const)('reads the homonym "%s" (%s) with the measure %s as %s', (name, language, measureKind, expectedId) => {
    expect(matchFood(name, language, measureKind).food.id).toBe(expectedId);
  });

  it('lets a cut overrule the measure of a homonym', () => {
    expect(matchFood('red pepper', 'en', 'spoon').food.id).toBe('chilli-flakes');
    expect(matchFood('diced red pepper', 'en', 'spoon').food.id).toBe('red-pepper');
  });

  it.each(['diced pepper', 'pepper, sliced'])('reads "%s" as the vegetable', (text) => {
    expect(matchFood(text).food.id).toBe('bell-pepper');
  });

  it('returns the word indexes of the name and of each qualifier', () => {
    expect(matchFood('large red onions, thinly sliced')).toMatchObject({
      startIndex: 1,
      endIndex: 3,
      qualifiers: [
        { key: 'large', form: 'large', startIndex: 0, endIndex: 1, isTrailing: false },
        { key: 'thinly', form: 'thinly', startIndex: 4, endIndex: 5, isTrailing: true },
        { key: 'sliced', form: 'sliced', startIndex: 5, endIndex: 6, isTrailing: true },
      ],
    });
  });

  it.each(['', ', ( -', 'zorbleberries'])('returns null for "%s"', (text) => {
    expect(findFood(listWords(text), 'en')).toBeNull();
  });

  it.each(['zorb, drained (I prefer water-packed)', 'zorb in brine', 'zorb, rinsed with cold water'])(
    'takes no food from the comment or the liquid of "%s"',
    (text) => {
      expect(findFood(listWords(text), 'en')).toBeNull();
    },
  );
});

describe('findFoodMentions', () => {
  const listFoodIds = (text: string, language: Language = 'en'): string[] =>
    findFoodMentions(listWords(text), language).map(({ food }) => food.id);

  it('returns each food with its word indexes', () => {
    expect(findFoodMentions(listWords('Fry the spring onions in olive oil.'), 'en')).toMatchObject([
      { food: { id: 'spring-onion' }, startIndex: 2, endIndex: 4 },
      { food: { id: 'olive-oil' }, startIndex: 5, endIndex: 7 },
    ]);
  });

  it('joins no name across punctuation', () => {
    expect(listFoodIds('Add the butter, milk and eggs')).toEqual(['butter', 'milk', 'egg']);
  });

  it('skips a food name inside an adjective', () => {
    expect(listFoodIds('Put sugar-free jam on low-fat yoghurt')).toEqual(['jam', 'yoghurt']);
  });

  it('skips a food name inside a unit', () => {
    expect(listFoodIds('une cuillère à soupe de miel', 'fr')).toEqual(['honey']);
  });

  it('does not split a word that merely ends like a food', () => {
    expect(listFoodIds('Dabei kräftig anbraten und drumherum verteilen', 'de')).toEqual([]);
  });
});
