import type { TimeUnit } from '@domain/measures/time-units';
import type { PhraseList } from '@domain/text/phrase-index';

/** The words in which a language writes durations. Each list is read in all languages at once. */
export interface TimeWords {
  readonly timeUnits: Readonly<Partial<Record<TimeUnit, PhraseList>>>;
  /** Spellings that have another meaning unless digits precede them: "a second batch". */
  readonly timeUnitsAfterDigits: Readonly<Partial<Record<TimeUnit, PhraseList>>>;
  /** Words between a number and its unit: "5 more minutes". */
  readonly timeFillers: PhraseList;
  readonly timeRangeWords: PhraseList;
  /** "And", between hours and minutes. */
  readonly timeConjunctions: PhraseList;
  /** "And a half", after a unit. */
  readonly halfSuffixes: PhraseList;
  /** After a unit, these make it part of another word: "七分熟". */
  readonly nonTimeSuffixes?: PhraseList;
}

interface SyntaxWords {
  /** Prepositions and other words that end a noun phrase. */
  readonly boundaryWords: PhraseList;
  /** Words that start a new clause: "then", "until". */
  readonly sequenceWords: PhraseList;
  readonly determiners: PhraseList;
  /** A number after one of these is a label: "step 2", "gas mark 4". */
  readonly labelWords: PhraseList;
  /** "Between", after which "and" separates the bounds of a range. */
  readonly rangeOpeners: PhraseList;
  /** Words of a section's title that do not say what it is for: "making". */
  readonly titleFillers: PhraseList;
}

interface DurationRoleWords {
  /** After a duration: "ahead". */
  readonly offsetSuffixes: PhraseList;
  /** After a duration that starts its sentence: "before". */
  readonly leadTimeSuffixes: PhraseList;
  /** Earlier in the sentence: "keeps". */
  readonly shelfLifeWords: PhraseList;
  /** Verbs that give a shelf life only with one of `limitWords`: "store". */
  readonly storageVerbs: PhraseList;
  readonly limitWords: PhraseList;
  /** "Within". */
  readonly deadlineWords: PhraseList;
  /** "Every". */
  readonly intervalWords: PhraseList;
  readonly perSidePhrases: PhraseList;
}

interface TemperatureWords {
  readonly degreeWords: PhraseList;
  readonly celsiusWords: PhraseList;
  readonly fahrenheitWords: PhraseList;
  readonly ovenWords: PhraseList;
  /** Oven modes that only Celsius ovens have under this name: "170 fan". */
  readonly fanWords: PhraseList;
  /** "Temperature", "heat". */
  readonly heatWords: PhraseList;
  readonly thermometerWords: PhraseList;
  /** In a sentence without `ovenWords`, these make a high temperature a reading: "caramel", "reaches". */
  readonly readingWords: PhraseList;
  /** Words in whose sentence degrees without a scale are an angle. */
  readonly angleWords: PhraseList;
  /** "To", "at". */
  readonly settingPrepositions: PhraseList;
  /** Words that show a small number with a "C" to be no cups: "below 10 C", "a temperature of". */
  readonly temperatureOpeners?: PhraseList;
  /** "Lower", "increase". */
  readonly changeVerbs: PhraseList;
  /** "By". */
  readonly differencePrepositions: PhraseList;
  /** Words that make the degrees after them a difference without further evidence: "subtract". */
  readonly differenceOpeners: PhraseList;
  /** After a difference: "hotter". */
  readonly comparatives: PhraseList;
}

interface AmountRoleWords {
  /** Vessels and tools other than `tinWords`. */
  readonly equipmentWords: PhraseList;
  /** A tin may end in the preposition of its kind, which then does not separate it from its size: "molde para". */
  readonly tinWords: PhraseList;
  /** Between a tin and its size, these end no phrase: "with a diameter of". */
  readonly tinSizeLinks: PhraseList;
  readonly squareWords: PhraseList;
  /** Tins whose area one side does not give: "loaf". */
  readonly oblongWords: PhraseList;
  /** After a length, these make it a depth or a distance. */
  readonly nonSideWords: PhraseList;
  /** Endings that make a number a diameter in centimetres: "26er Springform". */
  readonly diameterSuffixes: PhraseList;
  /** "Holds". */
  readonly capacityWords: PhraseList;
  /** After an amount, these make it the size of one piece: "50 g balls". */
  readonly pieceWords: PhraseList;
  /** Foods that the steps make, and that no catalogue lists: "mixture", "topping". */
  readonly mixtureWords: PhraseList;
  /** Further mixtures, which are liquid: "marinade". */
  readonly liquidWords: PhraseList;
  /** Other words that show that an unnamed volume after them is liquid: "strain", "reduce". */
  readonly pouringWords: PhraseList;
  /** Further mixtures, which are used a portion at a time: "batter". */
  readonly portionedWords: PhraseList;
  /** Pieces that are filled or topped one at a time, in the singular: "wrapper", "pancake". */
  readonly wrapperWords: PhraseList;
  /** Parts of a food that are counted without its name, in the plural: "4 whites". */
  readonly countedPartWords: PhraseList;
  readonly portioningVerbs: PhraseList;
  /** Verbs that make pieces, with the `resultPrepositions` that precede those: "cut … into 8 wedges". */
  readonly dividingVerbs: PhraseList;
  readonly resultPrepositions: PhraseList;
  /** Words that make the amount after them a share of the whole recipe: "reserve", "remaining". */
  readonly shareWords: PhraseList;
  /** These may stand between an amount and its food: "a cup or so of water". */
  readonly amountHedges: PhraseList;
  /** Before a unit without a number, these stand for one: "the remaining tablespoon". */
  readonly remainderWords?: PhraseList;
  /** Verbs whose object is a food even where it is left out: "add", "weigh out". */
  readonly measuringVerbs: PhraseList;
  /** "Each", "at a time". */
  readonly distributiveWords: PhraseList;
  /** Those that apply to the whole sentence that they start: "for each". */
  readonly distributiveOpeners: PhraseList;
  /** Before an amount, these put it on the object of the previous clause: "fill each case and sprinkle with". */
  readonly toppingPhrases: PhraseList;
  /** Phrases with a distributive word that divide no amount: "each addition". */
  readonly nonDistributivePhrases: PhraseList;
  /** Those that may refer to the foods after them: "1 tsp each of salt and pepper". */
  readonly foodDistributives: PhraseList;
  readonly repetitionWords: PhraseList;
  readonly conditionWords: PhraseList;
  /** Before a food, these make it a comparison: "the size of an egg". */
  readonly comparisonWords: PhraseList;
}

interface FoodRoleWords {
  /** Food names that are also instructions: "cream the butter". */
  readonly foodVerbs: PhraseList;
  /** Nouns that make a food name their modifier: "flour mixture", "rice cooker". */
  readonly derivedWords: PhraseList;
  /** Before a food, these show that it is none of the ingredients: "excess flour", "tarte aux pommes". */
  readonly byProductWords: PhraseList;
  /** Shortly before one of `genericWords`, these show that it is not measured: "rinse in cold water". */
  readonly unmeasuredWords: PhraseList;
  /** Words that never stand for a longer name: "the sauce" is not soy sauce. */
  readonly genericWords: PhraseList;
  /** Nouns that a step may leave out of a name: "the chicken" for chicken thighs. In the singular. */
  readonly formWords: PhraseList;
}

/** The words that give the spans of a step their roles. */
export interface StepWords extends SyntaxWords, DurationRoleWords, TemperatureWords, AmountRoleWords, FoodRoleWords {}
