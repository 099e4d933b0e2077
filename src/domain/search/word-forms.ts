import { getFoodNames } from '@domain/foods/food-catalogue';
import { getFoodIndex } from '@domain/foods/food-index';
import { listPossibleSingulars, pluraliseName } from '@domain/foods/pluralise-name';
import { type Language, LANGUAGES } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import { foldText } from '@domain/text/fold-text';
import { removeSeparators } from '@domain/text/lookup-key';

/** The regular plural of a shorter word is usually another word: "a" and "as". */
const MIN_SINGULAR_LENGTH = 3;

const POSSESSIVE_ENDINGS = ["'s ", "s' "];

export interface NamedFood {
  readonly foodId: string;
  readonly language: Language;
}

/** Returns the food whose whole name is the folded `phrase`, in `preferredLanguage` or else in the first that has it. */
export function findNamedFood(phrase: string, preferredLanguage: Language): NamedFood | null {
  const key = removeSeparators(phrase);
  for (const language of [preferredLanguage, ...LANGUAGES]) {
    const entry = getFoodIndex(language).get(key);
    if (entry !== undefined) return { foodId: entry.food.id, language };
  }
  return null;
}

/** Returns `name` with each common spelling of its possessive: "goat's cheese", "goats' cheese" and "goats cheese". */
function listPossessiveSpellings(name: string): string[] {
  const ending = POSSESSIVE_ENDINGS.find((candidate) => name.includes(candidate));
  if (ending === undefined) return [name];
  return [...POSSESSIVE_ENDINGS, 's '].map((spelling) => name.replace(ending, spelling));
}

/** Returns the folded singular and plural of each synonym, except a singular that usually names another food. */
export function listFoodForms({ foodId, language }: NamedFood): string[] {
  return getFoodNames(foodId, language)
    .flatMap(({ singular, plural, requiredMeasureKind }) => {
      if (requiredMeasureKind === undefined) return [singular, plural];
      return plural === singular ? [] : plural;
    })
    .map(foldText)
    .flatMap(listPossessiveSpellings);
}

/** Returns the folded `word`, its regular plural, and each word whose regular plural it is. */
export function listInflections(word: string, language: Language): string[] {
  if (word.length < MIN_SINGULAR_LENGTH) return [word];
  const { words } = getLexicon(language);
  const getPlural = (singular: string): string => foldText(pluraliseName(singular, words));
  const singulars = listPossibleSingulars(word, words).filter(
    (singular) => singular.length >= MIN_SINGULAR_LENGTH && getPlural(singular) === word,
  );
  return [...new Set([word, getPlural(word), ...singulars])];
}
