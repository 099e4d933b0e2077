import type { FoodMention, WordRange } from './food';
import { isKindOf } from './food-catalogue';
import type { Phrase } from './phrase';

const MIN_MODIFIER_LENGTH = 3;
const MIN_HEAD_LENGTH = 2;
const MAX_COMPOUND_LENGTH = 40;

type CompoundEntry = Omit<FoodMention, keyof WordRange>;

/** "quittenessig" is a kind of "essig", and "goudakase" is "gouda". */
function findFinalFood(key: string, { foodIndex, lexicon }: Phrase): CompoundEntry | null {
  for (let index = MIN_MODIFIER_LENGTH; index <= key.length - MIN_HEAD_LENGTH; index++) {
    const head = key.slice(index);
    const entry = foodIndex.get(head);
    if (!entry || lexicon.getKeys('excludedHeads').has(head)) continue;
    const compoundModifier = key.slice(0, index);
    const modifierFood = foodIndex.get(compoundModifier)?.food;
    return modifierFood && isKindOf(modifierFood, entry.food.id)
      ? { ...entry, food: modifierFood }
      : { ...entry, compoundModifier };
  }
  return null;
}

/** "schinkenwurfel" is a portion of "schinken". */
function findPortionedFood(key: string, { foodIndex, lexicon }: Phrase): CompoundEntry | null {
  for (const suffix of lexicon.getKeys('portionSuffixes')) {
    if (!key.endsWith(suffix)) continue;
    const stem = key.slice(0, -suffix.length);
    for (const interfix of ['', ...lexicon.getKeys('interfixes')]) {
      const entry = stem.endsWith(interfix) && foodIndex.get(stem.slice(0, stem.length - interfix.length));
      if (entry) return { ...entry, compoundModifier: suffix };
    }
  }
  return null;
}

/** Returns the food in a compound word that the catalogue lacks as a whole. */
export function readCompound(phrase: Phrase, startIndex: number): FoodMention | null {
  const key = phrase.keys[startIndex] ?? '';
  if (!phrase.lexicon.words.hasCompounds || key.length > MAX_COMPOUND_LENGTH) return null;
  const entry = findPortionedFood(key, phrase) ?? findFinalFood(key, phrase);
  return entry && { ...entry, startIndex, endIndex: startIndex + 1 };
}
