import { isPluralQuantity } from '@domain/quantities/units';
import { copyLetterCase } from '@domain/text/letter-case';
import { createWordSet } from '@domain/text/word-lists';

import { FRUIT_PART_PREFIX } from './ingredient-words';
import { getSingularWord } from './singular-word';

/** Countable foods whose plural adds "s". Only listed words are inflected. */
const REGULAR_NOUNS = createWordSet(`
  almond apple apricot artichoke aubergine avocado bag bagel baguette banana bean beet biscuit breast bulb bun burger
  cabbage capsicum carrot cauliflower chicken chile chop clementine clove coconut cookie courgette cracker croissant
  crust cube cucumber cutlet date drumstick egg eggplant fig fillet flatbread gherkin grapefruit jalapeno jalapeño kiwi
  leek leg lemon lime melon muffin mushroom nectarine olive onion orange parsnip pear pepper peppercorn pickle pineapple
  pita pitta pizza plantain plum pod pomegranate prawn prune pumpkin rib roll sausage scallion scallop shallot shank
  sheet shell slice sprig stalk steak stick tangerine thigh tortilla turnip walnut watermelon wedge white wing wrap yolk
`);

const IRREGULAR_PLURALS: ReadonlyMap<string, string> = new Map([
  ['anchovy', 'anchovies'],
  ['berry', 'berries'],
  ['cherry', 'cherries'],
  ['chili', 'chilies'],
  ['chilli', 'chillies'],
  ['half', 'halves'],
  ['leaf', 'leaves'],
  ['loaf', 'loaves'],
  ['mango', 'mangoes'],
  ['peach', 'peaches'],
  ['potato', 'potatoes'],
  ['radish', 'radishes'],
  ['strawberry', 'strawberries'],
  ['tomato', 'tomatoes'],
]);

/** In "lemon or lime" and "rack of ribs", the last word is not the only one that the quantity counts. */
const COMPOUND_NAME = /,| (?:or|and|of|with|in|from|per|plus|\+|&) /i;

function findPlural(singular: string): string | undefined {
  return REGULAR_NOUNS.has(singular) ? `${singular}s` : IRREGULAR_PLURALS.get(singular);
}

export function isCountableNoun(lowerCaseWord: string): boolean {
  return findPlural(getSingularWord(lowerCaseWord)) !== undefined;
}

/** Returns `name` in the number that agrees with `count` if it ends in a known countable food, else unchanged. */
export function inflectName(name: string, count: number): string {
  if (COMPOUND_NAME.test(name.replace(FRUIT_PART_PREFIX, ''))) return name;
  const nounStart = name.lastIndexOf(' ') + 1;
  const noun = name.slice(nounStart);
  const singular = getSingularWord(noun.toLowerCase());
  const plural = findPlural(singular);
  const isPlural = singular !== noun.toLowerCase();
  if (plural === undefined || isPlural === isPluralQuantity(count)) return name;
  return name.slice(0, nounStart) + copyLetterCase(noun, isPlural ? singular : plural);
}
