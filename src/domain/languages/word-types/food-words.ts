import type { PhraseList } from '@domain/text/phrase-index';

/** Qualifiers that have one key in all languages, so that synonyms and inflections compare equal. */
export type QualifierKey =
  | 'fresh'
  | 'frozen'
  | 'tinned'
  | 'pickled'
  | 'dried'
  | 'freezeDried'
  | 'ground'
  | 'small'
  | 'medium'
  | 'large'
  | 'ripe'
  | 'leaf'
  | 'whole'
  | 'raw'
  | 'cooked'
  | 'packed'
  | 'sifted'
  | 'grated'
  | 'chopped'
  | 'minced'
  | 'sliced'
  | 'mashed'
  | 'red'
  | 'green'
  | 'yellow'
  | 'white'
  | 'black'
  | 'boneless'
  | 'skinless'
  | 'smoked'
  | 'salted'
  | 'unsalted'
  | 'unsweetened'
  | 'lowFat'
  | 'fatFree'
  | 'fullFat'
  | 'lowSalt'
  | 'organic';

type Texture =
  'fluid' | 'mashed' | 'melted' | 'whipped' | 'puffed' | 'roasted' | 'cooked' | 'flaked' | 'ground' | 'frozen';
type Cut = 'fine' | 'coarse' | 'crushed' | 'chopped' | 'grated' | 'sliced';
type Fill = 'packed' | 'heaped' | 'rounded' | 'scant';
type MeasuredForm = Texture | Cut | Fill;

/** The words and word order that surround a food name in one language. */
export interface FoodWords {
  /** Position of the head noun: last in "chicken stock", first in "bouillon de poulet". */
  readonly headPosition: 'first' | 'last';
  readonly qualifiers: Readonly<Record<QualifierKey, PhraseList>>;
  /** Single words that weigh alike although they are no synonyms: "roasted" and "stewed" weigh as `cooked`. */
  readonly measuredForms: Readonly<Partial<Record<MeasuredForm, PhraseList>>>;
  /** Words that never distinguish two products. */
  readonly neutralWords: PhraseList;
  /** Words that end a noun phrase: "for" in "butter for the cake". */
  readonly nameEndWords: PhraseList;
  /** Participles that begin a food's name but, after a comma, ask for work: "cream, whipped" is bought as cream. */
  readonly instructionWords: PhraseList;
  /** Words after an added amount that stand for the same food: "more" in "plus 20 g more". */
  readonly sameFoodWords?: PhraseList;
  /** Words that mark a comment, or a reference to the food before: "I" in "oil, I used canola". */
  readonly commentWords?: PhraseList;
  /** Words that turn the food name before them into an adjective: "free" in "sugar-free". */
  readonly modifierSuffixes?: PhraseList;
  /** Prepositions between a head noun and its modifier: "de" in "jus de citron". */
  readonly linkWords?: PhraseList;
  /** `singular>plural` word endings. The longest match applies, and an empty singular is the default. */
  readonly pluralEndings: PhraseList;
  /** Endings of an adjective before its noun, where they vary by case. The first is that of the plural. */
  readonly adjectiveEndings?: readonly string[];
  /** Ending that may follow a plural: the dative "n" of "mit Eiern", or the optional "s" of "shrimps". */
  readonly pluralVariantEnding?: PhraseList;
  /** True if the language writes compounds as one word. */
  readonly hasCompounds?: boolean;
  /** Final elements of a compound that name a portion of the food before them: "würfel" in "Schinkenwürfel". */
  readonly portionSuffixes?: PhraseList;
  /** Letters that may join two elements of a compound. */
  readonly interfixes?: PhraseList;
  /** Food names that also end unrelated words ("ei" in "dabei"), and so are never split off a compound. */
  readonly excludedHeads?: PhraseList;
}
