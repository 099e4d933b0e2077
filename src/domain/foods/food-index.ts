import memoize from 'lodash/memoize';

import type { Language } from '@domain/languages/language';
import { WORDS_BY_LANGUAGE } from '@domain/languages/words-by-language';
import { foldText } from '@domain/text/fold-text';
import { toLookupKey } from '@domain/text/lookup-key';

import type { FoodMention } from './food';
import { getFoodNames, getJoinedNames, listFoods } from './food-catalogue';
import { declineAdjective, listPossibleSingulars } from './pluralise-name';

export type IndexEntry = Pick<FoodMention, 'food' | 'name'>;

/** Entries by the lookup key of each inflected form. */
export type FoodIndex = ReadonlyMap<string, IndexEntry>;

interface Form {
  readonly text: string;
  readonly entry: IndexEntry;
}

const FORM_SEPARATOR = '|';

/** Returns the key of a name that applies only with `measureKind`. */
export function toHomonymKey(key: string, measureKind: string): string {
  return `${key}@${measureKind}`;
}

/** Returns the forms in ascending priority: "peppers" is the plural of the vegetable rather than of the spice. */
function listForms(language: Language): Form[] {
  const words = WORDS_BY_LANGUAGE[language];
  const variantEnding = words.pluralVariantEnding ?? '';
  const rarePlurals: Form[] = [];
  const plurals: Form[] = [];
  const singulars: Form[] = [];
  listFoods().forEach((food) => {
    getFoodNames(food.id, language).forEach((name) => {
      const { singular, plural, requiredMeasureKind } = name;
      const entry = { food, name };
      singulars.push({ text: requiredMeasureKind ? toHomonymKey(singular, requiredMeasureKind) : singular, entry });
      if (plural !== singular) (food.isCountable ? plurals : rarePlurals).push({ text: plural, entry });
      if (food.isCountable && !plural.endsWith(variantEnding))
        rarePlurals.push({ text: plural + variantEnding, entry });
    });
  });
  const forms = rarePlurals.concat(plurals, singulars);
  if (words.adjectiveEndings === undefined) return forms;
  const phrases = forms.filter(({ text }) => text.includes(' '));
  return [
    ...phrases.flatMap((form) => declineAdjective(form.text, words).map((text) => ({ text, entry: form.entry }))),
    ...forms,
  ];
}

/** Builds the index of `language` on first use. */
export const getFoodIndex = memoize((language: Language): FoodIndex => {
  const forms = listForms(language);
  // Folding all forms as one string is several times faster than folding each.
  const keys = toLookupKey(forms.map(({ text }) => text).join(FORM_SEPARATOR)).split(FORM_SEPARATOR);
  return new Map(forms.map(({ entry }, index) => [keys[index] ?? '', entry]));
});

/** Returns whether `name` is a food in `language`. It builds the index only if the catalogue has each word of `name`. */
export function isFoodName(name: string, language: Language): boolean {
  const joinedNames = getJoinedNames(language);
  const isKnownWord = (word: string): boolean =>
    [word, ...listPossibleSingulars(word, WORDS_BY_LANGUAGE[language])].some((form) => joinedNames.includes(form));
  return (
    foldText(name)
      .split(/[\s'-]/)
      .every(isKnownWord) && getFoodIndex(language).has(toLookupKey(name))
  );
}
